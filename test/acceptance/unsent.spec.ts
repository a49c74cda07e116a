import { DAY_MS } from "@inchstones/core";
import { addMember, createFamily, logSession, readSuccessBody } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, openTab, pressButton } from "./support/actions";
import { readDeviceStorage, waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";
import { expectStoredSessions, logSessionThroughForm } from "./support/logSession";
import { serveAppFilesOffline } from "./support/network";

const NOTE = "Balanced the last block alone";

test("a session for a child whom the user has lost can be read, copied and discarded", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  const page = await openApp(therapist, { permissions: ["clipboard-read", "clipboard-write"] });
  await waitForCachedText(page, therapist.id, goal.title);
  await page.context().setOffline(true);
  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { values: { [goal.title]: "50" }, whatHappened: NOTE });
  await readSuccessBody(owner.delete(`/children/${child.id}/members/${therapist.membershipId}`));

  await page.context().setOffline(false);
  await expect(getText(page, "No longer shared with you")).toBeVisible();
  await pressButton(page, "1 session couldn't be sent");

  await expect(getText(page, /ask the circle's owner/)).toBeVisible();
  await expect(getButton(page, /^Edit/)).toBeHidden();
  await pressButton(page, /^Copy text: Robin/);
  await expect(getText(page, /^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${goal.title}: 50%\nOverall: 4 of 5\nWhat happened: ${NOTE}`,
  );
  await expectAccessible(page, "unsent-refused");

  await pressButton(page, /^Discard: Robin/);
  await pressButton(page, "Discard");
  await expect(getText(page, "Nothing is waiting")).toBeVisible();
  await expectAccessible(page, "unsent-empty");
});

test("a failed session and a draft can both be edited from Unsent work", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  const syncUrl = `${server.url}/sessions/sync`;
  await page.route(syncUrl, (route) => route.abort());
  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { whatHappened: NOTE });
  await goBack(page);
  await pressButton(page, "Log session");
  await getInput(page, /^What happened/).fill("Half a note");
  await goBack(page);
  await openTab(page, "Account");

  await pressButton(page, "1 session waiting to send");
  await expect(getText(page, /we'll keep trying/)).toBeVisible();
  await expectAccessible(page, "unsent");
  await pressButton(page, /^Continue: Robin/);
  await expect(getInput(page, /^What happened/)).toHaveValue("Half a note");
  await goBack(page);
  await pressButton(page, /^Edit: Robin/);
  await getInput(page, /^What happened/).fill("Corrected note");
  await pressButton(page, "Save session");
  await page.unroute(syncUrl);

  await expectStoredSessions(owner, child.id, [{ whatHappened: "Corrected note" }]);
});

test("a phone that loses a conflict shows the other version, and can send its own", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const session = await logSession(owner, child.id, { whatHappened: "Original note" });
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, "Original note");
  await page.context().setOffline(true);
  await openChild(page, child.firstName, "Sessions");
  await pressButton(page, /Original note/);
  await pressButton(page, "Edit session");
  await getInput(page, /^What happened/).fill(NOTE);
  await pressButton(page, "Save session");
  await expect(getText(page, /^Pending$/)).toBeVisible();
  await logSession(owner, child.id, { id: session.id, whatHappened: "From the other phone" });

  await page.context().setOffline(false);
  await expect(getText(page, "From the other phone")).toBeVisible();
  await expect(getButton(page, "Edit session")).toBeHidden();
  await pressButton(page, "Open Unsent work");
  await pressButton(page, /^Use my version: Robin/);
  await pressButton(page, "Use my version");

  await expectStoredSessions(owner, child.id, [{ whatHappened: NOTE }]);
});

test("discarding a session whose response was lost withdraws it from the circle", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  const syncUrl = `${server.url}/sessions/sync`;
  await page.route(syncUrl, (route) => route.fetch().then(() => route.abort()));
  await openChild(page, child.firstName);
  await logSessionThroughForm(page, { whatHappened: NOTE });
  await expectStoredSessions(owner, child.id, [{ whatHappened: NOTE }]);

  await pressButton(page, /1 session waiting to send/);
  await pressButton(page, /^Discard: Robin/);
  await expect(getText(page, /it will be deleted there too/)).toBeVisible();
  await expectAccessible(page, "unsent-discard");
  await pressButton(page, "Discard");
  await page.unrouteAll({ behavior: "wait" });

  await expectStoredSessions(owner, child.id, []);
});

test("a note on a locked session survives restarts as a draft and offline, and is then sent", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const startedAt = new Date(Date.now() - 8 * DAY_MS).toISOString();
  await logSession(owner, child.id, { startedAt, whatHappened: "Original note" });
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, "Original note");
  await serveAppFilesOffline(page);
  await page.context().setOffline(true);
  await openChild(page, child.firstName, "Sessions");
  await pressButton(page, /Original note/);
  await pressButton(page, "Add a note or correction");
  await getInput(page, "Note").fill("Logged twice by mistake");
  await expect.poll(async () => Object.keys(await readDeviceStorage(page)).join()).toContain("/addendum");

  await page.reload();
  await openChild(page, child.firstName, "Sessions");
  await pressButton(page, /Original note/);
  await expect(getText(page, "Unfinished note")).toBeVisible();
  await pressButton(page, "Add a note or correction");
  await expect(getInput(page, "Note")).toHaveValue("Logged twice by mistake");
  await page.getByRole("checkbox", { name: "The whole session" }).click();
  await pressButton(page, "Save note");
  await expect(getText(page, /hidden from everyone but you/)).toBeVisible();
  await expectAccessible(page, "addendum-confirmation");
  await pressButton(page, "Mark and save");
  await expect(getText(page, "Marks the session as entered in error")).toBeVisible();
  await expectAccessible(page, "addendum-pending");

  await page.reload();
  await pressButton(page, /1 added note waiting to send/);
  await expect(getText(page, "Logged twice by mistake")).toHaveCount(1);
  await expectAccessible(page, "unsent-addendum");
  await page.context().setOffline(false);

  await expect(getText(page, "Nothing is waiting").first()).toBeVisible();
  await expectStoredSessions(owner, child.id, [
    { voided: true, addenda: [{ body: "Logged twice by mistake" }] },
  ]);
});
