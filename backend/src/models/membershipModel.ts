import type { MemberStatus } from "@inchstones/core";
import { and, count, eq, isNull, lte, ne, not } from "drizzle-orm";
import type { Database } from "./database";
import { children } from "./tables/children";
import { memberships, type MembershipRecord } from "./tables/memberships";

export interface PendingEnd extends Pick<MembershipRecord, "childId" | "endsOn"> {
  timeZone: string;
}

/** The queries include memberships of every status. */
export interface MembershipModel {
  findMembership(childId: string, userId: string): Promise<MembershipRecord | undefined>;
  /** Oldest first. */
  listMemberships(childId: string): Promise<MembershipRecord[]>;
  /** Inserts or replaces the membership. */
  saveMembership(membership: MembershipRecord): Promise<void>;
  /** Writes only `changes`, so that it cannot undo a concurrent `changeUserStatus`. */
  updateMembership(id: string, changes: Partial<MembershipRecord>): Promise<void>;
  /** Needs no child's lock, and skips the circles that the user owns. Resolves to the ids of the children. */
  changeUserStatus(userId: string, change: { from: MemberStatus; to: MemberStatus }): Promise<string[]>;
  /** Skips removed memberships and deleted children. */
  countUserCircles(userId: string): Promise<number>;
  /** The end dates up to `date` that have not been applied, with their children's time zones. */
  listPendingEnds(date: string): Promise<PendingEnd[]>;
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

    async updateMembership(id, changes) {
      await orm.update(memberships).set(changes).where(eq(memberships.id, id));
    },

    async changeUserStatus(userId, { from, to }) {
      const rows = await orm
        .update(memberships)
        .set({ status: to })
        .where(
          and(eq(memberships.userId, userId), eq(memberships.status, from), ne(memberships.role, "owner")),
        )
        .returning({ childId: memberships.childId });
      return rows.map((row) => row.childId);
    },

    listPendingEnds: async (date) =>
      orm
        .select({ childId: memberships.childId, endsOn: memberships.endsOn, timeZone: children.timeZone })
        .from(memberships)
        .innerJoin(children, eq(children.id, memberships.childId))
        .where(and(lte(memberships.endsOn, date), not(memberships.removedByOwner))),

    async countUserCircles(userId) {
      const [row] = await orm
        .select({ circleCount: count() })
        .from(memberships)
        .innerJoin(children, eq(children.id, memberships.childId))
        .where(
          and(eq(memberships.userId, userId), ne(memberships.status, "removed"), isNull(children.deletedAt)),
        );
      return row!.circleCount;
    },
  };
}
