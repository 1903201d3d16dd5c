import type { AppServices } from "@/services/app-services";

import type { CallCommand, CallEvent, SpeakingCommand, SpeakingEvent } from "./schema.gen";

export interface StreamConnection {
  sendCommand(command: CallCommand | SpeakingCommand): void;
  sendAudio(pcm: ArrayBuffer): void;
  close(): void;
}

interface StreamConnectionOptions<Event> {
  path: string;
  token: string;
  /** Commands that are sent earlier are dropped. */
  onOpen?(): void;
  onEvent(event: Event): void;
  /** The socket closed or the phone went offline. It can be called more than once. */
  onDisconnect(): void;
}

export function openStreamConnection<Event extends CallEvent | SpeakingEvent>(
  { network, socket }: Pick<AppServices, "network" | "socket">,
  { path, token, onOpen, onEvent, onDisconnect }: StreamConnectionOptions<Event>,
): StreamConnection {
  const connection = socket.openConnection(network.apiUrl.replace(/^http/, "ws") + path, {
    onOpen() {
      sendCommand({ type: "authenticate", token });
      onOpen?.();
    },
    onMessage: (text) => onEvent(JSON.parse(text) as Event),
    onClose: onDisconnect,
  });
  // A socket without a network can stay open for minutes.
  const unsubscribe = network.isOnline.subscribe((isOnline) => {
    if (!isOnline) onDisconnect();
  });

  function sendCommand(command: CallCommand | SpeakingCommand) {
    connection.sendFrame(JSON.stringify(command));
  }

  return {
    sendCommand,
    sendAudio: (pcm) => connection.sendFrame(pcm),
    close() {
      unsubscribe();
      connection.close();
    },
  };
}
