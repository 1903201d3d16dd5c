import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CollectionTile } from "@/components/collection-tile";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import type { PlanStep } from "@/lib/plan/daily-plan";
import type { HomeSummary } from "@/lib/progress/home-summary";
import { DAILY_NEW_WORD_LIMIT } from "@/lib/review/new-words";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

/** After the review step, offers the due and new words that the plan does not cover. */
export function ExtraStudyCard({ summary: { plan, nextDueState }, now }: { summary: HomeSummary; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps, dueCount, extraNewCount, nextTheme } = plan;
  const isOpen = (kind: PlanStep["kind"]) => steps.some((step) => step.kind === kind && !step.isDone);
  const hasLearnRow = !isOpen("learn") && (extraNewCount > 0 || nextTheme !== undefined);
  const hasBacklog = steps.some((step) => step.kind === "review" && step.deferredCount > 0);
  if (isOpen("review") || !(dueCount > 0 || nextDueState || hasLearnRow)) return null;

  return (
    <ListCard>
      {dueCount > 0 && (
        <ListRow
          title={hasBacklog ? t("home.extra.reviewMore") : t("home.dueCount", { count: dueCount })}
          subtitle={hasBacklog ? t("home.extra.deferredCount", { count: dueCount }) : t("home.extra.reviewAgain")}
          leading={<IconTile icon="layers" />}
          onPress={() => navigation.navigate("Study", { newLimit: 0 })}
        />
      )}
      {nextDueState && (
        <ListRow
          title={t("home.nothingDue")}
          subtitle={t("home.nextDue", { duration: formatTimeUntilDue(t, nextDueState, now) })}
          leading={<IconTile icon="checkmark-done" hue="success" />}
          onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
        />
      )}
      {hasLearnRow && extraNewCount > 0 && (
        <ListRow
          title={t("home.extra.learnMore", { count: extraNewCount })}
          subtitle={t("home.extra.dailyLimit", { limit: DAILY_NEW_WORD_LIMIT })}
          leading={<IconTile icon="sparkles" hue="secondary" />}
          onPress={() => navigation.navigate("Study", { dueLimit: 0, newLimit: extraNewCount })}
        />
      )}
      {hasLearnRow && nextTheme && <NextThemeRow theme={nextTheme} />}
    </ListCard>
  );
}

function NextThemeRow({ theme }: { theme: CollectionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={getCollectionTitle(theme, useInterfaceLang())}
      subtitle={t(theme.isLocked ? "home.extra.lockedTheme" : "home.extra.nextTheme")}
      leading={<CollectionTile collection={theme} size={44} />}
      trailing={theme.isLocked ? <Icon name="lock-closed" size={18} color="muted" /> : undefined}
      onPress={() => navigation.navigate("CollectionDetail", { collectionId: theme.id })}
    />
  );
}
