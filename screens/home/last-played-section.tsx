import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CollectionOverview } from "@/components/collection-overview";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/section";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

export function LastPlayedSection({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGate();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const collectionId = collection.id;

  return (
    <Section title={t("home.lastPlayed")}>
      <Card className="flex-row items-center gap-3">
        <CollectionOverview collection={collection} />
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
