import { extractCheckedChanges } from "../../backend/src/services/editConflicts";
import { sendChangedFields } from "../../mobile/src/api/editConflicts";
import { RequestError } from "../../mobile/src/api/requestError";
import { GOAL_SCALE_GROUP } from "../../mobile/src/features/goals/goalConflicts";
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

test("a changed field is sent with the rest of its group", async () => {
  const sendChanges = jest.fn();
  const values = { ...original, name: "Rob" };

  await sendChangedFields({ original, values, group: { fields: ["name", "notes"] }, sendChanges }, jest.fn());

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
  const edit = { original: goal, values: { ...goal, ...changes }, group: GOAL_SCALE_GROUP };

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

describe("a stale goal edit", () => {
  const openedGoal = buildGoal({ measureType: "count", countBasis: "session", baseline: 10, target: 2 });
  const weeklyScale = { countBasis: "week", baseline: 50, target: 10 };

  /** Saves `ownChanges` after `newerChanges`, and returns the stored goal. `version` answers the group's question. */
  async function saveStaleEdit(newerChanges, ownChanges, version?) {
    const stored = { ...openedGoal, ...newerChanges };
    async function sendChanges(changes) {
      try {
        return { ...stored, ...extractCheckedChanges(stored, changes) };
      } catch ({ code, details }) {
        throw new RequestError(code, "Changed", details);
      }
    }
    const group = { ...GOAL_SCALE_GROUP, chooseVersion: async () => version };
    const values = { ...openedGoal, ...ownChanges };
    return sendChangedFields({ original: openedGoal, values, group, sendChanges }, async () => undefined);
  }

  test.each([
    [weeklyScale, { target: 1 }],
    [weeklyScale, { successRule: { sessions: 10 } }],
    [{ measureType: "duration" }, { target: 1 }],
    [{ unit: "hours" }, { baseline: 90 }],
    [{ baseline: 12 }, { measureType: "percent", target: 80 }],
  ])("keeping the saved %j stores nothing of %j", async (newerChanges, ownChanges) => {
    const goal = await saveStaleEdit(newerChanges, ownChanges, "current");

    expect(goal).toEqual({ ...openedGoal, ...newerChanges });
  });

  test("keeping the saved scale still stores a new title", async () => {
    const goal = await saveStaleEdit(weeklyScale, { title: "Hitting", target: 1 }, "current");

    expect(goal).toEqual({ ...openedGoal, ...weeklyScale, title: "Hitting" });
  });

  test("using one's own scale stores nothing of the other", async () => {
    const goal = await saveStaleEdit(weeklyScale, { target: 1 }, "own");

    expect(goal).toEqual({ ...openedGoal, target: 1 });
  });

  test("different fields under the same measure merge without a question", async () => {
    const goal = await saveStaleEdit({ successRule: { sessions: 3 } }, { target: 1 });

    expect(goal).toEqual({ ...openedGoal, successRule: { sessions: 3 }, target: 1 });
  });
});
