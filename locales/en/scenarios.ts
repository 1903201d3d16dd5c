export const scenarios = {
  cafe: "Café order",
  interview: "Job interview",
  airport: "Airport check-in",
  doctor: "Doctor visit",
  hotel: "Hotel",
  shop: "Shop",
  directions: "Directions",
  renting: "Renting",
  meeting: "New people",
  free_talk: "Free talk",
  my_words: "My words",
  custom: "Your own",
};
