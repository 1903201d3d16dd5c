import { seedCollection } from "./builders/words";
import { openTestDatabase, pressButton, renderApp } from "./render-app";
import { createTestServices } from "./test-services";

type WordSeeds = Parameters<typeof seedCollection>[1]["words"];

/** Renders the app on the detail screen of an own collection titled "Travel". */
export async function renderOwnCollection(words: WordSeeds = [], services = createTestServices()) {
  const { collectionId } = await seedCollection(await openTestDatabase(services), { words });
  const app = await renderApp(services);
  await app.openScreen("CollectionDetail", { collectionId });
  return { ...app, collectionId };
}

/** Starts the trial on the open Paywall, and returns to the previous screen. */
export async function purchaseSubscription() {
  await pressButton("Start free trial");
  await pressButton("Continue");
}
