export const scenarios = {
  cafe: "Café",
  interview: "Interview",
  airport: "Airport",
  doctor: "Doctor",
  hotel: "Hotel",
  shop: "Shop",
  directions: "Directions",
  renting: "Renting",
  meeting: "New people",
  free_talk: "Free talk",
  my_words: "My words",
  custom: "Your own",
};
