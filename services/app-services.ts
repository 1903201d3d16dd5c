import type { ClipPlayerService } from "./audio/clip-player-service";
import type { BillingService } from "./billing/billing-service";
import type { ClipboardService } from "./clipboard/clipboard-service";
import type { DatabaseService } from "./database/database-service";
import type { DocumentPickerService } from "./document-picker/document-picker-service";
import type { FileService } from "./files/file-service";
import type { HapticsService } from "./haptics/haptics-service";
import type { KeepAwakeService } from "./keep-awake/keep-awake-service";
import type { LifecycleService } from "./lifecycle/lifecycle-service";
import type { ListenPlaybackService } from "./listen-playback/listen-playback-service";
import type { MicrophoneService } from "./microphone/microphone-service";
import type { NetworkService } from "./network/network-service";
import type { NotificationService } from "./notifications/notification-service";
import type { ScreenReaderService } from "./screen-reader/screen-reader-service";
import type { SharingService } from "./sharing/sharing-service";
import type { SocketService } from "./socket/socket-service";
import type { SpeechService } from "./speech/speech-service";
import type { StorageService } from "./storage/storage-service";
import type { TimePickerService } from "./time-picker/time-picker-service";
import type { TutorPlaybackService } from "./tutor-playback/tutor-playback-service";
import type { WidgetService } from "./widget/widget-service";

/** Everything that the app needs from the device. An entry point creates it and passes it to <App>. */
export interface AppServices {
  /** The device's preferred language as a BCP 47 tag. */
  languageTag: string;
  generateId: () => string;
  billing: BillingService;
  clipPlayer: ClipPlayerService;
  clipboard: ClipboardService;
  database: DatabaseService;
  documentPicker: DocumentPickerService;
  files: FileService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  listenPlayback: ListenPlaybackService;
  microphone: MicrophoneService;
  network: NetworkService;
  notifications: NotificationService;
  screenReader: ScreenReaderService;
  secureStorage: StorageService;
  settingsStorage: StorageService;
  sharing: SharingService;
  socket: SocketService;
  speech: SpeechService;
  timePicker: TimePickerService;
  tutorPlayback: TutorPlaybackService;
  widget: WidgetService;
}
