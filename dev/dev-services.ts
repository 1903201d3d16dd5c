import Constants from "expo-constants";
import { Platform } from "react-native";

import type { AppServices } from "@/services/app-services";

import { createFakeBilling, type FakeBilling } from "./billing/fake-billing";

export interface DevServices extends AppServices {
  billing: FakeBilling;
}

export async function loadDevServices(): Promise<DevServices> {
  return { ...(await loadPlatformServices()), billing: createFakeBilling() };
}

// The imports are dynamic because some native modules throw when a browser evaluates them.
async function loadPlatformServices() {
  if (Platform.OS === "web") {
    const { createBrowserServices } = await import("./browser/browser-services");
    return createBrowserServices(getApiUrl(location.host));
  } else {
    const { createDeviceServices } = await import("@/services/device-services");
    return createDeviceServices(getApiUrl(Constants.expoConfig?.hostUri ?? "localhost"));
  }
}

/** The server runs on the same computer as the bundler. */
function getApiUrl(bundlerHost: string): string {
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  // The browser tests export the preview without the variable, because Metro would cache its value.
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? Number(port) - 1}`;
}
