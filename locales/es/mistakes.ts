import type { en } from "../en";

export const mistakes: typeof en.mistakes = {
  instructions: { choice: "¿Cuál es la correcta?", type: "Escríbelo bien", speak: "Dilo bien" },
  origin: "De una llamada con Luna",
  say: "Dilo: {{text}}",
  sayAgain: "Hecho. Dilo otra vez: {{text}}",
  remove: "Quitar de mis repasos",
  restore: "Volver a incluir en mis repasos",
  removed: "Quitada de tus repasos",
  returnsTomorrow: "Vuelve mañana.",
  dueTomorrow_one: "{{count}} corrección vuelve en el repaso de mañana.",
  dueTomorrow_other: "{{count}} correcciones vuelven en el repaso de mañana.",
  inReview_one: "{{count}} corrección está en tus repasos.",
  inReview_other: "{{count}} correcciones están en tus repasos.",
  reviewedCount_one: "Has repasado {{count}} corrección.",
  reviewedCount_other: "Has repasado {{count}} correcciones.",
};
