import type { Page } from "@playwright/test";
import { DateTime } from "luxon";
import { addMember, createChild, createFamily, logSession, signUp } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import {
  getButton,
  getInput,
  getText,
  openChild,
  openTab,
  pickDateTime,
  pressButton,
  signIn,
} from "./support/actions";
import { setVisibilityState } from "./support/appState";
import { expect, test } from "./support/fixtures";
import { finishSession, saveSessionForm } from "./support/logSession";

/** Replaces the browser's Notification, whose prompt and banners a test cannot reach. */
function installFakeNotification(promptAnswer: string) {
  globalThis.shownNotifications = [];
  class FakeNotification extends EventTarget {
    static permission = "default";
    static async requestPermission() {
      if (this.permission === "default") this.permission = promptAnswer;
      return this.permission;
    }
    constructor() {
      super();
      globalThis.shownNotifications.push(this);
    }
    close() {}
  }
  Object.assign(globalThis, { Notification: FakeNotification });
}

async function openPhone(openApp: () => Promise<Page>, user, promptAnswer = "granted") {
  const page = await openApp();
  await page.evaluate(installFakeNotification, promptAnswer);
  await signIn(page, user);
  return page;
}

function grantPermission(page: Page) {
  return page.evaluate(() => void Object.assign(Notification, { permission: "granted" }));
}

function getSwitch(page: Page, name: string) {
  return page.getByRole("switch", { name });
}

function readSchedule(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem("notifications") ?? "[]"));
}

function saveDailyReminder(user) {
  const reminder = { type: "sessionLog", enabled: true, weekdays: [1, 2, 3, 4, 5, 6, 7], time: "18:00" };
  return user.put("/reminders", { reminders: [reminder] }).expect(200);
}

async function openReminders(page: Page, tabName = "Today") {
  await openTab(page, tabName);
  if (tabName === "Account") await pressButton(page, /^Settings/);
  await pressButton(page, /^Reminders/);
}

async function tapNextReminder(page: Page) {
  await expect.poll(() => readSchedule(page)).toHaveLength(7);
  await page.clock.setSystemTime(DateTime.utc().plus({ days: 1 }).set({ hour: 18, minute: 0 }).toJSDate());
  await page.waitForFunction(() => globalThis.shownNotifications.length > 0);
  await page.evaluate(() => globalThis.shownNotifications[0].dispatchEvent(new Event("click")));
}

test("reminders start off, ask for permission at the first toggle, and follow the chosen days and time", async ({
  server,
  openApp,
}) => {
  const page = await openPhone(openApp, await signUp(server));
  await openReminders(page, "Account");
  await expect(getSwitch(page, "Session reminders")).not.toBeChecked();
  await expect(getSwitch(page, "Board digest")).not.toBeChecked();
  expect(await page.evaluate(() => Notification.permission)).toBe("default");

  await getSwitch(page, "Session reminders").click();
  for (const name of ["Tue", "Wed", "Thu", "Fri", "Mon"]) await page.getByRole("checkbox", { name }).click();
  await expect(getText(page, "Keep at least one day")).toBeVisible();
  await page.getByRole("checkbox", { name: "Sun" }).click();
  await pickDateTime(page, "Time", "07:05");

  await expect
    .poll(() => readSchedule(page))
    .toMatchObject([
      { weekday: 1, hour: 7, minute: 5 },
      { weekday: 7, hour: 7, minute: 5 },
    ]);
  await expectAccessible(page, "reminders");

  await getSwitch(page, "Session reminders").click();
  await expect.poll(() => readSchedule(page)).toEqual([]);
});

test("a denied permission shows the settings link until the app returns with it granted", async ({
  server,
  openApp,
}) => {
  const page = await openPhone(openApp, await signUp(server), "denied");
  await openReminders(page);

  await getSwitch(page, "Session reminders").click();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await expect(getSwitch(page, "Session reminders")).not.toBeChecked();
  await expectAccessible(page, "reminders-denied");

  await setVisibilityState(page, "hidden");
  await grantPermission(page);
  await setVisibilityState(page, "visible");
  await expect(getButton(page, "Open settings")).toBeHidden();
});

