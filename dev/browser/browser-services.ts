import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "es-toolkit";

import type { AppServices } from "@/services/app-services";
import { createDeviceDatabaseService } from "@/services/database/device-database";
import { createDeviceLifecycle } from "@/services/lifecycle/device-lifecycle";
import { createDeviceNetwork } from "@/services/network/device-network";
import { deviceSpeech } from "@/services/speech/device-speech";

import { browserClipPlayer } from "./browser-clip-player";
import { browserFiles } from "./browser-files";
import { createBrowserScreenReader } from "./browser-screen-reader";

/** The device adapters that also run in a browser, and stand-ins for the others. */
export function createBrowserServices(apiUrl: string): Omit<AppServices, "billing"> {
  return {
    languageTag: navigator.language,
    generateId: () => crypto.randomUUID(),
    clipPlayer: browserClipPlayer,
    database: createDeviceDatabaseService(),
    files: browserFiles,
    haptics: { play: noop },
    lifecycle: createDeviceLifecycle(),
    network: createDeviceNetwork(apiUrl),
    screenReader: createBrowserScreenReader(),
    secureStorage: AsyncStorage,
    settingsStorage: AsyncStorage,
    speech: deviceSpeech,
  };
}
