import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { Modal } from "react-native";

import type { EntitlementStatus } from "@/lib/api/schema.gen";
import { deleteCollection, setEnrollment } from "@/lib/words/collection-mutations";
import { countOwnWords } from "@/lib/words/word-queries";
import { buildBuiltinCollection, seedBuiltinContent, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { enterText, openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { purchaseSubscription, renderOwnCollection } from "@/test/render-collection";
import { createTestServices } from "@/test/test-services";

describe("an own collection", () => {
  const words = [{ term: "el vuelo", translation: "flight", state: { intervalDays: 10.5 } }];

  test("shows its due count and the progress of each word", async () => {
    await renderOwnCollection(words);

    expect(await screen.findByText("1 word · 1 due")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "el vuelo, flight, 50% memorised" })).toBeOnTheScreen();
  });

  test("loads more words at the end of the list", async () => {
    await renderOwnCollection(range(30).map((index) => ({ term: `palabra ${index}` })));
    await screen.findByText("palabra 29");

    fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");

    await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(30));
  });

  test("can be renamed", async () => {
    await renderOwnCollection(words);

    await pressButton("Collection options");
    await pressButton("Rename");
    await enterText("Name", "Holidays");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Holidays" })).toBeOnTheScreen();
  });

  test("is shared as a CSV file with its oldest word first, also without a subscription", async () => {
    const services = createTestServices({ entitlement: { status: "none" } });
    await renderOwnCollection([...words, { term: "el tren", translation: "train" }], services);

    await pressButton("Collection options");
    await pressButton(/^Export/);

    await waitFor(() =>
      expect(services.sharing.shareCsvFile).toHaveBeenCalledWith({
        name: "Travel.csv",
        text: expect.stringMatching(/"el vuelo","flight".*\r\n"el tren","train"/),
      }),
    );
  });

  test("shows the error of a failed export", async () => {
    const services = createTestServices();
    services.sharing.shareCsvFile.mockRejectedValue(new Error("no space left on device"));
    await renderOwnCollection(words, services);

    await pressButton("Collection options");
    await pressButton(/^Export/);

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
  });

  test.each(["Rename", "Delete collection"])("shows %s in the modal of its menu", async (label) => {
    await renderOwnCollection(words);
    await pressButton("Collection options");
    const modal = screen.UNSAFE_getByType(Modal);

    await pressButton(label);

    expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
  });

  test("asks before it is deleted", async () => {
    const { account } = await renderOwnCollection(words);
    await pressButton("Collection options");

    await pressButton("Delete collection");

    expect(await screen.findByRole("heading", { name: "Delete “Travel”?" })).toBeOnTheScreen();
    expect(await countOwnWords(account.database)).toBe(1);
  });

  test("is deleted after the confirmation", async () => {
    const { account } = await renderOwnCollection(words);
    await pressButton("Collection options");
    await pressButton("Delete collection");

    await pressButton("Delete collection");

    expect(await screen.findByRole("tab", { name: "Collections" })).toBeOnTheScreen();
    expect(await countOwnWords(account.database)).toBe(0);
  });

  test("says so when it is deleted while it is open", async () => {
    const { account, collectionId } = await renderOwnCollection(words);

    await act(() => deleteCollection(account.database, collectionId));

    expect(await screen.findByRole("heading", { name: "This collection was deleted" })).toBeOnTheScreen();
  });

  test.each(["Listen", "Import"])("opens the Paywall when a non-subscriber presses %s", async (label) => {
    await renderOwnCollection(words, createTestServices({ entitlement: { status: "none" } }));

    await pressButton(label);

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  });
});

describe("a built-in collection", () => {
  const cafe = buildBuiltinCollection();
  const airport = buildBuiltinCollection({ theme: "airport" });
  const englishCafe = buildBuiltinCollection({ lang: "en" });

  async function renderCafe(status: EntitlementStatus, enrolledId?: string) {
    const services = createTestServices({ entitlement: { status } });
    const database = await openTestDatabase(services);
    await seedBuiltinContent(database, [cafe, airport, englishCafe]);
    if (enrolledId) await setEnrollment(database, SUBSCRIBER_SCOPE, enrolledId, true);
    const { openScreen } = await renderApp(services);
    await openScreen("CollectionDetail", { collectionId: cafe.id });
  }

  test("is read-only", async () => {
    await renderCafe("active", cafe.id);

    await pressButton(/^la leche, milk/);

    expect(await screen.findByText("Un café con leche, por favor.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Save|Add word|Import/ })).not.toBeOnTheScreen();
  });

  test("is picked at once by a subscriber", async () => {
    await renderCafe("active");

    await pressButton("Learn this theme");

    expect(await screen.findByRole("button", { name: "Study" })).toBeOnTheScreen();
  });

  test("leaves its toast behind when Study opens", async () => {
    await renderCafe("active");
    await pressButton("Learn this theme");
    await screen.findByText(/is now one of your themes/);
    await act(() => jest.advanceTimersByTimeAsync(500));

    await pressButton("Study");

    expect(screen.queryByText(/is now one of your themes/)).not.toBeOnTheScreen();
  });

  test("is picked by a non-subscriber after a confirmation", async () => {
    await renderCafe("none");
    await pressButton("Learn this theme");
    await screen.findByRole("heading", { name: "Make this your free theme?" });

    await pressButton("Pick this theme");

    expect(await screen.findByRole("button", { name: "Study" })).toBeOnTheScreen();
  });

  test("is picked after a purchase when another one is the free collection", async () => {
    await renderCafe("none", airport.id);

    await pressButton("Unlock this theme");
    await purchaseSubscription();

    expect(await screen.findByRole("button", { name: "Study" })).toBeOnTheScreen();
  });

  test("names the free collection when it is locked", async () => {
    await renderCafe("none", airport.id);

    expect(await screen.findByText(/is your free theme. The others need a subscription/)).toBeOnTheScreen();
  });

  test("says when the free collection is in the other language", async () => {
    await renderCafe("none", englishCafe.id);

    expect(await screen.findByText(/^Your free theme is “Café and restaurant”, in English/)).toBeOnTheScreen();
  });

  test("can be dropped", async () => {
    await renderCafe("active", cafe.id);

    await pressButton("Collection options");
    await pressButton(/^Stop learning this theme/);

    expect(await screen.findByRole("button", { name: "Learn this theme" })).toBeOnTheScreen();
  });
});
