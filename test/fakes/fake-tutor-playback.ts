import type { PlaybackQueueOptions, TutorPlaybackService } from "@/services/tutor-playback/tutor-playback-service";

interface FakeQueue extends PlaybackQueueOptions {
  sentences: string[];
}

export function createFakeTutorPlayback() {
  const openQueues = new Set<FakeQueue>();

  const service: TutorPlaybackService = {
    createQueue(options) {
      const queue: FakeQueue = { ...options, sentences: [] };
      openQueues.add(queue);
      return { addSentence: (wavBase64) => queue.sentences.push(wavBase64), release: () => openQueues.delete(queue) };
    },
  };

  return {
    ...service,
    listOpenQueues: () => [...openQueues].map(({ rate, sentences }) => ({ rate, sentences })),
    finishQueuedSentences: () => [...openQueues].forEach((queue) => queue.onQueueEmpty()),
  };
}
