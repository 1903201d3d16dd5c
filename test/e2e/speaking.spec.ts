import { expect } from "@playwright/test";

import { test, type AppPage } from "@/test/browser/app-page";
import { microphoneLaunchOptions, requireVosk, setMicrophoneClip } from "@/test/browser/call-page";
import { openOwnCollection } from "@/test/browser/collection-page";
import { gradeFlipCard } from "@/test/browser/study-page";

test.use({ launchOptions: microphoneLaunchOptions });

const NEW_WORD = { term: "la leche", translation: "milk", example: "Quisiera un café con leche, por favor." };

async function speakExample(app: AppPage, clipFileName: string) {
  await requireVosk(app);
  await setMicrophoneClip(app, clipFileName);
  await openOwnCollection(app, [NEW_WORD]);
  await Promise.all([app.page.waitForResponse("**/speaking/support?*"), app.pressButton("Study")]);
  await app.pressButton("Got it");
  await gradeFlipCard(app, "good");
  await app.pressButton("Tap to speak");
}

test("Say it accepts the example of a new word by real recognition", async ({ app, page }) => {
  await speakExample(app, "es-cafe-order.wav");

  await expect(page.getByRole("heading", { name: "Correct" })).toBeVisible();
});

test("Say it offers another try and self-grading after another sentence", async ({ app, page }) => {
  await speakExample(app, "es-airport.wav");

  await expect(page.getByText("Didn’t catch it all. Try again").first()).toBeVisible();
  await expect(app.getButton("Grade it myself")).toBeVisible();
});
