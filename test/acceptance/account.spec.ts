import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import {
  addMember,
  buildEntry,
  createClient,
  createFamily,
  generateEmail,
  logSession,
  readMailedCode,
  signUp,
} from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, openChild, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { PUBLIC_URL } from "./support/server";

const NEW_PASSWORD = "a brand new password";

async function requestEmailLink(page: Page, email: string) {
  await pressButton(page, "Email me a sign-in link");
  await expect(getButton(page, "Send link")).toBeVisible();
  await getInput(page, "Email").fill(email);
  await pressButton(page, "Send link");
  await expect(getInput(page, "Code")).toBeVisible();
}

async function signInWithMailedCode(page: Page, server, email: string) {
  await requestEmailLink(page, email);
  await getInput(page, "Code").fill(await readMailedCode(server, email));
  await pressButton(page, "Sign in");
}

async function readDownload(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, buttonName)]);
  return readFile(await download.path(), "utf8");
}

test("following a mailed link creates an account after the 18+ confirmation", async ({ server, openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await requestEmailLink(page, email);
  const [mail] = await server.readMail(email);

  await page.goto(mail.text.match(/^http\S+/m)[0].replace(PUBLIC_URL, server.url));
  await expectAccessible(page, "link-page");
  await page.getByRole("link", { name: "Open the app" }).click();
  await getInput(page, "Your name").fill("Sam Example");
  await page.getByRole("checkbox", { name: "I am 18 or older" }).click();
  await expectAccessible(page, "email-link-code");
  await pressButton(page, "Create account");
  await pressButton(page, "Continue");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
});

test("a forgotten password is replaced after an email link sign-in", async ({ server, openApp }) => {
  const { email } = await signUp(server);
  const page = await openApp();
  await signInWithMailedCode(page, server, email);

  await getInput(page, "New password").fill(NEW_PASSWORD);
  await expect(getButton(page, "Skip the new password")).toBeVisible();
  await expectAccessible(page, "email-link-password");
  await pressButton(page, "Set password");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
  await createClient(server).post("/auth/signin", { email, password: NEW_PASSWORD }).expect(200);
});

test("the display name is edited from Account", async ({ server, openApp }) => {
  const page = await openApp(await signUp(server));
  await openTab(page, "Account");

  await pressButton(page, "Edit profile");
  await getInput(page, "Your name").fill("Sam Renamed");
  await expectAccessible(page, "profile");
  await pressButton(page, "Save changes");

  await expect(getText(page, "Sam Renamed")).toBeVisible();
  await expectAccessible(page, "account");
});

test("the password is changed from Account", async ({ server, openApp }) => {
  const user = await signUp(server);
  const page = await openApp(user);
  await openTab(page, "Account");

  await pressButton(page, "Change password");
  await getInput(page, "Current password").fill(user.password);
  await getInput(page, "New password").fill(NEW_PASSWORD);
  await expectAccessible(page, "password");
  await pressButton(page, "Set password");

  await expect(getText(page, /Your new password is set/)).toBeVisible();
  await user.get("/account").expect(401);
});

test("a child's record is exported as JSON and as CSV", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50, { note: "Très bien" })] });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Export");

  expect(JSON.parse(await readDownload(page, "Export JSON")).sessions).toHaveLength(1);
  expect(await readDownload(page, "Export CSV")).toContain("Très bien");
  await expectAccessible(page, "export");
});

test("a child handed over during account deletion stays with the other parent", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const parent = await addMember(server, owner, child.id, { role: "parent", displayName: "Other Parent" });
  const page = await openApp(owner);
  await openTab(page, "Account");
  await pressButton(page, "Delete account");
  await expect(getButton(page, "Export Robin's record")).toBeVisible();
  await expectAccessible(page, "delete-account");

  await pressButton(page, "Hand over to Other Parent");
  await pressButton(page, "Hand over");
  await expect(getButton(page, "Export Robin's record")).toBeHidden();
  await getInput(page, "Type DELETE to go ahead").fill("DELETE");
  await pressButton(page, "Delete my account");

  await expect(getButton(page, "Sign in")).toBeVisible();
  await owner.get("/account").expect(401);
  expect((await parent.get(`/children/${child.id}`)).body.child.ownerId).toBe(parent.id);
});

test("an email link offers to cancel a pending deletion", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  await owner.delete("/account", { confirmation: "DELETE" }).expect(200);
  const page = await openApp();

  await signInWithMailedCode(page, server, owner.email);
  await pressButton(page, "Keep my account");
  await pressButton(page, "Continue");

  await expect(getButton(page, /Robin/)).toBeVisible();
});

test("the address typed on Sign in is kept for an email link", async ({ openApp }) => {
  const page = await openApp();
  await getInput(page, "Email").fill("sam@example.com");

  await pressButton(page, "Email me a sign-in link");

  await expect(getButton(page, "Send link")).toBeVisible();
  await expect(getInput(page, "Email")).toHaveValue("sam@example.com");
  await expectAccessible(page, "email-link-address");
});
