import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { AppServices } from "./app-services";
import { deviceClipPlayer } from "./audio/device-clip-player";
import { createDeviceBilling } from "./billing/device-billing";
import { createDeviceDatabaseService } from "./database/device-database";
import { deviceFiles } from "./files/device-files";
import { deviceHaptics } from "./haptics/device-haptics";
import { createDeviceLifecycle } from "./lifecycle/device-lifecycle";
import { createDeviceNetwork } from "./network/device-network";
import { createDeviceScreenReader } from "./screen-reader/device-screen-reader";
import { deviceSpeech } from "./speech/device-speech";
import { deviceSecureStorage } from "./storage/device-secure-storage";

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    languageTag: getLocales()[0].languageTag,
    generateId: randomUUID,
    billing: createDeviceBilling(),
    clipPlayer: deviceClipPlayer,
    database: createDeviceDatabaseService(),
    files: deviceFiles,
    haptics: deviceHaptics,
    lifecycle: createDeviceLifecycle(),
    network: createDeviceNetwork(apiUrl),
    screenReader: createDeviceScreenReader(),
    secureStorage: deviceSecureStorage,
    settingsStorage: AsyncStorage,
    speech: deviceSpeech,
  };
}
