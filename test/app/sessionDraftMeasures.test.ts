import { HOUR_MS, SECOND_MS } from "@inchstones/core";
import fc from "fast-check";
import { loadServerClock } from "../../mobile/src/api/serverClock";
import { listChangedParts } from "../../mobile/src/features/sessionDraft/baseVersion";
import { createDraftFromSession } from "../../mobile/src/features/sessionDraft/createDraft";
import { describeDraft } from "../../mobile/src/features/sessionDraft/describeDraft";
import { sessionDraftSchema } from "../../mobile/src/features/sessionDraft/draftSchema";
import { addTrial, setStepResult, setValue } from "../../mobile/src/features/sessionDraft/entries";
import { startEpisode, stopEpisode, undoEpisode } from "../../mobile/src/features/sessionDraft/stopwatch";
import { stopTiming } from "../../mobile/src/features/sessionDraft/timer";
import { formatRevisionText } from "../../mobile/src/features/sync/revisionText";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const durationGoal = buildGoal({ measureType: "duration" });
const stepsGoal = buildGoal({ measureType: "steps", steps: ["Tap on", "Soap", "Rinse", "Dry"] });
const hourlyGoal = buildGoal({ measureType: "count", countBasis: "hour", unit: "hits" });

function buildScoredDraft(goal, score) {
  const draft = buildDraft([goal]);
  return { ...draft, entries: [score(draft.entries[0])] };
}

const validateEntry = (goal, score) => runValidation(buildScoredDraft(goal, score), [goal]);
const timeEpisode = (entry, seconds) => stopEpisode(startEpisode(entry, 0), seconds * SECOND_MS);
const markTwoSteps = (entry) =>
  setStepResult(setStepResult(entry, stepsGoal, 0, "independent"), stepsGoal, 2, "missed");
const countFor = (observedMinutes) => (entry) => ({ ...setValue(entry, 3), observedMinutes });

test("tries with the allowed help count", () => {
  const goal = buildGoal({ allowedHelp: "minimal cues" });
  const outcomes = [...Array(9).fill("prompted"), "missed"];
  const { content } = validateEntry(goal, (entry) => outcomes.reduce(addTrial, entry));
  expect(content.entries).toMatchObject([{ value: 90, trials: { independent: 0, prompted: 9 } }]);
});

describe("stopwatch", () => {
  const [blankEntry] = buildDraft([durationGoal]).entries;

  test("episodes add up, and undoing them all leaves a blank", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 3600 }), { minLength: 1 }), (episodes) => {
        const timedEntry = episodes.reduce(timeEpisode, blankEntry);
        expect(timedEntry.value).toBe(episodes.reduce((sum, seconds) => sum + seconds));
        expect(episodes.reduce(undoEpisode, timedEntry).value).toBe("");
      }),
      { seed: 20270109, numRuns: 100 },
    );
  });

  describe.each([
    ["longest", 120, 90],
    ["average", 80, 60],
  ])("for the %s episode", (episodeSummary, expected, expectedAfterUndo) => {
    const timeEpisodes = (entry, episodes) =>
      episodes.reduce(
        (current, seconds) => stopEpisode(startEpisode(current, 0, episodeSummary), seconds * SECOND_MS),
        entry,
      );

    test("episodes do not add up", () => {
      expect(timeEpisodes(blankEntry, [90, 30, 120]).value).toBe(expected);
    });

    test("a typed time is one episode", () => {
      expect(timeEpisodes(setValue(blankEntry, 90), [30, 120]).value).toBe(expected);
    });

    test("undo removes the last episode", () => {
      expect(undoEpisode(timeEpisodes(blankEntry, [90, 30, 120])).value).toBe(expectedAfterUndo);
    });

    test("undoing the only episode leaves a blank", () => {
      expect(undoEpisode(timeEpisodes(blankEntry, [90])).value).toBe("");
    });
  });

  test("an episode adds to a typed time", () => {
    expect(timeEpisode(setValue(blankEntry, 90), 30).value).toBe(120);
  });

  test("an episode keeps its length through a restart in which the device's clock is corrected", async () => {
    const items = new Map();
    const storage = {
      getItem: async (key) => items.get(key),
      setItem: async (key, value) => void items.set(key, value),
    };
    const fastClock = await loadServerClock(
      storage,
      () => NOW.getTime() + 6 * HOUR_MS,
      () => 0,
    );
    fastClock.startMeasurement()(NOW.getTime());
    const draft = buildScoredDraft(durationGoal, (entry) =>
      startEpisode(entry, fastClock.getTime().getTime()),
    );

    const correctedClock = await loadServerClock(
      storage,
      () => NOW.getTime() + 95 * SECOND_MS,
      () => 0,
    );
    const restored = sessionDraftSchema.parse(JSON.parse(JSON.stringify(draft)));

    expect(stopTiming(restored, correctedClock.getTime().getTime()).entries[0].value).toBe(95);
  });

  test("a total is asked for again if the goal now keeps the longest episode", () => {
    const draft = buildScoredDraft(durationGoal, (entry) => timeEpisode(timeEpisode(entry, 20), 30));
    expect(runValidation(draft, [{ ...durationGoal, episodeSummary: "longest" }]).errors).toHaveLength(1);
  });

  test.each([
    [{ seconds: 2400, isStoppedByAuthor: false }, 1],
    [{ seconds: 2400, isStoppedByAuthor: true }, 0],
    [{ seconds: 400, isStoppedByAuthor: false }, 0],
  ])("on a goal of five minutes, an episode with %j gives %i errors at Finish", (episode, errorCount) => {
    const goal = { ...durationGoal, baseline: 30, target: 300 };
    const draft = buildScoredDraft(goal, (entry) =>
      episode.isStoppedByAuthor ? timeEpisode(entry, episode.seconds) : startEpisode(entry, 0),
    );
    const { errors } = runValidation(stopTiming(draft, episode.seconds * SECOND_MS), [goal]);
    expect(errors).toHaveLength(errorCount);
  });

  test("a running stopwatch is not saved", () => {
    const { errors } = validateEntry(durationGoal, (entry) => startEpisode(entry, 0));
    expect(errors).toMatchObject([{ message: "This is still being timed. Stop it, then save." }]);
  });
});

