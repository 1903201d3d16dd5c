import type { CallCommand, CallEvent } from "@/lib/api/schema.gen";
import type { AppServices } from "@/services/app-services";

export interface CallConnection {
  sendCommand(command: CallCommand): void;
  sendAudio(pcm: ArrayBuffer): void;
  close(): void;
}

interface CallConnectionOptions {
  callId: string;
  token: string;
  onEvent(event: CallEvent): void;
  /** The socket closed or the phone went offline. It can be called more than once. */
  onDisconnect(): void;
}

export function openCallConnection(
  { network, socket }: Pick<AppServices, "network" | "socket">,
  { callId, token, onEvent, onDisconnect }: CallConnectionOptions,
): CallConnection {
  const connection = socket.openConnection(`${network.apiUrl.replace(/^http/, "ws")}/calls/${callId}/stream`, {
    onOpen: () => sendCommand({ type: "authenticate", token }),
    onMessage: (text) => onEvent(JSON.parse(text) as CallEvent),
    onClose: onDisconnect,
  });
  // A socket without a network can stay open for minutes.
  const unsubscribe = network.isOnline.subscribe((isOnline) => {
    if (!isOnline) onDisconnect();
  });

  function sendCommand(command: CallCommand) {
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
