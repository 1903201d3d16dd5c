import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { GRADES } from "@/lib/review/schedule-review";
import { enterText, pressButton } from "@/test/render-app";
import { advanceTo, gradeFlipCard, renderStudy, submitTypedAnswer } from "@/test/render-study";
import { listReviews } from "@/test/study-fixture";
import { createTestServices } from "@/test/test-services";

let study: Awaited<ReturnType<typeof renderStudy>>;

async function getLastReview() {
  return (await listReviews(study.database)).at(-1);
}

describe("choose the translation", () => {
  beforeEach(async () => {
    study = await renderStudy();
    await advanceTo("choice");
  });

  test("the right option is Good", async () => {
    await pressButton("luggage");

    expect(await screen.findByRole("heading", { name: "Correct" })).toBeOnTheScreen();
    expect(screen.getByText("It’s due again in 6 days.")).toBeOnTheScreen();
    expect(study.services.haptics.play).toHaveBeenLastCalledWith("success");
    expect(await getLastReview()).toEqual({ term: "el equipaje", grade: GRADES.good, mechanic: "choice" });
  });

  test("a wrong option is Again, and the right one is marked", async () => {
    await pressButton("delay");

    expect(await screen.findByRole("button", { name: "delay, your answer, wrong" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "luggage, right answer" })).toBeDisabled();
    expect(study.services.haptics.play).toHaveBeenLastCalledWith("error");
    expect(await getLastReview()).toMatchObject({ grade: GRADES.again });
  });

  test("Undo allows another option", async () => {
    await pressButton("delay");

    await pressButton("Undo");
    await pressButton("luggage");

    await screen.findByRole("heading", { name: "Correct" });
    expect(await listReviews(study.database)).toMatchObject([{ grade: GRADES.good }, { grade: GRADES.good }]);
  });
});

describe("type the word", () => {
  beforeEach(async () => {
    study = await renderStudy();
    await advanceTo("type");
  });

  test("the keyboard neither corrects nor suggests", async () => {
    const { props } = await screen.findByLabelText("Your answer");

    expect(props).toMatchObject({ autoCorrect: false, spellCheck: false, autoComplete: "off", autoCapitalize: "none" });
  });

  test("“ano” for “año” is Hard, and the ñ is pointed out", async () => {
    await submitTypedAnswer("ano");

    expect(await screen.findByText("Mind the ñ.")).toBeOnTheScreen();
    expect(await getLastReview()).toEqual({ term: "el año", grade: GRADES.hard, mechanic: "type" });
  });

  test("accent keys insert at the cursor and replace the selection", async () => {
    await enterText("Your answer", "el ano");
    const input = screen.getByLabelText("Your answer");
    fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: 4, end: 5 } } });

    await pressButton("ñ");
    await pressButton("í");

    expect(input).toHaveDisplayValue("el añío");
  });

  test("the return key submits the answer", async () => {
    await userEvent.type(await screen.findByLabelText("Your answer"), "año", { submitEditing: true });

    expect(await screen.findByRole("heading", { name: "Correct" })).toBeOnTheScreen();
  });

  test("a blank answer cannot be submitted", async () => {
    await userEvent.type(await screen.findByLabelText("Your answer"), " ", { submitEditing: true });

    expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
    expect(await getLastReview()).toMatchObject({ mechanic: "choice" });
  });

  test("“I don’t know” shows the term and is Again", async () => {
    await pressButton("I don’t know");

    expect(await screen.findByText("el año means “year”.")).toBeOnTheScreen();
    expect(await getLastReview()).toEqual({ term: "el año", grade: GRADES.again, mechanic: "type" });
  });

  test("“I was right” turns a wrong answer into one Good review without practice", async () => {
    await submitTypedAnswer("la anualidad");

    await pressButton("I was right");

    await screen.findByRole("heading", { name: "Counted as right" });
    expect(screen.getByRole("progressbar", { name: "Card 3 of 4" })).toBeOnTheScreen();
    expect((await listReviews(study.database)).slice(2)).toEqual([
      { term: "el año", grade: GRADES.good, mechanic: "type" },
    ]);
  });

  test("Undo after “I was right” leaves no review", async () => {
    await submitTypedAnswer("la anualidad");
    await pressButton("I was right");
    await screen.findByRole("heading", { name: "Counted as right" });

    await pressButton("Undo");

    await screen.findByRole("button", { name: "Check" });
    expect(await getLastReview()).toMatchObject({ mechanic: "choice" });
  });

  test("Undo restores the typed text", async () => {
    await submitTypedAnswer("el añ");

    await pressButton("Undo");

    expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("el añ");
  });
});

test("an English word has no accent keys", async () => {
  const words = ["milk", "sugar"].map((term) => ({ term, state: {} }));
  await renderStudy({ words, services: createTestServices({ user: { targetLang: "en" } }) });

  await gradeFlipCard(/^Good/);

  expect(await screen.findByRole("heading", { name: "Type it in English" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "ñ" })).toBeNull();
});

describe("listen and pick", () => {
  beforeEach(async () => {
    study = await renderStudy();
    jest.spyOn(study.account.wordPlayer, "play");
    await advanceTo("listen");
    await screen.findByRole("heading", { name: "Listen and pick" });
  });

  test("plays the term without showing it", () => {
    expect(study.account.wordPlayer.play).toHaveBeenLastCalledWith({ text: "el retraso", lang: "es" });
    expect(screen.queryByText(/retraso/)).toBeNull();
    expect(screen.queryByLabelText(/retraso/)).toBeNull();
  });

  test("the right option is Good", async () => {
    await pressButton("delay");

    expect(await screen.findByText("el retraso means “delay”.")).toBeOnTheScreen();
    expect(await getLastReview()).toEqual({ term: "el retraso", grade: GRADES.good, mechanic: "listen" });
  });

  test("“Can’t listen now” asks for the same word without audio or penalty", async () => {
    await pressButton("Can’t listen now");

    expect(await screen.findByText("el retraso")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Turn sound on" })).toBeOnTheScreen();
    expect(await getLastReview()).toMatchObject({ term: "el año" });
  });
});
