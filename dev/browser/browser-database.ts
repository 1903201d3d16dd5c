import type { DatabaseService } from "@/services/database/database-service";
import { createDeviceDatabaseService } from "@/services/database/device-database";

/** The device's SQLite with fewer file operations, because each is a call to another process in a private window. */
export function createBrowserDatabaseService(): DatabaseService {
  const service = createDeviceDatabaseService();
  return {
    ...service,
    async openConnection(userId) {
      const connection = await service.openConnection(userId);
      await connection.executeScript("PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE");
      return connection;
    },
  };
}
