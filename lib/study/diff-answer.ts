import { diffChars, type Change } from "diff";
import { minBy, sumBy } from "es-toolkit";

import type { TextSegment } from "@/lib/call/highlight-terms";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { formatForm, parseTerm, splitArticle } from "@/lib/words/parse-term";
import type { Word } from "@/lib/words/word";

/** Texts with a larger distance are different words, and their diff would be noise. */
const MAX_DISTANCE = 0.4;

/** Highlights the letters of `text` that the term lacks (`actual`), and those of the term that `text` lacks (`expected`). */
export function diffAnswer(text: string, word: Word): Record<"actual" | "expected", TextSegment[]> {
  const answer = text.normalize("NFC").replace(/\s+/g, " ").trim();
  const parts = findClosestParts(answer, word);
  if (!parts) return { actual: [createPlainSegment(answer)], expected: [createPlainSegment(word.term)] };

  const changes = diffChars(parts.answerPart, parts.termPart, { ignoreCase: true });
  const answerChanges = changes.filter((change) => !change.added);
  const termChanges = changes.filter((change) => !change.removed);
  return {
    actual: highlightPart(answer, parts.answerPart, answerChanges),
    expected: highlightPart(parts.expectedText, parts.termPart, termChanges),
  };
}

/** Leaves out what an answer may omit: other alternatives, an annotation, and an article that only one side has. */
function findClosestParts(answer: string, { term, collection: { lang } }: Word) {
  const answerForm = splitArticle(answer, lang);
  const candidates = parseTerm(term, lang).variants.map((variant) => {
    const answerPart = variant.article ? answer : answerForm.text;
    const termPart = answerForm.article ? formatForm(variant) : variant.text;
    // "simpático/a" does not spell out "simpática", so the variant replaces the term.
    const expectedText = term.includes(termPart) ? term : formatForm(variant);
    return { answerPart, termPart, expectedText, distance: measureDistance(answerPart, termPart) };
  });
  const closeCandidates = candidates.filter(({ distance }) => distance <= MAX_DISTANCE);
  return minBy(closeCandidates, ({ distance }) => distance);
}

/** Returns the fraction of all characters that the texts do not share, ignoring case and accents. */
function measureDistance(first: string, second: string): number {
  const changes = diffChars(normalizeSearchText(first), normalizeSearchText(second));
  return sumBy(changes, ({ count, added, removed }) => (added || removed ? count : 0)) / (first.length + second.length);
}

/** `changes` spell out `part`, which is a substring of `text`. */
function highlightPart(text: string, part: string, changes: Change[]): TextSegment[] {
  const start = text.lastIndexOf(part);
  const segments = changes.flatMap(({ value, added, removed }) =>
    value
      .split(/(\p{P}+)/u)
      .map((token) => ({ text: token, isHighlighted: (added || removed) && /\P{P}/u.test(token) })),
  );
  return [createPlainSegment(text.slice(0, start)), ...segments, createPlainSegment(text.slice(start + part.length))];
}

function createPlainSegment(text: string): TextSegment {
  return { text, isHighlighted: false };
}
