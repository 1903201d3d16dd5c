import type { SqlConnection } from "@/services/database/database-service";

/** Runs the scripts that the database has not run yet, in one transaction. `user_version` counts the applied ones. */
export async function applyMigrations(connection: SqlConnection, scripts: string[]): Promise<void> {
  const [versionRow] = await connection.executeQuery("PRAGMA user_version", []);
  const pendingScripts = scripts.slice(Number(versionRow?.[0]));
  if (pendingScripts.length === 0) return;

  await connection.executeScript("BEGIN");
  try {
    for (const script of pendingScripts) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${scripts.length}; COMMIT`);
  } catch (error) {
    await connection.executeScript("ROLLBACK");
    throw error;
  }
}
