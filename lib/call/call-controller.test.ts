import { buildNewCall, buildTranscript, buildTutorTurn } from "@/test/builders/call-events";
import { startLearnerTurn, startTestCall, startTutorTurn, waitForEchoDelay } from "@/test/call-fixture";
import { TEST_TOKEN } from "@/test/fakes/fake-server";

jest.useFakeTimers();

test("sends the token in the first frame and not in the URL", () => {
  const { socket } = startTestCall({ call: buildNewCall({ id: "call-id" }) });

  expect(socket.openConnection.mock.lastCall?.[0]).toBe("ws://localhost/calls/call-id/stream");
  expect(socket.listCommands()).toEqual([{ type: "authenticate", token: TEST_TOKEN }]);
});

describe("hands-free turns", () => {
  test("a final transcript closes the microphone", async () => {
    const call = await startLearnerTurn();

    await call.receiveEvents(buildTranscript("un café"));

    expect(call.getStatus()).toBe("thinking");
    expect(call.microphone.isCapturing()).toBe(false);
  });

  test("an empty final transcript starts the turn again", async () => {
    const call = await startLearnerTurn();

    await call.receiveEvents(buildTranscript(""));
    await waitForEchoDelay();

    expect(call.listCommandTypes()).toEqual(["start_turn", "pause_turn", "start_turn"]);
    expect(call.controller.state.getState().isRetry).toBe(true);
  });

  test("the tutor's silence prompt closes the microphone", async () => {
    const call = await startLearnerTurn();

    await call.receiveEvents(...buildTutorTurn({ text: "¿Sigue ahí?" }));

    expect(call.getStatus()).toBe("speaking");
    expect(call.microphone.isCapturing()).toBe(false);
  });

  test("openTurn interrupts the tutor", async () => {
    const call = await startTutorTurn();

    call.controller.openTurn();
    await waitForEchoDelay();

    expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
    expect(call.listCommandTypes()).toEqual(["start_turn"]);
  });

  test("openTurn does nothing while a reply is pending", async () => {
    const call = await startLearnerTurn();
    await call.receiveEvents(buildTranscript("un café"));

    call.controller.openTurn();

    expect(call.getStatus()).toBe("thinking");
  });

  test("submitSpokenTurn ends the turn", async () => {
    const call = await startLearnerTurn();

    call.controller.submitSpokenTurn();

    expect(call.listCommandTypes()).toContain("end_turn");
    expect(call.getStatus()).toBe("thinking");
  });

  test("submitSpokenTurn does nothing before the microphone has opened", async () => {
    const call = await startTutorTurn();
    call.controller.openTurn();

    call.controller.submitSpokenTurn();

    expect(call.listCommandTypes()).toEqual([]);
    expect(call.getStatus()).toBe("listening");
  });

  test.each(["isMuted", "isTyping"])("%s pauses the turn until it is cleared", async (control) => {
    const call = await startLearnerTurn();

    call.controller.setControls({ [control]: true });
    await waitForEchoDelay();
    expect(call.microphone.isCapturing()).toBe(false);

    call.controller.setControls({ [control]: false });
    await waitForEchoDelay();
    expect(call.listCommandTypes()).toEqual(["start_turn", "pause_turn", "start_turn"]);
  });

  test("muting does not interrupt the tutor", async () => {
    const call = await startTutorTurn();

    call.controller.setControls({ isMuted: true });

    expect(call.tutorPlayback.listOpenQueues()).toHaveLength(1);
  });
});

describe("manual turns", () => {
  test("the microphone opens only on request", async () => {
    const call = await startLearnerTurn({ isManual: true });
    expect(call.microphone.isCapturing()).toBe(false);

    call.controller.openTurn();
    await waitForEchoDelay();

    expect(call.socket.listCommands().at(-1)).toEqual({ type: "start_turn", sampleRate: 16_000, isManual: true });
  });

  test("unmuting does not reopen the microphone", async () => {
    const call = await startLearnerTurn({ isManual: true });
    call.controller.openTurn();
    call.controller.setControls({ isMuted: true });

    call.controller.setControls({ isMuted: false });

    expect(call.getStatus()).toBe("waiting");
  });
});

describe("typed turns", () => {
  test("a typed call never opens the microphone", async () => {
    const call = await startLearnerTurn({ call: buildNewCall({ inputMode: "text" }) });

    expect(call.getStatus()).toBe("typing");
    expect(call.microphone.startCapture).not.toHaveBeenCalled();
  });

  test("submitTypedTurn sends the text and interrupts the tutor", async () => {
    const call = await startTutorTurn();

    call.controller.submitTypedTurn("Un café");

    expect(call.socket.listCommands().at(-1)).toEqual({ type: "text_turn", text: "Un café" });
    expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
  });
});
