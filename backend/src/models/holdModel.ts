import { and, eq, getTableColumns, inArray, isNull } from "drizzle-orm";
import type { Database } from "./database";
import { children } from "./tables/children";
import { circleHolds, rosterHolds, type CircleHoldRecord, type RosterHoldRecord } from "./tables/holds";
import { memberships } from "./tables/memberships";
import { orgChildLinks } from "./tables/orgs";

export interface HoldModel {
  hasCircleHold(childId: string): Promise<boolean>;
  /** The holds of the children ever linked to the organisation. */
  listLinkedCircleHolds(orgId: string): Promise<CircleHoldRecord[]>;
  /** Leaves out deleted children. */
  listOwnedCircleHolds(ownerId: string): Promise<CircleHoldRecord[]>;
  deleteCircleHold(childId: string): Promise<void>;
  listRosterHolds(orgIds: string[]): Promise<RosterHoldRecord[]>;
  deleteRosterHold(orgId: string): Promise<void>;
  /** The children ever linked to the organisation who have a held member although their circle's hold has ended. */
  listChildIdsAwaitingRoster(orgId: string): Promise<string[]>;
}

export function createHoldModel({ orm }: Database): HoldModel {
  return {
    hasCircleHold: async (childId) => (await orm.$count(circleHolds, eq(circleHolds.childId, childId))) > 0,

    listLinkedCircleHolds: async (orgId) =>
      orm
        .select(getTableColumns(circleHolds))
        .from(circleHolds)
        .innerJoin(orgChildLinks, eq(orgChildLinks.childId, circleHolds.childId))
        .where(eq(orgChildLinks.orgId, orgId)),

    listOwnedCircleHolds: async (ownerId) =>
      orm
        .select(getTableColumns(circleHolds))
        .from(circleHolds)
        .innerJoin(children, eq(children.id, circleHolds.childId))
        .where(and(eq(children.ownerId, ownerId), isNull(children.deletedAt))),

    async deleteCircleHold(childId) {
      await orm.delete(circleHolds).where(eq(circleHolds.childId, childId));
    },

    listRosterHolds: async (orgIds) =>
      orm.select().from(rosterHolds).where(inArray(rosterHolds.orgId, orgIds)),

    async deleteRosterHold(orgId) {
      await orm.delete(rosterHolds).where(eq(rosterHolds.orgId, orgId));
    },

    async listChildIdsAwaitingRoster(orgId) {
      const rows = await orm
        .selectDistinct({ childId: memberships.childId })
        .from(memberships)
        .innerJoin(orgChildLinks, eq(orgChildLinks.childId, memberships.childId))
        .leftJoin(circleHolds, eq(circleHolds.childId, memberships.childId))
        .where(
          and(eq(orgChildLinks.orgId, orgId), eq(memberships.status, "held"), isNull(circleHolds.childId)),
        );
      return rows.map(({ childId }) => childId);
    },
  };
}
