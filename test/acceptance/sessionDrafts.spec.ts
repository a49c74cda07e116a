import type { Locator, Page } from "@playwright/test";
import { DateTime } from "luxon";
import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  signUp,
} from "../support/api";
import { createAppointment, getRelativeDate } from "../support/schedule";
import { expectAccessible } from "./support/accessibility";
import {
  getBackButton,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  openTab,
  pressButton,
  signIn,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  chooseRating,
  expectSessionDetail,
  expectStoredSessions,
  finishSession,
  getGoalCard,
  logSessionThroughForm,
  saveSessionForm,
  tallyTrials,
} from "./support/logSession";

test("seven trials and a running timer survive a reload, a clock change and a 401", async ({
  server,
  openApp,
}) => {
  const startTime = new Date("2026-11-02T15:00:00Z");
  server.clock.setTime(startTime);
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  // The app takes its reference to `Date.now` at launch.
  await page.clock.install({ time: server.clock.now() });
  await page.reload();
  await openChild(page, "Robin", "Log session");
  await pressButton(page, "Start timer");
  await tallyTrials(page, { Independent: 4, Prompted: 2, Missed: 1 });
  server.clock.advanceTime(600_000);
  await page.clock.setSystemTime(server.clock.now());
  await expect(page.getByRole("timer")).toHaveText(/^1[01]:/);

  async function expectRestoredDraft() {
    await openChild(page, "Robin", "Log session");
    await expect(getText(page, "Draft restored")).toBeVisible();
    await expect(getText(page, "4 of 7")).toBeVisible();
    await expect(page.getByRole("timer")).toHaveText(/^1[01]:/);
    await expect(getButton(page, "Pause timer")).toBeVisible();
  }

  await page.reload();
  await expectRestoredDraft();
  await expectAccessible(page, "log-session-restored");

  await page.clock.setSystemTime(startTime.getTime() - 3_600_000);
  await server.pool.query("delete from auth_tokens where user_id = $1", [owner.id]);
  await page.reload();
  await signIn(page, owner);
  await expectRestoredDraft();

  await pressButton(page, "Pause timer");
  await expect(getInput(page, "Duration")).toHaveValue(/^1[0-2]$/);
  const durationMin = Number(await getInput(page, "Duration").inputValue());
  await saveSessionForm(page);
  await expect(getText(page, "Saved to the circle")).toBeVisible();
  await expect(getText(page, "4 of 7 independent · 2 prompted · 1 missed")).toBeVisible();
  const { rows } = await server.pool.query("select duration_min from sessions where child_id = $1", [
    child.id,
  ]);
  expect(rows).toEqual([{ duration_min: durationMin }]);
});

test("a draft exists from the first change until it is discarded or saved", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  const page = await openApp(owner);
  const notes = getInput(page, /^What happened/);

  async function expectNotesOnReturn(expectedText: string) {
    await goBack(page);
    await pressButton(page, "Log session");
    await expect(notes).toHaveValue(expectedText);
    await expect(getText(page, "Draft restored")).toBeVisible({ visible: expectedText !== "" });
  }

  await openChild(page, "Robin", "Log session");
  await expectNotesOnReturn("");

  await notes.fill("Built a tower");
  await expectNotesOnReturn("Built a tower");

  await pressButton(page, "Discard draft");
  await pressButton(page, "Discard");
  await expectNotesOnReturn("");

  await notes.fill("Built a bridge");
  await saveSessionForm(page);
  await expectNotesOnReturn("");
});

test("a timer left on overnight is flagged when saved, and takes a typed duration", async ({
  server,
  openApp,
}) => {
  const startedAt = new Date("2026-11-02T15:00:00Z");
  const nextMorning = new Date("2026-11-03T09:00:00Z");
  server.clock.setTime(startedAt);
  const { owner, child } = await createFamily(server);
  const page = await openApp();
  await page.clock.setFixedTime(startedAt);
  await signIn(page, owner);
  await openChild(page, "Robin", "Log session");
  await pressButton(page, "Start timer");
  await chooseRating(page, "Overall", 4);
  await goBack(page);
  await expect(getText(page, "Unfinished session")).toBeVisible();

  server.clock.setTime(nextMorning);
  await page.clock.setFixedTime(nextMorning);
  await page.reload();
  await openChild(page, "Robin", "Log session");
  await expect(getText(page, "This draft is for 2 Nov 2026")).toBeVisible();
  await pressButton(page, "Save session");
  await expect(getInput(page, "Duration")).toBeInViewport();
  await expect(getText(page, "The timer has run for 18")).toBeInViewport();
  await getInput(page, "Duration").fill("45");
  await pressButton(page, "Save session");

  await expectStoredSessions(owner, child.id, [
    { startedAt: expect.stringMatching(/^2026-11-02/), durationMin: 45 },
  ]);
});

