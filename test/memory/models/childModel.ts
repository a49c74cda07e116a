import type { ChildModel } from "../../../backend/src/models/childModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createChildModel({ tables }: MemoryDatabase): ChildModel {
  const findChild: ChildModel["findChild"] = async (id) => tables.children.find((child) => child.id === id);

  return {
    findChild,
    lockChild: findChild,
    listChildren: async (ids) => tables.children.filter((child) => ids.includes(child.id)),
    listOwnedChildren: async (ownerId) => tables.children.filter((child) => child.ownerId === ownerId),
    saveChild: async (child) => upsertRow(tables.children, child, ["id"]),
  };
}
