import { chunk } from "es-toolkit";
import type { Database } from "../models/database";
import { listConfirmedUserIds } from "../models/restoredAccess";
import type { Store } from "../models/store";
import type { UserRecord } from "../models/tables/accounts";

const USERS_PER_QUERY = 1000;

/** One database, for plain SQL and through its models. */
export interface Connection {
  client: Database["client"];
  store: Store;
}

export async function* generateConfirmedUsers({ client, store }: Connection): AsyncGenerator<UserRecord> {
  for (const ids of chunk(await listConfirmedUserIds(client), USERS_PER_QUERY))
    yield* await store.users.listUsers(ids);
}
