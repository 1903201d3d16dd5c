import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Executor } from "./database";

// These queries bind their values as one JSON parameter, so any row count fits in one statement and one native call.

/** Inserts `rows`, overwriting each stored row that has the same primary key. An omitted column becomes null. */
export async function upsertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] == null ? null : column.mapToDriverValue(row[key]))),
  );
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const jsonValues = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  const newValues = sql.raw(columns.map(([, column]) => `excluded."${column.name}"`).join());

  // Without "materialized", SQLite would parse a tuple once for each column. It needs "where true" to parse ON CONFLICT
  // after a SELECT. The last line skips unchanged rows, which are common because a pull returns the pushed rows.
  await executor.run(sql`
    with tuples as materialized (select jsonb(value) as value from json_each(${JSON.stringify(tuples)}))
    insert into ${table} (${names})
    select ${jsonValues} from tuples where true
    on conflict do update set (${names}) = (${newValues})
    where (${names}) is not (${newValues})`);
}

/** Drizzle's `inArray` for any number of values. */
export function isOneOf(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function getPrimaryKey(table: SQLiteTable): { propertyName: string; column: SQLiteColumn } {
  const entry = Object.entries(getTableColumns(table)).find(([, column]) => column.primary);
  if (!entry) throw new Error(`table ${getTableName(table)} has no primary key column`);
  return { propertyName: entry[0], column: entry[1] };
}
