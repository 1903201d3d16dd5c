import { normalizeTerm } from "@/lib/words/normalize-text";
import { parseTerm } from "@/lib/words/parse-term";

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

export interface Token {
  normalizedText: string;
  start: number;
  end: number;
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*/gu;

/** Splits `text` at each whole-word occurrence of a variant of `terms`, ignoring case, punctuation and the article. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const tokens = tokenizeText(text);
  const ranges = terms
    .flatMap(listVariantTexts)
    .flatMap((variant) => findRanges(tokens, variant))
    .sort((a, b) => a.start - b.start || b.end - a.end);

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

/** Applies the Spanish and then the English notation, so it serves a term of either language. */
function listVariantTexts(term: string): string[] {
  return parseTerm(term, "es").variants.flatMap((form) => parseTerm(form.text, "en").variants.map(({ text }) => text));
}

function findRanges(tokens: Token[], variant: string) {
  const termTokens = tokenizeText(variant);
  return tokens.flatMap(({ start }, index) => {
    const candidates = tokens.slice(index, index + termTokens.length);
    const isMatch = termTokens.every((token, offset) => token.normalizedText === candidates[offset]?.normalizedText);
    const lastToken = candidates.at(-1);
    return isMatch && lastToken ? [{ start, end: lastToken.end }] : [];
  });
}

export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    normalizedText: normalizeTerm(word),
    start: index,
    end: index + word.length,
  }));
}
