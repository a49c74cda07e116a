import { once } from "node:events";
import { createServer } from "node:http";
import { createServerClient } from "../../../mobile/src/api/client";
import { sendOverHttp } from "./support/fixtures";

test("a request that gets no response times out after 15 seconds", async () => {
  const silentServer = createServer(() => {});
  await once(silentServer.listen(0, "127.0.0.1"), "listening");
  const httpAdapter = jest.fn((request) => sendOverHttp({ ...request, timeout: 1, proxy: false }));
  const client = createServerClient({
    apiUrl: `http://127.0.0.1:${silentServer.address().port}`,
    httpAdapter,
  });

  const error = await client.callEndpoint("getAccount", {}).catch((cause) => cause);
  silentServer.close();

  expect(httpAdapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
  expect(error).toMatchObject({ code: "timeout", message: "That took too long. Please try again." });
});
