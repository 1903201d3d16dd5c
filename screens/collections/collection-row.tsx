import { View } from "react-native";

import { CollectionOverview } from "@/components/collection-overview";
import { DownloadIndicator } from "@/components/download/download-indicator";
import type { CollectionSummary } from "@/lib/words/collection-queries";

export function CollectionRow({ collection }: { collection: CollectionSummary }) {
  return (
    <View className="-mr-2 flex-row items-center gap-1">
      <CollectionOverview collection={collection} className="py-3" />
      {!collection.isLocked && collection.wordCount > 0 && <DownloadIndicator collection={collection} />}
    </View>
  );
}
