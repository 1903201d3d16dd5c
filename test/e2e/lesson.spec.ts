import { expect } from "@playwright/test";
import { sortBy } from "es-toolkit";

import { getBody } from "@/lib/api/api-client";
import { test } from "@/test/browser/app-page";
import { openOwnCollection } from "@/test/browser/collection-page";
import { dismissIntroductions, submitTypedAnswer } from "@/test/browser/study-page";

const NEW_WORDS = [
  { term: "hola", translation: "hello" },
  { term: "la llave", translation: "key" },
  { term: "la cama", translation: "bed", example: "Hay dos camas." },
];

test("an offline lesson teaches its words, and only their first answers sync", async ({ app, page, context }) => {
  const api = await openOwnCollection(app, NEW_WORDS);
  const listServerMechanics = async () => {
    const { logs } = await getBody(api.GET("/reviews/logs"));
    return sortBy(logs, [(log) => Date.parse(log.at)]).map((log) => log.mechanic);
  };
  await expect(app.getButton("Study")).toBeVisible();
  await context.setOffline(true);

  await app.pressButton("Study");
  await app.pressButton("I already know this");
  await expect(page.getByRole("progressbar", { name: "Card 1 of 6" })).toBeVisible();
  await dismissIntroductions(app, 2);
  for (const option of ["key", "cama"]) {
    await app.pressButton(option);
    await app.pressButton("Continue");
  }
  for (const text of ["llave", "la cama"]) {
    await submitTypedAnswer(app, text);
    await app.pressButton("Continue");
  }
  await expect(page.getByText("You studied 2 words. You already knew 1 word.")).toBeVisible();
  await context.setOffline(false);

  await expect.poll(listServerMechanics).toEqual(["known", "choice", "cloze"]);
});
