import { once } from "node:events";
import { createServer } from "node:net";
import { loadDevPorts } from "../../dev/ports";

const occupyingServer = createServer();
beforeAll(() => once(occupyingServer.listen(0), "listening"));
afterAll(() => once(occupyingServer.close(), "close"));

test("a port that is in use is reported with the variable that sets it", async () => {
  const { port } = occupyingServer.address();

  await expect(loadDevPorts({ APP_PORT: String(port) })).rejects.toThrow(
    `Port ${port} is not available (EADDRINUSE). Set APP_PORT to another port.`,
  );
});

test("a port that is not a number is reported with its variable", async () => {
  await expect(loadDevPorts({ API_PORT: "http" })).rejects.toThrow("API_PORT");
});
