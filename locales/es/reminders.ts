import type { en } from "../en";

export const reminders: typeof en.reminders = {
  title: "Recordatorio diario",
};
