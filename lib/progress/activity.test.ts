import { saveCall } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import { recordReview, undoReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { buildCall } from "@/test/builders/history";
import { createTestDatabase } from "@/test/fakes/sqljs-database";
import { setTimeZone } from "@/test/time-zone";

import { getActivity } from "./activity";

let now: number;
let database: Database;

beforeEach(async () => {
  setTimeZone("Europe/Madrid");
  now = Date.parse("2026-06-02T12:00+02:00");
  database = await createTestDatabase({ getTime: () => now });
});

function recordReviewAt(time: string) {
  now = Date.parse(time);
  return recordReview(database, { wordId: "word", grade: GRADES.good, mechanic: "flip" });
}

test("counts a streak across a day of 25 hours", async () => {
  await recordReviewAt("2026-10-24T00:30+02:00");
  await recordReviewAt("2026-10-25T23:30+01:00");
  await recordReviewAt("2026-10-26T00:30+01:00");

  expect((await getActivity(database)).streak.currentDays).toBe(3);
});

test("keeps reviews on their own local dates after travel", async () => {
  await recordReviewAt("2026-06-01T08:00+02:00");
  await recordReviewAt("2026-06-02T22:00+02:00");

  setTimeZone("Asia/Tokyo");
  now = Date.parse("2026-06-03T08:00+09:00");

  expect((await getActivity(database)).recentDays.slice(-3)).toMatchObject([
    { localDate: "2026-06-01", reviewCount: 1 },
    { localDate: "2026-06-02", reviewCount: 1 },
    { localDate: "2026-06-03", reviewCount: 0 },
  ]);
});

test("lists 30 days that end today", async () => {
  const { recentDays } = await getActivity(database);

  expect(recentDays).toHaveLength(30);
  expect(recentDays.at(-1)?.localDate).toBe("2026-06-02");
});

test("does not count an undone review", async () => {
  await undoReview(database, await recordReviewAt("2026-06-02T12:00+02:00"));

  expect((await getActivity(database)).recentDays.at(-1)).toMatchObject({ reviewCount: 0, isActive: false });
});

test("counts a date with only a call", async () => {
  await saveCall(database, buildCall({ localDate: "2026-06-02" }));

  expect((await getActivity(database)).streak.currentDays).toBe(1);
});

test("does not count a call without a learner turn", async () => {
  await saveCall(database, buildCall({ localDate: "2026-06-02", turns: [] }));

  expect((await getActivity(database)).streak.currentDays).toBe(0);
});
