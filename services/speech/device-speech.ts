import { noop, orderBy } from "es-toolkit";
import * as Speech from "expo-speech";
import { createStore } from "zustand/vanilla";

import { setAudioMode } from "../audio/device-audio-mode";
import type { SpeechService, Voice } from "./speech-service";

// Apple's novelty and Eloquence voices and eSpeak are hard to understand, and Android's network voices fail offline.
const UNSUITABLE_VOICE_ID = /speech\.synthesis\.voice|eloquence|espeak|-network$/i;

export function createDeviceSpeech(): SpeechService {
  const voices = createStore<Voice[]>(() => []);
  // Without a list of voices, the server's audio is played.
  listVoices().then((installedVoices) => voices.setState(installedVoices, true), noop);
  return { voices, speak: speakUtterance };
}

async function listVoices(): Promise<Voice[]> {
  const voices = (await Speech.getAvailableVoicesAsync()).filter(
    ({ identifier }) => !UNSUITABLE_VOICE_ID.test(identifier),
  );
  // expo-speech reports iOS's premium voices as having the default quality.
  const isPremium = ({ identifier }: Speech.Voice) => identifier.includes(".premium.");
  const isEnhanced = ({ quality }: Speech.Voice) => quality === Speech.VoiceQuality.Enhanced;
  return orderBy(voices, [isPremium, isEnhanced, "identifier"], ["desc"]).map(({ identifier, name, language }) => ({
    id: identifier,
    name: name.toLowerCase().startsWith(language.toLowerCase()) ? null : name,
    languageTag: language,
  }));
}

const speakUtterance: SpeechService["speak"] = async ({ text, lang, rate, voiceId }, signal) => {
  // On iOS the synthesizer uses the audio session of the app, which is muted by the silent switch until this call.
  await setAudioMode();
  if (signal.aborted) return true;
  return new Promise((resolve) => {
    function finishSpeech(isSuccessful: boolean) {
      signal.removeEventListener("abort", stopSpeech);
      resolve(isSuccessful);
    }
    function stopSpeech() {
      void Speech.stop();
      finishSpeech(true);
    }
    signal.addEventListener("abort", stopSpeech);
    Speech.speak(text, {
      language: lang,
      voice: voiceId,
      rate,
      onDone: () => finishSpeech(true),
      onStopped: () => finishSpeech(true),
      onError: () => finishSpeech(false),
    });
  });
};
