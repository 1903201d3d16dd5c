import { randomUUID } from "node:crypto";

import { createApiClient, getBody, type ApiClient } from "@/lib/api/api-client";
import type { Credentials, EntitlementStatus } from "@/lib/api/schema.gen";
import { getPrimaryKey } from "@/lib/database/bulk-queries";
import type { Database } from "@/lib/database/database";
import * as schema from "@/lib/database/schema";
import { syncDatabase } from "@/lib/sync/sync-database";
import type { SqlConnection } from "@/services/database/database-service";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

type Transport = (request: Request) => Promise<Response>;

export interface TestAccount {
  baseUrl: string;
  token: string;
  api: ApiClient;
}

export interface TestDevice {
  database: Database;
  /** Runs the app's sync once. `transport` sends each request, and can inject a fault. */
  sync(transport?: Transport): Promise<void>;
}

export async function createTestAccount(
  status: EntitlementStatus = "active",
  baseUrl = String(process.env.TEST_API_URL),
): Promise<TestAccount> {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { token } = await getBody(createClient(baseUrl).POST("/auth/sign-up", { body: credentials }));
  const account = { baseUrl, token, api: createClient(baseUrl, token) };
  await setSubscriptionStatus(account, status);
  return account;
}

export async function signInTestAccount(baseUrl: string, credentials: Credentials): Promise<TestAccount> {
  const { token } = await getBody(createClient(baseUrl).POST("/auth/sign-in", { body: credentials }));
  return { baseUrl, token, api: createClient(baseUrl, token) };
}

export async function setSubscriptionStatus({ api }: TestAccount, status: EntitlementStatus): Promise<void> {
  await api.POST("/entitlement/purchases", { body: { store: "dev", receipt: status } });
}

/** Creates an installation that is signed in to `account`. Without `connection`, it has no data. */
export async function createTestDevice(
  { baseUrl, token }: TestAccount,
  getTime = Date.now,
  connection?: SqlConnection,
): Promise<TestDevice> {
  const database = await createTestDatabase({ getTime, connection });
  return {
    database,
    sync: (transport) => syncDatabase({ database, api: createClient(baseUrl, token, transport), nativeLang: "en" }),
  };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Returns the rows that are identical on fully synced devices, including the derived ones. */
export function readSnapshot({ database }: TestDevice): Promise<unknown[][]> {
  const { collections, enrollments, words, reviewStates, reviewLogs, calls, cards } = schema;
  const tables = [collections, enrollments, words, reviewStates, reviewLogs, calls, cards];
  return database.read((executor) =>
    Promise.all(tables.map((table) => executor.select().from(table).orderBy(getPrimaryKey(table).column))),
  );
}

function createClient(baseUrl: string, token?: string, transport: Transport = fetch): ApiClient {
  return createApiClient({ baseUrl, sendRequest: transport, getToken: () => token });
}
