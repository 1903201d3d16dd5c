import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { seedCollection } from "@/test/builders/words";
import { enterText, openTestDatabase, pressButton, renderApp, selectOption } from "@/test/render-app";
import { createTestServices, type TestServices } from "@/test/test-services";

const listScheduled = ({ notifications }: TestServices) => notifications.state.getState().scheduled;

async function renderSettings(services = createTestServices()) {
  const words = [{ term: "la maleta", translation: "suitcase", state: {} }];
  await seedCollection(await openTestDatabase(services), { words });
  const { openScreen } = await renderApp(services);
  await openScreen("Tabs", { screen: "Settings" });
  return services;
}

async function renderSettingsWithReminder() {
  const services = createTestServices({ user: { reminderTime: "19:00" } });
  services.notifications.state.setState({ permission: "granted" });
  await renderSettings(services);
  await waitFor(() => expect(listScheduled(services)).not.toEqual([]));
  return services;
}

test("turning the reminder on schedules a due word at the chosen time", async () => {
  const services = await renderSettings();

  await pressButton("Daily reminder, Off");
  await selectOption("Morning");
  await pressButton("Turn on reminder");

  await waitFor(() => expect(listScheduled(services)[0]).toMatchObject({ time: "08:00", body: "suitcase" }));
});

test("the time picker sets any time", async () => {
  const services = await renderSettingsWithReminder();

  await pressButton(/^Daily reminder/);
  await pressButton(/change time$/);
  await enterText("Reminder time", "06:45");
  await pressButton("Save");

  await waitFor(() => expect(listScheduled(services)[0]?.time).toBe("06:45"));
});

test("a denied permission is explained where the time is set", async () => {
  const services = await renderSettings();
  services.notifications.state.setState({ promptResult: "denied" });

  await pressButton("Daily reminder, Off");
  await pressButton("Turn on reminder");

  expect(await screen.findByText(/^Allow notifications for Dilo/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open phone settings" })).toBeOnTheScreen();
});

test("turning the reminder off cancels the pending notifications", async () => {
  const services = await renderSettingsWithReminder();

  await pressButton(/^Daily reminder/);
  await pressButton("Turn off reminder");

  await waitFor(() => expect(listScheduled(services)).toEqual([]));
});

test("signing out cancels the pending notifications", async () => {
  const services = await renderSettingsWithReminder();

  await pressButton("Sign out, learner@example.com");
  await userEvent.press(screen.getByLabelText("Sign out"));

  await waitFor(() => expect(listScheduled(services)).toEqual([]));
});

test("a tap on a reminder opens Study", async () => {
  const services = await renderSettingsWithReminder();

  await act(async () => services.notifications.emitTap());

  expect(await screen.findByRole("button", { name: "Show answer" })).toBeOnTheScreen();
});
