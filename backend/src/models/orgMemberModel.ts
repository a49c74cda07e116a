import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { orgMembers, type OrgMemberRecord } from "./tables/orgs";

/** The queries include members of every status. */
export interface OrgMemberModel {
  findOrgMember(orgId: string, userId: string): Promise<OrgMemberRecord | undefined>;
  listOrgMembers(orgId: string): Promise<OrgMemberRecord[]>;
  listUserOrgMemberships(userId: string): Promise<OrgMemberRecord[]>;
  listMembersAmong(orgIds: string[], userIds: string[]): Promise<OrgMemberRecord[]>;
  /** Inserts or replaces the member. */
  saveOrgMember(member: OrgMemberRecord): Promise<void>;
  removeAllOrgMembers(orgId: string): Promise<void>;
}

export function createOrgMemberModel({ orm }: Database): OrgMemberModel {
  return {
    async findOrgMember(orgId, userId) {
      const [row] = await orm
        .select()
        .from(orgMembers)
        .where(and(eq(orgMembers.orgId, orgId), eq(orgMembers.userId, userId)));
      return row;
    },

    listOrgMembers: async (orgId) => orm.select().from(orgMembers).where(eq(orgMembers.orgId, orgId)),

    listUserOrgMemberships: async (userId) =>
      orm.select().from(orgMembers).where(eq(orgMembers.userId, userId)),

    listMembersAmong: async (orgIds, userIds) =>
      orm
        .select()
        .from(orgMembers)
        .where(and(inArray(orgMembers.orgId, orgIds), inArray(orgMembers.userId, userIds))),

    async removeAllOrgMembers(orgId) {
      await orm.update(orgMembers).set({ status: "removed" }).where(eq(orgMembers.orgId, orgId));
    },

    async saveOrgMember(member) {
      await orm
        .insert(orgMembers)
        .values(member)
        .onConflictDoUpdate({ target: [orgMembers.orgId, orgMembers.userId], set: member });
    },
  };
}
