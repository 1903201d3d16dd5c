import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { buildTimeline } from "@/test/builders/widget";

import { createDeviceWidget } from "./device-widget.android";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-android-widget", () => ({
  FlexWidget: "FlexWidget",
  TextWidget: "TextWidget",
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

/** Starts the entry point without a screen, as Android does every 30 minutes, and returns the widget's label. */
async function runPeriodicUpdate(): Promise<string> {
  createDeviceWidget();
  const renderWidget = jest.fn();
  await jest.mocked(registerWidgetTaskHandler).mock.lastCall?.[0]({ renderWidget } as never);
  return renderWidget.mock.lastCall[0].props.accessibilityLabel;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  await AsyncStorage.clear();
});

test("a new timeline redraws the widget", async () => {
  await createDeviceWidget().setTimeline(buildTimeline(1000));

  expect(requestWidgetUpdate).toHaveBeenCalledWith(expect.objectContaining({ widgetName: "DueWord" }));
});

test("a periodic update draws the stored entry of the current time", async () => {
  await createDeviceWidget().setTimeline(buildTimeline(1000));

  jest.setSystemTime(1000);

  expect(await runPeriodicUpdate()).toBe("1 due, la maleta, suitcase");
});

test("a widget that is added before the first launch asks to sign in", async () => {
  expect(await runPeriodicUpdate()).toContain("Sign in to start");
});
