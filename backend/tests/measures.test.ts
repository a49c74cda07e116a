import { randomUUID } from "node:crypto";
import { MAX_SAMPLE_ENTRIES } from "@inchstones/core";
import { chunk } from "es-toolkit";
import {
  addMember,
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  syncSession,
} from "../../test/support/api";
import { getInstantDaysAgo, logGoalValue } from "../../test/support/progress";
import { describeWithEachStore } from "./support/servers";
import { buildEdit, readSession } from "./support/sessions";

const STEPS = { measureType: "steps", steps: ["Water", "Soap", "Dry"] };
const COUNT = { measureType: "count", baseline: 10, target: 2 };
const ATTAINMENT = {
  measureType: "attainment",
  ratingLabels: Array(5).fill("a".repeat(500)),
  baseline: -2,
  target: 0,
};
const CUED_TRIALS = { independent: 0, prompted: 9, missed: 1 };

const getDateDaysAgo = (dayCount: number) => getInstantDaysAgo(dayCount).slice(0, 10);

describeWithEachStore("measures", (server) => {
  let owner, child;
  beforeAll(async () => {
    ({ owner, child } = await createFamily(server));
    await readSuccessBody(owner.patch(`/children/${child.id}`, { timeZone: "Asia/Tokyo" }));
  });

  const addGoal = (fields) => createGoal(owner, child.id, fields);
  const syncEntry = (goal, value, fields = {}, session = {}) =>
    syncSession(owner, buildSession(child.id, { entries: [buildEntry(goal.id, value, fields)], ...session }));

  async function readProgress(goal, window = "4w") {
    const { goals } = await readSuccessBody(owner.get(`/children/${child.id}/progress?window=${window}`));
    return goals.find(({ goalId }) => goalId === goal.id);
  }
  const readValues = async (goal, window?) =>
    (await readProgress(goal, window)).points.map(({ value }) => value);

  test.each([
    ["allowed help counts prompted tries", { allowedHelp: "minimal cues" }, 90, { trials: CUED_TRIALS }, 90],
    [
      "an older app's independent share is recounted",
      { allowedHelp: "minimal cues" },
      0,
      { trials: CUED_TRIALS },
      90,
    ],
    ["an unobserved step is no miss", STEPS, 0, { stepResults: ["independent", null, "prompted"] }, 50],
    ["an hourly count stays a plain count", { ...COUNT, countBasis: "hour" }, 3, { observedMinutes: 10 }, 3],
    ["a night's sleep is a duration", { measureType: "duration" }, 36_000, {}, 36_000],
    ["an attainment level can be negative", ATTAINMENT, -1, {}, -1],
  ])("%s", async (_name, goalFields, value, fields, expected) => {
    const { id } = await syncEntry(await addGoal(goalFields), value, fields);

    expect((await readSession(owner, id)).entries).toMatchObject([{ ...fields, value: expected }]);
  });

  test.each([
    ["The value does not match the tally.", {}, 90, { trials: CUED_TRIALS }],
    ["Mark at least one step.", STEPS, 0, { stepResults: [null, null, null] }],
    [
      "These marks don't match the goal's steps. Please mark the steps again.",
      STEPS,
      0,
      { stepResults: ["missed"] },
    ],
    ["Only a count can have minutes observed.", {}, 50, { observedMinutes: 10 }],
    ["Value must be a whole number from -2 to 2.", ATTAINMENT, 3, {}],
  ])("refuses an entry: %s", async (message, goalFields, value, fields) => {
    expect((await syncEntry(await addGoal(goalFields), value, fields)).error.message).toBe(message);
  });

  test.each([
    ["synced", "reworded", ["Tap on", "Soap", "Dry"]],
    ["refused", "reordered", ["Soap", "Water", "Dry"]],
  ])("queued marks are %s once their steps have been %s", async (expectedStatus, _change, steps) => {
    const goal = await addGoal(STEPS);
    await readSuccessBody(owner.patch(`/goals/${goal.id}`, { steps }));

    const result = await syncEntry(goal, 0, { stepResults: ["missed", null, null], steps: STEPS.steps });

    expect(result.status).toBe(expectedStatus);
  });

  describe("a queued first entry whose goal has changed", () => {
    const scoring = { allowsHelp: false, countsDistinct: false, episodeSummary: "total" };

    test.each([
      [{ episodeSummary: "longest" }, { measureType: "duration" }],
      [{ countsDistinct: true }, COUNT],
      [{ allowedHelp: "cues" }, {}],
    ])("is refused after %j", async (changes, fields) => {
      const goal = await addGoal(fields);
      await readSuccessBody(owner.patch(`/goals/${goal.id}`, changes));

      expect((await syncEntry(goal, 50, { scoring })).error?.code).toBe("measure-type-changed");
    });

    test("is recalculated if it has tries and help is now allowed", async () => {
      const goal = await addGoal({ allowedHelp: "cues" });

      const { session } = await syncEntry(goal, 0, { scoring, trials: CUED_TRIALS });

      expect(session.entries).toMatchObject([{ value: 90 }]);
    });
  });

  test.each([
    ["steps", { measureType: "steps" }],
    ["steps", { measureType: "steps", steps: Array(31).fill("Step") }],
    ["ratingLabels", { ...ATTAINMENT, ratingLabels: [] }],
    ["allowedHelp", { ...ATTAINMENT, allowedHelp: "cues" }],
    ["countBasis", { measureType: "duration", episodeSummary: "longest", countBasis: "day" }],
    ["countsDistinct", { ...COUNT, countBasis: "hour", countsDistinct: true }],
    ["episodeSummary", { ...COUNT, episodeSummary: "average" }],
    ["countBasis", { countBasis: "hour" }],
    ["target", { ...COUNT, countBasis: "total" }],
    ["successRule", { successRule: { sessions: 4, outOf: 3 } }],
    ["successRule", { successRule: { sessions: 3, outOf: 4, isAverage: true } }],
    ["successRule", { successRule: { sessions: 2, isAverage: true, people: 3 } }],
    ["successRule", { successRule: { sessions: 1, withinDays: 30, weeks: 4 } }],
    ["successRule", { ...COUNT, countBasis: "month", successRule: { sessions: 1, weeks: 8 } }],
    ["previousGoalId", { previousGoalId: randomUUID() }],
  ])("refuses a goal because of its %s", async (field, fields) => {
    const body = {
      areaKey: "motor",
      title: "A goal",
      measureType: "percent",
      baseline: 0,
      target: 80,
      ...fields,
    };

    const response = await owner.post(`/children/${child.id}/goals`, body).expect(400);

    expect(response.body.error.details).toMatchObject([{ field }]);
  });

  test("a target per week can be longer than a day", async () => {
    const sleep = { measureType: "duration", countBasis: "week", target: 60 * 60 * 60 };

    expect(await addGoal(sleep)).toMatchObject(sleep);
  });

  test("next stages that two people add at once are both kept", async () => {
    const { id: previousGoalId } = await addGoal({});
    const therapist = await addMember(server, owner, child.id, { access: "full" });

    await Promise.all([owner, therapist].map((user) => createGoal(user, child.id, { previousGoalId })));

    const { goals } = await readSuccessBody(owner.get(`/children/${child.id}/goals`));
    expect(goals.filter((goal) => goal.previousGoalId === previousGoalId)).toHaveLength(2);
  });

  test("a next stage cannot follow another child's goal", async () => {
    const { goal } = await createFamily(server);

    await expect(addGoal({ previousGoalId: goal.id })).rejects.toThrow(/no longer available/);
  });

  test.each([
    [{}, { allowedHelp: "cues" }, 409],
    [COUNT, { countsDistinct: true }, 409],
    [{ measureType: "duration" }, { episodeSummary: "longest" }, 409],
    [{ measureType: "duration", allowedHelp: "2 promts" }, { allowedHelp: "2 prompts" }, 200],
    [{ allowedHelp: "cues" }, { allowedHelp: "" }, 409],
    [{ allowedHelp: "cuse" }, { allowedHelp: "cues" }, 200],
    [STEPS, { steps: ["Water", "Soap"] }, 409],
    [STEPS, { steps: ["Soap", "Water", "Dry"] }, 409],
    [STEPS, { steps: ["Water", "Liquid soap", "Dry"] }, 200],
  ])("with an entry, a goal of %j answers %j with %i", async (fields, changes, status) => {
    const goal = await addGoal(fields);
    await syncEntry(goal, 50);

    await owner.patch(`/goals/${goal.id}`, changes).expect(status);
  });

  test("help that was allowed just before the first entry counts", async () => {
    const goal = await addGoal({});
    await syncEntry(await addGoal({}), 50);
    await owner.patch(`/goals/${goal.id}`, { allowedHelp: "cues" }).expect(200);

    expect((await syncEntry(goal, 0, { trials: CUED_TRIALS })).session.entries[0].value).toBe(90);
  });

  test("a rate uses the minutes observed, else the session's length", async () => {
    const goal = await addGoal({ ...COUNT, countBasis: "hour" });
    await syncEntry(goal, 3, { observedMinutes: 15 }, { startedAt: getInstantDaysAgo(2) });
    await syncEntry(goal, 3, {}, { durationMin: 30 });

    expect(await readProgress(goal)).toMatchObject({
      points: [{ value: 12 }, { value: 6 }],
      latestPercent: 50,
    });
  });

  test("a corrected session length corrects the rate", async () => {
    const goal = await addGoal({ ...COUNT, countBasis: "hour" });
    const session = buildSession(child.id, {
      updatedAt: getInstantDaysAgo(1),
      entries: [buildEntry(goal.id, 3)],
    });
    await syncSession(owner, session);

    await syncSession(owner, buildEdit(session, { durationMin: 90 }));

    expect((await owner.get(`/goals/${goal.id}`)).body.goal.latestEntry.value).toBe(2);
  });

  test("a day ends at midnight in the child's zone", async () => {
    const goal = await addGoal({ ...COUNT, countBasis: "day" });
    for (const [value, time] of [
      [1, "08:00"],
      [2, "14:59"],
      [4, "15:00"],
    ])
      await logGoalValue(owner, goal, value, `${getDateDaysAgo(3)}T${time}:00Z`);

    expect(await readValues(goal)).toEqual([3, 4]);
  });

  test("a running total includes the baseline and the entries before the window", async () => {
    const goal = await addGoal({ ...COUNT, countBasis: "total", target: 15 });
    await logGoalValue(owner, goal, 2, getInstantDaysAgo(60));
    await logGoalValue(owner, goal, 1, getInstantDaysAgo(1));

    expect([await readValues(goal), await readValues(goal, "all")]).toEqual([[13], [12, 13]]);
  });

  test("a pack has the whole weeks of the child's calendar", async () => {
    await readSuccessBody(owner.patch(`/children/${child.id}`, { weekStartDay: 7 }));
    const goal = await addGoal({ ...COUNT, countBasis: "week" });
    // 22 February, and 1 and 8 March 2026, are Sundays.
    const valuesByDate = { "02-22": 0, "02-28": 1, "03-01": 2, "03-07": 4, "03-08": 8 };
    for (const [date, value] of Object.entries(valuesByDate))
      await logGoalValue(owner, goal, value, `2026-${date}T00:30:00+09:00`);

    const { goals } = await readSuccessBody(
      owner.post(`/children/${child.id}/review`, { from: "2026-02-27", to: "2026-03-09", areaKeys: [] }),
    );

    expect(goals.find((tracked) => tracked.goal.id === goal.id).progress).toMatchObject({
      points: [{ value: 6 }],
      recentPoints: [{ value: 1 }, { value: 6 }],
    });
  });

  describe("a sum per week or month", () => {
    async function logDates(fields, valuesByDate: Record<string, number>) {
      await readSuccessBody(owner.patch(`/children/${child.id}`, { weekStartDay: 1 }));
      const goal = await addGoal({ ...COUNT, successRule: { sessions: 2 }, ...fields });
      for (const [date, value] of Object.entries(valuesByDate))
        await logGoalValue(owner, goal, value, `2026-${date}T00:30:00+09:00`);
      return readProgress(goal, "all");
    }

    // 2 and 9 March 2026 are Mondays.
    test.each([
      ["week", { "03-02": 1, "03-08": 1, "03-09": 0 }],
      ["month", { "02-01": 1, "02-28": 1, "03-01": 0 }],
    ])("counts a first %s that was logged from its first day", async (countBasis, valuesByDate) => {
      expect(await logDates({ countBasis }, valuesByDate)).toMatchObject({
        points: [{ value: 2 }, { value: 0 }],
        success: { met: true },
      });
    });

    test.each([
      ["week", { "03-03": 1, "03-09": 0 }],
      ["month", { "02-02": 1, "03-01": 0 }],
    ])("leaves out a first %s in which logging began later", async (countBasis, valuesByDate) => {
      expect(await logDates({ countBasis }, valuesByDate)).toMatchObject({
        points: [{ value: 0 }],
        recentPoints: [{ value: 0 }],
        success: { met: false, sessionsAtTarget: 1 },
      });
    });

    test("counts toward the rule an incomplete first week that already reached the target", async () => {
      const fields = { countBasis: "week", baseline: 0, target: 3 };

      expect((await logDates(fields, { "03-07": 3, "03-09": 3 })).success.met).toBe(true);
    });

    test.each([
      [{ countBasis: "month", successRule: { sessions: 3 } }, [160, 128, 96, 64]],
      [{ countBasis: "day", successRule: { sessions: 3 } }, [3, 2]],
      [{ successRule: { sessions: 1, weeks: 3 } }, [22, 15, 8]],
    ])("meets %j, whose period holds more than the latest entries", async (fields, earlierDayCounts) => {
      const goal = await addGoal({ ...COUNT, ...fields });
      const sessions = [...earlierDayCounts, ...Array(MAX_SAMPLE_ENTRIES).fill(1)].map((dayCount) =>
        buildSession(child.id, { startedAt: getInstantDaysAgo(dayCount), entries: [buildEntry(goal.id, 0)] }),
      );
      for (const batch of chunk(sessions, 50))
        await readSuccessBody(owner.post("/sessions/sync", { sessions: batch }));

      expect((await readProgress(goal)).success.met).toBe(true);
    });
  });

  test("the current week is a sum so far, and no result", async () => {
    const goal = await addGoal({ ...COUNT, countBasis: "week", successRule: { sessions: 1 } });
    await logGoalValue(owner, goal, 1, new Date().toISOString());

    expect((await readSuccessBody(owner.get(`/goals/${goal.id}`))).goal).toMatchObject({
      latestEntry: null,
      openSpan: { value: 1 },
    });
    expect(await readProgress(goal)).toMatchObject({ suggestAchieved: false, success: { met: false } });
  });

  test("the current week ends a run once it has passed the limit", async () => {
    const goal = await addGoal({ ...COUNT, countBasis: "week", successRule: { sessions: 1 } });
    for (const dayCount of [14, 7]) await logGoalValue(owner, goal, 0, getInstantDaysAgo(dayCount));
    await logGoalValue(owner, goal, 3, new Date().toISOString());

    expect((await readProgress(goal)).success).toEqual({ met: false, sessionsAtTarget: 0 });
  });

  describe("a running total of different items", () => {
    const fields = {
      measureType: "count",
      countBasis: "total",
      countsDistinct: true,
      baseline: 0,
      target: 10,
    };
    const logItems = (goal, items: string[], daysAgo: number) =>
      logSession(owner, child.id, {
        startedAt: getInstantDaysAgo(daysAgo),
        entries: [buildEntry(goal.id, items.length, { note: items.join(", ") })],
      });

    test("adds each item once, also across the start of the window", async () => {
      const goal = await addGoal(fields);
      await logItems(goal, ["ball", "juice"], 50);
      await logItems(goal, ["ball"], 40);
      await logItems(goal, ["Juice", "car"], 2);

      expect((await readProgress(goal)).points).toMatchObject([{ value: 3 }]);
    });

    test("follows an edit of the items after they were read", async () => {
      const goal = await addGoal(fields);
      await logItems(goal, ["ball"], 3);
      const { id, startedAt } = await logItems(goal, ["ball"], 2);
      await readProgress(goal);

      await logSession(owner, child.id, {
        id,
        startedAt,
        entries: [buildEntry(goal.id, 1, { note: "car" })],
      });

      expect((await readProgress(goal)).points).toMatchObject([{ value: 1 }, { value: 2 }]);
    });

    test("keeps apart the items of two goals in one session", async () => {
      const [words, foods] = [await addGoal(fields), await addGoal(fields)];
      const entries = [buildEntry(words.id, 1, { note: "ball" }), buildEntry(foods.id, 1, { note: "pear" })];
      await logSession(owner, child.id, { entries });
      await owner.get(`/goals/${words.id}`).expect(200);

      expect((await readSuccessBody(owner.get(`/goals/${foods.id}`))).goal.countedItems).toEqual(["pear"]);
    });

    test("keeps a repeated item when its first entry is voided", async () => {
      const goal = await addGoal(fields);
      const session = await logItems(goal, ["ball", "juice"], 10);
      await logItems(goal, ["juice"], 2);

      await readSuccessBody(
        owner.post(`/sessions/${session.id}/addenda`, {
          id: randomUUID(),
          body: "Wrong child",
          voidSession: true,
        }),
      );

      expect((await readSuccessBody(owner.get(`/goals/${goal.id}`))).goal).toMatchObject({
        latestEntry: { value: 1 },
        countedItems: ["juice"],
      });
    });
  });

  test.each([
    [{ ...COUNT, countBasis: "week" }, "per week"],
    [{ ...COUNT, countsDistinct: true }, "count of different items"],
    [{ measureType: "duration", episodeSummary: "longest" }, "longest time in the session"],
  ])("the spreadsheet describes an entry for %j as %j", async (fields, expected) => {
    const session = await logGoalValue(owner, await addGoal(fields), 3, getInstantDaysAgo(1));

    const { text } = await owner.get(`/children/${child.id}/export.csv`).expect(200);

    expect(text.split("\n").find((line) => line.includes(session.id))).toContain(expected);
  });

  test("a new basis needs the baseline and the target", async () => {
    const goal = await addGoal(COUNT);

    await owner.patch(`/goals/${goal.id}`, { countBasis: "hour", baseline: 20 }).expect(400);
  });

  test("a pack keeps the basis and the rule of its period", async () => {
    const goal = await addGoal({ ...COUNT, successRule: { sessions: 1 } });
    await logGoalValue(owner, goal, 2, getInstantDaysAgo(10));
    const changes = { countBasis: "hour", baseline: 20, target: 1, successRule: { sessions: 3 } };
    await owner.patch(`/goals/${goal.id}`, changes).expect(200);

    const period = { from: getDateDaysAgo(20), to: getDateDaysAgo(5) };
    const { goals } = await readSuccessBody(owner.post(`/children/${child.id}/review`, period));

    expect(goals.find((tracked) => tracked.goal.id === goal.id)).toMatchObject({
      goal: { countBasis: "session", target: 2 },
      progress: { points: [{ value: 2 }], success: { met: true } },
    });
  });

  test("home counts the sessions with enough tries toward the rule", async () => {
    const goal = await addGoal({ successRule: { sessions: 3, minTrials: 5 } });
    for (const independent of [5, 1, 8])
      await syncEntry(goal, 100, { trials: { independent, prompted: 0, missed: 0 } });

    const { trends } = await readSuccessBody(owner.get(`/children/${child.id}/home`));

    expect(trends.find(({ goalId }) => goalId === goal.id).success).toEqual({
      met: false,
      sessionsAtTarget: 2,
    });
  });

  test("only its author reads a session's group", async () => {
    const therapist = await addMember(server, owner, child.id, { role: "therapist" });
    const groupId = randomUUID();
    const { id } = await logSession(therapist, child.id, { groupId });

    expect([(await readSession(therapist, id)).groupId, (await readSession(owner, id)).groupId]).toEqual([
      groupId,
      undefined,
    ]);
  });
});
