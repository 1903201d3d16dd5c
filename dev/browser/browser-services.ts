import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "es-toolkit";

import { createFakeNotifications } from "@/dev/notifications/fake-notifications";
import { createFakeWidget } from "@/dev/widget/fake-widget";
import type { AppServices } from "@/services/app-services";
import { deviceClipboard } from "@/services/clipboard/device-clipboard";
import { createDeviceLifecycle } from "@/services/lifecycle/device-lifecycle";
import { createDeviceNetwork } from "@/services/network/device-network";
import { deviceSocket } from "@/services/socket/device-socket";
import { createDeviceSpeech } from "@/services/speech/device-speech";

import { browserClipPlayer } from "./browser-clip-player";
import { createBrowserDatabaseService } from "./browser-database";
import { browserDocumentPicker } from "./browser-document-picker";
import { browserFiles } from "./browser-files";
import { browserKeepAwake } from "./browser-keep-awake";
import { createBrowserListenPlayback } from "./browser-listen-playback";
import { createBrowserMicrophone } from "./browser-microphone";
import { createBrowserScreenReader } from "./browser-screen-reader";
import { browserSharing } from "./browser-sharing";
import { browserTimePicker } from "./browser-time-picker";
import { browserTutorPlayback } from "./browser-tutor-playback";

/** The device adapters that also run in a browser, and stand-ins for the others. */
export function createBrowserServices(apiUrl: string): Omit<AppServices, "billing"> {
  return {
    languageTag: navigator.language,
    generateId: () => crypto.randomUUID(),
    clipPlayer: browserClipPlayer,
    clipboard: deviceClipboard,
    database: createBrowserDatabaseService(),
    documentPicker: browserDocumentPicker,
    files: browserFiles,
    haptics: { play: noop },
    keepAwake: browserKeepAwake,
    lifecycle: createDeviceLifecycle(),
    listenPlayback: createBrowserListenPlayback(),
    microphone: createBrowserMicrophone(),
    network: createDeviceNetwork(apiUrl),
    notifications: createFakeNotifications(),
    screenReader: createBrowserScreenReader(),
    secureStorage: AsyncStorage,
    settingsStorage: AsyncStorage,
    sharing: browserSharing,
    socket: deviceSocket,
    speech: createDeviceSpeech(),
    timePicker: browserTimePicker,
    tutorPlayback: browserTutorPlayback,
    widget: createFakeWidget(),
  };
}
