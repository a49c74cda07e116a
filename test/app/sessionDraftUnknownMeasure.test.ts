import { randomUUID } from "node:crypto";
import { rebaseDraft } from "../../mobile/src/features/sessionDraft/baseVersion";
import { createDraftFromSession } from "../../mobile/src/features/sessionDraft/createDraft";
import { describeDraft } from "../../mobile/src/features/sessionDraft/describeDraft";
import { sessionDraftSchema } from "../../mobile/src/features/sessionDraft/draftSchema";
import { setValue, updateGoalEntry } from "../../mobile/src/features/sessionDraft/entries";
import { buildEntry, buildSession } from "../support/api";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const goal = buildGoal({ measureType: "future" });
const entry = buildEntry(goal.id, -2, {
  trials: { independent: 1, prompted: 1, missed: 0 },
  futureField: [1],
});

function openEdit(storedEntry = entry) {
  const entries = [{ ...storedEntry, sessionId: randomUUID(), voided: false }];
  const session = buildSession(randomUUID(), { startedAt: NOW.toISOString(), orgId: null, entries });
  return createDraftFromSession(session, [goal]);
}

const restoreDraft = (draft) => sessionDraftSchema.parse(JSON.parse(JSON.stringify(draft)));

test("a restored edit sends an entry of an unknown measure exactly as it came", () => {
  const draft = restoreDraft({ ...openEdit(), rating: 5 });
  expect(runValidation(draft, [goal]).content.entries).toEqual([entry]);
});

test("an edit takes a newer version of that entry, even if only an unknown field changed", () => {
  const newerEntry = { ...entry, futureField: [2] };
  const draft = rebaseDraft(openEdit(), openEdit(newerEntry));
  expect(runValidation(draft, [goal]).content.entries).toEqual([newerEntry]);
});

test("once the measure is known, a change to that entry is sent", () => {
  const knownGoal = { ...goal, measureType: "count" };
  const draft = updateGoalEntry(openEdit(), knownGoal, (current) => setValue(current, 7));
  expect(runValidation(draft, [knownGoal]).content.entries).toMatchObject([{ value: 7 }]);
});

test("a new draft that lists a goal of an unknown measure is restored and saved", () => {
  const draft = restoreDraft(buildDraft([goal], { whatHappened: "Calm" }));
  expect(runValidation(draft, [goal]).content).toMatchObject({ whatHappened: "Calm", entries: [] });
});

test("a value for a goal whose measure has become unknown asks for an update", () => {
  const earlierGoal = { ...goal, measureType: "count" };
  const draft = updateGoalEntry(buildDraft([earlierGoal]), earlierGoal, (current) => setValue(current, 7));
  expect(runValidation(draft, [goal]).errors[0].message).toMatch(/^Update the app/);
});

test("a draft's text gives no value in an unknown measure", () => {
  expect(describeDraft(openEdit(), [goal], "Today")).toContain(`${goal.title}: Update the app to see this`);
});
