/** Two terms are duplicates when this returns the same text. Accents stay significant: "año" is not "ano". */
export function normalizeTerm(term: string): string {
  return term
    .replace(/[‘’ʼ´`]/g, "'")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** `normalizeTerm` with the accents removed. */
export function normalizeSearchText(text: string): string {
  return normalizeTerm(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

/** Adds the columns that duplicate detection and search read. */
export function addSearchColumns<Row extends { term: string; translation: string }>(row: Row) {
  return {
    ...row,
    normalizedTerm: normalizeTerm(row.term),
    searchText: `${normalizeSearchText(row.term)}\n${normalizeSearchText(row.translation)}`,
  };
}
