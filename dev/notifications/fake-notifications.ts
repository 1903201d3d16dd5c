import { partition } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { parseLocalDateTime } from "@/lib/reminders/reminder-time";
import type {
  DailyNotification,
  NotificationPermission,
  NotificationService,
} from "@/services/notifications/notification-service";

import { createTapEmitter } from "../tap-emitter";

export interface RecordedNotification extends DailyNotification {
  time: string;
  deliveryAt: number;
}

interface FakeNotificationState {
  permission: NotificationPermission;
  /** The learner's answer to the system prompt. */
  promptResult: "granted" | "denied";
  scheduled: RecordedNotification[];
  delivered: RecordedNotification[];
}

export type FakeNotifications = ReturnType<typeof createFakeNotifications>;

/** Records the scheduled notifications in `state` instead of showing them. */
export function createFakeNotifications() {
  const { emitTap, subscribeToTaps } = createTapEmitter();
  const state = createStore<FakeNotificationState>(() => ({
    permission: "undetermined",
    promptResult: "granted",
    scheduled: [],
    delivered: [],
  }));

  /** Moves the notifications whose time has passed from `scheduled` to `delivered`. */
  function deliverDueNotifications() {
    const [due, scheduled] = partition(state.getState().scheduled, ({ deliveryAt }) => deliveryAt <= Date.now());
    state.setState(({ delivered }) => ({ scheduled, delivered: [...delivered, ...due] }));
  }

  function replaceScheduled(scheduled: RecordedNotification[]) {
    deliverDueNotifications();
    state.setState({ scheduled });
  }

  const service: NotificationService = {
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = state.getState();
      if (permission === "undetermined") state.setState({ permission: promptResult });
      return state.getState().permission === "granted";
    },
    // The learner allows notifications in the system settings.
    openSystemSettings: async () => state.setState({ permission: "granted" }),
    scheduleDaily: async (time, payload) =>
      replaceScheduled(
        payload.map((item) => ({ ...item, time, deliveryAt: parseLocalDateTime(item.localDate, time).getTime() })),
      ),
    cancelAll: async () => replaceScheduled([]),
    subscribeToTaps,
  };
  return { ...service, state, emitTap, deliverDueNotifications };
}
