import { DAY_MS } from "@inchstones/core";
import { addMember, createFamily, createGoal, readSuccessBody } from "../../../test/support/api";

/** The instant `offsetMs` after the current time. */
export function buildInstant(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** A start that makes a new session lock at once. */
export function buildLockedStart() {
  return buildInstant(-8 * DAY_MS);
}

/** A revision stamped one millisecond after `revision`. */
export function buildEdit(revision, changes = {}) {
  return { ...revision, updatedAt: new Date(Date.parse(revision.updatedAt) + 1).toISOString(), ...changes };
}

export function buildDeletion({ id, childId, updatedAt }, changes = {}) {
  return buildEdit({ id, childId, updatedAt, deleted: true }, changes);
}

export async function syncBatch(user, sessions: unknown[]) {
  return (await readSuccessBody(user.post("/sessions/sync", { sessions }))).results;
}

export async function readSession(user, sessionId: string) {
  return (await readSuccessBody(user.get(`/sessions/${sessionId}`))).session;
}

export async function listSessionIds(user, childId: string, query = {}) {
  const { sessions } = await readSuccessBody(user.get(`/children/${childId}/sessions`).query(query));
  return sessions.map((session) => session.id);
}

/** A family with a motor goal and a communication goal, and a therapist who has `areaScope`. */
export async function createCircle(server, areaScope: string[] = []) {
  const { owner, child, goal: motorGoal } = await createFamily(server);
  const speechGoal = await createGoal(owner, child.id, { areaKey: "communication", title: "Ask for help" });
  const therapist = await addMember(server, owner, child.id, { displayName: "Test Therapist", areaScope });
  const memberPath = `/children/${child.id}/members/${therapist.membershipId}`;
  return {
    owner,
    child,
    motorGoal,
    speechGoal,
    therapist,
    updateTherapist: (changes) => readSuccessBody(owner.patch(memberPath, changes)),
    removeTherapist: () => readSuccessBody(owner.delete(memberPath)),
  };
}
