import { buildBuiltinCollection, buildBuiltinWord, seedBuiltinContent, seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

const builtinWords = [
  buildBuiltinWord({ term: "el zumo / el jugo", translation: "juice", picture: "beverage-box" }),
  buildBuiltinWord({ term: "el ratón", translation: "mouse (animal)", picture: "mouse" }),
  buildBuiltinWord({ term: "el banco", translation: "bank", picture: "bank" }),
  buildBuiltinWord({ term: "el agua", translation: "l’eau", picture: "droplet" }),
];

test.each([
  { lang: "es", term: "el banco", translation: "bank", expected: "bank" },
  { lang: "es", term: "Banco", translation: "the bank", expected: "bank" },
  { lang: "es", term: "jugo", translation: "sap, juice", expected: "beverage-box" },
  { lang: "es", term: "un ratón", translation: "mouse", expected: "mouse" },
  { lang: "es", term: "agua", translation: "eau", expected: "droplet" },
  { lang: "es", term: "el banco", translation: "bench", expected: null },
  { lang: "es", term: "el ratón", translation: "mouse (computer)", expected: null },
  { lang: "en", term: "banco", translation: "bank", expected: null },
] as const)("own word $term = $translation in $lang has picture $expected", async ({ lang, expected, ...word }) => {
  const database = await createTestDatabase();
  await seedBuiltinContent(database, [buildBuiltinCollection({ words: builtinWords })]);

  const { words } = await seedCollection(database, { lang, words: [word] });

  expect(words[0].picture).toBe(expected);
});
