import { join } from "node:path";
import { runCommand } from "./src/admin/runCommand";
import { createLogger } from "./src/config/logger";
import { parseDatabaseSettings } from "./src/config/settings";
import { openDatabase, type PooledDatabase } from "./src/models/openDatabase";

async function main(): Promise<void> {
  let database: PooledDatabase | undefined;

  async function connectDatabase(): Promise<PooledDatabase> {
    const settings = parseDatabaseSettings(process.env);
    database ??= await openDatabase(settings, join(__dirname, "migrations"), createLogger());
    return database;
  }

  try {
    await runCommand({ connectDatabase, printLine: console.log }, process.argv.slice(2));
  } finally {
    await database?.client.end();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
