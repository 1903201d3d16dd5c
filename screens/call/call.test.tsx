import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { findWordsByTerms } from "@/lib/words/word-queries";
import {
  buildTranscript,
  buildTutorTurn,
  buildWordUsed,
  CORRECTION,
  SECOND_CORRECTION,
} from "@/test/builders/call-events";
import { createErrorResponse } from "@/test/fakes/fake-server";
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

test("a hint stays until the tutor's next line", async () => {
  const { receiveEvents } = await renderCall();

  await toggleControl("Hint");
  expect(screen.getByText("Un café, por favor.")).toBeOnTheScreen();

  await receiveEvents(...buildTutorTurn());
  expect(screen.queryByText("Un café, por favor.")).toBeNull();
});

test("the hint can be played", async () => {
  const { services } = await renderCall();
  await toggleControl("Hint");

  await pressButton("Play Un café, por favor.");

  await waitFor(() => expect(services.clipPlayer.playFile).toHaveBeenCalled());
});

test("I’m lost asks for a simpler line", async () => {
  const { services } = await renderCall();

  await pressButton("I’m lost");

  expect(services.socket.listCommands().at(-1)).toEqual({ type: "simplify_line" });
});

test("Translate gives a reason for a line without a translation", async () => {
  const { receiveEvents } = await renderCall();
  await receiveEvents(...buildTutorTurn({ translation: null }));

  await pressButton("Translate");

  expect(screen.getByText(/can’t translate this whole line/)).toBeOnTheScreen();
});

test("only a turn's most important correction appears, with its explanation", async () => {
  const { receiveEvents } = await renderCall();

  await receiveEvents(
    buildTranscript(CORRECTION.originalText),
    { type: "correction", ...CORRECTION },
    { type: "correction", ...SECOND_CORRECTION },
  );

  expect(screen.getByLabelText(/^Say it better/)).toHaveTextContent("Quiero un otro café");
  expect(screen.getByText(CORRECTION.explanation)).toBeOnTheScreen();
});

describe("a mission", () => {
  const completeGoal = (goalId: string) => ({ type: "goal_completed", goalId }) as const;

  test("shows a completed goal, with a haptic, and then the next goal", async () => {
    const { services, receiveEvents } = await renderCall();

    await receiveEvents(completeGoal("complain"));

    expect(screen.getByRole("button", { name: "Say what is wrong, 1 of 3 goals done" })).toBeOnTheScreen();
    expect(services.haptics.play).toHaveBeenLastCalledWith("success");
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

describe("a word of the tutor's", () => {
  const meaning = { text: "pongo", term: "poner", translation: "to serve", translationLang: "en", example: GREETING };

  function renderCallWithMeaning(services = createTestServices()) {
    services.server.setHandler("GET /calls/call-id/meaning", (_, url) =>
      url.searchParams.get("offset") === String(GREETING.indexOf("pongo"))
        ? meaning
        : createErrorResponse(404, "term_not_found"),
    );
    return renderCall(services);
  }

  test("shows its meaning with the microphone closed", async () => {
    const { services, finishPlayback } = await renderCallWithMeaning();
    await finishPlayback();
    await waitFor(() => expect(services.microphone.isCapturing()).toBe(true));

    await userEvent.press(screen.getByText("pongo"));

    expect(await screen.findByText("to serve")).toBeOnTheScreen();
    expect(services.microphone.isCapturing()).toBe(false);
  });

  test("can be chosen from a list and added in its dictionary form", async () => {
    const { account } = await renderCallWithMeaning();
    await pressButton("Look up a word");
    await userEvent.press(screen.getByRole("radio", { name: "pongo" }));

    await pressButton("Add poner");

    await screen.findByText("Added");
    expect(await findWordsByTerms(account.database, "es", ["poner"])).toMatchObject([
      { translation: "to serve", example: GREETING, source: "call" },
    ]);
  });

  test("says so when it has no meaning", async () => {
    await renderCallWithMeaning();

    await userEvent.press(screen.getByText("Hola"));

    expect(await screen.findByText(/no meaning for this word/)).toBeOnTheScreen();
  });
});

describe("a typed turn on a stalled socket", () => {
  async function sendTypedTurn() {
    const app = await renderCall();
    await toggleControl("Type");
    await enterText("Your answer", "Un café");
    await pressButton("Send");
    return app;
  }

  test("is marked as unsent until the server acknowledges it", async () => {
    const { receiveEvents } = await sendTypedTurn();
    expect(screen.getByLabelText("Not sent: Un café")).toBeOnTheScreen();
    expect(await screen.findByText("Not sent yet. Check your connection.")).toBeOnTheScreen();

    await receiveEvents(buildTranscript("Un café"));

    expect(screen.queryByLabelText("Not sent: Un café")).toBeNull();
  });

  test("appears in the summary of the dropped call", async () => {
    const { services } = await sendTypedTurn();

    await act(async () => services.socket.closeConnection());

    expect(await screen.findByText("Not sent: Un café")).toBeOnTheScreen();
  });
});

test("the call continues by typing after the recognizer fails", async () => {
  const { receiveEvents, finishPlayback } = await renderCall();
  await finishPlayback();

  await receiveEvents({ type: "speech_unavailable" });

  expect(screen.getByText(/Keep going by typing/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your answer")).toBeOnTheScreen();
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
