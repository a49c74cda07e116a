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
import { createPost } from "../support/posts";
import { expectAccessible } from "./support/accessibility";
import {
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  pickDateTime,
  pressButton,
  signIn,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { saveSessionForm } from "./support/logSession";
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

  await expect(getButton(page, "Edit details")).toBeVisible();
  expect((await owner.get(`/children/${child.id}`)).body.child.timeZone).toBe("America/Chicago");
});

test("renaming a child keeps the notes that were saved on another device", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Edit details");
  await getInput(page, "First name").fill("Robyn");
  await readSuccessBody(owner.patch(`/children/${child.id}`, { notes: "Allergy: peanuts" }));

  await pressButton(page, "Save changes");

  await expect(page.getByRole("heading", { name: "Robyn" })).toBeVisible();
  await pressButton(page, "About me");
  await expect(getText(page, "Allergy: peanuts")).toBeVisible();
});

test("the owner deletes a child and restores the record", async ({ server, openApp }) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Edit details");

  await pressButton(page, "Delete this record");
  await pressButton(page, "Delete for everyone");
  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
  await expect(getText(page, "Recently deleted")).toBeVisible();
  await expectAccessible(page, "children-deleted");
  await pressButton(page, "Restore Robin's record");

  await expect(getText(page, "Recently deleted")).toBeHidden();
  await openChild(page, "Robin", "Goals");
  await expect(getButton(page, /Stack five blocks/)).toBeVisible();
});

test("a member whose open child is deleted reads who deleted it", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  await createPost(owner, child.id, "See you on Friday.");
  const page = await openApp(await addMember(server, owner, child.id));
  await openChild(page, "Robin", "Board");
  await expect(getText(page, "See you on Friday.")).toBeVisible();

  await readSuccessBody(owner.delete(`/children/${child.id}`));

  await expect(getText(page, "Test Parent deleted this record for everyone")).toBeVisible();
  await expectAccessible(page, "child-deleted");
});

test("adding a child with a name and birth date that are in the list asks first", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  await createChild(owner, { firstName: "Zoë", dob: "2021-03-01" });
  const page = await openApp(owner);
  await pressButton(page, "Add a child");
  await getInput(page, "First name").fill(" zoe");
  await pickDateTime(page, "Date of birth (optional)", "2021-03-01");

  await pressButton(page, "Save child");

  await expect(page.getByRole("dialog", { name: "Add another Zoë?" })).toBeVisible();
  await expectAccessible(page, "add-child-duplicate");
  expect((await owner.get("/children")).body.children).toHaveLength(1);
  await pressButton(page, "Add a separate record");
  await expect(page.getByRole("heading", { name: "zoe", exact: true })).toBeVisible();
});

test("the owner's US phone starts an existing child's week on Sunday", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);

  await openApp(owner, { locale: "en-US" });

  await expect.poll(async () => (await owner.get(`/children/${child.id}`)).body.child.weekStartDay).toBe(7);
});

test("a session that is waiting to be sent counts on Child Home and Children", async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createFamily(server)).owner);
  await page.route(`${server.url}/sessions/sync`, (route) => route.abort());
  await openChild(page, "Robin", "Log session");
  await saveSessionForm(page);

  await goBack(page);
  await expect(getText(page, "Session this week")).toBeVisible();
  await expect(getButton(page, "Log the first session")).toBeHidden();
  await goBack(page);
  await expect(getButton(page, /Robin.*Last session: Today/)).toBeVisible();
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
  await expect(getButton(page, "Retry")).toBeVisible();
  await expectAccessible(page, "add-child-retry");

  await pressButton(page, "Retry");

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

test("a child and a goal with damaged text are shown as unreadable, and can be named again", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  for (const [table, { id }] of Object.entries({ children: child, goals: goal }))
    await server.pool.query(`update ${table} set ciphertext = ciphertext || '\\x00'::bytea where id = $1`, [
      id,
    ]);
  const page = await openApp(owner);

  await openChild(page, "(Unreadable)");
  await expect(getText(page, "name, date of birth and notes are damaged")).toBeVisible();
  await expectAccessible(page, "child-unreadable");
  await pressButton(page, "More");
  await pressButton(page, "Edit details");
  await getInput(page, "First name").fill("Robin");
  await pressButton(page, "Save changes");
  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();

  await expect(getButton(page, "Edit details")).toBeVisible();
  await goBack(page);
  await pressButton(page, /Unreadable/);
  await expect(getText(page, "title and wording are damaged")).toBeVisible();
});
