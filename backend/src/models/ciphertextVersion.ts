import { sql, type Column, type SQL } from "drizzle-orm";

/** The start of a row's ciphertext, which holds its key id and random IV, and so changes with every write. */
export function buildCiphertextVersionSql(table: { ciphertext: Column }): SQL<string> {
  return sql<string>`encode(substring(${table.ciphertext} for 48), 'hex')`;
}
