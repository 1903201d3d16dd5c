import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionIcon } from "@/components/collection-icon";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

export function LastPlayedSection({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGate();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { id: collectionId, wordCount, masteredPercent } = collection;
  const { icon, hue } = getCollectionIcon(collection.theme);
  const details = [
    t("common.wordCount", { count: wordCount }),
    t("home.masteredPercent", { percent: masteredPercent }),
  ];

  return (
    <Section title={t("home.lastPlayed")}>
      <Card className="flex-row items-center gap-3">
        <Touchable
          accessibilityLabel={[title, ...details].join(", ")}
          onPress={() => navigation.navigate("CollectionDetail", { collectionId })}
          className="flex-1 flex-row items-center gap-3"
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
        </Touchable>
        <IconButton
          accessibilityLabel={t("home.listenTo", { title })}
          icon="headset"
          iconSize={22}
          isTinted
          onPress={() => requireSubscription(() => navigation.navigate("Listen", { collectionId }))}
        />
      </Card>
    </Section>
  );
}
