import { sessionUpsertSchema } from "@inchstones/core";
import fc from "fast-check";
import { createDraftFromSession } from "../../mobile/src/features/sessionDraft/createDraft";
import { sessionDraftSchema } from "../../mobile/src/features/sessionDraft/draftSchema";
import {
  addGoals,
  addTrial,
  decrementCount,
  findUnconfirmedFraction,
  incrementCount,
  removeTrial,
  setValue,
  undoTrial,
  updateGoalEntry,
} from "../../mobile/src/features/sessionDraft/entries";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const SEED = { seed: 20261101, numRuns: 300 };
const percentGoal = buildGoal();
const countGoal = buildGoal({ measureType: "count" });
const ratingGoal = buildGoal({ measureType: "rating" });
const goals = [percentGoal, countGoal, ratingGoal];

const enterValue = (value) => (entry) => setValue(entry, value);
const enterNote = (note) => (entry) => ({ ...entry, note });
const enterTrial = (outcome) => (entry) => addTrial(entry, outcome);

function applyUpdates(goal, ...updates) {
  return updates.reduce((draft, update) => updateGoalEntry(draft, goal, update), buildDraft(goals));
}

const getSavedEntries = (draft) => runValidation(draft, goals).content.entries;
const getMessages = (draft, currentGoals = goals) =>
  runValidation(draft, currentGoals).errors.map(({ message }) => message);

describe("blank entries", () => {
  test("an untouched goal makes no entry", () => {
    expect(getSavedEntries(buildDraft(goals))).toEqual([]);
  });

  test("white space is blank, not zero", () => {
    expect(getSavedEntries(applyUpdates(countGoal, enterValue("  "), enterNote("\n")))).toEqual([]);
  });

  test("a note without a value is an error on its entry", () => {
    const draft = applyUpdates(percentGoal, enterNote("Tired today"));
    expect(runValidation(draft, goals)).toEqual({
      content: null,
      errors: [{ field: draft.entries[0].id, message: "Add a value to go with this note." }],
    });
  });
});

describe("tally", () => {
  test("the value is the independent share, sent with its trials and measure type", () => {
    const outcomes = [...Array(7).fill("independent"), "prompted", "prompted", "missed"];
    expect(getSavedEntries(applyUpdates(percentGoal, ...outcomes.map(enterTrial)))).toMatchObject([
      { value: 70, measureType: "percent", trials: { independent: 7, prompted: 2, missed: 1 } },
    ]);
  });

  test("undo removes the latest trial", () => {
    const draft = applyUpdates(percentGoal, enterTrial("missed"), enterTrial("independent"), undoTrial);
    expect(getSavedEntries(draft)).toMatchObject([
      { value: 0, trials: { independent: 0, prompted: 0, missed: 1 } },
    ]);
  });

  test("undoing the only trial makes no entry", () => {
    expect(getSavedEntries(applyUpdates(percentGoal, enterTrial("prompted"), undoTrial))).toEqual([]);
  });

  test("undoing an accidental trial restores the typed value", () => {
    const draft = applyUpdates(percentGoal, enterValue("55"), enterTrial("missed"), undoTrial);
    expect(getSavedEntries(draft)).toMatchObject([{ value: 55, trials: null }]);
  });
});

describe("the tally of a saved session", () => {
  const tallied = applyUpdates(percentGoal, ...["missed", "independent", "independent"].map(enterTrial));
  const edit = createDraftFromSession(runValidation(tallied, goals).content, goals);
  const decrementTrials = (outcome) => (entry) => removeTrial(entry, outcome);

  function getEditedTrials(...updates) {
    return getSavedEntries(
      updates.reduce((draft, update) => updateGoalEntry(draft, percentGoal, update), edit),
    )[0].trials;
  }

  test("has each count corrected on its own", () => {
    expect(getEditedTrials(decrementTrials("independent"))).toEqual({
      independent: 1,
      prompted: 0,
      missed: 1,
    });
  });

  test("has no count lowered below zero", () => {
    expect(getEditedTrials(decrementTrials("prompted"))).toEqual({ independent: 2, prompted: 0, missed: 1 });
  });

  test("has only the edit's own taps undone", () => {
    expect(
      getEditedTrials(decrementTrials("independent"), enterTrial("prompted"), undoTrial, undoTrial),
    ).toEqual({ independent: 1, prompted: 0, missed: 1 });
  });
});

describe("count", () => {
  test("+1 continues from a typed count in any script", () => {
    expect(getSavedEntries(applyUpdates(countGoal, enterValue("١٢"), incrementCount))).toMatchObject([
      { value: 13 },
    ]);
  });

  test("undo on a fractional count leaves no floating-point error", () => {
    expect(getSavedEntries(applyUpdates(countGoal, enterValue("2.2"), decrementCount))).toMatchObject([
      { value: 1.2 },
    ]);
  });

  test("an explicit zero makes an entry", () => {
    expect(getSavedEntries(applyUpdates(countGoal, enterValue(0)))).toMatchObject([{ value: 0 }]);
  });

  test("undoing the first +1 makes no entry", () => {
    expect(getSavedEntries(applyUpdates(countGoal, incrementCount, decrementCount))).toEqual([]);
  });
});

