import { getTableName } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import { createMemoryTables, type MemoryTables } from "../../../test/memory/database";
import { createEncryptedTable } from "../../src/models/encryptedTable";
import type { RecordCipher } from "../../src/models/recordCipher";
import * as schema from "../../src/models/schema";

const TABLE_NAMES = Object.keys(createMemoryTables());

/** Any write to a table changes the position or the transaction id of one of its rows, or their number. */
const VERSIONS_QUERY = {
  name: "tableVersions",
  text: `select ${TABLE_NAMES.map(
    (name) => `array(select (ctid, xmin) from ${getTableName(schema[name])})::text as "${name}"`,
  ).join(", ")}`,
};

/** Reads PostgreSQL's tables, decrypted. A snapshot reads only those that changed since the last one. */
export function createTableReader(pool: Pool, cipher: RecordCipher) {
  const orm = drizzle(pool, { casing: "snake_case" });
  const cachedTables = new Map<string, { version: string; rows: unknown[] }>();

  function readTable(name: string) {
    const table = schema[name];
    return table.ciphertext
      ? createEncryptedTable({ orm, client: pool, cipher }, table).listRecords(undefined)
      : orm.select().from(table);
  }

  async function readTables() {
    const [versions] = (await pool.query(VERSIONS_QUERY)).rows;
    const tables = {};
    for (const name of TABLE_NAMES) {
      if (cachedTables.get(name)?.version !== versions[name])
        cachedTables.set(name, { version: versions[name], rows: await readTable(name) });
      tables[name] = [...cachedTables.get(name)!.rows];
    }
    return tables as MemoryTables;
  }

  return { readTables, listQueuedMail: () => readTable("outgoingMail") };
}
