import { diffChars, type Change } from "diff";
import { sumBy } from "es-toolkit";

import type { TextSegment } from "@/lib/call/highlight-terms";
import type { Word } from "@/lib/words/word";

import { getArticle } from "./answer-text";

/** Texts with a smaller fraction of common characters are different words, and their diff would be noise. */
const MIN_SIMILARITY = 0.5;

/** Highlights the letters of `text` that the term lacks (`actual`), and those of the term that `text` lacks (`expected`). */
export function diffAnswer(text: string, { term, collection }: Word): Record<"actual" | "expected", TextSegment[]> {
  const answer = text.normalize("NFC").replace(/\s+/g, " ").trim();
  const answerArticle = getArticle(answer, collection.lang);
  const termArticle = getArticle(term, collection.lang);

  // An article on only one side is not a difference.
  const answerOffset = termArticle ? 0 : answerArticle.length;
  const termOffset = answerArticle ? 0 : termArticle.length;
  const changes = diffChars(answer.slice(answerOffset), term.slice(termOffset), { ignoreCase: true });

  const commonLength = sumBy(changes, ({ value, added, removed }) => (added || removed ? 0 : value.length));
  if (commonLength < MIN_SIMILARITY * Math.max(answer.length - answerOffset, term.length - termOffset)) {
    return { actual: createSegments(answer, []), expected: createSegments(term, []) };
  }

  const actualChanges = changes.filter((change) => !change.added);
  const expectedChanges = changes.filter((change) => !change.removed);
  return {
    actual: createSegments(answer.slice(0, answerOffset), actualChanges),
    expected: createSegments(term.slice(0, termOffset), expectedChanges),
  };
}

function createSegments(prefix: string, changes: Change[]): TextSegment[] {
  const segments = changes.map(({ value, added, removed }) => ({
    text: value,
    isHighlighted: (added || removed) && /\P{P}/u.test(value),
  }));
  return [{ text: prefix, isHighlighted: false }, ...segments];
}
