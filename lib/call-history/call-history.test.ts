import { getProgressSummary } from "@/lib/progress/progress-summary";
import { recordCallReview } from "@/lib/review/record-review";
import { buildCall, buildUsedWord } from "@/test/builders/history";
import { SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { getCall, listCalls, saveCall } from "./call-history";

test("returns a saved call with its transcript", async () => {
  const database = await createTestDatabase();
  const call = buildCall();

  await saveCall(database, call);

  expect(await getCall(database, call.id)).toEqual(call);
});

test("lists the newest calls that have a learner turn", async () => {
  const database = await createTestDatabase();
  for (const day of [2, 1, 3])
    await saveCall(database, buildCall({ id: `day ${day}`, startedAt: `2026-06-0${day}T10:00:00Z` }));
  await saveCall(database, buildCall({ startedAt: "2026-06-04T10:00:00Z", turns: [] }));

  expect(await listCalls(database, 2)).toMatchObject([{ id: "day 3" }, { id: "day 2" }]);
});

test("records each used word once, whether or not its event arrived", async () => {
  const now = Date.now();
  const database = await createTestDatabase({ getTime: () => now });
  const reportedWord = buildUsedWord("reported", now);
  const call = buildCall({ usedWords: [reportedWord, buildUsedWord("missed", now)] });
  await recordCallReview(database, reportedWord);

  await saveCall(database, call);
  await saveCall(database, call);

  const summary = await getProgressSummary(database, SUBSCRIBER_SCOPE);
  expect(summary.recentDays.at(-1)?.reviewCount).toBe(2);
  expect(summary).toMatchObject({ usedWordCount: 2, callMinutes: 5 });
});
