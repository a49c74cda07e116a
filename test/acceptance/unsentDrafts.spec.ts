import { DAY_MS } from "@inchstones/core";
import type { Page } from "@playwright/test";
import { createFamily, logSession, syncSession } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { expectSessionDetail, getPastInstant, openSession } from "./support/logSession";

/** Starts and ends on Sessions. */
async function leaveEditUnfinished(page: Page, cardText: RegExp, text: string) {
  await openSession(page, cardText);
  await pressButton(page, "Edit session");
  await getInput(page, /^What happened/).fill(text);
  await goBack(page);
  await expect(getText(page, "Unfinished edit")).toBeVisible();
  await goBack(page);
}

test("drafts of a post, a locked session and a deleted session keep their text", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  await logSession(owner, child.id, { startedAt: getPastInstant(6), whatHappened: "Will lock" });
  const { id } = await logSession(owner, child.id, { whatHappened: "Will be deleted" });
  const page = await openApp(owner);
  await openChild(page, child.firstName, "Sessions");
  await leaveEditUnfinished(page, /Will lock/, "Edited before the lock");
  await leaveEditUnfinished(page, /Will be deleted/, "Edited before the deletion");
  await goBack(page);
  await pressButton(page, "Board");
  await page.getByRole("textbox").fill("Half a post");
  await goBack(page);
  await syncSession(owner, { id, childId: child.id, updatedAt: new Date().toISOString(), deleted: true });
  server.clock.advanceTime(2 * DAY_MS);

  await openTab(page, "Account");
  await pressButton(page, /^Unsent work/);

  await expect(getText(page, /^This session has locked/)).toBeVisible();
  await expect(getText(page, /^This session has been deleted/)).toBeVisible();
  await expect(getText(page, /Edited before the/)).toHaveCount(2);
  await expect(getButton(page, /^Continue/)).toHaveCount(1);
  await expectAccessible(page, "unsent-drafts");
  await pressButton(page, /^Continue: Robin, Unfinished post/);
  await expect(page.getByRole("textbox")).toHaveValue("Half a post");
});

test("a note that is sent while its discard is being confirmed says so", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  await logSession(owner, child.id, { startedAt: getPastInstant(8) });
  const page = await openApp(owner);
  await openChild(page, child.firstName, "Sessions");
  await openSession(page, /Practised at the table/);
  await pressButton(page, "Add a note or correction");
  await getInput(page, "Note").fill("It was 40 minutes");
  await page.context().setOffline(true);
  await pressButton(page, "Save note");
  await expectSessionDetail(page);
  await pressButton(page, /1 added note waiting to send/);
  await pressButton(page, /^Discard: Robin/);

  await page.context().setOffline(false);
  await expect(getText(page, "Nothing is waiting").first()).toBeVisible();
  await pressButton(page, "Discard");

  await expect(getText(page, "This has just been sent")).toBeVisible();
  await expectAccessible(page, "unsent-already-sent");
  await pressButton(page, "Open the session");
  await expect(getText(page, "It was 40 minutes")).toBeVisible();
});
