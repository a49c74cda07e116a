import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@inchstones/core";
import { buildEntry, buildSession, logSession } from "../../../../test/support/api";
import { createPost } from "../../../../test/support/posts";
import type { AccessScenario } from "../accessScenario";
import { AUTHOR, MEMBERS, OWNER, SIGNED_IN, targetChild, WRITERS, type AccessCase } from "./accessCase";

const GOAL_FIELDS = { title: "Wave goodbye", measureType: "count", baseline: 0, target: 5 };

/** Syncs a revision with `overrides` to a new session of the contributor's. */
function targetEditableSession(overrides: object) {
  return async ({ server, users, child }: AccessScenario) => {
    const { id } = await logSession(users.contributor, child.id);
    server.clock.advanceTime(SECOND_MS);
    const updatedAt = server.clock.now().toISOString();
    return { body: { sessions: [buildSession(child.id, { id, updatedAt, ...overrides })] } };
  };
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
  { endpoint: "exportJson", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
  { endpoint: "exportCsv", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
  { endpoint: "listPosts", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "createPost",
    allowed: WRITERS,
    changes: "posts",
    buildCall: ({ child }) => ({ params: { id: child.id }, body: { id: randomUUID(), body: "Hello" } }),
  },
  {
    endpoint: "updatePost",
    allowed: WRITERS,
    changes: "posts",
    buildCall: async ({ users, child }) => ({
      params: { id: (await createPost(users.owner, child.id)).id },
      body: { pinned: true },
    }),
  },
];

export const GOAL_CASES: AccessCase[] = [
  { endpoint: "listGoals", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "createGoal",
    variant: "in scope",
    allowed: ["owner", "full", "scoped"],
    changes: "goals",
    buildCall: targetChild({ ...GOAL_FIELDS, areaKey: "communication" }),
  },
  {
    endpoint: "createGoal",
    variant: "out of scope",
    allowed: ["owner", "full"],
    changes: "goals",
    buildCall: targetChild({ ...GOAL_FIELDS, areaKey: "motor" }),
  },
  {
    endpoint: "getGoal",
    allowed: ["owner", "full", "contributor", "viewer"],
    buildCall: ({ goal }) => ({ params: { id: goal.id } }),
  },
  {
    endpoint: "updateGoal",
    allowed: ["owner", "full"],
    changes: "goals",
    buildCall: ({ goal }) => ({ params: { id: goal.id }, body: { title: randomUUID() } }),
  },
  {
    endpoint: "updateGoal",
    variant: "moving a goal with entries",
    allowed: OWNER,
    changes: "goals",
    altersScenario: true,
    buildCall: ({ goal }) => ({ params: { id: goal.id }, body: { areaKey: "communication" } }),
  },
  { endpoint: "getProgress", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "getReview",
    allowed: MEMBERS,
    buildCall: targetChild({ from: "2020-01-01", to: "2199-01-01" }),
  },
];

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
