import { loadEnvironment } from "../dev/load-environment";

/** Returns the development database's URL with `suffix` added to its name. `server/dev` creates that database. */
export function getTestDatabaseUrl(suffix: string): string {
  loadEnvironment();
  const url = new URL(process.env.DATABASE_URL ?? "postgres:///dilo");
  url.pathname += suffix;
  return url.href;
}
