import type { HoldModel } from "../../../backend/src/models/holdModel";
import type { MemoryDatabase } from "../database";

export function createHoldModel({ tables }: MemoryDatabase): HoldModel {
  const hasCircleHold = (childId: string): boolean =>
    tables.circleHolds.some((hold) => hold.childId === childId);
  const hasHeldMember = (childId: string): boolean =>
    tables.memberships.some((membership) => membership.childId === childId && membership.status === "held");

  return {
    hasCircleHold: async (childId) => hasCircleHold(childId),
    listLinkedCircleHolds: async (orgId) =>
      tables.circleHolds.filter(({ childId }) =>
        tables.orgChildLinks.some((link) => link.orgId === orgId && link.childId === childId),
      ),
    listOwnedCircleHolds: async (ownerId) =>
      tables.circleHolds.filter(({ childId }) =>
        tables.children.some(
          (child) => child.id === childId && child.ownerId === ownerId && !child.deletedAt,
        ),
      ),
    async deleteCircleHold(childId) {
      tables.circleHolds = tables.circleHolds.filter((hold) => hold.childId !== childId);
    },
    listRosterHolds: async (orgIds) => tables.rosterHolds.filter(({ orgId }) => orgIds.includes(orgId)),
    async deleteRosterHold(orgId) {
      tables.rosterHolds = tables.rosterHolds.filter((hold) => hold.orgId !== orgId);
    },
    listChildIdsAwaitingRoster: async (orgId) =>
      tables.orgChildLinks
        .filter((link) => link.orgId === orgId && hasHeldMember(link.childId) && !hasCircleHold(link.childId))
        .map(({ childId }) => childId),
  };
}
