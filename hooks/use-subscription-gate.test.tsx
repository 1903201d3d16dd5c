import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/render-app";
import { renderOwnCollection } from "@/test/render-collection";
import { createTestServices } from "@/test/test-services";

test.each([
  ["Add word", "You’ve added your 3 free words."],
  ["Import", "Importing words needs a plan."],
])("the Paywall says why %s opened it", async (buttonName, expectedReason) => {
  const words = [{ term: "uno" }, { term: "dos" }, { term: "tres" }];
  await renderOwnCollection(words, createTestServices({ entitlement: { status: "none" } }));

  await pressButton(buttonName);

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});
