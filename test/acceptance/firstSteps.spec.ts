import { MINUTE_MS } from "@inchstones/core";
import { generateEmail, readMailedCode, signUpUnconfirmed, TEST_PASSWORD } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, pickDateTime, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("Acceptance check 1, empty start: a new account sees the empty state", async ({ openApp }) => {
  const page = await openApp();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expectAccessible(page, "sign-in");

  await pressButton(page, "New here? Create an account");
  await getInput(page, "Your name").fill("Sam Example");
  await getInput(page, "Email").fill(generateEmail());
  await getInput(page, "Password").fill(TEST_PASSWORD);
  await page.getByRole("checkbox", { name: "I am 18 or older" }).click();
  await expectAccessible(page, "sign-up");
  await pressButton(page, "Create account");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
  await expect(getButton(page, "Add a child")).toBeVisible();
  await expect(getButton(page, "Accept invite")).toBeVisible();
  await expectAccessible(page, "children-empty");
});

test("adding the first child asks for the mailed code and then carries on", async ({ server, openApp }) => {
  const user = await signUpUnconfirmed(server);
  const page = await openApp(user);

  await pressButton(page, "Add a child");
  await getInput(page, "First name").fill("Robin");
  await pickDateTime(page, "Date of birth (optional)", "2021-03-01");
  await expectAccessible(page, "add-child");
  await pressButton(page, "Save child");
  await getInput(page, "Code").fill(await readMailedCode(server, user.email));
  await expectAccessible(page, "confirm-email");
  await pressButton(page, "Confirm");

  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
  await expectAccessible(page, "child-home-new");
  await goBack(page);
  await expect(getButton(page, /Robin/)).toBeVisible();
  await expectAccessible(page, "children");
});

test("adding the first child 11 minutes after signing up mails a fresh code", async ({ server, openApp }) => {
  const user = await signUpUnconfirmed(server);
  server.clock.advanceTime(11 * MINUTE_MS);
  const page = await openApp(user);

  await pressButton(page, "Add a child");
  await getInput(page, "First name").fill("Robin");
  await pressButton(page, "Save child");
  await expect(getText(page, /We sent a new code/)).toBeVisible();
  await getInput(page, "Code").fill(await readMailedCode(server, user.email));
  await pressButton(page, "Confirm");

  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
});
