import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseService } from "./database-service";
import { createDeviceDatabaseService } from "./device-database";

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockHandle = { execAsync: jest.fn(), closeAsync: jest.fn(), prepareAsync: async () => mockStatement };

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => mockHandle),
  deleteDatabaseAsync: jest.fn(),
}));

let service: DatabaseService;

beforeEach(() => {
  jest.clearAllMocks();
  service = createDeviceDatabaseService();
});

test("opens and deletes a separate file for each account", async () => {
  await service.openConnection("first");
  await service.openConnection("second");
  await service.deleteDatabase("first");

  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([["dilo-first.db"], ["dilo-second.db"]]);
  expect(jest.mocked(deleteDatabaseAsync).mock.calls).toEqual([["dilo-first.db"]]);
});

test("reuses the handle when a remounted app opens the account again", async () => {
  await service.openConnection("user");
  await service.openConnection("user");

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("opens one handle for concurrent calls", async () => {
  await Promise.all([service.openConnection("user"), service.openConnection("user")]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("opens a new handle after the connection is closed", async () => {
  const connection = await service.openConnection("user");
  await connection.close();
  await service.openConnection("user");

  expect(mockHandle.closeAsync).toHaveBeenCalledTimes(1);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

test("retries a failed setup on the same handle", async () => {
  mockHandle.execAsync.mockRejectedValueOnce(new Error("disk is full"));
  await expect(service.openConnection("user")).rejects.toThrow("disk is full");
  await service.openConnection("user");

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  expect(mockHandle.execAsync).toHaveBeenCalledTimes(2);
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
