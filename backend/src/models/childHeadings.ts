import { and, inArray, isNull, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";
import { LRUCache } from "lru-cache";
import { buildCiphertextVersionSql } from "./ciphertextVersion";
import type { Database } from "./database";
import { children, type ChildContent, type ChildRecord } from "./tables/children";

export type ChildHeading = Pick<ChildRecord, "id" | "ownerId" | "timeZone" | "firstName">;

/** A child's ciphertext also holds their notes, so a whole caseload's would not fit in memory. */
const CHILDREN_PER_BATCH = 100;

const VERSION_SQL = sql<string>`${children.id} || ${buildCiphertextVersionSql(children)}`;

const cachedNamesByVersion = new LRUCache<string, string>({ max: 50_000 });

/** Reads and decrypts a child's ciphertext only the first time that this process meets that version of it. */
export async function listChildHeadings({ orm, cipher }: Database, ids: string[]): Promise<ChildHeading[]> {
  const rows = await orm
    .select({ id: children.id, ownerId: children.ownerId, timeZone: children.timeZone, version: VERSION_SQL })
    .from(children)
    .where(and(sql`${children.id} = any(${sql.param(ids)})`, isNull(children.deletedAt)));
  const namesById = new Map(rows.map(({ id, version }) => [id, cachedNamesByVersion.get(version)]));
  const uncachedIds = rows.map(({ id }) => id).filter((id) => namesById.get(id) === undefined);

  for (const batchIds of chunk(uncachedIds, CHILDREN_PER_BATCH)) {
    const encryptedRows = await orm
      .select({ id: children.id, ciphertext: children.ciphertext, version: VERSION_SQL })
      .from(children)
      .where(inArray(children.id, batchIds));
    for (const row of encryptedRows) {
      const { firstName, unreadable } = cipher.decryptContent<ChildContent>(children, row);
      namesById.set(row.id, firstName);
      if (!unreadable) cachedNamesByVersion.set(row.version, firstName);
    }
  }
  return rows.flatMap(({ id, ownerId, timeZone }) => {
    const firstName = namesById.get(id);
    return firstName === undefined ? [] : { id, ownerId, timeZone, firstName };
  });
}
