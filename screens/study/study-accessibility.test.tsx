import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/test/render-app";
import { advanceTo, gradeFlipCard, renderStudy, submitTypedAnswer } from "@/test/render-study";
import { createTestServices, type TestServices } from "@/test/test-services";

const HEADER_LABELS = ["Close", "Undo last answer", "Turn sound off"];

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  services.screenReader.isEnabled.setState(true);
  await renderStudy({ services });
  await screen.findByRole("button", { name: "Show answer" });
});

function listAnnouncements(): string[] {
  return services.screenReader.announce.mock.calls.map(([message]) => message);
}

function listButtonLabels(): string[] {
  return screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
}

test("acceptance check 11: a screen reader reads every step of a session once", async () => {
  await advanceTo("summary");

  await screen.findByRole("button", { name: "Done" });
  expect(listAnnouncements()).toEqual([
    "Card 1 of 4. la maleta. Do you know what it means?",
    "la maleta means “suitcase”. Mi maleta pesa mucho.",
    "Card 2 of 4. Choose the translation. el equipaje",
    "Correct. el equipaje means “luggage”.",
    "Card 3 of 4. Type it in Spanish. year",
    "Correct. el año means “year”.",
    "Card 4 of 4. Listen and pick. Play the word",
    "Correct. el retraso means “delay”.",
    "Session complete. 4 of 4 correct.",
  ]);
});

test("acceptance check 11: the front of a flip card exposes only its own labelled controls", () => {
  expect(listButtonLabels()).toEqual([...HEADER_LABELS, "Play la maleta", "Show answer"]);
});

test("acceptance check 11: the back of a flip card exposes only its own labelled controls", async () => {
  await pressButton("Show answer");

  const gradeLabels = ["Again, 10 min", "Hard, 3 days", "Good, 6 days", "Easy, 8 days"];
  expect(listButtonLabels()).toEqual([...HEADER_LABELS, "Play la maleta", ...gradeLabels]);
});

test("the back of a card is absent before the flip", () => {
  expect(screen.queryByText(/suitcase|pesa mucho/, { includeHiddenElements: true })).toBeNull();
  expect(listAnnouncements().join()).not.toContain("suitcase");
});

test("the term is marked with its language", () => {
  expect(screen.getByText("la maleta")).toHaveProp("accessibilityLanguage", "es");
});

test("a wrong answer announces the verdict, the right answer and the next prompt once each", async () => {
  await gradeFlipCard(/^Good/);
  await screen.findByRole("button", { name: "delay" });
  services.screenReader.announce.mockClear();

  await pressButton("delay");
  await pressButton("Continue");

  expect(listAnnouncements()).toEqual([
    "Not quite. el equipaje means “luggage”.",
    "Card 3 of 5. Type it in Spanish. year",
  ]);
});

test("a missed accent is announced", async () => {
  await advanceTo("type");

  await submitTypedAnswer("ano");

  await screen.findByRole("heading", { name: "Almost" });
  expect(listAnnouncements().at(-1)).toBe("Almost. el año means “year”. Mind the ñ.");
});

test("word audio never starts by itself", async () => {
  await advanceTo("summary");

  expect(services.clipPlayer.playFile).not.toHaveBeenCalled();
  expect(services.speech.speak).not.toHaveBeenCalled();
});

test("requested word audio stops before the verdict is announced", async () => {
  await advanceTo("listen");
  const events: string[] = [];
  services.screenReader.announce.mockImplementation(() => events.push("announce"));
  services.clipPlayer.playFile.mockImplementation(async (_uri, signal) => {
    events.push("play");
    signal.addEventListener("abort", () => events.push("stop"));
  });
  await pressButton("Play the word");
  await waitFor(() => expect(events).toEqual(["play"]));

  await pressButton("year");

  await screen.findByRole("heading", { name: "Not quite" });
  expect(events).toEqual(["play", "stop", "announce"]);
});
