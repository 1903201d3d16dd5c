import { FadeInView } from "@/components/ui/fade-in-view";
import type { Collection } from "@/lib/words/collection";

import { DownloadCard } from "./download-card";
import { useDownload } from "./use-download";

/** Shows the collection's download until it is complete. */
export function DownloadNotice({ collection }: { collection: Collection }) {
  const { download, startDownload } = useDownload(collection.id);
  if (!download || download.status === "complete") return null;
  return (
    <FadeInView>
      <DownloadCard collectionId={collection.id} download={download} onResume={startDownload} />
    </FadeInView>
  );
}
