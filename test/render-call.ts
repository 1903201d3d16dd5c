import { act, screen, userEvent } from "@testing-library/react-native";

import type { CallEvent, CallRequest } from "@/lib/api/schema.gen";
import type { StackParams } from "@/navigation/routes";

import { buildNewCall, buildTutorTurn } from "./builders/call-events";
import { SCENES } from "./builders/missions";
import { seedCollection } from "./builders/words";
import { openTestDatabase, pressButton, renderApp, selectOption } from "./render-app";
import { createTestServices } from "./test-services";

/** Opens Call setup for a learner with three due words. The fake server gives each call the ID "call-id". */
export async function renderCallSetup(services = createTestServices(), params?: StackParams["CallSetup"]) {
  const { words } = await seedCollection(await openTestDatabase(services), {
    words: [
      { term: "la leche", translation: "milk", state: {} },
      { term: "el azúcar", translation: "sugar", state: {} },
      { term: "la cuenta", translation: "bill", state: {} },
    ],
  });
  services.server.setHandler("POST /calls", (request: CallRequest) =>
    buildNewCall({
      ...request,
      id: "call-id",
      mission: SCENES.flatMap((scene) => scene.missions).find(({ id }) => id === request.missionId),
      suggestedWords: words,
    }),
  );
  const app = await renderApp(services);
  await app.openScreen("CallSetup", params);
  await screen.findByRole("button", { name: "la leche, milk" });
  return { ...app, words };
}

/** Starts a voice call from Call setup, and returns while the tutor's greeting is playing. */
export async function renderCall(services = createTestServices()) {
  const app = await renderCallSetup(services);
  const receiveEvents = (...events: CallEvent[]) => act(async () => services.socket.emitEvents(...events));
  const finishPlayback = () => act(async () => services.tutorPlayback.finishQueuedSentences());

  await pressButton("Call Luna");
  await screen.findByRole("button", { name: "la leche, not used yet" });
  services.socket.acceptConnection();
  await receiveEvents(...buildTutorTurn());
  return { ...app, receiveEvents, finishPlayback };
}

export function waitForCallScreen() {
  return screen.findByText("Calling Luna…");
}

/** Selects each of `names` in the options sheet of Call setup. */
export async function selectCallOptions(...names: (string | RegExp)[]) {
  await pressButton(/Call options$/);
  for (const name of names) await selectOption(name);
  await pressButton("Done");
}

export async function toggleControl(name: string) {
  await userEvent.press(screen.getByRole("switch", { name }));
}
