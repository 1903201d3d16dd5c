import { expect } from "@playwright/test";

import { signUp } from "@/test/browser/account-page";
import { AppPage, test } from "@/test/browser/app-page";
import { microphoneLaunchOptions, requireVosk, setMicrophoneClip } from "@/test/browser/call-page";
import { submitTypedAnswer } from "@/test/browser/study-page";

test.use({ launchOptions: microphoneLaunchOptions });

const SPEECH_TIMEOUT_MS = 120_000;
/** The first lesson waits until the themes are stored again, with the translations that Onboarding selected. */
const CONTENT_TIMEOUT_MS = 120_000;

/** The first lesson of the first English theme. en-greeting.wav is the example of its first word. */
const FIRST_WORDS = [
  { term: "hello", translation: "hola" },
  { term: "goodbye", translation: "adiós" },
  { term: "please", translation: "por favor" },
  { term: "thank you", translation: "gracias" },
  { term: "yes", translation: "sí" },
];

async function produceTermSilently(app: AppPage, term: string) {
  const skipButton = app.getButton("Can’t speak now");
  const answerControl = app.page.getByRole("textbox").or(app.getButton(term));
  await expect(app.getButton("Continue")).toBeHidden();
  await expect(answerControl.or(skipButton)).toBeVisible();
  if (await skipButton.isVisible()) await app.pressControl(skipButton);
  await expect(answerControl).toBeVisible();
  await ((await app.getButton(term).isVisible()) ? app.pressButton(term) : submitTypedAnswer(app, term));
  await app.pressButton("Continue");
}

test("a new non-subscriber completes the first day's plan by real recognition", async ({ app, page, browser }) => {
  await requireVosk(app);
  await setMicrophoneClip(app, "en-greeting.wav");
  const credentials = await signUp(app);

  await test.step("onboarding", async () => {
    for (const name of [/^English/, /^Spanish/, /^Just starting/]) {
      await app.pressControl(page.getByRole("radio", { name }));
      await app.pressButton("Continue");
    }
    await app.pressButton("Not now");
    await expect(app.getButton("Start free trial")).toBeVisible();
    await app.pressButton("Close");
    await expect(page.getByRole("heading", { name: "Add or pick a collection to start." })).toBeVisible();
  });

  await test.step("the new words are taught, then recognized", async () => {
    await app.pressButton("Learn");
    await expect(app.getButton("Got it")).toBeVisible({ timeout: CONTENT_TIMEOUT_MS });
    for (const { translation } of FIRST_WORDS) {
      await expect(page.getByText(translation, { exact: true })).toBeVisible();
      await app.pressButton("Got it");
    }
    for (const { term, translation } of FIRST_WORDS) {
      await app.pressControl(app.getButton(translation).or(app.getButton(term)));
      await app.pressButton("Continue");
    }
  });

  await test.step("Say it", async () => {
    await app.pressButton("Tap to speak");
    await expect(page.getByRole("heading", { name: "Correct" })).toBeVisible();
    await app.pressButton("Continue");
    for (const { term } of FIRST_WORDS.slice(1)) await produceTermSilently(app, term);
  });

  await test.step("the call", async () => {
    await expect(page.getByText("Next: Say them to Luna")).toBeVisible();
    await app.pressButton("Continue");
    await app.pressButton(app.t("call.setup.startTrial"));
    await expect(app.getButton("hello, used")).toBeVisible({ timeout: SPEECH_TIMEOUT_MS });
    await app.pressButton("End");
    await app.pressButton("Done");
    await expect(page.getByRole("heading", { name: "Done for today!" })).toBeVisible();
  });

  await test.step("a second device has the completed plan", async () => {
    const secondApp = new AppPage(await browser.newPage(), app.t);
    await secondApp.signIn(credentials);
    await expect(secondApp.page.getByLabel("5 new words", { exact: true })).toBeVisible();
    await secondApp.page.close();
  });
});
