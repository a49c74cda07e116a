import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Pool } from "pg";
import { installRevisionTriggers } from "./revisionTriggers";

/** Applies pending migrations. An advisory lock serializes servers that start concurrently. */
export async function migrateDatabase(pool: Pool, migrationsDirectory: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('inchstones.migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await installRevisionTriggers(client);
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
