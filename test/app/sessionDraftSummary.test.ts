import { randomUUID } from "node:crypto";
import { createDraftFromSession } from "../../mobile/src/features/sessionDraft/createDraft";
import { removeGoal, setValue, updateGoalEntry } from "../../mobile/src/features/sessionDraft/entries";
import { createMoveDraft } from "../../mobile/src/features/sessionDraft/moveDraft";
import { appendSummary, syncSummary } from "../../mobile/src/features/sessionDraft/summary";
import { findGoalThatHidText } from "../../mobile/src/features/sessionDraft/textSharing";
import { buildDraft, buildGoal, runValidation } from "./support/sessionDrafts";

const speechGoal = buildGoal({ title: "Says /s/" });
const behaviourGoal = buildGoal({ title: "Hitting", measureType: "count", unit: "hits" });
const goals = [speechGoal, behaviourGoal, buildGoal({ title: "Not worked on" })];

const typeValue = (draft, goal, text) =>
  updateGoalEntry(draft, goal, (entry) => ({ ...setValue(entry, text), note: "" }));
const summarized = appendSummary(
  typeValue(
    typeValue(buildDraft(goals, { whatHappened: "Calm day." }), speechGoal, "62,5"),
    behaviourGoal,
    "3",
  ),
  goals,
);
const savedSession = runValidation(summarized, goals).content;

test("the summary follows the author's text, with a line for each goal that was scored", () => {
  expect(summarized.whatHappened).toMatch(/^Calm day\.\n\nSays \/s\/: 62\.5%\nHitting: 3\shits\n$/);
});

test("a corrected value corrects its line", () => {
  const { whatHappened } = syncSummary(summarized, typeValue(summarized, speechGoal, "70"), goals);
  expect(whatHappened).toBe(summarized.whatHappened.replace("62.5", "70"));
});

test("an edit that removes an entry removes its line, which members of other areas could then read", () => {
  const edit = createDraftFromSession(savedSession, goals);
  const { whatHappened } = syncSummary(edit, removeGoal(edit, behaviourGoal.id), goals);
  expect(whatHappened.trim()).toBe("Calm day.\n\nSays /s/: 62.5%");
});

test("a session that moves to another child leaves its summary behind", () => {
  expect(createMoveDraft(savedSession, goals, randomUUID(), randomUUID).whatHappened).toBe("Calm day.");
});

test.each([
  { keptIds: ["sounds", "words"], whatHappened: "Hit twice", expectedId: "hitting" },
  { keptIds: ["sounds", "hitting"], whatHappened: "Hit twice", expectedId: undefined },
  { keptIds: ["sounds"], whatHappened: "", expectedId: undefined },
  { keptIds: [], whatHappened: "Hit twice", expectedId: undefined },
])(
  "an edit that keeps $keptIds and $whatHappened asks about $expectedId",
  ({ keptIds, whatHappened, expectedId }) => {
    const areaGoals = [
      buildGoal({ id: "sounds", areaKey: "communication" }),
      buildGoal({ id: "words", areaKey: "communication" }),
      buildGoal({ id: "hitting", areaKey: "behavioural" }),
    ];
    const buildSession = (goalIds) => ({
      entries: goalIds.map((goalId) => ({ goalId })),
      whatHappened,
      nextSteps: "",
    });

    const goal = findGoalThatHidText(
      buildSession(["sounds", "words", "hitting"]),
      buildSession(keptIds),
      areaGoals,
    );

    expect(goal?.id).toBe(expectedId);
  },
);

test.each(["addenda", "fileIds"])(
  "an edit of a session without text asks before it shares its %s",
  (name) => {
    const areaGoals = [
      buildGoal({ id: "words", areaKey: "communication" }),
      buildGoal({ id: "hitting", areaKey: "behavioural" }),
    ];
    const edited = { entries: [{ goalId: "words" }], whatHappened: "", nextSteps: "" };
    const saved = { ...edited, entries: [{ goalId: "words" }, { goalId: "hitting" }], [name]: [{}] };

    expect(findGoalThatHidText(saved, edited, areaGoals)?.id).toBe("hitting");
  },
);
