import fc from "fast-check";
import { calculateTrialPercent, countTrials, entryInputSchema, LIMITS, matchesTrials } from "../src";

const ID = "00000000-0000-4000-8000-000000000001";
const countArbitrary = fc.nat(LIMITS.trialsPerEntry);
const trialsArbitrary = fc
  .record({ independent: countArbitrary, prompted: countArbitrary, missed: countArbitrary })
  .filter((trials) => countTrials(trials) > 0);

function checkProperty(predicate) {
  fc.assert(fc.property(trialsArbitrary, predicate), { seed: 20_260_103, numRuns: 500 });
}

test("7 independent, 2 prompted and 1 missed is 70%", () => {
  expect(calculateTrialPercent({ independent: 7, prompted: 2, missed: 1 })).toBe(70);
});

test("the share is exactly 100 when every trial is independent", () => {
  checkProperty((trials) => {
    expect(calculateTrialPercent({ independent: countTrials(trials), prompted: 0, missed: 0 })).toBe(100);
  });
});

test("a prompted trial counts as a missed one does", () => {
  checkProperty((trials) => {
    const swapped = { ...trials, prompted: trials.missed, missed: trials.prompted };

    expect(calculateTrialPercent(swapped)).toBe(calculateTrialPercent(trials));
  });
});

test.each([0, 1, 2])("an entry whose value is the share rounded to %i decimals is valid", (decimalCount) => {
  checkProperty((trials) => {
    const value = Number(calculateTrialPercent(trials).toFixed(decimalCount));

    expect(entryInputSchema.safeParse({ id: ID, goalId: ID, value, trials }).success).toBe(true);
  });
});

test.each([66, 66.6, 66.8, 68])("%d does not match 2 of 3 trials", (value) => {
  expect(matchesTrials(value, { independent: 2, prompted: 1, missed: 0 })).toBe(false);
});
