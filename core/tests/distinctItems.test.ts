import { sum, uniq } from "es-toolkit";
import fc from "fast-check";
import { buildGoal } from "../../test/support/progress";
import { countRepeatedItems, mergeQueuedWork, parseItems } from "../src";

test.each([
  ["ball, Juice;car\n", ["ball", "Juice", "car"]],
  ["Ice cream, ice-cream , ICE  CREAM.", ["Ice cream"]],
  ["papa, papá", ["papa", "papá"]],
  ["ボール、水，水", ["ボール", "水"]],
  [" , .", []],
])("%j lists %j", (note, expected) => {
  expect(parseItems(note)).toEqual(expected);
});

test("the values less their repeats add up to the number of different items", () => {
  const itemList = fc.uniqueArray(fc.constantFrom("ball", "car", "cup", "juice", "more"));
  fc.assert(
    fc.property(fc.array(itemList), (lists) => {
      const { repeatCounts } = countRepeatedItems(
        lists.map((items) => ({ value: items.length, note: items.join(", ") })),
      );
      expect(lists.flat().length - sum(repeatCounts)).toBe(uniq(lists.flat()).length);
    }),
    { seed: 11, numRuns: 100 },
  );
});

test("a note that is not the list of its value repeats nothing", () => {
  const entry = { value: 3, note: "A good day" };
  expect(countRepeatedItems([entry, entry])).toEqual({ repeatCounts: [0, 0], items: [] });
});

test("an unsent entry adds only its new items to a running total", () => {
  const goal = buildGoal({
    measureType: "count",
    countBasis: "total",
    countsDistinct: true,
    countedItems: ["ball"],
  });
  const latest = { sessionId: "stored", startedAt: "2026-03-01T10:00:00.000Z", value: 1 };
  const revision = {
    id: "new",
    startedAt: "2026-03-02T10:00:00.000Z",
    entries: [{ goalId: goal.id, value: 2, note: "Ball, car" }],
  };

  const points = mergeQueuedWork(goal, [latest], {
    revisions: [revision],
    userId: "user-1",
    timeZone: "UTC",
  });

  expect(points.at(-1).value).toBe(2);
});
