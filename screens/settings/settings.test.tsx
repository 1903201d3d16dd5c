import { act, screen, userEvent } from "@testing-library/react-native";
import { addDays } from "date-fns";

import type { WordBatch } from "@/lib/api/schema.gen";
import { createCollection } from "@/lib/words/collection-mutations";
import { seedCollection } from "@/test/builders/words";
import { createErrorResponse, type FakeServerOptions } from "@/test/fakes/fake-server";
import { pressButton, renderApp, renderSignedOutApp, selectOption, waitForSync } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

async function renderSettings(options?: FakeServerOptions) {
  const app = await renderApp(createTestServices(options));
  await app.openScreen("Tabs", { screen: "Settings" });
  return app;
}

async function renderSettingsWithUnsyncedChanges() {
  const app = await renderSettings();
  await act(async () => {
    app.services.network.isOnline.setState(false);
    app.account.profile.update({ level: "B2" });
    await createCollection(app.account.database, { title: "Travel", lang: "es" });
  });
  return app;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["I’m learning", "English", { targetLang: "en" }],
  ["Native language", "German", { nativeLang: "de" }],
  ["Level", "Confident", { level: "B2" }],
  ["New words a day", "10", { dailyNewWordCount: 10 }],
  ["Appearance", "Dark", { appearance: "dark" }],
])("the row %s saves the option %s", async (rowTitle, optionTitle, expectedFields) => {
  const { account, services } = await renderSettings();

  await pressButton(rowTitle);
  await selectOption(optionTitle);

  expect(screen.getByRole("button", { name: `${rowTitle}, ${optionTitle}` })).toBeOnTheScreen();
  await waitForSync(account);
  expect(services.server.user).toMatchObject(expectedFields);
});

test("selecting a voice plays a sample with it", async () => {
  const { services } = await renderSettings();
  const voices = [
    { id: "monica", name: "Mónica", languageTag: "es-ES" },
    { id: "paulina", name: "Paulina", languageTag: "es-MX" },
  ];
  act(() => services.speech.voices.setState(voices, true));

  await pressButton("Luna’s voice, Mónica");
  await selectOption("Paulina, Mexico");

  expect(services.speech.speak.mock.lastCall?.[0]).toMatchObject({ lang: "es", voiceId: "paulina" });
});

describe("the subscription", () => {
  test.each([
    ["none", "Free plan"],
    ["trial", "Full access until 15 March"],
    ["active", "Paid until 15 March 2099"],
    ["expired", "Your plan has ended"],
  ] as const)("with status %s reads %s", async (status, expectedText) => {
    await renderSettings({ entitlement: { status, expiresAt: new Date(2099, 2, 15).toISOString() } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("asks for a connection after more than 7 days offline", async () => {
    const { account, services } = await renderSettings();
    act(() => services.network.isOnline.setState(false));

    jest.spyOn(Date, "now").mockReturnValue(addDays(Date.now(), 8).getTime());
    await act(() => Promise.allSettled([account.entitlement.refresh()]));

    expect(screen.getByText(/Go online to unlock everything again/)).toBeOnTheScreen();
  });

  test("is offered to a non-subscriber", async () => {
    await renderSettings({ entitlement: { status: "none" } });

    await pressButton("See plans");

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  });

  test("is managed in the store", async () => {
    const { services } = await renderSettings();

    await pressButton("Manage subscription");

    expect(services.billing.state.getState().managementOpenCount).toBe(1);
  });

  test("is restored from the store", async () => {
    const { services } = await renderSettings({ entitlement: { status: "none" } });
    services.billing.state.setState({ status: "active" });

    await pressButton("Restore purchases");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Your subscription is active/);
  });
});

describe("the sync row", () => {
  test("counts the unsynced changes", async () => {
    await renderSettingsWithUnsyncedChanges();

    expect(await screen.findByRole("button", { name: "Sync, 2 changes waiting to sync" })).toBeOnTheScreen();
  });

  test("names the free limit that rejects a word, and leads to the plans", async () => {
    const { account, services } = await renderSettings({ entitlement: { status: "none" } });
    services.server.setHandler("PUT /words", ({ words }: WordBatch) => ({
      rejectedRows: words.map(({ id }) => ({ id, code: "subscription_required" })),
    }));
    await act(() => seedCollection(account.database, { words: [{ term: "el té" }] }));
    await waitForSync(account);

    await pressButton(/^Sync, 1 word is over the free limit/);

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  });

  test("says that a word past the account's quota stays on the phone", async () => {
    const { account, services } = await renderSettings();
    services.server.setHandler("PUT /words", ({ words }: WordBatch) => ({
      rejectedRows: words.map(({ id }) => ({ id, code: "quota_exceeded" })),
    }));
    await act(() => seedCollection(account.database, { words: [{ term: "el té" }] }));

    await waitForSync(account);

    expect(await screen.findByRole("button", { name: /storage is full. 1 change stays/ })).toBeOnTheScreen();
  });

  test("retries a failed sync", async () => {
    const { account, services } = await renderSettings();
    services.server.setHandler("GET /me", () => createErrorResponse(500, "internal_error"));
    await waitForSync(account);
    services.server.setHandler("GET /me", () => services.server.user);

    await pressButton(/^Sync, Couldn’t sync/);

    expect(await screen.findByRole("button", { name: "Sync, Everything is up to date" })).toBeOnTheScreen();
  });
});

describe("signing out", () => {
  test("returns to Welcome and removes the token", async () => {
    const { account } = await renderSettings();

    await pressButton("Sign out, learner@example.com");
    await userEvent.press(screen.getByLabelText("Sign out"));

    expect(await screen.findByRole("button", { name: "Create account" })).toBeOnTheScreen();
    expect(account.getToken()).toBeUndefined();
  });

  test("warns about unsynced changes", async () => {
    await renderSettingsWithUnsyncedChanges();

    await pressButton("Sign out, learner@example.com");

    expect(await screen.findByText(/^2 changes haven’t synced yet/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign out anyway" })).toBeOnTheScreen();
  });
});

test("Credits names the authors and licence of public data", async () => {
  await renderSettings();

  await pressButton("Credits");

  expect(screen.getByRole("link", { name: /^Apertium.*Universitat d’Alacant.*GNU GPL 2$/ })).toBeOnTheScreen();
});

test.each([
  ["Terms", "Cancelling and refunds"],
  ["Privacy", "Signing out and deleting"],
])("%s is readable before signing up", async (linkLabel, expectedHeading) => {
  await renderSignedOutApp();
  await pressButton("Create account");

  await pressButton(linkLabel);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
