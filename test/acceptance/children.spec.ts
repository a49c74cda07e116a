import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  signUp,
} from "../support/api";
import { createPost } from "../support/posts";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, openChild, pressButton, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { dropNextPostResponse } from "./support/network";

test("search finds a namesake by the parent's name", async ({ server, openApp }) => {
  const owner = await signUp(server, { displayName: "Inés Example" });
  const user = await addMember(server, owner, (await createChild(owner, { firstName: "Zoë" })).id);
  for (const firstName of ["Ada", "Ben", "Cai", "Dev", "Zoë"]) await createChild(user, { firstName });
  const page = await openApp(user);

  await getInput(page, "Search children").fill("zoe ines");

  await expect(getButton(page, /No sessions yet/)).toHaveText([/Zoë.*Inés Example/]);
});

test("the owner changes a child's time zone", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Edit details");

  await pressButton(page, /^Time zone/);
  await getInput(page, "City or country").fill("chicago");
  await expectAccessible(page, "time-zone-sheet");
  await pressButton(page, /America\/Chicago/);
  await expectAccessible(page, "edit-child");
  await pressButton(page, "Save changes");

  await expect(getButton(page, "Goals")).toBeVisible();
  expect((await owner.get(`/children/${child.id}`)).body.child.timeZone).toBe("America/Chicago");
});

test("the owner deletes a child", async ({ server, openApp }) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Edit details");

  await pressButton(page, "Delete this record");
  await pressButton(page, "Delete for everyone");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
});

test("a call with no response shows a spinner and then a retry button", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  const page = await openApp();
  await page.route(`${server.url}/children`, () => {});

  await signIn(page, owner);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible({ timeout: 25_000 });
  await expectAccessible(page, "load-error");
  await page.unroute(`${server.url}/children`);
  await pressButton(page, "Retry");

  await expect(getButton(page, /Robin/)).toBeVisible();
});

test("saving again after a lost response adds one child", async ({ server, openApp }) => {
  const owner = await signUp(server);
  const page = await openApp(owner);
  await dropNextPostResponse(page, `${server.url}/children`);
  await pressButton(page, "Add a child");
  await getInput(page, "First name").fill("Robin");
  await pressButton(page, "Save child");

  await pressButton(page, "Save child");

  await expect(getButton(page, "Goals")).toBeVisible();
  expect((await owner.get("/children")).body.children).toHaveLength(1);
});

test("Child Home lists trends in care area order", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await createGoal(owner, child.id, { areaKey: "communication", title: "Ask for help" });
  const therapist = await addMember(server, owner, child.id);
  await logSession(therapist, child.id, { nextSteps: "Try six.", entries: [buildEntry(goal.id, 35)] });
  await createPost(therapist, child.id);
  const page = await openApp(owner);

  await openChild(page, "Robin");

  await expect(getButton(page, /Not enough data/)).toHaveText([/Ask for help/, /Stack five blocks/]);
  await expectAccessible(page, "child-home");
});
