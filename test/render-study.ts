import { act, screen } from "@testing-library/react-native";

import { seedCollection } from "./builders/words";
import { enterText, openTestDatabase, pressButton, renderApp } from "./render-app";
import { DUE_WORD_SEEDS } from "./study-fixture";
import { createTestServices, type TestServices } from "./test-services";

interface StudyOptions {
  words?: Parameters<typeof seedCollection>[1]["words"];
  services?: TestServices;
}

/** The right answers to DUE_WORD_SEEDS, in session order. */
const answersByMechanic = {
  flip: () => gradeFlipCard(/^Good/),
  choice: () => pressButton("luggage"),
  type: () => submitTypedAnswer("el año"),
  listen: () => pressButton("delay"),
};

/** Renders the app with one collection and opens Study. */
export async function renderStudy({ words = DUE_WORD_SEEDS, services = createTestServices() }: StudyOptions = {}) {
  const collection = await seedCollection(await openTestDatabase(services), {
    lang: services.server.user.targetLang,
    words,
  });
  const app = await renderApp(services);
  await app.openScreen("Study");
  await screen.findByRole("button", { name: "Close" });
  return { ...app, ...collection, database: app.account.database };
}

/** Answers the cards of DUE_WORD_SEEDS correctly, from the first one up to `step`. */
export async function advanceTo(step: keyof typeof answersByMechanic | "summary") {
  for (const [mechanic, submitAnswer] of Object.entries(answersByMechanic)) {
    if (mechanic === step) return;
    await submitAnswer();
    if (mechanic !== "flip") await pressButton("Continue");
  }
}

export async function gradeFlipCard(gradeLabel: string | RegExp) {
  await pressButton("Show answer");
  await pressButton(gradeLabel);
}

export async function submitTypedAnswer(text: string) {
  await enterText("Your answer", text);
  await pressButton("Check");
}

/** Starts a speaking attempt, and returns once the microphone is open. */
export async function startSpeaking({ socket }: TestServices) {
  await pressButton("Tap to speak");
  await act(async () => socket.acceptConnection());
  await screen.findByText("Listening");
}
