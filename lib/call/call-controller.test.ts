import { buildNewCall, buildTranscript, buildTutorTurn } from "@/test/builders/call-events";
import {
  PRONUNCIATION_DURATION_MS,
  startLearnerTurn,
  startTestCall,
  startTutorTurn,
  waitForEchoDelay,
} from "@/test/call-fixture";
import { TEST_TOKEN } from "@/test/fakes/fake-server";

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

  describe.each(["isMuted", "isTyping", "isLookingUp"])("%s", (control) => {
    test("closes the microphone when it is set", async () => {
      const call = await startLearnerTurn();

      call.controller.setControls({ [control]: true });
      await waitForEchoDelay();

      expect(call.microphone.isCapturing()).toBe(false);
    });

    test("resumes the turn when it is cleared", async () => {
      const call = await startLearnerTurn();
      call.controller.setControls({ [control]: true });

      call.controller.setControls({ [control]: false });
      await waitForEchoDelay();

      expect(call.listCommandTypes()).toEqual(["start_turn", "pause_turn", "start_turn"]);
    });
  });

  test("muting does not interrupt the tutor", async () => {
    const call = await startTutorTurn();

    call.controller.setControls({ isMuted: true });

    expect(call.tutorPlayback.listOpenQueues()).toHaveLength(1);
  });
});

describe("manual turns", () => {
  test("the microphone stays closed at the start of the turn", async () => {
    const call = await startLearnerTurn({ isManual: true });

    expect(call.microphone.isCapturing()).toBe(false);
  });

  test("the microphone opens on request", async () => {
    const call = await startLearnerTurn({ isManual: true });

    call.controller.openTurn();
    await waitForEchoDelay();

    expect(call.socket.listCommands().at(-1)).toEqual({ type: "start_turn", sampleRate: 16_000, isManual: true });
  });

  test.each([false, true])("the silence timeouts start with the turn (screen reader: %s)", async (isEnabled) => {
    const call = await startTutorTurn({ isManual: true });
    call.screenReader.isEnabled.setState(isEnabled);

    await call.finishPlayback();

    expect(call.socket.listCommands().at(-1)).toEqual({ type: "await_turn", hasExtendedTimeout: isEnabled });
  });

  test("typing stops the silence timeouts", async () => {
    const call = await startLearnerTurn({ isManual: true });

    call.controller.setControls({ isTyping: true });

    expect(call.listCommandTypes()).toEqual(["await_turn", "pause_turn"]);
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

describe("help", () => {
  test("simplifyLine closes the microphone and waits for the tutor", async () => {
    const call = await startLearnerTurn();

    call.controller.simplifyLine();

    expect(call.listCommandTypes()).toEqual(["start_turn", "pause_turn", "simplify_line"]);
    expect(call.getStatus()).toBe("thinking");
  });

  test("the microphone is closed while a hint plays", async () => {
    const call = await startLearnerTurn();

    call.controller.pronounceText("Un café, por favor.");
    await jest.advanceTimersByTimeAsync(PRONUNCIATION_DURATION_MS);

    expect(call.wordPlayer.play).toHaveBeenCalledWith({ text: "Un café, por favor.", lang: "es" });
    expect(call.microphone.isCapturing()).toBe(false);
  });

  test("the microphone opens after a hint has played", async () => {
    const call = await startLearnerTurn();

    call.controller.pronounceText("Un café, por favor.");
    await jest.advanceTimersByTimeAsync(PRONUNCIATION_DURATION_MS);
    await waitForEchoDelay();

    expect(call.microphone.isCapturing()).toBe(true);
  });

  test("a tutor line stops a hint that is playing", async () => {
    const call = await startLearnerTurn();
    call.controller.pronounceText("Un café, por favor.");

    await call.receiveEvents(...buildTutorTurn());

    expect(call.wordPlayer.stop).toHaveBeenCalled();
  });

  test("opening a hint is reported, and closing it is not", async () => {
    const call = await startTutorTurn();

    call.controller.toggleHint();
    call.controller.toggleHint();

    expect(call.listCommandTypes()).toEqual(["use_hint"]);
  });
});
