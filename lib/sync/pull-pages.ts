import type { PageInfo } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { getMetadata, setMetadata, type CursorKey } from "@/lib/database/metadata";

interface PageSource<Page> {
  cursorKey: CursorKey;
  fetchPage: (cursor: string | undefined) => Promise<Page>;
  savePage: (executor: Executor, page: Page) => Promise<void>;
}

/** Pulls every page after the stored cursor. A page and its cursor commit together, so an interrupted pull resumes. */
export async function pullPages<Page extends PageInfo>(
  database: Database,
  { cursorKey, fetchPage, savePage }: PageSource<Page>,
): Promise<void> {
  let cursor = await database.read((executor) => getMetadata(executor, cursorKey));
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(cursor);
    if (page.cursor !== cursor) {
      await database.write(async (executor) => {
        await savePage(executor, page);
        await setMetadata(executor, cursorKey, page.cursor);
      }, "sync");
    }
    ({ cursor, hasMore } = page);
  }
}
