import { useTranslation } from "react-i18next";

import { ErrorNotice } from "./error-notice";
import { AppText } from "./ui/app-text";
import { Button } from "./ui/button";
import { Sheet } from "./ui/sheet";

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
}

export function ConfirmSheet({ title, ...confirmationProps }: ConfirmationProps & { title: string }) {
  return (
    <Sheet title={title} onClose={confirmationProps.onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}

/** The content of ConfirmSheet, for a sheet with several steps. */
export function Confirmation(props: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}
