import { splitLine } from "./split-line";

const listWords = (line: string, terms?: string[]) => splitLine(line, terms).filter((token) => token.isWord);

test("keeps every character of the line", () => {
  const line = "¡Ay, perdón! Son 3,50 €.";

  expect(
    splitLine(line)
      .map((token) => token.text)
      .join(""),
  ).toBe(line);
});

test("a contraction and a hyphenated word are one word each", () => {
  expect(listWords("Let’s go to check-in.").map((word) => word.text)).toEqual(["Let’s", "go", "to", "check-in"]);
});

test("counts offsets in code points", () => {
  expect(listWords("😀 ¿Qué tal?").map((word) => word.offset)).toEqual([3, 7]);
});

test("highlights each word of a term", () => {
  const words = listWords("¿Es para llevar?", ["para llevar"]);

  expect(words.map((word) => word.isHighlighted)).toEqual([false, true, true]);
});
