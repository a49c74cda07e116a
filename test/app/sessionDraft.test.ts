import { randomUUID } from "node:crypto";
import { createDraftFromSession } from "../../mobile/src/features/sessionDraft/createDraft";
import { listOrgChoices } from "../../mobile/src/features/sessionDraft/credit";
import { describeDraft } from "../../mobile/src/features/sessionDraft/describeDraft";
import { updateGoalEntry } from "../../mobile/src/features/sessionDraft/entries";
import { chooseSetup, findLastSetup } from "../../mobile/src/features/sessionDraft/sessionSetup";
import { buildEntry, buildSession } from "../support/api";
import { buildDraft, buildGoal, CHILD, NOW, runValidation } from "./support/sessionDrafts";

const [firstGoal, secondGoal] = [buildGoal(), buildGoal()];
const archivedGoal = buildGoal({ status: "archived" });
const goals = [firstGoal, secondGoal, archivedGoal];

describe("the setup of a new session", () => {
  const lastSetup = { goalIds: [secondGoal.id, archivedGoal.id], locationType: "school", durationMin: 50 };
  const sources = { goals, role: "therapist", preset: {}, lastSetup };

  test("repeats the last session's active goals, location and duration", () => {
    expect(chooseSetup(sources)).toEqual({
      goalIds: [secondGoal.id],
      locationType: "school",
      durationMin: 50,
    });
  });

  test("prefers a preset's goals and location", () => {
    const preset = { goalIds: [firstGoal.id], locationType: "home" };
    expect(chooseSetup({ ...sources, preset })).toEqual({ ...preset, durationMin: 50 });
  });

  test("for a visit, also lists the other active goals of the last session's areas", () => {
    const allGoals = [...goals, buildGoal({ areaKey: "sensory" })];
    const { goalIds } = chooseSetup({ ...sources, goals: allGoals, preset: { visit: {} } });
    expect(goalIds).toEqual([secondGoal.id, firstGoal.id]);
  });

  test("lists the active goals for an author's first session", () => {
    expect(chooseSetup({ ...sources, lastSetup: null }).goalIds).toEqual([firstGoal.id, secondGoal.id]);
  });

  test("leaves the choice to a new author when there are many goals", () => {
    const manyGoals = Array.from({ length: 12 }, () => buildGoal());
    expect(chooseSetup({ ...sources, goals: manyGoals, lastSetup: null }).goalIds).toEqual([]);
  });

  const ownSession = {
    authorId: "me",
    locationType: "online",
    durationMin: 20,
    entries: [{ goalId: firstGoal.id }],
  };

  test("takes an unsent session over the server's last one", () => {
    expect(findLastSetup([{ ...ownSession, syncState: "local" }], "me", lastSetup)).toEqual({
      goalIds: [firstGoal.id],
      locationType: "online",
      durationMin: 20,
    });
  });

  test.each([{ authorId: "colleague" }, { voided: true }])("ignores a session with %j", (overrides) => {
    expect(findLastSetup([{ ...ownSession, syncState: "synced", ...overrides }], "me", null)).toBeNull();
  });
});

describe("editing a session", () => {
  function resaveEntry(entry, currentGoals = goals) {
    const session = buildSession(randomUUID(), {
      startedAt: NOW.toISOString(),
      orgId: null,
      entries: [entry],
    });
    return runValidation(createDraftFromSession(session, currentGoals), currentGoals);
  }

  test("keeps the entry of an archived goal", () => {
    const entry = buildEntry(archivedGoal.id, 40, { note: "Last try" });
    expect(resaveEntry(entry).content.entries).toMatchObject([entry]);
  });

  test("keeps the entry of a goal that is not cached yet", () => {
    const entry = buildEntry(firstGoal.id, 40);
    expect(resaveEntry(entry, []).content.entries).toMatchObject([entry]);
  });

  test.each([12.345, 0.8, 1e-7])("keeps the value %d, which would be questioned if typed", (value) => {
    expect(resaveEntry(buildEntry(firstGoal.id, value)).content.entries).toMatchObject([{ value }]);
  });

  test("does not reread an unsent rating as a percent", () => {
    expect(resaveEntry(buildEntry(firstGoal.id, 3, { measureType: "rating" })).content).toBeNull();
  });
});

