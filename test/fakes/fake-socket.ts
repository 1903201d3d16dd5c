import type { CallCommand, CallEvent, SpeakingCommand, SpeakingEvent } from "@/lib/api/schema.gen";
import type { SocketListener, SocketService } from "@/services/socket/socket-service";

/** The WebSocket of a call or a speaking attempt. The test acts as the server. */
export function createFakeSocket() {
  const frames: (string | ArrayBuffer)[] = [];
  let listener: SocketListener | undefined;
  let isOpen = false;

  function closeConnection() {
    isOpen = false;
    listener?.onClose();
  }

  function sendFrame(data: string | ArrayBuffer) {
    if (isOpen) frames.push(data);
  }

  const service = {
    openConnection: jest.fn((_url: string, newListener: SocketListener) => {
      listener = newListener;
      return { sendFrame, close: closeConnection };
    }),
  } satisfies SocketService;

  return {
    ...service,
    acceptConnection() {
      isOpen = true;
      listener?.onOpen();
    },
    closeConnection,
    isOpen: () => isOpen,
    emitEvents: (...events: (CallEvent | SpeakingEvent)[]) =>
      events.forEach((event) => listener?.onMessage(JSON.stringify(event))),
    listCommands: () =>
      frames
        .filter((data) => typeof data === "string")
        .map((text) => JSON.parse(text) as CallCommand | SpeakingCommand),
    listAudioFrames: () => frames.filter((data) => typeof data !== "string"),
  };
}
