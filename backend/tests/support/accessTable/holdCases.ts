import { ADMIN, OWNER, SIGNED_IN, targetChild, type AccessCase } from "./accessCase";

const RELEASE = { confirmedUserIds: [] };

/** The scenario has no hold, so a release must change nothing. */
export const HOLD_CASES: AccessCase[] = [
  { endpoint: "listHolds", allowed: SIGNED_IN },
  { endpoint: "releaseCircleHold", allowed: OWNER, buildCall: targetChild(RELEASE) },
  {
    endpoint: "releaseRosterHold",
    allowed: ADMIN,
    buildCall: ({ org }) => ({ params: { id: org.id }, body: RELEASE }),
  },
];
