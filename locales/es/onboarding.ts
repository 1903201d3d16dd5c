import type { en } from "../en";

export const onboarding: typeof en.onboarding = {
  progress: "Paso {{stepNumber}} de {{stepCount}}",
  targetLang: {
    title: "¿Qué idioma quieres hablar?",
    message: "Soy Luna, tu tutora. Cada día te enseño unas palabras y luego me las dices en una situación real.",
  },
  nativeLang: {
    title: "¿Cuál es tu lengua materna?",
    message: "La usaré para traducir las palabras. Cuando no pueda, verás una definición breve.",
    definitions: { en: "Con definiciones en inglés", es: "Con definiciones en español" },
  },
  levelTitle: { en: "¿Qué tal va tu inglés?", es: "¿Qué tal va tu español?" },
  levels: {
    A1: { name: "Estoy empezando", description: "Sé algunas palabras" },
    A2: { name: "Me defiendo", description: "Sé pedir en un bar y orientarme" },
    B1: { name: "Puedo conversar", description: "Hablo de mi día y mis planes" },
    B2: { name: "Con soltura", description: "Sé defender una opinión" },
    C1: { name: "Avanzado", description: "Trabajo o estudio en este idioma" },
    C2: { name: "Casi nativo", description: "Busco palabras poco comunes" },
  },
  reminder: {
    title: "¿Te lo recuerdo cada día?",
    message: "Un aviso al día como mucho, y solo si hay palabras por repasar. Puedes cambiar la hora en Ajustes.",
    enable: "Recuérdamelo",
    skip: "Ahora no",
    notSet: "No hay recordatorio porque las notificaciones están desactivadas. Puedes activarlo luego en Ajustes.",
  },
  sample: {
    newWord: "Palabra nueva",
    goal: "Pide una bebida",
    tutorLine: "¡Hola! ¿Qué te pongo?",
    learnerLine: "Un café con leche, por favor.",
    term: "la leche",
  },
};
