import { isDeepStrictEqual } from "node:util";
import type { TestServer } from "../../../test/memory/server";

/** Omits the daily "opened" and "downloaded" events, which reads and a member's refused writes record. */
async function readSnapshot(server: TestServer) {
  const tables = await server.readTables();
  return {
    ...tables,
    accessEvents: tables.accessEvents.filter(({ type }) => !["opened", "downloaded"].includes(type)),
  };
}

export async function listChangedTables(server: TestServer, action: () => Promise<unknown>) {
  const before = await readSnapshot(server);
  await action();
  const after = await readSnapshot(server);
  return Object.keys(after).filter((name) => !isDeepStrictEqual(before[name], after[name]));
}

/** Only a restore, a purge or the digest job writes these, and they hold no text. */
const TABLES_WITHOUT_REQUESTS = ["circleHolds", "rosterHolds", "retainedDeliveries", "digestDeliveries"];

/** The tables that no fixture has filled. A new table gets its row from an `addRecords` in `tests/features`. */
export async function listEmptyTables(server: TestServer) {
  return Object.entries(await server.readTables())
    .filter(([name, rows]) => rows.length === 0 && !TABLES_WITHOUT_REQUESTS.includes(name))
    .map(([name]) => name);
}
