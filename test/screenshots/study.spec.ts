import { expect } from "@playwright/test";
import { addHours } from "date-fns";

import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import { openDeveloperMenu } from "@/test/browser/account-page";
import type { AppPage } from "@/test/browser/app-page";
import {
  dismissIntroductions,
  dragCard,
  gradeFlipCard,
  seedServerWords,
  stubWordAudio,
  submitTypedAnswer,
  type WordSeed,
} from "@/test/browser/study-page";
import { createTestUser } from "@/test/browser/test-user";

import { test } from "./screenshot-test";
import { buildLongestWord, LONGEST_TITLE } from "./word-seeds";

const KEYBOARD_HEIGHT_FRACTION = 0.44;

const airportWords = [
  {
    term: "la tarjeta de embarque",
    translation: "boarding pass",
    example: "Muestre su tarjeta de embarque en la puerta, por favor.",
  },
  { term: "el equipaje", translation: "luggage" },
  { term: "la compañía", translation: "company" },
  { term: "el retraso", translation: "delay" },
  { term: "el puerto", translation: "port" },
  { term: "la tripulación", translation: "crew" },
  { term: "la puerta", translation: "gate" },
];

async function startSession(app: AppPage, words: WordSeed[], title?: string) {
  const user = await createTestUser();
  const dueWords = words.map((word) => ({ state: {}, ...word }));
  await seedServerWords(user.api, dueWords, title);
  await stubWordAudio(app);
  await app.signIn(user);
  await app.pressButton(app.t("home.review"));
  await expect(app.getButton(app.t("study.flip.showAnswer"))).toBeVisible();
}

async function openStudyFromWidget(app: AppPage) {
  await expect(app.getButton(app.t("home.startCall"))).toBeVisible();
  await openDeveloperMenu(app);
  await app.pressRow(app.t("widget.nothingDue.title"));
}

test("every mechanic and the summary", async ({ app, page, viewport, captureScreen }) => {
  async function captureFeedback(name: string) {
    await expect(app.getButton(app.t("common.continue"))).toBeVisible();
    await captureScreen(name);
    await app.pressButton(app.t("common.continue"));
  }

  await startSession(app, airportWords);
  await captureScreen("study-flip-front");
  await app.pressButton(app.t("study.flip.showAnswer"));
  await captureScreen("study-flip-back");
  await dragCard(app, 0.4);
  await captureScreen("study-flip-swipe");
  await page.mouse.up();

  await expect(app.getButton("luggage")).toBeVisible();
  await captureScreen("study-choice");
  await app
    .getButton(/^(boarding pass|company|delay|port|crew|gate)$/)
    .first()
    .click();
  await captureFeedback("study-choice-wrong");

  // The browser has no on-screen keyboard, so a shorter viewport simulates it.
  const { width, height } = viewport!;
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)) });
  await app.enterText(app.t("study.type.answer"), "la compa");
  await captureScreen("study-type-above-keyboard");
  await page.setViewportSize({ width, height });
  await captureScreen("study-type");
  await submitTypedAnswer(app, "la compania");
  await captureFeedback("study-type-accent");

  await expect(app.getButton(app.t("study.listen.play"))).toBeVisible();
  await captureScreen("study-listen");
  await app.pressButton("delay");
  await captureFeedback("study-listen-correct");

  await gradeFlipCard(app, "good");
  await app.pressButton("crew");
  await app.pressButton(app.t("common.continue"));
  await submitTypedAnswer(app, "puerto");
  await captureFeedback("study-type-wrong");

  await app.pressButton(app.t("study.listen.skip"));
  await app.pressButton(app.t("study.flip.showAnswer"));
  await captureScreen("study-practice");
  await app.pressButton(app.t("study.grades.gotIt"));
  await app.pressButton("gate");
  await captureFeedback("study-practice-correct");

  await expect(page.getByText(app.t("study.summary.correct"), { exact: true })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: app.t("common.loading") })).toBeHidden();
  await captureScreen("study-summary");
});

