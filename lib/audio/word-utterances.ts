import type { Utterance } from "@/services/speech/speech-service";

interface WordText {
  term: string;
  translation: string;
  translationLang: string | null;
  collection: { lang: string };
}

export function getWordUtterances(word: WordText, nativeLang: string): [term: Utterance, translation: Utterance] {
  return [
    { text: word.term, lang: word.collection.lang },
    { text: word.translation, lang: word.translationLang ?? nativeLang },
  ];
}
