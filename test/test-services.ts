import { randomUUID } from "node:crypto";

import { createStore } from "zustand/vanilla";

import { createFakeBilling } from "@/dev/billing/fake-billing";
import { createFakeNotifications } from "@/dev/notifications/fake-notifications";
import { createFakeWidget } from "@/dev/widget/fake-widget";
import type { AppServices } from "@/services/app-services";
import type { CsvFile } from "@/services/sharing/sharing-service";
import type { Utterance, Voice } from "@/services/speech/speech-service";

import { createFakeDocumentPicker } from "./fakes/fake-document-picker";
import { createFakeFiles } from "./fakes/fake-files";
import { createFakeKeepAwake } from "./fakes/fake-keep-awake";
import { createFakeListenPlayback } from "./fakes/fake-listen-playback";
import { createFakeMicrophone } from "./fakes/fake-microphone";
import { createFakeServer, type FakeServerOptions } from "./fakes/fake-server";
import { createFakeSocket } from "./fakes/fake-socket";
import { fakeTimePicker } from "./fakes/fake-time-picker";
import { createFakeTutorPlayback } from "./fakes/fake-tutor-playback";
import { createMemoryStorage } from "./fakes/memory-storage";
import { createSqlJsDatabaseService } from "./fakes/sqljs-database";

export type TestServices = ReturnType<typeof createTestServices>;

/** Fakes of all device services. `server` is the fake API behind `network`. */
export function createTestServices(serverOptions: FakeServerOptions = {}) {
  const server = createFakeServer(serverOptions);
  const services = {
    languageTag: "en-GB",
    generateId: () => randomUUID(),
    billing: createFakeBilling(),
    clipPlayer: { playFile: jest.fn(async (_uri: string, _signal: AbortSignal) => {}) },
    clipboard: { readText: jest.fn(async () => "") },
    database: createSqlJsDatabaseService(),
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles(),
    haptics: { play: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    lifecycle: { isForeground: createStore<boolean>(() => true), isActive: createStore<boolean>(() => true) },
    listenPlayback: createFakeListenPlayback(),
    microphone: createFakeMicrophone(),
    network: server.network,
    notifications: createFakeNotifications(),
    screenReader: {
      isEnabled: createStore<boolean>(() => false),
      announce: jest.fn<void, [string]>(),
      moveFocus: jest.fn(),
    },
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    sharing: { shareCsvFile: jest.fn(async (_file: CsvFile) => {}) },
    socket: createFakeSocket(),
    speech: {
      voices: createStore<Voice[]>(() => []),
      speak: jest.fn(async (_utterance: Utterance, _signal: AbortSignal): Promise<boolean> => true),
    },
    timePicker: fakeTimePicker,
    tutorPlayback: createFakeTutorPlayback(),
    widget: createFakeWidget(),
  } satisfies AppServices;
  return { ...services, server };
}
