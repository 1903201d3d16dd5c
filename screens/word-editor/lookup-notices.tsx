import { useTranslation } from "react-i18next";

import { ErrorNotice } from "@/components/error-notice";
import { Button } from "@/components/ui/button";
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

interface NoTranslationNoticeProps {
  hasDictionary: boolean;
  definition: string | undefined;
  onUseDefinition: (definition: string) => void;
}

export function NoTranslationNotice({ hasDictionary, definition, onUseDefinition }: NoTranslationNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      hue="primary"
      icon="book"
      message={t(hasDictionary ? "wordEditor.noTranslation" : "wordEditor.noDictionary")}
    >
      {definition !== undefined && (
        <Button label={t("wordEditor.useDefinition")} size="compact" onPress={() => onUseDefinition(definition)} />
      )}
    </Notice>
  );
}
