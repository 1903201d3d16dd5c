import { useTranslation } from "react-i18next";

import { ErrorNotice } from "@/components/error-notice";
import { Notice } from "@/components/ui/notice";
import { hasErrorCode } from "@/lib/api/api-error";

export function LookupErrorNotice({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, "term_not_found")) {
    return <Notice hue="primary" icon="book" message={t("errors.term_not_found")} />;
  }
  if (hasErrorCode(error, "rate_limited", "invalid_request")) return <ErrorNotice error={error} />;
  return (
    <Notice
      hue="warning"
      icon="cloud-offline"
      title={t("wordEditor.lookupOffline")}
      message={t("wordEditor.lookupOfflineHint")}
    />
  );
}
