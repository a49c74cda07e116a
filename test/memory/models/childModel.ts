import type { ChildModel } from "../../../backend/src/models/childModel";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";

export function createChildModel({ tables }: MemoryDatabase): ChildModel {
  return {
    lockChild: async (id) => tables.children.find((child) => child.id === id),
    listChildren: async (ids) => tables.children.filter((child) => ids.includes(child.id)),
    listOwnedChildren: async (ownerId) => tables.children.filter((child) => child.ownerId === ownerId),
    insertChild: async (child) => insertRow(tables.children, child),
    saveChild: async (child) => upsertRow(tables.children, child, ["id"]),
  };
}
