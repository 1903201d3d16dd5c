import { compact } from "es-toolkit";

import type { BuiltinCollection, TargetLanguage } from "@/lib/api/schema.gen";
import { isOneOf } from "@/lib/database/bulk-queries";
import type { Executor } from "@/lib/database/database";
import { sensePictures } from "@/lib/database/schema";

import { normalizeTerm } from "./normalize-text";

/** Matches the articles, and the infinitive's "to", of the six languages that built-in words are translated into. */
const ARTICLE_PATTERN = /^(?:(?:the|an?|to|el|l[aeo]s?|un[aeo]?|der|die|das|eine?|il?|gli|os?|as|uma?) |l')/;
const ANNOTATION_PATTERN = / ?\([^()]*\)/g;

interface Sense {
  term: string;
  translation: string;
  collection: { lang: TargetLanguage };
}

/** Indexes each picture with and without the annotations of its word, which a learner can omit: "mouse (animal)". */
export function listSensePictureRows(collection: BuiltinCollection): (typeof sensePictures.$inferInsert)[] {
  const addPlainForm = (text: string) => `${text};${text.replace(ANNOTATION_PATTERN, "")}`;
  return collection.words.flatMap(({ term, translation, picture }) => {
    if (!picture) return [];
    const keys = listSenseKeys({ term: addPlainForm(term), translation: addPlainForm(translation), collection });
    return [...new Set(keys)].map((key) => ({ key, picture }));
  });
}

/** Maps each of `words` to the picture of a built-in word with the same term and meaning, if there is one. */
export async function selectSensePictures<Word extends Sense>(executor: Executor, words: Word[]) {
  const keysByWord = words.map((word) => [word, listSenseKeys(word)] as const);
  const allKeys = keysByWord.flatMap(([, keys]) => keys);
  const rows = words.length
    ? await executor.select().from(sensePictures).where(isOneOf(sensePictures.key, allKeys))
    : [];
  const picturesByKey = new Map(rows.map(({ key, picture }) => [key, picture]));
  return new Map(keysByWord.map(([word, keys]) => [word, compact(keys.map((key) => picturesByKey.get(key)))[0]]));
}

/** Returns one key for each pair of a synonym of the term and a synonym of the translation. */
function listSenseKeys({ term, translation, collection }: Sense): string[] {
  const meanings = listSynonyms(translation);
  return listSynonyms(term).flatMap((form) => meanings.map((meaning) => `${collection.lang};${form};${meaning}`));
}

function listSynonyms(text: string): string[] {
  return normalizeTerm(text)
    .split(/ ?[,;/] ?/)
    .map((synonym) => synonym.replace(ARTICLE_PATTERN, ""));
}
