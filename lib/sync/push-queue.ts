import type { SQL } from "drizzle-orm";

import type { RejectedRow, RejectionCode } from "@/lib/api/schema.gen";
import type { Database } from "@/lib/database/database";
import {
  clearPendingChanges,
  listPendingChanges,
  setRejectionCode,
  type PendingChange,
  type SyncedTable,
} from "@/lib/database/pending-changes";

/** Half of the API's maximum, so that a batch uploads within the request timeout on a slow connection. */
const BATCH_SIZE = 1000;

/** Reads one table's pending rows in batches during one sync. It never rereads a rejected row, which stays pending. */
export class PushQueue<Table extends SyncedTable> {
  private batch: PendingChange<Table["$inferSelect"]>[] = [];
  private lastVersion = 0;

  constructor(
    private readonly database: Database,
    private readonly table: Table,
    private readonly where?: SQL,
  ) {}

  get hasMore(): boolean {
    return this.batch.length === BATCH_SIZE;
  }

  async readBatch(): Promise<Table["$inferSelect"][]> {
    this.batch = await this.database.read((executor) =>
      listPendingChanges(executor, this.table, {
        afterVersion: this.lastVersion,
        limit: BATCH_SIZE,
        where: this.where,
      }),
    );
    this.lastVersion = this.batch.at(-1)?.version ?? this.lastVersion;
    return this.batch.map((change) => change.row);
  }

  async acknowledgeBatch(rejectedRows: RejectedRow[]): Promise<void> {
    if (this.batch.length === 0) return;
    const codesByRowId = new Map(rejectedRows.map((row) => [row.id, row.code]));
    const listChanges = (code?: RejectionCode) =>
      this.batch.filter((change) => codesByRowId.get(change.rowId) === code);
    await this.database.write(async (executor) => {
      await clearPendingChanges(executor, listChanges());
      for (const code of new Set(codesByRowId.values())) await setRejectionCode(executor, listChanges(code), code);
    }, "sync");
  }
}
