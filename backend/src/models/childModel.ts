import { eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { children, type ChildRecord } from "./tables/children";

export interface ChildModel {
  findChild(id: string): Promise<ChildRecord | undefined>;
  listChildren(ids: string[]): Promise<ChildRecord[]>;
  /** Includes deleted children. */
  listOwnedChildren(ownerId: string): Promise<ChildRecord[]>;
  /** Reads the child and holds a row lock until the transaction ends. */
  lockChild(id: string): Promise<ChildRecord | undefined>;
  /** Inserts or replaces the child. */
  saveChild(child: ChildRecord): Promise<void>;
}

export function createChildModel(database: Database): ChildModel {
  const table = createEncryptedTable<ChildRecord>(database, children);
  return {
    findChild: (id) => table.findRecord(eq(children.id, id)),
    listChildren: (ids) => table.listRecords(inArray(children.id, ids)),
    listOwnedChildren: (ownerId) => table.listRecords(eq(children.ownerId, ownerId)),
    lockChild: (id) => table.lockRecord(eq(children.id, id)),
    saveChild: table.saveRecord,
  };
}
