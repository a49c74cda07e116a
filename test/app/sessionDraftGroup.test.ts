import { randomUUID } from "node:crypto";
import { setValue, updateGoalEntry } from "../../mobile/src/features/sessionDraft/entries";
import {
  addToGroup,
  findGroupDrafts,
  joinDraftText,
  listMentionedNames,
  refreshGroupStart,
  removeFromGroup,
  replaceGroupDraft,
} from "../../mobile/src/features/sessionDraft/group";
import { startTimer } from "../../mobile/src/features/sessionDraft/timer";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const LATER = new Date("2026-11-02T21:00:00.000Z");
const goal = buildGoal();
const buildGroup = (firstDraft) => addToGroup([firstDraft], [randomUUID(), randomUUID()], randomUUID);

test("a child who joins gets nothing of the first child", () => {
  const text = { whatHappened: "Robin's day", nextSteps: "Robin's practice", orgId: randomUUID() };
  const [first, ...others] = buildGroup(
    updateGoalEntry(buildDraft([goal], text), goal, (entry) => setValue(entry, 50)),
  );

  for (const secret of ["Robin", first.id, first.childId, goal.id, text.orgId])
    expect(JSON.stringify(others)).not.toContain(secret);
  expect(others).toMatchObject([{ rating: null }, { rating: null }]);
});

test("the time, place and timer are shared, and the write-up is not", () => {
  const group = buildGroup(buildDraft());
  const changed = {
    ...startTimer(group[1], LATER.getTime()),
    locationType: "school",
    rating: 2,
    whatHappened: "Tired",
  };

  expect(replaceGroupDraft(group, changed)[2]).toEqual({
    ...group[2],
    startedAt: LATER.toISOString(),
    timer: changed.timer,
    locationType: "school",
  });
});

test("each session is saved with its own id and the group's", () => {
  const contents = buildGroup(buildDraft()).map((draft) => runValidation({ ...draft, rating: 3 }).content);
  expect(new Set(contents.map(({ id }) => id)).size).toBe(3);
  expect([...new Set(contents.map(({ groupId }) => groupId))]).toEqual([expect.any(String)]);
});

test("a child whose only partner took no part is not saved as a group", () => {
  const pair = buildGroup(buildDraft()).slice(0, 2);
  const [draft] = removeFromGroup(pair, pair[1].childId);
  expect(runValidation(draft).content).not.toHaveProperty("groupId", expect.anything());
});

describe("after a restart", () => {
  const group = buildGroup(buildDraft());

  test("any of its children opens the group, in its order", () => {
    const storedDrafts = [...buildGroup(buildDraft()), buildDraft(), ...group].reverse();
    expect(findGroupDrafts(storedDrafts, group[2].childId)).toEqual(group);
  });

  test("a child who was taken out stays out", () => {
    const storedDrafts = [{ ...group[0], groupIndex: undefined }, ...group.slice(1)];
    expect(findGroupDrafts(storedDrafts, group[0].childId)).toEqual([]);
    expect(findGroupDrafts(storedDrafts, group[1].childId)).toEqual(group.slice(1));
  });
});

test.each([
  ["only prepared starts when it is logged", null, LATER],
  ["begun for one child keeps its start for all", 4, NOW],
])("a group that was %s", (_name, rating, expectedStart) => {
  const drafts = refreshGroupStart(buildGroup(buildDraft([], { rating })), LATER);
  expect(drafts.map(({ startedAt }) => startedAt)).toEqual(Array(3).fill(expectedStart.toISOString()));
});

test.each([
  ["Took turns with zoe.", "Zoë"],
  ["Copied SAM's tower", "Sam"],
  ["和小明一起玩", "小明"],
  ["The same as last week", undefined],
])("%j mentions %j", (whatHappened, expectedName) => {
  const text = joinDraftText(buildDraft([], { whatHappened }));

  expect(listMentionedNames(text, ["Zoë", "Sam", "小明"])[0]).toBe(expectedName);
});
