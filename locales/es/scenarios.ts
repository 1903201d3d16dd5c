import type { en } from "../en";

export const scenarios: typeof en.scenarios = {
  cafe: "Cafetería",
  interview: "Entrevista",
  airport: "Aeropuerto",
  doctor: "Médico",
  hotel: "Hotel",
  shop: "Tienda",
  directions: "Cómo llegar",
  renting: "Alquiler",
  meeting: "Gente nueva",
  free_talk: "Charla libre",
  my_words: "Mis palabras",
  custom: "Tú eliges",
};