describe("typed values", () => {
  test.each(["62,5", "62.5", " 62.5 % ", "٦٢٫٥"])("%j is 62.5", (text) => {
    expect(getSavedEntries(applyUpdates(percentGoal, enterValue(text)))).toMatchObject([{ value: 62.5 }]);
  });

  test.each([
    ["1,200", "Value could mean 1200 or 1.2. Type the one you mean.", countGoal],
    ["101", "Value must be a percent from 0 to 100.", percentGoal],
    ["most", "Value must be a number.", percentGoal],
  ])("%j is refused: %s", (text, expectedMessage, goal) => {
    expect(getMessages(applyUpdates(goal, enterValue(text)))).toEqual([expectedMessage]);
  });

  test("a fraction in a percent field offers both readings", () => {
    const draft = applyUpdates(percentGoal, enterValue("0,8"));
    expect(findUnconfirmedFraction(draft.entries[0])).toEqual({ typed: 0.8, suggested: 80 });
  });

  test("an unconfirmed fraction is not saved", () => {
    expect(getMessages(applyUpdates(percentGoal, enterValue("0.8")))).toEqual([
      "Choose which percent you meant.",
    ]);
  });

  test("a confirmed fraction is saved", () => {
    expect(getSavedEntries(applyUpdates(percentGoal, enterValue(0.8)))).toMatchObject([{ value: 0.8 }]);
  });
});

describe("goals that change while a draft exists", () => {
  const changedGoal = { ...ratingGoal, measureType: "percent" };

  test("a rating is not reread as a percent", () => {
    expect(getMessages(applyUpdates(ratingGoal, enterValue(3)), [changedGoal])).toEqual([
      "This goal is now measured differently. Enter its value again.",
    ]);
  });

  test("a blank entry takes the new measure type", () => {
    const draft = updateGoalEntry(buildDraft([ratingGoal]), changedGoal, enterValue("30"));
    expect(runValidation(draft, [changedGoal]).content.entries).toMatchObject([
      { value: 30, measureType: "percent" },
    ]);
  });

  test("a value for a goal that left the author's areas is an error", () => {
    expect(getMessages(applyUpdates(ratingGoal, enterValue(3)), [])).toEqual([
      "This goal is no longer shared with you. Remove it to save the session.",
    ]);
  });

  test("adding a goal that the draft already has keeps its value", () => {
    const draft = applyUpdates(ratingGoal, enterValue(3));
    expect(addGoals(draft, [ratingGoal], () => "unused")).toEqual(draft);
  });
});

describe("any sequence of input", () => {
  const typedValue = fc.oneof(
    fc.double({ min: 0, max: 100, noNaN: true }).map(String),
    fc.string({ maxLength: 3 }),
  );
  const stepArbitrary = fc.oneof(
    fc.tuple(
      fc.constant(percentGoal),
      fc.constantFrom(...["independent", "prompted", "missed"].map(enterTrial), undoTrial),
    ),
    fc.tuple(fc.constant(countGoal), fc.constantFrom(incrementCount, decrementCount, enterValue(0))),
    fc.tuple(fc.constant(ratingGoal), fc.integer({ min: 1, max: 5 }).map(enterValue)),
    fc.tuple(fc.constant(percentGoal), typedValue.map(enterValue)),
    fc.tuple(fc.constantFrom(...goals), fc.string({ unit: "grapheme", maxLength: 5 }).map(enterNote)),
  );
  const draftArbitrary = fc
    .array(stepArbitrary, { maxLength: 40, size: "max" })
    .map((steps) =>
      steps.reduce((draft, [goal, update]) => updateGoalEntry(draft, goal, update), buildDraft(goals)),
    );
  const contentArbitrary = draftArbitrary.map((draft) => runValidation(draft, goals).content).filter(Boolean);

  test("gives a draft that storage returns unchanged", () => {
    fc.assert(
      fc.property(draftArbitrary, (draft) => {
        expect(sessionDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
      }),
      SEED,
    );
  });

  test("gives either a session or an error", () => {
    fc.assert(
      fc.property(draftArbitrary, (draft) => {
        const { content, errors } = runValidation(draft, goals);
        expect(content === null).toBe(errors.length > 0);
      }),
      SEED,
    );
  });

  test("gives only sessions that the server's schema accepts unchanged", () => {
    fc.assert(
      fc.property(contentArbitrary, (content) => {
        const revision = { ...content, updatedAt: NOW.toISOString() };
        expect(sessionUpsertSchema.parse(revision)).toEqual(revision);
      }),
      SEED,
    );
  });

  test("gives a session that an edit without changes leaves as it is", () => {
    fc.assert(
      fc.property(contentArbitrary, (content) => {
        expect(runValidation(createDraftFromSession(content, goals), goals).content).toEqual(content);
      }),
      SEED,
    );
  });
});
