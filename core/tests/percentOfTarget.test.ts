import { calculatePercentOfTarget, isWorseThanBaseline, roundPercentForDisplay } from "@inchstones/core";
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
