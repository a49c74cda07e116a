import { eq, getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { LockStrength, PgColumn, PgTable } from "drizzle-orm/pg-core";
import { memoize } from "es-toolkit";
import type { Database } from "./database";
import { isPlaceholderContent } from "./placeholderContent";
import type { EncryptedRow } from "./recordCipher";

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

/** Drizzle's select builder works the column list out for each query, which costs more than the query. */
const getSelectSql = memoize((table: TableWithId): SQL => {
  const columns = Object.entries(getTableColumns(table)).map(
    ([name, column]) => `"${toSnakeCase(column.name)}" as "${name}"`,
  );
  return sql.raw(`select ${columns.join(", ")} from "${getTableName(table)}"`);
});

const listPlainColumns = memoize((table: TableWithId) =>
  Object.entries(getTableColumns(table)).filter(([name]) => name !== "ciphertext"),
);

export function createEncryptedTable<Row extends { id: string }>(
  { orm, cipher }: Database,
  table: TableWithId,
): EncryptedTable<Row> {
  const isEncrypted = "ciphertext" in table;

  function readRow(row: Record<string, unknown> & EncryptedRow): Row {
    const record: Record<string, unknown> = {};
    for (const [name, column] of listPlainColumns(table))
      record[name] = row[name] === null ? null : column.mapFromDriverValue(row[name]);
    return Object.assign(record, isEncrypted && cipher.decryptContent<Row>(table, row)) as Row;
  }

  async function selectRecords(condition: SQL | undefined, clausesSql: SQL): Promise<Row[]> {
    const { rows } = await orm.execute<Record<string, unknown> & EncryptedRow>(
      sql`${getSelectSql(table)} where ${condition ?? sql`true`} ${clausesSql}`,
    );
    return rows.map(readRow);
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

  function listRecords(
    condition: SQL | undefined,
    { orderBy = [], limit }: ListOptions = {},
  ): Promise<Row[]> {
    const orderSql = sql`order by ${sql.join(orderBy, sql`, `)}`.if(orderBy.length > 0);
    return selectRecords(condition, sql`${orderSql} limit ${limit ?? null}`);
  }

  return {
    listRecords,

    findRecord: async (condition) => (await listRecords(condition))[0],

    async lockRecord(condition, strength = "no key update") {
      return (await selectRecords(condition, sql.raw(`for ${strength}`)))[0];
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
