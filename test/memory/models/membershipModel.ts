import type { MembershipModel } from "../../../backend/src/models/membershipModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createMembershipModel({ tables }: MemoryDatabase): MembershipModel {
  return {
    findMembership: async (childId, userId) =>
      tables.memberships.find((row) => row.childId === childId && row.userId === userId),
    listMemberships: async (childId) => tables.memberships.filter((row) => row.childId === childId),
    saveMembership: async (membership) => upsertRow(tables.memberships, membership, ["id"]),
    async updateMembership(id, changes) {
      tables.memberships = tables.memberships.map((row) => (row.id === id ? { ...row, ...changes } : row));
    },
    async changeUserStatus(userId, { from, to }) {
      const rows = tables.memberships.filter(
        (row) => row.userId === userId && row.status === from && row.role !== "owner",
      );
      for (const row of rows) upsertRow(tables.memberships, { ...row, status: to }, ["id"]);
      return rows.map((row) => row.childId);
    },
    listPendingEnds: async (date) =>
      tables.memberships
        .filter(({ endsOn, removedByOwner }) => endsOn && endsOn <= date && !removedByOwner)
        .map((row) => ({ ...row, timeZone: tables.children.find(({ id }) => id === row.childId)!.timeZone })),
    countUserCircles: async (userId) =>
      tables.memberships
        .filter((row) => row.userId === userId && row.status !== "removed")
        .filter((row) => tables.children.some((child) => child.id === row.childId && !child.deletedAt))
        .length,
  };
}
