import { eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { children, type ChildRecord } from "./tables/children";

export interface ChildModel {
  listChildren(ids: string[]): Promise<ChildRecord[]>;
  /** Includes deleted children. */
  listOwnedChildren(ownerId: string): Promise<ChildRecord[]>;
  /** Reads the child and holds a row lock until the transaction ends. */
  lockChild(id: string): Promise<ChildRecord | undefined>;
  /** Resolves to false, and changes nothing, if a child with that id exists. */
  insertChild(child: ChildRecord): Promise<boolean>;
  /** Inserts or replaces the child. */
  saveChild(child: ChildRecord): Promise<void>;
}

export function createChildModel(database: Database): ChildModel {
  const table = createEncryptedTable<ChildRecord>(database, children);
  return {
    listChildren: (ids) => table.listRecords(inArray(children.id, ids)),
    listOwnedChildren: (ownerId) => table.listRecords(eq(children.ownerId, ownerId)),
    lockChild: (id) => table.lockRecord(eq(children.id, id)),
    insertChild: table.insertRecord,
    saveChild: table.saveRecord,
  };
}
