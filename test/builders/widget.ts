import type { WidgetTimeline } from "@/services/widget/widget-service";

/** Builds a timeline that shows "Nothing due." until `dueAt`, and "la maleta" from then on. */
export function buildTimeline(dueAt: number): WidgetTimeline {
  return [
    { startAt: 0, content: { kind: "nothingDue", caption: "Dilo", title: "Nothing due.", subtitle: "All caught up" } },
    { startAt: dueAt, content: { kind: "word", caption: "1 due", title: "la maleta", subtitle: "suitcase" } },
  ];
}
