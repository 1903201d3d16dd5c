import { useNavigation } from "@react-navigation/native";

import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { countOwnWords } from "@/lib/words/word-queries";

/** Opens the screens of a collection, through the Paywall where the learner's limits require it. */
export function useCollectionNavigation(collectionId: string) {
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGate();
  const { data: isAtWordLimit } = useDatabaseQuery(
    ["isAtWordLimit"],
    async (database, { limits }) => limits !== null && (await countOwnWords(database)) >= limits.ownWordCount,
  );
  const navigateToEditor = () => navigation.navigate("WordEditor", { collectionId });

  return {
    openStudy: () => navigation.navigate("Study", { collectionId }),
    openListen: () => requireSubscription(() => navigation.navigate("Listen", { collectionId }), "listen"),
    openImport: () => requireSubscription(() => navigation.navigate("Import", { collectionId }), "import"),
    openWordEditor: () => (isAtWordLimit ? requireSubscription(navigateToEditor, "wordLimit") : navigateToEditor()),
  };
}
