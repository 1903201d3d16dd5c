import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createDeviceDatabaseService } from "./device-database";

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn(), prepareAsync: async () => mockStatement })),
  deleteDatabaseAsync: jest.fn(),
}));

const service = createDeviceDatabaseService();

beforeEach(() => {
  jest.clearAllMocks();
});

test("opens and deletes a separate file for each account", async () => {
  await service.openConnection("first");
  await service.openConnection("second");
  await service.deleteDatabase("first");

  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([["dilo-first.db"], ["dilo-second.db"]]);
  expect(jest.mocked(deleteDatabaseAsync).mock.calls).toEqual([["dilo-first.db"]]);
});

test("reads the rows before it finalizes the statement", async () => {
  const getAllAsync = async () => [[mockStatement.finalizeAsync.mock.calls.length]];
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync });
  const connection = await service.openConnection("user");

  expect(await connection.executeQuery("select ?", [0])).toEqual([[0]]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("finalizes a statement that fails", async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error("disk is full"));
  const connection = await service.openConnection("user");

  await expect(connection.executeQuery("select 1", [])).rejects.toThrow("disk is full");
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