test("a draft keeps its input, and drops its blank goals, when the author's areas are narrowed", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await createGoal(owner, child.id, { title: "Thread beads" });
  const therapist = await addMember(server, owner, child.id);
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Log session");
  await getInput(page, `Value for ${goal.title}`).fill("55");
  await page.context().setOffline(true);

  await readSuccessBody(
    owner.patch(`/children/${child.id}/members/${therapist.membershipId}`, { areaScope: ["sensory"] }),
  );
  await page.context().setOffline(false);

  await expect(getGoalCard(page, "A goal that you can't see at the moment")).toHaveText([/55 %/]);
});

test("the form shows a goal's last value from a session that is still unsent", async ({
  server,
  openApp,
}) => {
  const { owner, goal } = await createFamily(server);
  const page = await openApp(owner);
  // The request never gets a response.
  await page.route("**/sessions/sync", () => {});
  await openChild(page, "Robin");
  await logSessionThroughForm(page, { values: { [goal.title]: "50" } });
  await goBack(page);

  await pressButton(page, "Log session");

  await expect(getGoalCard(page, goal.title)).toContainText("Last: 50%");
});

test("namesakes have separate drafts, and their forms name the family", async ({ server, openApp }) => {
  const owner = await signUp(server, { displayName: "Zoë Okafor" });
  const therapist = await addMember(server, owner, (await createChild(owner)).id);
  await createChild(therapist);
  const page = await openApp(therapist);
  await pressButton(page, /^Robin.*Zoë/);
  await pressButton(page, "Log session");
  await expect(page.getByRole("heading", { name: "Robin (Zoë Okafor)" })).toBeVisible();
  await getInput(page, /^What happened/).fill("Built a tower");
  await goBack(page);
  await goBack(page);

  await expect(getButton(page, /Unfinished session/)).toHaveText([/Zoë Okafor/]);
});

test("a draft that outlives its saved session is not restored", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await chooseRating(page, "Overall", 4);
  // Leaves storage as it is when the app is killed just after storing the session.
  await page.evaluate(() => void (Storage.prototype.removeItem = () => {}));
  await pressButton(page, "Save session");
  await expectStoredSessions(owner, child.id, [{ rating: 4 }]);

  await page.reload();
  await openChild(page, "Robin", "Log session");

  await expect(getButton(page, "Save session")).toBeVisible();
  await expect(getText(page, "Draft restored")).toBeHidden();
});

test("home practice adds its goals to an existing draft", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const practiceGoal = await createGoal(owner, child.id, { title: "Thread beads" });
  const therapist = await addMember(server, owner, child.id);
  await logSession(therapist, child.id, {
    nextSteps: "Try big beads.",
    entries: [buildEntry(practiceGoal.id, 40)],
  });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await pressButton(page, `Remove ${practiceGoal.title}`);
  await getInput(page, `Value for ${goal.title}`).fill("55");
  await goBack(page);

  await pressButton(page, /^Log a home session/);

  await expect(getGoalCard(page, practiceGoal.title)).toBeVisible();
  await expect(getInput(page, `Value for ${goal.title}`)).toHaveValue("55");
});

test("Save tapped three times with the reply dropped gives one session", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await chooseRating(page, "Overall", 4);
  await page.route(
    "**/sessions/sync",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, "Save session").evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 3; tapCount++) button.click();
  });
  await expectSessionDetail(page);
  await expect(getButton(page, "Retry")).toBeVisible();

  await expect(getText(page, "Saved to the circle")).toBeVisible();
  await expectStoredSessions(owner, child.id, [{ rating: 4 }]);
});

test("a full device keeps the form open, and Save works once storage is available", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full", "QuotaExceededError");
    };
  });

  await getInput(page, /^What happened/).fill("Built a tower");
  await chooseRating(page, "Overall", 4);
  await expect(getText(page, "your draft isn't being kept")).toBeVisible();
  await pressButton(page, "Save session");
  await expect(getText(page, "This couldn't be saved")).toBeVisible();
  await goBack(page);
  await pressButton(page, "Keep editing");

  await page.evaluate((original) => void (Storage.prototype.setItem = original), setItem);
  await saveSessionForm(page);
  await expectStoredSessions(owner, child.id, [{ whatHappened: "Built a tower" }]);
});

/** Replaces the browser's Notification, whose banner a test cannot reach. */
function installFakeNotification() {
  class FakeNotification extends EventTarget {
    static permission = "granted";
    constructor() {
      super();
      globalThis.shownNotification = this;
    }
    close() {}
  }
  Object.assign(globalThis, { Notification: FakeNotification });
}

