import { randomUUID } from "node:crypto";

import type { ApiClient } from "@/lib/api/api-client";
import { formatLocalDate } from "@/lib/review/local-date";
import { GRADES, NEW_REVIEW_STATE, scheduleReview } from "@/lib/review/schedule-review";
import { serializeState } from "@/lib/sync/row-mappers";

import { LONGEST_TITLE } from "./word-seeds";

/** Stores a collection with one word that was graded Easy at `reviewedAt`. */
export async function seedReviewedWord(api: ApiClient, reviewedAt: Date): Promise<void> {
  const time = reviewedAt.toISOString();
  const collection = { id: randomUUID(), lang: "es", title: LONGEST_TITLE, theme: "custom", updatedAt: time } as const;
  const word = { id: randomUUID(), term: "el vuelo", translation: "flight", createdAt: time, updatedAt: time };
  const state = scheduleReview(NEW_REVIEW_STATE, GRADES.easy, reviewedAt.getTime());
  const log = { id: randomUUID(), wordId: word.id, at: time, localDate: formatLocalDate(reviewedAt) };

  await api.PUT("/collections", { body: { collections: [collection] } });
  await api.PUT("/words", { body: { words: [{ ...word, collectionId: collection.id, source: "manual" }] } });
  await api.POST("/reviews/sync", {
    body: {
      states: [serializeState({ ...state, wordId: word.id, updatedAt: reviewedAt.getTime() })],
      logs: [{ ...log, grade: GRADES.easy, mechanic: "flip" }],
    },
  });
}
