import { millisecondsInWeek } from "date-fns/constants";

import type { EntitlementStatus } from "@/lib/api/schema.gen";
import { createTestServices } from "@/test/test-services";

import { loadEntitlementCache } from "./entitlement-cache";

async function createTestCache(status: EntitlementStatus) {
  const { server, billing, settingsStorage } = createTestServices({ entitlement: { status } });
  const reloadCache = () =>
    loadEntitlementCache({ api: server.api, billing, storage: settingsStorage, userId: "user" });
  return { server, billing, reloadCache, cache: await reloadCache() };
}

test.each([
  ["none", false],
  ["trial", true],
  ["active", true],
  ["expired", false],
] as const)("status %s gives isSubscribed %s", async (status, expected) => {
  const { cache } = await createTestCache(status);

  expect(cache.state.getState().isSubscribed).toBe(expected);
});

test.each([
  ["is valid offline for 7 days", millisecondsInWeek, true],
  ["lapses after more than 7 days offline", millisecondsInWeek + 1, false],
])("a cached subscription %s", async (_, elapsedMs, expected) => {
  const { server, reloadCache } = await createTestCache("active");
  server.network.isOnline.setState(false);

  jest.advanceTimersByTime(elapsedMs);

  expect((await reloadCache()).state.getState().isSubscribed).toBe(expected);
});

test("refresh completes a purchase that the server never confirmed", async () => {
  const { cache, billing } = await createTestCache("none");
  billing.state.setState({ status: "trial" });

  await cache.refresh();

  expect(cache.state.getState().isSubscribed).toBe(true);
});

test("a renewed subscription never appears expired during refresh", async () => {
  const { cache, billing, server } = await createTestCache("active");
  server.entitlement.status = "expired";
  billing.state.setState({ status: "active" });
  const observedValues = new Set<boolean>();
  cache.state.subscribe((state) => observedValues.add(state.isSubscribed));

  await cache.refresh();

  expect([...observedValues]).toEqual([true]);
});

test("refresh uses the server's status when the store is unavailable", async () => {
  const { cache, billing, server } = await createTestCache("none");
  billing.state.setState({ outcome: "unavailable" });
  server.entitlement.status = "active";

  await cache.refresh();

  expect(cache.state.getState().isSubscribed).toBe(true);
});
