import { endReasonValues } from "@/lib/api/schema.gen";
import { buildTutorTurn } from "@/test/builders/call-events";
import { startLearnerTurn, startTutorTurn, waitForEchoDelay, type TestCall } from "@/test/call-fixture";

import { OPEN_TURN_TIMEOUT_MS } from "./call-controller";

const endings: { cause: string; outcome: string; endCall: (call: TestCall) => unknown }[] = [
  { cause: "endCall", outcome: "user_ended", endCall: (call) => call.controller.endCall() },
  { cause: "a closed socket", outcome: "dropped", endCall: (call) => call.socket.closeConnection() },
  { cause: "going offline", outcome: "dropped", endCall: (call) => call.network.isOnline.setState(false) },
  { cause: "a server timeout", outcome: "dropped", endCall: () => jest.advanceTimersByTime(OPEN_TURN_TIMEOUT_MS) },
  ...endReasonValues.map((reason) => ({
    cause: `the reason ${reason}`,
    outcome: reason,
    endCall: (call: TestCall) => call.socket.emitEvents({ type: "ended", reason }),
  })),
];

describe.each(endings)("a call that ends by $cause", ({ outcome, endCall }) => {
  test("releases the microphone, the socket and the screen", async () => {
    const call = await startLearnerTurn();
    const listResourceStates = () => [call.microphone.isCapturing(), call.socket.isOpen(), call.keepAwake.isLocked()];
    expect(listResourceStates()).toEqual([true, true, true]);

    endCall(call);
    await waitForEchoDelay();

    expect(listResourceStates()).toEqual([false, false, false]);
  });

  test(`reports the outcome ${outcome} once`, async () => {
    const call = await startLearnerTurn();

    endCall(call);
    await waitForEchoDelay();
    call.controller.endCall();

    expect(call.onEnd.mock.calls).toMatchObject([[{ outcome }]]);
  });
});

describe("after the server has closed the socket during the tutor's last line", () => {
  async function startLastLine() {
    const call = await startLearnerTurn();
    await call.receiveEvents(...buildTutorTurn({ text: "¡Hasta pronto!" }), { type: "ended", reason: "time_limit" });
    call.socket.closeConnection();
    return call;
  }

  test("the line keeps playing", async () => {
    const call = await startLastLine();

    expect(call.getStatus()).toBe("speaking");
  });

  test("the call ends with the line", async () => {
    const call = await startLastLine();

    await call.finishPlayback();

    expect(call.onEnd.mock.calls).toMatchObject([[{ outcome: "time_limit" }]]);
    expect(call.microphone.isCapturing()).toBe(false);
  });
});

test("endCall stops the tutor's audio", async () => {
  const call = await startTutorTurn();

  call.controller.endCall();

  expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
});

test("a tutor line that arrives after endCall is not played", async () => {
  const call = await startLearnerTurn();
  call.controller.endCall();

  await call.receiveEvents(...buildTutorTurn());

  expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
});
