import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";

export function NoOwnCollections({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGate();
  return (
    <Section title={t("collections.ownSection")}>
      <ListCard>
        <ListRow
          title={t("collections.firstCollection")}
          subtitle={t("collections.firstCollectionHint")}
          leading={<IconTile icon="bookmark" hue="pink" />}
          onPress={onCreate}
        />
        <ListRow
          title={t("importWords.title")}
          subtitle={t("collections.importHint")}
          leading={<IconTile icon="document-text" />}
          onPress={() => requireSubscription(() => navigation.navigate("Import"))}
        />
      </ListCard>
    </Section>
  );
}
