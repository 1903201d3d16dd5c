import { expect } from "@playwright/test";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { GRADES } from "@/lib/review/schedule-review";
import { test, type AppPage } from "@/test/browser/app-page";
import {
  microphoneLaunchOptions,
  openCallSetup,
  requireVosk,
  sendTypedTurn,
  setMicrophoneClip,
  startCall,
} from "@/test/browser/call-page";
import { apiUrl } from "@/test/browser/environment";
import { createTestUser } from "@/test/browser/test-user";

test.use({ launchOptions: microphoneLaunchOptions });

// Audio runs in real time. When load corrupts one turn, the clip plays again after the tutor's next line.
const SPEECH_TIMEOUT_MS = 120_000;

const voiceCases = [
  { targetLang: "es", spokenTerm: "la leche", otherTerms: ["el azúcar", "la cuenta"] },
  { targetLang: "en", spokenTerm: "milk", otherTerms: ["sugar", "bill"] },
] as const;

async function listServerReviewLogs(api: ApiClient) {
  return (await getBody(api.POST("/reviews/sync", { body: { states: [], logs: [] } }))).logs;
}

async function listServerCalls(api: ApiClient) {
  return (await getBody(api.GET("/calls"))).calls;
}

/** Waits for transcript lines, which stay on the screen, and not for a status, which a slow poll can miss. */
async function waitForSpokenExchange({ page }: AppPage) {
  await expect(page.getByLabel(/^You: /).first()).toBeAttached({ timeout: SPEECH_TIMEOUT_MS });
  await expect(page.getByLabel(/^Luna: /).nth(1)).toBeAttached({ timeout: SPEECH_TIMEOUT_MS });
}

test("acceptance check 7: offline, the message appears and the start button is disabled", async ({ app, page }) => {
  await app.signIn(await createTestUser({ themes: ["cafe"] }));
  await expect(app.getButton("Start call")).toBeVisible();

  await page.context().setOffline(true);
  await openCallSetup(app);

  await expect(page.getByText("Calls need an internet connection.")).toBeVisible();
  await expect(app.getButton("Call Luna")).toBeDisabled();
});

for (const { targetLang, spokenTerm: term, otherTerms } of voiceCases) {
  test(`acceptance check 8: a spoken word is marked used and reviewed once (${targetLang})`, async ({ app, page }) => {
    await requireVosk(app);
    const user = await createTestUser({ targetLang, themes: ["cafe"], dueTerms: [term, ...otherTerms] });
    await setMicrophoneClip(app, `${targetLang}-cafe-order.wav`);
    await app.signIn(user);

    await startCall(app, "hands_free");
    await expect(app.getButton(`${term}, used`)).toBeVisible({ timeout: SPEECH_TIMEOUT_MS });
    await waitForSpokenExchange(app);
    await expect(app.getButton(`${otherTerms[0]}, not used yet`)).toBeVisible();
    await app.pressButton("End");

    await expect(page.getByRole("heading", { name: "Words used" })).toBeVisible();
    await expect(page.getByLabel(`${term}, used`, { exact: true })).toBeVisible();
    await expect.poll(() => listServerCalls(user.api)).toMatchObject([{ status: "ended", endReason: "user_ended" }]);
    await expect
      .poll(async () => (await listServerReviewLogs(user.api)).filter(({ wordId }) => wordId === user.dueWords[0]?.id))
      .toMatchObject([{ grade: GRADES.good, mechanic: "call" }]);
  });
}

test("a mission is completed by voice, and Setup then opens on the next one", async ({ app, page }) => {
  await requireVosk(app);
  await setMicrophoneClip(app, "en-cafe-order.wav");
  await app.signIn(await createTestUser({ targetLang: "en", themes: ["cafe"] }));
  const waitForGoals = (count: number) =>
    expect(app.getButton(new RegExp(`${count} of 3 goals done$`))).toBeVisible({ timeout: SPEECH_TIMEOUT_MS });

  await startCall(app, "hands_free");
  await waitForGoals(1);
  await setMicrophoneClip(app, "en-cafe-to-go.wav");
  await waitForGoals(2);
  await setMicrophoneClip(app, "en-cafe-price.wav");
  await waitForGoals(3);
  await app.pressButton("End");
  await expect(page.getByRole("heading", { name: "You did it!" })).toBeVisible();

  await app.pressButton("Done");
  await openCallSetup(app);
  await expect(page.getByRole("radio", { name: "Café, 1 of 3 missions completed" })).toBeChecked();
  await expect(app.getButton(/^Café · 2 of 3/)).toBeVisible();
});

