import type { en } from "../en";

export const scenarios: typeof en.scenarios = {
  cafe: "En la cafetería",
  interview: "Entrevista de trabajo",
  airport: "En el aeropuerto",
  doctor: "Visita al médico",
  hotel: "Hotel",
  shop: "Tienda",
  directions: "Direcciones",
  renting: "Alquiler",
  meeting: "Gente nueva",
  free_talk: "Charla libre",
  my_words: "Mis palabras",
  custom: "Tu propio tema",
};
