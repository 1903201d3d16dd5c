export const TRAVEL_WORD_SEEDS = [
  { term: "el pasillo", translation: "aisle" },
  { term: "la escala", translation: "layover" },
  { term: "el retraso", translation: "delay", state: { stage: "learning", intervalDays: 1 } },
  { term: "la tarjeta de embarque", translation: "boarding pass", state: {} },
  { term: "la aduana", translation: "customs", state: { intervalDays: 6.25 } },
  { term: "el pasaporte", translation: "passport", state: { stage: "mastered", intervalDays: 39 } },
  { term: "la maleta", translation: "suitcase", state: { stage: "mastered", intervalDays: 39 } },
  { term: "el vuelo", translation: "flight", example: "El vuelo sale a las ocho.", state: { intervalDays: 15.6 } },
] as const;

export const LONGEST_TITLE = "Words from my summer course at Salamanca, week two";

/** Each `number` from 1 to 9 gives a different word at the length limits. */
export function buildLongestWord(number: number) {
  return {
    term: `pedir cita con el otorrinolaringólogo ${number} del hospital central`,
    translation: `to make an appointment with ear specialist number ${number} at the hospital before the long waiting list closes for the summer`,
    example:
      "Como llevaba varias semanas sin oír bien por el oído izquierdo y las gotas de la farmacia no me hacían ningún efecto, mi médica de cabecera me recomendó pedir cita con el especialista cuanto antes.",
  };
}

export const LONGEST_WORD = buildLongestWord(1);
