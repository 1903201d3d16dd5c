import { expect } from "@playwright/test";

import { test, type AppPage } from "@/test/browser/app-page";
import { apiUrl } from "@/test/browser/environment";
import { createTestUser } from "@/test/browser/test-user";

const DUE_TERMS = ["la leche", "la cuenta"];

function getDueCount({ page, t }: AppPage) {
  return page.getByText(t("home.dueCount", { count: DUE_TERMS.length }));
}

async function signInWithDueWords(app: AppPage) {
  const user = await createTestUser({ themes: ["cafe"], dueTerms: DUE_TERMS });
  await app.signIn(user);
  await expect(getDueCount(app)).toBeVisible();
  return user;
}

test("the app restarts with its words while the API is unreachable", async ({ app, page }) => {
  await signInWithDueWords(app);
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await page.reload();

  await expect(getDueCount(app)).toBeVisible();
});

test("a second account on the same installation sees none of the first account's words", async ({ app, page }) => {
  const firstUser = await signInWithDueWords(app);
  // The next request gets a 401, which signs out and keeps the first account's database file.
  await firstUser.api.DELETE("/me");

  await app.signIn(await createTestUser());

  await expect(page.getByRole("heading", { name: app.t("home.emptyTitle") })).toBeVisible();
});
