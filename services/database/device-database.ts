import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseService, SqlValue } from "./database-service";

export function createDeviceDatabaseService(): DatabaseService {
  return {
    async openConnection(userId) {
      const sqlite = await openDatabaseAsync(getFileName(userId));
      await sqlite.execAsync("PRAGMA journal_mode = WAL");
      return {
        executeScript: (script) => sqlite.execAsync(script),
        executeQuery: (statement, parameters) => executeQuery(sqlite, statement, parameters),
        close: () => sqlite.closeAsync(),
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
