import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { CollectionRow } from "./collection-row";

interface CollectionListProps {
  title: string;
  hint?: string;
  collections: CollectionSummary[];
}

/** A titled card of collections. It renders nothing when `collections` is empty. */
export function CollectionList({ title, hint, collections }: CollectionListProps) {
  if (collections.length === 0) return null;
  return (
    <Section title={title}>
      {hint ? (
        <AppText variant="caption" color="muted" className="-mt-1 mb-2.5">
          {hint}
        </AppText>
      ) : null}
      <ListCard>
        {collections.map((collection) => (
          <CollectionRow key={collection.id} collection={collection} />
        ))}
      </ListCard>
    </Section>
  );
}
