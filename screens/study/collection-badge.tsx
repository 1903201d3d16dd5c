import { getCollectionStyle } from "@/components/collection-tile";
import { Badge } from "@/components/ui/badge";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";

export function CollectionBadge({ collection }: { collection: Collection }) {
  const title = getCollectionTitle(collection, useInterfaceLang());
  return <Badge label={title} {...getCollectionStyle(collection)} className="max-w-full" />;
}
