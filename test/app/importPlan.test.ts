import type { Goal, SheetEntry, SheetPreview } from "@inchstones/core";
import { planImport, type ColumnChoice } from "../../mobile/src/screens/imports/importPlan";
import { listPreviewPoints } from "../../mobile/src/screens/imports/previewPoints";

function planColumn(entries: Partial<SheetEntry>[], measureType = "percent", choice?: ColumnChoice) {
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
  return planImport(preview, new Map(choice && [["Sitting", choice]]), { goals, dob: "2020-01-01" })[0];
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
  expect(planColumn([{}], "duration", { goalId: "goal", timeUnit: "minutes" }).entries).toMatchObject([
    { value: 300 },
  ]);
});

test.each([
  ["session", [1, 2, 4]],
  ["hour", [2, 2, 4]],
  ["day", [3, 4]],
  ["week", [7]],
  ["total", [11, 13, 17]],
])("the preview of a goal counted by %s charts %j", (countBasis, expected) => {
  const entries = [
    { goalId: "goal", date: "2026-03-03", value: 1, observedMinutes: 30 },
    { goalId: "goal", date: "2026-03-03", value: 2 },
    { goalId: "goal", date: "2026-03-04", value: 4 },
  ];

  const points = listPreviewPoints({ measureType: "count", countBasis, baseline: 10 } as Goal, entries, 1);

  expect(points.map(({ value }) => value)).toEqual(expected);
});
