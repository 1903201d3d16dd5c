import { View } from "react-native";

import { getCollectionStyle } from "@/components/collection-tile";
import { Badge } from "@/components/ui/badge";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";

export function CollectionBadge({ collection }: { collection: Collection }) {
  const title = getCollectionTitle(collection, useInterfaceLang());
  // The opaque base keeps the text's contrast on a tinted panel.
  return (
    <View className="max-w-full shrink rounded-full bg-background">
      <Badge label={title} {...getCollectionStyle(collection)} />
    </View>
  );
}
