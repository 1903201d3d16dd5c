import { act, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { Dimensions } from "react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getProgressPercent, GRADES } from "@/lib/review/schedule-review";
import { listWords } from "@/lib/words/word-queries";
import { pressButton } from "@/test/render-app";
import { gradeFlipCard, renderStudy } from "@/test/render-study";
import { listReviews } from "@/test/study-fixture";

async function swipeCard(widthFraction: number, endState: State = State.END) {
  const event = { translationX: widthFraction * Dimensions.get("window").width, velocityX: 0 };
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId("card-swipe"), [
      { state: State.BEGAN },
      { ...event, state: State.ACTIVE },
      { ...event, state: endState },
    ]),
  );
}

test("acceptance check 3: Good makes a new word due in one day, in the learning stage", async () => {
  const { database, collectionId } = await renderStudy({ words: [{ term: "la maleta" }] });
  await pressButton("Got it");

  await gradeFlipCard("Good, 1 day");

  await screen.findByRole("progressbar", { name: "Card 3 of 3" });
  const [word] = await listWords(database, collectionId);
  expect(word?.state.stage).toBe("learning");
  expect(word?.state.dueAt).toBeCloseTo(Date.now() + millisecondsInDay, -4);
});

test("acceptance check 4: Good masters a word with an interval of 20 days", async () => {
  const words = [{ term: "la maleta", state: { intervalDays: 20, ease: 2.5 } }];
  const { database, collectionId } = await renderStudy({ words });

  await gradeFlipCard("Good, 50 days");

  await screen.findByRole("button", { name: "Done" });
  const states = (await listWords(database, collectionId)).map((word) => word.state);
  expect(states).toMatchObject([{ stage: "mastered" }]);
  expect(states.map(getProgressPercent)).toEqual([100]);
});

test.each([
  ["Again, 10 min", GRADES.again],
  ["Hard, 3 days", GRADES.hard],
  ["Good, 6 days", GRADES.good],
  ["Easy, 8 days", GRADES.easy],
])("the button “%s” records its grade", async (label, grade) => {
  const { database } = await renderStudy();

  await gradeFlipCard(label);

  await screen.findByRole("progressbar", { name: /^Card 2/ });
  expect(await listReviews(database)).toEqual([{ term: "la maleta", grade, mechanic: "flip" }]);
});

test.each([
  ["right", 0.4, GRADES.good],
  ["left", -0.4, GRADES.again],
])("a swipe to the %s grades the card", async (_direction, widthFraction, grade) => {
  const { database } = await renderStudy();
  await pressButton("Show answer");

  await swipeCard(widthFraction);

  await screen.findByRole("progressbar", { name: /^Card 2/ });
  expect(await listReviews(database)).toMatchObject([{ grade }]);
});

test.each([
  ["short", 0.25, State.END],
  ["cancelled", 0.6, State.CANCELLED],
])("a %s swipe grades nothing", async (_description, widthFraction, endState) => {
  const { database } = await renderStudy();
  await pressButton("Show answer");

  await swipeCard(widthFraction, endState);

  expect(await listReviews(database)).toEqual([]);
});

test("a swipe before the flip reveals the answer and grades nothing", async () => {
  const { database } = await renderStudy();
  await screen.findByRole("button", { name: "Show answer" });

  await swipeCard(0.6);

  expect(await screen.findByText("suitcase")).toBeOnTheScreen();
  expect(await listReviews(database)).toEqual([]);
});

test("the flip shows the translation with a light haptic", async () => {
  const { services } = await renderStudy();

  await pressButton("Show answer");

  expect(screen.getByText("suitcase")).toBeOnTheScreen();
  expect(services.haptics.play.mock.calls).toEqual([["light"]]);
});

test("the flip plays the term", async () => {
  const { account } = await renderStudy();
  const playWord = jest.spyOn(account.wordPlayer, "play");

  await pressButton("Show answer");

  expect(playWord.mock.calls).toEqual([[{ text: "la maleta", lang: "es" }]]);
});

test("the flip is silent with the sound turned off", async () => {
  const { account } = await renderStudy();
  const playWord = jest.spyOn(account.wordPlayer, "play");

  await pressButton("Turn sound off");
  await pressButton("Show answer");

  expect(playWord).not.toHaveBeenCalled();
});
