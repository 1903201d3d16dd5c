import type { TargetLanguage, TutorAudioEvent, TutorTextEvent } from "@/lib/api/schema.gen";
import type { WordPlayer } from "@/lib/audio/word-player";
import type { AppServices } from "@/services/app-services";

export const SLOW_PLAYBACK_RATE = 0.7;

// The playback timeout is about twice the duration of a line.
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 130;

interface PlaybackRequest {
  line: TutorTextEvent;
  rate: number;
  signal: AbortSignal;
}

interface TutorPlayerServices extends Pick<AppServices, "microphone" | "speech" | "tutorPlayback"> {
  wordPlayer: WordPlayer;
}

/** Plays the latest tutor line with the selected voice of the phone, or from the server's audio. */
export function createTutorPlayer(
  { microphone, speech, tutorPlayback, wordPlayer }: TutorPlayerServices,
  lang: TargetLanguage,
) {
  let sentences: TutorAudioEvent[] = [];
  let sentenceListener: ((sentence: TutorAudioEvent) => void) | undefined;

  /** Keeps the sentences of one line, for a replay. */
  function addSentence(sentence: TutorAudioEvent) {
    sentences = [...sentences.filter(({ turnId }) => turnId === sentence.turnId), sentence];
    sentenceListener?.(sentence);
  }

  /** Plays the sentences that have arrived, and each later one as it arrives. */
  function playSentences({ line, rate, signal }: PlaybackRequest) {
    return new Promise<void>((resolve, reject) => {
      const onQueueEmpty = () => sentences.at(-1)?.isLast && resolve();
      const queue = tutorPlayback.createQueue({ rate, onQueueEmpty });
      signal.addEventListener("abort", () => {
        sentenceListener = undefined;
        queue.release();
      });
      sentenceListener = ({ wavBase64 }) => {
        try {
          queue.addSentence(wavBase64);
        } catch (error) {
          reject(error);
        }
      };
      sentences.filter(({ turnId }) => turnId === line.turnId).forEach(sentenceListener);
    });
  }

  async function playAudio(request: PlaybackRequest) {
    const { line, rate, signal } = request;
    const synthesizeLine = (voiceId?: string) => speech.speak({ text: line.text, lang, rate, voiceId }, signal);
    await microphone.stopCapture();
    if (signal.aborted) return;
    const voiceId = wordPlayer.getVoiceId(lang);
    if (voiceId && (await synthesizeLine(voiceId))) return;
    await (line.hasAudio ? playSentences(request).catch(() => synthesizeLine()) : synthesizeLine());
  }

  /** Calls `onFinish` when the line has been played or cannot be, unless `request.signal` aborts first. */
  function playLine(request: PlaybackRequest, onFinish: () => void) {
    const { line, rate, signal } = request;
    // Unplugging headphones pauses the player, which then never finishes.
    const timer = setTimeout(onFinish, BASE_TIMEOUT_MS + (line.text.length * TIMEOUT_PER_CHARACTER_MS) / rate);
    signal.addEventListener("abort", () => clearTimeout(timer));
    const finishPlayback = () => !signal.aborted && onFinish();
    playAudio(request).then(finishPlayback, finishPlayback);
  }

  /** Plays a hint or a word, and calls `onFinish` as `playLine` does. */
  function playText(text: string, signal: AbortSignal, onFinish: () => void) {
    signal.addEventListener("abort", wordPlayer.stop);
    const finishPlayback = () => !signal.aborted && onFinish();
    microphone
      .stopCapture()
      .then(() => (signal.aborted ? undefined : wordPlayer.play({ text, lang })))
      .then(finishPlayback, finishPlayback);
  }

  return { addSentence, playLine, playText };
}