describe("steps", () => {
  test("a step that was not observed is not a miss", () => {
    expect(validateEntry(stepsGoal, markTwoSteps).content.entries).toMatchObject([
      { value: 50, stepResults: ["independent", null, "missed", null] },
    ]);
  });

  test("unmarking the only marked step makes no entry", () => {
    const markAndUnmark = (entry) =>
      setStepResult(setStepResult(entry, stepsGoal, 1, "missed"), stepsGoal, 1, null);
    expect(validateEntry(stepsGoal, markAndUnmark).content.entries).toEqual([]);
  });

  test("a draft's text says which step had which outcome", () => {
    expect(describeDraft(buildScoredDraft(stepsGoal, markTwoSteps), [stepsGoal], "")).toContain(
      "3. Rinse: Missed",
    );
  });

  test("an unsent session's text says which step had which outcome", () => {
    const { content } = validateEntry(stepsGoal, markTwoSteps);
    expect(formatRevisionText(content, { goals: [stepsGoal] })).toContain("3. Rinse: Missed");
  });

  test.each([
    [false, stepsGoal.steps],
    [true, undefined],
  ])("for a goal whose hasEntries is %p, the steps sent are %j", (hasEntries, expected) => {
    expect(validateEntry({ ...stepsGoal, hasEntries }, markTwoSteps).content.entries[0].steps).toEqual(
      expected,
    );
  });

  test("marks are kept if a step has been reworded since", () => {
    const changedGoal = { ...stepsGoal, steps: stepsGoal.steps.with(0, "Water on") };
    expect(runValidation(buildScoredDraft(stepsGoal, markTwoSteps), [changedGoal]).errors).toEqual([]);
  });

  test.each([
    ["added", ["Sleeves up", ...stepsGoal.steps]],
    ["moved", stepsGoal.steps.toReversed()],
  ])("marks are asked for again if a step has been %s since", (_change, steps) => {
    const changedGoal = { ...stepsGoal, steps };
    expect(runValidation(buildScoredDraft(stepsGoal, markTwoSteps), [changedGoal]).errors).toMatchObject([
      { message: "This goal is now measured differently. Enter its value again." },
    ]);
  });
});

describe("minutes observed", () => {
  test.each([
    [" ٢٠ ", 20],
    ["", undefined],
  ])("%j is saved as %j beside the plain count", (text, expectedMinutes) => {
    const [entry] = validateEntry(hourlyGoal, countFor(text)).content.entries;
    expect([entry.value, entry.observedMinutes]).toEqual([3, expectedMinutes]);
  });

  test("zero is an error", () => {
    expect(validateEntry(hourlyGoal, countFor("0")).errors[0].message).toMatch(/^Minutes observed/);
  });
});

describe.each([
  [
    "steps",
    stepsGoal,
    markTwoSteps,
    /1 of 2 independent.*2\snot\sobserved/,
    { stepResults: ["missed", null, "independent", null] },
  ],
  [
    "an hourly count",
    hourlyGoal,
    countFor("20"),
    /3\shits \(observed for 20\smin\)/,
    { observedMinutes: 30 },
  ],
  ["a duration", durationGoal, (entry) => timeEpisode(entry, 90), /1\smin 30\ss/, { value: 91 }],
])("an entry of %s", (_name, goal, score, expectedText, otherChange) => {
  const { content } = validateEntry(goal, score);

  test("is readable in Unsent work", () => {
    expect(describeDraft(buildScoredDraft(goal, score), [goal], "Today")).toMatch(expectedText);
  });

  test("is unchanged by an edit", () => {
    expect(runValidation(createDraftFromSession(content, [goal]), [goal]).content.entries).toEqual(
      content.entries,
    );
  });

  test("is seen to have changed on another phone", () => {
    const changed = createDraftFromSession(
      { ...content, entries: [{ ...content.entries[0], ...otherChange }] },
      [goal],
    );
    expect(listChangedParts(changed, createDraftFromSession(content, [goal]).baseVersion)).toEqual([goal.id]);
  });
});

describe("scoring", () => {
  const typeValue = (entry) => setValue(entry, 50);

  test.each([
    [false, { allowsHelp: false, countsDistinct: false, episodeSummary: "total" }],
    [true, undefined],
  ])("for a goal whose hasEntries is %p, the scoring sent is %j", (hasEntries, expected) => {
    const { content } = validateEntry({ ...durationGoal, hasEntries }, typeValue);
    expect(content.entries[0].scoring).toEqual(expected);
  });

  test.each([
    [{ episodeSummary: "average" }, durationGoal],
    [{ countsDistinct: true }, buildGoal({ measureType: "count" })],
    [{ allowedHelp: "cues" }, buildGoal()],
  ])("the value of an unsent session is asked for again after %j", (changes, goal) => {
    const changedGoals = [{ ...goal, ...changes }];
    const draft = createDraftFromSession(validateEntry(goal, typeValue).content, changedGoals);
    expect(runValidation(draft, changedGoals).errors).toMatchObject([
      { message: "This goal is now measured differently. Enter its value again." },
    ]);
  });
});
