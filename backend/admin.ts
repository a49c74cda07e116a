import { join } from "node:path";
import { runCommand } from "./src/admin/runCommand";
import { createLogger } from "./src/config/logger";
import { parseDatabaseSettings, type DatabaseSettings } from "./src/config/settings";
import { openDatabase, type OpenOptions, type PooledDatabase } from "./src/models/openDatabase";

async function main(): Promise<void> {
  const logger = createLogger();
  const readSettings = (): DatabaseSettings => parseDatabaseSettings(process.env);
  let database: PooledDatabase | undefined;

  async function connectDatabase(options?: OpenOptions): Promise<PooledDatabase> {
    database ??= await openDatabase(readSettings(), join(__dirname, "migrations"), logger, options);
    return database;
  }

  try {
    await runCommand(
      { logger, readSettings, connectDatabase, printLine: console.log },
      process.argv.slice(2),
    );
  } finally {
    await database?.client.end();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
