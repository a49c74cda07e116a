import {
  connectToBoard,
  FIRST_RETRY_DELAY_MS,
  HANDSHAKE_TIMEOUT_MS,
  MAX_RETRY_DELAY_MS,
  PING_INTERVAL_MS,
  PONG_TIMEOUT_MS,
  PROBE_INTERVAL_MS,
} from "../../mobile/src/api/boardConnection";
import { createNetworkError, type RequestError } from "../../mobile/src/api/requestError";
import { createFakeSocketFactory } from "../support/fakeSocket";
import { buildPost } from "../support/posts";

function startConnection() {
  const { sockets, openSocket } = createFakeSocketFactory();
  const callbacks = {
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onEvent: jest.fn(),
    onUnknownEvent: jest.fn(),
    sendProbe: jest.fn(),
  };
  const requestListeners = new Set<(error: RequestError | null) => void>();
  const finishRequest = (error: RequestError | null = null) =>
    requestListeners.forEach((listener) => listener(error));
  const closeConnection = connectToBoard({
    apiUrl: "https://api.example",
    childId: "child-id",
    token: "secret",
    openSocket,
    subscribeToRequests(listener) {
      requestListeners.add(listener);
      return () => requestListeners.delete(listener);
    },
    ...callbacks,
  });

  /** Closes the last socket from the server's side and returns the delay before the next attempt. */
  function measureRetryDelay() {
    const startTime = Date.now();
    const socket = sockets.at(-1)!;
    socket.emitClose();
    while (sockets.at(-1) === socket) jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  }
  return {
    ...callbacks,
    sockets,
    closeConnection,
    finishRequest,
    measureRetryDelay,
    getLastSocket: () => sockets.at(-1)!,
  };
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

test.each(["post.created", "post.reply", "post.pinned", "post.edited", "post.deleted"] as const)(
  "%s is passed on",
  (type) => {
    const { getLastSocket, onEvent } = startConnection();
    const event = { type, post: buildPost() };
    getLastSocket().emitEvent(event);
    expect(onEvent.mock.calls).toEqual([[event]]);
  },
);

test.each(["pong", "<html>", '{"type":"post.future"}'])("the message %s is not passed on", (message) => {
  const { getLastSocket, onEvent } = startConnection();
  getLastSocket().emitMessage(message);
  expect(onEvent).not.toHaveBeenCalled();
});

test.each([
  ['{"type":"post.future"}', 1],
  ['{"type":"post.created","post":{}}', 1],
  ["pong", 0],
])("the message %s is reported as an unknown event %i times", (message, callCount) => {
  const { getLastSocket, onUnknownEvent } = startConnection();
  getLastSocket().emitMessage(message);
  expect(onUnknownEvent).toHaveBeenCalledTimes(callCount);
});

test("the retry delay doubles up to its limit", () => {
  const { measureRetryDelay } = startConnection();
  const delays = Array.from({ length: 7 }, () => measureRetryDelay());
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, MAX_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS]);
});

test("a message resets the retry delay", () => {
  const { measureRetryDelay, getLastSocket } = startConnection();
  measureRetryDelay();
  getLastSocket().emitOpen();
  getLastSocket().emitMessage("pong");
  expect(measureRetryDelay()).toBe(FIRST_RETRY_DELAY_MS);
});

test("every reconnection is reported, so that missed posts are fetched", () => {
  const { measureRetryDelay, getLastSocket, onConnect } = startConnection();
  getLastSocket().emitOpen();
  measureRetryDelay();
  getLastSocket().emitOpen();
  expect(onConnect).toHaveBeenCalledTimes(2);
});

test("a handshake that hangs is abandoned and tried again", () => {
  const { sockets } = startConnection();
  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("an unanswered ping counts as one disconnection, although the socket later reports its own close", () => {
  const { getLastSocket, onDisconnect } = startConnection();
  getLastSocket().emitOpen();
  jest.advanceTimersByTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
  getLastSocket().emitClose();
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("an answered ping keeps the socket", () => {
  const { getLastSocket } = startConnection();
  getLastSocket().emitOpen();
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  getLastSocket().emitMessage("pong");
  jest.advanceTimersByTime(PONG_TIMEOUT_MS);
  expect(getLastSocket()).toMatchObject({ sentMessages: ["ping", "ping"], isClosed: false });
});

test("closing the connection cancels a pending retry", () => {
  const { sockets, getLastSocket, closeConnection } = startConnection();
  getLastSocket().emitClose();
  closeConnection();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  expect(sockets).toHaveLength(1);
});

test("a socket that dies silently is noticed within 10 seconds", () => {
  const { getLastSocket, onDisconnect } = startConnection();
  getLastSocket().emitOpen();
  jest.advanceTimersByTime(9999);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("a socket that opens after it was closed is closed again", () => {
  const { getLastSocket, closeConnection, onConnect } = startConnection();
  closeConnection();
  getLastSocket().emitOpen();
  expect(getLastSocket().isClosed).toBe(true);
  expect(onConnect).not.toHaveBeenCalled();
});

describe("after a failure", () => {
  function startFailedConnection() {
    const connection = startConnection();
    connection.getLastSocket().emitClose();
    return connection;
  }

  test("the server is probed every second until a request succeeds", () => {
    const { sendProbe, finishRequest } = startFailedConnection();
    jest.advanceTimersByTime(60 * PROBE_INTERVAL_MS);
    expect(sendProbe.mock.calls.length).toBeGreaterThan(55);
    sendProbe.mockClear();
    finishRequest();
    jest.advanceTimersByTime(5 * PROBE_INTERVAL_MS);
    expect(sendProbe).not.toHaveBeenCalled();
  });

  test("successful requests replace a hanging handshake once", () => {
    const { sockets, finishRequest } = startFailedConnection();
    jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
    finishRequest();
    finishRequest();
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, true, false]);
  });

  test("a failed early attempt causes no request, so that a blocked socket keeps its backoff", () => {
    const { measureRetryDelay, finishRequest, onDisconnect, sendProbe } = startFailedConnection();
    finishRequest();
    expect(measureRetryDelay()).toBe(2 * FIRST_RETRY_DELAY_MS);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(sendProbe).not.toHaveBeenCalled();
  });

  test("a socket that is dropped as soon as it opens is not retried early", () => {
    const { sockets, getLastSocket, finishRequest } = startFailedConnection();
    finishRequest();
    getLastSocket().emitOpen();
    getLastSocket().emitClose();
    finishRequest();
    expect(sockets).toHaveLength(2);
  });

  test("the end of an outage resets the retry delay", () => {
    const { measureRetryDelay, finishRequest } = startFailedConnection();
    jest.advanceTimersByTime(3 * MAX_RETRY_DELAY_MS);
    finishRequest(createNetworkError());
    finishRequest();
    expect(measureRetryDelay()).toBe(FIRST_RETRY_DELAY_MS);
  });

  test("closing the connection stops probes and early attempts", () => {
    const { sockets, closeConnection, finishRequest, sendProbe } = startFailedConnection();
    closeConnection();
    jest.advanceTimersByTime(PROBE_INTERVAL_MS);
    finishRequest();
    expect(sockets).toHaveLength(1);
    expect(sendProbe).not.toHaveBeenCalled();
  });
});
