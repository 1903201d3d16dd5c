import type { MicrophoneListener, MicrophoneService } from "@/services/microphone/microphone-service";

export function createFakeMicrophone() {
  let listener: MicrophoneListener | undefined;
  let isCapturing = false;

  const service = {
    requestPermission: jest.fn(async (): Promise<boolean> => true),
    isPermissionDenied: jest.fn(async (): Promise<boolean> => false),
    openSystemSettings: jest.fn(async () => undefined),
    startCapture: jest.fn(async (newListener: MicrophoneListener) => {
      listener = newListener;
      isCapturing = true;
      return 16_000;
    }),
    stopCapture: jest.fn(async () => {
      isCapturing = false;
    }),
  } satisfies MicrophoneService;

  return {
    ...service,
    isCapturing: () => isCapturing,
    /** Also delivers after `stopCapture`, like a buffer that was already on its way. */
    emitAudio: (pcm = new ArrayBuffer(3200)) => listener?.onAudio(pcm),
    emitInterruption: () => listener?.onInterruption(),
  };
}
