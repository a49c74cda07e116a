import type { BoardEvent } from "@inchstones/core";
import type { OpenSocket, SocketConnection, SocketHandlers } from "../../mobile/src/device/types/socket";

/** A board socket whose server side is driven by the test. */
export class FakeSocket implements SocketConnection {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly token: string,
    private readonly handlers: SocketHandlers,
  ) {}

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    this.isClosed = true;
  }

  /** As on Android, a close during the handshake has no effect. */
  emitOpen() {
    this.isClosed = false;
    this.handlers.onOpen();
  }

  emitMessage(message: string) {
    this.handlers.onMessage(message);
  }

  emitEvent(event: BoardEvent) {
    this.emitMessage(JSON.stringify(event));
  }

  emitClose() {
    this.handlers.onClose();
  }
}

/** `sockets` collects every socket that `openSocket` returns, oldest first. */
export function createFakeSocketFactory() {
  const sockets: FakeSocket[] = [];
  const openSocket: OpenSocket = (url, token, handlers) => {
    const socket = new FakeSocket(url, token, handlers);
    sockets.push(socket);
    return socket;
  };
  return { sockets, openSocket };
}
