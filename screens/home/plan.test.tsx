import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { saveCall } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { setEnrollment } from "@/lib/words/collection-mutations";
import { buildCall } from "@/test/builders/history";
import {
  buildBuiltinCollection,
  buildBuiltinWord,
  seedBuiltinContent,
  seedCollection,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { createTestServices, type TestServices } from "@/test/test-services";

const MILK = buildBuiltinWord();
const CAFE = buildBuiltinCollection({ words: [MILK] });
const DOCTOR = buildBuiltinCollection({ theme: "doctor", titles: { en: "At the doctor", es: "En el médico" } });

let services: TestServices;
let database: Database;

beforeEach(async () => {
  services = createTestServices();
  database = await openTestDatabase(services);
  services.server.setHandler("GET /builtin-collections", () => ({ version: "test", collections: [CAFE, DOCTOR] }));
  await seedBuiltinContent(database, [CAFE, DOCTOR]);
});

async function learnCafeTheme() {
  await setEnrollment(database, SUBSCRIBER_SCOPE, CAFE.id, true);
  await recordReview(database, { wordId: MILK.id, grade: GRADES.good, mechanic: "choice" });
}

async function reviewOneWord() {
  for (const name of ["Review", "Show answer", /^Good/]) await pressButton(name);
}

test("tells a new non-subscriber that the first theme becomes the free one", async () => {
  services.server.entitlement.status = "none";

  await renderApp(services);

  expect(await screen.findByText("Starting makes this your one free theme.")).toBeOnTheScreen();
});

test("one press takes a new non-subscriber to the first word", async () => {
  services.server.entitlement.status = "none";
  await renderApp(services);

  await pressButton("Learn");

  expect(await screen.findByRole("button", { name: "I already know this" })).toBeOnTheScreen();
});

test("the end of the review continues with the new words", async () => {
  await seedCollection(database, { words: [{ term: "el té", state: {} }, { term: "la taza" }] });
  await renderApp(services);
  await reviewOneWord();
  expect(await screen.findByText("Next: Learn 1 new word")).toBeOnTheScreen();

  await pressButton("Continue");

  expect(await screen.findByRole("button", { name: "I already know this" })).toBeOnTheScreen();
});

test("the call step opens the mission of the words' scene", async () => {
  await learnCafeTheme();
  await renderApp(services);

  await pressButton("Continue");

  expect(await screen.findByText("You asked for tea. Luna brings a coffee.")).toBeOnTheScreen();
});

test("offline, the last study step returns to Home", async () => {
  await seedCollection(database, { words: [{ term: "el té", state: {} }] });
  await renderApp(services);
  await act(async () => services.network.isOnline.setState(false));
  await reviewOneWord();

  await pressButton("Done");

  expect(await screen.findByLabelText("Review your words, done, 1 reviewed")).toBeOnTheScreen();
});

test("completing the last step is celebrated", async () => {
  await learnCafeTheme();
  const { account } = await renderApp(services);
  await screen.findByText("Say it to Luna");

  await act(() => saveCall(account.database, buildCall()));

  expect(await screen.findByRole("heading", { name: "¡Listo por hoy!" })).toBeOnTheScreen();
  expect(services.haptics.play).toHaveBeenCalledWith("success");
});

describe("below the summary of a call that completes the plan", () => {
  beforeEach(async () => {
    await learnCafeTheme();
    const { account, openScreen } = await renderApp(services);
    await screen.findByText("Say it to Luna");
    const call = buildCall();
    await openScreen("CallSummary", { callId: call.id });
    await act(() => saveCall(account.database, call));
  });

  const findCompletedPlan = () => screen.findByText("¡Listo por hoy!", { includeHiddenElements: true });

  test("Home already has the completed plan", async () => {
    expect(await findCompletedPlan()).toBeOnTheScreen();
  });

  test("the celebration waits until the summary closes", async () => {
    await findCompletedPlan();
    expect(services.haptics.play).not.toHaveBeenCalledWith("success");

    await pressButton("Done");

    expect(services.haptics.play).toHaveBeenCalledWith("success");
  });
});

test("a non-subscriber completes the plan without the spent call and the locked theme", async () => {
  Object.assign(services.server.entitlement, { status: "none", isTrialCallAvailable: false });
  await learnCafeTheme();

  await renderApp(services);

  expect(await screen.findByRole("heading", { name: "¡Listo por hoy!" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "At the doctor, Your next theme, with a subscription" })).toBeOnTheScreen();
});

test("offers more words after those of the plan", async () => {
  const { words } = await seedCollection(database, { words: range(7).map((index) => ({ term: `palabra ${index}` })) });
  for (const { id } of words.slice(0, 5)) {
    await recordReview(database, { wordId: id, grade: GRADES.good, mechanic: "choice" });
  }
  await renderApp(services);

  await pressButton("Learn 2 more words");

  expect(await screen.findByText("palabra 5")).toBeOnTheScreen();
});

test("names the first step on the button after the plan changes", async () => {
  const { account } = await renderApp(services);
  await screen.findByText("Learn");

  await act(() => seedCollection(account.database, { words: [{ term: "el té", state: {} }] }));

  expect(await screen.findByText("Review")).toBeOnTheScreen();
});

test("shows a day's share of a backlog", async () => {
  await seedCollection(database, { words: range(90).map((index) => ({ term: `palabra ${index}`, state: {} })) });

  await renderApp(services);

  expect(await screen.findByText("40 words today · 50 can wait")).toBeOnTheScreen();
});
