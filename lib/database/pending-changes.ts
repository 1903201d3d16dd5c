import { and, count, eq, getTableColumns, getTableName, gt, isNotNull, sql, type SQL } from "drizzle-orm";

import type { RejectionCode } from "@/lib/api/schema.gen";

import { getPrimaryKey, isOneOf, upsertRows } from "./bulk-queries";
import type { Executor } from "./database";
import {
  pendingChanges,
  type collections,
  type enrollments,
  type reviewLogs,
  type reviewStates,
  type words,
} from "./schema";

export type SyncedTable =
  typeof collections | typeof enrollments | typeof words | typeof reviewStates | typeof reviewLogs;

export interface PendingChange<Row = unknown> {
  version: number;
  rowId: string;
  row: Row;
}

/** Stores rows that changed on this device and marks them as pending. */
export async function saveLocalRows<Table extends SyncedTable>(
  executor: Executor,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  await upsertRows(executor, table, rows);
  await executor.run(sql`
    insert or replace into ${pendingChanges} (table_name, row_id)
    select ${getTableName(table)}, value from json_each(${JSON.stringify(rows.map(createIdGetter(table)))})`);
}

/** Marks the stored rows that match `where` as pending. */
export async function markRowsPending(executor: Executor, table: SyncedTable, where: SQL = sql`true`): Promise<void> {
  await executor.run(sql`
    insert or replace into ${pendingChanges} (table_name, row_id)
    select ${getTableName(table)}, ${getPrimaryKey(table).column} from ${table} where ${where}`);
}

/** Stores pulled rows, except those with a pending change: the server resolves these after the next push. */
export async function saveRemoteRows<Table extends SyncedTable>(
  executor: Executor,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const getRowId = createIdGetter(table);
  const changes = await executor
    .select({ rowId: pendingChanges.rowId })
    .from(pendingChanges)
    .where(eq(pendingChanges.tableName, getTableName(table)));
  const pendingIds = new Set(changes.map((change) => change.rowId));
  const acceptedRows = rows.filter((row) => !pendingIds.has(getRowId(row)));
  await upsertRows(executor, table, acceptedRows);
}

export async function listPendingChanges<Table extends SyncedTable>(
  executor: Executor,
  table: Table,
  { afterVersion, limit, where }: { afterVersion: number; limit: number; where?: SQL },
): Promise<PendingChange<Table["$inferSelect"]>[]> {
  const joinedTable: SyncedTable = table;
  return executor
    .select({ version: pendingChanges.version, rowId: pendingChanges.rowId, row: getTableColumns(joinedTable) })
    .from(pendingChanges)
    .innerJoin(joinedTable, eq(getPrimaryKey(table).column, pendingChanges.rowId))
    .where(and(eq(pendingChanges.tableName, getTableName(table)), gt(pendingChanges.version, afterVersion), where))
    .orderBy(pendingChanges.version)
    .limit(limit);
}

/** A row that was written again since `changes` were listed has a higher version, and stays pending. */
export async function clearPendingChanges(executor: Executor, changes: PendingChange[]): Promise<void> {
  const versions = changes.map((change) => change.version);
  await executor.delete(pendingChanges).where(isOneOf(pendingChanges.version, versions));
}

export async function setRejectionCode(
  executor: Executor,
  changes: PendingChange[],
  rejectionCode: RejectionCode,
): Promise<void> {
  const versions = changes.map((change) => change.version);
  await executor.update(pendingChanges).set({ rejectionCode }).where(isOneOf(pendingChanges.version, versions));
}

/** Counts the rejected changes for each table and code. */
export function countRejectedChanges(executor: Executor) {
  return executor
    .select({ tableName: pendingChanges.tableName, code: pendingChanges.rejectionCode, changeCount: count() })
    .from(pendingChanges)
    .where(isNotNull(pendingChanges.rejectionCode))
    .groupBy(pendingChanges.tableName, pendingChanges.rejectionCode);
}

export async function countPendingChanges(executor: Executor): Promise<number> {
  const row = await executor.select({ changeCount: count() }).from(pendingChanges).get();
  return row?.changeCount ?? 0;
}

function createIdGetter(table: SyncedTable): (row: Record<string, unknown>) => string {
  const { propertyName } = getPrimaryKey(table);
  return (row) => String(row[propertyName]);
}
