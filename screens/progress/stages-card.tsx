import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { StageCounts } from "@/lib/progress/progress-summary";
import { mergeClasses } from "@/lib/theme/merge-classes";

/** The legend has two columns where they fit, and one on a narrow screen or with large text. */
const MIN_LEGEND_COLUMN_WIDTH = 140;

const stages = [
  { stage: "new", colorClassName: "bg-input-border" },
  { stage: "learning", colorClassName: "bg-warning-vivid" },
  { stage: "review", colorClassName: "bg-primary-vivid" },
  { stage: "mastered", colorClassName: "bg-success-vivid" },
] as const;

export function StagesCard({ stageCounts }: { stageCounts: StageCounts }) {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const nonEmptyStages = stages.filter(({ stage }) => stageCounts[stage] > 0);

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="strong">
        {t("progress.stagesTitle")}
      </AppText>
      <View className={mergeClasses("h-3.5 flex-row gap-[3px] rounded-md", nonEmptyStages.length === 0 && "bg-border")}>
        {nonEmptyStages.map(({ stage, colorClassName }) => (
          <View
            key={stage}
            className={mergeClasses("min-w-1.5 rounded-md", colorClassName)}
            style={{ flex: stageCounts[stage] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-1">
        {stages.map(({ stage, colorClassName }) => (
          <View
            key={stage}
            accessible
            accessibilityLabel={`${t(`progress.stages.${stage}`)}, ${t("common.wordCount", { count: stageCounts[stage] })}`}
            className="shrink grow flex-row items-center gap-2"
            style={{ flexBasis: MIN_LEGEND_COLUMN_WIDTH * fontScale }}
          >
            <View className={mergeClasses("h-2.5 w-2.5 rounded-full", colorClassName)} />
            <AppText color="muted" className="flex-1">
              {t(`progress.stages.${stage}`)}
            </AppText>
            <AppText variant="bodyStrong">{stageCounts[stage].toLocaleString(i18n.language)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
