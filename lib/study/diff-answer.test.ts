import type { TextSegment } from "@/lib/call/highlight-terms";
import { buildWord } from "@/test/builders/words";

import { diffAnswer } from "./diff-answer";

function formatSegments(segments: TextSegment[]): string {
  return segments.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join("");
}

test.each([
  ["a missing tilde", "a[n]o", "a[ñ]o"],
  ["each missing accent", "la compa[ni]a", "la compa[ñí]a"],
  ["accents on most letters", "[nu]", "[ñú]"],
  ["a misplaced accent", "c[á]f[e]", "c[a]f[é]"],
  ["an extra letter", "maleta[s]", "maleta"],
  ["no omitted article", "avi[o]n", "el avi[ó]n"],
  ["no extra article", "el avi[o]n", "avi[ó]n"],
  ["no punctuation", "cu[a]nto", "¿cu[á]nto?"],
  ["no punctuation next to a letter", "qu[e]", "¿qu[é]?"],
  ["no annotation", "t[u]", "t[ú] (informal)"],
  ["no other alternative", "autob[u]s", "la guagua / el autob[ú]s"],
  ["nothing in an unrelated word", "el bolso", "la maleta"],
])("highlights %s", (_description, expectedAnswer, expectedTerm) => {
  const [text = "", term] = [expectedAnswer, expectedTerm].map((markedText) => markedText.replace(/[[\]]/g, ""));

  const { actual, expected } = diffAnswer(text, buildWord({ term }));

  expect([formatSegments(actual), formatSegments(expected)]).toEqual([expectedAnswer, expectedTerm]);
});

test("compares with the gender that the term only abbreviates", () => {
  const { expected } = diffAnswer("simpatica", buildWord({ term: "simpático/a" }));

  expect(formatSegments(expected)).toBe("simp[á]tica");
});
