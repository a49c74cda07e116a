import fc from "fast-check";
import { createSessionReader, getSessionVisibility } from "../src";

const OPTIONS = { seed: 20_260_101, numRuns: 500 };
const goalIdsArbitrary = fc.subarray(["a", "b", "c", "d"]);
const sessionArbitrary = fc.record({
  authorId: fc.constantFrom("reader", "other", null),
  voided: fc.boolean(),
  entries: goalIdsArbitrary.map((goalIds) => goalIds.map((goalId) => ({ goalId }))),
});

function readAsScoped(goalIds, session) {
  return getSessionVisibility({ userId: "reader", visibleGoalIds: new Set(goalIds) }, session);
}

function checkProperty(predicate) {
  fc.assert(fc.property(goalIdsArbitrary, sessionArbitrary, predicate), OPTIONS);
}

test("a scoped reader sees a session only if they wrote it or it has an entry in scope", () => {
  checkProperty((goalIds, session) => {
    const hasEntryInScope = session.entries.some((entry) => goalIds.includes(entry.goalId));

    expect(readAsScoped(goalIds, session) !== null).toBe(session.authorId === "reader" || hasEntryInScope);
  });
});

test("a scoped reader sees exactly the entries in scope, in their own sessions too", () => {
  checkProperty((goalIds, session) => {
    const expectedEntries = session.entries.filter((entry) => goalIds.includes(entry.goalId));

    expect(readAsScoped(goalIds, session)?.entries ?? []).toEqual(expectedEntries);
  });
});

test("another author's text is shared only when every entry is in scope", () => {
  checkProperty((goalIds, { entries }) => {
    const isWhollyInScope = entries.length > 0 && entries.every((entry) => goalIds.includes(entry.goalId));

    const visibility = readAsScoped(goalIds, { authorId: "other", voided: false, entries });

    expect(visibility?.textShared ?? false).toBe(isWhollyInScope);
  });
});

test("a voided session shows text and notes to its author alone", () => {
  checkProperty((_goalIds, session) => {
    const isAuthor = session.authorId === "reader";

    const visibility = getSessionVisibility(
      { userId: "reader", visibleGoalIds: null },
      { ...session, voided: true },
    );

    expect(visibility).toMatchObject({ textShared: isAuthor, entryNotesShared: isAuthor });
  });
});

test.each([
  ["therapist", ["motor"], new Set(["a"])],
  ["therapist", ["sensory"], new Set()],
  ["therapist", [], null],
  ["owner", ["motor"], null],
])("the visible goals of the role %s with scope %j", (role, areaScope, expected) => {
  const goals = [
    { id: "a", areaKey: "motor" },
    { id: "b", areaKey: "cognitive" },
  ];

  expect(createSessionReader({ userId: "reader", role, areaScope }, goals).visibleGoalIds).toEqual(expected);
});
