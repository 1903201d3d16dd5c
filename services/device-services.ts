import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { AppServices } from "./app-services";
import { deviceClipPlayer } from "./audio/device-clip-player";
import { createDeviceBilling } from "./billing/device-billing";
import { deviceClipboard } from "./clipboard/device-clipboard";
import { createDeviceDatabaseService } from "./database/device-database";
import { deviceDocumentPicker } from "./document-picker/device-document-picker";
import { deviceFiles } from "./files/device-files";
import { deviceHaptics } from "./haptics/device-haptics";
import { deviceKeepAwake } from "./keep-awake/device-keep-awake";
import { createDeviceLifecycle } from "./lifecycle/device-lifecycle";
import { deviceListenPlayback } from "./listen-playback/device-listen-playback";
import { createDeviceMicrophone } from "./microphone/device-microphone";
import { createDeviceNetwork } from "./network/device-network";
import { createDeviceNotifications } from "./notifications/device-notifications";
import { createDeviceScreenReader } from "./screen-reader/device-screen-reader";
import { deviceSharing } from "./sharing/device-sharing";
import { deviceSocket } from "./socket/device-socket";
import { createDeviceSpeech } from "./speech/device-speech";
import { deviceSecureStorage } from "./storage/device-secure-storage";
import { deviceTimePicker } from "./time-picker/device-time-picker";
import { deviceTutorPlayback } from "./tutor-playback/device-tutor-playback";
import { createDeviceWidget } from "./widget/device-widget";

export function createDeviceServices(apiUrl: string): AppServices {
  const { languageTag } = getLocales()[0];
  return {
    languageTag,
    generateId: randomUUID,
    billing: createDeviceBilling(),
    clipPlayer: deviceClipPlayer,
    clipboard: deviceClipboard,
    database: createDeviceDatabaseService(),
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    lifecycle: createDeviceLifecycle(),
    listenPlayback: deviceListenPlayback,
    microphone: createDeviceMicrophone(),
    network: createDeviceNetwork(apiUrl),
    notifications: createDeviceNotifications(languageTag),
    screenReader: createDeviceScreenReader(),
    secureStorage: deviceSecureStorage,
    settingsStorage: AsyncStorage,
    sharing: deviceSharing,
    socket: deviceSocket,
    speech: createDeviceSpeech(),
    timePicker: deviceTimePicker,
    tutorPlayback: deviceTutorPlayback,
    widget: createDeviceWidget(),
  };
}
