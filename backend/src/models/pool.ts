import { Client, Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";
import { isLoopbackHost } from "../security/addresses";

const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 5000;
/** The operating system's default is two hours, which is how long a query to an unreachable host would hang. */
const KEEP_ALIVE_DELAY_MS = 10_000;

function isLocalDatabase(databaseUrl: string): boolean {
  // An unconnected Client resolves the host exactly as a connection would: from `?host=`, the URL or PGHOST.
  const { host } = new Client(databaseUrl);
  return host.startsWith("/") || isLoopbackHost(host);
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  // pg parses DATE as local midnight, which shifts the day in other time zones.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, (text: string) => text);

  const pool = new Pool({
    connectionString: databaseUrl,
    // `true` verifies the certificate and the host name. An `sslmode` in the URL takes precedence.
    ssl: !isLocalDatabase(databaseUrl),
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: typeOverrides,
    // Long histories get high cost estimates, and JIT compilation then takes longer than the query itself.
    // A statement instead of a startup option, which connection poolers can reject.
    onConnect: (client) => client.query("set jit = off"),
  });
  // A dropped connection emits "error" on its client, and on the pool too if it was idle.
  // Either event would end the process without a listener.
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ error }, "database connection lost")),
  );
  pool.on("error", () => {});
  return pool;
}
