import americanSpellingTable from "@/server/internal/term/data/american-spellings.json";

import { getNotation, splitWords, type Notation } from "./term-notation";

const americanSpellings = new Map(Object.entries(americanSpellingTable));

/**
 * Returns the words of `text` in lower case, with contractions and digits spelled out and regional spellings replaced,
 * so that equivalent texts are equal.
 */
export function standardizeSpelling(text: string, lang: string): string {
  const words =
    text
      .normalize("NFC")
      .toLowerCase()
      .replaceAll("’", "'")
      .match(/[\p{L}\p{N}]+(?:'\p{L}+)*/gu) ?? [];
  return words
    .flatMap((word, index) => splitWords(expandWord(word, words[index + 1] ?? "", getNotation(lang))))
    .map((word) => (lang === "en" ? (americanSpellings.get(word) ?? word) : word))
    .join(" ");
}

/** Uses `nextWord` to resolve an ambiguous contraction: "he's got", "he's tall". */
function expandWord(word: string, nextWord: string, notation: Notation): string {
  const spelling = notation.spellings.get(word);
  if (spelling) return spelling;
  if (/^\d{1,6}$/.test(word)) return spellNumber(Number(word), notation);

  const [, host = "", clitic = ""] = /^(.+?)(n't|'\p{L}+)$/u.exec(word) ?? [];
  const expansion = notation.contractions.get(`${clitic} ${nextWord}`) ?? notation.contractions.get(clitic);
  return expansion ? `${expandWord(host, "", notation)} ${expansion}` : word;
}

function spellNumber(number: number, notation: Notation): string {
  const name = notation.numbers.get(String(number));
  if (name) return name;

  const spellSum = (unit: number, separator: string) =>
    spellNumber(number - (number % unit), notation) + separator + spellNumber(number % unit, notation);
  if (number < 100) return spellSum(10, notation.tensConjunction);
  if (number < 1000) return spellSum(100, " ");
  return number % 1000 === 0 ? `${spellNumber(number / 1000, notation)} ${notation.thousand}` : spellSum(1000, " ");
}
