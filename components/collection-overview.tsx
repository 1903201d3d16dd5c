import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { joinDetails } from "@/lib/i18n/join-details";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { CollectionTile, getCollectionStyle } from "./collection-tile";
import { AppText } from "./ui/app-text";
import { Icon } from "./ui/icon";
import { ProgressBar } from "./ui/progress-bar";
import { Touchable } from "./ui/touchable";

/** A collection's title, size and progress. Pressing it opens the collection. */
export function CollectionOverview({ collection, className }: { collection: CollectionSummary; className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { id: collectionId, wordCount, masteredPercent, isLocked } = collection;
  const { hue } = getCollectionStyle(collection);
  const isNarrow = useIsNarrowWindow();
  const wordCountText = t("common.wordCount", { count: wordCount });
  const masteredText = t("home.masteredPercent", { percent: masteredPercent });
  const percentText = isNarrow ? t("collections.percent", { percent: masteredPercent }) : masteredText;

  return (
    <Touchable
      accessibilityLabel={compact([title, wordCountText, masteredText, isLocked && t("collections.locked")]).join(", ")}
      onPress={() => navigation.navigate("CollectionDetail", { collectionId })}
      className={mergeClasses("flex-1 flex-row items-center gap-3", className)}
    >
      <CollectionTile collection={collection} />
      <View aria-hidden className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails([wordCountText, percentText])}
        </AppText>
        <ProgressBar accessibilityLabel={title} percent={masteredPercent} hue={hue} className="mt-1.5" />
      </View>
      {isLocked && (
        <View className="-ml-2 w-11 items-center">
          <Icon name="lock-closed" color="muted" />
        </View>
      )}
    </Touchable>
  );
}
