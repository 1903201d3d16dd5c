import { uniq } from "es-toolkit";

import { createFakeNotifications } from "@/dev/notifications/fake-notifications";
import { createI18n } from "@/lib/i18n/create-i18n";
import type { Word } from "@/lib/words/word";
import { buildDueState, buildWord } from "@/test/builders/words";
import { createMemoryStorage } from "@/test/fakes/memory-storage";
import { setTimeZone } from "@/test/time-zone";

import { cancelReminders, scheduleReminders } from "./schedule-reminders";

const { t } = createI18n("en");

let services: ReturnType<typeof createServices>;

const createServices = () => ({ notifications: createFakeNotifications(), settingsStorage: createMemoryStorage() });
const setLocalTime = (localDateTime: string) => jest.setSystemTime(new Date(localDateTime));
const listScheduled = () => services.notifications.state.getState().scheduled;

function listDeliveredDates() {
  services.notifications.deliverDueNotifications();
  return services.notifications.state.getState().delivered.map(({ localDate }) => localDate);
}

function buildWordDueAt(localDateTime: string, overrides: Partial<Word> = {}): Word {
  return buildWord({ state: buildDueState({ dueAt: new Date(localDateTime).getTime() }), ...overrides });
}

function scheduleOverdueWord(time: string) {
  return scheduleReminders(t, services, [buildWordDueAt("2026-05-01T00:00")], time);
}

beforeEach(() => {
  setTimeZone("Europe/Madrid");
  setLocalTime("2026-06-01T08:00");
  services = createServices();
});

test("a reminder shows a due word and its translation", async () => {
  await scheduleOverdueWord("09:00");

  expect(listScheduled()[0]).toMatchObject({
    localDate: "2026-06-01",
    time: "09:00",
    title: "Remember “la maleta”?",
    body: "suitcase",
  });
});

test("no reminder is scheduled without words", async () => {
  await scheduleReminders(t, services, [], "09:00");

  expect(listScheduled()).toEqual([]);
});

test("reminders start on the first day on which a word is due at the reminder time", async () => {
  await scheduleReminders(t, services, [buildWordDueAt("2026-06-03T09:00")], "03:00");

  expect(listScheduled()[0]?.localDate).toBe("2026-06-04");
});

test("a word that was studied just after the reminder time is in the reminder of its due date", async () => {
  await scheduleReminders(t, services, [buildWordDueAt("2026-06-02T19:05")], "19:00");

  expect(listScheduled()[0]?.localDate).toBe("2026-06-02");
});

test("successive days show different words", async () => {
  const words = ["flight", "delay"].map((translation) => buildWordDueAt("2026-05-01T00:00", { translation }));

  await scheduleReminders(t, services, words, "09:00");

  expect(listScheduled().slice(0, 3)).toMatchObject([{ body: "flight" }, { body: "delay" }, { body: "flight" }]);
});

test("an app that stays closed for two weeks gets a reminder each day", async () => {
  await scheduleOverdueWord("09:00");

  setLocalTime("2026-06-15T08:00");

  expect(uniq(listDeliveredDates())).toHaveLength(14);
});

test("six launches and a later reminder time give one notification that day and one for each later day", async () => {
  for (let launchCount = 0; launchCount < 6; launchCount += 1) await scheduleOverdueWord("09:00");
  setLocalTime("2026-06-01T10:00");

  await scheduleOverdueWord("18:00");
  setLocalTime("2026-06-03T23:00");

  expect(listDeliveredDates()).toEqual(["2026-06-01", "2026-06-02", "2026-06-03"]);
});

test("turning the reminder off and on after a delivery adds no second notification that day", async () => {
  await scheduleOverdueWord("09:00");
  setLocalTime("2026-06-01T10:00");
  await cancelReminders(services);

  await scheduleOverdueWord("18:00");

  expect(listScheduled()[0]?.localDate).toBe("2026-06-02");
});

test("an unchanged plan is not scheduled again", async () => {
  await scheduleOverdueWord("09:00");
  const scheduleDaily = jest.spyOn(services.notifications, "scheduleDaily");
  setLocalTime("2026-06-01T08:05");

  await scheduleOverdueWord("09:00");

  expect(scheduleDaily).not.toHaveBeenCalled();
});

test("an unchanged plan is scheduled again after it was cancelled", async () => {
  await scheduleOverdueWord("09:00");
  await cancelReminders(services);

  await scheduleOverdueWord("09:00");

  expect(listScheduled()).not.toEqual([]);
});

test("a plan that the system refused is scheduled again", async () => {
  jest.spyOn(services.notifications, "scheduleDaily").mockRejectedValueOnce(new Error("scheduling failed"));
  await expect(scheduleOverdueWord("09:00")).rejects.toThrow();

  await scheduleOverdueWord("09:00");

  expect(listScheduled()).not.toEqual([]);
});

test("a time zone change moves the reminders to the new local time", async () => {
  await scheduleOverdueWord("09:00");
  setTimeZone("Europe/London");

  await scheduleOverdueWord("09:00");

  expect(listScheduled()[0]?.deliveryAt).toBe(new Date("2026-06-01T09:00").getTime());
});

test("a later time that is set before the delivery applies on the same day", async () => {
  await scheduleOverdueWord("09:00");

  await scheduleOverdueWord("18:00");

  expect(listScheduled()[0]).toMatchObject({ localDate: "2026-06-01", time: "18:00" });
});

test("a westward time zone change after a delivery adds no second notification that day", async () => {
  await scheduleOverdueWord("09:00");
  setLocalTime("2026-06-01T10:00");
  setTimeZone("America/New_York");

  await scheduleOverdueWord("09:00");

  expect(listScheduled()[0]?.localDate).toBe("2026-06-02");
});
