import { createChild, signUp } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { goBack, openChild } from "./support/actions";
import { waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";

test("sign-in leads to Children, and a later launch opens the only child", async ({ server, openApp }) => {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp(owner);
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
