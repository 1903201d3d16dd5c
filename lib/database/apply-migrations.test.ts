import { createSqlJsDatabaseService } from "@/test/fakes/sqljs-database";

import { applyMigrations } from "./apply-migrations";

const CREATE_TABLE = "CREATE TABLE notes (body text)";
const INSERT_ROW = "INSERT INTO notes VALUES ('first')";

test("runs only the scripts that are new", async () => {
  const connection = await createSqlJsDatabaseService().openConnection("user");
  await applyMigrations(connection, [CREATE_TABLE]);

  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

  expect(await connection.executeQuery("SELECT body FROM notes", [])).toEqual([["first"]]);
});

test("leaves the data and the version unchanged when a script fails", async () => {
  const connection = await createSqlJsDatabaseService().openConnection("user");
  await applyMigrations(connection, [CREATE_TABLE]);

  await expect(applyMigrations(connection, [CREATE_TABLE, INSERT_ROW, "INVALID"])).rejects.toThrow("syntax error");

  expect(await connection.executeQuery("SELECT body FROM notes", [])).toEqual([]);
  expect(await connection.executeQuery("PRAGMA user_version", [])).toEqual([[1]]);
});
