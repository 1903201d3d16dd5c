import { clamp } from "es-toolkit";

const FULL_SCALE = 32_768;
const SILENCE_DBFS = -55;
const LOUD_SPEECH_DBFS = -20;

/** Returns the loudness of 16-bit PCM, from 0 for silence to 1 for loud speech. */
export function measureAudioLevel(pcm: ArrayBuffer): number {
  const samples = new Int16Array(pcm);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(samples.length, 1);
  const dbfs = 20 * Math.log10(Math.sqrt(meanSquare) / FULL_SCALE);
  return clamp((dbfs - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS), 0, 1);
}
