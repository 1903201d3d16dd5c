import { millisecondsInMinute } from "date-fns/constants";

import type { DatabaseService } from "@/services/database/database-service";
import { createDeviceDatabaseService } from "@/services/database/device-database";

/** The device's SQLite with fewer file operations, because each is a call to another process in a private window. */
export function createBrowserDatabaseService(): DatabaseService {
  const service = createDeviceDatabaseService();
  // In a private window, Chromium loses an origin's files after 10 minutes without a file operation.
  setInterval(() => void openKeepAliveFile(), millisecondsInMinute);
  return {
    ...service,
    async openConnection(userId) {
      const connection = await service.openConnection(userId);
      await connection.executeScript("PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE");
      return connection;
    },
  };
}

async function openKeepAliveFile(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  await rootDirectory.getFileHandle("keep-alive", { create: true });
}
