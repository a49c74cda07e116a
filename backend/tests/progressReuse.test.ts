import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@inchstones/core";
import {
  addMember,
  buildEntry,
  createFamily,
  createGoal,
  readSuccessBody,
  syncSession,
} from "../../test/support/api";
import { buildImport, createImport } from "../../test/support/imports";
import { createNote } from "../../test/support/notes";
import { getInstantDaysAgo, logGoalValue } from "../../test/support/progress";
import { setUpPostgresServer } from "./support/servers";
import { buildDeletion, buildEdit, buildInstant } from "./support/sessions";

const server = setUpPostgresServer();
let owner, child, goal, lockedSession, session, note;

beforeAll(async () => {
  ({ owner, child, goal } = await createFamily(server));
  lockedSession = await logGoalValue(owner, goal, 30, getInstantDaysAgo(20));
  await logGoalValue(owner, goal, 35, getInstantDaysAgo(15));
  session = await logGoalValue(owner, goal, 40, getInstantDaysAgo(1));
  note = await createNote(owner, child.id, { kind: "change", occurredAt: getInstantDaysAgo(10) });
});
afterEach(() => jest.restoreAllMocks());

const readProgress = (user = owner, query = "window=all") =>
  readSuccessBody(user.get(`/children/${child.id}/progress?${query}`));

function readUncachedProgress() {
  jest
    .spyOn(server.context.store.progress, "readChildState")
    .mockResolvedValueOnce({ version: randomUUID(), hasChangeNotes: true });
  return readProgress();
}

test("members who may read the same records share one calculation", async () => {
  const therapist = await addMember(server, owner, child.id);
  const listEntries = jest.spyOn(server.context.store.progress, "listEntries");

  expect(await readProgress(therapist)).toEqual(await readProgress(owner));
  expect(listEntries).toHaveBeenCalledTimes(1);
});

test("a scoped member does not get the goals that another member read", async () => {
  const therapist = await addMember(server, owner, child.id, { areaScope: ["communication"] });
  await readProgress(owner);

  expect((await readProgress(therapist)).goals).toEqual([]);
});

test("a therapist does not get the parents' change note that the owner read", async () => {
  const therapist = await addMember(server, owner, child.id);
  const { id } = await createNote(owner, child.id, { kind: "change", audience: "parents" });

  expect(JSON.stringify(await readProgress(owner))).toContain(id);
  expect(JSON.stringify(await readProgress(therapist))).not.toContain(id);
});

test.each([
  ["a new session", () => logGoalValue(owner, goal, 50, getInstantDaysAgo(2))],
  ["an edit", () => syncSession(owner, buildEdit(session, { entries: [buildEntry(goal.id, 45)] }))],
  ["a deletion", () => syncSession(owner, buildDeletion({ ...session, updatedAt: buildInstant(HOUR_MS) }))],
  [
    "a voided session",
    () => owner.post(`/sessions/${lockedSession.id}/addenda`, { body: "Error", voidSession: true }),
  ],
  ["an import", () => createImport(owner, child.id, buildImport(goal.id))],
  ["a new goal", () => createGoal(owner, child.id)],
  ["a new target", () => owner.patch(`/goals/${goal.id}`, { target: 90 })],
  ["an edited change note", () => owner.patch(`/notes/${note.id}`, { body: "New school" })],
  ["an author's new name", () => owner.patch("/account", { displayName: "Renamed" })],
])("progress is calculated again after %s", async (_title, applyChange) => {
  const progressBefore = await readProgress();

  await applyChange();

  const progress = await readProgress();
  expect(progress).not.toEqual(progressBefore);
  expect(progress).toEqual(await readUncachedProgress());
});

test("the reading of fixed dates follows today's date", async () => {
  const recentGoal = await createGoal(owner, child.id);
  await logGoalValue(owner, recentGoal, 30, getInstantDaysAgo(20));
  const readSuggestedWindow = async () =>
    (await readProgress(owner, "from=2025-01-01&to=2025-01-31")).goals.at(-1).suggestedWindow;
  expect(await readSuggestedWindow()).toBe("4w");

  server.clock.advanceTime(10 * DAY_MS);

  expect(await readSuggestedWindow()).toBe("3m");
});
