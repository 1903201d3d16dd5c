import { normalizeTerm } from "@/lib/words/normalize-text";
import { wordSchema } from "@/lib/words/word-schemas";

export const MAX_IMPORT_ROW_COUNT = 2000;

export type ImportRowError =
  | `${"term" | "translation"}_required`
  | `${"term" | "translation" | "example"}_too_long`
  | "other_language"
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

/** Sets `error` on each row that is invalid, repeats the term of an earlier valid row, or is past the row limit. */
export function validateRows(rows: ImportRow[]): ImportRow[] {
  const seenTerms = new Set<string>();
  return rows.map((row, index) => {
    const error = index >= MAX_IMPORT_ROW_COUNT ? "too_many_rows" : (row.error ?? findFieldError(row));
    if (error) return { ...row, error };

    const normalizedTerm = normalizeTerm(row.term);
    if (seenTerms.has(normalizedTerm)) return { ...row, error: "duplicate_row" };
    seenTerms.add(normalizedTerm);
    return row;
  });
}

/** Sets `error` on each valid row whose term is among the normalized `storedTerms` of the destination. */
export function flagStoredTerms(rows: ImportRow[], storedTerms: string[]): ImportRow[] {
  const storedTermSet = new Set(storedTerms);
  return rows.map((row) =>
    !row.error && storedTermSet.has(normalizeTerm(row.term)) ? { ...row, error: "duplicate_term" } : row,
  );
}

function findFieldError(row: ImportRow): ImportRowError | null {
  const issue = wordSchema.safeParse(row).error?.issues[0];
  return issue ? (`${issue.path.join()}_${issue.message}` as ImportRowError) : null;
}