test("the longest content", async ({ app, captureScreen }) => {
  await startSession(app, [1, 2, 3, 4].map(buildLongestWord), LONGEST_TITLE);
  await app.pressButton(app.t("study.flip.showAnswer"));
  await captureScreen("study-longest-flip");

  await app.pressButton(new RegExp(`^${app.t("study.grades.good")}`));
  await expect(app.getButton(/number 2/)).toBeVisible();
  await captureScreen("study-longest-choice");

  await app.pressButton(/number 2/);
  await app.pressButton(app.t("common.continue"));
  await app.pressButton(app.t("study.type.skip"));
  await expect(app.getButton(app.t("common.continue"))).toBeVisible();
  await captureScreen("study-longest-skipped");
});

test("the longest content in a lesson", async ({ app, captureScreen }) => {
  const user = await createTestUser();
  const words = [1, 2, 3, 4].map(buildLongestWord);
  await seedServerWords(
    user.api,
    words.map((word) => ({ ...word, example: `${word.term}, ${word.example}`.slice(0, MAX_LENGTHS.example) })),
  );
  await app.signIn(user);
  await openStudyFromWidget(app);
  await expect(app.getButton(app.t("study.teach.dismiss"))).toBeVisible();
  await captureScreen("study-longest-teach");

  await dismissIntroductions(app, words.length);
  await app.pressButton(/number 1/);
  await app.pressButton(app.t("common.continue"));
  await expect(app.getButton(app.t("common.continue"))).toBeHidden();
  await captureScreen("study-longest-cloze");
});

test("a lesson of built-in words", async ({ app, page, captureScreen }) => {
  const { t } = app;
  const user = await createTestUser({ themes: ["hotel"] });
  await user.api.PATCH("/me", { body: { level: "A1", dailyNewWordCount: 20 } });
  await app.signIn(user);
  await openStudyFromWidget(app);
  await app.pressButton(t("study.turnSoundOff"));
  await captureScreen("study-teach-no-picture");
  await app.pressButton(t("study.teach.dismiss"));
  await expect(page.getByText("la llave", { exact: true })).toBeVisible();
  await captureScreen("study-teach");
  await dismissIntroductions(app, 4);

  await app.pressButton("room");
  await app.pressButton(t("common.continue"));
  await expect(app.getButton("llave")).toBeVisible();
  await captureScreen("study-cloze");
  await app.pressButton("llave");
  await expect(app.getButton(t("common.continue"))).toBeVisible();
  await captureScreen("study-cloze-correct");

  for (const label of ["shower", "dormir", "swimming pool"]) {
    await app.pressButton(t("common.continue"));
    await app.pressButton(label);
  }
  for (const label of [t("study.type.skip"), t("study.type.skip"), "ducha", t("study.type.skip"), /^piscina/]) {
    await app.pressButton(t("common.continue"));
    await app.pressButton(label);
  }
  await app.pressButton(t("common.continue"));
  await expect(app.getButton(t("study.round.next"))).toBeVisible();
  await captureScreen("study-round-break");
  await app.pressButton(t("study.round.stop"));
  await expect(app.getButton(t("study.summary.studyMore"))).toBeVisible();
  await captureScreen("study-lesson-summary");
});

test("a typed sentence", async ({ app, page, viewport, captureScreen }) => {
  const word = { term: "aterrizar", translation: "to land", example: "¿A qué hora aterrizamos en Buenos Aires?" };
  await startSession(app, [...airportWords.slice(0, 4), { ...word, state: { intervalDays: 7 } }]);
  await gradeFlipCard(app, "good");
  for (const label of ["luggage", app.t("study.type.skip"), "delay"]) {
    await app.pressButton(label);
    await app.pressButton(app.t("common.continue"));
  }

  const { width, height } = viewport!;
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)) });
  await app.enterText(app.t("study.type.answer"), "aterri");
  await captureScreen("study-cloze-above-keyboard");
  await page.setViewportSize({ width, height });
  await submitTypedAnswer(app, "aterrizar");
  await expect(app.getButton(app.t("study.feedback.accept"))).toBeVisible();
  await captureScreen("study-cloze-other-form");
  await app.pressButton(app.t("study.feedback.accept"));
  await expect(app.getButton(app.t("study.feedback.accept"))).toBeHidden();
  await captureScreen("study-cloze-accepted");
});

