import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns";
import { range } from "es-toolkit";

import type { EntitlementStatus } from "@/lib/api/schema.gen";
import { seedCollection } from "@/test/builders/words";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { openTestDatabase, renderApp } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

/** Renders Home for a learner with two collections of 4 own words each, of which 3 in total are free. */
async function renderWithOwnWords(status: EntitlementStatus) {
  const services = createTestServices({ entitlement: { status } });
  const database = await openTestDatabase(services);
  const words = range(4).map((index) => ({ term: `palabra ${index}` }));
  const { collectionId } = await seedCollection(database, { words });
  jest.advanceTimersByTime(1000);
  await seedCollection(database, { title: "Work", words });
  return { ...(await renderApp(services)), collectionId };
}

test("Home counts the words that an expired plan has locked", async () => {
  await renderWithOwnWords("expired");

  expect(await screen.findByText("5 words need a subscription")).toBeOnTheScreen();
});

test("a collection counts only its own locked words", async () => {
  const { openScreen, collectionId } = await renderWithOwnWords("expired");

  await openScreen("CollectionDetail", { collectionId });

  expect(await screen.findByText("1 word needs a subscription")).toBeOnTheScreen();
});

test("a subscriber whose cached entitlement has expired is asked to go online", async () => {
  const { account, services } = await renderWithOwnWords("active");
  services.server.setHandler("GET /entitlement", () => createErrorResponse(503, "service_unavailable"));

  jest.setSystemTime(addDays(Date.now(), 8));
  await act(() => Promise.allSettled([account.entitlement.refresh()]));

  expect(await screen.findByText("Let’s check your plan")).toBeOnTheScreen();
});
