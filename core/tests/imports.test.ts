import fc from "fast-check";
import { convertSheetValue, findDuplicateIndexes, findGoalByTitle } from "../src";

const FOUR_OF_FIVE = { value: 80, unit: "percent", ratio: { count: 4, outOf: 5 } } as const;

function buildEntries(values: number[]) {
  return values.map((value) => ({ date: "2026-03-04", goalId: "goal", value }));
}

test.each([
  [FOUR_OF_FIVE, "percent", "", 80],
  [FOUR_OF_FIVE, "rating", "", 4],
  [FOUR_OF_FIVE, "count", "words", 4],
  [{ value: 40, unit: "percent", ratio: { count: 4, outOf: 10 } }, "rating", "", null],
  [{ value: 80, unit: "percent" }, "count", "words", null],
  [{ value: 5, unit: "minutes" }, "duration", "", 300],
  [{ value: 300, unit: "seconds" }, "count", "Minutes", 5],
  [{ value: 30, unit: "seconds" }, "percent", "", null],
] as const)("%j for a %s goal in %j is %s", (entry, measureType, unit, expected) => {
  expect(convertSheetValue(entry, { measureType, unit })).toBe(expected);
});

test("a title matches apart from case, accents and its unit", () => {
  const goals = [{ title: "Atención conjunta" }, { title: "Atención" }];

  expect(findGoalByTitle(goals, " ATENCION  conjunta (%)")).toBe(goals[0]);
});

test("a title that two goals share matches neither", () => {
  expect(findGoalByTitle([{ title: "Turns" }, { title: "turns" }], "Turns")).toBeUndefined();
});

test("a rounded percent is a duplicate of the exact one", () => {
  expect(findDuplicateIndexes(buildEntries([66.7]), buildEntries([200 / 3]), () => "percent")).toEqual([0]);
});

test("after an import, each value occurs as often as in the sheet or the record, whichever has more", () => {
  const valuesArbitrary = fc.array(fc.nat(3));
  const property = fc.property(valuesArbitrary, valuesArbitrary, fc.nat(3), (sheet, stored, value) => {
    const countValue = (values: number[]) => values.filter((candidate) => candidate === value).length;
    const skipped = findDuplicateIndexes(buildEntries(sheet), buildEntries(stored), () => "count");
    const added = sheet.filter((_, index) => !skipped.includes(index));
    expect(countValue([...stored, ...added])).toBe(Math.max(countValue(sheet), countValue(stored)));
  });
  fc.assert(property, { seed: 20_270_109, numRuns: 300 });
});
