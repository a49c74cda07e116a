// The fixtures hold made-up data as releases 1.0.2 (format1) and 1.1.0 (format2) stored it.
// Users hold such data, so they must never be updated.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { startAcceptanceServer, type AcceptanceServer } from "../../acceptance/support/server";
import { createAdjustableClock } from "../../memory/fakes";
import { createClient } from "../../support/api";

const keySettings = {
  DATA_KEYS: `test:${Buffer.alloc(32, 1).toString("base64")}`,
  INDEX_KEY: Buffer.alloc(32, 2).toString("base64"),
};

export function readFixture(format: string, fileName: string) {
  return readFileSync(join(__dirname, "../fixtures", format, fileName), "utf8");
}

/** Runs today's server on the released database, at the time of its capture, for the enclosing suite. */
export function setUpUpgradedServer(format: string) {
  const server = {} as AcceptanceServer;
  const captured = JSON.parse(readFixture(format, "server.json"));
  const dumpSql = readFixture(format, "database.sql");

  beforeAll(async () => {
    const clock = createAdjustableClock();
    clock.setTime(captured.capturedAt);
    Object.assign(server, await startAcceptanceServer(undefined, { dumpSql, clock, keySettings }));
  });
  afterAll(() => server.stop());

  const getClient = (userName: string) => createClient(server, captured.tokens[userName]);
  return { format, server, captured, dumpSql, getClient };
}

export type UpgradedServer = ReturnType<typeof setUpUpgradedServer>;
