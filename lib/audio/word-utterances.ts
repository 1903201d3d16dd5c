import type { Utterance } from "@/services/speech/speech-service";

interface WordText {
  term: string;
  translation: string;
  translationLang: string | null;
  collection: { lang: string };
}

export function getTermUtterance({ term, collection }: WordText): Utterance {
  return { text: term, lang: collection.lang };
}

export function getWordUtterances(word: WordText, nativeLang: string): [term: Utterance, translation: Utterance] {
  return [getTermUtterance(word), { text: word.translation, lang: word.translationLang ?? nativeLang }];
}
