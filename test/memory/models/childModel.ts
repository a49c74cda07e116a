import type { ChildModel } from "../../../backend/src/models/childModel";
import type { MembershipRecord } from "../../../backend/src/models/tables/memberships";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";

export function createChildModel({ tables }: MemoryDatabase): ChildModel {
  function listActiveMemberships(userId: string): MembershipRecord[] {
    return tables.memberships.filter(
      (membership) => membership.userId === userId && membership.status === "active",
    );
  }

  return {
    lockChild: async (id) => tables.children.find((child) => child.id === id),
    lockOwnedChild: async (id, ownerId) =>
      tables.children.find((child) => child.id === id && child.ownerId === ownerId),
    listChildren: async (ids) => tables.children.filter((child) => ids.includes(child.id)),
    listOwnedChildren: async (ownerId) => tables.children.filter((child) => child.ownerId === ownerId),
    listDeletedChildren: async (userId) =>
      listActiveMemberships(userId)
        .flatMap(({ childId }) => tables.children.filter((child) => child.id === childId && child.deletedAt))
        .sort((a, b) => b.deletedAt!.getTime() - a.deletedAt!.getTime()),
    countCircles: async (userId) => ({
      circleCount: listActiveMemberships(userId).length,
      ownedCount: tables.children.filter((child) => child.ownerId === userId).length,
    }),
    findWeekStartDay: async (id) => tables.children.find((child) => child.id === id)?.weekStartDay,
    insertChild: async (child) => insertRow(tables.children, child),
    saveChild: async (child) => upsertRow(tables.children, child, ["id"]),
  };
}
