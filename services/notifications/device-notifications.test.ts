import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDeviceNotifications } from "./device-notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notifications = createDeviceNotifications("en");
const payload = [{ localDate: "2026-10-24", title: "Remember “la maleta”?", body: "suitcase" }];

const getCallOrder = (mockFunction: { mock: { invocationCallOrder: number[] } }) =>
  Number(mockFunction.mock.invocationCallOrder[0]);
const getTrigger = () => library.scheduleNotificationAsync.mock.lastCall?.[0].trigger;

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: "granted", canAskAgain: true }, "granted"],
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
])("the system's permission %j is %s", async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test("Android gets its channel before the permission prompt", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await notifications.requestPermission();

  expect(getCallOrder(library.setNotificationChannelAsync)).toBeLessThan(getCallOrder(library.requestPermissionsAsync));
});

test("scheduling first cancels the pending notifications", async () => {
  await notifications.scheduleDaily("09:30", payload);

  expect(getCallOrder(library.cancelAllScheduledNotificationsAsync)).toBeLessThan(
    getCallOrder(library.scheduleNotificationAsync),
  );
});

test("iOS gets a calendar trigger, whose months start at 1", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await notifications.scheduleDaily("09:30", payload);

  expect(getTrigger()).toEqual({ type: "calendar", year: 2026, month: 10, day: 24, hour: 9, minute: 30 });
});

test("Android gets a date trigger on the reminder channel", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await notifications.scheduleDaily("09:30", payload);

  expect(getTrigger()).toEqual({ type: "date", date: new Date("2026-10-24T09:30"), channelId: "reminders" });
});

test("cancelAll also removes the delivered notifications", async () => {
  await notifications.cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("the tap that launched the app is reported and cleared", () => {
  library.getLastNotificationResponse.mockReturnValue({} as Notifications.NotificationResponse);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
