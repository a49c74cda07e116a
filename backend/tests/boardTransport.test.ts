import { once } from "node:events";
import { createServer } from "node:http";
import { connect, type AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { createMemoryStorage, startTestServer } from "../../test/memory/server";
import { createFamily } from "../../test/support/api";
import { createPost } from "../../test/support/posts";
import { waitUntil } from "../../test/support/wait";
import { attachBoardSockets, HEARTBEAT_INTERVAL_MS } from "../src/realtime/boardSockets";
import { createSocket, openBoard, readHandshakeStatus, useFakeIntervals } from "./support/boardClient";

const HANDSHAKES_PER_MINUTE = 3;
const UPGRADE_HEADERS = "Host: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket";

/** An API server, and beside it a socket-only server whose TCP streams the test can reach. */
async function startServers() {
  const storage = createMemoryStorage();
  const api = await startTestServer(storage);
  const httpServer = createServer();
  const boardSockets = await attachBoardSockets(httpServer, api.context, {
    eventSource: storage.eventSource,
    rateLimitScale: HANDSHAKES_PER_MINUTE / 12_000,
    transportPolicy: { isTrustedProxy: (_address, hopIndex) => hopIndex === 0 },
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  const { port } = httpServer.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;
  return { api, httpServer, boardSockets, port, url, ...(await createFamily(api)) };
}

let server: Awaited<ReturnType<typeof startServers>>;
const openOwnerBoard = (options?) => openBoard(server, server.owner, server.child.id, options);
const readOwnerHandshakeStatus = () =>
  readHandshakeStatus(createSocket(server, server.owner.token, server.child.id));

beforeEach(async () => {
  server = await startServers();
});

afterEach(async () => {
  await server.boardSockets.close();
  jest.useRealTimers();
  await once(server.httpServer.close(), "close");
  await server.api.stop();
});

/** Sends a handshake without a token, as the trusted proxy would forward it. */
function readForwardedHandshakeStatus(forwardedFor: string, protocol = "https") {
  const headers = { "X-Forwarded-For": forwardedFor, "X-Forwarded-Proto": protocol };
  return readHandshakeStatus(createSocket(server, "", server.child.id, { headers }));
}

test("a handshake that reached the proxy over plain HTTP gets 403", async () => {
  expect(await readForwardedHandshakeStatus("192.0.2.1", "http")).toBe(403);
});

test.each([
  ["the same address", 429, "192.0.2.1"],
  ["the same address with a forged earlier hop", 429, "192.0.2.2, 192.0.2.1"],
  ["another address", 401, "192.0.2.2"],
])("at the handshake limit of one address, %s gets %i", async (_title, expectedStatus, forwardedFor) => {
  for (let index = 0; index < HANDSHAKES_PER_MINUTE; index++) await readForwardedHandshakeStatus("192.0.2.1");

  expect(await readForwardedHandshakeStatus(forwardedFor)).toBe(expectedStatus);
});

test("a handshake during a database outage gets 503, not 401", async () => {
  const outage = Object.assign(new Error("Connection refused"), { code: "ECONNREFUSED" });
  jest.spyOn(server.api.context.store.authTokens, "findCaller").mockRejectedValue(outage);
  expect(await readOwnerHandshakeStatus()).toBe(503);
});

test.each([
  ["an unparsable URL", () => "GET //[ HTTP/1.1", 404],
  ["no WebSocket key", () => `GET /ws?childId=${server.child.id} HTTP/1.1`, 400],
  ["the wrong method", () => `POST /ws?childId=${server.child.id} HTTP/1.1`, 405],
])("an upgrade with %s is refused", async (_name, buildRequestLine, status) => {
  const stream = connect(server.port, "127.0.0.1");
  stream.write(
    `${buildRequestLine()}\r\n${UPGRADE_HEADERS}\r\nAuthorization: Bearer ${server.owner.token}\r\n\r\n`,
  );
  expect(await text(stream)).toContain(`HTTP/1.1 ${status}`);
});

test("a connection that is reset during authentication does not crash the server", async () => {
  const stream = connect(server.port, "127.0.0.1");
  const [serverStream] = await once(server.httpServer, "connection");
  jest.spyOn(server.api.context.store.authTokens, "findCaller").mockImplementationOnce(async () => {
    await once(stream.resetAndDestroy(), "close");
    return undefined;
  });

  stream.write(`GET /ws HTTP/1.1\r\n${UPGRADE_HEADERS}\r\nAuthorization: Bearer unknown\r\n\r\n`);
  await waitUntil(() => serverStream.destroyed);

  expect(await readOwnerHandshakeStatus()).toBe(101);
});

test("an oversized frame closes the socket with 1009", async () => {
  const board = await openOwnerBoard();
  board.socket.send("a".repeat(2000));
  expect(await board.closeCode).toBe(1009);
});

test("a ping message is answered with a pong message", async () => {
  const board = await openOwnerBoard();
  board.socket.send("ping");
  await once(board.socket, "message");
  expect(board.messages).toEqual(["pong"]);
});

test("the heartbeat drops a socket that does not answer, and keeps one that does", async () => {
  useFakeIntervals();
  const [unresponsiveBoard, responsiveBoard] = [
    await openOwnerBoard({ autoPong: false }),
    await openOwnerBoard(),
  ];

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(responsiveBoard.socket, "ping");
  // A round trip shows that the server has read the pong.
  responsiveBoard.socket.ping();
  await once(responsiveBoard.socket, "pong");
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await unresponsiveBoard.closeCode).toBe(1006);
  await createPost(server.owner, server.child.id);
  expect(await responsiveBoard.waitForEvents(1)).toHaveLength(1);
});

test("a client that stops reading is disconnected instead of buffered without limit", async () => {
  const connection = once(server.httpServer, "connection");
  const board = await openOwnerBoard();
  const [serverStream] = await connection;
  const { id: postId, childId } = await createPost(server.owner, server.child.id, "🎉".repeat(2000));
  board.socket.pause();

  await waitUntil(async () => {
    for (let index = 0; index < 100; index += 1)
      await server.api.context.store.clusterEvents.publishEvent({ type: "post.pinned", childId, postId });
    return serverStream.destroyed;
  });

  board.socket.resume();
  expect(await board.closeCode).toBe(1006);
});

test("shutdown closes open sockets with 1001", async () => {
  const board = await openOwnerBoard();
  await server.boardSockets.close();
  expect(await board.closeCode).toBe(1001);
});
