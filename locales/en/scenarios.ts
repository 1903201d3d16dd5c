export const scenarios = {
  cafe: "Café order",
  interview: "Job interview",
  airport: "Airport check-in",
  doctor: "Doctor visit",
  free_talk: "Free talk",
  custom: "Your own",
};
