import { buildSparkline } from "@inchstones/core";
import fc from "fast-check";
import { buildEntrySeries } from "../../test/support/entrySeries";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";
import { buildRamp, repeatValue } from "../../test/support/simulation";

const readWeekly = (values, goal = {}) => calculateProgress(buildGoal(goal), buildPoints(values));
const buildCountGoal = (baseline, target) => ({ measureType: "count", baseline, target });
const PERCENTS = fc.array(fc.integer({ min: 0, max: 100 }), { maxLength: 40, size: "max" });

describe("verdict", () => {
  test.each([
    ["three rising ratings", [2, 3, 4], { measureType: "rating", baseline: 1, target: 5 }, "too-early"],
    ["five entries", buildRamp(20, 80, 5), {}, "too-early"],
    ["six entries on a line", buildRamp(20, 80, 6), {}, "better"],
    ["a constant series", repeatValue(100 / 3, 30), {}, "no-clear-change"],
    ["a count that stays at zero", repeatValue(0, 30), buildCountGoal(0, 0), "no-clear-change"],
    ["a negligible rise", buildRamp(50, 53, 30), {}, "no-clear-change"],
    ["one high entry", [...repeatValue(30, 9), 100], {}, "no-clear-change"],
    ["an early step that holds", [...repeatValue(10, 3), ...repeatValue(80, 40)], {}, "better"],
    ["a fall below the baseline", buildRamp(20, 0, 8), {}, "worse"],
    ["a rise beyond the target", buildRamp(80, 100, 8), {}, "better"],
    ["a rise when lower is better", buildRamp(4, 9, 8), buildCountGoal(10, 2), "worse"],
    ["a fall from a level to stay above", buildRamp(90, 60, 8), { baseline: 90, target: 90 }, "worse"],
    ["a rise from a level to stay below", buildRamp(0, 5, 8), buildCountGoal(0, 0), "worse"],
    ["the whole of a narrow range", buildRamp(100, 105, 8), buildCountGoal(100, 105), "better"],
  ])("of %s", (_name, values, goal, expected) => {
    expect(readWeekly(values, goal).overall.verdict).toBe(expected);
  });

  test("is too early for entries that are all on one day", () => {
    const points = buildPoints(buildRamp(20, 80, 8), repeatValue(0, 8));

    expect(calculateProgress(buildGoal(), points).overall.verdict).toBe("too-early");
  });

  test("has no direction when each author's own values are constant", () => {
    const run = fc.record({
      value: fc.double({ min: 0, max: 100, noNaN: true }),
      count: fc.integer({ min: 3, max: 30 }),
    });
    fc.assert(
      fc.property(run, run, (first, second) => {
        const values = [first, second].flatMap(({ value, count }) => repeatValue(value, count));
        const points = buildPoints(values).map((point, index) => ({
          ...point,
          authorKey: index < first.count ? "first" : "second",
        }));

        expect(calculateProgress(buildGoal(), points).overall).toMatchObject({
          verdict: "no-clear-change",
          recentDrop: false,
        });
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test("agrees with the label exactly when the certainty is clear", () => {
    fc.assert(
      fc.property(PERCENTS, fc.integer({ min: -3, max: 3 }), (noise, slope) => {
        const values = noise.map((value, index) => 150 + value + slope * index);
        const { trend, certainty, overall } = readWeekly(values, buildCountGoal(150, 250));

        expect(certainty === "clear").toBe(
          overall.verdict === { improving: "better", declining: "worse" }[trend],
        );
      }),
      { seed: 7 },
    );
  });

  test("of a series longer than the sample covers its start", () => {
    expect(readWeekly([...buildRamp(20, 80, 200), ...repeatValue(80, 300)]).overall.verdict).toBe("better");
  });
});

describe("recent drop", () => {
  test.each([
    ["four low entries", [30, 30, 30, 30], true],
    ["one low entry", [80, 80, 80, 0], false],
    ["a dip that has ended", [30, 30, 30, 80], false],
    ["a negligible fall", [78, 78, 78, 78], false],
    ["a rise", [100, 100, 100, 100], false],
  ])("after twelve entries at 80%%, %s", (_name, recentValues, expected) => {
    expect(readWeekly([...repeatValue(80, 12), ...recentValues]).overall.recentDrop).toBe(expected);
  });

  test("is a rise when lower is better", () => {
    expect(readWeekly([...repeatValue(2, 12), 8, 9, 7, 8], buildCountGoal(10, 2)).overall.recentDrop).toBe(
      true,
    );
  });

  test("is never reported for values that never fall", () => {
    fc.assert(
      fc.property(PERCENTS, (values) => {
        expect(readWeekly(values.toSorted((a, b) => a - b)).overall.recentDrop).toBe(false);
      }),
      { seed: 7 },
    );
  });
});

describe("start and current values", () => {
  test.each([4, 7, 20, 60])("ignore one unusual entry at each end of %i", (entryCount) => {
    const values = [0, ...repeatValue(40, entryCount - 2), 100];

    expect(readWeekly(values).overall).toMatchObject({ startValue: 40, currentValue: 40 });
  });

  test("are equal for two people who take turns and score differently", () => {
    expect(readWeekly([30, 70, 30, 70, 30, 70, 30, 70]).overall).toMatchObject({
      startValue: 50,
      currentValue: 50,
    });
  });

  test("are null with two entries", () => {
    expect(readWeekly([30, 60]).overall).toMatchObject({ startValue: null, currentValue: null });
  });
});

test.each([
  ["no entries", "4w", []],
  ["4 weekly entries", "4w", buildRamp(20, 80, 4)],
  ["5 weekly entries", "3m", buildRamp(20, 80, 5)],
  ["26 weekly entries", "all", buildRamp(20, 80, 26)],
  ["a drop after 26 weekly entries", "3m", [...repeatValue(80, 26), ...repeatValue(30, 4)]],
])("the suggested window for %s is %s", (_name, expected, values) => {
  expect(readWeekly(values).suggestedWindow).toBe(expected);
});

test.each([
  ["12 weeks without change", true, repeatValue(40, 13), {}],
  ["11 weeks without change", false, repeatValue(40, 12), {}],
  ["a goal that is getting better", false, buildRamp(20, 60, 13), {}],
  ["a goal that holds its target", false, repeatValue(80, 13), {}],
  ["an archived goal", false, repeatValue(40, 13), { status: "archived" }],
])("suggestPlanReview for %s is %s", (_name, expected, values, goal) => {
  expect(readWeekly(values, goal).suggestPlanReview).toBe(expected);
});

test.each([
  ["no entries is empty", [], []],
  ["a few entries is their values", [30, 40, 60], [30, 40, 60]],
  ["many entries is twelve means", buildRamp(0, 23, 24), buildRamp(0.5, 22.5, 12)],
])("the sparkline of %s", (_name, values, expected) => {
  expect(buildSparkline(buildEntrySeries(buildPoints(values)))).toEqual(expected);
});

test.each([
  ["single tries are pooled", 1, 75],
  ["tallies of ten tries give their median", 10, 100],
  ["typed percents give their median", 0, 100],
])("for the current value, %s", (_name, sampleSize, expectedValue) => {
  const points = buildPoints([0, 100, 0, 100, 100, 0, 100, 100]).map((point) => ({ ...point, sampleSize }));

  expect(calculateProgress(buildGoal(), points).overall.currentValue).toBe(expectedValue);
});
