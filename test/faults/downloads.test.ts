import { once } from "node:events";
import { get, type IncomingMessage } from "node:http";
import { finished } from "node:stream/promises";
import { LIMITS } from "@inchstones/core";
import { addMember, buildSession, createFamily } from "../support/api";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";

const STALLED_DOWNLOAD_TIMEOUT_MS = 90_000;

const deployment = setUpDeployment();
const downloads: IncomingMessage[] = [];
let server;
let family;

/** The export is 18 MB, which is more than the socket buffers hold. */
beforeAll(async () => {
  server = await deployment.startServer({ RATE_LIMIT_SCALE: "100" });
  family = await createFamily(server);
  const text = "练".repeat(LIMITS.longText);
  for (let batch = 0; batch < 20; batch++) {
    const sessions = Array.from({ length: 30 }, () => buildSession(family.child.id, { whatHappened: text }));
    await family.owner.post("/sessions/sync", { sessions }).expect(200);
  }
});
afterEach(() => downloads.splice(0).forEach((download) => download.destroy()));

/** Starts an export and reads none of it. */
async function startStalledExport({ token }): Promise<IncomingMessage> {
  const request = get(`${server.url}/children/${family.child.id}/export.json`, {
    headers: { Authorization: `Bearer ${token}` },
    agent: false,
  });
  const [response] = await once(request, "response");
  downloads.push(response);
  return response;
}

function startStalledExports(user, count: number) {
  return Promise.all(Array.from({ length: count }, () => startStalledExport(user)));
}

function countStatus(responses: IncomingMessage[], status: number) {
  return responses.filter(({ statusCode }) => statusCode === status).length;
}

test(
  "of sixty stalled exports by one account, most are refused and the rest are ended",
  async () => {
    const responses = await startStalledExports(family.owner, 60);
    expect(countStatus(responses, 429)).toBe(60 - LIMITS.downloadsPerAccount);

    const countEnded = () => server.readOutput().split("download stalled").length - 1;
    await waitUntil(() => countEnded() === LIMITS.downloadsPerAccount, STALLED_DOWNLOAD_TIMEOUT_MS);

    for (const response of responses.filter(({ statusCode }) => statusCode === 200))
      await expect(finished(response.resume())).rejects.toThrow("aborted");
    await family.owner.get(`/children/${family.child.id}/export.csv`).expect(200);
  },
  2 * STALLED_DOWNLOAD_TIMEOUT_MS,
);

test("a server refuses downloads beyond its limit, and serves other requests", async () => {
  while (downloads.length <= LIMITS.downloadsPerServer)
    await startStalledExports(
      await addMember(server, family.owner, family.child.id),
      LIMITS.downloadsPerAccount,
    );

  expect(countStatus(downloads, 503)).toBe(downloads.length - LIMITS.downloadsPerServer);
  await family.owner.get("/children").expect(200);
});
