import type { AccessScenario } from "../accessScenario";
import { MEMBERS, OWNER, SIGNED_IN, targetChild, type AccessCase } from "./accessCase";

async function targetDeletedChild({ users, child }: AccessScenario) {
  await users.owner.delete(`/children/${child.id}`).expect(204);
  return { params: { id: child.id } };
}

export const CHILD_CASES: AccessCase[] = [
  { endpoint: "listChildren", allowed: SIGNED_IN },
  {
    endpoint: "createChild",
    allowed: SIGNED_IN,
    changes: "children",
    buildCall: () => ({ body: { firstName: "Alex", timeZone: "UTC" } }),
  },
  { endpoint: "getChild", allowed: MEMBERS, buildCall: targetChild() },
  { endpoint: "getHome", allowed: MEMBERS, buildCall: targetChild() },
  { endpoint: "updateChild", allowed: OWNER, changes: "children", buildCall: targetChild({ notes: "New" }) },
  {
    endpoint: "deleteChild",
    allowed: OWNER,
    changes: "children",
    altersScenario: true,
    buildCall: targetChild(),
  },
  {
    endpoint: "restoreChild",
    allowed: OWNER,
    changes: "children",
    buildCall: targetDeletedChild,
  },
  {
    endpoint: "deleteChild",
    variant: "repeated",
    allowed: OWNER,
    altersScenario: true,
    buildCall: targetDeletedChild,
  },
  { endpoint: "listDeletedChildren", allowed: SIGNED_IN },
  { endpoint: "exportJson", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
  { endpoint: "exportCsv", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
];
