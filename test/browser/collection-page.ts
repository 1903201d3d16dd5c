import type { Level } from "@/lib/api/schema.gen";

import type { AppPage } from "./app-page";
import { seedServerWords } from "./study-page";
import { createTestUser } from "./test-user";

/** Signs in as a new subscriber and opens their only own collection. Returns the account's API client. */
export async function openOwnCollection(app: AppPage, seeds: Parameters<typeof seedServerWords>[1], title = "Travel") {
  const user = await createTestUser();
  await seedServerWords(user.api, seeds, title);
  await app.signIn(user);
  await app.openTab("collections");
  await app.pressRow(`${title},`);
  return user.api;
}

/** Lists the themes of `level` on the open Collections tab. */
export async function selectLevel(app: AppPage, level: Level) {
  await app.pressControl(app.page.getByRole("radio", { name: level }));
}

export async function chooseImportFile(app: AppPage, name: string, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressRow(app.t("importWords.chooseFile"));
  await (await fileChooser).setFiles({ name, buffer, mimeType: "text/csv" });
}
