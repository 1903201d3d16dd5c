import { screen } from "@testing-library/react-native";
import { addDays, subDays } from "date-fns";
import { range } from "es-toolkit";

import { saveCall } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import * as progressSummary from "@/lib/progress/progress-summary";
import { CallSummaryScreen } from "@/screens/call-summary/call-summary-screen";
import { buildCall, buildUsedWord, seedReviewLogs } from "@/test/builders/history";
import { buildCompletedCall, LUNCH } from "@/test/builders/missions";
import { seedCollection } from "@/test/builders/words";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { createTestServices, type TestServices } from "@/test/test-services";

let services: TestServices;
let database: Database;

beforeEach(async () => {
  services = createTestServices();
  database = await openTestDatabase(services);
});

async function openProgress() {
  const { openScreen } = await renderApp(services);
  await openScreen("Tabs", { screen: "Progress" });
}

const seedReviews = (agesInDays: number[]) =>
  seedReviewLogs(
    database,
    agesInDays.map((dayCount) => subDays(Date.now(), dayCount)),
  );

test.each([
  { words: [], actionName: "Browse collections" },
  { words: [{ term: "el té" }], actionName: "Start studying" },
])("the empty state offers $actionName", async ({ words, actionName }) => {
  await seedCollection(database, { words });

  await openProgress();

  expect(await screen.findByRole("heading", { name: "Your progress starts with one word" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: actionName })).toBeEnabled();
});

test("shows the current and the best streak", async () => {
  await seedReviews([0, 1, 40, 41, 42]);

  await openProgress();

  expect(await screen.findByText("2-day streak")).toBeOnTheScreen();
  expect(screen.getByText("Your best is 3 days")).toBeOnTheScreen();
});

test("invites a learner whose streak has ended to start another", async () => {
  await seedReviews([2]);

  await openProgress();

  expect(await screen.findByText("Start a streak")).toBeOnTheScreen();
});

test("describes each of the last 30 days that has reviews", async () => {
  await seedReviews([0, 0, 29, 30]);

  await openProgress();

  const bars = await screen.findAllByRole("img", { name: /review/ });
  expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual(["5 May: 1 review", "3 June: 2 reviews"]);
});

test("counts the target language's words by stage", async () => {
  await seedReviews([0]);
  await seedCollection(database, {
    words: [{ term: "uno" }, { term: "dos" }, { term: "tres", state: { stage: "mastered" } }],
  });
  await seedCollection(database, { lang: "en", words: [{ term: "four" }] });

  await openProgress();

  expect(await screen.findByLabelText("New, 2 words")).toBeOnTheScreen();
  expect(screen.getByLabelText("Mastered, 1 word")).toBeOnTheScreen();
});

test("totals the minutes and used words of all calls", async () => {
  await saveCall(
    database,
    buildCall({ durationSec: 290, usedWords: [buildUsedWord("first"), buildUsedWord("second")] }),
  );
  await saveCall(database, buildCall({ durationSec: 130, usedWords: [buildUsedWord("third")] }));

  await openProgress();

  expect(await screen.findByLabelText("Call minutes, 7")).toBeOnTheScreen();
  expect(screen.getByLabelText("Words used in calls, 3")).toBeOnTheScreen();
});

test("opens the summary of a past call", async () => {
  const call = buildCall({ scenario: "airport" });
  await saveCall(database, call);
  await openProgress();

  await pressButton("Airport, 3 Jun · 5 min · 0 words used");

  expect(screen.UNSAFE_getByType(CallSummaryScreen).props.route.params).toEqual({ callId: call.id });
});

test("shows earlier calls on request", async () => {
  for (const dayCount of range(11))
    await saveCall(database, buildCall({ startedAt: subDays(Date.now(), dayCount).toISOString() }));
  await openProgress();
  expect(await screen.findAllByRole("button", { name: /^Café, .* used$/ })).toHaveLength(10);

  await pressButton("Show earlier calls");

  expect(await screen.findByRole("button", { name: /^Café, 24 May/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Show earlier calls" })).not.toBeOnTheScreen();
});

test("shows no streak while a new installation lacks part of its history", async () => {
  await seedCollection(database, { words: [{ term: "el té" }] });
  await seedReviews([0]);
  services.server.setHandler("GET /reviews/logs", () => createErrorResponse(503, "service_unavailable"));

  await openProgress();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByText(/in a row/)).not.toBeOnTheScreen();
});

test("reads no summary before the first sync has stored the history", async () => {
  const getProgressSummary = jest.spyOn(progressSummary, "getProgressSummary");
  services.server.setHandler("GET /reviews/logs", () => createErrorResponse(503, "service_unavailable"));

  await openProgress();

  await screen.findByRole("button", { name: "Try again" });
  expect(getProgressSummary).toHaveBeenCalledTimes(0);
});

test("forecasts the due words of each day, with the overdue ones today", async () => {
  const words = [-3, 0, 2, 7].map((dayCount) => ({
    term: `palabra ${dayCount}`,
    state: { dueAt: addDays(Date.now(), dayCount).getTime() },
  }));
  await seedCollection(database, { words });
  await seedReviews([1]);

  await openProgress();

  const days = await screen.findAllByRole("img", { name: /: [1-9] words? due/ });
  expect(days.map((day) => day.props.accessibilityLabel)).toEqual(["3 June: 2 words due", "5 June: 1 word due"]);
});

test("counts the completed missions of each scene", async () => {
  await saveCall(database, buildCompletedCall(LUNCH));

  await openProgress();

  expect(await screen.findByRole("button", { name: "Café, 1 of 2 missions completed" })).toBeOnTheScreen();
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("charts the words spoken in voice calls only", async () => {
  await saveCall(database, buildCall({ spokenWordCount: 42 }));
  await saveCall(database, buildCall({ spokenWordCount: 90, inputMode: "text" }));

  await openProgress();

  expect(await screen.findByRole("img", { name: /words spoken/ })).toHaveAccessibleName("3 June: 42 words spoken");
});
