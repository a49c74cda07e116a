import { Client, Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";
import { isLoopbackHost } from "../security/addresses";

/** A timeout of 0 is no timeout. */
export interface PoolLimits {
  maxConnections: number;
  lockTimeoutMs: number;
  statementTimeoutMs: number;
  /** Releases the locks of a server that was paused or cut off in the middle of a transaction. */
  idleTransactionTimeoutMs: number;
}

/** The lock timeout applies to one attempt; see lockRetry.ts. */
export const REQUEST_POOL_LIMITS: PoolLimits = {
  maxConnections: 15,
  lockTimeoutMs: 100,
  statementTimeoutMs: 5000,
  idleTransactionTimeoutMs: 5000,
};

/** Jobs have their own pool, so neither they nor requests can starve the other. A purge can delete many rows. */
export const JOB_POOL_LIMITS: PoolLimits = {
  maxConnections: 5,
  lockTimeoutMs: 2000,
  statementTimeoutMs: 120_000,
  idleTransactionTimeoutMs: 15_000,
};

/** Migrations and admin commands run for as long as they need. */
const MAINTENANCE_POOL_LIMITS: PoolLimits = {
  maxConnections: 20,
  lockTimeoutMs: 0,
  statementTimeoutMs: 0,
  idleTransactionTimeoutMs: 0,
};

/** A stalled database cannot report its statement timeout, so the client gives up this much later. */
const STALL_MARGIN_MS = 500;
const CONNECTION_TIMEOUT_MS = 5000;
/** After pg's default of 10 s, most requests to a quiet server would connect and plan their statements again. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
/** The operating system's default is two hours, which is how long a query to an unreachable host would hang. */
const KEEP_ALIVE_DELAY_MS = 10_000;

function isLocalDatabase(databaseUrl: string): boolean {
  // An unconnected Client resolves the host exactly as a connection would: from `?host=`, the URL or PGHOST.
  const { host } = new Client(databaseUrl);
  return host.startsWith("/") || isLoopbackHost(host);
}

export function createPool(databaseUrl: string, logger: Logger, limits = MAINTENANCE_POOL_LIMITS): Pool {
  const { maxConnections, lockTimeoutMs, statementTimeoutMs, idleTransactionTimeoutMs } = limits;
  // pg parses DATE as local midnight, which shifts the day in other time zones.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, (text: string) => text);

  const pool = new Pool({
    connectionString: databaseUrl,
    // `true` verifies the certificate and the host name. An `sslmode` in the URL takes precedence.
    ssl: !isLocalDatabase(databaseUrl),
    max: maxConnections,
    query_timeout: statementTimeoutMs && statementTimeoutMs + STALL_MARGIN_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: typeOverrides,
    // Long histories get high cost estimates, and JIT compilation then takes longer than the query itself.
    // Statements instead of startup options, which connection poolers can reject.
    onConnect: (client) =>
      client.query(`
        set jit = off;
        set lock_timeout = ${lockTimeoutMs};
        set statement_timeout = ${statementTimeoutMs};
        set idle_in_transaction_session_timeout = ${idleTransactionTimeoutMs}`),
  });
  // A dropped connection emits "error" on its client, and on the pool too if it was idle.
  // Either event would end the process without a listener.
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ error }, "database connection lost")),
  );
  pool.on("error", () => {});
  return pool;
}
