import { applyQueuedRevisions, MAX_CHART_POINTS, summarizeAreas } from "@inchstones/core";
import fc from "fast-check";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";

const goal = buildGoal();
const listValues = (points) => points.map(({ value }) => value);

describe("latest result", () => {
  test("a fall below the baseline is reported although the clamped trend is steady", () => {
    expect(calculateProgress(goal, buildPoints([20, 10, 0]))).toMatchObject({
      trend: "steady",
      worseThanBaseline: true,
    });
  });

  test("a rise is worse than the baseline when lower is better", () => {
    expect(
      calculateProgress(buildGoal({ baseline: 10, target: 2 }), buildPoints([12])).worseThanBaseline,
    ).toBe(true);
  });

  test("a goal without entries has no latest percent", () => {
    expect(calculateProgress(goal, []).latestPercent).toBeNull();
  });

  test.each([
    ["active", [50, 80], true],
    ["active", [80, 79.9], false],
    ["achieved", [50, 80], false],
  ])("suggestAchieved for an %s goal with values %j is %s", (status, values, expected) => {
    expect(calculateProgress(buildGoal({ status }), buildPoints(values)).suggestAchieved).toBe(expected);
  });

  test("only the last three entries count towards recentAtTarget", () => {
    expect(calculateProgress(goal, buildPoints([90, 85, 70, 80])).recentAtTarget).toBe(2);
  });
});

test("each location has its own average, and null without entries", () => {
  const locationTypes = ["home", "clinic", "home"];
  const points = buildPoints([30, 70, 45]).map((point, index) => ({
    ...point,
    locationType: locationTypes[index],
  }));

  expect(calculateProgress(goal, points).locationAverages).toEqual([
    { locationType: "clinic", entryCount: 1, averageValue: 70 },
    { locationType: "home", entryCount: 2, averageValue: 37.5 },
    { locationType: "school", entryCount: 0, averageValue: null },
    { locationType: "online", entryCount: 0, averageValue: null },
  ]);
});

test("an area's average skips archived goals and goals without entries", () => {
  const areas = summarizeAreas([
    { areaKey: "motor", status: "active", latestPercent: 50 },
    { areaKey: "motor", status: "active", latestPercent: null },
    { areaKey: "motor", status: "achieved", latestPercent: 100 },
    { areaKey: "motor", status: "archived", latestPercent: 0 },
  ]);

  expect(areas).toEqual([{ areaKey: "motor", active: 2, achieved: 1, averagePercent: 75 }]);
});

describe("thinning", () => {
  function checkThinning(assertPoints) {
    const values = fc.array(fc.double({ min: 0, max: 100, noNaN: true }), {
      minLength: 1,
      maxLength: 400,
      size: "max",
    });
    fc.assert(
      fc.property(values.map(buildPoints), (points) =>
        assertPoints(calculateProgress(goal, points).points, points),
      ),
      { seed: 7, numRuns: 40 },
    );
  }

  test("keeps the highest and the lowest value", () => {
    checkThinning((thinned, points) => {
      const values = listValues(points);
      expect(listValues(thinned)).toEqual(expect.arrayContaining([Math.min(...values), Math.max(...values)]));
    });
  });

  test("keeps the first and the last entry", () => {
    checkThinning((thinned, points) =>
      expect([thinned[0], thinned.at(-1)]).toEqual([points[0], points.at(-1)]),
    );
  });

  test("returns real entries in their original order", () => {
    checkThinning((thinned, points) => {
      const keptIds = new Set(thinned.map(({ sessionId }) => sessionId));
      expect(thinned).toEqual(points.filter(({ sessionId }) => keptIds.has(sessionId)));
    });
  });

  test.each([{ authorKey: "visitor" }, { locationType: "school" }])(
    "keeps the line of a few entries with %j",
    (fields) => {
      const points = buildPoints(Array.from({ length: 300 }, (_, index) => 100 * (index % 2)));
      const rarePoints = [101, 202].map((index) => Object.assign(points[index], fields, { value: 50 }));

      expect(calculateProgress(goal, points).points).toEqual(expect.arrayContaining(rarePoints));
    },
  );

  test("returns at most MAX_CHART_POINTS", () => {
    checkThinning((thinned) => expect(thinned.length).toBeLessThanOrEqual(MAX_CHART_POINTS));
  });
});

describe("queued revisions", () => {
  const stored = calculateProgress(goal, buildPoints([30, 50]));
  const periodStart = new Date("2026-03-01T00:00:00Z");
  const applyRevision = (revision) =>
    applyQueuedRevisions(
      goal,
      stored,
      { revisions: [revision], userId: "user-1", timeZone: "UTC" },
      periodStart,
    );
  const buildUpsert = (id, date, value) => ({
    id,
    startedAt: `${date}T10:00:00.000Z`,
    entries: [{ goalId: goal.id, value }],
  });

  test("a new session becomes the latest entry", () => {
    expect(applyRevision(buildUpsert("new", "2026-03-20", 80))).toMatchObject({
      latestPercent: 100,
      entryCount: 3,
    });
  });

  test("a new session's point has its author and its place", () => {
    const progress = applyRevision({ ...buildUpsert("new", "2026-03-20", 80), locationType: "school" });

    expect(progress.points.at(-1)).toMatchObject({ authorKey: "user-1", locationType: "school" });
  });

  test("a backdated session is charted by date and does not become the latest entry", () => {
    const progress = applyRevision(buildUpsert("new", "2026-03-05", 80));

    expect([listValues(progress.points), progress.latestPercent]).toEqual([[30, 80, 50], 50]);
  });

  test("a session before the period is not charted", () => {
    expect(listValues(applyRevision(buildUpsert("new", "2026-01-05", 80)).points)).toEqual([30, 50]);
  });

  test("an edit replaces its session's point", () => {
    expect(listValues(applyRevision(buildUpsert("session-1", "2026-03-09", 65)).points)).toEqual([30, 65]);
  });

  test("a deletion removes its session's point", () => {
    expect(listValues(applyRevision({ id: "session-1", deleted: true }).points)).toEqual([30]);
  });
});
