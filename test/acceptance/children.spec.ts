import { addMember, createChild, createFamily, signUp } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, openChild, pressButton, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";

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
