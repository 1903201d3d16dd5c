import { act, screen, waitFor } from "@testing-library/react-native";

import type { SpeakingVerdict } from "@/lib/api/schema.gen";
import { GRADES } from "@/lib/review/schedule-review";
import { RESPONSE_TIMEOUT_MS } from "@/lib/speaking/speaking-controller";
import { pressButton } from "@/test/render-app";
import { advanceTo, renderStudy, startSpeaking } from "@/test/render-study";
import { DUE_WORD_SEEDS, listReviews } from "@/test/study-fixture";
import { createTestServices, type TestServices } from "@/test/test-services";

const MATURE_SEED = { term: "el zumo / el jugo", translation: "juice", state: { dueAt: 5, intervalDays: 15 } };

/** Answers one card of each other mechanic, so that the last card is a speak card if it can be. */
async function renderLastCard({ services = createTestServices(), isSupported = true } = {}) {
  services.server.setHandler("GET /speaking/support", () => ({ isSupported }));
  const app = await renderStudy({ services, words: [...DUE_WORD_SEEDS, MATURE_SEED] });
  await advanceTo("listen");
  await pressButton("delay");
  await pressButton("Continue");
  const listCardReviews = async () => (await listReviews(app.database)).slice(DUE_WORD_SEEDS.length);
  return { ...app, listCardReviews };
}

function receiveVerdict({ socket }: TestServices, verdict: SpeakingVerdict) {
  return act(async () => socket.emitEvents({ type: "verdict", verdict, wordIndexes: [] }));
}

async function expectFlipCard() {
  expect(await screen.findByText("Do you know what it means?")).toBeOnTheScreen();
}

test("a mature word is asked by its translation", async () => {
  await renderLastCard();

  expect(await screen.findByRole("heading", { name: "Say it in Spanish" })).toBeOnTheScreen();
  expect(screen.queryByText(/zumo/)).toBeNull();
});

test("the server gets all alternatives of the term", async () => {
  const { services } = await renderLastCard();

  await startSpeaking(services);

  expect(services.socket.listCommands()[1]).toEqual({
    type: "expect",
    expectation: { lang: "es", term: "el zumo / el jugo" },
  });
});

test("an accepted attempt is a Good review and closes the microphone", async () => {
  const { services, listCardReviews } = await renderLastCard();
  await startSpeaking(services);

  await receiveVerdict(services, "accepted");

  await screen.findByRole("button", { name: "Continue" });
  expect(await listCardReviews()).toMatchObject([{ grade: GRADES.good, mechanic: "speak" }]);
  expect(services.microphone.isCapturing()).toBe(false);
});

test("a miss records nothing and allows another try", async () => {
  const { services, listCardReviews } = await renderLastCard();
  await startSpeaking(services);

  await receiveVerdict(services, "missed");
  await startSpeaking(services);

  expect(await listCardReviews()).toEqual([]);
});

test("after a miss the learner can grade the word", async () => {
  const { services, listCardReviews } = await renderLastCard();
  await startSpeaking(services);
  await receiveVerdict(services, "missed");

  await pressButton("Show answer");
  await pressButton(/^Hard/);

  await waitFor(async () => expect(await listCardReviews()).toMatchObject([{ grade: GRADES.hard, mechanic: "speak" }]));
});

test("leaving the app closes the microphone", async () => {
  const { services } = await renderLastCard();
  await startSpeaking(services);

  await act(async () => services.lifecycle.isForeground.setState(false));

  expect(services.microphone.isCapturing()).toBe(false);
});

describe("with a screen reader", () => {
  async function startScreenReaderAttempt() {
    const { services } = await renderLastCard();
    await act(async () => services.screenReader.isEnabled.setState(true));
    await startSpeaking(services);
    return services;
  }

  test("silence does not end an attempt", async () => {
    const { socket } = await startScreenReaderAttempt();

    expect(socket.listCommands()[2]).toMatchObject({ type: "start_turn", isManual: true });
  });

  test("a miss is announced", async () => {
    const services = await startScreenReaderAttempt();

    await receiveVerdict(services, "missed");

    expect(services.screenReader.announce).toHaveBeenLastCalledWith("Didn’t catch it all. Try again");
  });
});

describe("another exercise replaces the card", () => {
  test("after “Can’t speak now”", async () => {
    await renderLastCard();

    await pressButton("Can’t speak now");

    await expectFlipCard();
  });

  test("when the recognizer lacks the word", async () => {
    await renderLastCard({ isSupported: false });

    await expectFlipCard();
  });

  test("when the microphone was refused earlier", async () => {
    const services = createTestServices();
    services.microphone.isPermissionDenied.mockResolvedValue(true);

    await renderLastCard({ services });

    await expectFlipCard();
  });

  test("when the learner refuses the microphone", async () => {
    const { services } = await renderLastCard();
    services.microphone.requestPermission.mockResolvedValue(false);

    await pressButton("Tap to speak");

    await expectFlipCard();
    expect(screen.getByText(/until you allow the microphone/)).toBeOnTheScreen();
  });

  test("when the phone goes offline during an attempt", async () => {
    const { services } = await renderLastCard();
    await startSpeaking(services);

    await act(async () => services.network.isOnline.setState(false));

    await expectFlipCard();
  });

  test("when no verdict arrives", async () => {
    const { services } = await renderLastCard();
    await startSpeaking(services);

    await pressButton("Stop");
    await act(() => jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS));

    await expectFlipCard();
  });
});
