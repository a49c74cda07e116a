import type { Goal, SheetEntry, SheetPreview } from "@inchstones/core";
import { planImport, suggestGoal, type ColumnChoice } from "../../mobile/src/screens/imports/importPlan";

function planColumn(entries: Partial<SheetEntry>[], measureType = "percent", choice: ColumnChoice = {}) {
  const preview = {
    columns: [{ name: "Sitting", goalTitle: "Sitting" }],
    entries: entries.map((entry, index) => ({
      date: "2026-03-04",
      column: "Sitting",
      cell: `B${index + 2}`,
      value: 5,
      ...entry,
    })),
  } as SheetPreview;
  const goals = [{ id: "goal", title: "sitting", measureType, unit: "" } as Goal];
  return planImport(preview, new Map([["Sitting", choice]]), { goals, dob: "2020-01-01" })[0];
}

test("a column that the user leaves out is not matched by its title", () => {
  expect(planColumn([{}], "percent", { goalId: null }).entries).toEqual([]);
});

test("each result that does not fit the goal is listed by its cell", () => {
  const { entries, rejections } = planColumn([
    {},
    { value: 150 },
    { unit: "seconds" },
    { date: "2019-12-31" },
  ]);

  expect(entries).toHaveLength(1);
  expect(rejections.map(({ cell }) => cell)).toEqual(["B3", "B4", "B5"]);
});

test("a bare number among ratios is not taken for a percent", () => {
  const { rejections } = planColumn([
    { value: 8, ratio: { count: 8, outOf: 10 } },
    { value: 7 },
    { value: 70 },
  ]);

  expect(rejections.map(({ cell }) => cell)).toEqual(["B3"]);
});

test("bare numbers wait for their unit before they become durations", () => {
  expect(planColumn([{}], "duration")).toMatchObject({ needsTimeUnit: true, entries: [] });
  expect(planColumn([{}], "duration", { timeUnit: "minutes" }).entries).toMatchObject([{ value: 300 }]);
});

test("a new goal starts from the median of the column's first results", () => {
  const plan = planColumn([1, 9, 2, 30].map((value) => ({ value, unit: "minutes" })));

  expect(suggestGoal(plan)).toEqual({ title: "Sitting", measureType: "duration", baseline: 120 });
});
