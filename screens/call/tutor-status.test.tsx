import { act, screen } from "@testing-library/react-native";

import { REPLY_TIMEOUT_MS } from "@/lib/call/call-controller";
import { buildTutorTurn } from "@/test/builders/call-events";
import { pressButton } from "@/test/render-app";
import { renderCall } from "@/test/render-call";

async function renderCallWithLateReply() {
  const call = await renderCall();
  await pressButton("I’m lost");
  await act(() => jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS / 2));
  return call;
}

test("a late reply is shown as a slow connection", async () => {
  await renderCallWithLateReply();

  expect(screen.getByText("Slow connection…")).toBeOnTheScreen();
});

test("the reply ends the warning", async () => {
  const { receiveEvents } = await renderCallWithLateReply();

  await receiveEvents(...buildTutorTurn());

  expect(screen.getByText("Luna is speaking")).toBeOnTheScreen();
});
