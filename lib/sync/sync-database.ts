import { isNotNull, isNull, type SQL } from "drizzle-orm";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { ReviewBatch, ReviewLogPage, SaveResult } from "@/lib/api/schema.gen";
import { applyCalls } from "@/lib/call-history/call-history";
import { isOneOf } from "@/lib/database/bulk-queries";
import type { Database, Executor } from "@/lib/database/database";
import { getMetadata, type CursorKey } from "@/lib/database/metadata";
import { countPendingChanges, saveRemoteRows, type SyncedTable } from "@/lib/database/pending-changes";
import { collections, enrollments, reviewLogs, reviewStates, words } from "@/lib/database/schema";
import { deriveOutdatedStates, markStatesUnverified } from "@/lib/review/derive-state";
import { formatLocalDate } from "@/lib/review/local-date";
import { replaceBuiltinContent } from "@/lib/words/builtin-content";

import { getInitialSyncState } from "./initial-sync";
import { recoverOrphanedWords } from "./orphaned-words";
import { pullPages } from "./pull-pages";
import { PushQueue } from "./push-queue";
import * as mappers from "./row-mappers";
import { checkServerStatus } from "./server-status";

interface SyncContext {
  database: Database;
  api: ApiClient;
  nativeLang: string;
}

/** Pushes and pulls every table. Every request is safe to repeat after a failure. */
export async function syncDatabase(context: SyncContext): Promise<void> {
  const { database, api } = context;
  await checkServerStatus(database, api);
  await syncBuiltinContent(context);
  let pendingCount;
  do {
    await pushVocabulary(context);
    await syncReviews(context);
    // A new installation studies before it has its history, and the daily limit of new words needs today's logs.
    if ((await getInitialSyncState(database)) !== "complete") {
      await pullLogs(context, "recentLogCursor", formatLocalDate(database.getTime()));
    }
    await pullVocabulary(context);
    await pullLogs(context, "logCursor");

    // These steps need every pulled row, and make local changes that one more round pushes.
    pendingCount = await database.read(countPendingChanges);
    await pullCalls(context);
    await recoverOrphanedWords(database);
    await deriveOutdatedStates(database);
  } while ((await database.read(countPendingChanges)) > pendingCount);
}

async function syncBuiltinContent({ database, api, nativeLang }: SyncContext): Promise<void> {
  const knownVersion = await database.read((executor) => getMetadata(executor, "builtinVersion"));
  const { data: content } = await api.GET("/builtin-collections", { params: { query: { nativeLang, knownVersion } } });
  if (content) await replaceBuiltinContent(database, content);
}

/**
 * A collection goes before its words, because the server rejects a row whose parent it lacks. Its deletion goes after
 * theirs, because another device would recover the words of a deleted collection.
 */
async function pushVocabulary({ database, api }: SyncContext): Promise<void> {
  const pushCollections = (where: SQL) =>
    pushRows(new PushQueue(database, collections, where), (rows) =>
      getBody(api.PUT("/collections", { body: { collections: rows.map(mappers.serializeCollection) } })),
    );
  const pushWords = () =>
    pushRows(new PushQueue(database, words), (rows) =>
      getBody(api.PUT("/words", { body: { words: rows.map(mappers.serializeWord) } })),
    );

  await pushRows(new PushQueue(database, enrollments), (rows) =>
    getBody(api.PUT("/enrollments", { body: { enrollments: rows.map(mappers.serializeEnrollment) } })),
  );
  await pushCollections(isNull(collections.deletedAt));
  await pushWords();
  const deletionCount = await pushCollections(isNotNull(collections.deletedAt));
  // The server has rejected the words of a collection that was deleted before its first push.
  if (deletionCount > 0) await pushWords();
}

/** Runs after `syncReviews`, because a word without its review state looks new. */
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

/** One route pushes reviews and pulls states, so requests continue until neither direction has more rows. */
async function syncReviews({ database, api }: SyncContext): Promise<void> {
  const stateQueue = new PushQueue(database, reviewStates);
  const logQueue = new PushQueue(database, reviewLogs);
  const sendBatch = (batch: ReviewBatch) => getBody(api.POST("/reviews/sync", { body: { ...batch, omitLogs: true } }));
  let hasRowsToPush = true;
  await pullPages(database, {
    cursorKey: "reviewCursor",
    fetchPage: async (cursor) => {
      // Reading a queue would delay the request until the previous page is stored.
      if (!hasRowsToPush) return sendBatch({ cursor, states: [], logs: [] });

      const logs = (await logQueue.readBatch()).map(mappers.serializeLog);
      // States follow their logs, so that no device derives a state from part of its history.
      const isStateBatch = !logQueue.hasMore;
      const states = isStateBatch ? (await stateQueue.readBatch()).map(mappers.serializeState) : [];
      const page = await sendBatch({ cursor, states, logs });
      await logQueue.acknowledgeBatch(page.rejectedRows);
      if (isStateBatch) await stateQueue.acknowledgeBatch(page.rejectedRows);
      hasRowsToPush = stateQueue.hasMore || logQueue.hasMore;
      return { ...page, hasMore: page.hasMore || hasRowsToPush };
    },
    savePage: (executor, page) => saveRemoteRows(executor, reviewStates, page.states.map(mappers.parseState)),
  });
}

function pullLogs({ database, api }: SyncContext, cursorKey: CursorKey, minLocalDate?: string): Promise<void> {
  return pullPages(database, {
    cursorKey,
    fetchPage: (cursor) => getBody(api.GET("/reviews/logs", { params: { query: { cursor, minLocalDate } } })),
    savePage: saveLogPage,
  });
}

/** Stores the reviews and undos that are new to this device. A page also has the logs that the device has pushed. */
async function saveLogPage(executor: Executor, { logs }: ReviewLogPage): Promise<void> {
  const logIds = logs.map((log) => log.id);
  const storedLogs = await executor
    .select({ id: reviewLogs.id, deletedAt: reviewLogs.deletedAt })
    .from(reviewLogs)
    .where(isOneOf(reviewLogs.id, logIds));
  const isUndoneById = new Map(storedLogs.map((log) => [log.id, log.deletedAt !== null]));
  const newLogs = logs.filter((log) => isUndoneById.get(log.id) !== Boolean(log.deletedAt));
  await saveRemoteRows(executor, reviewLogs, newLogs.map(mappers.parseLog));
  await markStatesUnverified(executor, newLogs);
}

/** Runs after `pullLogs`, so that a call adds only the reviews that no device has pushed. */
function pullCalls({ database, api }: SyncContext): Promise<void> {
  return pullPages(database, {
    cursorKey: "callCursor",
    fetchPage: (cursor) => getBody(api.GET("/calls", { params: { query: { cursor } } })),
    savePage: (executor, page) => applyCalls(executor, page.calls),
  });
}

/** Returns the number of rows that it has sent. */
async function pushRows<Table extends SyncedTable>(
  queue: PushQueue<Table>,
  sendBatch: (rows: Table["$inferSelect"][]) => Promise<SaveResult>,
): Promise<number> {
  let rowCount = 0;
  do {
    const rows = await queue.readBatch();
    if (rows.length > 0) await queue.acknowledgeBatch((await sendBatch(rows)).rejectedRows);
    rowCount += rows.length;
  } while (queue.hasMore);
  return rowCount;
}
