import { compact, maxBy, sumBy, trimEnd } from "es-toolkit";

import { SAMPLE_SIZE } from "./sample";

interface SeparatorSyntax {
  /** A line is split at the first of these patterns that it matches. */
  patterns: RegExp[];
  /** Joins the parts of a field that contains the separator. */
  joiner: string;
  /** Set for the separators of spreadsheets, whose fields can be quoted. */
  delimiter?: string;
  /** Set for a separator that is also common inside a single term. */
  isAmbiguous?: boolean;
}

// On a tie, the earlier separator wins.
const syntaxes = {
  tab: { patterns: [/\t/], joiner: " ", delimiter: "\t" },
  arrow: { patterns: [/<?[-=]{1,3}>|[→⇒↔➔➜]/], joiner: " → " },
  equals: { patterns: [/=+/], joiner: " = " },
  pipe: { patterns: [/\|/], joiner: " | ", delimiter: "|" },
  // The lookahead excludes a comma inside parentheses.
  comma: { patterns: [/,(?![^()]{0,80}\))/], joiner: ", ", delimiter: "," },
  dash: { patterns: [/\s[-–—]{1,3}(?:\s|$)/, /[–—]|--|-\s/, /\s-/], joiner: " - " },
  colon: { patterns: [/:+(?!\d\d)/], joiner: ": " },
  semicolon: { patterns: [/;/], joiner: "; ", delimiter: ";" },
  symbol: { patterns: [/[#@$%~^]{2,}/, /\s[#@$%~^*/\\>]{1,3}\s/], joiner: " / " },
  spaces: { patterns: [/\s{2,}/], joiner: " ", isAmbiguous: true },
  hyphen: { patterns: [/-/], joiner: "-", isAmbiguous: true },
} satisfies Record<string, SeparatorSyntax>;

export type Separator = keyof typeof syntaxes;
export const SEPARATOR_SYNTAXES: Record<Separator, SeparatorSyntax> = syntaxes;
export const SEPARATORS = Object.keys(syntaxes) as Separator[];

// Quoted text, parentheses, HTML tags and entities, Anki's media tags, and decimal numbers.
const FIELD_CONTENT = /"[^"\t]*"|\([^()\n\t]*\)|<\w[^<>\n\t]*>|&#?\w+;|\[sound:|\d,\d/g;
const MIN_AMBIGUOUS_LINE_COUNT = 3;

/** Returns the separator that the most lines of `text` contain. */
export function detectSeparator(text: string): Separator {
  const maskedLines = text.replace(FIELD_CONTENT, "x").split("\n");
  const sample = compact(maskedLines.map((line) => trimEnd(line.trim(), [",", ";"]))).slice(0, SAMPLE_SIZE);
  return maxBy(SEPARATORS, (separator) => scoreSeparator(separator, sample)) ?? "tab";
}

function scoreSeparator(separator: Separator, lines: string[]): number {
  const { delimiter, isAmbiguous } = SEPARATOR_SYNTAXES[separator];
  const splitLines = lines.map((line) => splitUnquotedText(line, separator)).filter((fields) => fields.length > 1);

  // A tab is never punctuation, so it outweighs a comma that occurs on a few more lines.
  if (separator === "tab") return splitLines.length * 2;
  if (isAmbiguous) {
    return splitLines.length >= Math.max(MIN_AMBIGUOUS_LINE_COUNT, lines.length / 2) ? splitLines.length / 2 : 0;
  }
  // Punctuation is followed by a space and a delimiter is not. This decides "shelf;estante, repisa", and a list of
  // lines like "grande - big, large".
  const paddedScore = separator === "comma" && lines.length > 1 ? 0.9 : 1;
  return sumBy(splitLines, (fields) => (delimiter && hasUnpaddedField(fields) ? 1.1 : paddedScore));
}

/** Whether `line` has an unambiguous separator outside its quotes and parentheses. */
export function hasSeparator(line: string): boolean {
  const maskedLine = line.replace(FIELD_CONTENT, "x");
  return Object.values(SEPARATOR_SYNTAXES).some(
    ({ patterns, isAmbiguous }) => !isAmbiguous && patterns.some((pattern) => pattern.test(maskedLine)),
  );
}

export function splitUnquotedText(text: string, separator: Separator): string[] {
  const pattern = SEPARATOR_SYNTAXES[separator].patterns.find((candidate) => candidate.test(text));
  return pattern ? text.split(pattern) : [text];
}

/** Whether a field after the first one starts directly after its separator. */
export function hasUnpaddedField(fields: string[]): boolean {
  return fields.slice(1).some((field) => /^\S/.test(field));
}
