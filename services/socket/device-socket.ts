import type { SocketService } from "./socket-service";

export const deviceSocket: SocketService = {
  openConnection(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = (event) => listener.onMessage(String(event.data));
    // A close event follows every error event.
    socket.onclose = () => listener.onClose();
    return {
      sendFrame(data) {
        if (socket.readyState === WebSocket.OPEN) socket.send(data);
      },
      close: () => socket.close(),
    };
  },
};
