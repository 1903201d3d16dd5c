import { compact, uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollectionTile } from "@/components/collection-tile";
import { AppText } from "@/components/ui/app-text";
import { ProgressRing } from "@/components/ui/progress-ring";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { joinDetails } from "@/lib/i18n/join-details";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

const MAX_LARGE_TITLE_LENGTH = 8;

export function CollectionHeading({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { minLevel, maxLevel, wordCount, dueCount, masteredPercent: percent } = collection;
  const isNarrow = useIsNarrowWindow();
  const details = compact([
    uniq(compact([minLevel, maxLevel])).join("–"),
    t("common.wordCount", { count: wordCount }),
    dueCount > 0 && t("collections.dueCount", { count: dueCount }),
  ]);

  return (
    <View className="mb-1.5 flex-row items-center gap-3">
      <CollectionTile collection={collection} size={isNarrow ? 48 : 64} />
      <View className="flex-1">
        <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? "subheading" : "title"}>
          {title}
        </AppText>
        <AppText variant={isNarrow ? "caption" : "body"} color="muted">
          {joinDetails(details)}
        </AppText>
      </View>
      {wordCount > 0 && (
        <ProgressRing
          accessibilityLabel={t("home.masteredPercent", { percent })}
          percent={percent}
          centerText={t("collections.percent", { percent })}
          size={60}
        />
      )}
    </View>
  );
}
