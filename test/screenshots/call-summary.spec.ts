import { expect } from "@playwright/test";

import type { Fact } from "@/lib/api/schema.gen";
import { openCallSetup, sendTypedTurn, startCall } from "@/test/browser/call-page";
import { createTestUser } from "@/test/browser/test-user";

import { test } from "./screenshot-test";

const learnerLines = [
  "Quisiera un café con leche",
  "Sin azúcar, gracias",
  "Quiero un otro café",
  "¿Qué significa maleta?",
  "La cuenta, por favor",
];

test("summary and transcript", async ({ app, page, captureScreen }) => {
  const dueTerms = ["la leche", "quisiera", "el azúcar", "la cuenta", "para llevar"];
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms }));
  await startCall(app, "text");
  for (const text of learnerLines) await sendTypedTurn(app, text);
  await captureScreen("call-typed");

  await app.pressButton(app.t("call.controls.end"));
  await expect(page.getByRole("heading", { name: app.t("call.summary.newWords") })).toBeVisible();
  await captureScreen("call-summary");

  await page.getByText(app.t("call.summary.add"), { exact: true }).first().click();
  await expect(page.getByText(app.t("call.summary.added"), { exact: true })).toBeVisible();
  await page.getByText(app.t("call.summary.destination"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("call-summary-new-words");

  await app.pressButton(app.t("call.transcript.title"));
  await expect(page.getByRole("heading", { name: app.t("call.transcript.title") })).toBeVisible();
  await captureScreen("call-transcript");
});

test("free call", async ({ app, captureScreen }) => {
  await app.signIn(await createTestUser({ status: "none", themes: ["cafe"] }));
  await startCall(app, "text", "startTrial");
  await app.pressButton(app.t("call.controls.end"));
  await expect(app.getButton(app.t("call.summary.callAgain"))).toBeVisible();
  await captureScreen("call-summary-silent");

  await app.pressButton(app.t("call.summary.callAgain"));
  await expect(app.getButton(app.t("call.setup.startTrial"))).toBeEnabled();
  await captureScreen("call-setup-free");

  await app.pressButton(app.t("call.setup.startTrial"));
  await sendTypedTurn(app, "Un café, por favor");
  await app.pressButton(app.t("call.controls.end"));
  await expect(app.getButton(app.t("call.summary.seePlans"))).toBeVisible();
  await captureScreen("call-summary-free");

  await app.pressButton(app.t("common.done"));
  await openCallSetup(app);
  await expect(app.getButton(app.t("call.setup.unlock"))).toBeEnabled();
  await captureScreen("call-setup-locked");
});

test("what Luna remembers", async ({ app, page, captureScreen }) => {
  const facts: Fact[] = [
    { kind: "job", value: { en: "nurse", es: "enfermera" } },
    { kind: "pet", value: { en: "dog", es: "perro" } },
    { kind: "usual_order", value: { en: "a latte with oat milk", es: "un café con leche de avena" } },
  ];
  await page.route(/\/me\/facts$/, (route) => route.fulfill({ json: { facts } }), { times: 1 });
  await app.signIn(await createTestUser());
  await app.openTab("settings");
  await app.pressRow(app.t("call.memory.title"));
  await expect(app.getButton(app.t("call.memory.forgetAll"))).toBeVisible();
  await captureScreen("settings-memory");

  await app.pressButton(app.t("call.memory.forgetAll"));
  await expect(page.getByText(app.t("call.memory.emptyTitle"))).toBeVisible();
  await captureScreen("settings-memory-empty");
});
