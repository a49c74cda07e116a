import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type { Pool } from "pg";
import type { RecordCipher } from "./recordCipher";

/** What a model queries through: the pool, or one connection inside a transaction. */
export interface Database {
  orm: PgDatabase<NodePgQueryResultHKT>;
  /** The same connection as `orm`, for named prepared statements on hot paths. */
  client: Pick<Pool, "query">;
  cipher: RecordCipher;
}
