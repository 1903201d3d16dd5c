/** Zero-based column indexes. */
export interface ColumnMapping {
  term: number;
  translation: number;
  example: number | null;
}

export function swapColumns(mapping: ColumnMapping): ColumnMapping {
  return { ...mapping, term: mapping.translation, translation: mapping.term };
}

/** Assigns the column at `index` to one side of the card, without leaving that column assigned twice. */
export function assignColumn(mapping: ColumnMapping, side: "term" | "translation", index: number): ColumnMapping {
  const swappedMapping = swapColumns(mapping);
  if (swappedMapping[side] === index) return swappedMapping;
  return { ...mapping, [side]: index, example: mapping.example === index ? null : mapping.example };
}
