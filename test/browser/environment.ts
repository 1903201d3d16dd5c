import { loadEnvironment } from "@/dev/load-environment";

loadEnvironment();

// The tests have their own ports and database, so that they can run beside `npm run dev`.
const serverPort = Number(process.env.TEST_PORT ?? 8090);
const previewPort = serverPort + 1;
const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres:///dilo");
databaseUrl.pathname += "_e2e";

export const apiUrl = `http://localhost:${serverPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

export const serverEnvironment = {
  PORT: String(serverPort),
  PREVIEW_PORT: String(previewPort),
  DATABASE_URL: databaseUrl.href,
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