test("the sheet of a word", async ({ app, captureScreen }) => {
  await app.signIn(await createTestUser({ themes: ["hotel"], dueTerms: ["la llave"] }));
  await app.openTab("collections");
  await app.enterText(app.t("collections.search"), "la llave");
  await app.pressRow("la llave, key");
  await captureScreen("word-sheet");

  await app.pressRow(app.t("study.actions.pause.label"));
  await expect(app.getButton(app.t("study.undo"))).toBeVisible();
  await captureScreen("word-sheet-paused");
});

test("tricky words", async ({ app, captureScreen }) => {
  const user = await createTestUser();
  const words = airportWords.slice(0, 4).map((word) => ({ ...word, state: { lapses: 5 } }));
  await seedServerWords(user.api, words);
  await app.signIn(user);
  await app.openTab("collections");
  await app.pressRow(app.t("study.tricky.title"));
  const practiceLabel = app.t("study.tricky.practice", { count: words.length });
  await expect(app.getButton(practiceLabel)).toBeVisible();
  await captureScreen("tricky-words");

  await app.pressButton(practiceLabel);
  await expect(app.getButton(app.t("study.teach.dismiss"))).toBeVisible();
  await captureScreen("study-teach-tricky");
});

test("no tricky word left", async ({ app, page, captureScreen }) => {
  const user = await createTestUser();
  await seedServerWords(user.api, [{ term: "la aduana", translation: "customs", state: { lapses: 5 } }]);
  await app.signIn(user);
  await app.openTab("collections");
  await app.pressRow(app.t("study.tricky.title"));
  await app.pressRow("la aduana");
  await app.pressButton(app.t("study.actions.edit"));
  await app.pressButton(app.t("wordEditor.delete"));
  await app.pressButton(app.t("wordEditor.deleteConfirm"));
  await expect(page.getByText(app.t("study.tricky.emptyTitle"))).toBeVisible();
  await captureScreen("tricky-words-empty");
});

test("no words, then nothing due", async ({ app, page, captureScreen }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await openStudyFromWidget(app);
  await expect(page.getByRole("heading", { name: app.t("study.empty.noWordsTitle") })).toBeVisible();
  await captureScreen("study-no-words");

  const state = { intervalDays: 0.5, dueAt: addHours(Date.now(), 3).getTime() };
  await seedServerWords(user.api, [{ term: "el vuelo", translation: "flight", state }]);
  await page.reload();
  await openStudyFromWidget(app);
  await expect(page.getByRole("heading", { name: app.t("study.empty.nothingDueTitle") })).toBeVisible();
  await captureScreen("study-nothing-due");
});

test("only locked words", async ({ app, page, captureScreen }) => {
  const user = await createTestUser();
  // Without a subscription, only the oldest own words can be studied.
  await seedServerWords(user.api, airportWords.slice(0, 3));
  await seedServerWords(user.api, airportWords.slice(3), "Travel");
  await user.api.POST("/entitlement/purchases", { body: { store: "dev", receipt: "expired" } });
  await app.signIn(user);
  await expect(app.getButton(app.t("settings.seePlans"))).toBeVisible();
  await captureScreen("home-locked-words");

  await app.openTab("collections");
  await app.pressRow("Travel,");
  await app.pressButton(app.t("collections.study"));
  await expect(page.getByRole("heading", { name: app.t("study.empty.lockedTitle") })).toBeVisible();
  await captureScreen("study-locked");
});
