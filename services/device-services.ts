import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { AppServices } from "./app-services";
import { createDeviceBilling } from "./billing/device-billing";
import { createDeviceDatabaseService } from "./database/device-database";
import { deviceHaptics } from "./haptics/device-haptics";
import { createDeviceLifecycle } from "./lifecycle/device-lifecycle";
import { createDeviceNetwork } from "./network/device-network";
import { createDeviceScreenReader } from "./screen-reader/device-screen-reader";
import { deviceSecureStorage } from "./storage/device-secure-storage";

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    languageTag: getLocales()[0].languageTag,
    generateId: randomUUID,
    billing: createDeviceBilling(),
    database: createDeviceDatabaseService(),
    haptics: deviceHaptics,
    lifecycle: createDeviceLifecycle(),
    network: createDeviceNetwork(apiUrl),
    screenReader: createDeviceScreenReader(),
    secureStorage: deviceSecureStorage,
    settingsStorage: AsyncStorage,
  };
}
