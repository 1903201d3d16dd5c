import { getDocumentAsync } from "expo-document-picker";

import { deviceDocumentPicker } from "./device-document-picker";

const mockReadBytes = jest.fn();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 42, bytes: mockReadBytes })) }));

test("returns the name and size of the picked file without reading it", async () => {
  const asset = { name: "words.csv", uri: "file:///cache/1.csv", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceDocumentPicker.pickTextFile()).toMatchObject({ name: "words.csv", byteCount: 42 });
  expect(mockReadBytes).not.toHaveBeenCalled();
});

test("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickTextFile()).toBeNull();
});
