import { MAX_CHART_POINTS, progressSchema } from "@inchstones/core";
import fc from "fast-check";
import {
  addMember,
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  signUp,
  syncSession,
} from "../../test/support/api";
import { getInstantDaysAgo, logGoalValue } from "../../test/support/progress";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

async function getProgress(user, childId: string, query = "") {
  return (await user.get(`/children/${childId}/progress?${query}`).expect(200)).body;
}

const listValues = ({ goals }) => goals[0].points.map(({ value }) => value);

describeWithEachStore("progress", (server) => {
  test("an entry gives its goal a point and a latest percent, and its area an average", async () => {
    const { owner, child, goal } = await createFamily(server);
    const session = await logGoalValue(owner, goal, 50, getInstantDaysAgo(1));

    const progress = progressSchema.parse(await getProgress(owner, child.id));

    const points = [{ sessionId: session.id, startedAt: session.startedAt, value: 50 }];
    expect(progress).toMatchObject({
      goals: [{ goalId: goal.id, latestPercent: 50, trend: "not-enough-data", points, recentPoints: points }],
      areas: [{ areaKey: "motor", active: 1, achieved: 0, averagePercent: 50 }],
    });
  });

  test("a child without goals has empty progress", async () => {
    const owner = await signUp(server);
    const child = await createChild(owner);

    expect(await getProgress(owner, child.id)).toMatchObject({ goals: [], areas: [] });
  });

  test.each([
    ["", [60]],
    ["window=4w", [60]],
    ["window=3m", [40, 60]],
    ["window=all", [30, 40, 60]],
  ])("query '%s' charts the values %j", async (query, expected) => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 60, getInstantDaysAgo(26));
    await logGoalValue(owner, goal, 30, getInstantDaysAgo(95));
    await logGoalValue(owner, goal, 40, getInstantDaysAgo(29));

    expect(listValues(await getProgress(owner, child.id, query))).toEqual(expected);
  });

  test("the latest percent is by start time, even outside the window", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 50, getInstantDaysAgo(40));
    await logGoalValue(owner, goal, 80, getInstantDaysAgo(50));

    expect((await getProgress(owner, child.id)).goals[0]).toMatchObject({ latestPercent: 50, points: [] });
  });

  test("from and to are inclusive dates in the child's time zone", async () => {
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "Pacific/Auckland" });
    const goal = await createGoal(owner, child.id);
    await logGoalValue(owner, goal, 10, "2025-02-28T23:59:59.999+13:00");
    await logGoalValue(owner, goal, 20, "2025-03-01T00:00:00+13:00");
    await logGoalValue(owner, goal, 30, "2025-04-30T23:59:59.999+12:00");
    await logGoalValue(owner, goal, 40, "2025-05-01T00:00:00+12:00");

    expect(listValues(await getProgress(owner, child.id, "from=2025-03-01&to=2025-04-30"))).toEqual([20, 30]);
  });

  test("a fractional value and a start before the year 2000 are returned exactly", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 200 / 3, "1999-06-01T10:20:30.456Z");

    const { goals } = await getProgress(owner, child.id, "window=all");

    expect(goals[0].points).toMatchObject([{ startedAt: "1999-06-01T10:20:30.456Z", value: 200 / 3 }]);
  });

  test("entries are averaged by their session's location", async () => {
    const { owner, child, goal } = await createFamily(server);
    const valuesByLocation = { clinic: 70, home: 50, school: 30, online: 40 };
    for (const [locationType, value] of Object.entries(valuesByLocation))
      await logGoalValue(owner, goal, value, getInstantDaysAgo(1), { locationType });

    const { goals } = await getProgress(owner, child.id);

    const averages = goals[0].locationAverages.map(({ locationType, averageValue }) => [
      locationType,
      averageValue,
    ]);
    expect(Object.fromEntries(averages)).toEqual(valuesByLocation);
  });

  test.each([
    ["entry", (session) => ({ voidEntryIds: [session.entries[0].id] })],
    ["session", () => ({ voidSession: true })],
  ])("a voided %s is not counted", async (_name, buildVoidFields) => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 50, getInstantDaysAgo(12));
    const session = await logGoalValue(owner, goal, 80, getInstantDaysAgo(10));
    await owner
      .post(`/sessions/${session.id}/addenda`, { body: "A mistake.", ...buildVoidFields(session) })
      .expect(201);

    const { goals } = await getProgress(owner, child.id);

    expect(goals[0]).toMatchObject({ latestPercent: 50, entryCount: 1, points: [{ value: 50 }] });
  });

  const EDITED_START = getInstantDaysAgo(2);
  test.each([
    ["value", (entry) => ({ entries: [{ ...entry, value: 0 }] }), { points: [{ value: 0 }] }],
    ["start", () => ({ startedAt: EDITED_START }), { points: [{ startedAt: EDITED_START }] }],
    [
      "location",
      () => ({ locationType: "clinic" }),
      {
        locationAverages: expect.arrayContaining([
          { locationType: "clinic", entryCount: 1, averageValue: 50 },
        ]),
      },
    ],
    ["entry list", () => ({ entries: [] }), { points: [] }],
  ])("an edit of a session's %s shows in the next request", async (_name, buildChanges, expected) => {
    const { owner, child, goal } = await createFamily(server);
    const entry = buildEntry(goal.id, 50);
    const session = buildSession(child.id, { entries: [entry], updatedAt: getInstantDaysAgo(1) });
    await syncSession(owner, session);
    await getProgress(owner, child.id);

    await syncSession(owner, { ...session, ...buildChanges(entry), updatedAt: getInstantDaysAgo(0) });

    expect((await getProgress(owner, child.id)).goals[0]).toMatchObject(expected);
  });

  test("changing the target changes the percent of an earlier entry", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 50, getInstantDaysAgo(1));
    await owner.patch(`/goals/${goal.id}`, { target: 60 }).expect(200);

    expect((await getProgress(owner, child.id)).goals[0].latestPercent).toBe(75);
  });

  test("a scoped member gets only the goals and summaries of their areas", async () => {
    const { owner, child } = await createFamily(server);
    const speechGoal = await createGoal(owner, child.id, { areaKey: "communication" });
    const therapist = await addMember(server, owner, child.id, { areaScope: ["communication"] });

    expect(await getProgress(therapist, child.id)).toMatchObject({
      goals: [{ goalId: speechGoal.id }],
      areas: [{ areaKey: "communication" }],
    });
  });

  test("a user outside the circle is refused", async () => {
    const { child } = await createFamily(server);
    const outsider = await signUp(server);

    await outsider.get(`/children/${child.id}/progress`).expect(403);
  });

  test.each([
    "window=1y",
    "from=2025-03-01",
    "from=2025-03-02&to=2025-03-01",
    "from=2025-02-30&to=2025-03-31",
    "window=4w&from=2025-03-01&to=2025-03-31",
  ])("query '%s' is refused", async (query) => {
    const { owner, child } = await createFamily(server);

    await owner.get(`/children/${child.id}/progress?${query}`).expect(400);
  });
});

