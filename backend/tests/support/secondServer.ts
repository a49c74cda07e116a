import { startTestServer } from "../../../test/memory/server";
import { createPostgresEventSource } from "../../src/realtime/postgresEventSource";
import type { setUpPostgresServer } from "./servers";

/** Another server on the database of `first`, with its own clock, push sender and LISTEN connection. */
export function startSecondServer(first: ReturnType<typeof setUpPostgresServer>) {
  return startTestServer({
    store: first.context.store,
    eventSource: createPostgresEventSource(first.pool, first.context.logger),
    readTables: first.readTables,
    listQueuedMail: async () => (await first.readTables()).outgoingMail,
    close: async () => {},
  });
}
