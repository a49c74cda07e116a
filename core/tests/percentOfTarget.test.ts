import {
  calculatePercentOfTarget,
  calculateTrialPercent,
  isWorseThanBaseline,
  roundPercentForDisplay,
  roundValueForDisplay,
} from "@inchstones/core";
import fc from "fast-check";

const SEED = { seed: 7 };
const countValue = fc.integer({ min: 0, max: 200 });

test.each([
  ["halfway to a higher target", 20, 80, 50, 50],
  ["below the baseline", 20, 80, 10, 0],
  ["beyond the target", 20, 80, 95, 100],
  ["on the way to a lower target", 10, 2, 4, 75],
  ["at a target that equals the baseline", 3, 3, 3, 100],
  ["below a target that equals the baseline", 3, 3, 2, 0],
])("percent of target of a value %s", (_name, baseline, target, value, expected) => {
  expect(calculatePercentOfTarget({ baseline, target }, value)).toBe(expected);
});

test("the formula gives the published percent of goal obtained for Crozier and Tincani (2005)", () => {
  expect(calculatePercentOfTarget({ baseline: 67 / 6, target: 0 }, 14 / 6).toFixed(1)).toBe("79.1");
});

test("the displayed percent is 100 only when the value has reached the target", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), fc.integer({ min: -2, max: 2 }), (baseline, offset) => {
      const target = 50_000;
      const hasReachedTarget = baseline > target ? offset <= 0 : offset >= 0;

      const displayed = roundPercentForDisplay(
        calculatePercentOfTarget({ baseline, target }, target + offset),
      );

      expect(displayed === 100).toBe(hasReachedTarget);
    }),
    SEED,
  );
});

test("a value that is worse than the baseline is always 0% of target", () => {
  fc.assert(
    fc.property(countValue, countValue, countValue, (baseline, target, value) => {
      fc.pre(isWorseThanBaseline({ baseline, target }, value));

      expect(calculatePercentOfTarget({ baseline, target }, value)).toBe(0);
    }),
    SEED,
  );
});

test.each([
  [0, 100],
  [7, 0],
])("on a count goal from 0 to 0, %i is %i percent of target", (value, expected) => {
  expect(calculatePercentOfTarget({ measureType: "count", baseline: 0, target: 0 }, value)).toBe(expected);
});

test("a share of trials meets a target and a baseline that are displayed the same", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 40 }), (independent, missed) => {
      const value = calculateTrialPercent({ independent, prompted: 0, missed });
      const displayed = roundValueForDisplay("percent", value);

      for (const otherEnd of [0, 100]) {
        expect(
          calculatePercentOfTarget({ measureType: "percent", baseline: otherEnd, target: displayed }, value),
        ).toBe(100);
        expect(
          isWorseThanBaseline({ measureType: "percent", baseline: displayed, target: otherEnd }, value),
        ).toBe(false);
      }
    }),
    SEED,
  );
});

test.each([
  [200 / 3, true],
  [66.65, false],
])("whether %f reaches a target of 66.7 percent is %s", (value, expected) => {
  const percent = calculatePercentOfTarget({ measureType: "percent", baseline: 0, target: 66.7 }, value);

  expect(percent === 100).toBe(expected);
});
