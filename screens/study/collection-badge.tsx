import { getCollectionIcon } from "@/components/collection-icon";
import { Badge } from "@/components/ui/badge";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";

export function CollectionBadge({ collection }: { collection: Collection }) {
  const title = getCollectionTitle(collection, useInterfaceLang());
  return <Badge label={title} {...getCollectionIcon(collection.theme)} className="max-w-full" />;
}
