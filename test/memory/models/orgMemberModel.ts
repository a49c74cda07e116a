import type { OrgMemberModel } from "../../../backend/src/models/orgMemberModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createOrgMemberModel({ tables }: MemoryDatabase): OrgMemberModel {
  return {
    findOrgMember: async (orgId, userId) =>
      tables.orgMembers.find((row) => row.orgId === orgId && row.userId === userId),
    listOrgMembers: async (orgId) => tables.orgMembers.filter((row) => row.orgId === orgId),
    listUserOrgMemberships: async (userId) => tables.orgMembers.filter((row) => row.userId === userId),
    listMembersAmong: async (orgIds, userIds) =>
      tables.orgMembers.filter((row) => orgIds.includes(row.orgId) && userIds.includes(row.userId)),
    async removeAllOrgMembers(orgId) {
      tables.orgMembers = tables.orgMembers.map((row) =>
        row.orgId === orgId ? { ...row, status: "removed" } : row,
      );
    },
    saveOrgMember: async (member) => upsertRow(tables.orgMembers, member, ["orgId", "userId"]),
  };
}
