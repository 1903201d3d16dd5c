import { Mutex } from "async-mutex";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection } from "@/services/database/database-service";

import { applyMigrations } from "./apply-migrations";
import { getMetadata, setMetadata } from "./metadata";
import bundle from "./migrations/migrations";

// A statement that fires triggers keeps a journal, which is a temporary file by default. The page cache has 16 MB
// instead of 2, which the built-in content alone would fill.
const CONNECTION_SETTINGS = "PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000";

/** Builds and runs queries inside `Database.read` or `Database.write`. */
export type Executor = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

/** Whether the learner made a change on this device or sync made it. */
export type ChangeOrigin = "local" | "sync";

export interface DatabaseOptions {
  connection: SqlConnection;
  /** Returns the device time in epoch milliseconds. */
  getTime: () => number;
  /** Returns a new UUID. */
  generateId: () => string;
}

/** One account's data. Operations run one at a time, so calling `read` or `write` inside an operation deadlocks. */
export interface Database extends Pick<DatabaseOptions, "generateId"> {
  /** Returns the device time corrected by the clock offset. Rows are dated, and words are due, by this time. */
  getTime(): number;
  /** Returns the uncorrected time, by which the operating system runs schedules. */
  getDeviceTime(): number;
  /** Stores the server time minus the device time. */
  setClockOffset(offsetMs: number): Promise<void>;
  read<Result>(operation: (executor: Executor) => PromiseLike<Result>): Promise<Result>;
  /** Runs `operation` in a transaction and notifies the subscribers after the commit. */
  write<Result>(operation: (executor: Executor) => PromiseLike<Result>, origin?: ChangeOrigin): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (origin: ChangeOrigin) => void): () => void;
  /** Waits for the queued operations. Later operations reject. */
  close(): Promise<void>;
}

export async function openDatabase({ connection, getTime, generateId }: DatabaseOptions): Promise<Database> {
  await connection.executeScript(CONNECTION_SETTINGS);
  await applyMigrations(connection, Object.values(bundle.migrations));

  const executor = createExecutor(connection);
  const mutex = new Mutex();
  const listeners = new Set<(origin: ChangeOrigin) => void>();
  let isClosed = false;
  let clockOffsetMs = Number((await getMetadata(executor, "clockOffsetMs")) ?? 0);

  async function runExclusive<Result>(operation: () => PromiseLike<Result>): Promise<Result> {
    if (isClosed) throw new Error("database is closed");
    return mutex.runExclusive(async () => operation());
  }

  const database: Database = {
    getTime: () => getTime() + clockOffsetMs,
    getDeviceTime: getTime,
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
      return database.write((transaction) => setMetadata(transaction, "clockOffsetMs", String(offsetMs)), "sync");
    },
    generateId,
    read: (operation) => runExclusive(() => operation(executor)),
    async write(operation, origin = "local") {
      const result = await runExclusive(() => executor.transaction(async (transaction) => operation(transaction)));
      listeners.forEach((listener) => listener(origin));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async close() {
      if (isClosed) return mutex.waitForUnlock();
      isClosed = true;
      await mutex.runExclusive(() => connection.close());
    },
  };
  return database;
}

function createExecutor(connection: SqlConnection): Executor {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.executeQuery(statement, parameters);
    // For "get", Drizzle expects the first row or undefined, although its type omits undefined.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
}
