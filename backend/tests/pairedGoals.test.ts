import { MAX_SAMPLE_ENTRIES } from "@inchstones/core";
import { chunk } from "es-toolkit";
import {
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../../test/support/api";
import { getInstantDaysAgo, logGoalValue } from "../../test/support/progress";
import { describeWithEachStore } from "./support/servers";

const SPEED = { measureType: "count", baseline: 0, target: 15 };

describeWithEachStore("a success rule with a paired goal", (server) => {
  let owner, child;
  beforeAll(async () => {
    ({ owner, child } = await createFamily(server));
  });

  const addGoal = (fields) => createGoal(owner, child.id, fields);

  /** Each of `sessions` has a percent, whose target is 80, and perhaps a value for the paired goal. */
  async function logPair(pairedFields, sessions: number[][]) {
    const pairedGoal = await addGoal(pairedFields);
    const goal = await addGoal({ successRule: { sessions: 2, pairedGoalId: pairedGoal.id } });
    for (const [index, values] of sessions.entries()) {
      await logSession(owner, child.id, {
        startedAt: getInstantDaysAgo(sessions.length - index),
        entries: values.map((value, goalIndex) => buildEntry([goal, pairedGoal][goalIndex].id, value)),
      });
    }
    return { goal, pairedGoal };
  }

  async function readSuccess(goal) {
    const { trends } = await readSuccessBody(owner.get(`/children/${child.id}/home`));
    return trends.find(({ goalId }) => goalId === goal.id).success;
  }

  const BOTH_AT_TARGET = [80, 15];
  const PAIRED_SHORT = [80, 14];
  const PAIRED_UNMEASURED = [80];

  test.each([
    ["counts the sessions in which both are at target", [BOTH_AT_TARGET, BOTH_AT_TARGET], 2],
    ["ends a run when the paired goal falls short", [BOTH_AT_TARGET, PAIRED_SHORT], 0],
    ["skips a session without the paired goal", [BOTH_AT_TARGET, PAIRED_UNMEASURED], 1],
  ])("%s", async (_title, sessions, expected) => {
    const { goal } = await logPair(SPEED, sessions);

    expect((await readSuccess(goal)).sessionsAtTarget).toBe(expected);
  });

  test("reads the paired goal over the rule's whole period, however often it is logged", async () => {
    const { goal, pairedGoal } = await logPair(SPEED, [BOTH_AT_TARGET, BOTH_AT_TARGET]);
    await owner
      .patch(`/goals/${goal.id}`, { successRule: { ...goal.successRule, withinDays: 7 } })
      .expect(200);
    const laterSessions = Array.from({ length: MAX_SAMPLE_ENTRIES }, () =>
      buildSession(child.id, { entries: [buildEntry(pairedGoal.id, 15)] }),
    );
    for (const sessions of chunk(laterSessions, 50))
      await owner.post("/sessions/sync", { sessions }).expect(200);

    expect((await readSuccess(goal)).met).toBe(true);
  });

  test.each([
    [14, false],
    [15, true],
  ])("with a running total of %i out of 15, met is %s", async (total, expected) => {
    const { goal } = await logPair({ ...SPEED, countBasis: "total" }, [PAIRED_UNMEASURED, [80, total]]);

    expect((await readSuccess(goal)).met).toBe(expected);
  });

  test("a paired goal per day may be logged in another session of that day", async () => {
    const { goal, pairedGoal } = await logPair({ ...SPEED, countBasis: "day" }, []);
    const startedAt = getInstantDaysAgo(1);

    await logGoalValue(owner, goal, 80, startedAt);
    await logGoalValue(owner, pairedGoal, 15, startedAt);

    expect((await readSuccess(goal)).sessionsAtTarget).toBe(1);
  });

  test.each([
    [{ status: "achieved" }, true],
    [{ areaKey: "communication" }, false],
  ])("after the paired goal gets %j, met is %s", async (changes, expected) => {
    const { goal, pairedGoal } = await logPair(SPEED, [BOTH_AT_TARGET, BOTH_AT_TARGET]);

    await owner.patch(`/goals/${pairedGoal.id}`, changes).expect(200);

    expect((await readSuccess(goal)).met).toBe(expected);
  });

  test.each([
    ["itself", async (goal) => goal],
    ["a goal of another area", () => addGoal({ areaKey: "communication" })],
    ["another child's goal", async () => (await createFamily(server)).goal],
  ])("a goal cannot be paired with %s", async (_title, getPairedGoal) => {
    const goal = await addGoal({});
    const successRule = { sessions: 1, pairedGoalId: (await getPairedGoal(goal)).id };

    await owner.patch(`/goals/${goal.id}`, { successRule }).expect(400);
  });
});
