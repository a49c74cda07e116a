import type { KeyObject } from "node:crypto";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { SettingsError, type DatabaseSettings } from "../config/settings";
import { computeKeyedHash } from "../security/secrets";
import type { Database } from "./database";
import { migrateDatabase } from "./migrate";
import { createPool } from "./pool";
import { createRecordCipher, readKeyId, type EncryptedRow } from "./recordCipher";
import { users, type UserContent } from "./tables/accounts";

export interface PooledDatabase extends Database {
  client: Pool;
}

async function connectPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  try {
    const pool = createPool(databaseUrl, logger);
    (await pool.connect()).release();
    return pool;
  } catch (error) {
    // The AggregateError for a host with several addresses has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
}

function decryptUser({ cipher }: Database, row: EncryptedRow): UserContent {
  try {
    return cipher.decryptContent<UserContent>(users, row);
  } catch {
    throw new SettingsError(
      `DATA_KEYS lacks the key "${readKeyId(row.ciphertext)}" that this database was encrypted with`,
    );
  }
}

/** Checks one user per data key. With a wrong `indexKey` no account would be found, and each could be created again. */
async function verifyKeys(database: Database, indexKey: KeyObject): Promise<void> {
  const keyPrefix = sql`substr(${users.ciphertext}, 1, 1 + get_byte(${users.ciphertext}, 0))`;
  for (const row of await database.orm.selectDistinctOn([keyPrefix]).from(users)) {
    const { email } = decryptUser(database, row);
    if (!computeKeyedHash(indexKey, "email", email).equals(row.emailHash))
      throw new SettingsError("INDEX_KEY is not the key that this database was written with");
  }
}

/** Connects, applies pending migrations and checks that the keys in `settings` belong to this database. */
export async function openDatabase(
  settings: DatabaseSettings,
  migrationsDirectory: string,
  logger: Logger,
): Promise<PooledDatabase> {
  const pool = await connectPool(settings.DATABASE_URL, logger);
  const database: PooledDatabase = {
    client: pool,
    orm: drizzle(pool, { casing: "snake_case" }),
    cipher: createRecordCipher(settings.DATA_KEYS),
  };
  try {
    await migrateDatabase(pool, migrationsDirectory);
    await verifyKeys(database, settings.INDEX_KEY);
    return database;
  } catch (error) {
    await pool.end();
    throw error;
  }
}
