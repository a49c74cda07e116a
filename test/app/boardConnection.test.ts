import {
  connectToBoard,
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  PING_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from "../../mobile/src/api/boardConnection";
import { createFakeSocketFactory } from "../support/fakeSocket";
import { buildPost } from "../support/posts";

function startConnection() {
  const { sockets, openSocket } = createFakeSocketFactory();
  const callbacks = { onConnect: jest.fn(), onDisconnect: jest.fn(), onEvent: jest.fn() };
  const closeConnection = connectToBoard({
    apiUrl: "https://api.example",
    childId: "child-id",
    token: "secret",
    openSocket,
    ...callbacks,
  });
  jest.advanceTimersByTime(0);
  return { ...callbacks, sockets, closeConnection, getLastSocket: () => sockets.at(-1)! };
}

/** Closes `socket` from the server's side and returns the delay before the next attempt. */
function measureRetryDelay(socket) {
  const startTime = Date.now();
  socket.emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("an https server is reached over wss, with the token outside the URL", () => {
  expect(startConnection().sockets).toMatchObject([
    { url: "wss://api.example/ws?childId=child-id", token: "secret" },
  ]);
});

test.each(["post.created", "post.reply", "post.pinned"] as const)("%s is passed on", (type) => {
  const { getLastSocket, onEvent } = startConnection();
  const event = { type, post: buildPost() };
  getLastSocket().emitEvent(event);
  expect(onEvent.mock.calls).toEqual([[event]]);
});

test.each(["pong", "<html>", '{"type":"post.future"}'])("the message %s is ignored", (message) => {
  const { getLastSocket, onEvent } = startConnection();
  getLastSocket().emitMessage(message);
  expect(onEvent).not.toHaveBeenCalled();
});

test("the retry delay doubles up to its limit", () => {
  const { getLastSocket } = startConnection();
  const delays = Array.from({ length: 7 }, () => measureRetryDelay(getLastSocket()));
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, MAX_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS]);
});

test("a message resets the retry delay", () => {
  const { getLastSocket } = startConnection();
  measureRetryDelay(getLastSocket());
  getLastSocket().emitOpen();
  getLastSocket().emitMessage("pong");
  expect(measureRetryDelay(getLastSocket())).toBe(FIRST_RETRY_DELAY_MS);
});

test("every reconnection is reported, so that missed posts are fetched", () => {
  const { getLastSocket, onConnect } = startConnection();
  getLastSocket().emitOpen();
  measureRetryDelay(getLastSocket());
  getLastSocket().emitOpen();
  expect(onConnect).toHaveBeenCalledTimes(2);
});

test("a handshake that hangs is abandoned and tried again", () => {
  const { sockets } = startConnection();
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("an unanswered ping counts as one disconnection, although the socket later reports its own close", () => {
  const { getLastSocket, onDisconnect } = startConnection();
  getLastSocket().emitOpen();
  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
  getLastSocket().emitClose();
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("an answered ping keeps the socket", () => {
  const { getLastSocket } = startConnection();
  getLastSocket().emitOpen();
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  getLastSocket().emitMessage("pong");
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
  expect(getLastSocket()).toMatchObject({ sentMessages: ["ping"], isClosed: false });
});

test("closing the connection cancels a pending retry", () => {
  const { sockets, getLastSocket, closeConnection } = startConnection();
  getLastSocket().emitClose();
  closeConnection();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  expect(sockets).toHaveLength(1);
});
