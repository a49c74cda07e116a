import { and, desc, eq, inArray, isNotNull, sql } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { buildListCondition } from "./listCondition";
import { runPreparedQuery } from "./preparedQuery";
import { children, type ChildRecord } from "./tables/children";
import { memberships } from "./tables/memberships";

export interface ChildModel {
  listChildren(ids: string[]): Promise<ChildRecord[]>;
  /** Includes deleted children. */
  listOwnedChildren(ownerId: string): Promise<ChildRecord[]>;
  /** Includes deleted children, which can be restored. */
  countOwnedChildren(ownerId: string): Promise<number>;
  findWeekStartDay(id: string): Promise<number | undefined>;
  /** The deleted children in which the user has an active membership, most recently deleted first. */
  listDeletedChildren(userId: string): Promise<ChildRecord[]>;
  /** Reads the child and holds a row lock until the transaction ends. */
  lockChild(id: string): Promise<ChildRecord | undefined>;
  /** Like `lockChild`, but finds and locks nothing unless `ownerId` owns the child. */
  lockOwnedChild(id: string, ownerId: string): Promise<ChildRecord | undefined>;
  /** Resolves to false, and changes nothing, if a child with that id exists. */
  insertChild(child: ChildRecord): Promise<boolean>;
  /** Inserts or replaces the child. */
  saveChild(child: ChildRecord): Promise<void>;
}

export function createChildModel(database: Database): ChildModel {
  const { orm } = database;
  const table = createEncryptedTable<ChildRecord>(database, children);
  return {
    listChildren: (ids) => table.listRecords(buildListCondition(children.id, ids)),
    listOwnedChildren: (ownerId) => table.listRecords(eq(children.ownerId, ownerId)),
    lockChild: (id) => table.lockRecord(eq(children.id, id)),
    lockOwnedChild: (id, ownerId) =>
      table.lockRecord(and(eq(children.id, id), eq(children.ownerId, ownerId))),
    insertChild: table.insertRecord,
    saveChild: table.saveRecord,
    countOwnedChildren: async (ownerId) => orm.$count(children, eq(children.ownerId, ownerId)),

    async findWeekStartDay(id) {
      const rows = await runPreparedQuery<{ weekStartDay: number }>(
        database,
        sql`select week_start_day as "weekStartDay" from children where id = ${id}`,
      );
      return rows[0]?.weekStartDay;
    },

    listDeletedChildren(userId) {
      const memberChildIds = orm
        .select({ id: memberships.childId })
        .from(memberships)
        .where(and(eq(memberships.userId, userId), eq(memberships.status, "active")));
      return table.listRecords(and(inArray(children.id, memberChildIds), isNotNull(children.deletedAt)), {
        orderBy: [desc(children.deletedAt)],
      });
    },
  };
}
