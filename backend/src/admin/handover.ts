import { randomUUID } from "node:crypto";
import type { Store } from "../models/store";
import { systemClock } from "../ports/clock";
import { saveOwnerChange } from "../services/circle/ownershipService";

/** Makes `userId` the owner again, after a restore undid a handover. `store` must be inside a transaction. */
export async function repeatHandover(store: Store, childId: string, userId: string): Promise<void> {
  const child = (await store.children.lockChild(childId))!;
  const ownerMembership = (await store.memberships.findMembership(childId, child.ownerId))!;
  // The new owner may have joined after the backup, and the former one may have been removed.
  const membership = (await store.memberships.findMembership(childId, userId)) ?? {
    ...ownerMembership,
    id: randomUUID(),
    userId,
    createdAt: systemClock.now(),
  };
  const formerOwnerStatus = (await store.holds.hasCircleHold(childId)) ? "held" : "active";
  await saveOwnerChange(
    { store, clock: systemClock },
    { child, membership: { ...ownerMembership, status: formerOwnerStatus } },
    { ...membership, status: "active", removedByOwner: false, expiredOrgIds: null },
  );
}
