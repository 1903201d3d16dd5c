import type { en } from "../en";

export const scenarios: typeof en.scenarios = {
  cafe: "En la cafetería",
  interview: "Entrevista de trabajo",
  airport: "En el aeropuerto",
  doctor: "Visita al médico",
  free_talk: "Charla libre",
  custom: "Tu propio tema",
};
