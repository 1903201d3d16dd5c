import { screen, waitFor } from "@testing-library/react-native";

import type { Fact } from "@/lib/api/schema.gen";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { pressButton, renderApp } from "@/test/render-app";

async function renderMemorySheet() {
  const { services, openScreen } = await renderApp();
  let facts: Fact[] = [
    { kind: "job", value: { en: "nurse", es: "enfermera" } },
    { kind: "pet", value: { en: "dog", es: "perro" } },
  ];
  services.server.setHandler("GET /me/facts", () => ({ facts }));
  services.server.setHandler("DELETE /me/facts", (_, { searchParams }) => {
    facts = facts.filter(({ kind }) => searchParams.has("kind") && kind !== searchParams.get("kind"));
  });
  await openScreen("Tabs", { screen: "Settings" });
  await pressButton("What Luna remembers");
  return services;
}

test("forgets one fact and keeps the others", async () => {
  await renderMemorySheet();

  await pressButton("Forget nurse");

  await waitFor(() => expect(screen.queryByText("Nurse")).toBeNull());
  expect(screen.getByText("Dog")).toBeOnTheScreen();
});

test("forgets everything", async () => {
  await renderMemorySheet();

  await pressButton("Forget everything");

  expect(await screen.findByRole("heading", { name: "Nothing so far" })).toBeOnTheScreen();
});

test("a failed deletion is shown and keeps the fact", async () => {
  const { server } = await renderMemorySheet();
  server.setHandler("DELETE /me/facts", () => createErrorResponse(503, "service_unavailable"));

  await pressButton("Forget nurse");

  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  expect(screen.getByText("Nurse")).toBeOnTheScreen();
});
