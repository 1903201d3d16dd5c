import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildTranscript } from "@/test/builders/call-events";
import { enterText, pressButton } from "@/test/render-app";
import { renderCall, toggleControl } from "@/test/render-call";

test("Speak now opens the microphone during the tutor's line", async () => {
  const { services } = await renderCall();

  await pressButton("Speak now");

  await waitFor(() => expect(services.microphone.isCapturing()).toBe(true));
});

test("I’m done submits the turn", async () => {
  const { services, finishPlayback } = await renderCall();
  await finishPlayback();
  await waitFor(() => expect(services.microphone.isCapturing()).toBe(true));

  await pressButton("I’m done");

  expect(screen.getByText("Luna is thinking")).toBeOnTheScreen();
});

describe("a typed turn on a stalled socket", () => {
  async function sendTypedTurn() {
    const app = await renderCall();
    await toggleControl("Type");
    await enterText("Your answer", "Un café");
    await pressButton("Send");
    return app;
  }

  test("is marked as unsent until the server acknowledges it", async () => {
    const { receiveEvents } = await sendTypedTurn();
    expect(screen.getByLabelText("Not sent: Un café")).toBeOnTheScreen();
    expect(await screen.findByText("Not sent yet. Check your connection.")).toBeOnTheScreen();

    await receiveEvents(buildTranscript("Un café"));

    expect(screen.queryByLabelText("Not sent: Un café")).toBeNull();
  });

  test("appears in the summary of the dropped call", async () => {
    const { services } = await sendTypedTurn();

    await act(async () => services.socket.closeConnection());

    expect(await screen.findByText("Not sent: Un café")).toBeOnTheScreen();
  });
});

test("the call continues by typing after the recognizer fails", async () => {
  const { receiveEvents, finishPlayback } = await renderCall();
  await finishPlayback();

  await receiveEvents({ type: "speech_unavailable" });

  expect(screen.getByText(/Keep going by typing/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your answer")).toBeOnTheScreen();
});

test("a muted learner is offered Unmute in their turn", async () => {
  const { finishPlayback } = await renderCall();
  await toggleControl("Mute");
  await finishPlayback();

  await pressButton("Unmute");

  expect(screen.getByRole("switch", { name: "Mute" })).not.toBeChecked();
  expect(screen.getByText("Listening")).toBeOnTheScreen();
});

test("an answer over 500 characters cannot be sent", async () => {
  await renderCall();
  await toggleControl("Type");

  await enterText("Your answer", "a".repeat(501));

  expect(screen.getByText("Use up to 500 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a draft survives a pause in the background", async () => {
  const { services } = await renderCall();
  await toggleControl("Type");
  await enterText("Your answer", "Quisiera un");

  await act(async () => services.lifecycle.isForeground.setState(false));
  await pressButton("Resume");

  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Quisiera un");
});

test("the transcript of a dropped call opens offline", async () => {
  const { services, receiveEvents } = await renderCall();
  await receiveEvents(buildTranscript("un café"));
  await act(async () => services.network.isOnline.setState(false));
  await screen.findByRole("heading", { name: "Call dropped" });

  await pressButton("Transcript");
  expect(await screen.findByLabelText("You: un café")).toBeOnTheScreen();
});

describe("Android's back button", () => {
  async function pressBackDuringCall() {
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    const { services } = await renderCall();
    await act(async () => void addBackListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));
    return services;
  }

  test("asks before it ends the call", async () => {
    const { socket } = await pressBackDuringCall();

    expect(screen.getByRole("heading", { name: "End this call?" })).toBeOnTheScreen();
    expect(socket.isOpen()).toBe(true);
  });

  test("ends the call after a confirmation", async () => {
    await pressBackDuringCall();

    await pressButton("End call");

    expect(await screen.findByRole("heading", { name: "A quiet call" })).toBeOnTheScreen();
  });
});
