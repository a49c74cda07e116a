import { isLowerBetter, newGoalSchema, type Goal, type SheetEntry } from "@inchstones/core";
import fc from "fast-check";
import { readContent } from "../../backend/tests/support/sheets";
import { proposeGoal } from "../../mobile/src/screens/imports/goalProposal";
import { planImport, type PlanContext } from "../../mobile/src/screens/imports/importPlan";
import { suggestAreaKey, suggestsLowerIsBetter } from "../../mobile/src/screens/imports/titleHints";

function buildNewGoal(title: string, entries: Partial<SheetEntry>[]) {
  return proposeGoal(
    { id: `new ${title}`, childId: "child", areaKey: "motor", title },
    entries as SheetEntry[],
  );
}

async function listGoalIds(text: string, context: Partial<PlanContext> = {}) {
  const plans = planImport(await readContent(text, { part: "all" }), new Map(), {
    goals: [],
    dob: null,
    buildNewGoal,
    ...context,
  });
  return plans.map(({ goal }) => goal?.id);
}

test("a new goal starts from the median of the column's first results", () => {
  const goal = buildNewGoal(
    "Sitting",
    [1, 9, 2, 30].map((value) => ({ value, unit: "minutes" })),
  );

  expect(goal).toMatchObject({ title: "Sitting", measureType: "duration", baseline: 120 });
});

test.each([
  ["Words", { value: 23 }, "count", 25],
  ["Sitting", { value: 400, unit: "seconds" }, "duration", 420],
  ["Asks", { value: 40, unit: "percent" }, "percent", 100],
  ["Mood (1-5)", { value: 2 }, "rating", 5],
  ["Meltdowns", { value: 6 }, "count", 0],
] as const)("%s with %j is a %s with the target %d", (title, entry, measureType, target) => {
  expect(buildNewGoal(title, [entry])).toMatchObject({ measureType, target });
});

test("a new goal is valid and has its title's direction, whatever the results", () => {
  const entry = fc.record({
    value: fc.oneof(fc.integer({ min: -1, max: 6 }), fc.double({ min: 0, max: 1e6, noNaN: true })),
    unit: fc.constantFrom(undefined, "percent" as const, "minutes" as const),
  });
  const title = fc.constantFrom("Words", "Mood rating", "Meltdowns", "Meltdown rating");
  fc.assert(
    fc.property(title, fc.array(entry, { minLength: 1, maxLength: 4 }), (text, entries) => {
      expect(isLowerBetter(newGoalSchema.parse(buildNewGoal(text, entries)))).toBe(
        text.startsWith("Meltdown"),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["No. of tantrums", true],
  ["Agresión", true],
  ["Minutes without crying", false],
  ["New words", false],
])("lower is better for %s: %s", (title, expected) => {
  expect(suggestsLowerIsBetter(title)).toBe(expected);
});

test.each([
  ["Señas", "communication"],
  ["Toilet accidents", "daily-living"],
  ["Asks for the toilet", undefined],
  ["Goal 3", undefined],
])("the area suggested for %s is %s", (title, expected) => {
  expect(suggestAreaKey(title)).toBe(expected);
});

describe("a column that matches no goal", () => {
  const SHEET = "Date,Words,Steps\n2026-03-04,3,7";
  const buildGoals = (title: string) => [
    { id: "stored", title, status: "active", measureType: "count", unit: "" } as Goal,
  ];

  test("becomes a new goal", async () => {
    expect(await listGoalIds(SHEET, { goals: buildGoals("Words") })).toEqual(["stored", "new Steps"]);
  });

  test("waits for a choice if it could be a goal with another title", async () => {
    expect(await listGoalIds(SHEET, { goals: buildGoals("Vocabulary") })).toEqual([undefined, undefined]);
  });

  test("waits for a choice if the member may not add goals", async () => {
    expect(await listGoalIds(SHEET, { buildNewGoal: undefined })).toEqual([undefined, undefined]);
  });

  test("is no goal if it holds the totals of another column", async () => {
    expect(await listGoalIds("Asks\nDate,Correct,Total\n2026-03-04,3,10")).toEqual(["new Asks", undefined]);
  });

  test("shares one goal with the same column of another table", async () => {
    const text = "Year one\nDate,Words\n2025-03-04,3\nYear two\nDate,words\n2026-03-04,9";

    expect(await listGoalIds(text)).toEqual(["new Words", "new Words"]);
  });

  test("shares one goal with the other days of the week", async () => {
    const text = "Words\nDate,Mon,Tue,Wed\n2026-03-02,3,4,5";

    expect(await listGoalIds(text)).toEqual(["new Words", "new Words", "new Words"]);
  });
});

test.each([
  ["Aggression (per hour)", undefined, { countBasis: "hour" }],
  ["Hits/hr", undefined, { countBasis: "hour" }],
  ["Rabietas por día", undefined, { countBasis: "day" }],
  ["On task per hour", "percent", { countBasis: "session" }],
  ["Latency to start", "seconds", { episodeSummary: "average" }],
  ["Average words", undefined, { episodeSummary: "total" }],
] as const)("%s with the unit %s is counted as %j", (title, unit, expected) => {
  expect(buildNewGoal(title, [{ value: 5, unit }])).toMatchObject(expected);
});
