import { highlightTerms } from "./highlight-terms";

export interface LineToken {
  text: string;
  /** In code points, as the server counts. */
  offset: number;
  isWord: boolean;
  isHighlighted: boolean;
}

const WORD_PATTERN = /(\p{L}[\p{L}\p{M}]*(?:['’-]\p{L}+)*)/u;

/** Splits a tutor line into its words and the text between them. */
export function splitLine(line: string, highlightedTerms: string[] = []): LineToken[] {
  const tokens: LineToken[] = [];
  let offset = 0;
  for (const { text: segmentText, isHighlighted } of highlightTerms(line, highlightedTerms)) {
    for (const [index, text] of segmentText.split(WORD_PATTERN).entries()) {
      if (text !== "") tokens.push({ text, offset, isWord: index % 2 === 1, isHighlighted });
      offset += [...text].length;
    }
  }
  return tokens;
}
