import { hash } from "node:crypto";
import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { memoize } from "es-toolkit";
import type { QueryResultRow } from "pg";
import type { Database } from "./database";
import type { RetriedQuery } from "./lockRetry";

const dialect = new PgDialect({ casing: "snake_case" });

const getStatementName = memoize((text: string) => hash("sha256", text, "base64url"));

/**
 * Runs `query` as a named statement, which each connection plans once. Its text must not depend on the values:
 * wrap an array or an optional value in `sql.param`, because the tag expands arrays and drops undefined.
 */
export async function runPreparedQuery<Row extends QueryResultRow>(
  { client }: Pick<Database, "client">,
  query: SQL,
  options?: Pick<RetriedQuery, "skipsLockRetry">,
): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  const { rows } = await client.query<Row>({ name: getStatementName(text), text, values, ...options });
  // Under load, V8 allocates pg's array in its old generation, where it would keep the rows alive long after use.
  return rows.splice(0);
}
