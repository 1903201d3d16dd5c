import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/use-announcement";
import { formatError } from "@/lib/api/api-error";

import { EmptyState } from "./empty-state";
import { Button } from "./ui/button";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const message = formatError(t, error);
  useAnnouncement(message);
  return (
    <EmptyState expression="concerned" title={t("common.errorTitle")} message={message}>
      <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
