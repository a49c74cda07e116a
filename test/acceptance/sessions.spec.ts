import type { Page } from "@playwright/test";
import {
  addMember,
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../support/api";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  pressButton,
} from "./support/actions";
import { waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";
import {
  chooseRating,
  expectSessionDetail,
  expectStoredSessions,
  getPastInstant,
  openSession,
  saveSessionForm,
} from "./support/logSession";

async function fillAddendum(page: Page, body: string, voidedPart: string) {
  await pressButton(page, "Add a note or correction");
  await getInput(page, "Note").fill(body);
  await page.getByRole("checkbox", { name: voidedPart }).click();
}

test("Acceptance check 8, edit lock: the author cannot edit or delete a session 8 days old", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  await logSession(owner, child.id, { startedAt: getPastInstant(8) });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  await openSession(page, /Practised at the table/);

  await expect(getText(page, "This session is locked")).toBeVisible();
  await expect(getButton(page, /Edit|Delete/)).toHaveCount(0);
  await expectAccessible(page, "session-locked");
});

test("the author edits a session with an archived goal, and then deletes it", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const entry = buildEntry(goal.id, 50, { note: "Both hands" });
  const { id, startedAt } = await logSession(owner, child.id, {
    startedAt: getPastInstant(6),
    entries: [entry],
  });
  await readSuccessBody(owner.patch(`/goals/${goal.id}`, { status: "archived" }));
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  await openSession(page, /Practised at the table/);
  await expect(getText(page, "50%")).toBeVisible();
  await expect(getText(page, "Target: 80%")).toBeVisible();
  await expectAccessible(page, "session-detail");

  await pressButton(page, "Edit session");
  await getInput(page, /^What happened/).fill("Practised on the floor.");
  await goBack(page);
  await expect(getText(page, "Unfinished edit")).toBeVisible();
  await pressButton(page, "Edit session");
  await saveSessionForm(page);
  await expectStoredSessions(owner, child.id, [
    { id, startedAt, whatHappened: "Practised on the floor.", entries: [entry] },
  ]);
  await goBack(page);

  await openSession(page, /Practised on the floor/);
  await pressButton(page, "Delete session");
  await pressButton(page, "Delete");
  await expect(getText(page, "No sessions yet")).toBeVisible();
  await expectStoredSessions(owner, child.id, []);
});

test("an addendum strikes an entry through and keeps the original", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await logSession(owner, child.id, { startedAt: getPastInstant(8), entries: [buildEntry(goal.id, 95)] });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  await openSession(page, /Practised at the table/);

  await fillAddendum(page, "I typed the wrong number.", goal.title);
  await expectAccessible(page, "addendum");
  await pressButton(page, "Save note");
  await pressButton(page, "Mark and save");

  await expectSessionDetail(page);
  await expect(getText(page, "I typed the wrong number.")).toBeVisible();
  await expect(getText(page, "95%")).toHaveCSS("text-decoration-line", "line-through");
  await expectStoredSessions(owner, child.id, [{ voided: false, entries: [{ value: 95, voided: true }] }]);
});

test("the owner can void another author's session only once that author has left", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const currentMember = await addMember(server, owner, child.id);
  const formerMember = await addMember(server, owner, child.id);
  await logSession(currentMember, child.id, { startedAt: getPastInstant(8), whatHappened: "Sorted shapes." });
  await logSession(formerMember, child.id, {
    startedAt: getPastInstant(9),
    whatHappened: "About another child.",
  });
  await readSuccessBody(owner.delete(`/children/${child.id}/members/${formerMember.membershipId}`));
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");

  await openSession(page, /About another child/);
  await fillAddendum(page, "Logged for the wrong child.", "The whole session");
  await pressButton(page, "Save note");
  await pressButton(page, "Mark and save");
  await expect(getText(page, "This session was entered in error")).toBeVisible();
  await expect(getText(page, "About another child.")).toBeHidden();
  await expect(getText(page, "Logged for the wrong child.")).toBeVisible();
  await expectAccessible(page, "session-voided");
  await goBack(page);
  await expect(getButton(page, /Entered in error/)).toBeVisible();

  await openSession(page, /Sorted shapes/);
  await expect(getText(page, "This session is locked")).toBeVisible();
  await expect(getButton(page, "Add a note or correction")).toBeHidden();
});

