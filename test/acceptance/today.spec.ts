import { DAY_MS } from "@inchstones/core";
import type { Page } from "@playwright/test";
import { addMember, buildEntry, createChild, createFamily, createGoal, logSession } from "../support/api";
import { createPost } from "../support/posts";
import { createCheckIn, createPractice, listPractices } from "../support/practices";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

/** Restarts the app, and returns a function that reads the number of taps since. */
async function relaunchCountingTaps(page: Page) {
  await page.addInitScript(() => {
    globalThis.tapCount = 0;
    addEventListener("pointerdown", () => (globalThis.tapCount += 1), true);
  });
  await page.reload();
  return () => page.evaluate(() => globalThis.tapCount);
}

function getTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true });
}

test("a parent who was away for three days sees all that is new from one tap", async ({
  server,
  openApp,
}) => {
  server.clock.advanceTime(-3 * DAY_MS);
  const { owner, child, goal } = await createFamily(server);
  const sibling = await createChild(owner, { firstName: "Ada" });
  const speech = await addMember(server, owner, child.id, { displayName: "Priya Nair", access: "full" });
  const occupational = await addMember(server, owner, sibling.id, {
    displayName: "Tom Okafor",
    access: "full",
  });
  const page = await openApp(owner);
  await createGoal(occupational, sibling.id, { title: "Puts on her coat" });
  server.clock.advanceTime(2 * DAY_MS);
  await logSession(speech, child.id, {
    startedAt: server.clock.now().toISOString(),
    entries: [buildEntry(goal.id, 80)],
  });
  await speech.patch(`/goals/${goal.id}`, { status: "achieved" }).expect(200);
  server.clock.resetTime();
  await createPost(speech, child.id, "Please reply today: can we move Friday?");

  const readTapCount = await relaunchCountingTaps(page);
  await expect(getButton(page, /Robin.*3 unread/)).toBeVisible();
  await expectAccessible(page, "children-unread");
  await getTab(page, "Today, 4 unread").click();

  for (const text of [
    "4 unread",
    "Please reply today",
    "marked a goal as achieved",
    "Practised at the table",
    "Puts on her coat",
  ])
    await expect(getText(page, text)).toBeInViewport();
  expect(await readTapCount()).toBe(1);
  await expectAccessible(page, "today-news");

  await pressButton(page, /Priya Nair posted/);
  await expect(page.getByRole("heading", { name: "Board" })).toBeVisible();
  await goBack(page);
  await pressButton(page, /Priya Nair logged a session.*Unread/);
  await goBack(page);
  await expect(getTab(page, "Today, 2 unread")).toBeVisible();

  await pressButton(page, "Mark all read");
  await expect(getTab(page, "Today")).toBeVisible();
  await expect
    .poll(async () => (await owner.get("/children")).body.children)
    .toMatchObject([{ unreadCount: 0 }, { unreadCount: 0 }]);
});

test("a grandparent records a practice in two taps from launch, and corrects it offline", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await createPractice(owner, child.id, goal.id, {
    title: "Apilar vasos",
    instructions: "Empieza con tres.",
    link: "example.com/vasos",
  });
  const grandparent = await addMember(server, owner, child.id, { role: "caregiver" });
  await createPost(owner, child.id, "Hoy durmió bien.");
  const page = await openApp(grandparent, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  const readCheckIns = async () => (await listPractices(owner, child.id))[0].checkIns;

  const readTapCount = await relaunchCountingTaps(page);
  await openTab(page, "Hoy");
  await expect(getButton(page, "Hecho: Apilar vasos")).toBeInViewport();
  await expectAccessible(page, "today-practice-es");
  await pressButton(page, "Hecho: Apilar vasos");

  await expect.poll(readCheckIns).toMatchObject([{ outcome: "done" }]);
  expect(await readTapCount()).toBe(2);

  await page.context().setOffline(true);
  await pressButton(page, "Deshacer: Apilar vasos");
  await getButton(page, "Muy difícil: Apilar vasos").dblclick();
  await pressButton(page, "Comentar: Apilar vasos");
  await getInput(page, "¿Cómo fue?").fill("Tenía sueño");
  await expectAccessible(page, "check-in-comment-es");
  // The layout changes to two columns, as on turning a tablet.
  await page.setViewportSize({ width: 820, height: 640 });
  await pressButton(page, "Guardar");
  await expect(getButton(page, "Editar comentario: Apilar vasos")).toBeVisible();
  await page.setViewportSize({ width: 320, height: 640 });
  await expectAccessible(page, "today-checked-in-es");
  await page.context().setOffline(false);

  await expect.poll(readCheckIns).toMatchObject([{ outcome: "too-hard", comment: "Tenía sueño" }]);
});

test("a therapist sets a practice, sees its week when logging, and ends it", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  await logSession(therapist, child.id, { entries: [buildEntry(goal.id, 40)] });
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, "Add a home practice");
  await getInput(page, "What to practise").fill("Stack cups");
  await getInput(page, "How to do it").fill(
    "Start with three cups at bath time, and let Robin knock them down.",
  );
  await expectAccessible(page, "practice-editor");
  await pressButton(page, "Save practice");
  await expect(getButton(page, /Stack cups.*5 times a week/)).toBeVisible();

  const [practice] = await listPractices(owner, child.id);
  await createCheckIn(owner, practice.id, { occurredAt: new Date(Date.now() - 6 * DAY_MS).toISOString() });
  await createCheckIn(owner, practice.id, { outcome: "too-hard", comment: "Too tired after school" });
  await createPost(owner, child.id);
  await page.reload();
  await openChild(page, "Robin", "Log session");
  await expect(getText(page, "Past week: Done once · Too hard once")).toBeVisible();
  await expect(getText(page, "Too tired after school")).toBeVisible();
  await expectAccessible(page, "log-session-practice");

  await goBack(page);
  await expect(getButton(page, /^Board/)).toContainText("1");
  await pressButton(page, /^Stack cups/);
  await expectAccessible(page, "child-home-practice");
  await pressButton(page, "Edit: Stack cups");
  await pressButton(page, "End this practice");
  await expect(getButton(page, "Log session")).toBeVisible();
  await expect(getText(page, "This week's practice")).toBeHidden();
});

test("a therapist asks to manage goals, and the owner agrees in one tap", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id, { displayName: "Priya Nair" });
  const therapistPage = await openApp(therapist);
  await openChild(therapistPage, "Robin", "Goals");
  await pressButton(therapistPage, "Ask to manage goals");
  await expect(getButton(therapistPage, "Withdraw request")).toBeVisible();
  await expectAccessible(therapistPage, "goals-access-request");

  const ownerPage = await openApp(owner);
  await openTab(ownerPage, "Today");
  await expect(getText(ownerPage, "Priya Nair asks to manage goals")).toBeVisible();
  await expectAccessible(ownerPage, "today-request");
  await pressButton(ownerPage, "Agree: Priya Nair");

  await expect(getText(ownerPage, "Nothing new yet")).toBeVisible();
  await expect(getButton(therapistPage, "Add goal")).toBeVisible();
  await expectAccessible(ownerPage, "today-empty");
});
