import { readFileSync } from "node:fs";
import path from "node:path";

/** Returns the rows of a tab-separated fixture that the server's tests also read. */
export function readTermFixture(name: string): string[][] {
  const content = readFileSync(path.join(__dirname, "../server/internal/term/testdata", name), "utf8");
  const [, ...lines] = content.trim().split("\n");
  return lines.map((line) => line.split("\t"));
}
