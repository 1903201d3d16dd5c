import type { Scenario } from "@/lib/api/schema.gen";
import type { Database } from "@/lib/database/database";
import { setEnrollment } from "@/lib/words/collection-mutations";
import {
  buildBuiltinCollection,
  buildBuiltinWord,
  NON_SUBSCRIBER_SCOPE,
  seedBuiltinContent,
  seedCollection,
  seedReviewState,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { suggestCallWords, swapCallWord } from "./suggest-call-words";

const NOW = Date.UTC(2026, 5, 1);
const milk = buildBuiltinWord({ term: "la leche" });
const cafe = buildBuiltinCollection({ theme: "cafe", words: [milk, buildBuiltinWord({ term: "la cuenta" })] });

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ getTime: () => NOW });
  await seedBuiltinContent(database, [cafe]);
});

async function listSuggestedTerms(scenario: Scenario, scope = SUBSCRIBER_SCOPE) {
  return (await suggestCallWords(database, scope, scenario)).map((word) => word.term);
}

test("orders the scenario's words first, then other due, new and reviewed words", async () => {
  await setEnrollment(database, SUBSCRIBER_SCOPE, cafe.id, true);
  await seedReviewState(database, milk.id, { dueAt: NOW });
  await seedCollection(database, {
    words: [
      { term: "reviewed", state: { dueAt: NOW + 1 } },
      { term: "new" },
      { term: "overdue", state: { dueAt: NOW - 1 } },
    ],
  });

  expect(await listSuggestedTerms("cafe")).toEqual(["la leche", "la cuenta", "overdue", "new", "reviewed"]);
});

test("prefers the words of every theme that names the scene", async () => {
  await seedBuiltinContent(database, [
    cafe,
    buildBuiltinCollection({ theme: "clothes", scene: "shop", words: [buildBuiltinWord({ term: "la falda" })] }),
    buildBuiltinCollection({ theme: "shopping", scene: "shop", words: [buildBuiltinWord({ term: "la talla" })] }),
  ]);

  const terms = await listSuggestedTerms("shop");

  expect(terms.slice(0, 2).sort()).toEqual(["la falda", "la talla"]);
});

test("suggests five due words outside a scene", async () => {
  await seedCollection(database, { words: [..."bcdefg"].map((term, index) => ({ term, state: { dueAt: index } })) });

  expect(await listSuggestedTerms("free_talk")).toEqual([..."bcdef"]);
});

test.each(["cafe", "free_talk", "custom"] as const)(
  "suggests built-in words for %s to a learner with no words",
  async (scenario) => {
    expect(await listSuggestedTerms(scenario, NON_SUBSCRIBER_SCOPE)).toEqual(["la leche", "la cuenta"]);
  },
);

test("a scene gets three unrelated due words, and the others are spare", async () => {
  await seedCollection(database, { words: [..."bcdefg"].map((term, index) => ({ term, state: { dueAt: index } })) });

  const candidates = await suggestCallWords(database, SUBSCRIBER_SCOPE, "cafe", { spareWordCount: 2 });

  expect(candidates.map((word) => word.term)).toEqual(["la leche", "la cuenta", ..."bcdef"]);
});

test("function words follow content words, even when they are due", async () => {
  await seedCollection(database, {
    words: ["de", "que (relativo)", "y"].map((term, dueAt) => ({ term, state: { dueAt } })),
  });

  expect(await listSuggestedTerms("free_talk")).toEqual(["la leche", "la cuenta", "de", "que (relativo)", "y"]);
});

test("a noun that is spelled like a function word is a content word", async () => {
  await seedCollection(database, { words: [{ term: "el sobre", state: { dueAt: 0 } }] });

  expect(await listSuggestedTerms("free_talk")).toEqual(["el sobre", "la leche", "la cuenta"]);
});

test("preferred words precede the suggested ones", async () => {
  await seedCollection(database, { words: [{ term: "due", state: { dueAt: 0 } }] });

  const candidates = await suggestCallWords(database, SUBSCRIBER_SCOPE, "free_talk", { preferredWordIds: [milk.id] });

  expect(candidates.map((word) => word.term)).toEqual(["la leche", "due", "la cuenta"]);
});

test.each([
  { candidates: "abcdefg", expected: "afcdegb" },
  { candidates: "abc", expected: "abc" },
])("swapping the second of $candidates gives $expected", ({ candidates, expected }) => {
  expect(swapCallWord([...candidates], 1)).toEqual([...expected]);
});
