import { GRADES } from "@/lib/review/schedule-review";
import { seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { evaluateResponse } from "./evaluate-response";

/** Evaluates `text` as the answer for "la puerta" while another collection holds `otherWord`. */
async function evaluateText(text: string, otherWord = { term: "el vuelo", translation: "flight" }) {
  const database = await createTestDatabase();
  const { words } = await seedCollection(database, { words: [{ term: "la puerta", translation: "door" }] });
  await seedCollection(database, { title: "Other", words: [otherWord] });
  return evaluateResponse(
    database,
    { word: words[0], mechanic: "type", options: [], isPractice: false },
    { kind: "text", text },
  );
}

test.each([
  ["puerta", "good"],
  ["puérta", "hard"],
  ["puerto", "hard"],
  ["ventana", "again"],
] as const)("grades the typed answer %s as %s", async (text, gradeName) => {
  expect((await evaluateText(text)).grade).toBe(GRADES[gradeName]);
});

test.each(["el puerto", "Puerto", "¡puerto!", "el puerto (m.)"])(
  "does not treat the known word %s as a typo",
  async (term) => {
    expect(await evaluateText("puerto", { term, translation: "port" })).toMatchObject({
      grade: GRADES.again,
      feedback: { verdict: "wrong", confusedWord: { term } },
    });
  },
);

test("does not treat a known word with the prompt's article as a typo", async () => {
  const { grade } = await evaluateText("la puerto", { term: "el puerto", translation: "port" });

  expect(grade).toBe(GRADES.again);
});

test.each(["door", "Door", "the door", "gate, door"])("accepts another term translated as %s", async (translation) => {
  expect(await evaluateText("portón", { term: "el portón", translation })).toMatchObject({
    grade: GRADES.good,
    feedback: { verdict: "synonym" },
  });
});
