import { MEMBERS, OWNER, SIGNED_IN, targetChild, type AccessCase } from "./accessCase";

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
  { endpoint: "exportJson", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
  { endpoint: "exportCsv", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
];
