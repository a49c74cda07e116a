import type { HoldList } from "@inchstones/core";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { listCircleHolds } from "./circleHoldService";
import { listRosterHolds } from "./rosterHoldService";

export async function listHolds(context: ServiceContext, caller: Caller): Promise<HoldList> {
  const [circles, orgMemberships] = await Promise.all([
    listCircleHolds(context, caller),
    context.store.orgMembers.listUserOrgMemberships(caller.userId),
  ]);
  return {
    circles,
    rosters: await listRosterHolds(context, caller, orgMemberships),
    isCallerHeld: caller.heldChildIds.length > 0 || orgMemberships.some(({ status }) => status === "held"),
  };
}
