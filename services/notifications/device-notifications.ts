import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { createI18n } from "@/lib/i18n/create-i18n";
import { parseLocalDateTime } from "@/lib/reminders/reminder-time";

import type { NotificationService } from "./notification-service";

const CHANNEL_ID = "reminders";

export function createDeviceNotifications(languageTag: string): NotificationService {
  // Android needs the channel before the permission prompt, and lists it by name in the system settings.
  async function createChannel() {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: createI18n(languageTag).t("reminders.title"),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    async getPermission() {
      // On Android only `status`, not `granted`, reflects the notification switch in the system settings.
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === "granted") return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission() {
      await createChannel();
      const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status === "granted";
    },
    openSystemSettings: () => Linking.openSettings(),
    async scheduleDaily(time, payload) {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(
        payload.map(({ localDate, title, body }) =>
          Notifications.scheduleNotificationAsync({
            identifier: localDate,
            content: { title, body, sound: true },
            trigger: createTrigger(parseLocalDateTime(localDate, time)),
          }),
        ),
      );
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function handleTap() {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}

/** A calendar trigger keeps its local time when the time zone changes. Only iOS has one. */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === "android") return { type: DATE, date, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}
