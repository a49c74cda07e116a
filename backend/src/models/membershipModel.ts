import { and, eq } from "drizzle-orm";
import type { Database } from "./database";
import { memberships, type MembershipRecord } from "./tables/memberships";

/** Every query here includes removed memberships. */
export interface MembershipModel {
  findMembership(childId: string, userId: string): Promise<MembershipRecord | undefined>;
  /** Oldest first. */
  listMemberships(childId: string): Promise<MembershipRecord[]>;
  /** Inserts or replaces the membership. */
  saveMembership(membership: MembershipRecord): Promise<void>;
}

export function createMembershipModel({ orm }: Database): MembershipModel {
  return {
    async findMembership(childId, userId) {
      const [row] = await orm
        .select()
        .from(memberships)
        .where(and(eq(memberships.childId, childId), eq(memberships.userId, userId)));
      return row;
    },

    listMemberships: async (childId) =>
      orm
        .select()
        .from(memberships)
        .where(eq(memberships.childId, childId))
        .orderBy(memberships.createdAt, memberships.id),

    async saveMembership({ id, ...row }) {
      await orm
        .insert(memberships)
        .values({ id, ...row })
        .onConflictDoUpdate({ target: memberships.id, set: row });
    },
  };
}
