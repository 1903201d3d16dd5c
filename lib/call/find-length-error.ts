/** Counts code points of the trimmed text, as the server does. */
export function findLengthError(text: string, maxLength: number): "empty" | "tooLong" | null {
  const length = [...text.trim()].length;
  if (length === 0) return "empty";
  return length > maxLength ? "tooLong" : null;
}
