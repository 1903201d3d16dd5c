import { millisecondsInMinute } from "date-fns/constants";
import { uniq } from "es-toolkit";
import type { TFunction } from "i18next";

import { getDueStart, isDue } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";
import type { WidgetContent, WidgetTimeline } from "@/services/widget/widget-service";

/** A higher count is shown as "99+". */
export const MAX_DUE_COUNT = 99;
const REFRESH_INTERVAL_MS = 30 * millisecondsInMinute;
/** iOS renders every entry in advance, under a memory limit. After the last entry only the due count gets stale. */
const MAX_REFRESH_COUNT = 24;

/**
 * Returns the content for `now`, and for each later half hour in which a word becomes due.
 * `scheduledWords` is sorted by due time.
 */
export function buildWidgetTimeline(t: TFunction, scheduledWords: Word[], now: number): WidgetTimeline {
  const buildEntry = (startAt: number) => ({ startAt, content: buildDueContent(t, scheduledWords, startAt) });
  const refreshTimes = scheduledWords
    .filter(({ state }) => !isDue(state, now))
    .map(({ state }) => Math.ceil(getDueStart(state) / REFRESH_INTERVAL_MS) * REFRESH_INTERVAL_MS);
  return [buildEntry(now), ...uniq(refreshTimes).slice(0, MAX_REFRESH_COUNT).map(buildEntry)];
}

export function buildStatusTimeline(t: TFunction, kind: "locked" | "signedOut", now: number): WidgetTimeline {
  return [{ startAt: now, content: buildStatusContent(t, kind) }];
}

export function getContentAt(timeline: WidgetTimeline, time: number): WidgetContent {
  return (timeline.findLast(({ startAt }) => startAt <= time) ?? timeline[0]).content;
}

function buildDueContent(t: TFunction, scheduledWords: Word[], time: number): WidgetContent {
  const dueWords = scheduledWords.filter(({ state }) => isDue(state, time));
  const [word] = dueWords;
  if (!word) return buildStatusContent(t, "nothingDue");

  const caption =
    dueWords.length > MAX_DUE_COUNT
      ? t("widget.cappedDueCount", { maxCount: MAX_DUE_COUNT })
      : t("widget.dueCount", { count: dueWords.length });
  return { kind: "word", caption, title: word.term, subtitle: word.translation };
}

function buildStatusContent(t: TFunction, kind: Exclude<WidgetContent["kind"], "word">): WidgetContent {
  return { kind, caption: t("widget.appName"), title: t(`widget.${kind}.title`), subtitle: t(`widget.${kind}.hint`) };
}
