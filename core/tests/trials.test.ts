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

test("an entry whose value is the share rounded to one decimal is valid", () => {
  checkProperty((trials) => {
    const value = Number(calculateTrialPercent(trials).toFixed(1));

    expect(entryInputSchema.safeParse({ id: ID, goalId: ID, value, trials }).success).toBe(true);
  });
});

test.each([-0.1, 0.1])("a value %d from the share does not match", (difference) => {
  checkProperty((trials) => {
    expect(matchesTrials(calculateTrialPercent(trials) + difference, trials)).toBe(false);
  });
});
