import * as Speech from "expo-speech";

import { setAudioMode } from "../audio/device-audio-mode";
import type { SpeechService } from "./speech-service";

export const deviceSpeech: SpeechService = {
  async speak({ text, lang, rate }, signal) {
    // On iOS the synthesizer uses the audio session of the app, which is muted by the silent switch until this call.
    await setAudioMode();
    if (signal.aborted) return;
    await new Promise<void>((resolve) => {
      function finishSpeech() {
        signal.removeEventListener("abort", stopSpeech);
        resolve();
      }
      function stopSpeech() {
        void Speech.stop();
        finishSpeech();
      }
      signal.addEventListener("abort", stopSpeech);
      Speech.speak(text, {
        language: lang,
        rate,
        onDone: finishSpeech,
        onStopped: finishSpeech,
        onError: finishSpeech,
      });
    });
  },
};
