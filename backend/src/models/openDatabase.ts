import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { SettingsError, type DatabaseSettings } from "../config/settings";
import { computeKeyedHash } from "../security/secrets";
import type { Database } from "./database";
import { migrateDatabase } from "./migrate";
import { createPool } from "./pool";
import { createRecordCipher, readKeyId, type EncryptedRow, type RecordCipher } from "./recordCipher";
import { hasRestoreMarker } from "./restoreMarker";
import { users, type UserContent } from "./tables/accounts";

export interface PooledDatabase extends Database {
  client: Pool;
}

export interface OpenOptions {
  /** Accepts a database whose restore is unfinished, where removed members still have access. */
  isRestoring?: boolean;
}

export async function connectPool(databaseUrl: string, logger: Logger): Promise<Pool> {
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

/** A few users under each key id, so that a damaged row is not mistaken for a wrong key. */
const SAMPLE_USERS_SQL = `
  select id, email_hash as "emailHash", ciphertext from (
    select *, row_number() over (partition by substr(ciphertext, 1, 1 + get_byte(ciphertext, 0))) as row_index
    from users where length(ciphertext) > 0
  ) as numbered where row_index <= 10`;

function decryptUser(cipher: RecordCipher, row: EncryptedRow): UserContent & { unreadable?: true } {
  try {
    return cipher.decryptContent<UserContent>(users, row);
  } catch {
    throw createMissingKeyError(readKeyId(row.ciphertext));
  }
}

function createMissingKeyError(keyId: string | undefined): SettingsError {
  return new SettingsError(`DATA_KEYS lacks the key "${keyId}" that this database was encrypted with`);
}

/**
 * With a wrong data key every record would read as damaged. With a wrong INDEX_KEY no account would be found, and
 * each could be created again.
 */
async function verifyKeys(pool: Pool, { DATA_KEYS, INDEX_KEY }: DatabaseSettings): Promise<void> {
  // Without a logger, because a wrong key is not damage to the rows.
  const cipher = createRecordCipher(DATA_KEYS);
  const { rows } = await pool.query<EncryptedRow & { emailHash: Buffer }>(SAMPLE_USERS_SQL);
  const samples = rows.map((row) => ({ ...row, ...decryptUser(cipher, row) }));
  for (const { id } of DATA_KEYS) {
    const keySamples = samples.filter(({ ciphertext }) => readKeyId(ciphertext) === id);
    if (keySamples.length > 0 && keySamples.every(({ unreadable }) => unreadable))
      throw createMissingKeyError(id);
  }
  for (const { email, emailHash, unreadable } of samples) {
    if (!unreadable && !computeKeyedHash(INDEX_KEY, "email", email).equals(emailHash))
      throw new SettingsError("INDEX_KEY is not the key that this database was written with");
  }
}

/** Connects, applies pending migrations and checks that the keys in `settings` belong to this database. */
export async function openDatabase(
  settings: DatabaseSettings,
  migrationsDirectory: string,
  logger: Logger,
  { isRestoring }: OpenOptions = {},
): Promise<PooledDatabase> {
  const pool = await connectPool(settings.DATABASE_URL, logger);
  const database: PooledDatabase = {
    client: pool,
    orm: drizzle(pool, { casing: "snake_case" }),
    cipher: createRecordCipher(settings.DATA_KEYS, logger),
  };
  try {
    if (!isRestoring && (await hasRestoreMarker(pool)))
      throw new SettingsError("The restore of this database is unfinished. Run restore-backup again.");
    await migrateDatabase(pool, migrationsDirectory);
    await verifyKeys(pool, settings);
    return database;
  } catch (error) {
    await pool.end();
    throw error;
  }
}
