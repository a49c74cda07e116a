import type { Pool, PoolClient } from "pg";
import { isConnectionFailure } from "./databaseErrors";

/** Commits if `work` resolves and rolls back if it throws. */
export async function runPoolTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("begin");
    const result = await work(client);
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // A rollback would queue behind a stalled statement. Destroying the connection rolls back too.
    if (isConnectionFailure(error)) client.release(true);
    else await client.query("rollback").then(() => client.release(), client.release);
    throw error;
  }
}
