import { isDeepStrictEqual } from "node:util";
import type { TestServer } from "../../../test/memory/server";

/** Omits "opened" events, which a member's refused write also records. */
async function readSnapshot(server: TestServer) {
  const tables = await server.readTables();
  return { ...tables, accessEvents: tables.accessEvents.filter(({ type }) => type !== "opened") };
}

export async function listChangedTables(server: TestServer, action: () => Promise<unknown>) {
  const before = await readSnapshot(server);
  await action();
  const after = await readSnapshot(server);
  return Object.keys(after).filter((name) => !isDeepStrictEqual(before[name], after[name]));
}
