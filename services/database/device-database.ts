import { Mutex } from "async-mutex";
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseService, SqlValue } from "./database-service";

export function createDeviceDatabaseService(): DatabaseService {
  // Android remounts the app when it recreates the activity. All handles of a file share one native connection there,
  // and garbage collection of any handle closes it, so each file has one handle.
  const handlesByUserId = new Map<string, SQLiteDatabase>();
  const mutex = new Mutex();

  async function openHandle(userId: string) {
    const sqlite = handlesByUserId.get(userId) ?? (await openDatabaseAsync(getFileName(userId)));
    handlesByUserId.set(userId, sqlite);
    return sqlite;
  }

  async function closeHandle(userId: string) {
    const sqlite = handlesByUserId.get(userId);
    handlesByUserId.delete(userId);
    await sqlite?.closeAsync();
  }

  return {
    async openConnection(userId) {
      const sqlite = await mutex.runExclusive(() => openHandle(userId));
      await sqlite.execAsync("PRAGMA journal_mode = WAL");
      return {
        executeScript: (script) => sqlite.execAsync(script),
        executeQuery: (statement, parameters) => executeQuery(sqlite, statement, parameters),
        close: () => mutex.runExclusive(() => closeHandle(userId)),
      };
    },
    deleteDatabase: (userId) => deleteDatabaseAsync(getFileName(userId)),
  };
}

function getFileName(userId: string): string {
  return `dilo-${userId}.db`;
}

async function executeQuery(sqlite: SQLiteDatabase, source: string, parameters: SqlValue[]): Promise<unknown[][]> {
  const statement = await sqlite.prepareAsync(source);
  try {
    // Raw rows, as in Drizzle's own Expo driver: object rows would merge joined columns that share a name.
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}
