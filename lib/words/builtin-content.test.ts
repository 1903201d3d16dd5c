import type { Database } from "@/lib/database/database";
import { buildStudyQueue } from "@/lib/review/study-queue";
import {
  buildBuiltinCollection,
  buildBuiltinWord,
  seedCollection,
  seedReviewState,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { replaceBuiltinContent } from "./builtin-content";
import { setEnrollment } from "./collection-mutations";
import { getWords } from "./word-queries";

const milk = buildBuiltinWord();
const cafe = buildBuiltinCollection({ words: [milk] });

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await replaceBuiltinContent(database, { version: "1", collections: [cafe] });
  await setEnrollment(database, SUBSCRIBER_SCOPE, cafe.id, true);
  await seedReviewState(database, milk.id, { intervalDays: 6 });
});

test("keeps enrollments and progress when the translations change", async () => {
  const words = [{ ...milk, translation: "le lait", translationLang: "fr" }];

  await replaceBuiltinContent(database, { version: "2", collections: [{ ...cafe, words }] });

  expect(await buildStudyQueue(database, SUBSCRIBER_SCOPE)).toMatchObject([
    { translation: "le lait", translationLang: "fr", state: { intervalDays: 6 } },
  ]);
});

test("stores the pictures, the hue, the level and the translated example", async () => {
  const words = [{ ...milk, picture: "glass-of-milk", exampleTranslation: "A coffee with milk, please." }];

  await replaceBuiltinContent(database, { version: "2", collections: [{ ...cafe, words }] });

  expect(await getWords(database, [milk.id])).toMatchObject([
    {
      picture: "glass-of-milk",
      exampleTranslation: "A coffee with milk, please.",
      collection: { picture: "hot-beverage", hue: "warning", level: "A1" },
    },
  ]);
});

test("removes withdrawn words and keeps the learner's own", async () => {
  await seedCollection(database, { words: [{ term: "el vuelo" }] });

  await replaceBuiltinContent(database, { version: "2", collections: [] });

  expect(await buildStudyQueue(database, SUBSCRIBER_SCOPE)).toMatchObject([{ term: "el vuelo" }]);
});
