import type { MembershipModel } from "../../../backend/src/models/membershipModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createMembershipModel({ tables }: MemoryDatabase): MembershipModel {
  return {
    findMembership: async (childId, userId) =>
      tables.memberships.find((row) => row.childId === childId && row.userId === userId),
    listMemberships: async (childId) => tables.memberships.filter((row) => row.childId === childId),
    saveMembership: async (membership) => upsertRow(tables.memberships, membership, ["id"]),
  };
}
