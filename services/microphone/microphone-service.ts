export interface MicrophoneListener {
  /** Receives 16-bit little-endian mono PCM. The buffer size varies. */
  onAudio(pcm: ArrayBuffer): void;
  /** Capture has stopped by itself, for example because a phone call took the microphone. */
  onInterruption(): void;
}

/** `startCapture` and `stopCapture` take effect in the order of their calls, whether or not they are awaited. */
export interface MicrophoneService {
  /** Resolves to whether access is granted. The system shows its prompt only while it may still ask. */
  requestPermission(): Promise<boolean>;
  /** Shows no prompt. It is false until the learner has been asked. */
  isPermissionDenied(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Resolves to the sample rate in Hz. */
  startCapture(listener: MicrophoneListener): Promise<number>;
  /** Resolves when audio can be played again. It can be called without a running capture. */
  stopCapture(): Promise<void>;
}
