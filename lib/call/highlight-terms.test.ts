import fc from "fast-check";

import { highlightTerms } from "./highlight-terms";

test.each([
  ["without the term's article", ["la leche"], "Con [leche], gracias"],
  ["in any case", ["quisiera"], "[Quisiera] un café"],
  ["as a phrase", ["boarding pass"], "Here is my [boarding pass]."],
  ["as a whole word only", ["el té"], "La tetera tiene [té] y un término"],
  ["without the term's punctuation", ["¿cuánto cuesta?"], "Dime [cuánto cuesta] eso"],
  ["with either apostrophe", ["I'd like"], "[I’d like] tea"],
  ["by the longer of two overlapping terms", ["café", "café con leche"], "Un [café con leche]"],
  ["in either gender", ["cansado/a"], "Voy a casa [cansada]"],
  ["by any alternative", ["el zumo / el jugo"], "Un [jugo] de naranja"],
  ["without its placeholder", ["to look after sb (formal)"], "I [look after] my son"],
  ["nowhere when it has no letters", ["(*)"], "Un café (*)"],
])("highlights a term %s", (_description, terms, expected) => {
  const segments = highlightTerms(expected.replace(/[[\]]/g, ""), terms);

  expect(segments.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join("")).toBe(expected);
});

test("keeps every character of the text", () => {
  const phrase = fc.string({ unit: fc.constantFrom("la ", "leche", " ", "¿", "ñ", "’") });
  fc.assert(
    fc.property(phrase, fc.array(phrase), (text, terms) => {
      const segments = highlightTerms(text, terms);
      expect(segments.map((segment) => segment.text).join("")).toBe(text);
    }),
  );
});
