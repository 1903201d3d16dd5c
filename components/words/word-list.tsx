import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { ListCardSegment } from "@/components/ui/list-card";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import type { Word } from "@/lib/words/word";

import { WordRow } from "./word-row";

interface WordListProps {
  words: Word[];
  header: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized card of words that fills a screen. `header` scrolls with it. */
export function WordList({ words, header, onEndReached }: WordListProps) {
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      data={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <ListCardSegment index={index} rowCount={words.length}>
          <WordRow word={item} />
        </ListCardSegment>
      )}
      ListHeaderComponent={header}
      // The default would scroll a new first word out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }}
    />
  );
}
