import { range } from "es-toolkit";

import { createI18n } from "@/lib/i18n/create-i18n";
import { AGAIN_STATE, buildDueState, buildWord } from "@/test/builders/words";
import { setTimeZone } from "@/test/time-zone";

import { buildWidgetTimeline, getContentAt } from "./widget-timeline";

const { t } = createI18n("en");
const parseUtcTime = (time: string) => Date.parse(`2026-06-01T${time}Z`);
const now = parseUtcTime("12:00");

function buildWordDueAt(time: string, term = "la maleta") {
  return buildWord({ term, state: { ...AGAIN_STATE, dueAt: parseUtcTime(time) } });
}

test("shows the first due word, its translation and the due count", () => {
  const timeline = buildWidgetTimeline(t, [buildWordDueAt("08:00"), buildWordDueAt("09:00", "el vuelo")], now);

  expect(getContentAt(timeline, now)).toEqual({
    kind: "word",
    caption: "2 due",
    title: "la maleta",
    subtitle: "suitcase",
  });
});

test("shows “Nothing due.” before the first word is due", () => {
  const timeline = buildWidgetTimeline(t, [buildWordDueAt("13:10")], now);

  expect(getContentAt(timeline, parseUtcTime("13:09")).title).toBe("Nothing due.");
});

test("shows a word from the half hour after it becomes due", () => {
  const timeline = buildWidgetTimeline(t, [buildWordDueAt("13:10")], now);

  expect(getContentAt(timeline, parseUtcTime("13:30")).title).toBe("la maleta");
});

test("shows a word with an interval of a day or more from 04:00 on its due date", () => {
  setTimeZone("UTC");
  const word = buildWord({ state: buildDueState({ dueAt: Date.parse("2026-06-02T21:00Z") }) });

  const timeline = buildWidgetTimeline(t, [word], now);

  expect(timeline[1]).toMatchObject({ startAt: Date.parse("2026-06-02T04:00Z"), content: { title: "la maleta" } });
});

test("words that become due in the same half hour share one entry", () => {
  const timeline = buildWidgetTimeline(t, [buildWordDueAt("13:10"), buildWordDueAt("13:20")], now);

  expect(timeline.map(({ startAt }) => startAt)).toEqual([now, parseUtcTime("13:30")]);
});

test("caps the due count", () => {
  const timeline = buildWidgetTimeline(
    t,
    range(100).map(() => buildWordDueAt("08:00")),
    now,
  );

  expect(getContentAt(timeline, now).caption).toBe("99+ due");
});
