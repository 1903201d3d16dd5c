export const time = {
  minutes_one: "{{count}} min",
  minutes_other: "{{count}} min",
  hours_one: "{{count}} hour",
  hours_other: "{{count}} hours",
  days_one: "{{count}} day",
  days_other: "{{count}} days",
  months_one: "{{count}} month",
  months_other: "{{count}} months",
  years_one: "{{count}} year",
  years_other: "{{count}} years",
  today: "Today",
};