describe("progress against PostgreSQL's regression aggregates", () => {
  const server = setUpPostgresServer();
  const ENTRY_COUNT = 100;
  /** From scipy 1.17.1: stats.t.ppf(0.975, 98). */
  const T_QUANTILE = 1.984467454508;

  test("the slope and interval count every entry of a thinned series", async () => {
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "America/Los_Angeles" });
    const goal = await createGoal(owner, child.id);
    const ageAndValue = fc.tuple(fc.integer({ min: 1, max: 24 * 500 }), fc.integer({ min: 0, max: 100 }));
    const sessions = fc
      .sample(ageAndValue, { seed: 7, numRuns: ENTRY_COUNT, unbiased: true })
      .map(([ageHours, value]) =>
        buildSession(child.id, {
          startedAt: getInstantDaysAgo(ageHours / 24),
          entries: [buildEntry(goal.id, value)],
        }),
      );
    for (const batch of [sessions.slice(0, 50), sessions.slice(50)])
      await owner.post("/sessions/sync", { sessions: batch }).expect(200);

    const [progress] = (await getProgress(owner, child.id, "window=all")).goals;

    const { rows } = await server.pool.query(
      `select regr_slope(y, x) as slope,
         sqrt(regr_syy(y, x) * (1 - regr_r2(y, x)) / (count(*) - 2) / regr_sxx(y, x)) as "standardError"
       from (
         select ((started_at at time zone $1)::date - date '2000-01-01') / 7.0 as x,
           least(100, greatest(0, (value - 20) / 60 * 100)) as y
         from goal_entries where goal_id = $2
       ) as entry`,
      [child.timeZone, goal.id],
    );
    const [{ slope, standardError }] = rows;
    expect(progress.points.length).toBeLessThanOrEqual(MAX_CHART_POINTS);
    expect(progress.slopePerWeek).toBeCloseTo(slope, 9);
    expect(progress.slopeInterval).toEqual({
      low: expect.closeTo(slope - T_QUANTILE * standardError, 9),
      high: expect.closeTo(slope + T_QUANTILE * standardError, 9),
    });
  });
});
