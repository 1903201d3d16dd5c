import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Touchable, type TouchableProps } from "./touchable";

let timestamp = 0;

beforeEach(() => {
  timestamp += 10_000;
});

function renderControls(firstProps: Partial<TouchableProps> = {}) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable accessibilityLabel="First" onPress={onPress} {...firstProps} />
      <Touchable accessibilityLabel="Second" onPress={onPress} />
    </>,
  );
  return onPress;
}

function tapButton(name: string, { delayMs = 0, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX, pageY: 500, timestamp } });
}

test.each(["First", "Second"])("a double tap that ends on %s is one press", (name) => {
  const onPress = renderControls();

  tapButton("First");
  tapButton(name, { delayMs: 300, pageX: 110 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ["at the same point after the timeout", { delayMs: 400 }],
  ["on a neighboring control at once", { pageX: 144 }],
])("a tap %s is a second press", (_description, options) => {
  const onPress = renderControls();

  tapButton("First");
  tapButton("Second", options);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test("an ignored tap does not extend the timeout", () => {
  const onPress = renderControls();

  for (const delayMs of [0, 250, 250]) tapButton("First", { delayMs });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a repeatable control takes both taps", () => {
  const onPress = renderControls({ isRepeatable: true });

  tapButton("First");
  tapButton("First", { delayMs: 120 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a control ignores presses while its action is pending", () => {
  const onPress = renderControls().mockReturnValue(new Promise(() => {}));

  tapButton("First");
  tapButton("First", { delayMs: 2000 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a control takes presses again after its action has settled", async () => {
  const onPress = renderControls().mockResolvedValue(undefined);
  await act(async () => tapButton("First"));

  tapButton("First", { delayMs: 2000 });

  expect(onPress).toHaveBeenCalledTimes(2);
});
