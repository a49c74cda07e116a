import { SECOND_MS } from "@inchstones/core";
import pLimit from "p-limit";
import type { Pool, QueryConfig } from "pg";
import type { Database } from "./database";
import { isLockTimeout } from "./databaseErrors";

/** The most connections that lock waiters can occupy after their first attempt. */
const CONCURRENT_RETRIES = 4;
/** Longer than the idle transaction timeout, so that a waiter outlasts a paused server; shorter than the app waits. */
const LOCK_WAIT_TIMEOUT_MS = 10 * SECOND_MS;

/** Runs `attempt`, which must be atomic, and runs it again while it fails with a lock timeout. */
export type LockRetrier = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

/** `skipsLockRetry` is for a statement that requests share: it fails at once, so that each can wait alone. */
export type RetriedQuery = QueryConfig & { skipsLockRetry?: boolean };

/** Waiters queue in this process, without a connection, so one locked row cannot exhaust the pool. */
export function createLockRetrier(): LockRetrier {
  const limitConcurrency = pLimit(CONCURRENT_RETRIES);
  return <Result>(attempt: () => Promise<Result>) => {
    const deadline = performance.now() + LOCK_WAIT_TIMEOUT_MS;
    const hasTimedOut = (): boolean => performance.now() > deadline;

    function retryAfterError(error: unknown): Promise<Result> {
      if (!isLockTimeout(error) || hasTimedOut()) throw error;
      return limitConcurrency(() => (hasTimedOut() ? Promise.reject(error) : attempt())).catch(
        retryAfterError,
      );
    }
    return attempt().catch(retryAfterError);
  };
}

/** Unlike `pool.query`, which destroys its connection after any error, this keeps it after a lock timeout. */
async function runPoolQuery(pool: Pool, query: QueryConfig, values?: unknown[]): Promise<unknown> {
  const client = await pool.connect();
  try {
    const result = await client.query(query, values);
    client.release();
    return result;
  } catch (error) {
    client.release(!isLockTimeout(error));
    throw error;
  }
}

export function createRetryingClient(pool: Pool, retryOnLock: LockRetrier): Database["client"] {
  function runQuery(query: RetriedQuery, values?: unknown[]): Promise<unknown> {
    const attempt = (): Promise<unknown> => runPoolQuery(pool, query, values);
    return query.skipsLockRetry ? attempt() : retryOnLock(attempt);
  }
  return { query: runQuery as Pool["query"] };
}
