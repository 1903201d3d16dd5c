import { act, screen } from "@testing-library/react-native";

import type { PasswordResetRequest } from "@/lib/api/schema.gen";
import { createErrorResponse, TEST_TOKEN } from "@/test/fakes/fake-server";
import { enterText, pressButton, renderApp, renderSignedOutApp, waitForSync } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

async function submitCredentials(action: "Sign in" | "Create account", email: string, password: string) {
  await pressButton(action);
  await enterText("Email", email);
  await enterText("Password", password);
  await pressButton(action);
}

test("signing in stores the token in secure storage", async () => {
  const { services } = await renderSignedOutApp();

  await submitCredentials("Sign in", "learner@example.com", "correct horse");

  await screen.findByRole("tab", { name: "Home" });
  expect(await services.secureStorage.getItem("session")).toContain(TEST_TOKEN);
});

test("a wrong password shows a retry message and keeps the email", async () => {
  const { services } = await renderSignedOutApp();
  services.server.setHandler("POST /auth/sign-in", () => createErrorResponse(401, "invalid_credentials"));

  await submitCredentials("Sign in", "learner@example.com", "wrong password");

  expect(await screen.findByRole("alert")).toHaveTextContent(/don’t match/);
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("learner@example.com");
});

test.each([
  ["3", "3 seconds"],
  ["60", "1 minute"],
  ["7141", "120 minutes"],
])("Retry-After %s is stated as %s", async (retryAfter, expectedDelay) => {
  const { services } = await renderSignedOutApp();
  const response = createErrorResponse(429, "rate_limited");
  response.headers.set("Retry-After", retryAfter);
  services.server.setHandler("POST /auth/sign-in", () => response);

  await submitCredentials("Sign in", "learner@example.com", "correct horse");

  expect(await screen.findByText(`Too many tries. Try again in ${expectedDelay}.`)).toBeOnTheScreen();
});

test("signing in without a connection names the cause", async () => {
  const { services } = await renderSignedOutApp();
  act(() => services.network.isOnline.setState(false));

  await submitCredentials("Sign in", "learner@example.com", "correct horse");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Check your connection/);
});

test.each([
  ["an email without a domain", "learner", "correct horse", /Enter an email/],
  ["a password of 7 characters", "learner@example.com", "1234567", /Use at least 8 characters/],
  ["a password of 74 bytes", "learner@example.com", "ñ".repeat(37), /too long/],
])("sign-up refuses %s", async (_, email, password, expectedMessage) => {
  const { services } = await renderSignedOutApp();

  await submitCredentials("Create account", email, password);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(services.server.listRequestBodies("POST /auth/sign-up")).toEqual([]);
});

test("a password reset signs in with the emailed code", async () => {
  const { services } = await renderSignedOutApp();
  await pressButton("Sign in");
  await enterText("Email", "learner@example.com");
  await pressButton("Forgot your password?");
  await pressButton("Send code");

  await enterText("Code", "123456");
  await enterText("New password", "a new password");
  await pressButton("Save and sign in");

  await screen.findByRole("tab", { name: "Home" });
  const [{ resetId }] = services.server.listRequestBodies("POST /auth/password-reset") as [PasswordResetRequest];
  expect(services.server.listRequestBodies("POST /auth/password-reset/confirm")).toStrictEqual([
    { email: "learner@example.com", resetId, code: "123456", password: "a new password" },
  ]);
});

test("a 401 returns to Welcome with an explanation", async () => {
  const { services, account } = await renderApp();
  services.server.setHandler("GET /me", () => createErrorResponse(401, "unauthorized"));

  await waitForSync(account);

  expect(await screen.findByRole("alert")).toHaveTextContent(/sign in again/);
});

test("the interface follows a Spanish device", async () => {
  await renderSignedOutApp({ ...createTestServices(), languageTag: "es-MX" });

  expect(screen.getByRole("button", { name: "Crear cuenta" })).toBeOnTheScreen();
});
