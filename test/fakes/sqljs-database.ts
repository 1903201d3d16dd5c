import { randomUUID } from "node:crypto";

import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import { openDatabase, type Database, type DatabaseOptions } from "@/lib/database/database";
import type { DatabaseService, SqlConnection } from "@/services/database/database-service";

/** Real SQLite in memory. An account's data outlives its connection, as a file does. */
export function createSqlJsDatabaseService(initialContent?: Uint8Array): DatabaseService {
  const databasesByUserId = new Map<string, SqlJsDatabase>();
  return {
    async openConnection(userId) {
      const sqlJs = await initSqlJs();
      const sqlite = databasesByUserId.get(userId) ?? new sqlJs.Database(initialContent);
      // By default, each transaction would create a journal in sql.js's emulated file system, which is slow.
      sqlite.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY");
      databasesByUserId.set(userId, sqlite);
      return createConnection(sqlite);
    },
    async deleteDatabase(userId) {
      databasesByUserId.get(userId)?.close();
      databasesByUserId.delete(userId);
    },
  };
}

/** Opens an empty, migrated database. Its default clock is `Date.now`, which follows fake timers. */
export async function createTestDatabase(options: Partial<DatabaseOptions> = {}): Promise<Database> {
  const connection = options.connection ?? (await createSqlJsDatabaseService().openConnection(randomUUID()));
  return openDatabase({ getTime: () => Date.now(), generateId: randomUUID, ...options, connection });
}

function createConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    executeScript: async (script) => void sqlite.exec(script),
    executeQuery: async (statement, parameters) => sqlite.exec(statement, parameters)[0]?.values ?? [],
    close: () => Promise.resolve(),
  };
}
