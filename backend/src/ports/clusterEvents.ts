import type { PostEvent } from "@inchstones/core";

/** A message between servers. It holds ids only: NOTIFY payloads are small and not encrypted. */
export type ClusterEvent =
  | { type: PostEvent["type"]; childId: string; postId: string }
  | { type: "access.changed"; childId: string }
  | { type: "goal.moved"; childId: string; fromAreaKey: string; toAreaKey: string }
  | { type: "tokens.revoked" | "user-access.changed"; userId: string };

export interface ClusterEventListener {
  onEvent(event: ClusterEvent): void;
  /** Events that are published while the source is disconnected are lost. */
  onConnectionChange(isConnected: boolean): void;
}

export interface ClusterEventSource {
  /** Resolves, once events are being received, to a function that ends the subscription. */
  subscribe(listener: ClusterEventListener): Promise<() => Promise<void>>;
}
