import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  signUp,
} from "../support/api";
import { assignTherapist, createAssignedFamily, createOrg, joinRoster, linkOrg } from "../support/orgs";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  openChild,
  pickDateTime,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  addGoalToForm,
  chooseRating,
  expectSessionDetail,
  expectStoredSessions,
  finishSession,
  getGoalCard,
  saveSessionForm,
  tallyTrials,
} from "./support/logSession";

test("a repeat session with three rating goals takes six taps and no typing", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const ratingLabels = ["Full help", "Lots of help", "Some help", "A reminder", "On their own"];
  const scale = { measureType: "rating", baseline: 1, target: 5, ratingLabels };
  const titles = ["Ask for help", "Take turns", "Put on a coat"];
  const goals = await Promise.all(titles.map((title) => createGoal(owner, child.id, { ...scale, title })));
  const setup = { durationMin: 45, locationType: "school" };
  const startedAt = new Date(Date.now() - 3_600_000).toISOString();
  await logSession(owner, child.id, {
    ...setup,
    startedAt,
    entries: goals.map(({ id }) => buildEntry(id, 2)),
  });
  const page = await openApp(owner);
  await openChild(page, "Robin");

  await pressButton(page, "Log session");
  await expect(getText(page, /45\smin · School$/)).toBeVisible();
  await expect(getText(page, "Last: 2 of 5")).toHaveCount(3);
  await expect(getGoalCard(page, "Take turns").getByRole("radio", { checked: true })).toHaveCount(0);
  await chooseRating(page, "Ask for help", "3, Some help");
  await chooseRating(page, "Take turns", 4);
  await chooseRating(page, "Put on a coat", 5);
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Save session");

  await expectSessionDetail(page);
  const entries = goals.map(({ id }, index) => expect.objectContaining({ goalId: id, value: 3 + index }));
  await expectStoredSessions(owner, child.id, [
    { ...setup, entries: expect.arrayContaining(entries) },
    { startedAt },
  ]);
});

test("a parent's log of five goals takes one tap for each, and three more", async ({ server, openApp }) => {
  const owner = await signUp(server);
  const child = await createChild(owner);
  const titles = ["Ask for help", "Take turns", "Put on a coat", "Thread beads", "Wave goodbye"];
  for (const title of titles) await createGoal(owner, child.id, { title });
  const page = await openApp(owner);
  await openChild(page, "Robin");
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("pointerdown", () => counter.count++, { capture: true });
    return counter;
  });

  await pressButton(page, "Log session");
  await pressButton(page, `Type a value: ${titles[0]}`);
  await page.keyboard.type("60");
  for (const title of titles.slice(1)) await pressButton(getGoalCard(page, title), /Independent/);
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Save session");

  await expectStoredSessions(owner, child.id, [
    { entries: [60, 100, 100, 100, 100].map((value) => ({ value })) },
  ]);
  expect(await taps.jsonValue()).toEqual({ count: titles.length + 3 });
});

test("at 320 points wide, the tally buttons are at least 56 high and never move", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp(owner, { viewport: { width: 320, height: 568 } });
  await openChild(page, "Robin", "Log session");
  const buttons = getButton(getGoalCard(page, goal.title), /Independent|Prompted|Missed|Undo/);
  const measureButtons = async () => Promise.all((await buttons.all()).map((button) => button.boundingBox()));
  await getButton(page, /^Add a goal note/).scrollIntoViewIfNeeded();
  const initialBoxes = await measureButtons();

  await tallyTrials(page, { Independent: 7, Prompted: 2 });
  await page.context().setOffline(true);
  await tallyTrials(page, { Missed: 2 });
  await pressButton(page, /^Undo/);

  await expect(getText(page, "7 of 10")).toBeVisible();
  expect(await measureButtons()).toEqual(initialBoxes);
  expect(initialBoxes).toHaveLength(4);
  for (const { x, width, height } of initialBoxes) {
    expect(height).toBeGreaterThanOrEqual(56);
    expect(x + width).toBeLessThanOrEqual(320);
  }
  await expect(page.getByRole("heading", { name: "Robin" })).toBeInViewport();
  await expectAccessible(page, "log-session-tally");

  await page.context().setOffline(false);
  await saveSessionForm(page);
  await expect(getText(page, "7 of 10 independent · 2 prompted · 1 missed")).toBeVisible();
  await expectStoredSessions(owner, child.id, [
    { entries: [{ value: 70, trials: { independent: 7, prompted: 2, missed: 1 } }] },
  ]);
});

