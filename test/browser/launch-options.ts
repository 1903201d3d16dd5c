import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Launches the installed Chromium: CHROMIUM_PATH, or `chromium` on the PATH. */
export function createLaunchOptions(args: string[] = []): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"), args: ["--disable-quic", ...args] };
}
