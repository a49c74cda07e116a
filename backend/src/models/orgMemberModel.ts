import { and, eq } from "drizzle-orm";
import type { Database } from "./database";
import { orgMembers, type OrgMemberRecord } from "./tables/orgs";

/** Every query here includes removed members. */
export interface OrgMemberModel {
  findOrgMember(orgId: string, userId: string): Promise<OrgMemberRecord | undefined>;
  listOrgMembers(orgId: string): Promise<OrgMemberRecord[]>;
  listUserOrgMemberships(userId: string): Promise<OrgMemberRecord[]>;
  /** Inserts or replaces the member. */
  saveOrgMember(member: OrgMemberRecord): Promise<void>;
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

    async saveOrgMember(member) {
      await orm
        .insert(orgMembers)
        .values(member)
        .onConflictDoUpdate({ target: [orgMembers.orgId, orgMembers.userId], set: member });
    },
  };
}
