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
  async function commitPage(page: Page, previousCursor: string | undefined) {
    if (page.cursor === previousCursor) return;
    await database.write(async (executor) => {
      await savePage(executor, page);
      await setMetadata(executor, cursorKey, page.cursor);
    }, "sync");
  }

  let cursor = await database.read((executor) => getMetadata(executor, cursorKey));
  let page = await fetchPage(cursor);
  while (page.hasMore) {
    // The next page downloads while this one is stored.
    const [nextPage] = await Promise.all([fetchPage(page.cursor), commitPage(page, cursor)]);
    cursor = page.cursor;
    page = nextPage;
  }
  await commitPage(page, cursor);
}
