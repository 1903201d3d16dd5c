import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { retry } from "es-toolkit";

import { getTestDatabaseUrl } from "../test-database-url";

const PROJECT_DIRECTORY = join(__dirname, "../..");

export interface TestServer {
  baseUrl: string;
  stop(): Promise<void>;
}

/** Builds and starts `server/dev` on a free port, and returns its URL. The server stops when this process exits. */
export async function startTestServer(): Promise<string> {
  const outputDirectory = mkdtempSync(join(tmpdir(), "dilo-sync-"));
  const executablePath = join(outputDirectory, "server");
  process.once("exit", () => rmSync(outputDirectory, { recursive: true }));
  execFileSync("go", ["-C", "server", "build", "-o", executablePath, "./dev"], { cwd: PROJECT_DIRECTORY });
  process.env.TEST_SERVER_PATH = executablePath;

  const { baseUrl, stop } = await startServerInstance(getTestDatabaseUrl("_sync_test"));
  process.once("exit", stop);
  return baseUrl;
}

/** Starts the executable that `startTestServer` built, for a test that needs a database of its own. */
export async function startServerInstance(databaseUrl: string, port?: number): Promise<TestServer> {
  const executablePath = String(process.env.TEST_SERVER_PATH);
  port ??= await findFreePort();
  const logPath = `${executablePath}-${port}.log`;
  const logFile = openSync(logPath, "w");
  const server = spawn(executablePath, {
    env: { ...process.env, PORT: String(port), DATABASE_URL: databaseUrl },
    stdio: ["ignore", logFile, logFile],
  });
  server.unref();

  const baseUrl = `http://127.0.0.1:${port}`;
  try {
    await retry(() => checkHealth(baseUrl), { retries: 600, delay: 100, shouldRetry: () => server.exitCode === null });
  } catch (error) {
    server.kill();
    throw new Error(`server/dev did not start:\n${readFileSync(logPath, "utf8")}`, { cause: error });
  }
  return {
    baseUrl,
    async stop() {
      if (server.kill()) await once(server, "exit");
    },
  };
}

/** Replaces the test database whose name ends with `suffix` by an empty one, and returns its URL. */
export function createEmptyDatabase(suffix: string): string {
  const databaseUrl = getTestDatabaseUrl(suffix);
  const options = ["--maintenance-db", getTestDatabaseUrl("_sync_test"), new URL(databaseUrl).pathname.slice(1)];
  execFileSync("dropdb", ["--if-exists", "--force", ...options], { stdio: "pipe" });
  execFileSync("createdb", options);
  return databaseUrl;
}

export function createBackup(databaseUrl: string): Buffer {
  return execFileSync("pg_dump", ["--format", "custom", databaseUrl], { maxBuffer: Infinity });
}

export function restoreBackup(databaseUrl: string, backup: Buffer): void {
  execFileSync("pg_restore", ["--clean", "--if-exists", "--single-transaction", "--dbname", databaseUrl], {
    input: backup,
  });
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
