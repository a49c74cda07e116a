import { DAY_MS, getGoalAt, goalStatusSchema } from "@inchstones/core";
import { pick } from "es-toolkit";
import fc from "fast-check";
import { buildGoal } from "../../test/support/progress";
import { applyGoalChanges } from "../src/services/goals/goalChanges";

const DATED_FIELDS = [
  "status",
  "achievedAt",
  "baseline",
  "target",
  "staysAtOrBelow",
  "history",
  "statusHistory",
];

const goalChanges = fc.record(
  {
    status: fc.constantFrom(...goalStatusSchema.options),
    baseline: fc.nat(2),
    target: fc.nat(2),
    staysAtOrBelow: fc.boolean(),
    title: fc.string(),
  },
  { requiredKeys: [] },
);

test("a goal's state on any earlier day can be read back after any later changes", () => {
  fc.assert(
    fc.property(fc.array(goalChanges, { minLength: 1 }), (dailyChanges) => {
      let goal = buildGoal({ measureType: "count", baseline: 0, target: 2 });
      const snapshots = dailyChanges.map((changes, day) => {
        goal = applyGoalChanges(goal, changes, new Date(day * DAY_MS));
        return JSON.parse(JSON.stringify(goal));
      });

      snapshots.forEach((snapshot, day) => {
        const pastGoal = getGoalAt(snapshots.at(-1), new Date((day + 1) * DAY_MS));
        expect(pick(pastGoal, DATED_FIELDS)).toEqual(pick(snapshot, DATED_FIELDS));
      });
    }),
    { seed: 7 },
  );
});
