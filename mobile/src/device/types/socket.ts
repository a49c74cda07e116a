export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

export interface SocketConnection {
  close(): void;
}

export type OpenSocket = (url: string, token: string, handlers: SocketHandlers) => SocketConnection;
