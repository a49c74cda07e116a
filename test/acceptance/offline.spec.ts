import { DAY_MS } from "@inchstones/core";
import type { Page } from "@playwright/test";
import {
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, pressButton, signIn } from "./support/actions";
import { readDeviceStorage, waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";
import { expectSessionDetail, expectStoredSessions, logSessionThroughForm } from "./support/logSession";
import { serveAppFilesOffline } from "./support/network";

const NOTE = "Balanced the last block alone";

function getPendingBadge(page: Page) {
  return getText(page, /^Pending$/);
}

test("Acceptance check 7, offline log: saves with a pending badge and syncs on reconnection", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, goal.title);
  await page.context().setOffline(true);

  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { values: { [goal.title]: "50" }, whatHappened: NOTE });
  await expect(getPendingBadge(page)).toBeVisible();
  await expect(getButton(page, /You're offline · 1 session waiting to send/)).toBeVisible();
  await expectAccessible(page, "offline-pending");
  await expectStoredSessions(owner, child.id, []);

  await page.context().setOffline(false);

  await expectStoredSessions(owner, child.id, [{ whatHappened: NOTE, entries: [{ value: 50 }] }]);
  await expect(getPendingBadge(page)).toBeHidden();
  await expect(getText(page, /waiting to send/)).toBeHidden();
});

test("after an offline cold start, a child who was never opened can be read and edited", async ({
  server,
  openApp,
}) => {
  const { owner } = await createFamily(server);
  const child = await createChild(owner, { firstName: "Wren" });
  const goal = await createGoal(owner, child.id, { title: "Climb the stairs" });
  await logSession(owner, child.id, { whatHappened: NOTE, entries: [buildEntry(goal.id, 50)] });
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, `"${child.id}","getProgress"`);
  await waitForCachedText(page, owner.id, NOTE);

  await serveAppFilesOffline(page);
  await page.context().setOffline(true);
  await page.reload();

  await expect(getText(page, /^Last updated/)).toBeVisible();
  await expectAccessible(page, "offline-children");
  await openChild(page, "Wren", "Progress");
  await expect(getText(page, /50% of target/).first()).toBeVisible();
  await goBack(page);
  await pressButton(page, "Sessions");
  await pressButton(page, new RegExp(NOTE));
  await pressButton(page, "Edit session");
  await getInput(page, /^What happened/).fill("Edited in the basement");
  await pressButton(page, "Save session");
  await expectSessionDetail(page);
  await expect(getPendingBadge(page)).toBeVisible();

  await page.reload();
  await page.context().setOffline(false);
  await expectStoredSessions(owner, child.id, [
    { whatHappened: "Edited in the basement", entries: [{ value: 50 }] },
  ]);
});

test("a 401 signs out and keeps the session for the next sign-in", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, goal.title);
  await page.context().setOffline(true);
  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { whatHappened: NOTE });

  await server.pool.query("delete from auth_tokens where user_id = $1", [owner.id]);
  await page.context().setOffline(false);
  await signIn(page, owner);

  await openChild(page, child.firstName, "Sessions");
  await pressButton(page, new RegExp(NOTE));
  await expect(getText(page, "Saved to the circle")).toBeVisible();
});

test("the cache, the queue and drafts hold nothing readable about a child", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, goal.title);
  await page.context().setOffline(true);
  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { values: { [goal.title]: "50" }, whatHappened: NOTE });
  await goBack(page);
  await pressButton(page, "Log session");
  await getInput(page, /^What happened/).fill(NOTE);

  for (const keyPart of ["/cache", "/session/", "/draft/"])
    await expect.poll(async () => Object.keys(await readDeviceStorage(page)).join()).toContain(keyPart);
  const items = await readDeviceStorage(page);
  const decodedValues = Object.values(items).map((value) => Buffer.from(value.replace("v1:", ""), "base64"));
  const storageDump = JSON.stringify(items) + decodedValues.join();

  for (const text of [child.firstName, goal.title, NOTE]) expect(storageDump).not.toContain(text);
});

test("after a clock that was a year fast is corrected offline, a session is dated today", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp();
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await page.reload();
  await signIn(page, owner);
  await waitForCachedText(page, owner.id, goal.title);
  await page.context().setOffline(true);

  await page.clock.setSystemTime(Date.now());
  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { whatHappened: NOTE });
  await page.context().setOffline(false);

  await expectStoredSessions(owner, child.id, [{ whatHappened: NOTE }]);
  const { sessions } = await readSuccessBody(owner.get(`/children/${child.id}/sessions`));
  expect(Math.abs(Date.now() - Date.parse(sessions[0].startedAt))).toBeLessThan(DAY_MS);
});
