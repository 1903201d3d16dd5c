import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useUser } from "@/hooks/use-account";
import { MAX_IMPORT_ROW_COUNT, type ImportRow } from "@/lib/import/validate-rows";
import { MAX_LENGTHS } from "@/lib/words/word-schemas";

const limits = { ...MAX_LENGTHS, rowCount: MAX_IMPORT_ROW_COUNT };

export function PreviewRow({ row: { lineNumber, term, translation, example, error } }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2} accessibilityLanguage={targetLang}>
          {term || translation || "—"}
        </AppText>
        {error ? (
          <AppText variant="captionStrong" color="warning">
            {t(`importWords.rowErrors.${error}`, { lineNumber, limits })}
          </AppText>
        ) : (
          <AppText variant="caption" color="muted">
            {example ? `${translation} · ${example}` : translation}
          </AppText>
        )}
      </View>
      <Icon name={error ? "alert-circle" : "checkmark"} size={22} color={error ? "warning" : "success"} />
    </View>
  );
}
