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

test("a stage that was archived unachieved gives way to a later one", () => {
  const sound = { id: "sound", previousGoalId: null, status: "achieved" };
  const sentence = { id: "sentence", previousGoalId: "sound", status: "archived", achievedAt: null };
  const word = { id: "word", previousGoalId: "sound", status: "active" };

  expect(listStages([sound, sentence, word], sound)).toEqual([sound, word]);
});
