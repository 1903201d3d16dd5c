import { expect, type Locator } from "@playwright/test";
import { invariant } from "es-toolkit";

import { test } from "@/test/browser/app-page";
import { createTestUser } from "@/test/browser/test-user";

test.use({ reducedMotion: "no-preference" });

async function dragToBottom(element: Locator) {
  const page = element.page();
  const viewport = page.viewportSize();
  invariant(viewport, "the page has no viewport");
  await element.hover();
  await page.mouse.down();
  await page.mouse.move(viewport.width / 2, viewport.height - 1, { steps: 10 });
  await page.mouse.up();
}

/** A sheet starts to shrink to new content some frames after the content appears. */
async function waitForBottomPosition(lastElement: Locator) {
  const getBottomGap = () => lastElement.evaluate((element) => innerHeight - element.getBoundingClientRect().bottom);
  await expect.poll(getBottomGap).toBeLessThan(20);
}

test("dragging a sheet down leaves its second step, and then closes it", async ({ app, page }) => {
  const getHeading = (name: string) => page.getByRole("dialog").getByRole("heading", { name, exact: true });
  await app.signIn(await createTestUser());
  await app.openTab("settings");
  await app.pressRow(app.t("widget.title"));
  await app.pressRow(`${app.t("widget.collection")},`);
  await waitForBottomPosition(page.getByRole("radiogroup"));

  await dragToBottom(getHeading(app.t("widget.collection")));
  await expect(getHeading(app.t("widget.title"))).toBeInViewport();

  await dragToBottom(getHeading(app.t("widget.title")));
  await expect(page.getByRole("dialog")).toBeHidden();
});
