/** Must hold nothing about a child. */
export interface PushPayload {
  title: string;
  body: string;
}

export interface PushSender {
  register(deviceId: string, platform: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
