import { parseTerm } from "@/lib/words/parse-term";
import { findPhrase, tokenizeText } from "@/lib/words/text-tokens";

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` at each whole-word occurrence of a variant of `terms`, ignoring case, punctuation and the article. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const tokens = tokenizeText(text);
  const ranges = terms
    .flatMap(listVariantTexts)
    .flatMap((variant) => findPhrase(tokens, variant))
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
