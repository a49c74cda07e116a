import { BOARD_SOCKET, type BoardEvent } from "@inchstones/core";
import type { WebSocket } from "ws";
import type { ClusterEvent } from "../ports/clusterEvents";
import { findAuthorizedMembership } from "../services/authorization";
import type { ServiceContext } from "../services/context";
import { serializePost } from "../services/postService";
import { findValidCaller } from "../services/tokenService";
import { sendSocketText } from "./sendSocketText";

export interface BoardSubscription {
  childId: string;
  userId: string;
  tokenHash: Buffer;
}

interface Subscriber extends BoardSubscription {
  socket: WebSocket;
}

interface Channel {
  subscribers: Set<Subscriber>;
  /** The last queued task. A channel's tasks run one at a time, which keeps its events in order. */
  lastTask: Promise<void>;
}

/** Routes cluster events to this server's sockets, with one channel per child. */
export interface BoardHub {
  addSubscriber(subscriber: Subscriber): void;
  handleEvent(event: ClusterEvent): void;
}

const { closeCodes } = BOARD_SOCKET;

/** Checks each subscriber's token and membership as they are now, and closes the sockets that fail. */
async function closeUnauthorizedSockets(context: ServiceContext, subscribers: Subscriber[]): Promise<void> {
  const callers = await Promise.all(
    subscribers.map(({ tokenHash, childId }) => findValidCaller(context, tokenHash, [childId])),
  );
  for (const [index, { socket, childId }] of subscribers.entries()) {
    const caller = callers[index];
    if (!caller) socket.close(closeCodes.unauthenticated);
    else if (!findAuthorizedMembership(caller, childId, "read")) socket.close(closeCodes.forbidden);
  }
}

function isOpen({ socket }: Subscriber): boolean {
  return socket.readyState === socket.OPEN;
}

async function deliverPost(
  context: ServiceContext,
  subscribers: Subscriber[],
  { type, postId }: Extract<ClusterEvent, { postId: string }>,
): Promise<void> {
  const record = await context.store.posts.findPost(postId);
  if (!record) return;
  const event: BoardEvent = { type, post: await serializePost(context, record) };
  const message = JSON.stringify(event);

  await closeUnauthorizedSockets(context, subscribers);
  for (const { socket } of subscribers.filter(isOpen)) sendSocketText(socket, message);
}

export function createBoardHub(context: ServiceContext): BoardHub {
  const channelsByChildId = new Map<string, Channel>();

  /** If `task` fails, closes `subscribers`, since they may have missed a post or lost their access. */
  function enqueueTask(channel: Channel, subscribers: Subscriber[], task: () => Promise<void>): void {
    channel.lastTask = channel.lastTask.then(task).catch((error: unknown) => {
      context.logger.warn({ error }, "board event not processed");
      for (const { socket } of subscribers) socket.close(closeCodes.tryAgainLater);
    });
  }

  function enqueueAccessCheck(channel: Channel, subscribers: Subscriber[]): void {
    if (subscribers.length === 0) return;
    enqueueTask(channel, subscribers, () => closeUnauthorizedSockets(context, subscribers));
  }

  return {
    addSubscriber(subscriber) {
      const { childId, socket } = subscriber;
      const channel = channelsByChildId.get(childId) ?? {
        subscribers: new Set(),
        lastTask: Promise.resolve(),
      };
      channelsByChildId.set(childId, channel);
      channel.subscribers.add(subscriber);
      socket.once("close", () => {
        channel.subscribers.delete(subscriber);
        if (channel.subscribers.size === 0) channelsByChildId.delete(childId);
      });
      // An access change during the handshake was announced before this subscriber could receive it.
      enqueueAccessCheck(channel, [subscriber]);
    },

    handleEvent(event) {
      if (event.type === "tokens.revoked") {
        for (const channel of channelsByChildId.values()) {
          const userSubscribers = [...channel.subscribers].filter(({ userId }) => userId === event.userId);
          enqueueAccessCheck(channel, userSubscribers);
        }
        return;
      }

      const channel = channelsByChildId.get(event.childId);
      if (!channel) return;
      const subscribers = [...channel.subscribers];
      if (!("postId" in event)) enqueueAccessCheck(channel, subscribers);
      else enqueueTask(channel, subscribers, () => deliverPost(context, subscribers, event));
    },
  };
}
