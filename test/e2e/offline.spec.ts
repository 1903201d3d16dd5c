import { expect, type Page } from "@playwright/test";

import { getBody } from "@/lib/api/api-client";
import { test } from "@/test/browser/app-page";
import { openOwnCollection } from "@/test/browser/collection-page";
import { gradeFlipCard, stubWordAudio } from "@/test/browser/study-page";
import { DUE_WORD_SEEDS } from "@/test/study-fixture";

/** Returns a function that counts the audio files that the page has played to their end. */
async function observeAudio(page: Page): Promise<() => number> {
  let finishedCount = 0;
  await page.exposeFunction("reportAudioEnd", () => (finishedCount += 1));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndReport() {
      this.addEventListener("ended", Reflect.get(window, "reportAudioEnd"));
      return play.call(this);
    };
  });
  return () => finishedCount;
}

test("acceptance check 6: a downloaded collection plays in Study and Listen offline, and its reviews sync later", async ({
  app,
  context,
  page,
}) => {
  const countFinishedFiles = await observeAudio(page);
  await stubWordAudio(app);
  const api = await openOwnCollection(app, DUE_WORD_SEEDS);
  const listServerLogs = async () =>
    (await getBody(api.POST("/reviews/sync", { body: { states: [], logs: [] } }))).logs;
  await app.pressButton("Download");
  await expect(app.getButton("Downloaded")).toBeVisible();
  await page.unrouteAll();
  await context.setOffline(true);

  await app.pressButton("Study");
  await app.pressButton("Play la maleta");
  await expect.poll(countFinishedFiles).toBe(1);
  await gradeFlipCard(app, "good");
  await app.pressButton("Close");

  await app.pressButton("Listen");
  await expect(page.getByText("Word 2 of 4")).toBeVisible();
  expect(countFinishedFiles()).toBeGreaterThanOrEqual(4);
  expect(await listServerLogs()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(listServerLogs).toHaveLength(1);
});
