import type { en } from "../en";

export const time: typeof en.time = {
  minutes_one: "{{count}} min",
  minutes_other: "{{count}} min",
  hours_one: "{{count}} hora",
  hours_other: "{{count}} horas",
  days_one: "{{count}} día",
  days_other: "{{count}} días",
  months_one: "{{count}} mes",
  months_other: "{{count}} meses",
  years_one: "{{count}} año",
  years_other: "{{count}} años",
  today: "Hoy",
};
