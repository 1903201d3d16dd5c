import { TextDecoder as ExpoTextDecoder } from "expo/src/winter/TextDecoder";

import { buildPickedFile } from "@/test/fakes/fake-document-picker";

import { MAX_FILE_BYTE_COUNT, readImportFile } from "./read-import-file";

const text = "el andén,platform\nel niño,child\n";

test("these tests run with the TextDecoder that Expo installs on Hermes", () => {
  expect(TextDecoder).toBe(ExpoTextDecoder);
});

test("decodes UTF-8 without its byte order mark", async () => {
  expect(await readImportFile(buildPickedFile(`\ufeff${text}`))).toBe(text);
});

test("accepts a file of exactly 1 MB", async () => {
  const file = buildPickedFile("ñ".repeat(MAX_FILE_BYTE_COUNT / 2));

  expect(await readImportFile(file)).toHaveLength(MAX_FILE_BYTE_COUNT / 2);
});

test("refuses a file over 1 MB before reading it", async () => {
  const file = buildPickedFile("a".repeat(MAX_FILE_BYTE_COUNT + 1));

  await expect(readImportFile(file)).rejects.toMatchObject({ code: "file_too_large" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ["an empty file", "file_empty", ""],
  ["a file of blank lines", "file_empty", "\ufeff \r\n\r\n"],
  ["an .xlsx or .apkg archive", "file_not_utf8", Buffer.from("504b030414000600ff", "hex")],
  ["a PDF document", "file_not_utf8", Buffer.from("%PDF-1.7\n%âãÏÓ", "latin1")],
  ["Latin-1 text", "file_not_utf8", Buffer.from(text, "latin1")],
  ["Latin-1 text whose only accent is its last byte", "file_not_utf8", Buffer.from("tea,té", "latin1")],
  ["UTF-16 text", "file_not_utf8", Buffer.from(`\ufeff${text}`, "utf16le")],
  ["UTF-16 text without a byte order mark", "file_not_utf8", Buffer.from("el sol,sun", "utf16le")],
])("refuses %s with %s", async (_, code, content) => {
  await expect(readImportFile(buildPickedFile(content))).rejects.toMatchObject({ code });
});