async function tapReminder(page: Page, server) {
  await page.waitForFunction(() => JSON.parse(localStorage.getItem("notifications") ?? "[]").length === 7);
  const dueTime = DateTime.utc().plus({ days: 1 }).set({ hour: 18, minute: 1 }).toJSDate();
  // The app corrects the device's time by the server's, so both must move.
  server.clock.setTime(dueTime);
  await page.clock.setSystemTime(dueTime);
  await page.waitForFunction(() => globalThis.shownNotification);
  await page.evaluate(() => globalThis.shownNotification.dispatchEvent(new Event("click")));
}

test("a form lower in the stack does not keep a draft that was saved above it", async ({
  server,
  openApp,
}) => {
  const { owner } = await createFamily(server);
  await createChild(owner, { firstName: "Sam" });
  const reminder = { type: "sessionLog", enabled: true, weekdays: [1, 2, 3, 4, 5, 6, 7], time: "18:00" };
  await readSuccessBody(owner.put("/reminders", { reminders: [reminder] }));
  const page = await openApp();
  await page.evaluate(installFakeNotification);
  await signIn(page, owner);
  await openChild(page, "Robin", "Log session");
  await getInput(page, /^What happened/).fill("Built a tower");
  await tapReminder(page, server);
  await pressButton(page, /Robin/);
  await expect(getInput(page, /^What happened/)).toHaveValue("Built a tower");
  await saveSessionForm(page);

  await goBack(page);

  await expect(getInput(page, /^What happened/)).toHaveValue("");
});

test("a form in another tab does not keep a draft that was saved", async ({ server, openApp }) => {
  const date = getRelativeDate(0);
  server.clock.setTime(`${date}T10:00:00Z`);
  const { owner, child } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  await createAppointment(therapist, child.id, therapist.id, { date });
  const reminder = { type: "sessionLog", enabled: true, weekdays: [1, 2, 3, 4, 5, 6, 7], time: "18:00" };
  await readSuccessBody(therapist.put("/reminders", { reminders: [reminder] }));
  const page = await openApp();
  await page.evaluate(installFakeNotification);
  await signIn(page, therapist);
  await openTab(page, "Today");
  await pressButton(page, "Start: Robin");
  await tallyTrials(page, { Independent: 1 });
  await finishSession(page);
  await getInput(page, /^What happened/).fill("Built a tower");
  await tapReminder(page, server);
  await finishSession(page);
  await expect(getInput(page, /^What happened/)).toHaveValue("Built a tower");
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Save session");
  await expectSessionDetail(page);

  await openTab(page, "Today");
  await finishSession(page);

  await expect(getInput(page, /^What happened/)).toHaveValue("");
});

/** Clicks `controls` in one task, so that no render can run between them. */
async function clickInOneTask(page: Page, controls: Locator[]) {
  const elements = await Promise.all(controls.map((control) => control.elementHandle()));
  await page.evaluate((targets) => targets.forEach((target) => target.click()), elements);
}

test("a tally tap immediately before Save is saved", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await chooseRating(page, "Overall", 4);

  await clickInOneTask(page, [getButton(page, /Independent/), getButton(page, "Save session")]);

  await expectStoredSessions(owner, child.id, [{ entries: [{ trials: { independent: 1 } }] }]);
});

test("a tally tap immediately before leaving the form is in the draft", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");

  await clickInOneTask(page, [getButton(page, /Independent/), getBackButton(page)]);

  await expect(getText(page, "Unfinished session")).toBeVisible();
  await pressButton(page, "Log session");
  await expect(getText(page, "1 of 1")).toBeVisible();
});

test("a form that was only prepared at 2 o'clock is logged at 8, with its typed duration", async ({
  server,
  openApp,
}) => {
  const preparedAt = new Date("2026-11-02T14:00:00Z");
  const loggedAt = new Date("2026-11-02T20:00:00Z");
  server.clock.setTime(preparedAt);
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp();
  await page.clock.setFixedTime(preparedAt);
  await signIn(page, owner);
  await openChild(page, "Robin", "Log session");
  await pressButton(page, `Remove ${goal.title}`);
  await getInput(page, "Duration").fill("45");
  for (const action of ["Start", "Stop", "Reset"]) await pressButton(page, `${action} timer`);
  await goBack(page);

  server.clock.setTime(loggedAt);
  await page.clock.setFixedTime(loggedAt);
  await page.reload();
  await openChild(page, "Robin", "Log session");
  await saveSessionForm(page);

  await expectStoredSessions(owner, child.id, [
    { startedAt: expect.stringMatching(/T(19:59|20:0)/), durationMin: 45 },
  ]);
});
