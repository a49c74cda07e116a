import { once } from "node:events";
import { createServer } from "node:http";
import { MINUTE_MS } from "@inchstones/core";
import { delay } from "es-toolkit";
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

describe("an upload", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** The response comes after ten minutes. Resolves to it, or to the error. */
  async function runUpload({ progressMinutes }) {
    async function httpAdapter({ onUploadProgress }) {
      for (let minute = 1; minute <= 10; minute++) {
        await delay(MINUTE_MS);
        if (minute <= progressMinutes) onUploadProgress();
      }
      return { status: 201, headers: {}, data: { file: { id: "file-id" } } };
    }
    const rawBody = { bytes: new Uint8Array(1), mediaType: "application/pdf" };
    const outcome = createServerClient({ apiUrl: "https://api.example", httpAdapter })
      .callEndpoint("uploadFile", { params: { id: "child-id" }, rawBody })
      .catch((cause) => cause);
    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);
    return outcome;
  }

  test("continues for as long as it makes progress", async () => {
    expect(await runUpload({ progressMinutes: 10 })).toEqual({ file: { id: "file-id" } });
  });

  test("times out once it stalls", async () => {
    expect(await runUpload({ progressMinutes: 5 })).toMatchObject({ code: "timeout" });
  });
});
