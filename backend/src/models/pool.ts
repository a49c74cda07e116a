import { Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";

const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  // pg parses DATE as local midnight, which shifts the day in other time zones.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, (text: string) => text);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeOverrides,
  });
  // A dropped connection emits "error" on its client, and on the pool too if it was idle.
  // Either event would end the process without a listener.
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ error }, "database connection lost")),
  );
  pool.on("error", () => {});
  return pool;
}
