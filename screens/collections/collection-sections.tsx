import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FadeInView } from "@/components/ui/fade-in-view";
import { useFreeThemeHint } from "@/hooks/use-free-theme-hint";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { CollectionList } from "./collection-list";
import { NoOwnCollections } from "./no-own-collections";

interface CollectionSectionsProps {
  collections: CollectionSummary[];
  onCreate: () => void;
}

export function CollectionSections({ collections, onCreate }: CollectionSectionsProps) {
  const { t } = useTranslation();
  const freeThemeHint = useFreeThemeHint();
  const [builtinCollections, ownCollections] = partition(collections, ({ isBuiltin }) => isBuiltin);
  const [enrolledCollections, otherCollections] = partition(builtinCollections, ({ isEnrolled }) => isEnrolled);

  return (
    <FadeInView>
      <View className="gap-3">
        {ownCollections.length === 0 && <NoOwnCollections onCreate={onCreate} />}
        <CollectionList title={t("collections.ownSection")} collections={ownCollections} />
        <CollectionList title={t("collections.enrolledSection")} collections={enrolledCollections} />
        <CollectionList
          title={t(enrolledCollections.length > 0 ? "collections.moreThemesSection" : "collections.themesSection")}
          hint={freeThemeHint}
          collections={otherCollections}
        />
      </View>
    </FadeInView>
  );
}
