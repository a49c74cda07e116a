import { sendChangedFields } from "../../mobile/src/api/editConflicts";
import { RequestError } from "../../mobile/src/api/requestError";
import { GOAL_FIELD_DEPENDENCIES } from "../../mobile/src/features/goals/fieldDependencies";
import { buildGoal } from "../support/progress";

const original = { name: "Robin", notes: "" };
const conflict = new RequestError("edit-conflict", "Changed", [
  { field: "notes", message: "Changed", currentValue: "Theirs" },
]);

function createConflictingEdit() {
  return {
    original,
    values: { name: "Rob", notes: "Mine" },
    sendChanges: jest.fn().mockRejectedValueOnce(conflict),
  };
}

test("only changed fields are sent, with the values that they replace", async () => {
  const sendChanges = jest.fn();

  await sendChangedFields({ original, values: { ...original, name: "Rob" }, sendChanges }, jest.fn());

  expect(sendChanges.mock.calls).toEqual([[{ name: "Rob", expected: { name: "Robin" } }]]);
});

test("a changed field is sent with the fields that it depends on", async () => {
  const sendChanges = jest.fn();
  const values = { ...original, name: "Rob" };

  await sendChangedFields({ original, values, dependencies: { name: ["notes"] }, sendChanges }, jest.fn());

  expect(sendChanges.mock.calls).toEqual([[{ ...values, expected: original }]]);
});

test.each([
  [{ target: 90 }, "measureType"],
  [{ baseline: 5 }, "measureType"],
  [{ target: 90 }, "countBasis"],
  [{ target: 90 }, "episodeSummary"],
  [{ target: 90 }, "countsDistinct"],
  [{ measureType: "count" }, "target"],
])("a goal edit of %j expects an unchanged %s", async (changes, field) => {
  const sendChanges = jest.fn();
  const goal = buildGoal();
  const edit = { original: goal, values: { ...goal, ...changes }, dependencies: GOAL_FIELD_DEPENDENCIES };

  await sendChangedFields({ ...edit, sendChanges }, jest.fn());

  const unchanged = { [field]: goal[field] };
  expect(sendChanges.mock.calls).toMatchObject([[{ ...unchanged, expected: unchanged }]]);
});

test("the chosen value replaces the one that the user was shown", async () => {
  const edit = createConflictingEdit();

  await sendChangedFields(edit, async ({ ownValue, currentValue }) => `${currentValue} ${ownValue}`);

  expect(edit.sendChanges).toHaveBeenLastCalledWith({
    name: "Rob",
    notes: "Theirs Mine",
    expected: { name: "Robin", notes: "Theirs" },
  });
});

test("without a choice, nothing more is sent", async () => {
  const edit = createConflictingEdit();

  await expect(sendChangedFields(edit, async () => undefined)).rejects.toBe(conflict);

  expect(edit.sendChanges).toHaveBeenCalledTimes(1);
});
