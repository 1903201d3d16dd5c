import { act, render, screen, waitFor } from "@testing-library/react-native";

import { loadOnboardingProgress } from "@/lib/account/onboarding-progress";
import { collections } from "@/lib/database/schema";
import { createCollection } from "@/lib/words/collection-mutations";
import { App } from "@/navigation/app";
import { enterText, openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import type { TestServices } from "@/test/test-services";

/** Renders the screen for an account that has a collection, an audio file and stored settings. */
async function renderDeleteAccount() {
  const { account, services, openScreen } = await renderApp();
  await act(() => createCollection(account.database, { title: "Travel", lang: "es" }));
  await account.audioCache.loadFileUri({ text: "hola", lang: "es" });
  const progress = await loadOnboardingProgress(services.settingsStorage, account.userId);
  progress.setState({ answeredSteps: ["targetLang"] });
  await openScreen("DeleteAccount");
  return services;
}

async function confirmDeletion() {
  await enterText("Type DELETE to confirm", " delete ");
  await pressButton("Delete my account");
}

async function countCollections(services: TestServices) {
  return (await openTestDatabase(services)).read((executor) => executor.$count(collections));
}

/** Makes the server answer the first request of a sync with 401. */
function refuseToken(services: TestServices, details: { isAccountDeleted?: boolean }) {
  const body = { code: "unauthorized", message: "token is refused", ...details };
  services.server.setHandler("GET /me", () => Response.json(body, { status: 401 }));
}

async function returnToForeground({ lifecycle }: TestServices) {
  await act(async () => lifecycle.isForeground.setState(false));
  await act(async () => lifecycle.isForeground.setState(true));
}

test("says that the store subscription must be cancelled separately", async () => {
  await renderDeleteAccount();

  expect(screen.getByRole("alert")).toHaveTextContent(/Cancel it separately/);
});

test("is disabled until the confirmation word is complete", async () => {
  await renderDeleteAccount();

  await enterText("Type DELETE to confirm", "DELET");

  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

test("deletes the account on the server and confirms it on Welcome", async () => {
  const services = await renderDeleteAccount();

  await confirmDeletion();

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(services.server.listRequestBodies("DELETE /me")).toHaveLength(1);
});

test("deletes the database, audio files and stored settings", async () => {
  const services = await renderDeleteAccount();

  await confirmDeletion();

  // The reminders' delivery log belongs to the phone, and holds only dates.
  await waitFor(() => expect([...services.settingsStorage.items.keys()]).toEqual(["reminders"]));
  expect(services.files.contentsByPath.size).toBe(0);
  expect(await countCollections(services)).toBe(0);
});

test("deletes nothing when the server is unreachable", async () => {
  const services = await renderDeleteAccount();
  act(() => services.network.isOnline.setState(false));

  await confirmDeletion();

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(services.files.contentsByPath.size).toBe(1);
  expect(await countCollections(services)).toBe(1);
});

test("completes a deletion whose response was lost", async () => {
  const services = await renderDeleteAccount();
  services.server.setHandler("DELETE /me", () => {
    refuseToken(services, { isAccountDeleted: true });
    throw new TypeError("Network request failed");
  });

  await confirmDeletion();

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(await countCollections(services)).toBe(0);
});

test("completes a deletion that was made on another phone", async () => {
  const services = await renderDeleteAccount();
  refuseToken(services, { isAccountDeleted: true });

  await returnToForeground(services);

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(services.files.contentsByPath.size).toBe(0);
  expect(await countCollections(services)).toBe(0);
});

test("completes an interrupted deletion at the next launch", async () => {
  const services = await renderDeleteAccount();
  const deleteDatabase = jest.spyOn(services.database, "deleteDatabase").mockReturnValueOnce(new Promise(() => {}));
  refuseToken(services, { isAccountDeleted: true });
  await returnToForeground(services);
  await waitFor(() => expect(deleteDatabase).toHaveBeenCalled());
  screen.unmount();

  render(<App services={services} />);

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(await countCollections(services)).toBe(0);
});

test("keeps the data of a user that a restored server does not know", async () => {
  const services = await renderDeleteAccount();
  refuseToken(services, {});

  await returnToForeground(services);

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  expect(await countCollections(services)).toBe(1);
});
