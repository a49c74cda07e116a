import type { ChildModel } from "../../../backend/src/models/childModel";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";

export function createChildModel({ tables }: MemoryDatabase): ChildModel {
  return {
    lockChild: async (id) => tables.children.find((child) => child.id === id),
    lockOwnedChild: async (id, ownerId) =>
      tables.children.find((child) => child.id === id && child.ownerId === ownerId),
    listChildren: async (ids) => tables.children.filter((child) => ids.includes(child.id)),
    listOwnedChildren: async (ownerId) => tables.children.filter((child) => child.ownerId === ownerId),
    listDeletedChildren: async (userId) =>
      tables.memberships
        .filter((membership) => membership.userId === userId && membership.status === "active")
        .flatMap(({ childId }) => tables.children.filter((child) => child.id === childId && child.deletedAt))
        .sort((a, b) => b.deletedAt!.getTime() - a.deletedAt!.getTime()),
    countOwnedChildren: async (ownerId) =>
      tables.children.filter((child) => child.ownerId === ownerId).length,
    findWeekStartDay: async (id) => tables.children.find((child) => child.id === id)?.weekStartDay,
    insertChild: async (child) => insertRow(tables.children, child),
    saveChild: async (child) => upsertRow(tables.children, child, ["id"]),
  };
}
