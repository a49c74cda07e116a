import { isDeepStrictEqual } from "node:util";
import {
  BOARD_SOCKET,
  isAreaInScope,
  type AccessGrant,
  type BoardEvent,
  type Language,
} from "@inchstones/core";
import { memoize } from "es-toolkit";
import type { WebSocket } from "ws";
import type { ClusterEvent } from "../ports/clusterEvents";
import { findValidCaller } from "../services/accounts/tokenService";
import { findAuthorizedMembership } from "../services/authorization";
import { serializePost } from "../services/board/postService";
import type { ServiceContext } from "../services/context";
import { stringifyInLanguage } from "../services/placeholderText";
import { sendSocketText } from "./sendSocketText";

export interface BoardSubscription {
  childId: string;
  userId: string;
  tokenHash: Buffer;
  language: Language;
  /** The membership as it was last checked. */
  grant: AccessGrant;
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
  countUserSockets(userId: string): number;
  handleEvent(event: ClusterEvent): void;
}

const { closeCodes } = BOARD_SOCKET;

function isSameGrant(a: AccessGrant, b: AccessGrant): boolean {
  return a.role === b.role && a.access === b.access && isDeepStrictEqual(a.areaScope, b.areaScope);
}

function sendEvent(subscribers: Subscriber[], event: BoardEvent): void {
  const getMessage = memoize((language: Language) => stringifyInLanguage(event, language));
  for (const { socket, language } of subscribers) {
    if (socket.readyState === socket.OPEN) sendSocketText(socket, getMessage(language));
  }
}

/** Checks each token and membership as they are now. Closes the sockets that fail, and reports changed access. */
async function checkAccess(context: ServiceContext, subscribers: Subscriber[]): Promise<void> {
  const callers = await Promise.all(
    subscribers.map(({ tokenHash, childId }) => findValidCaller(context, tokenHash, [childId])),
  );
  for (const [index, subscriber] of subscribers.entries()) {
    const caller = callers[index];
    const grant = caller && findAuthorizedMembership(caller, subscriber.childId, "read");
    if (!grant) {
      subscriber.socket.close(caller ? closeCodes.forbidden : closeCodes.unauthenticated);
    } else if (!isSameGrant(grant, subscriber.grant)) {
      subscriber.grant = grant;
      sendEvent([subscriber], { type: "access.changed" });
    }
  }
}

function deliverGoalMove(
  subscribers: Subscriber[],
  { fromAreaKey, toAreaKey }: Extract<ClusterEvent, { type: "goal.moved" }>,
): void {
  const affectedSubscribers = subscribers.filter(
    ({ grant }) => isAreaInScope(grant, fromAreaKey) !== isAreaInScope(grant, toAreaKey),
  );
  sendEvent(affectedSubscribers, { type: "access.changed" });
}

async function deliverPost(
  context: ServiceContext,
  subscribers: Subscriber[],
  { type, postId }: Extract<ClusterEvent, { postId: string }>,
): Promise<void> {
  const record = await context.store.getModel("posts").findRecord(postId);
  // A post that has been deleted since is reported by its own, later event.
  if (!record || (record.deletedAt && type !== "post.deleted")) return;
  const post = await serializePost(context, record);

  await checkAccess(context, subscribers);
  sendEvent(subscribers, { type, post });
}

export function createBoardHub(context: ServiceContext): BoardHub {
  const channelsByChildId = new Map<string, Channel>();
  const socketCountsByUserId = new Map<string, number>();

  function countUserSockets(userId: string): number {
    return socketCountsByUserId.get(userId) ?? 0;
  }

  function adjustSocketCount(userId: string, difference: number): void {
    const socketCount = countUserSockets(userId) + difference;
    if (socketCount > 0) socketCountsByUserId.set(userId, socketCount);
    else socketCountsByUserId.delete(userId);
  }

  /** If `task` fails, closes `subscribers`, since they may have missed a post or lost their access. */
  function enqueueTask(channel: Channel, subscribers: Subscriber[], task: () => Promise<void>): void {
    channel.lastTask = channel.lastTask.then(task).catch((error: unknown) => {
      context.logger.warn({ error }, "board event not processed");
      for (const { socket } of subscribers) socket.close(closeCodes.tryAgainLater);
    });
  }

  function enqueueAccessCheck(channel: Channel, subscribers: Subscriber[]): void {
    if (subscribers.length === 0) return;
    enqueueTask(channel, subscribers, () => checkAccess(context, subscribers));
  }

  return {
    countUserSockets,

    addSubscriber(subscriber) {
      const { childId, userId, socket } = subscriber;
      const channel = channelsByChildId.get(childId) ?? {
        subscribers: new Set(),
        lastTask: Promise.resolve(),
      };
      channelsByChildId.set(childId, channel);
      channel.subscribers.add(subscriber);
      adjustSocketCount(userId, 1);
      socket.once("close", () => {
        adjustSocketCount(userId, -1);
        channel.subscribers.delete(subscriber);
        if (channel.subscribers.size === 0) channelsByChildId.delete(childId);
      });
      // An access change during the handshake was announced before this subscriber could receive it.
      enqueueAccessCheck(channel, [subscriber]);
    },

    handleEvent(event) {
      if ("userId" in event) {
        for (const channel of channelsByChildId.values()) {
          const userSubscribers = [...channel.subscribers].filter(({ userId }) => userId === event.userId);
          enqueueAccessCheck(channel, userSubscribers);
        }
        return;
      }

      const channel = channelsByChildId.get(event.childId);
      if (!channel) return;
      const subscribers = [...channel.subscribers];
      if (event.type === "access.changed") enqueueAccessCheck(channel, subscribers);
      else if (event.type === "goal.moved") deliverGoalMove(subscribers, event);
      else enqueueTask(channel, subscribers, () => deliverPost(context, subscribers, event));
    },
  };
}
