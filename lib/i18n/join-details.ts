const NO_BREAK_SPACE = "\u00a0";

/** Joins short details such as "30 words" and "16% mastered", so that a line breaks only between them. */
export function joinDetails(details: string[]): string {
  return details.map((detail) => detail.replaceAll(" ", NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
