import { createChild, signUp } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getInput, goBack, openChild, openTab, pressButton, signIn } from "./support/actions";
import { waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";
import { saveSessionForm } from "./support/logSession";

test("sign-in leads to Children, and a later launch opens the only child", async ({ server, openApp }) => {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp();
  await signIn(page, owner);
  await waitForCachedText(page, owner.id, "Robin");
  await expect(page.getByRole("heading", { name: "Children" })).toBeVisible();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
  await goBack(page);
  await expect(page.getByRole("heading", { name: "Children" })).toBeVisible();
});

test("a launch with two children opens Children", async ({ server, openApp }) => {
  const owner = await signUp(server);
  await createChild(owner);
  await createChild(owner, { firstName: "Sam" });
  const page = await openApp(owner);
  await waitForCachedText(page, owner.id, "Robin");

  await page.reload();

  await expect(page.getByRole("heading", { name: "Children" })).toBeVisible();
});

test("a form names the child and has no tab bar", async ({ server, openApp }) => {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp(owner);

  await openChild(page, "Robin", "Log session");

  await expect(page.getByRole("tab")).toHaveCount(0);
  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
  await expectAccessible(page, "form-header");
  await goBack(page);
  await expect(page.getByRole("tab", { name: "Children" })).toBeVisible();
});

test("the banner leads from a form to Unsent work, and the form keeps its text", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Log session");
  await getInput(page, /^What happened/).fill("Built a tower");
  await page.context().setOffline(true);
  await saveSessionForm(page);
  await openTab(page, "Account");
  await pressButton(page, "Edit profile");
  await getInput(page, /name/i).fill("Sam Lee");
  await expectAccessible(page, "form-banner");

  await pressButton(page, /1 session waiting to send/);

  await expect(page.getByRole("heading", { name: "Unsent work" })).toBeVisible();
  await openTab(page, "Account");
  await expect(getInput(page, /name/i)).toHaveValue("Sam Lee");
});
