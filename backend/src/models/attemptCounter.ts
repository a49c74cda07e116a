import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres, type IRateLimiterOptions } from "rate-limiter-flexible";
import { attemptCounters } from "./tables/attemptCounters";

/** Counts attempts in PostgreSQL, so that a limit holds across servers. */
export function createAttemptCounter(pool: Pool, limits: IRateLimiterOptions): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...limits,
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(attemptCounters),
    tableCreated: true,
  });
}
