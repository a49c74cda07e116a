// The fixtures hold made-up data as release 1.0.2 stored it. Users hold such data, so they must never be updated.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { startAcceptanceServer, type AcceptanceServer } from "../../acceptance/support/server";
import { createAdjustableClock } from "../../memory/fakes";
import { createClient } from "../../support/api";
import captured from "../fixtures/format1/server.json";

export { captured };

export const dumpSql = readFileSync(join(__dirname, "../fixtures/format1/database.sql"), "utf8");

const keySettings = {
  DATA_KEYS: `test:${Buffer.alloc(32, 1).toString("base64")}`,
  INDEX_KEY: Buffer.alloc(32, 2).toString("base64"),
};

/** Runs today's server on the released database, at the time of its capture, for the enclosing suite. */
export function setUpUpgradedServer() {
  const server = {} as AcceptanceServer;

  beforeAll(async () => {
    const clock = createAdjustableClock();
    clock.setTime(captured.capturedAt);
    Object.assign(server, await startAcceptanceServer(undefined, { dumpSql, clock, keySettings }));
  });
  afterAll(() => server.stop());

  return { server, getClient: (userName: string) => createClient(server, captured.tokens[userName]) };
}
