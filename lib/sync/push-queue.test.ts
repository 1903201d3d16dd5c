import { range } from "es-toolkit";

import { words } from "@/lib/database/schema";
import { seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { PushQueue } from "./push-queue";

test.each([
  { connection: "fast", uploadMsPerRow: 1, expectedSizes: [125, 250, 25] },
  { connection: "slow", uploadMsPerRow: 50, expectedSizes: [125, 125, 125, 25] },
])("sends batches of $expectedSizes rows on a $connection connection", async ({ uploadMsPerRow, expectedSizes }) => {
  let now = Date.now();
  const database = await createTestDatabase({ getTime: () => now });
  await seedCollection(database, { words: range(400).map((index) => ({ term: `palabra ${index}` })) });
  const queue = new PushQueue(database, words);

  const batchSizes = [];
  do {
    const rows = await queue.readBatch();
    now += rows.length * uploadMsPerRow;
    await queue.acknowledgeBatch([]);
    batchSizes.push(rows.length);
  } while (queue.hasMore);

  expect(batchSizes).toEqual(expectedSizes);
});
