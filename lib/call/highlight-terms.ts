import { normalizeTerm } from "@/lib/words/normalize-text";

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

interface Token {
  normalizedText: string;
  start: number;
  end: number;
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*/gu;
const TERM_PREFIX_PATTERN = /^(the|an?|to|el|la|los|las|una?)\s+/i;

/** Splits `text` at each whole-word occurrence of one of `terms`, ignoring case, punctuation and a leading article. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const tokens = tokenizeText(text);
  const ranges = terms.flatMap((term) => findRanges(tokens, term)).sort((a, b) => a.start - b.start || b.end - a.end);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    if (start < offset) continue;
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== "");
}

function findRanges(tokens: Token[], term: string) {
  const termTokens = tokenizeText(term.replace(TERM_PREFIX_PATTERN, ""));
  return tokens.flatMap(({ start }, index) => {
    const candidates = tokens.slice(index, index + termTokens.length);
    const isMatch = termTokens.every((token, offset) => token.normalizedText === candidates[offset]?.normalizedText);
    const lastToken = candidates.at(-1);
    return isMatch && lastToken ? [{ start, end: lastToken.end }] : [];
  });
}

function tokenizeText(text: string): Token[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    normalizedText: normalizeTerm(word),
    start: index,
    end: index + word.length,
  }));
}
