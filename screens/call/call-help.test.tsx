import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { CallEvent } from "@/lib/api/schema.gen";
import { findWordsByTerms } from "@/lib/words/word-queries";
import {
  buildNewCall,
  buildTranscript,
  buildTutorTurn,
  CORRECTION,
  SECOND_CORRECTION,
} from "@/test/builders/call-events";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { pressButton, renderApp, selectOption } from "@/test/render-app";
import { renderCall, toggleControl, waitForCallScreen } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

const GREETING = "¡Hola, buenos días! ¿Qué le pongo?";

test("Translate shows the translation of the tutor's line", async () => {
  await renderCall();

  await pressButton("Translate");

  expect(screen.getByText("Hello, good morning! What can I get you?")).toBeOnTheScreen();
});

test("Translate gives a reason for a line without a translation", async () => {
  const { receiveEvents } = await renderCall();
  await receiveEvents(...buildTutorTurn({ translation: null }));

  await pressButton("Translate");

  expect(screen.getByText(/can’t translate this whole line/)).toBeOnTheScreen();
});

describe("at level A1", () => {
  async function renderBeginnerCall() {
    const { services, openScreen } = await renderApp(createTestServices());
    const receiveEvents = (...events: CallEvent[]) => act(async () => services.socket.emitEvents(...events));
    await openScreen("Call", { call: buildNewCall({ level: "A1" }), isManual: false, isFromMemory: false });
    await waitForCallScreen();
    services.socket.acceptConnection();
    await receiveEvents(...buildTutorTurn());
    return { receiveEvents };
  }

  test("the tutor's line is shown with its translation", async () => {
    await renderBeginnerCall();

    expect(screen.getByText("Hello, good morning! What can I get you?")).toBeOnTheScreen();
  });

  test("Hide also hides the translations of later lines", async () => {
    const { receiveEvents } = await renderBeginnerCall();

    await pressButton("Hide");
    await receiveEvents(...buildTutorTurn({ text: "¿Algo más?", translation: "Anything else?" }));

    expect(screen.queryByText("Anything else?")).not.toBeOnTheScreen();
  });
});

test("an earlier tutor line can still be translated", async () => {
  const { receiveEvents } = await renderCall();
  await receiveEvents(...buildTutorTurn({ text: "¿Algo más?", translation: "Anything else?" }));

  await pressButton(`Translate “${GREETING}”`);

  expect(screen.getByText("Hello, good morning! What can I get you?")).toBeOnTheScreen();
});

test("turning captions off hides the transcript", async () => {
  await renderCall();
  expect(screen.getByText(GREETING)).toBeOnTheScreen();

  await toggleControl("Captions");

  expect(screen.queryByText(GREETING)).toBeNull();
});

test("Hint shows a possible answer", async () => {
  await renderCall();

  await toggleControl("Hint");

  expect(screen.getByText("Un café, por favor.")).toBeOnTheScreen();
});

test("the tutor's next line closes the hint", async () => {
  const { receiveEvents } = await renderCall();
  await toggleControl("Hint");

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
    await selectOption("pongo");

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
