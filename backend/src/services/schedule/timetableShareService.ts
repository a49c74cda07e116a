import { createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import type { ServiceContext } from "../context";

export function shareTimetable(
  context: ServiceContext,
  caller: Caller,
  { childId, membershipId }: { childId: string; membershipId: string },
  seesAllVisits: boolean,
): Promise<void> {
  return runWithCircleLock(context, caller, childId, "manageCircle", async ({ store }) => {
    const member = await store.getModel("memberships").findRecord(membershipId);
    if (member?.childId !== childId || member.status === "removed") throw createForbiddenError();
    const model = store.getModel("timetableShares");
    if (seesAllVisits) await model.insertRecord({ id: membershipId, childId, userId: member.userId });
    else await model.deleteRecords({ where: { id: membershipId } });
    await store.clusterEvents.publishEvent({ type: "access.changed", childId });
  });
}

/** Rewrites the child's shares, which moves the revision of the members who read the timetable through one. */
export async function bumpShareRevisions({ store }: ServiceContext, childId: string): Promise<void> {
  const model = store.getModel("timetableShares");
  for (const share of await model.listRecords({ where: { childId } })) await model.saveRecord({ ...share });
}
