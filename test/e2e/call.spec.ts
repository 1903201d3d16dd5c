import { expect } from "@playwright/test";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { GRADES } from "@/lib/review/schedule-review";
import { test } from "@/test/browser/app-page";
import { microphoneLaunchOptions, sendTypedTurn, setMicrophoneClip, startTypedCall } from "@/test/browser/call-page";
import { apiUrl } from "@/test/browser/environment";
import { createTestUser } from "@/test/browser/test-user";

test.use({ launchOptions: microphoneLaunchOptions });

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

for (const { targetLang, spokenTerm: term, otherTerms } of voiceCases) {
  test(`acceptance check 8: a spoken word is marked used and reviewed once (${targetLang})`, async ({ app, page }) => {
    const { isSpeechScripted } = await (await page.request.get(`${apiUrl}/dev/status`)).json();
    test.skip(isSpeechScripted && !process.env.CI, "VOSK_LIBRARY_PATH and VOSK_MODEL_DIRECTORY are not set");
    expect(isSpeechScripted, "CI requires Vosk").toBe(false);
    const user = await createTestUser({ targetLang, themes: ["cafe"], dueTerms: [term, ...otherTerms] });
    await setMicrophoneClip(app, `${targetLang}-cafe-order.wav`);
    await app.signIn(user);

    await app.pressButton("New call");
    await app.pressButton("Call Luna");
    await expect(page.getByText("Listening")).toBeVisible();
    await expect(app.getButton(`${term}, used`)).toBeVisible();
    await expect(app.getButton(`${otherTerms[0]}, not used yet`)).toBeVisible();
    await expect(page.getByText("Luna is speaking")).toBeVisible();
    await app.pressButton("End");

    await expect(page.getByRole("heading", { name: "Words used" })).toBeVisible();
    await expect(page.getByLabel(`${term}, used`, { exact: true })).toBeVisible();
    await expect
      .poll(async () => (await listServerReviewLogs(user.api)).filter(({ wordId }) => wordId === user.dueWords[0]?.id))
      .toMatchObject([{ grade: GRADES.good, mechanic: "call" }]);
    expect(await listServerCalls(user.api)).toMatchObject([{ status: "ended", endReason: "user_ended" }]);
  });
}

test("a typed call marks a word as used and corrects a mistake", async ({ app, page }) => {
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms: ["la leche"] }));
  await startTypedCall(app);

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
  await startTypedCall(app);
  await sendTypedTurn(app, "Con leche");

  await page.context().setOffline(true);
  await expect(page.getByRole("heading", { name: "Call dropped" })).toBeVisible();
  await expect(page.getByLabel("la leche, used")).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listServerReviewLogs(user.api)).toMatchObject([{ wordId: user.dueWords[0]?.id }]);
});

test("a non-subscriber has one free call", async ({ app, page }) => {
  await app.signIn(await createTestUser({ status: "none", themes: ["cafe"] }));
  await startTypedCall(app, "startTrial");
  await sendTypedTurn(app, "Hola");
  await app.pressButton("End");
  await expect(page.getByText("You’ve had your free call")).toBeVisible();

  await app.pressButton("Done");
  await app.pressButton("New call");

  await expect(app.getButton("Unlock calls")).toBeVisible();
});
