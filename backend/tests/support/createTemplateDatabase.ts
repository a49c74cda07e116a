import { createTemporaryDatabase } from "../../../dev/postgres";
import { SOURCE_PATHS } from "../../../dev/sourcePaths";
import { createLogger } from "../../src/config/logger";
import { migrateDatabase } from "../../src/models/migrate";
import { createPool } from "../../src/models/pool";

/** Jest's global setup. Copying a migrated database is quicker than migrating one for each suite. */
export default async function createTemplateDatabase() {
  const database = await createTemporaryDatabase();
  globalThis.templateDatabase = database;
  process.env.TEMPLATE_DATABASE_NAME = database.name;
  const pool = createPool(database.url, createLogger({ write: () => {} }));
  await migrateDatabase(pool, SOURCE_PATHS.migrationsDirectory);
  await pool.end();
}