describe("validation", () => {
  test.each([
    ["rating", "Choose how the session went overall.", null],
    ["durationMin", "Duration in minutes is needed.", ""],
    ["durationMin", "Duration in minutes must be a whole number from 1 to 1,440.", "1441"],
    ["startedAt", "The start can't be in the future.", "2026-11-03T09:00:00.000Z"],
    ["startedAt", "The start can't be before the child's date of birth.", "2017-11-02T15:00:00.000Z"],
    ["whatHappened", "What happened can be up to 10,000 characters.", "a".repeat(10_001)],
    ["nextSteps", "Next steps can be up to 10,000 characters.", "a".repeat(10_001)],
  ])("reports on %s: %s", (field, message, value) => {
    expect(runValidation(buildDraft([], { [field]: value }))).toEqual({
      content: null,
      errors: [{ field, message }],
    });
  });

  test("accepts an edit's unchanged start, even if it could not be chosen now", () => {
    const storedSession = { startedAt: "2017-11-02T15:00:00.000Z", orgId: null };
    expect(runValidation(buildDraft([], storedSession), [], { storedSession }).errors).toEqual([]);
  });
});

describe("the credited organisation", () => {
  const [firstOrgId, secondOrgId, formerOrgId] = [randomUUID(), randomUUID(), randomUUID()];
  const from = "2026-09-01T09:00:00.000Z";
  const formerPeriod = { orgId: formerOrgId, from, to: "2026-10-31T09:00:00.000Z" };

  function buildChild(...currentOrgIds) {
    return {
      ...CHILD,
      assignmentPeriods: [formerPeriod, ...currentOrgIds.map((orgId) => ({ orgId, from, to: null }))],
    };
  }
  const child = buildChild(firstOrgId, secondOrgId);

  test.each([
    ["two covered the day and none is chosen", null],
    ["the chosen one no longer assigns the author", formerOrgId],
  ])("is asked for when %s", (_case, orgId) => {
    expect(runValidation(buildDraft([], { orgId }), [], { child }).errors).toMatchObject([
      { field: "orgId" },
    ]);
  });

  test("does not become the remaining one after the chosen one has unassigned the author", () => {
    const draft = buildDraft([], { orgId: formerOrgId });
    expect(runValidation(draft, [], { child: buildChild(firstOrgId) }).errors).toMatchObject([
      { field: "orgId" },
    ]);
  });

  test("is left to the default if the author does not choose", () => {
    const { content } = runValidation(buildDraft(), [], { child: buildChild(firstOrgId) });
    expect([content.orgId, content.isPrivate]).toEqual([null, undefined]);
  });

  test.each([
    [secondOrgId, { orgId: secondOrgId }],
    [null, { isPrivate: true }],
  ])("is sent as chosen (%#)", (orgId, expected) => {
    expect(runValidation(buildDraft([], { orgId, isOrgChosen: true }), [], { child }).content).toMatchObject(
      expected,
    );
  });

  test.each([
    ["2026-10-31T15:00:00.000Z", [formerOrgId]],
    ["2026-11-01T15:00:00.000Z", []],
  ])("can be a former one only on a day that it covered: %s", (startedAt, expected) => {
    expect(listOrgChoices(buildChild(), startedAt)).toEqual(expected);
  });

  test("can stay the stored one in an edit", () => {
    expect(listOrgChoices(buildChild(), NOW.toISOString(), formerOrgId)).toEqual([formerOrgId]);
  });
});

test("a draft's readable copy holds everything typed, valid or not", () => {
  const draft = updateGoalEntry(
    buildDraft([firstGoal, secondGoal], { whatHappened: "Built a tower", nextSteps: "Try six" }),
    firstGoal,
    (entry) => ({ ...entry, value: "1,200", note: "Both hands" }),
  );
  expect(describeDraft(draft, goals, "2 Nov 2026, 15:00").split("\n")).toEqual([
    "2 Nov 2026, 15:00 · 45\u00a0min · Clinic",
    "Stack five blocks: 1,200 %",
    "Both hands",
    "Overall: 4 of 5",
    "What happened: Built a tower",
    "Next steps: Try six",
  ]);
});
