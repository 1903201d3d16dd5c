import { File } from "expo-file-system";

import { deviceFiles } from "./device-files";

// jest-expo replaces the native module with expo-file-system's own in-memory file system.
const content = new Uint8Array([1, 2, 3]);

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceFiles.deleteDirectory("audio");
});

test("a written file is found by its relative path", async () => {
  const uri = await deviceFiles.writeFile("audio/user/word.wav", content);

  expect(await deviceFiles.getFileUri("audio/user/word.wav")).toBe(uri);
  expect(await new File(uri).bytes()).toEqual(content);
});

test("a second write replaces the file", async () => {
  await deviceFiles.writeFile("audio/word.wav", content);

  await deviceFiles.writeFile("audio/word.wav", new Uint8Array(5));

  expect(await deviceFiles.listFiles("audio")).toEqual([{ name: "word.wav", byteCount: 5 }]);
});

test("a write that fails halfway leaves no file", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function writePartially(this: File) {
    this.write(content.slice(0, 1));
    throw new Error("No space left on device");
  });

  await expect(deviceFiles.writeFile("audio/word.wav", content)).rejects.toThrow("No space left");

  expect(await deviceFiles.getFileUri("audio/word.wav")).toBeNull();
});

test("a missing directory has no files", async () => {
  expect(await deviceFiles.listFiles("audio")).toEqual([]);
});

test("deleting a missing file succeeds", async () => {
  await expect(deviceFiles.deleteFile("audio/missing.wav")).resolves.toBeUndefined();
});

test("deleting a directory deletes its files", async () => {
  await deviceFiles.writeFile("audio/user/word.wav", content);

  await deviceFiles.deleteDirectory("audio/user");

  expect(await deviceFiles.getFileUri("audio/user/word.wav")).toBeNull();
});
