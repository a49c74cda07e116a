import { and, eq, getTableName, gt, is, sql, type SQL } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import type { TableWithCiphertext } from "./encryptedTable";
import type { EncryptedRow } from "./recordCipher";
import * as schema from "./schema";

/** A batch of the largest rows, the chunks of files, is 12 MB. */
const BATCH_SIZE = 100;

/** Derived from the schema, so that a new table cannot be left out. */
export const ENCRYPTED_TABLES = Object.values<unknown>(schema).filter(
  (value): value is TableWithCiphertext => is(value, PgTable) && "ciphertext" in value,
);

export interface TableRotation {
  tableName: string;
  rotatedCount: number;
  /** Rows with a damaged ciphertext, whose bytes are kept behind the newest key id, so that the older key can be removed. */
  unreadableIds: string[];
  /** Rows that a server wrote with an older key while the rotation ran. */
  remainingCount: number;
}

function matchOlderKeys({ cipher }: Database, table: TableWithCiphertext): SQL {
  const prefix = cipher.currentKeyPrefix;
  return sql`substr(${table.ciphertext}, 1, ${prefix.length}) <> ${prefix}`;
}

/** Resolves to false if the row changed after it was read, in which case the newer content stays. */
async function replaceCiphertext(
  { orm }: Database,
  table: TableWithCiphertext,
  row: EncryptedRow,
  ciphertext: Buffer,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(table)
    .set({ ciphertext })
    .where(and(eq(table.id, row.id), eq(table.ciphertext, row.ciphertext)));
  return rowCount === 1;
}

async function* readOutdatedRows(
  database: Database,
  table: TableWithCiphertext,
): AsyncGenerator<EncryptedRow> {
  let lastId: string | undefined;
  do {
    const rows = (await database.orm
      .select({ id: table.id, ciphertext: table.ciphertext })
      .from(table)
      .where(and(matchOlderKeys(database, table), lastId ? gt(table.id, lastId) : undefined))
      .orderBy(table.id)
      .limit(BATCH_SIZE)) as EncryptedRow[];
    yield* rows;
    lastId = rows.at(-1)?.id;
  } while (lastId);
}

/**
 * Re-encrypts every row that is not under the newest key, and yields each table's result.
 * Each row commits by itself, so servers keep running and an interrupted rotation resumes where it stopped.
 */
export async function* rotateDataKey(database: Database): AsyncGenerator<TableRotation> {
  const { cipher } = database;
  for (const table of ENCRYPTED_TABLES) {
    let rotatedCount = 0;
    const unreadableIds: string[] = [];
    for await (const row of readOutdatedRows(database, table)) {
      const content = cipher.decryptContent<object>(table, row);
      const ciphertext = content.unreadable
        ? Buffer.concat([cipher.currentKeyPrefix, row.ciphertext])
        : cipher.encryptContent(table, row.id, content);
      if (!(await replaceCiphertext(database, table, row, ciphertext))) continue;
      if (content.unreadable) unreadableIds.push(row.id);
      else rotatedCount += 1;
    }
    const remainingCount = await database.orm.$count(table, matchOlderKeys(database, table));
    yield { tableName: getTableName(table), rotatedCount, unreadableIds, remainingCount };
  }
}
