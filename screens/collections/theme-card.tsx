import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionStyle } from "@/components/collection-tile";
import { DownloadIndicator } from "@/components/download/download-indicator";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Picture } from "@/components/ui/picture";
import { ProgressBar } from "@/components/ui/progress-bar";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

export function ThemeCard({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { picture, hue } = getCollectionStyle(collection);
  const { id: collectionId, masteredPercent: percent, isLocked } = collection;
  const wordCountText = t("common.wordCount", { count: collection.wordCount });
  const labels = [title, wordCountText, t("home.masteredPercent", { percent }), isLocked && t("collections.locked")];

  return (
    <Card className="grow overflow-hidden p-0">
      <Touchable
        accessibilityLabel={compact(labels).join(", ")}
        onPress={() => navigation.navigate("CollectionDetail", { collectionId })}
        className="grow"
      >
        <TintedView hue={hue} className="h-[88px] items-center justify-center">
          <Picture name={picture} size={56} />
        </TintedView>
        <View aria-hidden className="grow gap-1 px-3 pb-3.5 pt-2.5">
          <AppText variant="bodyStrong" className="grow font-inter-bold leading-5">
            {title}
          </AppText>
          <View className="flex-row flex-wrap justify-between">
            <AppText variant="caption" color="muted">
              {wordCountText}
            </AppText>
            <AppText variant="caption" color="muted">
              {t("collections.percent", { percent })}
            </AppText>
          </View>
          <ProgressBar accessibilityLabel={title} percent={percent} hue={hue} />
        </View>
      </Touchable>
      {isLocked ? (
        <View className="absolute right-3 top-3" style={{ pointerEvents: "none" }}>
          <Icon name="lock-closed" size={18} color="muted" />
        </View>
      ) : (
        <View className="absolute right-0 top-0">
          <DownloadIndicator collection={collection} />
        </View>
      )}
    </Card>
  );
}