test("a word of Luna's shows its meaning and can be added", async ({ app, page }) => {
  await app.signIn(await createTestUser({ themes: ["cafe"] }));
  await startCall(app, "text");

  await page
    .getByLabel(/^Luna: /)
    .getByText("quiere", { exact: true })
    .click();
  await app.pressButton("Add querer");

  await expect(app.getButton("Added querer")).toBeVisible();
});

test("a long term's chip shows its first alternative, and all of them when pressed", async ({ app, page }) => {
  const term = "la tarjeta de embarque / el pase de abordar";
  await app.signIn(await createTestUser({ themes: ["airport"], dueTerms: [term] }));
  await startCall(app, "text");

  await app.pressButton("la tarjeta de embarque, not used yet");

  await expect(page.getByText(term, { exact: true }).last()).toBeVisible();
});

test("I’m lost brings a simpler line", async ({ app, page }) => {
  await app.signIn(await createTestUser({ themes: ["cafe"] }));
  await startCall(app, "text");

  await app.pressButton("I’m lost");

  await expect(page.getByLabel(/^Luna: .*¿Café, té o zumo\?/)).toBeVisible();
});

test("acceptance check 9: a denied microphone shows the explanation and creates no session", async ({ app, page }) => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(`${request.method()} ${request.url()}`));
  await app.signIn(await createTestUser({ themes: ["cafe"] }));

  await startCall(app, "hands_free");

  await expect(page.getByRole("heading", { name: "Luna needs your microphone" })).toBeVisible();
  expect(requestedUrls).not.toContain(`POST ${apiUrl}/calls`);
});

test("a voice call works with or without Vosk and a speech synthesis program", async ({ app, page }) => {
  test.slow();
  await setMicrophoneClip(app, "es-cafe-order.wav");
  await app.signIn(await createTestUser({ themes: ["cafe"] }));

  await startCall(app, "hands_free");
  await waitForSpokenExchange(app);
  await app.pressButton("End");
  await app.pressButton("Transcript");

  await expect(page.getByLabel(/^You: /).first()).toBeVisible();
});

test("a typed call marks a word as used and corrects a mistake", async ({ app, page }) => {
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms: ["la leche"] }));
  await startCall(app, "text");

  await sendTypedTurn(app, "Quiero un otro café con leche");
  await expect(app.getButton("la leche, used")).toBeVisible();
  await expect(page.getByLabel(/^Say it better/)).toBeAttached();
  await app.pressButton("End");

  await expect(page.getByRole("heading", { name: "Say it better" })).toBeVisible();
  await app.pressButton("Transcript");
  await expect(page.getByLabel("You: Quiero un otro café con leche")).toBeVisible();
});

test("a call that loses the network keeps its review, which syncs after reconnection", async ({ app, page }) => {
  const user = await createTestUser({ themes: ["cafe"], dueTerms: ["la leche"] });
  await app.signIn(user);
  await startCall(app, "text");
  await sendTypedTurn(app, "Con leche");

  await page.context().setOffline(true);
  await expect(page.getByRole("heading", { name: "Call dropped" })).toBeVisible();
  await expect(page.getByLabel("la leche, used")).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listServerReviewLogs(user.api)).toMatchObject([{ wordId: user.dueWords[0]?.id }]);
});

test("a non-subscriber has one free call", async ({ app, page }) => {
  await app.signIn(await createTestUser({ status: "none", themes: ["cafe"] }));
  await startCall(app, "text", "startTrial");
  await sendTypedTurn(app, "Hola");
  await app.pressButton("End");
  await expect(page.getByText("You’ve had your free call")).toBeVisible();

  await app.pressButton("Done");
  await openCallSetup(app);

  await expect(app.getButton("Unlock calls")).toBeVisible();
});
