import { act, screen } from "@testing-library/react-native";

import { buildTranscript, buildTutorTurn, buildWordUsed } from "@/test/builders/call-events";
import { enterText, pressButton } from "@/test/render-app";
import { renderCall } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

describe("acceptance check 8: a spoken word", () => {
  async function speakWord() {
    const { words, receiveEvents, finishPlayback } = await renderCall();
    await finishPlayback();
    await receiveEvents(buildWordUsed(words[0].id), buildTranscript("un café con leche"));
  }

  test("is marked used", async () => {
    await speakWord();

    expect(await screen.findByRole("button", { name: "la leche, used" })).toBeOnTheScreen();
  });

  test("is listed in the summary with its next review", async () => {
    await speakWord();

    await pressButton("End");

    expect(await screen.findByText("Next in 6 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("la leche, used")).toBeOnTheScreen();
    expect(screen.getByLabelText("1 / 3 Words used")).toBeOnTheScreen();
  });
});

test("a chip shows its translation", async () => {
  await renderCall();

  await pressButton("la cuenta, not used yet");

  expect(screen.getByText("bill")).toBeOnTheScreen();
});

test("the word of a chip can be typed", async () => {
  const { services } = await renderCall();
  await pressButton("la cuenta, not used yet");

  await pressButton("Type it");
  await enterText("Your answer", "La cuenta, por favor ");
  await pressButton("Send");

  expect(services.socket.listCommands().at(-1)).toEqual({ type: "text_turn", text: "La cuenta, por favor" });
});

describe("a mission", () => {
  const completeGoal = (goalId: string) => ({ type: "goal_completed", goalId }) as const;

  test("shows a completed goal with a haptic", async () => {
    const { services, receiveEvents } = await renderCall();

    await receiveEvents(completeGoal("complain"));

    expect(screen.getByRole("button", { name: "Say what is wrong, 1 of 3 goals done" })).toBeOnTheScreen();
    expect(services.haptics.play).toHaveBeenLastCalledWith("success");
  });

  test("moves from a completed goal to the next one", async () => {
    const { receiveEvents } = await renderCall();

    await receiveEvents(completeGoal("complain"));

    expect(await screen.findByRole("button", { name: "Order something to eat, 1 of 3 goals done" })).toBeOnTheScreen();
  });

  test("lists all goals on request", async () => {
    const { receiveEvents } = await renderCall();
    await receiveEvents(completeGoal("pay"));

    await pressButton(/goals done$/);

    expect(screen.getByLabelText("Ask for the bill, done")).toBeOnTheScreen();
    expect(screen.getByLabelText("Say what is wrong, to do")).toBeOnTheScreen();
  });

  test("stays completed when the call then drops", async () => {
    const { services, receiveEvents } = await renderCall();
    await receiveEvents(...["complain", "eat", "pay"].map(completeGoal));

    await act(async () => services.network.isOnline.setState(false));

    expect(await screen.findByRole("heading", { name: "¡Lo lograste!" })).toBeOnTheScreen();
  });
});

describe("with a screen reader", () => {
  function renderScreenReaderCall() {
    const services = createTestServices();
    services.screenReader.isEnabled.setState(true);
    return renderCall(services);
  }

  test("the focus moves to the main button when the learner's turn starts", async () => {
    const { services, finishPlayback } = await renderScreenReaderCall();

    await finishPlayback();

    expect(services.screenReader.moveFocus.mock.lastCall[0].props.accessibilityLabel).toBe("Start speaking");
  });

  test("a completed goal is announced with the learner's turn", async () => {
    const { services, receiveEvents, finishPlayback } = await renderScreenReaderCall();
    await receiveEvents({ type: "goal_completed", goalId: "pay" });

    await finishPlayback();

    expect(services.screenReader.announce).toHaveBeenLastCalledWith("Ask for the bill, done\nYour turn");
  });

  test("a used word is announced once, when neither the microphone nor the tutor is active", async () => {
    const { services, words, receiveEvents, finishPlayback } = await renderScreenReaderCall();
    await pressButton("Speak now");

    await receiveEvents(buildWordUsed(words[0].id), buildTranscript("con leche"), ...buildTutorTurn());
    expect(services.screenReader.announce).not.toHaveBeenCalled();

    await finishPlayback();
    await receiveEvents(...buildTutorTurn());
    await finishPlayback();
    expect(services.screenReader.announce.mock.calls).toEqual([["You used la leche.\nYour turn"], ["Your turn"]]);
  });
});
