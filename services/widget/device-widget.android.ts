import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { createI18n } from "@/lib/i18n/create-i18n";
import { buildStatusTimeline, getContentAt } from "@/lib/widget/widget-timeline";
import { renderAndroidWidget } from "@/widgets/android-widget";
import { WIDGET_NAME } from "@/widgets/widget-config";

import { subscribeToTaps } from "./device-widget-taps";
import type { WidgetService, WidgetTimeline } from "./widget-service";

const STORAGE_KEY = "widgetTimeline";

/**
 * Android has no timelines. It runs the entry point without a screen every 30 minutes, and the task handler draws the
 * current entry of the stored timeline. So the entry point must call this function before it renders anything.
 */
export function createDeviceWidget(): WidgetService {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(renderCurrentEntry(await loadTimeline())));
  return {
    async setTimeline(timeline) {
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderCurrentEntry(timeline) });
    },
    subscribeToTaps,
  };
}

async function loadTimeline(): Promise<WidgetTimeline> {
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedJson) return JSON.parse(storedJson) as WidgetTimeline;
  // The widget was added before the first launch.
  return buildStatusTimeline(createI18n(getLocales()[0].languageTag).t, "signedOut", Date.now());
}

function renderCurrentEntry(timeline: WidgetTimeline) {
  return renderAndroidWidget(getContentAt(timeline, Date.now()));
}
