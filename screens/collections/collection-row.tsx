import { View } from "react-native";

import { CollectionOverview } from "@/components/collection-overview";
import { DownloadIndicator } from "@/components/download/download-indicator";
import { ListCardSegment } from "@/components/ui/list-card";
import type { CollectionSummary } from "@/lib/words/collection-queries";

interface CollectionRowProps {
  collection: CollectionSummary;
  index: number;
  rowCount: number;
}

export function CollectionRow({ collection, ...segmentProps }: CollectionRowProps) {
  return (
    <ListCardSegment {...segmentProps}>
      <View className="-mr-2 flex-row items-center gap-1">
        <CollectionOverview collection={collection} className="py-3" />
        {!collection.isLocked && collection.wordCount > 0 && <DownloadIndicator collection={collection} />}
      </View>
    </ListCardSegment>
  );
}
