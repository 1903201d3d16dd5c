import { shareAsync } from "expo-sharing";

import { deviceSharing } from "./device-sharing";

const mockWrite = jest.fn();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory: string, name: string) => ({ uri: `${directory}/${name}`, write: mockWrite })),
}));

test("shares a copy of the text in the cache directory", async () => {
  await deviceSharing.shareCsvFile({ name: "Travel.csv", text: "el vuelo,flight" });

  expect(mockWrite).toHaveBeenCalledWith("el vuelo,flight");
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/Travel.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});
