/** `not_found` also covers a built-in collection or word, which cannot be edited. */
export type VocabularyErrorCode = "duplicate_term" | "subscription_required" | "not_found";

export class VocabularyError extends Error {
  constructor(
    readonly code: VocabularyErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "VocabularyError";
  }
}

export function isVocabularyError(error: unknown, code: VocabularyErrorCode): boolean {
  return error instanceof VocabularyError && error.code === code;
}
