import { expect } from "@playwright/test";

import { test } from "@/test/browser/app-page";
import { createTestUser } from "@/test/browser/test-user";

test.use({ viewport: { width: 320, height: 568 } });

test("no plan scrolls under Close on a small phone", async ({ app, page }) => {
  await app.signIn(await createTestUser({ status: "none" }));
  await app.openTab("settings");
  await app.pressButton("See plans");
  const plan = page.getByRole("radio", { name: /^Monthly/ });

  await plan.evaluate((element) => element.scrollIntoView());

  const closeBounds = await app.getButton("Close").evaluate((element) => element.getBoundingClientRect());
  // Hit testing omits the part of a plan that the scroll view clips.
  const isUnderClose = await plan.evaluate(
    (element, { right, bottom }) => document.elementsFromPoint(right - 1, bottom - 1).includes(element),
    closeBounds,
  );
  expect(isUnderClose).toBe(false);
});
