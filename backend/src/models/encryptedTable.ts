import { eq, getTableColumns, type SQL } from "drizzle-orm";
import type { LockStrength, PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import { isPlaceholderContent } from "./placeholderContent";

export type TableWithId = PgTable & { id: PgColumn };
export type TableWithCiphertext = TableWithId & { ciphertext: PgColumn };

interface ListOptions {
  orderBy?: (PgColumn | SQL)[];
  limit?: number;
}

/** Queries over a table whose `ciphertext` column, if it has one, holds every field without a column of its own. */
export interface EncryptedTable<Row> {
  listRecords(condition: SQL | undefined, options?: ListOptions): Promise<Row[]>;
  findRecord(condition: SQL | undefined): Promise<Row | undefined>;
  /** The default strength does not block other transactions from inserting rows that reference this one. */
  lockRecord(condition: SQL | undefined, strength?: LockStrength): Promise<Row | undefined>;
  /** Resolves to false, and changes nothing, if a record with that id exists. */
  insertRecord(record: Row): Promise<boolean>;
  /** Inserts the record, or replaces the one with the same id. An unchanged placeholder leaves the ciphertext as it is. */
  saveRecord(record: Row): Promise<void>;
}

export function createEncryptedTable<Row extends { id: string }>(
  { orm, cipher }: Database,
  table: TableWithId,
): EncryptedTable<Row> {
  const isEncrypted = "ciphertext" in table;

  function decryptRow(row: object): Row {
    if (!isEncrypted) return row as Row;
    const { ciphertext, ...columns } = row as { id: string; ciphertext: Buffer };
    return { ...columns, ...cipher.decryptContent<Row>(table, { id: columns.id, ciphertext }) };
  }

  function splitFields(fields: object): { columns: Record<string, unknown>; content: object } {
    const tableColumns = getTableColumns(table);
    const columns = Object.fromEntries(Object.entries(fields).filter(([name]) => name in tableColumns));
    const content = Object.fromEntries(Object.entries(fields).filter(([name]) => !(name in tableColumns)));
    return { columns, content };
  }

  /** The values of every column except `id`. */
  function encryptFields({ id, ...fields }: Row): Record<string, unknown> {
    const { columns, content } = splitFields(fields);
    return isEncrypted ? { ...columns, ciphertext: cipher.encryptContent(table, id, content) } : columns;
  }

  async function listRecords(
    condition: SQL | undefined,
    { orderBy = [], limit }: ListOptions = {},
  ): Promise<Row[]> {
    const query = orm
      .select()
      .from(table)
      .where(condition)
      .orderBy(...orderBy);
    return (await (limit === undefined ? query : query.limit(limit))).map(decryptRow);
  }

  return {
    listRecords,

    findRecord: async (condition) => (await listRecords(condition))[0],

    async lockRecord(condition, strength = "no key update") {
      const [row] = await orm.select().from(table).where(condition).for(strength);
      return row && decryptRow(row);
    },

    async insertRecord(record) {
      const { rowCount } = await orm
        .insert(table)
        .values({ id: record.id, ...encryptFields(record) })
        .onConflictDoNothing({ target: table.id });
      return rowCount === 1;
    },

    async saveRecord(record) {
      if ("unreadable" in record && isPlaceholderContent(table, record)) {
        await orm.update(table).set(splitFields(record).columns).where(eq(table.id, record.id));
        return;
      }
      const row = encryptFields(record);
      await orm
        .insert(table)
        .values({ id: record.id, ...row })
        .onConflictDoUpdate({ target: table.id, set: row });
    },
  };
}
