import { randomUUID } from "node:crypto";
import fc from "fast-check";
import {
  keepOwnPart,
  listConflicts,
  rebaseDraft,
  takeCurrentPart,
} from "../../mobile/src/features/sessionDraft/baseVersion";
import { createDraftFromSession } from "../../mobile/src/features/sessionDraft/createDraft";
import { sessionDraftSchema } from "../../mobile/src/features/sessionDraft/draftSchema";
import { removeGoal, setValue, updateGoalEntry } from "../../mobile/src/features/sessionDraft/entries";
import { createMoveDraft, hasSourceChanged } from "../../mobile/src/features/sessionDraft/moveDraft";
import { buildRestoredContent } from "../../mobile/src/screens/sessions/sessionVersions";
import { buildEntry, buildSession } from "../support/api";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const goals = [buildGoal(), buildGoal()];
const [goal, otherGoal] = goals;
const entry = buildEntry(goal.id, 50, { note: "Both hands", trials: null });
const session = buildSession(randomUUID(), {
  startedAt: NOW.toISOString(),
  orgId: null,
  rating: 3,
  whatHappened: "Quick note",
  nextSteps: "Try six",
  entries: [entry],
});

const openEdit = (changes = {}) => createDraftFromSession({ ...session, ...changes }, goals);
const findConflicts = (draft, current) => listConflicts(rebaseDraft(draft, current), current);

describe("an edit of a session that has changed since", () => {
  test("takes the parts that it has not changed", () => {
    const addedEntry = buildEntry(otherGoal.id, 70);
    const current = openEdit({ whatHappened: "Full write-up", entries: [entry, addedEntry] });
    expect(runValidation(rebaseDraft({ ...openEdit(), rating: 5 }, current), goals).content).toMatchObject({
      rating: 5,
      whatHappened: "Full write-up",
      entries: [entry, addedEntry],
    });
  });

  test("has a conflict in a field that both changed", () => {
    const draft = { ...openEdit(), whatHappened: "Half a sentence" };
    expect(findConflicts(draft, openEdit({ whatHappened: "Full write-up" }))).toEqual(["whatHappened"]);
  });

  test("has no conflict in a field that both changed in the same way", () => {
    expect(findConflicts({ ...openEdit(), rating: 5 }, openEdit({ rating: 5 }))).toEqual([]);
  });

  test("has a conflict in an entry that it removed and the newer version changed", () => {
    const current = openEdit({ entries: [{ ...entry, note: "One hand" }] });
    expect(findConflicts(removeGoal(openEdit(), goal.id), current)).toEqual([goal.id]);
  });

  test("has a conflict in an entry that it changed and the newer version removed", () => {
    const draft = updateGoalEntry(openEdit(), goal, (own) => setValue(own, "60"));
    expect(findConflicts(draft, openEdit({ entries: [] }))).toEqual([goal.id]);
  });

  test.each([
    [5, keepOwnPart],
    [1, takeCurrentPart],
  ])("keeps the chosen rating %d and asks no more", (expectedRating, resolvePart) => {
    const current = openEdit({ rating: 1 });
    const draft = rebaseDraft(resolvePart({ ...openEdit(), rating: 5 }, current, "rating"), current);
    expect([draft.rating, listConflicts(draft, current)]).toEqual([expectedRating, []]);
  });

  test("asks again if the part changes once more", () => {
    const draft = keepOwnPart({ ...openEdit(), rating: 5 }, openEdit({ rating: 1 }), "rating");
    expect(findConflicts(draft, openEdit({ rating: 2 }))).toEqual(["rating"]);
  });

  test("loses neither side's change without a conflict", () => {
    const changesArbitrary = fc.record(
      {
        rating: fc.constantFrom(1, 5),
        whatHappened: fc.constantFrom("", "a", "b"),
        nextSteps: fc.constantFrom("", "a", "b"),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(changesArbitrary, changesArbitrary, (ownChanges, otherChanges) => {
        const current = openEdit(otherChanges);
        const draft = rebaseDraft({ ...openEdit(), ...ownChanges }, current);
        const replacedFields = Object.keys(otherChanges).filter(
          (field) => draft[field] !== otherChanges[field],
        );
        expect(draft).toMatchObject(ownChanges);
        expect(listConflicts(draft, current).sort()).toEqual(replacedFields.sort());
      }),
      { seed: 20261101, numRuns: 300 },
    );
  });
});

test("an edit of an unchanged session is left as it is", () => {
  const draft = { ...openEdit(), whatHappened: "Longer note" };
  expect(rebaseDraft(draft, openEdit())).toBe(draft);
});

test("a new session has no conflicts", () => {
  expect(listConflicts(buildDraft(goals, { whatHappened: "Built a tower" }), buildDraft(goals))).toEqual([]);
});

describe("a draft stored by 1.0.2", () => {
  const draft = sessionDraftSchema.parse({
    id: session.id,
    childId: session.childId,
    startedAt: session.startedAt,
    isStartChosen: true,
    durationMin: String(session.durationMin),
    timer: { status: "idle", accumulatedMs: 0 },
    locationType: session.locationType,
    orgId: null,
    rating: 3,
    whatHappened: "Half a sentence",
    nextSteps: "Try six",
    entries: [
      {
        id: entry.id,
        goalId: goal.id,
        measureType: "percent",
        value: 50,
        trialOutcomes: [],
        note: "Both hands",
      },
    ],
  });

  test("can be saved", () => {
    expect(runValidation(draft, goals).content).toMatchObject({
      whatHappened: "Half a sentence",
      entries: [entry],
    });
  });

  test("has no base version, so each difference is a conflict", () => {
    expect(findConflicts(draft, openEdit({ whatHappened: "Full write-up" }))).toEqual(["whatHappened"]);
  });
});

describe("restoring a version", () => {
  test("omits the entry of a goal that has been deleted", () => {
    const version = { ...session, entries: [entry, buildEntry(randomUUID(), 10)] };
    expect(buildRestoredContent(session, version, goals).entries).toEqual([entry]);
  });

  test("removes an organisation that the version did not have", () => {
    expect(buildRestoredContent({ ...session, orgId: randomUUID() }, session, goals).isPrivate).toBe(true);
  });
});

describe("moving a session", () => {
  const siblingId = randomUUID();
  const source = { ...session, orgId: randomUUID() };
  const draft = createMoveDraft(source, [], siblingId, randomUUID);

  test("carries its time and text over, with the entry notes", () => {
    const { startedAt, durationMin, locationType, rating, nextSteps } = source;
    expect(runValidation(draft).content).toEqual({
      id: expect.not.stringContaining(source.id),
      childId: siblingId,
      startedAt,
      durationMin,
      locationType,
      rating,
      nextSteps,
      whatHappened: "Quick note\n\nBoth hands",
      orgId: null,
      entries: [],
    });
  });

  test.each([
    [{}, false],
    [{ whatHappened: "Full write-up" }, true],
  ])("after %j, the source counts as changed: %s", (changes, expected) => {
    expect(hasSourceChanged(draft.moveSource, { ...source, ...changes })).toBe(expected);
  });
});
