import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { useUser } from "@/hooks/use-account";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import { isAmbiguousRow, MAX_IMPORT_ROW_COUNT, type ImportRow } from "@/lib/import/validation";

const limits = { ...MAX_LENGTHS, rowCount: MAX_IMPORT_ROW_COUNT };

export function PreviewRow({ row, onConfirm }: { row: ImportRow; onConfirm: () => void }) {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  const { lineNumber, term, translation, example, error } = row;
  const isAmbiguous = isAmbiguousRow(row);
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View accessible className="flex-1">
        <AppText variant="strong" numberOfLines={2} accessibilityLanguage={targetLang}>
          {(term || translation).slice(0, MAX_LENGTHS.example) || "—"}
        </AppText>
        {(!error || isAmbiguous || error === "other_meaning") && (
          <AppText variant="caption" color="muted">
            {example ? `${translation} · ${example}` : translation}
          </AppText>
        )}
        {error && (
          <AppText variant="captionStrong" color="warning">
            {t(`importWords.rowErrors.${error}`, { lineNumber, limits })}
          </AppText>
        )}
      </View>
      {isAmbiguous ? (
        <Button
          label={t("importWords.keep")}
          accessibilityLabel={`${t("importWords.keep")} ${term}`}
          variant="tinted"
          size="compact"
          onPress={onConfirm}
        />
      ) : (
        <Icon name={error ? "alert-circle" : "checkmark"} size={22} color={error ? "warning" : "success"} />
      )}
    </View>
  );
}
