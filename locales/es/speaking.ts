import type { en } from "../en";

export const speaking: typeof en.speaking = {
  start: "Toca para hablar",
  finish: "Parar",
  listen: "Escuchar",
  slowly: "Despacio",
  skip: "Ahora no puedo hablar",
  selfGrade: "Me evalúo yo",
  practiceQuestion: "¿Lo has dicho bien?",
  missedWords: "No se ha oído: {{words}}",
  openSettings: "Abrir ajustes",
  statuses: {
    idle: "Toca para hablar",
    connecting: "Un momento…",
    listening: "Escuchando",
    checking: "Comprobando…",
    accepted: "¡Eso es!",
    missed: "No se ha entendido. Repítelo",
    no_speech: "No se te oye. Prueba otra vez",
    denied: "Dilo no puede usar el micrófono",
    unavailable: "Dilo no puede escuchar ahora",
  },
  skipReasons: {
    denied: "No habrá ejercicios orales hasta que permitas el micrófono en los ajustes del teléfono.",
    unavailable: "Dilo no puede escuchar ahora, así que esta sesión continúa sin ejercicios orales.",
  },
};
