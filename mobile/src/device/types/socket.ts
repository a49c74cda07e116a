export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface SocketConnection {
  send(data: string): void;
  close(): void;
}

export type OpenSocket = (
  url: string,
  token: string,
  handlers: SocketHandlers,
  language: string,
) => SocketConnection;
