import type { Pool } from "pg";

/** Longer than the SMTP timeouts add up to, and shorter than the lifetime of a mailed code. */
const LOCK_TIMEOUT = "3 minutes";

/** Unlocks the jobs of a server that crashed, which graphile-worker would leave locked for four hours. */
export async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs where locked_at < now() - $1::interval`,
    [LOCK_TIMEOUT],
  );
}

/** Deletes the jobs that have used all their attempts, which graphile-worker would keep forever. */
export async function deleteExhaustedJobs(pool: Pool): Promise<void> {
  await pool.query(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`,
  );
}
