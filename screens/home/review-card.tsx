import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { formatDuration, formatTimeUntilDue } from "@/lib/i18n/format-duration";
import { joinDetails } from "@/lib/i18n/join-details";
import type { HomeSummary } from "@/lib/progress/home-summary";
import type { ReviewState } from "@/lib/review/schedule-review";

const ESTIMATED_MS_PER_WORD = 12_000;

export function ReviewCard({
  summary: { dueCount, newCount, nextDueState },
  now,
}: {
  summary: HomeSummary;
  now: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (dueCount + newCount === 0) return <NothingDueCard nextDueState={nextDueState} now={now} />;

  const hasDueWords = dueCount > 0;
  const details = compact([
    hasDueWords && newCount > 0 && t("home.additionalNewCount", { count: newCount }),
    t("home.estimatedDuration", { duration: formatDuration(t, (dueCount + newCount) * ESTIMATED_MS_PER_WORD) }),
  ]);

  // The text takes nearly all free space, so the button grows only after it wraps onto its own line.
  return (
    <Card className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
      <View className="max-w-full grow-[100] flex-row items-center gap-3">
        <IconTile icon={hasDueWords ? "layers" : "sparkles"} />
        <View accessible className="shrink">
          <AppText variant="strong">
            {hasDueWords ? t("home.dueCount", { count: dueCount }) : t("home.newCount", { count: newCount })}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(details)}
          </AppText>
        </View>
      </View>
      <Button
        label={t(hasDueWords ? "home.review" : "home.learn")}
        onPress={() => navigation.navigate("Study")}
        className="min-h-11 grow"
      />
    </Card>
  );
}

function NothingDueCard({ nextDueState, now }: { nextDueState: ReviewState | null; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="py-1.5">
      <ListRow
        title={t("home.nothingDue")}
        subtitle={
          nextDueState === null
            ? t("home.addMoreWords")
            : t("home.nextDue", { duration: formatTimeUntilDue(t, nextDueState, now) })
        }
        leading={<IconTile icon="checkmark-done" hue="success" />}
        onPress={() => navigation.navigate("Tabs", { screen: "Collections" })}
      />
    </Card>
  );
}
