import type { Pool } from "pg";
import { waitUntil } from "../../../test/support/wait";

const COUNT_BLOCKED_SQL = `
  select count(*)::int from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/**
 * Starts `requests` in order while writes to `tableName` are blocked, so that none commits before all have
 * begun. Returns their statuses.
 */
export async function raceRequests(
  pool: Pool,
  tableName: string,
  requests: PromiseLike<{ status: number }>[],
) {
  const blocker = await pool.connect();
  const statuses: PromiseLike<number>[] = [];
  try {
    await blocker.query(`begin; lock table ${tableName} in share mode`);
    for (const request of requests) {
      statuses.push(request.then(({ status }) => status));
      await waitUntil(async () => (await pool.query(COUNT_BLOCKED_SQL)).rows[0].count === statuses.length);
    }
  } finally {
    await blocker.query("rollback");
    blocker.release();
  }
  return Promise.all(statuses);
}
