import { createDayNumberLookup, DAY_MS, getWindowPeriod } from "@inchstones/core";
import fc from "fast-check";
import { DateTime } from "luxon";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";

const SEED = { seed: 7 };
const FULL_RANGE_GOAL = buildGoal({ baseline: 0, target: 100 });

describe("trend label", () => {
  test.each([
    [[30, 40, 60], "improving"],
    [[60, 40, 30], "declining"],
    [[50, 50, 50], "steady"],
    [[30, 60], "not-enough-data"],
    [[], "not-enough-data"],
  ])("weekly values %j are %s", (values, expected) => {
    expect(calculateProgress(buildGoal(), buildPoints(values)).trend).toBe(expected);
  });

  test.each([
    [[50, 50.3, 50.6], "steady"],
    [[20.1, 20.4, 20.7], "steady"],
    [[30, 30.3, 30.6], "steady"],
    [[30.6, 30.3, 30], "steady"],
    [[50, 50.31, 50.62], "improving"],
    [[50.62, 50.31, 50], "declining"],
  ])("at the threshold of half a point a week, %j is %s", (values, expected) => {
    expect(calculateProgress(buildGoal(), buildPoints(values)).trend).toBe(expected);
  });

  test.each([
    ["UTC", "not-enough-data"],
    ["Pacific/Auckland", "improving"],
  ])("entries from 10:00 to 14:48 UTC, for a child in %s, are %s", (timeZone, expected) => {
    const points = buildPoints([30, 40, 60], [0, 0.1, 0.2]);

    expect(calculateProgress(buildGoal(), points, timeZone).trend).toBe(expected);
  });

  test("mirroring the values negates the slope and keeps the certainty", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 3, maxLength: 30 }), (values) => {
        const original = calculateProgress(FULL_RANGE_GOAL, buildPoints(values));
        const mirrored = calculateProgress(FULL_RANGE_GOAL, buildPoints(values.map((value) => 100 - value)));

        expect(mirrored.slopePerWeek).toBeCloseTo(-original.slopePerWeek, 9);
        expect(mirrored.certainty).toBe(original.certainty);
      }),
      SEED,
    );
  });
});

describe("certainty", () => {
  // Expected values are from scipy 1.17.1: stats.linregress on the clamped percents, and stats.t.ppf.
  test.each([
    {
      range: { baseline: 20, target: 80 },
      days: [0, 7, 14],
      values: [30, 40, 60],
      expected: { slope: 25, low: -36.13275604, high: 86.13275604, certainty: "unclear" },
    },
    {
      range: { baseline: 20, target: 80 },
      days: [0, 3, 3, 8, 15, 16, 24, 27],
      values: [25, 35, 30, 45, 40, 60, 55, 70],
      expected: { slope: 16.375698324, low: 8.966944912, high: 23.784451736, certainty: "clear" },
    },
    {
      range: { baseline: 10, target: 2 },
      days: [0, 2, 5, 9, 14, 20, 26],
      values: [3, 1, 5, 4, 8, 7, 12],
      expected: { slope: -24.130964597, low: -35.696877548, high: -12.565051646, certainty: "clear" },
    },
    {
      range: { baseline: 1, target: 5 },
      days: [0, 4, 11, 18, 25, 39],
      values: [2, 3, 2, 4, 3, 3],
      expected: { slope: 3.902615113, low: -7.569915867, high: 15.375146093, certainty: "unclear" },
    },
  ])("the slope and interval of $values agree with scipy", ({ range, days, values, expected }) => {
    const result = calculateProgress(buildGoal(range), buildPoints(values, days));

    expect(result).toMatchObject({
      slopePerWeek: expect.closeTo(expected.slope, 7),
      slopeInterval: { low: expect.closeTo(expected.low, 7), high: expect.closeTo(expected.high, 7) },
      certainty: expected.certainty,
    });
  });

  test.each([
    [[30, 40, 50], "unclear"],
    [[30, 40, 60], "unclear"],
  ])("the three values %j are %s", (values, expected) => {
    expect(calculateProgress(buildGoal(), buildPoints(values)).certainty).toBe(expected);
  });

  test.each([[[50, 50, 50]], [[30, 60]]])("values %j have no certainty", (values) => {
    expect(calculateProgress(buildGoal(), buildPoints(values)).certainty).toBeNull();
  });

  describe("for a child who is flat at 50% over ten trials a week for 13 weeks", () => {
    const RUN_COUNT = 4000;
    const weeklyPercent = fc
      .array(fc.boolean(), { minLength: 10, maxLength: 10 })
      .map((trials) => 10 * trials.filter(Boolean).length);
    const term = fc.array(weeklyPercent, { minLength: 13, maxLength: 13 });
    const results = fc
      .sample(term, { ...SEED, numRuns: RUN_COUNT, unbiased: true })
      .map((values) => calculateProgress(buildGoal(), buildPoints(values)));

    test("the label alone reports a direction in most runs", () => {
      expect(results.filter(({ trend }) => trend !== "steady").length / RUN_COUNT).toBeGreaterThan(0.75);
    });

    test("the trend is clear in at most 7% of runs", () => {
      expect(results.filter(({ certainty }) => certainty === "clear").length / RUN_COUNT).toBeLessThanOrEqual(
        0.07,
      );
    });
  });
});

describe("calendar days", () => {
  test.each(["Europe/London", "America/Sao_Paulo", "Australia/Lord_Howe", "Pacific/Apia", "Asia/Kathmandu"])(
    "cached day numbers in %s agree with luxon on both sides of midnight",
    (zone) => {
      const getDayNumber = createDayNumberLookup(zone);
      for (let dayIndex = 0; dayIndex < 370; dayIndex++) {
        const midnight = DateTime.fromISO("2011-01-01T12:00", { zone })
          .plus({ days: dayIndex })
          .startOf("day");
        for (const time of [midnight.minus(1), midnight]) {
          expect(getDayNumber(time.toMillis())).toBe(Date.parse(time.toISODate()) / DAY_MS);
        }
      }
    },
  );

  test.each([
    ["4w", "2026-05-05"],
    ["3m", "2026-03-02"],
    ["all", null],
  ])("window %s starts on %s and ends on the child's today", (window, from) => {
    const period = getWindowPeriod(window, "Pacific/Auckland", new Date("2026-05-31T20:00:00Z"));

    expect(period).toEqual({ from, to: "2026-06-01" });
  });
});
