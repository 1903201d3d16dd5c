import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { retry } from "es-toolkit";

import { getTestDatabaseUrl } from "../test-database-url";

const PROJECT_DIRECTORY = join(__dirname, "../..");

/** Builds and starts `server/dev` on a free port, and returns its URL. The server stops when this process exits. */
export async function startTestServer(): Promise<string> {
  const outputDirectory = mkdtempSync(join(tmpdir(), "dilo-sync-"));
  const executablePath = join(outputDirectory, "server");
  const logPath = join(outputDirectory, "server.log");
  process.once("exit", () => rmSync(outputDirectory, { recursive: true }));
  execFileSync("go", ["-C", "server", "build", "-o", executablePath, "./dev"], { cwd: PROJECT_DIRECTORY });

  const port = await findFreePort();
  const logFile = openSync(logPath, "w");
  const server = spawn(executablePath, {
    env: { ...process.env, PORT: String(port), DATABASE_URL: getTestDatabaseUrl("_sync_test") },
    stdio: ["ignore", logFile, logFile],
  });
  server.unref();
  process.once("exit", () => server.kill());

  const baseUrl = `http://127.0.0.1:${port}`;
  try {
    await retry(() => checkHealth(baseUrl), { retries: 600, delay: 100, shouldRetry: () => server.exitCode === null });
  } catch (error) {
    throw new Error(`server/dev did not start:\n${readFileSync(logPath, "utf8")}`, { cause: error });
  }
  return baseUrl;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

async function checkHealth(baseUrl: string): Promise<void> {
  const response = await fetch(`${baseUrl}/healthz`);
  if (!response.ok) throw new Error(`GET /healthz returned status ${response.status}`);
}
