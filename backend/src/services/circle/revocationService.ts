import { uniq } from "es-toolkit";
import { runInTransaction, type ServiceContext } from "../context";
import { endAssignments, endLink, listAssignments } from "../orgs/assignedAccess";
import { endExpiredMemberships, listChildIdsWithDueExpiry } from "./membershipRemoval";

// Closing an organisation or leaving its roster can affect thousands of circles. One statement revokes the
// assignments, which ends their access at once. Each circle is then settled in a transaction of its own.

const CIRCLES_PER_REQUEST = 20;
/** Shorter than the job's interval, so that runs do not pile up. */
const JOB_DURATION_MS = 50_000;

/** Requires the organisation's row lock, and locks no child. Resolves to the children whose circles need settling. */
export async function revokeAssignments(
  { store, clock }: ServiceContext,
  filter: { orgId: string; therapistId?: string },
  actorId: string,
): Promise<string[]> {
  const revoked = await store.assignments.revokeAssignments(filter, {
    revokedAt: clock.now(),
    revokedBy: actorId,
  });
  for (const userId of uniq(revoked.map(({ therapistId }) => therapistId)))
    await store.clusterEvents.publishEvent({ type: "user-access.changed", userId });
  return uniq(revoked.map(({ childId }) => childId));
}

/**
 * Ends the child's revoked assignments, its links to closed organisations and the memberships past their end date.
 * Requires the child's row lock.
 */
export async function settleLockedCircle(transaction: ServiceContext, childId: string): Promise<void> {
  const { store } = transaction;
  for (const assignment of await listAssignments(transaction, { childId })) {
    if (assignment.revokedAt) await endAssignments(transaction, assignment, assignment.revokedBy);
  }
  for (const link of await store.orgLinks.listChildLinks(childId)) {
    const org = await store.orgs.findOrg(link.orgId);
    if (org?.closedAt) await endLink(transaction, link, org.closedBy);
  }
  await endExpiredMemberships(transaction, childId);
}

export function settleCircle(context: ServiceContext, childId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await transaction.store.children.lockChild(childId);
    await settleLockedCircle(transaction, childId);
  });
}

/** Call it once the revocation is committed. It leaves the other circles, and any that fail, to the job. */
export async function settleFirstCircles(context: ServiceContext, childIds: string[]): Promise<void> {
  try {
    for (const childId of childIds.slice(0, CIRCLES_PER_REQUEST)) await settleCircle(context, childId);
  } catch (error) {
    context.logger.warn({ error }, "circle not settled");
  }
}

/** The scheduled job. A circle that fails blocks no other, and is tried again in the next run. */
export async function settlePendingCircles(context: ServiceContext): Promise<void> {
  const { store, clock, logger } = context;
  const deadlineMs = clock.now().getTime() + JOB_DURATION_MS;
  const childIds = new Set([
    ...(await store.assignments.listChildIdsWithPendingRevocation()),
    ...(await store.orgLinks.listChildIdsLinkedToClosedOrgs()),
    ...(await listChildIdsWithDueExpiry(context)),
  ]);
  for (const childId of childIds) {
    if (clock.now().getTime() > deadlineMs) return;
    await settleCircle(context, childId).catch((error: unknown) =>
      logger.warn({ error }, "circle not settled"),
    );
  }
}
