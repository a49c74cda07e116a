import fc from "fast-check";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";

const HIT = 80;
const MISS = 70;

function readSuccess(successRule, values: number[], fields = [], days?: number[]) {
  const points = buildPoints(values, days).map((point, index) => ({ ...point, ...fields[index] }));
  return calculateProgress(buildGoal({ successRule }), points).success;
}

test("a goal without a rule has no success", () => {
  expect(readSuccess(null, [HIT])).toBeNull();
});

test.each([
  [{ sessions: 3 }, [], false, 0],
  [{ sessions: 3 }, [HIT, MISS, HIT, HIT], false, 2],
  [{ sessions: 3 }, [MISS, HIT, HIT, HIT, HIT], true, 3],
  [{ sessions: 3 }, [HIT, HIT, HIT, MISS], false, 0],
  [{ sessions: 3, outOf: 4 }, [HIT, HIT, HIT, MISS], true, 3],
  [{ sessions: 3, outOf: 4 }, [HIT, HIT, MISS, MISS, HIT], false, 2],
])("%j over %j is met: %s, with %i at target", (rule, values, met, sessionsAtTarget) => {
  expect(readSuccess(rule, values)).toEqual({ met, sessionsAtTarget });
});

describe("an averaged rule", () => {
  const rule = { sessions: 3, isAverage: true };

  test.each([
    [[], false, 0],
    [[90, 70], false, 2],
    [[90, 80, 70], true, 3],
    [[90, 80, 69], false, 0],
    [[50, 90, 90], false, 2],
    [[0, 70, 70, 100], true, 3],
    [[79.1, 80.3, 80.6], true, 3],
  ])("over %j is met: %s, with %i counted", (values, met, sessionsAtTarget) => {
    expect(readSuccess(rule, values)).toEqual({ met, sessionsAtTarget });
  });

  test("leaves out a result with too few tries", () => {
    const sizes = [10, 1, 10].map((sampleSize) => ({ sampleSize }));

    expect(readSuccess({ ...rule, minTrials: 10 }, [100, MISS, 100], sizes).sessionsAtTarget).toBe(2);
  });

  test.each([
    [[3, 0, 3], true],
    [[3, 1, 3], false],
    [[0.2, 4.9, 0.9], true],
  ])("with a lower target of 2, over %j, is met: %s", (values, expected) => {
    const goal = buildGoal({ measureType: "count", baseline: 6, target: 2, successRule: rule });

    expect(calculateProgress(goal, buildPoints(values)).success.met).toBe(expected);
  });
});

test.each([
  ["8 of 10 tries, although the sessions average 44%", [0, 7], [1, 9], [0, 800 / 9], true],
  ["7 of 10 tries, although the sessions average 83%", [0, 7], [1, 9], [100, 600 / 9], false],
  ["typed results, after an earlier miss", [0, 7, 14], [0, 0, 0], [0, 70, 90], true],
  ["one week at target", [0, 1], [5, 5], [100, 100], false],
])("averaged over two weeks, %s", (_name, days, sizes, values, expected) => {
  const fields = sizes.map((sampleSize) => ({ sampleSize }));

  expect(readSuccess({ sessions: 1, isAverage: true, weeks: 2 }, values, fields, days).met).toBe(expected);
});

describe("with a minimum of tries", () => {
  const rule = { sessions: 3, minTrials: 10 };
  const sizes = [10, 1, 10].map((sampleSize) => ({ sampleSize }));

  test("one correct try neither counts nor ends the run", () => {
    expect(readSuccess(rule, [HIT, 100, HIT], sizes).sessionsAtTarget).toBe(2);
  });

  test("a short session below the target ends the run", () => {
    expect(readSuccess(rule, [HIT, 0, HIT], sizes).sessionsAtTarget).toBe(1);
  });
});

test.each([
  ["4 of 5 over two sessions", [100, 200 / 3], [2, 3], true],
  ["4 of 4", [100, 100], [2, 2], false],
  ["6 of 8, although the sessions average 83%", [200 / 3, 100], [6, 2], false],
  ["4 of the last 5, after earlier misses", [0, 100, 0], [3, 4, 1], true],
  ["4 of 5 around a typed result", [100, 0, 75], [1, 0, 4], false],
])("with pooled tries, %s", (_name, values, sizes, expected) => {
  const fields = sizes.map((sampleSize) => ({ sampleSize }));

  expect(readSuccess({ sessions: 1, minTrials: 5, poolsTrials: true }, values, fields).met).toBe(expected);
});

describe.each([
  [{ people: 2 }, { authorKey: "author-2" }],
  [{ places: 2 }, { locationType: "school" }],
])("with %j", (term, other) => {
  const rule = { sessions: 2, ...term };

  test("a second one at target meets the rule", () => {
    expect(readSuccess(rule, [HIT, HIT], [other]).met).toBe(true);
  });

  test("the term is named while it is all that is unmet", () => {
    const progress = calculateProgress(buildGoal({ successRule: rule }), buildPoints([HIT, HIT]));

    expect([progress.unmetRuleTerm]).toEqual(Object.keys(term));
  });

  test("a second one below the target does not", () => {
    expect(readSuccess(rule, [MISS, HIT, HIT], [other]).met).toBe(false);
  });

  test("an imported entry is no second one", () => {
    expect(readSuccess(rule, [HIT, HIT], [{ authorKey: "", locationType: null }]).met).toBe(false);
  });
});

