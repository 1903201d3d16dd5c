import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionIcon } from "@/components/collection-icon";
import { DownloadIndicator } from "@/components/download/download-indicator";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Touchable } from "@/components/ui/touchable";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import { formatLevelRange } from "@/lib/words/format-level-range";

export function CollectionRow({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { id: collectionId, wordCount, masteredPercent, isLocked } = collection;
  const { icon, hue } = getCollectionIcon(collection.theme);
  const details = compact([
    formatLevelRange(collection),
    t("common.wordCount", { count: wordCount }),
    t("home.masteredPercent", { percent: masteredPercent }),
  ]);

  return (
    <View className="-mr-2 flex-row items-center gap-1">
      <Touchable
        accessibilityLabel={compact([title, ...details, isLocked && t("collections.locked")]).join(", ")}
        onPress={() => navigation.navigate("CollectionDetail", { collectionId })}
        className="flex-1 flex-row items-center gap-3 py-3"
      >
        <IconTile icon={icon} hue={hue} />
        <View aria-hidden className="flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {details.join(" · ")}
          </AppText>
          <ProgressBar accessibilityLabel={title} percent={masteredPercent} hue={hue} className="mt-1.5" />
        </View>
        {isLocked && (
          <View className="-ml-2 w-11 items-center">
            <Icon name="lock-closed" color="muted" />
          </View>
        )}
      </Touchable>
      {!isLocked && wordCount > 0 && <DownloadIndicator collection={collection} />}
    </View>
  );
}
