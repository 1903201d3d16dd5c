import { act, screen } from "@testing-library/react-native";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { DAILY_NEW_WORD_LIMIT } from "@/lib/review/new-words";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { AGAIN_STATE, seedCollection } from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { advanceTo, gradeFlipCard, renderStudy, submitTypedAnswer } from "@/test/render-study";
import { DUE_WORD_SEEDS, listReviews } from "@/test/study-fixture";
import { createTestServices } from "@/test/test-services";

const oneDueWord = DUE_WORD_SEEDS.slice(0, 1);

describe("a running session", () => {
  test("continues with the remaining words after leaving halfway", async () => {
    await renderStudy();
    await advanceTo("choice");
    await pressButton("luggage");
    await pressButton("Close");
    await screen.findByText("2 words due");

    await pressButton("Review");

    expect(await screen.findByRole("progressbar", { name: "Card 1 of 2" })).toBeOnTheScreen();
    expect(screen.getByText("el año")).toBeOnTheScreen();
  });

  test("keeps its position after the app returns to the foreground", async () => {
    const { services } = await renderStudy();
    await advanceTo("type");

    await act(async () => services.lifecycle.isForeground.setState(false));
    await act(async () => services.lifecycle.isForeground.setState(true));
    await act(() => jest.advanceTimersByTimeAsync(millisecondsInMinute));

    expect(screen.getByRole("progressbar", { name: "Card 3 of 4" })).toBeOnTheScreen();
  });

  describe("after a failed save", () => {
    async function gradeWithFailedSave() {
      const { database } = await renderStudy();
      await pressButton("Show answer");
      jest.spyOn(database, "write").mockRejectedValueOnce(new Error("disk is full"));
      await pressButton(/^Hard/);
      return database;
    }

    test("shows the failure", async () => {
      await gradeWithFailedSave();

      expect(await screen.findByRole("alert", { name: /That wasn’t saved/ })).toBeOnTheScreen();
    });

    test("saves the same answer on retry", async () => {
      const database = await gradeWithFailedSave();

      await pressButton("Try again");

      expect(await screen.findByRole("progressbar", { name: "Card 2 of 4" })).toBeOnTheScreen();
      expect(await listReviews(database)).toMatchObject([{ grade: GRADES.hard }]);
    });
  });
});

describe("the summary", () => {
  test("shows the correct count, the next due time and the missed words", async () => {
    await renderStudy({ words: DUE_WORD_SEEDS.slice(0, 2) });
    await gradeFlipCard(/^Again/);
    await submitTypedAnswer("equipaje");
    await pressButton("Continue");
    await submitTypedAnswer("maleta");
    await pressButton("Continue");

    expect(await screen.findByLabelText("1 / 2 correct")).toBeOnTheScreen();
    expect(await screen.findByText("Next review in 10 min")).toBeOnTheScreen();
    expect(screen.getByText("la maleta")).toBeOnTheScreen();
    expect(screen.queryByText("el equipaje")).toBeNull();
  });

  test("offers a call", async () => {
    await renderStudy({ words: oneDueWord });
    await gradeFlipCard(/^Good/);

    await pressButton("Start call");

    expect(await screen.findByRole("button", { name: "Call Luna" })).toBeOnTheScreen();
  });

  test("can undo the last answer", async () => {
    const { database } = await renderStudy({ words: oneDueWord });
    await gradeFlipCard(/^Easy/);

    await pressButton("Undo last answer");

    expect(await screen.findByRole("button", { name: "Show answer" })).toBeOnTheScreen();
    expect(await listReviews(database)).toEqual([]);
  });

  test("offers another session when more words are ready", async () => {
    const { database } = await renderStudy({ words: oneDueWord });
    await gradeFlipCard(/^Good/);
    await act(() => seedCollection(database, { title: "Food", words: [{ term: "el pan" }] }));

    await pressButton("Keep going");

    expect(await screen.findByText("el pan")).toBeOnTheScreen();
  });
});

describe("without words to study", () => {
  test("says when the next word is due", async () => {
    await renderStudy({
      words: [{ term: "el pan", state: { ...AGAIN_STATE, dueAt: Date.now() + 3 * millisecondsInHour } }],
    });

    expect(await screen.findByRole("heading", { name: "Nothing due" })).toBeOnTheScreen();
    expect(screen.getByText("Your next word is due in 3 hours.")).toBeOnTheScreen();
  });

  test("starts a session when that word becomes due", async () => {
    await renderStudy({
      words: [{ term: "el pan", state: { ...AGAIN_STATE, dueAt: Date.now() + millisecondsInMinute } }],
    });
    await screen.findByRole("heading", { name: "Nothing due" });

    await act(() => jest.advanceTimersByTimeAsync(millisecondsInMinute));

    expect(await screen.findByRole("button", { name: "Show answer" })).toBeOnTheScreen();
  });

  test("explains the daily limit of new words", async () => {
    const services = createTestServices();
    const database = await openTestDatabase(services);
    const seeds = range(DAILY_NEW_WORD_LIMIT + 1).map((index) => ({ term: `palabra ${index}` }));
    const { words } = await seedCollection(database, { words: seeds });
    for (const { id } of words.slice(1))
      await recordReview(database, { wordId: id, grade: GRADES.good, mechanic: "flip" });
    const { openScreen } = await renderApp(services);

    await openScreen("Study");

    expect(await screen.findByText(/You’ve started today’s 20 new words/)).toBeOnTheScreen();
  });

  test("leads a learner with no words to Collections", async () => {
    const { openScreen } = await renderApp();
    await openScreen("Study");
    await screen.findByRole("heading", { name: "No words to study yet" });

    await pressButton("Browse collections");

    expect(await screen.findByRole("tab", { name: "Collections" })).toBeSelected();
  });

  test("offers the plans for a collection beyond the free limit", async () => {
    const services = createTestServices({ entitlement: { status: "expired" } });
    const database = await openTestDatabase(services);
    await seedCollection(database, { words: DUE_WORD_SEEDS });
    jest.advanceTimersByTime(millisecondsInMinute);
    const { collectionId } = await seedCollection(database, { title: "Food", words: [{ term: "el pan" }] });
    const { openScreen } = await renderApp(services);

    await openScreen("Study", { collectionId });

    expect(await screen.findByRole("heading", { name: "These words need a subscription" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "See plans" })).toBeEnabled();
  });
});

test("a session that fails to load can be retried", async () => {
  const { database, openScreen } = await renderStudy();
  await screen.findByRole("button", { name: "Show answer" });
  await pressButton("Close");
  const readDatabase = jest.spyOn(database, "read").mockRejectedValue(new Error("disk I/O error"));
  await openScreen("Study");
  await screen.findByRole("heading", { name: "That didn’t work" });
  readDatabase.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Show answer" })).toBeOnTheScreen();
});

describe("a tap on a reminder", () => {
  test("starts a new session from a summary", async () => {
    const { services, database } = await renderStudy({ words: oneDueWord });
    await gradeFlipCard(/^Good/);
    await screen.findByRole("button", { name: "Done" });
    await act(() => seedCollection(database, { words: [{ term: "la sal", state: {} }] }));

    await act(async () => services.notifications.emitTap());

    expect(await screen.findByRole("button", { name: "Show answer" })).toBeOnTheScreen();
  });

  test("keeps an unfinished session", async () => {
    const { services } = await renderStudy();
    await pressButton("Show answer");

    await act(async () => services.notifications.emitTap());

    expect(screen.getByRole("button", { name: /^Good/ })).toBeOnTheScreen();
  });
});
