import { act, screen, waitFor } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";
import type { ReviewBatch } from "@/lib/api/schema.gen";
import type { Database } from "@/lib/database/database";
import { loadEntitlementCache } from "@/lib/entitlement/entitlement-cache";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { CHANGE_DELAY_MS } from "@/lib/sync/sync-engine";
import { syncDatabase } from "@/lib/sync/sync-database";
import { seedCollection } from "@/test/builders/words";
import { createErrorResponse } from "@/test/fakes/fake-server";
import {
  enterText,
  openTestDatabase,
  pressButton,
  renderApp,
  renderSignedOutApp,
  waitForSync,
} from "@/test/render-app";
import { createTestServices, type TestServices } from "@/test/test-services";

const OFFLINE_MESSAGE = "You’re offline. Your progress will sync later.";

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const gradeGood = (database: Database, wordId: string) =>
  act(() => recordReview(database, { wordId, grade: GRADES.good, mechanic: "flip" }));

/** Arranges an installation that has synced one due word, and returns the word's ID. */
async function seedDueWord(): Promise<string> {
  const database = await openTestDatabase(services);
  const { words } = await seedCollection(database, { words: [{ term: "el té", state: {} }] });
  const { api, user } = services.server;
  await syncDatabase({ database, api, nativeLang: "en" });
  await loadEntitlementCache({ api, billing: services.billing, storage: services.settingsStorage, userId: user.id });
  return words[0].id;
}

function listUploadedLogs() {
  return (services.server.listRequestBodies("POST /reviews/sync") as ReviewBatch[]).flatMap((batch) => batch.logs);
}

async function signIn() {
  await pressButton("Sign in");
  await enterText("Email", services.server.user.email);
  await enterText("Password", "correct horse");
  await pressButton("Sign in");
}

test("uploads a review shortly after it is recorded", async () => {
  const wordId = await seedDueWord();
  const { account } = await renderApp(services);

  await gradeGood(account.database, wordId);
  await advanceTime(CHANGE_DELAY_MS);

  await waitFor(() => expect(listUploadedLogs()).toMatchObject([{ wordId }]));
});

test("syncs on return to the foreground", async () => {
  await renderApp(services);
  const previousCount = services.server.listRequestBodies("GET /words").length;

  await act(async () => services.lifecycle.isForeground.setState(false));
  await act(async () => services.lifecycle.isForeground.setState(true));

  await waitFor(() => expect(services.server.listRequestBodies("GET /words")).toHaveLength(previousCount + 1));
});

describe("offline", () => {
  let wordId: string;

  beforeEach(async () => {
    wordId = await seedDueWord();
    services.network.isOnline.setState(false);
  });

  test("the app opens with its due words", async () => {
    await renderApp(services);

    expect(await screen.findByText("1 word due")).toBeOnTheScreen();
  });

  test("a banner is shown and announced once", async () => {
    await renderApp(services);

    expect(await screen.findByRole("alert", { name: OFFLINE_MESSAGE })).toBeOnTheScreen();
    expect(services.screenReader.announce.mock.calls).toEqual([[OFFLINE_MESSAGE]]);
  });

  test("reconnection uploads the queued reviews without waiting for the retry delay", async () => {
    const { account } = await renderApp(services);
    await gradeGood(account.database, wordId);
    // Each failure doubles the retry delay, which then exceeds the timeout of waitFor.
    for (let failureCount = 0; failureCount < 6; failureCount += 1) await waitForSync(account);

    await act(async () => services.network.isOnline.setState(true));

    await waitFor(() => expect(listUploadedLogs()).toMatchObject([{ wordId }]));
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe("with an API that does not respond", () => {
  beforeEach(() => {
    const { sendRequest } = services.network;
    services.network.sendRequest = (request, options?: { signal: AbortSignal }) =>
      request.url.endsWith("/me")
        ? new Promise((_, reject) => options?.signal.addEventListener("abort", reject))
        : sendRequest(request);
  });

  test("a new installation shows a retry message after 10 seconds of loading", async () => {
    await renderSignedOutApp(services);
    await signIn();
    await screen.findByRole("tab", { name: "Home" });

    await advanceTime(REQUEST_TIMEOUT_MS - 1000);
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText("This is taking too long. Please try again.")).toBeOnTheScreen();
  });

  test("stored words are shown before the timeout", async () => {
    await seedDueWord();
    await renderSignedOutApp(services);

    await signIn();

    expect(await screen.findByText("1 word due", {}, { timeout: REQUEST_TIMEOUT_MS / 2 })).toBeOnTheScreen();
  });
});

describe("after a 401 with a pending review", () => {
  let wordId: string;

  beforeEach(async () => {
    wordId = await seedDueWord();
    const { account } = await renderApp(services);
    await gradeGood(account.database, wordId);
    services.server.setHandler("GET /me", () => createErrorResponse(401, "unauthorized"));
    await waitForSync(account);
    services.server.setHandler("GET /me", () => services.server.user);
  });

  test("the next sign-in uploads the review", async () => {
    expect(listUploadedLogs()).toEqual([]);

    await signIn();

    await waitFor(() => expect(listUploadedLogs()).toMatchObject([{ wordId }]));
  });

  test("a second account neither sees nor uploads the first account's data", async () => {
    Object.assign(services.server.user, { id: services.generateId(), email: "second@example.com" });

    await signIn();

    expect(await screen.findByRole("heading", { name: "Add or pick a collection to start." })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "0 days in a row" })).toBeOnTheScreen();
    expect(listUploadedLogs()).toEqual([]);
  });
});
