import { act, screen } from "@testing-library/react-native";
import { subDays } from "date-fns";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { noop } from "es-toolkit";

import * as homeSummary from "@/lib/progress/home-summary";
import { setLastPlayedCollection } from "@/lib/progress/last-played";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { PaywallScreen } from "@/screens/paywall/paywall-screen";
import { seedReviewLogs } from "@/test/builders/history";
import { AGAIN_STATE, seedCollection } from "@/test/builders/words";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { createTestServices, type TestServices } from "@/test/test-services";

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function failEverySync() {
  services.server.setHandler("GET /builtin-collections", () => createErrorResponse(503, "service_unavailable"));
}

test("offers a call to a learner with no words", async () => {
  await renderApp(services);

  expect(await screen.findByRole("heading", { name: "Add or pick a collection to start." })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start call" })).toBeEnabled();
});

test("leads a learner with no words to Collections", async () => {
  await renderApp(services);

  await pressButton("Browse collections");

  expect(await screen.findByRole("tab", { name: "Collections" })).toBeSelected();
});

test("greets the learner in the target language", async () => {
  await renderApp(services);

  expect(await screen.findByRole("heading", { name: "¡Buenos días!" })).toHaveProp("accessibilityLanguage", "es");
});

test("updates the greeting on return to the foreground", async () => {
  await renderApp(services);
  await act(async () => services.lifecycle.isForeground.setState(false));

  jest.setSystemTime(Date.now() + 12 * millisecondsInHour);
  await act(async () => services.lifecycle.isForeground.setState(true));

  expect(screen.getByRole("heading", { name: "¡Buenas noches!" })).toBeOnTheScreen();
});

test("reads no summary before the first sync has stored the words", async () => {
  const getHomeSummary = jest.spyOn(homeSummary, "getHomeSummary");
  failEverySync();

  await renderApp(services);

  await screen.findByRole("button", { name: "Try again" });
  expect(getHomeSummary).toHaveBeenCalledTimes(0);
});

test("explains a first sync that takes long", async () => {
  failEverySync();
  await renderApp(services);
  services.server.setHandler("GET /builtin-collections", () => new Promise(noop));

  await pressButton("Try again");

  expect(await screen.findByText(/^Getting your words/)).toBeOnTheScreen();
});

test("shows the due, new and learned words although sync fails", async () => {
  await seedCollection(await openTestDatabase(services), {
    words: [
      { term: "la cuenta", state: { dueAt: 1 } },
      { term: "quisiera", state: { stage: "learning" } },
      { term: "el té" },
    ],
  });
  failEverySync();

  await renderApp(services);

  expect(await screen.findByText("2 words due")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Learn 1 new word, el té" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Words learned, 1 of 2 you have started" })).toBeOnTheScreen();
});

test("says that the call must wait while the phone is offline", async () => {
  await renderApp(services);

  await act(async () => services.network.isOnline.setState(false));

  expect(await screen.findByText("When you’re back online")).toBeOnTheScreen();
});

test("offers new words when none is due", async () => {
  await seedCollection(await openTestDatabase(services), { words: [{ term: "el té" }] });

  await renderApp(services);

  expect(await screen.findByText("Learn 1 new word")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Learn" })).toBeEnabled();
});

test("says when the next review is after the last due word is reviewed", async () => {
  const { words } = await seedCollection(await openTestDatabase(services), {
    words: [{ term: "el té", state: { intervalDays: 2 } }],
  });
  const { account } = await renderApp(services);

  await act(() => recordReview(account.database, { wordId: words[0].id, grade: GRADES.good, mechanic: "flip" }));

  expect(await screen.findByRole("button", { name: "All caught up, Next review in 5 days" })).toBeOnTheScreen();
});

test("counts a word that becomes due while Home stays open", async () => {
  const dueAt = Date.now() + millisecondsInHour;
  await seedCollection(await openTestDatabase(services), {
    words: [{ term: "el té", state: { ...AGAIN_STATE, dueAt } }],
  });
  await renderApp(services);
  await screen.findByText("All caught up");

  jest.setSystemTime(dueAt);
  await act(() => jest.advanceTimersByTimeAsync(millisecondsInMinute));

  expect(await screen.findByText("1 word due")).toBeOnTheScreen();
});

describe("after three days of reviews", () => {
  beforeEach(async () => {
    const database = await openTestDatabase(services);
    await seedCollection(database, { words: [{ term: "el té" }] });
    await seedReviewLogs(
      database,
      [1, 2, 3].map((dayCount) => subDays(Date.now(), dayCount)),
    );
    await renderApp(services);
  });

  test("shows this week's active days", async () => {
    expect(await screen.findByRole("img", { name: "You practised on 2 days this week" })).toBeOnTheScreen();
  });

  test("the streak opens Progress", async () => {
    await pressButton("3 days in a row");

    expect(await screen.findByRole("tab", { name: "Progress" })).toBeSelected();
  });
});

describe("the last played collection", () => {
  test("is that of the latest review on a new device", async () => {
    const database = await openTestDatabase(services);
    const { words } = await seedCollection(database, { title: "Drinks", words: [{ term: "el té" }] });
    await recordReview(database, { wordId: words[0].id, grade: GRADES.good, mechanic: "flip" });

    await renderApp(services);

    expect(await screen.findByRole("button", { name: "Drinks, 1 word, 0% mastered" })).toBeOnTheScreen();
  });

  test("opens the Paywall when a non-subscriber presses Listen", async () => {
    services.server.entitlement.status = "none";
    const database = await openTestDatabase(services);
    const { collectionId } = await seedCollection(database, { title: "Drinks", words: [{ term: "el té" }] });
    await setLastPlayedCollection(database, collectionId);
    await renderApp(services);

    await pressButton("Listen to Drinks");

    expect(screen.UNSAFE_queryByType(PaywallScreen)).not.toBeNull();
  });
});

describe("after the first sync fails", () => {
  beforeEach(async () => {
    failEverySync();
    await renderApp(services);
  });

  test("shows the cause instead of the empty state", async () => {
    expect(await screen.findByText(/Dilo is unavailable/)).toBeOnTheScreen();
    expect(screen.queryByText("Add or pick a collection to start.")).not.toBeOnTheScreen();
  });

  test("does not show a streak of 0", async () => {
    await screen.findByRole("button", { name: "Try again" });

    expect(screen.queryByRole("button", { name: /in a row/ })).not.toBeOnTheScreen();
  });

  test("shows the skeleton until a retry has finished", async () => {
    services.server.setHandler("GET /builtin-collections", () => new Promise((resolve) => setTimeout(resolve, 5000)));

    await pressButton("Try again");
    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await screen.findByRole("button", { name: "Start call" })).toBeOnTheScreen();
  });
});
