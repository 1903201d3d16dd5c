import { buildTimeline } from "@/test/builders/widget";
import { iosWidget } from "@/widgets/ios-widget";

import { createDeviceWidget } from "./device-widget";

jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));

test("passes each entry to WidgetKit with its date, content and link", async () => {
  await createDeviceWidget().setTimeline(buildTimeline(1000));

  expect(jest.mocked(iosWidget.updateTimeline).mock.lastCall?.[0]).toMatchObject([
    { date: new Date(0), props: { content: { title: "Nothing due." }, url: "dilo://widget" } },
    { date: new Date(1000), props: { content: { title: "la maleta" }, url: "dilo://widget" } },
  ]);
});
