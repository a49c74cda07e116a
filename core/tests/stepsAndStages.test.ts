import { isStepStuck, listStages } from "../src";

test.each([
  [["independent", "prompted", null, "missed", "prompted"], true],
  [["missed", "missed", "independent"], false],
  [["missed", null, null], false],
])("a step with the results %j is stuck: %s", (results, expected) => {
  expect(isStepStuck(results)).toBe(expected);
});

test("every stage has the same ladder", () => {
  const ladder = [
    { id: "sound", previousGoalId: null },
    { id: "word", previousGoalId: "sound" },
    { id: "sentence", previousGoalId: "word" },
  ];
  const goals = [{ id: "other", previousGoalId: null }, ...ladder];

  for (const stage of ladder) expect(listStages(goals, stage)).toEqual(ladder);
});