test("a permission that is granted at a second prompt schedules the reminders", async ({
  server,
  openApp,
}) => {
  const user = await signUp(server);
  await saveDailyReminder(user);
  const page = await openPhone(openApp, user, "denied");
  await page.waitForFunction(() => Notification.permission === "denied");
  await openReminders(page);
  await getSwitch(page, "Session reminders").click();
  await expect(getSwitch(page, "Session reminders")).not.toBeChecked();

  await grantPermission(page);
  await getSwitch(page, "Session reminders").click();

  await expect.poll(() => readSchedule(page)).toHaveLength(7);
});

test("changes made offline apply at once, and are sent with the phone's zone and device", async ({
  server,
  openApp,
}) => {
  const user = await signUp(server);
  await saveDailyReminder(user);
  const page = await openPhone(() => openApp(undefined, { timezoneId: "Pacific/Auckland" }), user);
  await openReminders(page);
  await expect.poll(() => readSchedule(page)).toHaveLength(7);

  await page.context().setOffline(true);
  await getSwitch(page, "Session reminders").click();
  await getSwitch(page, "Board digest").click();
  await expect.poll(() => readSchedule(page)).toEqual([]);
  await expect(getSwitch(page, "Board digest")).toBeChecked();
  await expectAccessible(page, "reminders-offline");

  const registration = page.waitForResponse("**/devices");
  await page.context().setOffline(false);
  expect((await registration).status()).toBe(204);
  await expect
    .poll(async () => (await user.get("/reminders")).body.reminders)
    .toMatchObject([{ enabled: false }, { enabled: true, timeZone: "Pacific/Auckland" }]);
});

test("only the user's own session of today skips today's reminder", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id);
  const now = DateTime.utc();
  await logSession(owner, child.id, { startedAt: now.toISO() });
  await logSession(member, child.id, { startedAt: now.minus({ days: 1 }).toISO() });
  for (const user of [owner, member]) await saveDailyReminder(user);
  const memberPage = await openPhone(openApp, member);
  const ownerPage = await openPhone(openApp, owner);
  const readSkippedDates = async (page: Page) =>
    (await readSchedule(page)).flatMap(({ skippedDate }) => skippedDate ?? []);

  await expect.poll(() => readSkippedDates(ownerPage)).toEqual([now.toISODate()]);
  await openChild(memberPage, "Robin", "Log session");
  await finishSession(memberPage);
  await getInput(memberPage, /^What happened/).fill("Practised stairs");
  expect(await readSkippedDates(memberPage)).toEqual([]);

  await memberPage.context().setOffline(true);
  await saveSessionForm(memberPage);
  await expect.poll(() => readSkippedDates(memberPage)).toEqual([now.toISODate()]);
});

test("reminders come back after signing in on a new phone, and stop at sign-out", async ({
  server,
  openApp,
}) => {
  const user = await signUp(server);
  await saveDailyReminder(user);
  const page = await openPhone(openApp, user);
  await expect.poll(() => readSchedule(page)).toHaveLength(7);

  await openTab(page, "Account");
  await pressButton(page, /^Sign out/);
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(() => readSchedule(page)).toEqual([]);
});

test("with one child to log for, a tapped reminder opens Log Session", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const user = await addMember(server, owner, child.id, { access: "viewer" });
  await createChild(user, { firstName: "Wren" });
  await saveDailyReminder(user);
  const page = await openPhone(openApp, user);
  await openReminders(page);

  await tapNextReminder(page);

  await expect(getButton(page, "Save session")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Wren" })).toBeVisible();
});

test("with several children, a tapped reminder asks which one", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  await createChild(owner, { firstName: "Wren" });
  await saveDailyReminder(owner);
  const page = await openPhone(openApp, owner);

  await tapNextReminder(page);
  await expect(getText(page, "Who was the session with?")).toBeVisible();
  await expectAccessible(page, "choose-child");
  await pressButton(page, /Wren/);

  await expect(getButton(page, "Save session")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Wren" })).toBeVisible();
});