test.each([
  [[0, 7, 14, 21], true],
  [[0, 1, 2, 3], false],
  [[0, 7, 30, 37], false],
])("four weeks running, at target on days %j, is met: %s", (days, met) => {
  expect(readSuccess({ sessions: 1, weeks: 4 }, [HIT, HIT, HIT, HIT], [], days).met).toBe(met);
});

describe.each([
  ["every day", [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]],
  ["on weekdays", [0, 1, 2, 3, 4, 7, 8, 9, 10, 11]],
  ["twice a week", [0, 3, 7, 10]],
  ["once a week", [0, 7]],
])("two weeks running, logged %s", (_name, days) => {
  const rule = { sessions: 1, weeks: 2 };
  const values = days.map(() => HIT);

  test("is met at the second week's last result", () => {
    expect(readSuccess(rule, values, [], days).met).toBe(true);
  });

  test("is not met one result earlier", () => {
    expect(readSuccess(rule, values.slice(0, -1), [], days.slice(0, -1)).met).toBe(false);
  });
});

describe("for any rule and results", () => {
  const rules = fc
    .tuple(fc.integer({ min: 1, max: 4 }), fc.nat(3))
    .map(([sessions, slack]) => ({ sessions, outOf: slack ? sessions + slack : undefined }));
  const results = fc.array(fc.constantFrom(HIT, HIT, MISS), { maxLength: 12 });
  const checkProperty = (predicate) =>
    fc.assert(fc.property(rules, results, predicate), { seed: 7, numRuns: 200 });

  test("it is met exactly when its window holds enough sessions at target", () => {
    checkProperty((rule, values) => {
      const hits = values.slice(-(rule.outOf ?? rule.sessions)).filter((value) => value === HIT);
      expect(readSuccess(rule, values).met).toBe(hits.length >= rule.sessions);
    });
  });

  test("another session at target never lowers the count", () => {
    checkProperty((rule, values) => {
      const { sessionsAtTarget } = readSuccess(rule, values);
      expect(readSuccess(rule, [...values, HIT]).sessionsAtTarget).toBeGreaterThanOrEqual(sessionsAtTarget);
    });
  });

  test("a rule that is met with a number of weeks is also met without it", () => {
    checkProperty((rule, values) => {
      fc.pre(readSuccess({ ...rule, weeks: 3 }, values).met);
      expect(readSuccess(rule, values).met).toBe(true);
    });
  });
});

test.each([
  [[0, 0, 1], false],
  [[0, 1, 2], true],
])("three sessions on the days %j meet a rule of three days: %s", (days, expected) => {
  expect(readSuccess({ sessions: 3, days: 3 }, [HIT, HIT, HIT], [], days).met).toBe(expected);
});

test.each([
  [29, true],
  [30, false],
])("two results at target %i days apart are within 30 days: %s", (lastDay, expected) => {
  const rule = { sessions: 2, withinDays: 30 };

  expect(readSuccess(rule, [HIT, MISS, MISS, HIT], [], [0, 1, 2, lastDay]).met).toBe(expected);
});

describe("today's sum", () => {
  function readDays(levels, values: number[]) {
    const goal = buildGoal({
      measureType: "count",
      countBasis: "day",
      successRule: { sessions: 3 },
      ...levels,
    });
    return calculateProgress(goal, buildPoints(values, [0, 1, 2]));
  }

  test.each([
    ["does not count while it can still pass a limit", { baseline: 5, target: 1 }, [1, 1, 0], 2],
    ["ends the run once it has passed a limit", { baseline: 5, target: 1 }, [1, 1, 2], 0],
    ["does not end the run while it can still reach the target", { baseline: 2, target: 5 }, [5, 5, 1], 2],
    ["counts once it has reached the target", { baseline: 2, target: 5 }, [5, 5, 5], 3],
  ])("%s", (_title, levels, values, expected) => {
    expect(readDays(levels, values).success.sessionsAtTarget).toBe(expected);
  });

  test("is not worse than the baseline while it can still reach it", () => {
    expect(readDays({ baseline: 2, target: 5 }, [5, 5, 1]).worseThanBaseline).toBe(false);
  });
});

test.each([
  [[0, 6], true],
  [[0, 7], false],
])("tries on days %j add up within 7 days: %s", (days, expected) => {
  const rule = { sessions: 1, minTrials: 5, poolsTrials: true, withinDays: 7 };

  expect(readSuccess(rule, [100, 100], [{ sampleSize: 3 }, { sampleSize: 2 }], days).met).toBe(expected);
});

test.each([[[MISS, HIT, HIT, HIT]], [[HIT, HIT, HIT, MISS]]])(
  "3 of 4 over four weeks is met by weekly results of %j",
  (values) => {
    expect(readSuccess({ sessions: 3, outOf: 4, weeks: 4 }, values).met).toBe(true);
  },
);
