import { join } from "node:path";
import { createTemporaryDatabase } from "../../../dev/postgres";
import { createLogger } from "../../src/config/logger";
import { migrateDatabase } from "../../src/models/migrate";
import { createPool } from "../../src/models/pool";

const MIGRATIONS_DIRECTORY = join(__dirname, "../../migrations");

/** Jest's global setup. Copying a migrated database is quicker than migrating one for each suite. */
export default async function createTemplateDatabase() {
  const database = await createTemporaryDatabase();
  globalThis.templateDatabase = database;
  process.env.TEMPLATE_DATABASE_NAME = database.name;
  const pool = createPool(database.url, createLogger({ write: () => {} }));
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  await pool.end();
}
