import { range, sum } from "es-toolkit";
import fc from "fast-check";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";
import { applyQueuedRevisions, calculateOpenSpanSum } from "../src";

const buildCountGoal = (countBasis) =>
  buildGoal({ measureType: "count", countBasis, baseline: 6, target: 1 });
const listValues = ({ points }) => points.map(({ value }) => value);

function readCounts(countBasis, counts: number[], minutes: number[], days?: number[]) {
  const points = buildPoints(counts, days).map((point, index) => ({ ...point, sampleSize: minutes[index] }));
  return calculateProgress(buildCountGoal(countBasis), points);
}

describe("a count per session", () => {
  const fallingCounts = [6, 6, 5, 5, 4, 4, 3, 3, 2, 2, 1, 1];

  test("is not better when a steady rate meets shorter sessions", () => {
    const minutes = fallingCounts.map((count) => 20 * count);

    expect(readCounts("session", fallingCounts, minutes)).toMatchObject({
      certainty: "unclear",
      followsSessionLength: true,
      overall: { verdict: "no-clear-change" },
    });
  });

  test.each([
    ["equal", range(12).map(() => 45)],
    ["alternating", range(12).map((index) => (index % 2 ? 15 : 60))],
    ["slightly shorter", range(12).map((index) => 60 - 2 * index)],
  ])("is better when it falls over %s sessions", (_name, minutes) => {
    expect(readCounts("session", fallingCounts, minutes).overall.verdict).toBe("better");
  });

  test.each([
    [30, true],
    [120, false],
  ])(
    "that jumps in four sessions of %i minutes, after sessions of 30, has a recent drop: %s",
    (lastMinutes, recentDrop) => {
      const counts = [2, 3, 2, 2, 3, 2, 2, 2, 9, 8, 9, 10];
      const minutes = counts.map((_count, index) => (index < 8 ? 30 : lastMinutes));

      expect(readCounts("session", counts, minutes).overall.recentDrop).toBe(recentDrop);
    },
  );
});

test.each([
  ["a total time", "total", 6, "no-clear-change"],
  ["an average time", "average", 6, "better"],
  ["a time far longer than its sessions", "total", 600, "better"],
])(
  "%s that falls as sessions get shorter (%s, %i s a minute) is %s",
  (_name, episodeSummary, secondsPerMinute, expected) => {
    const minutes = [120, 120, 100, 100, 80, 80, 60, 60, 40, 40];
    const goal = buildGoal({ measureType: "duration", episodeSummary, baseline: 720, target: 0 });
    const points = buildPoints(minutes).map((point) => ({
      ...point,
      value: point.value * secondsPerMinute,
      sampleSize: point.value,
    }));

    expect(calculateProgress(goal, points).overall.verdict).toBe(expected);
  },
);

test("today's unfinished sum does not make a count per day better", () => {
  const counts = [12, 9, 12, 7, 11, 7, 9, 3];

  expect(readCounts("day", counts, [], range(8)).overall.verdict).toBe("no-clear-change");
  expect(readCounts("session", counts, [], range(8)).overall.verdict).toBe("better");
});

test("a count without minutes has no hourly rate", () => {
  expect(listValues(readCounts("hour", [4, 3], [0, 30]))).toEqual([6]);
});

test("days add up to the entries", () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat(20)), { maxLength: 30 }), (entries) => {
      const days = entries.map(([day]) => day).sort();
      const counts = entries.map(([, count]) => count);
      const values = listValues(readCounts("day", counts, [], days));

      expect([values.length, sum(values)]).toEqual([new Set(days).size, sum(counts)]);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test("a running total gets no verdict", () => {
  expect(readCounts("total", Array(20).fill(1), [])).toMatchObject({
    trend: "not-enough-data",
    overall: { trend: "not-enough-data", verdict: "too-early", recentDrop: false },
  });
});

test.each([
  ["hour", [4, 9]],
  ["day", [5]],
  ["total", [8, 11]],
])("an unsent count is charted in the basis %s", (countBasis, expected) => {
  const goal = buildCountGoal(countBasis);
  const revision = {
    id: "new",
    startedAt: "2026-03-02T15:00:00.000Z",
    durationMin: 20,
    entries: [{ goalId: goal.id, value: 3 }],
  };
  const work = { revisions: [revision], userId: "user-1", timeZone: "UTC" };

  expect(listValues(applyQueuedRevisions(goal, readCounts(countBasis, [2], [30]), work, null))).toEqual(
    expected,
  );
});

test.each([
  ["this week's stored sum", "2026-03-02T10:00:00.000Z", 5],
  ["nothing, once the stored sum's week has ended", "2026-03-01T10:00:00.000Z", 3],
])("an unsent count is added to %s", (_title, startedAt, expected) => {
  const goal = { ...buildCountGoal("week"), openSpan: { sessionId: "stored", startedAt, value: 2 } };
  const revision = {
    id: "new",
    startedAt: "2026-03-03T10:00:00.000Z",
    entries: [{ goalId: goal.id, value: 3 }],
  };
  const week = { from: new Date("2026-03-02"), to: new Date("2026-03-09") };

  expect(calculateOpenSpanSum(goal, { revisions: [revision], userId: "user-1", timeZone: "UTC" }, week)).toBe(
    expected,
  );
});
