// Stage 4: flags each row that cannot be stored as it is.
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import { normalizeTerm } from "@/lib/words/normalize-text";
import { wordSchema } from "@/lib/words/word-schemas";

export const MAX_IMPORT_ROW_COUNT = 2000;

const AMBIGUITY_ERRORS = ["other_separator", "extra_fields", "unclosed_quote"] as const;

export type ImportRowError =
  | (typeof AMBIGUITY_ERRORS)[number]
  | `${"term" | "translation"}_required`
  | `${"term" | "translation" | "example"}_too_long`
  | "other_language"
  | "other_meaning"
  | "duplicate_row"
  | "duplicate_term"
  | "too_many_rows";

export interface ImportRow {
  lineNumber: number;
  term: string;
  translation: string;
  example: string | null;
  error: ImportRowError | null;
}

/** Whether the row is one of several readings of its line, so that the learner can confirm it. */
export function isAmbiguousRow({ error }: ImportRow): boolean {
  return AMBIGUITY_ERRORS.some((ambiguityError) => ambiguityError === error);
}

/** Sets `error` on each row that is invalid, repeats the term of an earlier valid row, or is past the row limit. */
export function validateRows(rows: ImportRow[], confirmedLineNumbers: number[]): ImportRow[] {
  const validRowsByTerm = new Map<string, ImportRow>();
  return rows.map((row, index) => {
    if (index >= MAX_IMPORT_ROW_COUNT) return { ...row, error: "too_many_rows" };
    const isConfirmed = isAmbiguousRow(row) && confirmedLineNumbers.includes(row.lineNumber);
    const error = findFieldError(row) ?? (isConfirmed ? null : row.error);
    if (error) return { ...row, error };

    const earlierRow = validRowsByTerm.get(normalizeTerm(row.term));
    if (earlierRow) {
      return { ...row, error: listNewMeanings(row, earlierRow).length > 0 ? "other_meaning" : "duplicate_row" };
    }
    validRowsByTerm.set(normalizeTerm(row.term), row);
    return { ...row, error: null };
  });
}

function findFieldError(row: ImportRow): ImportRowError | null {
  const issue = wordSchema.safeParse(row).error?.issues[0];
  return issue ? (`${issue.path.join()}_${issue.message}` as ImportRowError) : null;
}

function listNewMeanings(row: ImportRow, earlierRow: ImportRow): string[] {
  const earlierMeanings = [/;/, /[,;/]/].flatMap((pattern) => earlierRow.translation.split(pattern)).map(normalizeTerm);
  return row.translation.split(/; */).filter((meaning) => !earlierMeanings.includes(normalizeTerm(meaning)));
}

/** Sets `error` on each usable row whose term is among the normalized `storedTerms` of the destination. */
export function flagStoredTerms(rows: ImportRow[], storedTerms: string[]): ImportRow[] {
  const storedTermSet = new Set(storedTerms);
  return rows.map((row) => {
    const isUsable = row.error === null || row.error === "other_meaning";
    return isUsable && storedTermSet.has(normalizeTerm(row.term)) ? { ...row, error: "duplicate_term" } : row;
  });
}

/** Moves the translation of each "other_meaning" row into the valid row of its term, if the result fits. */
export function mergeMeanings(rows: ImportRow[]): ImportRow[] {
  const copies = rows.map((row) => ({ ...row }));
  const validRowsByTerm = new Map(copies.filter((row) => !row.error).map((row) => [normalizeTerm(row.term), row]));
  return copies.flatMap((row): ImportRow[] => {
    const validRow = row.error === "other_meaning" && validRowsByTerm.get(normalizeTerm(row.term));
    if (!validRow) return [row];

    const translation = [validRow.translation, ...listNewMeanings(row, validRow)].join("; ");
    if (translation.length > MAX_LENGTHS.translation) return [{ ...row, error: "translation_too_long" }];
    validRow.translation = translation;
    validRow.example ??= row.example;
    return [];
  });
}
