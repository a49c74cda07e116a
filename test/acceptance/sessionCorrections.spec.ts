import type { Page } from "@playwright/test";
import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../support/api";
import { createAssignedFamily } from "../support/orgs";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  pickDateTime,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  expectSessionDetail,
  expectStoredSessions,
  getPastInstant,
  openSession,
  saveSessionForm,
} from "./support/logSession";

async function openLoggedSession(page: Page) {
  await openChild(page, "Robin", "Sessions");
  await openSession(page, /Practised at the table/);
}

test("an old edit asks before it replaces a write-up, which can then be restored", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const session = await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50)] });
  const page = await openApp(owner);
  await openLoggedSession(page);
  await expect(getButton(page, "Delete session")).toBeVisible();
  await expect(getButton(page, /Earlier versions|Move to/)).toHaveCount(0);
  await pressButton(page, "Edit session");
  await getInput(page, /^What happened/).fill("Half a sentence");
  await goBack(page);

  const writeUp = { whatHappened: "A full write-up.", nextSteps: "Try six blocks." };
  await logSession(owner, child.id, { ...session, ...writeUp, updatedAt: new Date().toISOString() });
  await pressButton(page, "Edit session");
  await expect(getText(page, "There is a newer version of this session")).toBeVisible();
  await expect(getInput(page, /^Next steps/)).toHaveValue(writeUp.nextSteps);
  await expectAccessible(page, "session-newer-version");
  await pressButton(page, "Save session");
  await expect(page.getByRole("dialog")).toContainText(/A full write-up.*Half a sentence/);
  await expectAccessible(page, "session-conflict");
  await pressButton(page, "Use mine");
  await expectStoredSessions(owner, child.id, [{ ...writeUp, whatHappened: "Half a sentence" }]);

  await pressButton(page, "Earlier versions");
  await expect(getButton(page, /^Restore/)).toHaveCount(2);
  await expectAccessible(page, "session-versions");
  await pressButton(page, "Restore version 2");
  await expectStoredSessions(owner, child.id, [{ ...writeUp, entries: [{ value: 50 }] }]);
  await pressButton(page, "Earlier versions");
  await expect(getButton(page, /^Restore/)).toHaveCount(3);
});

test("an edit takes off one independent try, and asks before it brings the lock forward", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const trials = { independent: 7, prompted: 2, missed: 1 };
  await logSession(owner, child.id, { entries: [buildEntry(goal.id, 70, { trials })] });
  const page = await openApp(owner);
  await openLoggedSession(page);
  await pressButton(page, "Edit session");

  await pressButton(page, /^−1 independent/);
  await expectAccessible(page, "session-edit-tally");
  await pickDateTime(page, "Date", getPastInstant(5).slice(0, 10));
  await pressButton(page, "Save session");
  await expect(getText(page, "Lock this session sooner?")).toBeVisible();
  await expectAccessible(page, "session-earlier-lock");
  await pressButton(page, "Keep editing");
  await expectStoredSessions(owner, child.id, [{ entries: [{ trials }] }]);
  await pressButton(page, "Save session");
  await pressButton(page, "Save with this start");

  await expectStoredSessions(owner, child.id, [{ entries: [{ trials: { ...trials, independent: 6 } }] }]);
});

test("a session logged under a sibling is moved with its time and text", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const sibling = await createChild(owner, { firstName: "Sam" });
  const siblingGoal = await createGoal(owner, sibling.id, { title: "Thread beads" });
  const { id, startedAt, whatHappened } = await logSession(owner, child.id, {
    startedAt: getPastInstant(2),
    entries: [buildEntry(goal.id, 50, { note: "Both hands" })],
  });
  const page = await openApp(owner);
  await openLoggedSession(page);

  await pressButton(page, "Move to another child");
  await expectAccessible(page, "session-move-choice");
  await chooseOption(page, "Sam");
  await expect(getText(page, "Moving from Robin")).toBeVisible();
  await expectAccessible(page, "session-move");
  await getInput(page, `Value for ${siblingGoal.title}`).fill("50");
  await expectStoredSessions(owner, child.id, [{ id }]);
  await saveSessionForm(page);

  await expectStoredSessions(owner, sibling.id, [
    { startedAt, whatHappened: `${whatHappened}\n\nBoth hands`, entries: [{ goalId: siblingGoal.id }] },
  ]);
  await expectStoredSessions(owner, child.id, []);
});

test("the form names the credited organisation, and an edit can choose none", async ({ server, openApp }) => {
  const { owner, child, org, therapist } = await createAssignedFamily(server);
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Log session");
  await pressButton(page, "Finish");
  await expect(page.getByRole("radio", { name: org.name })).toBeChecked();
  await page.context().setOffline(true);
  await saveSessionForm(page);
  await expect(getText(page, `For ${org.name}`)).toBeVisible();
  await page.context().setOffline(false);
  await expectStoredSessions(owner, child.id, [{ orgId: org.id }]);
  await expectAccessible(page, "session-credit");

  await pressButton(page, "Edit session");
  await page.getByRole("radio", { name: "None" }).click();
  await expectAccessible(page, "log-session-credit");
  await saveSessionForm(page);

  await expect(getText(page, "Not for an organisation")).toBeVisible();
  await expectStoredSessions(owner, child.id, [{ orgId: null }]);
});

test("a late write-up can have a goal that has since been achieved", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const achievedGoal = await createGoal(owner, child.id, { title: "Thread beads" });
  await readSuccessBody(owner.patch(`/goals/${achievedGoal.id}`, { status: "achieved" }));
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await pressButton(page, /^Remove/);

  await pressButton(page, "Add goals");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
  await pressButton(page, "Achieved and archived goals");
  await page.getByRole("checkbox", { name: achievedGoal.title }).click();
  await expectAccessible(page, "log-session-achieved-goals");
  await pressButton(page, "Done");
  await getInput(page, /^Value/).fill("80");
  await expect(getText(page, "Organisation")).toHaveCount(0);
  await saveSessionForm(page);

  await expectStoredSessions(owner, child.id, [{ entries: [{ goalId: achievedGoal.id, value: 80 }] }]);
});

test("an author whose areas have narrowed can edit a mixed session, but not delete it", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  await createChild(therapist, { firstName: "Sam" });
  await logSession(therapist, child.id, { entries: [buildEntry(goal.id, 40)] });
  await readSuccessBody(
    owner.patch(`/children/${child.id}/members/${therapist.membershipId}`, { areaScope: ["sensory"] }),
  );
  const page = await openApp(therapist);
  await openLoggedSession(page);

  await expect(getText(page, "it also has goals outside your areas")).toBeVisible();
  await expect(getButton(page, /Delete|Move to/)).toHaveCount(0);
  await pressButton(page, "Edit session");
  await getInput(page, /^Next steps/).fill("Try six blocks.");
  await pressButton(page, "Save session");
  await expectSessionDetail(page);

  await expectStoredSessions(owner, child.id, [{ nextSteps: "Try six blocks.", entries: [{ value: 40 }] }]);
});
