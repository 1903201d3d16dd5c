import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/hooks/use-announcement";

interface RowCountsProps {
  validCount: number;
  flaggedCount: number;
  /** Whether the list shows only the flagged rows. */
  isFiltered: boolean;
  onToggleFilter: () => void;
}

export function RowCounts({ validCount, flaggedCount, isFiltered, onToggleFilter }: RowCountsProps) {
  const { t } = useTranslation();
  const validLabel = t("importWords.readyCount", { count: validCount });
  const flaggedLabel = t("importWords.flaggedCount", { count: flaggedCount });
  useAnnouncement(flaggedCount > 0 ? `${validLabel}, ${flaggedLabel}` : validLabel);

  return (
    <View className="-mt-1.5">
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2">
        {validCount > 0 && <Badge label={validLabel} hue="success" icon="checkmark-circle" />}
        {flaggedCount > 0 && (
          <Touchable
            accessibilityLabel={flaggedLabel}
            accessibilityHint={isFiltered ? undefined : t("importWords.showFlaggedHint")}
            onPress={onToggleFilter}
            className="justify-center"
          >
            <Badge label={flaggedLabel} hue="warning" icon="alert-circle" />
          </Touchable>
        )}
      </View>
      {isFiltered && (
        <View className="flex-row items-center gap-2 pl-1">
          <AppText variant="caption" color="muted" className="flex-1">
            {t("importWords.flaggedExplanation")}
          </AppText>
          <Button label={t("importWords.showAll")} variant="plain" size="compact" onPress={onToggleFilter} />
        </View>
      )}
    </View>
  );
}
