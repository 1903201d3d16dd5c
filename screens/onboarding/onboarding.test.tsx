import { screen, waitFor } from "@testing-library/react-native";

import type { EntitlementStatus } from "@/lib/api/schema.gen";
import { pressButton, renderApp, selectOption, waitForSync } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

function createServices(status: EntitlementStatus = "none") {
  return createTestServices({ user: { isOnboarded: false }, entitlement: { status } });
}

async function answerQuestion(optionName: RegExp) {
  await selectOption(optionName);
  await pressButton("Continue");
}

async function answerAllQuestions() {
  await answerQuestion(/^English/);
  await answerQuestion(/^French/);
  await answerQuestion(/^Conversational/);
}

describe("skipping the Paywall", () => {
  async function completeOnboarding() {
    const app = await renderApp(createServices());
    await answerAllQuestions();
    await pressButton("Not now");
    await screen.findByRole("button", { name: "Start free trial" });
    await pressButton("Close");
    return app;
  }

  test("opens Home", async () => {
    await completeOnboarding();

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  test("saves the answers", async () => {
    const { account, services } = await completeOnboarding();

    await waitForSync(account);

    expect(services.server.user).toMatchObject({ targetLang: "en", nativeLang: "fr", level: "B1", isOnboarded: true });
  });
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

describe("a denied notification permission", () => {
  async function denyPermission() {
    const { account, services } = await renderApp(createServices());
    services.notifications.state.setState({ promptResult: "denied" });
    await answerAllQuestions();
    await pressButton("Remind me");
    return account;
  }

  test("says that no reminder was set", async () => {
    const account = await denyPermission();

    expect(await screen.findByRole("alert")).toHaveTextContent(/No reminder was set/);
    expect(account.profile.state.getState().user.reminderTime).toBeNull();
  });

  test("continues to the Paywall", async () => {
    await denyPermission();

    await pressButton("Continue");

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  });
});

describe("after a restart", () => {
  beforeEach(async () => {
    const { services } = await renderApp(createServices());
    await answerQuestion(/^English/);
    await answerQuestion(/^French/);
    await screen.unmountAsync();
    await renderApp(services);
  });

  test("resumes at the first open question", async () => {
    expect(await screen.findByRole("heading", { name: "How’s your English today?" })).toBeOnTheScreen();
  });

  test("keeps the earlier answers", async () => {
    await pressButton("Back");

    expect(await screen.findByRole("radio", { name: "French" })).toBeChecked();
  });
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
