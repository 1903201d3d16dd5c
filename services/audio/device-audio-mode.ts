import { setAudioModeAsync, type AudioMode } from "expo-audio";

const playbackMode: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: "duckOthers",
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Sets the playback mode with `overrides`. It passes every field, because expo-audio resets omitted ones. */
export function setAudioMode(overrides: Partial<AudioMode> = {}): Promise<void> {
  return setAudioModeAsync({ ...playbackMode, ...overrides });
}