test("Save scrolls to each invalid field until the session is valid", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const countGoal = await createGoal(owner, child.id, {
    title: "Stay at the table",
    measureType: "count",
    unit: "times up",
  });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  const countCard = getGoalCard(page, countGoal.title);
  await getInput(page, `Value for ${goal.title}`).fill("0,8");
  await pressButton(countCard, /^Add a goal note/);
  await getInput(countCard, /^Goal note/).fill("Sat all through lunch");
  await pressButton(page, "Change the date, time or place");
  await chooseOption(page, "School");

  await pressButton(page, "Save session");
  await expect(getText(page, "Did you mean 80%?")).toBeInViewport();
  await expectAccessible(page, "log-session-errors");
  await pressButton(page, "Use 80%");
  await pressButton(page, "Save session");
  await expect(countCard.getByText("Add a value to go with this note.")).toBeInViewport();
  await pressButton(countCard, /^0 None/);
  await saveSessionForm(page);

  const entries = [{ value: 80 }, { value: 0, note: "Sat all through lunch" }].map(expect.objectContaining);
  await expectStoredSessions(owner, child.id, [
    { locationType: "school", entries: expect.arrayContaining(entries) },
  ]);
});

test("01:06 on 1 November 2026 in Chicago saves and reads back", async ({ server, openApp }) => {
  server.clock.setTime(new Date("2026-11-20T12:00:00Z"));
  const owner = await signUp(server);
  const child = await createChild(owner, { timeZone: "America/Chicago" });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");

  await pressButton(page, "Change the date, time or place");
  await pickDateTime(page, "Date", "2026-11-01");
  await pickDateTime(page, "Start time", "01:06");
  await chooseOption(page, "Before the change");
  await expect(getText(page, "In Robin's time zone, America/Chicago.")).toBeVisible();
  await expect(getText(page, "will lock as soon as it's saved")).toBeVisible();
  await saveSessionForm(page);

  await expect(getText(page, /1 Nov.*, 0?1:06/)).toBeVisible();
  await expectStoredSessions(owner, child.id, [{ startedAt: expect.stringMatching(/^2026-11-01T06:06/) }]);
});

test("home practice opens at home with the therapist's goals, and takes more", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const otherGoal = await createGoal(owner, child.id, { title: "Thread beads" });
  const therapist = await addMember(server, owner, child.id);
  await logSession(therapist, child.id, {
    nextSteps: "Build a tower each day.",
    entries: [buildEntry(goal.id, 40)],
  });
  const page = await openApp(owner);
  await openChild(page, "Robin", `Log a home session from ${therapist.displayName}'s next steps`);

  await expect(getGoalCard(page, goal.title)).toBeVisible();
  await expect(getGoalCard(page, otherGoal.title)).toBeHidden();
  await pressButton(page, "Change the date, time or place");
  await expect(page.getByRole("radio", { name: "Home" })).toBeChecked();
  await pressButton(page, "Add goals");
  await expectAccessible(page, "log-session-add-goals");
  await pressButton(page, "Done");
  await addGoalToForm(page, otherGoal.title);
  await getInput(page, `Value for ${otherGoal.title}`).fill("62,5");
  await saveSessionForm(page);

  await expectStoredSessions(owner, child.id, [
    { authorId: owner.id, entries: [{ goalId: otherGoal.id, value: 62.5 }] },
    { authorId: therapist.id },
  ]);
});

test("a therapist assigned by two organisations is asked which one", async ({ server, openApp }) => {
  const { owner, child, admin, therapist } = await createAssignedFamily(server);
  const secondOrg = await createOrg(admin, { name: "Second Clinic" });
  await joinRoster(server, admin, secondOrg.id, therapist);
  await linkOrg(owner, child.id, secondOrg);
  await assignTherapist(admin, secondOrg.id, therapist.id, child.id);
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Log session");

  await finishSession(page);
  await chooseRating(page, "Overall", 3);
  await pressButton(page, "Save session");
  await expect(page.getByRole("radiogroup", { name: "Organisation" })).toBeInViewport();
  await chooseOption(page, "Second Clinic");
  await saveSessionForm(page);

  await expectStoredSessions(owner, child.id, [{ orgId: secondOrg.id }]);
});

test("a start in the future or before the child's birth is refused with the reason", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  await createChild(owner, { dob: "2022-03-01" });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await chooseRating(page, "Overall", 4);

  await pressButton(page, "Change the date, time or place");
  await pickDateTime(page, "Date", "2099-11-02");
  await pressButton(page, "Save session");
  await expect(getText(page, "The start can't be in the future.")).toBeInViewport();
  await pickDateTime(page, "Date", "2017-11-02");
  await expect(getText(page, "before the child's date of birth")).toBeInViewport();
});
