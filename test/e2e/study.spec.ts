import { expect } from "@playwright/test";
import { sortBy } from "es-toolkit";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { GRADES } from "@/lib/review/schedule-review";
import { test } from "@/test/browser/app-page";
import { dragCard, gradeFlipCard, seedServerWords, stubWordAudio } from "@/test/browser/study-page";
import { createTestUser } from "@/test/browser/test-user";
import { DUE_WORD_SEEDS } from "@/test/study-fixture";

let api: ApiClient;
let wordIds: string[];

test.beforeEach(async ({ app }) => {
  const user = await createTestUser();
  api = user.api;
  wordIds = await seedServerWords(api, DUE_WORD_SEEDS);
  await stubWordAudio(app);
  await app.signIn(user);
  await app.pressButton("Review");
});

/** Returns the logs that were not undone, oldest first, and the intervals in the order of DUE_WORD_SEEDS. */
async function getServerReviews() {
  const { logs, states } = await getBody(api.POST("/reviews/sync", { body: { states: [], logs: [] } }));
  return {
    logs: sortBy(logs, [(log) => Date.parse(log.at)]).filter((log) => !log.deletedAt),
    intervals: wordIds.map((wordId) => states.find((state) => state.wordId === wordId)?.intervalDays),
  };
}

test("the reviews of all four mechanics reach the server, and practice adds none", async ({ app, page }) => {
  await page.getByText("Tap to flip").tap({ force: true });
  await expect(page.getByText("suitcase")).toBeVisible();
  await dragCard(app, 0.45);
  await page.mouse.up();

  await app.pressButton("year");
  await expect(page.getByRole("heading", { name: "Not quite" })).toBeVisible();
  await app.pressButton("Continue");

  await expect(page.getByRole("textbox", { name: "Your answer" })).toBeFocused();
  await page.keyboard.type("a!");
  await page.keyboard.press("ArrowLeft");
  await app.pressButton("ñ");
  await page.keyboard.type("o");
  await expect(page.getByRole("textbox", { name: "Your answer" })).toHaveValue("año!");
  await page.keyboard.press("Enter");
  await app.pressButton("Continue");

  await app.pressButton("Play the word");
  await app.pressButton("delay");
  await app.pressButton("Continue");
  await gradeFlipCard(app, "gotIt");

  await expect(page.getByLabel("3 / 4 correct")).toBeVisible();
  await expect.poll(getServerReviews).toMatchObject({
    logs: [
      { mechanic: "flip", grade: GRADES.good },
      { mechanic: "choice", grade: GRADES.again },
      { mechanic: "type", grade: GRADES.good },
      { mechanic: "listen", grade: GRADES.good },
    ],
    intervals: [6.25, expect.closeTo(10 / 1440, 5), 6.25, 6.25],
  });
});

test("undoing a synced answer reverts it on the server", async ({ app }) => {
  await gradeFlipCard(app, "easy");
  await expect.poll(getServerReviews).toMatchObject({ logs: [{ grade: GRADES.easy }] });

  await app.pressButton("Undo last answer");

  await expect.poll(getServerReviews).toEqual({ logs: [], intervals: [2.5, 2.5, 2.5, 2.5] });
});

test("an answer from an abandoned offline session syncs after reconnection", async ({ app, page, context }) => {
  await context.setOffline(true);
  await gradeFlipCard(app, "hard");
  await app.pressButton("Close");
  await expect(page.getByText("3 words due")).toBeVisible();
  expect((await getServerReviews()).logs).toEqual([]);

  await context.setOffline(false);

  await expect.poll(getServerReviews).toMatchObject({ logs: [{ grade: GRADES.hard }], intervals: [3, 2.5, 2.5, 2.5] });
});
