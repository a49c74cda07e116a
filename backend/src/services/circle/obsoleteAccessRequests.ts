import { canRequestGoalAccess } from "@inchstones/core";
import type { Store } from "../../models/store";

/** Closes the waiting requests of members who have left, or whose access is no longer what they asked from. */
export async function closeObsoleteAccessRequests(store: Store, childId: string): Promise<void> {
  const model = store.getModel("accessRequests");
  for (const request of await model.listRecords({ where: { childId, status: "waiting" } })) {
    const membership = await store.memberships.findMembership(childId, request.authorId);
    if (!membership || !canRequestGoalAccess(membership))
      await model.saveRecord({ ...request, status: "closed" });
  }
}
