import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";
import { invariant } from "es-toolkit";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { ReviewState } from "@/lib/review/schedule-review";
import { serializeState } from "@/lib/sync/row-mappers";

import type { AppPage } from "./app-page";

export interface WordSeed {
  term: string;
  translation: string;
  example?: string;
  /** Overrides for the state of a due word. Without it the word is new. */
  state?: Partial<ReviewState>;
}

/** Stores a Spanish collection on the server. Its due words are studied in the order of `seeds`. Returns their IDs. */
export async function seedServerWords(
  api: ApiClient,
  seeds: readonly WordSeed[],
  title = "At the airport",
): Promise<string[]> {
  const yesterday = Date.now() - millisecondsInDay;
  const updatedAt = new Date(yesterday).toISOString();
  const collection = { id: randomUUID(), lang: "es", title, theme: "airport", updatedAt } as const;
  const words = seeds.map(({ term, translation, example }, index) => ({
    id: randomUUID(),
    collectionId: collection.id,
    term,
    translation,
    example,
    source: "manual" as const,
    createdAt: new Date(yesterday + index).toISOString(),
    updatedAt,
  }));
  const states = words.flatMap(({ id: wordId }, index) => {
    const overrides = seeds[index]?.state;
    const dueState = { stage: "review", ease: 2.5, intervalDays: 2.5, reps: 2, lapses: 0 } as const;
    const row = { ...dueState, wordId, dueAt: yesterday + index, updatedAt: yesterday };
    return overrides ? serializeState({ ...row, ...overrides }) : [];
  });

  await getBody(api.PUT("/collections", { body: { collections: [collection] } }));
  await getBody(api.PUT("/words", { body: { words } }));
  await getBody(api.POST("/reviews/sync", { body: { states, logs: [] } }));
  return words.map((word) => word.id);
}

/** Serves one recording as every word's audio, so that listen cards appear without a speech synthesis program. */
export async function stubWordAudio({ page }: AppPage) {
  await page.route("**/audio?*", (route) => route.fulfill({ path: "test/fixtures/speech/es-continuation.wav" }));
}

export async function dismissIntroductions(app: AppPage, wordCount: number) {
  for (let index = 0; index < wordCount; index++) await app.pressButton(app.t("study.teach.dismiss"));
}

export async function gradeFlipCard(app: AppPage, grade: "again" | "hard" | "good" | "easy" | "gotIt") {
  await app.pressButton(app.t("study.flip.showAnswer"));
  await app.pressButton(new RegExp(`^${app.t(`study.grades.${grade}`)}`));
}

export async function submitTypedAnswer(app: AppPage, text: string) {
  await app.enterText(app.t("study.type.answer"), text);
  await app.pressButton(app.t("study.type.check"));
}

/** Drags the card sideways by a fraction of the screen's width, and keeps the pointer down. */
export async function dragCard({ page }: AppPage, widthFraction: number) {
  const viewport = page.viewportSize();
  invariant(viewport, "the page has no viewport");
  const [x, y] = [viewport.width / 2, viewport.height / 4];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + widthFraction * viewport.width, y, { steps: 20 });
}
