import type { OrgMemberModel } from "../../../backend/src/models/orgMemberModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createOrgMemberModel({ tables }: MemoryDatabase): OrgMemberModel {
  return {
    findOrgMember: async (orgId, userId) =>
      tables.orgMembers.find((row) => row.orgId === orgId && row.userId === userId),
    listOrgMembers: async (orgId) => tables.orgMembers.filter((row) => row.orgId === orgId),
    listUserOrgMemberships: async (userId) => tables.orgMembers.filter((row) => row.userId === userId),
    saveOrgMember: async (member) => upsertRow(tables.orgMembers, member, ["orgId", "userId"]),
  };
}
