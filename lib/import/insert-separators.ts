import { chunk } from "es-toolkit";

import { getFraction } from "./get-fraction";
import { hasSeparator } from "./separators";
import type { SourceLine } from "./source-lines";

const MIN_CARD_COUNT = 2;
const MAJORITY_FRACTION = 0.75;
const PARENTHESIZED_TRANSLATION = /\s\(([^()]+)\)\s*$/;

/** Puts a tab in each card of a list that has no separators: "el sol (sun)", or two lines and then a blank one. */
export function insertSeparators(lines: SourceLine[]): SourceLine[] {
  const texts = lines.map(({ text }) => text);
  if (lines.length < MIN_CARD_COUNT || getFraction(texts, (text) => !hasSeparator(text)) < MAJORITY_FRACTION)
    return lines;

  if (getFraction(texts, (text) => PARENTHESIZED_TRANSLATION.test(text)) >= MAJORITY_FRACTION) {
    return lines.map((line) => ({ ...line, text: line.text.replace(PARENTHESIZED_TRANSLATION, "\t$1") }));
  }
  if (!hasTwoLineParagraphs(lines)) return lines;
  return chunk(lines, 2).map((pair) =>
    pair.reduce((first, second) => ({ ...first, text: `${first.text}\t${second.text}` })),
  );
}

function hasTwoLineParagraphs(lines: SourceLine[]): boolean {
  if (lines.length < 2 * MIN_CARD_COUNT || lines.length % 2 !== 0) return false;
  return lines.every(({ lineNumber }, index) => {
    const continuesParagraph = lines[index - 1]?.lineNumber === lineNumber - 1;
    return continuesParagraph === (index % 2 === 1);
  });
}
