import { iosWidget } from "@/widgets/ios-widget";
import { WIDGET_URL, widgetColors } from "@/widgets/widget-config";

import { subscribeToTaps } from "./device-widget-taps";
import type { WidgetService } from "./widget-service";

/** The iOS adapter. An Android bundle contains device-widget.android.ts instead. */
export function createDeviceWidget(): WidgetService {
  return {
    async setTimeline(timeline) {
      iosWidget.updateTimeline(
        timeline.map(({ startAt, content }) => ({
          date: new Date(startAt),
          props: { content, colors: widgetColors, url: WIDGET_URL },
        })),
      );
    },
    subscribeToTaps,
  };
}
