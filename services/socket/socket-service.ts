export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** The connection failed, or either side closed it. */
  onClose(): void;
}

export interface SocketConnection {
  /** Sends a text or binary frame. Does nothing unless the connection is open. */
  sendFrame(data: string | ArrayBuffer): void;
  close(): void;
}

export interface SocketService {
  openConnection(url: string, listener: SocketListener): SocketConnection;
}
