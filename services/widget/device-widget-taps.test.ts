import * as Linking from "expo-linking";

import { subscribeToTaps } from "./device-widget-taps";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const listener = jest.fn();
const emitUrl = (url: string) => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

beforeEach(() => jest.resetAllMocks());

test("the URL that launched the app is reported and cleared", () => {
  jest.mocked(Linking.getLinkingURL).mockReturnValue("dilo://widget");

  subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Linking.clearInitialURL).toHaveBeenCalled();
});

test("only the widget's URL counts as a tap", () => {
  subscribeToTaps(listener);

  emitUrl("dilo://other");
  emitUrl("dilo://widget");

  expect(listener).toHaveBeenCalledTimes(1);
});
