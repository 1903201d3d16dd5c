import { existsSync } from "node:fs";

/** Adds the variables of the optional .env file. A variable that is already set keeps its value. */
export function loadEnvironment() {
  if (existsSync(".env")) process.loadEnvFile(".env");
}
