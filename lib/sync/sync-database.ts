import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { SaveResult } from "@/lib/api/schema.gen";
import { applyCalls } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import { getMetadata } from "@/lib/database/metadata";
import { countPendingChanges, saveRemoteRows, type SyncedTable } from "@/lib/database/pending-changes";
import { collections, enrollments, reviewLogs, reviewStates, words } from "@/lib/database/schema";
import { replaceBuiltinContent } from "@/lib/words/builtin-content";

import { pullPages } from "./pull-pages";
import { PushQueue } from "./push-queue";
import * as mappers from "./row-mappers";

interface SyncContext {
  database: Database;
  api: ApiClient;
  nativeLang: string;
}

/** Pushes and pulls each table once. Every request is safe to repeat after a failure. */
export async function syncDatabase(context: SyncContext): Promise<void> {
  await syncBuiltinContent(context);
  await pushVocabulary(context);
  await syncReviews(context);
  await pullVocabulary(context);
  await syncCalls(context);
}

async function syncBuiltinContent({ database, api, nativeLang }: SyncContext): Promise<void> {
  const knownVersion = await database.read((executor) => getMetadata(executor, "builtinVersion"));
  const { data: content } = await api.GET("/builtin-collections", { params: { query: { nativeLang, knownVersion } } });
  if (content) await replaceBuiltinContent(database, content);
}

/** Parents go first, because the server rejects a row whose parent it lacks. */
async function pushVocabulary({ database, api }: SyncContext): Promise<void> {
  await pushRows(database, collections, (rows) =>
    getBody(api.PUT("/collections", { body: { collections: rows.map(mappers.serializeCollection) } })),
  );
  await pushRows(database, enrollments, (rows) =>
    getBody(api.PUT("/enrollments", { body: { enrollments: rows.map(mappers.serializeEnrollment) } })),
  );
  await pushRows(database, words, (rows) =>
    getBody(api.PUT("/words", { body: { words: rows.map(mappers.serializeWord) } })),
  );
}

/** Runs after `syncReviews`. A word without its review state looks new, and grading it would replace its schedule. */
async function pullVocabulary({ database, api }: SyncContext): Promise<void> {
  await pullPages(database, {
    cursorKey: "collectionCursor",
    fetchPage: (cursor) => getBody(api.GET("/collections", { params: { query: { cursor } } })),
    savePage: (executor, page) => saveRemoteRows(executor, collections, page.collections.map(mappers.parseCollection)),
  });
  await pullPages(database, {
    cursorKey: "enrollmentCursor",
    fetchPage: (cursor) => getBody(api.GET("/enrollments", { params: { query: { cursor } } })),
    savePage: (executor, page) => saveRemoteRows(executor, enrollments, page.enrollments.map(mappers.parseEnrollment)),
  });
  await pullPages(database, {
    cursorKey: "wordCursor",
    fetchPage: (cursor) => getBody(api.GET("/words", { params: { query: { cursor } } })),
    savePage: (executor, page) => saveRemoteRows(executor, words, page.words.map(mappers.parseWord)),
  });
}

/** One route both pushes and pulls reviews, so requests continue until neither direction has more rows. */
async function syncReviews({ database, api }: SyncContext): Promise<void> {
  const stateQueue = new PushQueue(database, reviewStates);
  const logQueue = new PushQueue(database, reviewLogs);
  await pullPages(database, {
    cursorKey: "reviewCursor",
    fetchPage: async (cursor) => {
      const states = (await stateQueue.readBatch()).map(mappers.serializeState);
      const logs = (await logQueue.readBatch()).map(mappers.serializeLog);
      const page = await getBody(api.POST("/reviews/sync", { body: { cursor, states, logs } }));
      await stateQueue.acknowledgeBatch(page.rejectedRows);
      await logQueue.acknowledgeBatch(page.rejectedRows);
      return { ...page, hasMore: page.hasMore || stateQueue.hasMore || logQueue.hasMore };
    },
    savePage: async (executor, page) => {
      await saveRemoteRows(executor, reviewStates, page.states.map(mappers.parseState));
      await saveRemoteRows(executor, reviewLogs, page.logs.map(mappers.parseLog));
    },
  });
}

/** Runs after `syncReviews`, so that a call adds only the reviews that no device has pushed. */
async function syncCalls(context: SyncContext): Promise<void> {
  const { database, api } = context;
  const pendingCount = await database.read(countPendingChanges);
  await pullPages(database, {
    cursorKey: "callCursor",
    fetchPage: (cursor) => getBody(api.GET("/calls", { params: { query: { cursor } } })),
    savePage: (executor, page) => applyCalls(executor, page.calls),
  });
  if ((await database.read(countPendingChanges)) > pendingCount) await syncReviews(context);
}

async function pushRows<Table extends SyncedTable>(
  database: Database,
  table: Table,
  sendBatch: (rows: Table["$inferSelect"][]) => Promise<SaveResult>,
): Promise<void> {
  const queue = new PushQueue(database, table);
  do {
    const rows = await queue.readBatch();
    if (rows.length > 0) await queue.acknowledgeBatch((await sendBatch(rows)).rejectedRows);
  } while (queue.hasMore);
}
