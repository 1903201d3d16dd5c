import { z } from "zod";

import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";

/** Returns one trimmed line without control characters, with accents in their composed form. */
export function cleanText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

// Each issue's message is a code that a screen translates: "required" or "too_long".
function createTextSchema(maxLength: number) {
  return z.string().overwrite(cleanText).max(maxLength, "too_long");
}

export const collectionSchema = z.object({
  title: createTextSchema(MAX_LENGTHS.title).min(1, "required"),
});

export const wordSchema = z.object({
  term: createTextSchema(MAX_LENGTHS.term).min(1, "required"),
  translation: createTextSchema(MAX_LENGTHS.translation).min(1, "required"),
  example: createTextSchema(MAX_LENGTHS.example).nullish(),
  definition: createTextSchema(MAX_LENGTHS.definition).nullish(),
});

export type WordInput = z.input<typeof wordSchema>;

/** Returns the cleaned fields, with null for an empty optional one. Throws `ZodError` for invalid input. */
export function parseWordInput(input: WordInput) {
  const { term, translation, example, definition } = wordSchema.parse(input);
  return { term, translation, example: example || null, definition: definition || null };
}
