import { openSocket } from "../src/device/phone/socket";

test("the phone sends the token as a bearer header, with its language", () => {
  const url = "wss://api.example/ws?childId=child-id";
  const createWebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket: createWebSocket });

  openSocket(url, "secret", { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() }, "es");

  expect(createWebSocket).toHaveBeenCalledWith(url, null, {
    headers: { Authorization: "Bearer secret", "Accept-Language": "es" },
  });
});
