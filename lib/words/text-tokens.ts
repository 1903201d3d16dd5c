import { normalizeTerm } from "./normalize-text";

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*/gu;

export interface Token {
  normalizedText: string;
  start: number;
  end: number;
}

export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    normalizedText: normalizeTerm(word),
    start: index,
    end: index + word.length,
  }));
}

/** Finds each run of adjacent `tokens` that matches the words of `phrase`. */
export function findPhrase(
  tokens: Token[],
  phrase: string,
  isMatch: (tokenText: string, phraseWord: string) => boolean = Object.is,
) {
  const phraseTokens = tokenizeText(phrase);
  return tokens.flatMap(({ start }, index) => {
    const candidates = tokens.slice(index, index + phraseTokens.length);
    const lastToken = candidates.at(-1);
    const isOccurrence = phraseTokens.every(({ normalizedText }, offset) =>
      isMatch(candidates[offset]?.normalizedText ?? "", normalizedText),
    );
    return lastToken && isOccurrence ? [{ start, end: lastToken.end, tokenCount: phraseTokens.length }] : [];
  });
}
