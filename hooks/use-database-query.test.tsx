import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { delay, range } from "es-toolkit";

import type { Account } from "@/lib/account/account";
import type { Database } from "@/lib/database/database";
import { setMetadata } from "@/lib/database/metadata";
import { createSyncEngine } from "@/lib/sync/sync-engine";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { AccountContext } from "./use-account";
import { SYNC_RELOAD_INTERVAL_MS, useDatabaseInvalidation } from "./use-database-query";

beforeEach(() => jest.useFakeTimers());

async function renderInvalidation(syncDatabase: (database: Database) => Promise<void>) {
  const database = await createTestDatabase();
  const sync = createSyncEngine(database, () => syncDatabase(database));
  const queryClient = new QueryClient();
  renderHook(useDatabaseInvalidation, {
    wrapper: ({ children }) => (
      <AccountContext value={{ database, sync } as Account}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    ),
  });
  return { sync, invalidateQueries: jest.spyOn(queryClient, "invalidateQueries") };
}

async function savePages(database: Database) {
  for (const cursor of range(10)) {
    await database.write((executor) => setMetadata(executor, "wordCursor", String(cursor)), "sync");
  }
}

test("a short sync reloads the queries only after its first write and at its end", async () => {
  const { sync, invalidateQueries } = await renderInvalidation(savePages);

  await sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});

test("a long sync reloads the queries while it waits for the server", async () => {
  const { sync, invalidateQueries } = await renderInvalidation(async (database) => {
    await savePages(database);
    await delay(10 * SYNC_RELOAD_INTERVAL_MS);
  });

  sync.requestSync();
  await jest.advanceTimersByTimeAsync(SYNC_RELOAD_INTERVAL_MS);

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});
