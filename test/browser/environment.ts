import { getTestDatabaseUrl } from "../test-database-url";

// The tests have their own ports and database, so that they can run beside `npm run dev`.
const databaseUrl = getTestDatabaseUrl("_e2e");
const serverPort = Number(process.env.TEST_PORT ?? 8090);
export const previewPort = serverPort + 1;

export const apiUrl = `http://localhost:${serverPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

export const serverEnvironment = {
  PORT: String(serverPort),
  PREVIEW_PORT: String(previewPort),
  DATABASE_URL: databaseUrl,
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
};
