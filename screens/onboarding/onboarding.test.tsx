import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { EntitlementStatus } from "@/lib/api/schema.gen";
import { pressButton, renderApp, waitForSync } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

function createServices(status: EntitlementStatus = "none") {
  return createTestServices({ user: { isOnboarded: false }, entitlement: { status } });
}

async function answerQuestion(optionName: RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name: optionName }));
  await pressButton("Continue");
}

async function answerAllQuestions() {
  await answerQuestion(/^English/);
  await answerQuestion(/^French/);
  await answerQuestion(/^Conversational/);
}

test("saves the answers and opens Home after the Paywall is skipped", async () => {
  const { account, services } = await renderApp(createServices());

  await answerAllQuestions();
  await pressButton("Not now");
  await screen.findByRole("button", { name: "Start free trial" });
  await pressButton("Close");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  await waitForSync(account);
  expect(services.server.user).toMatchObject({ targetLang: "en", nativeLang: "fr", level: "B1", isOnboarded: true });
});

test("requests no built-in content before the native language is set", async () => {
  const { account, services } = await renderApp(createServices());

  await answerQuestion(/^English/);
  await waitForSync(account);

  expect(services.server.listRequestBodies("GET /builtin-collections")).toHaveLength(0);
});

test("requests the built-in content as soon as the native language is set", async () => {
  const { services } = await renderApp(createServices());

  await answerQuestion(/^English/);
  await answerQuestion(/^French/);

  await waitFor(() => expect(services.server.listRequestBodies("GET /builtin-collections")).not.toHaveLength(0));
});

test("opens Home after a purchase", async () => {
  await renderApp(createServices());
  await answerAllQuestions();
  await pressButton("Not now");

  await pressButton("Start free trial");
  await pressButton("Continue");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("shows a subscriber no Paywall", async () => {
  await renderApp(createServices("active"));
  await answerAllQuestions();

  await pressButton("Not now");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("a granted notification permission sets the reminder", async () => {
  const { account, services } = await renderApp(createServices());
  services.notifications.state.setState({ promptResult: "granted" });
  await answerAllQuestions();

  await pressButton("Remind me");

  await screen.findByRole("button", { name: "Start free trial" });
  expect(account.profile.state.getState().user.reminderTime).toBe("19:00");
});

test("a denied notification permission says that no reminder was set before the Paywall opens", async () => {
  const { account, services } = await renderApp(createServices());
  services.notifications.state.setState({ promptResult: "denied" });
  await answerAllQuestions();

  await pressButton("Remind me");

  expect(await screen.findByRole("alert")).toHaveTextContent(/No reminder was set/);
  expect(account.profile.state.getState().user.reminderTime).toBeNull();
  await pressButton("Continue");
  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
});

test("resumes after a restart, with the earlier answers", async () => {
  const { services } = await renderApp(createServices());
  await answerQuestion(/^English/);
  await answerQuestion(/^French/);

  await screen.unmountAsync();
  await renderApp(services);

  expect(await screen.findByRole("heading", { name: "How’s your English today?" })).toBeOnTheScreen();
  await pressButton("Back");
  expect(await screen.findByRole("radio", { name: "French" })).toBeChecked();
});

test("suggests English on a Spanish device", async () => {
  await renderApp({ ...createServices(), languageTag: "es-MX" });

  expect(await screen.findByRole("radio", { name: "Inglés" })).toBeChecked();
});

test("suggests the device's language as the native language", async () => {
  await renderApp({ ...createServices(), languageTag: "pt-BR" });

  await answerQuestion(/^Spanish/);

  expect(await screen.findByRole("radio", { name: "Portuguese" })).toBeChecked();
});

test.each(["Japanese", "Spanish"])("says that a native speaker of %s gets Spanish definitions", async (language) => {
  await renderApp(createServices());

  await answerQuestion(/^Spanish/);

  expect(await screen.findByRole("radio", { name: `${language}, Cards show Spanish definitions` })).toBeOnTheScreen();
});

test("going back from the first question offers to sign out", async () => {
  await renderApp(createServices());

  await pressButton("Back");
  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Create account" })).toBeOnTheScreen();
});
