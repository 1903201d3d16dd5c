export const reminders = {
  title: "Daily reminder",
};
