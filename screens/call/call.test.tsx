import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildTranscript, buildTutorTurn, buildWordUsed, CORRECTION } from "@/test/builders/call-events";
import { enterText, pressButton } from "@/test/render-app";
import { renderCall } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

const GREETING = "¡Hola, buenos días! ¿Qué le pongo?";
const toggleControl = (name: string) => userEvent.press(screen.getByRole("switch", { name }));

test("acceptance check 8: a spoken word is marked used, and the summary lists it", async () => {
  const { words, receiveEvents, finishPlayback } = await renderCall();
  await finishPlayback();

  await receiveEvents(buildWordUsed(words[0].id), buildTranscript("un café con leche"));
  expect(await screen.findByRole("button", { name: "la leche, used" })).toBeOnTheScreen();
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();

  await pressButton("End");
  expect(await screen.findByText("Next in 6 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("la leche, used")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 / 3 Words used")).toBeOnTheScreen();
});

test("Speak now interrupts the tutor, and I’m done submits the turn", async () => {
  const { services } = await renderCall();

  await pressButton("Speak now");
  await waitFor(() => expect(services.microphone.isCapturing()).toBe(true));
  await pressButton("I’m done");

  expect(screen.getByText("Luna is thinking")).toBeOnTheScreen();
});

test("Translate shows the translation of the tutor's line", async () => {
  await renderCall();

  await pressButton("Translate");

  expect(screen.getByText("Hello, good morning! What can I get you?")).toBeOnTheScreen();
});

test("an earlier tutor line can still be translated", async () => {
  const { receiveEvents } = await renderCall();
  await receiveEvents(...buildTutorTurn({ text: "¿Algo más?", translation: "Anything else?" }));

  await pressButton(`Translate “${GREETING}”`);

  expect(screen.getByText("Hello, good morning! What can I get you?")).toBeOnTheScreen();
});

test("says so when every word is used", async () => {
  const { words, receiveEvents } = await renderCall();

  await receiveEvents(...words.map((word) => buildWordUsed(word.id)));

  expect(await screen.findByRole("heading", { name: "You used them all" })).toBeOnTheScreen();
});

test("a hint stays until the tutor's next line", async () => {
  const { receiveEvents } = await renderCall();

  await toggleControl("Hint");
  expect(screen.getByText("Un café, por favor.")).toBeOnTheScreen();

  await receiveEvents(...buildTutorTurn());
  expect(screen.queryByText("Un café, por favor.")).toBeNull();
});

test("a correction appears with its explanation", async () => {
  const { receiveEvents } = await renderCall();

  await receiveEvents(buildTranscript(CORRECTION.originalText), { type: "correction", ...CORRECTION });

  expect(screen.getByLabelText("Say it better: Quiero otro café")).toBeOnTheScreen();
  expect(screen.getByText(CORRECTION.explanation)).toBeOnTheScreen();
});

test("turning captions off hides the transcript", async () => {
  await renderCall();
  expect(screen.getByText(GREETING)).toBeOnTheScreen();

  await toggleControl("Captions");

  expect(screen.queryByText(GREETING)).toBeNull();
});

test("a muted learner is offered Unmute in their turn", async () => {
  const { finishPlayback } = await renderCall();
  await toggleControl("Mute");
  await finishPlayback();

  await pressButton("Unmute");

  expect(screen.getByRole("switch", { name: "Mute" })).not.toBeChecked();
  expect(screen.getByText("Listening")).toBeOnTheScreen();
});

test("a chip shows its translation and offers typing the word", async () => {
  const { services } = await renderCall();

  await pressButton("la cuenta, not used yet");
  expect(screen.getByText("bill")).toBeOnTheScreen();

  await pressButton("Type it");
  await enterText("Your answer", "La cuenta, por favor ");
  await pressButton("Send");
  expect(services.socket.listCommands().at(-1)).toEqual({ type: "text_turn", text: "La cuenta, por favor" });
});

test("an answer over 500 characters cannot be sent", async () => {
  await renderCall();
  await toggleControl("Type");

  await enterText("Your answer", "a".repeat(501));

  expect(screen.getByText("Use up to 500 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a draft survives a pause in the background", async () => {
  const { services } = await renderCall();
  await toggleControl("Type");
  await enterText("Your answer", "Quisiera un");

  await act(async () => services.lifecycle.isForeground.setState(false));
  await pressButton("Resume");

  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Quisiera un");
});

test("the transcript of a dropped call opens offline", async () => {
  const { services, receiveEvents } = await renderCall();
  await receiveEvents(buildTranscript("un café"));

  await act(async () => services.network.isOnline.setState(false));
  expect(await screen.findByRole("heading", { name: "Call dropped" })).toBeOnTheScreen();

  await pressButton("Transcript");
  expect(await screen.findByLabelText("You: un café")).toBeOnTheScreen();
});

test("Android's back button asks before it ends the call", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const { services } = await renderCall();

  await act(async () => void addBackListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));
  expect(screen.getByRole("heading", { name: "End this call?" })).toBeOnTheScreen();
  expect(services.socket.isOpen()).toBe(true);

  await pressButton("End call");
  expect(await screen.findByRole("heading", { name: "A quiet call" })).toBeOnTheScreen();
});

describe("with a screen reader", () => {
  function renderScreenReaderCall() {
    const services = createTestServices();
    services.screenReader.isEnabled.setState(true);
    return renderCall(services);
  }

  test("the magic tap opens and closes the microphone", async () => {
    const { services, finishPlayback } = await renderScreenReaderCall();
    await finishPlayback();

    fireEvent(screen.getByText("Your turn"), "magicTap");
    await waitFor(() => expect(services.microphone.isCapturing()).toBe(true));

    fireEvent(screen.getByText("Listening"), "magicTap");
    expect(services.socket.listCommands()).toContainEqual({ type: "end_turn" });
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
