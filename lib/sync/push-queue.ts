import type { SQL } from "drizzle-orm";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";
import type { RejectedRow, RejectionCode } from "@/lib/api/schema.gen";
import type { Database } from "@/lib/database/database";
import {
  clearPendingChanges,
  listPendingChanges,
  setRejectionCode,
  type PendingChange,
  type SyncedTable,
} from "@/lib/database/pending-changes";

/** About 30 KB, which even a very slow connection uploads within the request timeout. */
const FIRST_BATCH_SIZE = 125;
const MAX_BATCH_SIZE = 1000;
/** The batch size doubles after a batch that was acknowledged within this time. */
const FAST_BATCH_DURATION_MS = REQUEST_TIMEOUT_MS / 3;

/** Reads one table's pending rows in batches during one sync. It never rereads a rejected row, which stays pending. */
export class PushQueue<Table extends SyncedTable> {
  private batch: PendingChange<Table["$inferSelect"]>[] = [];
  private lastVersion = 0;
  private batchSize = FIRST_BATCH_SIZE;
  private batchReadAt = 0;
  hasMore = false;

  constructor(
    private readonly database: Database,
    private readonly table: Table,
    private readonly where?: SQL,
  ) {}

  async readBatch(): Promise<Table["$inferSelect"][]> {
    this.batch = await this.database.read((executor) =>
      listPendingChanges(executor, this.table, {
        afterVersion: this.lastVersion,
        limit: this.batchSize,
        where: this.where,
      }),
    );
    this.lastVersion = this.batch.at(-1)?.version ?? this.lastVersion;
    this.hasMore = this.batch.length === this.batchSize;
    this.batchReadAt = this.database.getDeviceTime();
    return this.batch.map((change) => change.row);
  }

  async acknowledgeBatch(rejectedRows: RejectedRow[]): Promise<void> {
    if (this.batch.length === 0) return;
    if (this.database.getDeviceTime() - this.batchReadAt < FAST_BATCH_DURATION_MS) {
      this.batchSize = Math.min(2 * this.batchSize, MAX_BATCH_SIZE);
    }
    const codesByRowId = new Map(rejectedRows.map((row) => [row.id, row.code]));
    const listChanges = (code?: RejectionCode) =>
      this.batch.filter((change) => codesByRowId.get(change.rowId) === code);
    await this.database.write(async (executor) => {
      await clearPendingChanges(executor, listChanges());
      for (const code of new Set(codesByRowId.values())) await setRejectionCode(executor, listChanges(code), code);
    }, "sync");
  }
}
