import { useTranslation } from "react-i18next";

import { ErrorNotice } from "./error-notice";
import { AppText } from "./ui/app-text";
import { Button } from "./ui/button";
import { Sheet } from "./ui/sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <AppText color="muted" className="mb-2">
        {props.message}
      </AppText>
      <ErrorNotice error={props.error} />
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? "destructive" : "primary"}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
      <Button label={props.cancelLabel ?? t("common.cancel")} variant="neutral" onPress={props.onClose} />
    </Sheet>
  );
}
