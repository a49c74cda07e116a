import { once } from "node:events";
import type { BoardEvent } from "@inchstones/core";
import { WebSocket, type ClientOptions } from "ws";
import { waitUntil } from "../../../test/support/wait";

export function buildSocketUrl(server: { url: string }, childId: string) {
  return `${server.url.replace("http", "ws")}/ws?childId=${childId}`;
}

export function createSocket(
  server: { url: string },
  token: string,
  childId: string,
  options?: ClientOptions,
) {
  return new WebSocket(buildSocketUrl(server, childId), {
    headers: { Authorization: `Bearer ${token}` },
    ...options,
  });
}

/** Resolves to the HTTP status of the handshake: 101 if it was accepted. */
export function readHandshakeStatus(socket: WebSocket) {
  return new Promise<number | undefined>((resolve, reject) => {
    socket.once("open", () => resolve(101));
    socket.once("unexpected-response", (_request, response) => resolve(response.resume().statusCode));
    socket.once("error", reject);
  });
}

export async function openBoard(
  server: { url: string },
  user: { token: string },
  childId: string,
  options?: ClientOptions,
) {
  const socket = createSocket(server, user.token, childId, options);
  const messages: string[] = [];
  socket.on("message", (data) => messages.push(String(data)));
  const closeCode = new Promise<number>((resolve) => socket.once("close", resolve));
  await once(socket, "open");

  async function waitForEvents(count: number): Promise<BoardEvent[]> {
    await waitUntil(() => messages.length >= count);
    return messages.map((message) => JSON.parse(message));
  }
  return { socket, messages, closeCode, waitForEvents };
}

/** Fakes only setInterval and clearInterval, so that real I/O keeps working. */
export function useFakeIntervals() {
  jest.useFakeTimers({
    doNotFake: [
      "Date",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
      "setTimeout",
      "clearTimeout",
    ],
  });
}
