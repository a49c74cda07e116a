import { SECOND_MS } from "@inchstones/core";
import { buildEntry, buildSession, logSession } from "../../../../test/support/api";
import type { AccessScenario } from "../accessScenario";
import { AUTHOR, MEMBERS, targetChild, WRITERS, type AccessCase } from "./accessCase";

/** Syncs a revision with `overrides` to a new session of the contributor's. */
function targetEditableSession(overrides: object) {
  return async ({ server, users, child }: AccessScenario) => {
    const { id } = await logSession(users.contributor, child.id);
    server.clock.advanceTime(SECOND_MS);
    const updatedAt = server.clock.now().toISOString();
    return { body: { sessions: [buildSession(child.id, { id, updatedAt, ...overrides })] } };
  };
}

export const SESSION_CASES: AccessCase[] = [
  { endpoint: "listSessions", allowed: MEMBERS, buildCall: targetChild() },
  { endpoint: "listSessionDetails", allowed: MEMBERS, buildCall: targetChild() },
  { endpoint: "listSessionAuthors", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "getSession",
    allowed: ["owner", "full", "contributor", "viewer"],
    buildCall: ({ lockedSession }) => ({ params: { id: lockedSession.id } }),
  },
  {
    endpoint: "listSessionVersions",
    allowed: AUTHOR,
    buildCall: ({ lockedSession }) => ({ params: { id: lockedSession.id } }),
  },
  {
    endpoint: "createAddendum",
    allowed: AUTHOR,
    changes: "addenda",
    buildCall: ({ lockedSession }) => ({ params: { id: lockedSession.id }, body: { body: "A correction" } }),
  },
  {
    endpoint: "syncSessions",
    variant: "new, without entries",
    allowed: WRITERS,
    changes: "sessions",
    buildCall: ({ child }) => ({ body: { sessions: [buildSession(child.id)] } }),
  },
  {
    endpoint: "syncSessions",
    variant: "new, with an out-of-scope entry",
    allowed: ["owner", "full", "contributor"],
    changes: "goalEntries",
    buildCall: ({ child, goal }) => ({
      body: { sessions: [buildSession(child.id, { entries: [buildEntry(goal.id, 40)] })] },
    }),
  },
  {
    endpoint: "syncSessions",
    variant: "edit",
    allowed: AUTHOR,
    changes: "sessions",
    buildCall: targetEditableSession({ whatHappened: "Edited" }),
  },
  {
    endpoint: "syncSessions",
    variant: "delete",
    allowed: AUTHOR,
    changes: "sessionTombstones",
    buildCall: targetEditableSession({ deleted: true }),
  },
];
