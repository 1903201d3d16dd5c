import { createStore } from "zustand/vanilla";

import { getContentAt } from "@/lib/widget/widget-timeline";
import type { WidgetContent, WidgetService, WidgetTimeline } from "@/services/widget/widget-service";

import { createTapEmitter } from "../tap-emitter";

export type FakeWidget = ReturnType<typeof createFakeWidget>;

/** Records the timeline in `state` instead of showing a widget. */
export function createFakeWidget() {
  const { emitTap, subscribeToTaps } = createTapEmitter();
  const state = createStore<{ timeline: WidgetTimeline | null }>(() => ({ timeline: null }));

  /** Returns what a widget would show now. */
  function getContent(): WidgetContent | null {
    const { timeline } = state.getState();
    return timeline && getContentAt(timeline, Date.now());
  }

  const service: WidgetService = { setTimeline: async (timeline) => state.setState({ timeline }), subscribeToTaps };
  return { ...service, state, getContent, emitTap };
}