test("a scoped member is told that a mixed session's notes are not shared", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const speechGoal = await createGoal(owner, child.id, { areaKey: "communication", title: "Name animals" });
  const therapist = await addMember(server, owner, child.id, { areaScope: ["communication"] });
  await logSession(owner, child.id, { entries: [buildEntry(goal.id, 40), buildEntry(speechGoal.id, 60)] });
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Sessions");
  await openSession(page, /Name animals/);

  await expect(getText(page, "The notes are not shared with you")).toBeVisible();
  await expect(getText(page, /Practised at the table|Stack five blocks/)).toHaveCount(0);
  await expect(getButton(page, /Edit|Delete/)).toHaveCount(0);
});

test("the list pages to the oldest session, and filters by goal and author", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  const sessions = Array.from({ length: 50 }, (_, index) =>
    buildSession(child.id, { startedAt: getPastInstant(index), entries: [buildEntry(goal.id, 80 - index)] }),
  );
  await readSuccessBody(owner.post("/sessions/sync", { sessions }));
  await logSession(therapist, child.id, { startedAt: getPastInstant(60), whatHappened: "First visit." });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  const cards = getButton(page, /30\smin/);
  await expect(cards.first()).toContainText("80%");
  await expectAccessible(page, "sessions");

  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await cards.last().textContent()).toContain("First visit.");
  }).toPass({ intervals: [100] });

  await pressButton(page, "Everyone");
  await chooseOption(page, therapist.displayName);
  await expect(cards).toHaveText([/First visit/]);
  await pressButton(page, "All goals");
  await expectAccessible(page, "sessions-filter");
  await chooseOption(page, goal.title);
  await expect(getText(page, "No sessions match")).toBeVisible();
});

test("a list that is filtered offline says that older sessions need a connection", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const sessions = Array.from({ length: 50 }, (_, index) =>
    buildSession(child.id, {
      startedAt: getPastInstant(index),
      entries: [buildEntry(goal.id, 50, { note: "Both hands" })],
    }),
  );
  await readSuccessBody(owner.post("/sessions/sync", { sessions }));
  await logSession(owner, child.id, { startedAt: getPastInstant(60) });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  await waitForCachedText(page, owner.id, "Both hands");

  await page.context().setOffline(true);
  await pressButton(page, "All goals");
  await chooseOption(page, goal.title);
  await expect(getText(page, "Older ones need a connection")).toBeVisible();
  await expectAccessible(page, "sessions-offline");

  await page.context().setOffline(false);
  await expect(getText(page, "Older ones need a connection")).toBeHidden();
});

test("a session that is damaged on the server is shown as unreadable, and cannot be edited", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const { id } = await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50)] });
  await server.pool.query("update sessions set ciphertext = ciphertext || 'x' where id = $1", [id]);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  await openSession(page, /Notes can't be read/);

  await expect(getText(page, "This session's notes can't be read")).toBeVisible();
  await expect(getButton(page, "Edit session")).toBeHidden();
  await expectAccessible(page, "session-unreadable");
});

test("a rating saved offline is entered again after its goal became a percent", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const goal = await createGoal(owner, child.id, {
    title: "Take turns",
    measureType: "rating",
    baseline: 1,
    target: 5,
  });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Sessions");
  await pressButton(page, "Log session");
  await chooseRating(page, goal.title, 3);
  await page.context().setOffline(true);
  await saveSessionForm(page);
  await goBack(page);

  await readSuccessBody(
    owner.patch(`/goals/${goal.id}`, { measureType: "percent", title: "Take turns in a game" }),
  );
  await page.context().setOffline(false);
  await openSession(page, /Not sent.* in a game 3 of 5/);
  await pressButton(page, "Edit session");
  await pressButton(page, /^Enter the value again/);
  await getInput(page, /^Value/).fill("60");
  await saveSessionForm(page);

  await expectStoredSessions(owner, child.id, [{ entries: [{ goalId: goal.id, value: 60 }] }]);
});
