import { expect } from "@playwright/test";

import { test } from "./screenshot-test";

test("welcome and sign-up", async ({ app, page, captureScreen }) => {
  await page.goto("/");
  await expect(app.getButton(app.t("auth.createAccount"))).toBeVisible();
  await captureScreen("auth-welcome");

  await app.pressButton(app.t("auth.createAccount"));
  await captureScreen("auth-sign-up");

  await app.enterText(app.t("auth.email"), "ana@example");
  await app.pressButton(app.t("auth.createAccount"));
  await expect(page.getByText(app.t("errors.invalid_email"))).toBeVisible();
  await captureScreen("auth-sign-up-invalid");
});

test("sign-in and password reset", async ({ app, page, captureScreen }) => {
  await app.signIn({ email: "ana@example.com", password: "wrong password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("auth-sign-in-refused");

  await app.pressButton(app.t("auth.forgotPassword"));
  await captureScreen("auth-password-reset");

  await app.pressButton(app.t("auth.sendCode"));
  await expect(app.getButton(app.t("auth.savePassword"))).toBeVisible();
  await captureScreen("auth-new-password");
});
