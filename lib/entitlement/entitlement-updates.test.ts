import { millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";

import { createTestServices } from "@/test/test-services";

import { loadEntitlementCache } from "./entitlement-cache";
import { startEntitlementUpdates } from "./entitlement-updates";

afterEach(() => jest.clearAllTimers());

async function startTestUpdates(remainingPlanMs: number) {
  const expiresAt = new Date(Date.now() + remainingPlanMs).toISOString();
  const { server, billing, settingsStorage } = createTestServices({ entitlement: { status: "active", expiresAt } });
  const cache = await loadEntitlementCache({ api: server.api, billing, storage: settingsStorage, userId: "user" });
  return {
    server,
    stopUpdates: startEntitlementUpdates(cache),
    isSubscribed: () => cache.state.getState().isSubscribed,
  };
}

test("a plan that expires while the app is open is noticed", async () => {
  const { server, isSubscribed } = await startTestUpdates(5000);
  server.entitlement.status = "expired";

  await jest.advanceTimersByTimeAsync(6000);

  expect(isSubscribed()).toBe(false);
});

test("a renewal that is reported after the expiry is noticed", async () => {
  const { server, isSubscribed } = await startTestUpdates(5000);
  server.entitlement.status = "expired";
  await jest.advanceTimersByTimeAsync(6000);
  server.entitlement.status = "active";

  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(isSubscribed()).toBe(true);
});

test("a refund is noticed after an hour", async () => {
  const { server, isSubscribed } = await startTestUpdates(millisecondsInWeek);
  server.entitlement.status = "expired";

  await jest.advanceTimersByTimeAsync(millisecondsInHour + 1000);

  expect(isSubscribed()).toBe(false);
});

test("a cache that expires while the app is open and offline is noticed", async () => {
  const { server, isSubscribed } = await startTestUpdates(5000);
  server.network.isOnline.setState(false);

  await jest.advanceTimersByTimeAsync(millisecondsInWeek + 1);

  expect(isSubscribed()).toBe(false);
});

test("no request is sent after the updates stop", async () => {
  const { server, stopUpdates } = await startTestUpdates(5000);

  stopUpdates();
  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(server.listRequestBodies("GET /entitlement")).toHaveLength(1);
});
