import { act, screen, waitFor } from "@testing-library/react-native";

import { seedCollection } from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp, renderSignedOutApp, selectOption } from "@/test/render-app";
import { gradeFlipCard, renderStudy } from "@/test/render-study";
import { DUE_WORD_SEEDS } from "@/test/study-fixture";
import { createTestServices, type TestServices } from "@/test/test-services";

const getWidgetTitle = ({ widget }: TestServices) => widget.getContent()?.title;

test("acceptance check 12: after a review the widget shows the next due word", async () => {
  const { services } = await renderStudy();
  expect(getWidgetTitle(services)).toBe("la maleta");

  await gradeFlipCard(/^Good/);

  await waitFor(() =>
    expect(services.widget.getContent()).toMatchObject({ title: "el equipaje", subtitle: "luggage" }),
  );
});

test("acceptance check 12: after the last review the widget shows “Nothing due.”", async () => {
  const { services } = await renderStudy({ words: [DUE_WORD_SEEDS[0]] });

  await gradeFlipCard(/^Good/);

  await waitFor(() => expect(getWidgetTitle(services)).toBe("Nothing due."));
});

test("the widget shows the collection that is chosen in Settings", async () => {
  const services = createTestServices();
  const database = await openTestDatabase(services);
  await seedCollection(database, { words: DUE_WORD_SEEDS });
  await seedCollection(database, { title: "Kitchen", words: [{ term: "el horno", state: {} }] });
  const { openScreen } = await renderApp(services);
  await openScreen("Tabs", { screen: "Settings" });

  await pressButton("Widget, All collections");
  await pressButton("Collection, All collections");
  await selectOption(/^Kitchen/);

  await waitFor(() => expect(getWidgetTitle(services)).toBe("el horno"));
});

test("a tap that launches the app opens Study", async () => {
  const services = createTestServices();
  await seedCollection(await openTestDatabase(services), { words: DUE_WORD_SEEDS });
  services.widget.emitTap();

  await renderApp(services);

  expect(await screen.findByRole("button", { name: "Show answer" })).toBeOnTheScreen();
});

test("a non-subscriber's widget shows no word", async () => {
  const { services } = await renderStudy({ services: createTestServices({ entitlement: { status: "none" } }) });

  expect(services.widget.getContent()?.kind).toBe("locked");
});

test("a non-subscriber's tap opens the Paywall", async () => {
  const { services } = await renderApp(createTestServices({ entitlement: { status: "none" } }));

  await act(async () => services.widget.emitTap());

  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
});

test("the signed-out app clears the widget", async () => {
  const { services } = await renderSignedOutApp();

  expect(services.widget.getContent()?.kind).toBe("signedOut");
});
