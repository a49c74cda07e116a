import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { MINUTE_MS } from "@inchstones/core";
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
  signUpUnconfirmed,
} from "../support/api";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  openChild,
  openTab,
  pressButton,
  signIn,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { dropNextPostResponse } from "./support/network";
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

test("a code is typed after a restart, and a lost reply leads to a fresh one", async ({
  server,
  openApp,
}) => {
  const { email } = await signUpUnconfirmed(server);
  const page = await openApp();
  await requestEmailLink(page, email);

  await page.reload();
  await pressButton(page, "I already have a code");
  await getInput(page, "Code").fill(await readMailedCode(server, email));
  await dropNextPostResponse(page, "**/auth/email-link");
  await pressButton(page, "Sign in");
  await expect(getText(page, /can't reach Inchstones/)).toBeVisible();
  await pressButton(page, "Sign in");
  await expect(getText(page, /Tap Send again for a fresh one/)).toBeVisible();
  await pressButton(page, "Send again");
  await expect(getText(page, /We sent a new code/)).toBeVisible();
  await getInput(page, "Code").fill(await readMailedCode(server, email));
  await pressButton(page, "Sign in");

  await expect(getText(page, "Your old password no longer works")).toBeVisible();
  await expect(getInput(page, "New password")).toBeVisible();
  await expectAccessible(page, "email-link-password-removed");
});

test("Send again past the limit says to use the last code", async ({ server, openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await requestEmailLink(page, email);
  // This server's limits are scaled by 1,000.
  await server.pool.query("update attempt_counters set points = 6000 where key like 'signInMail.account%'");

  await pressButton(page, "Send again");

  await expect(getText(page, /Use the last one we sent/)).toBeVisible();
  await expect(getText(page, /We sent a new code/)).toHaveCount(0);
  await expectAccessible(page, "email-link-limit");
});

test("a password typed 16 minutes after the link leads to a fresh link", async ({ server, openApp }) => {
  const { email } = await signUp(server);
  const page = await openApp();
  await signInWithMailedCode(page, server, email);
  await getInput(page, "New password").fill(NEW_PASSWORD);
  server.clock.advanceTime(16 * MINUTE_MS);

  await pressButton(page, "Set password");
  await expect(getButton(page, "Send a fresh link")).toBeVisible();
  await expectAccessible(page, "email-link-stale");
  await pressButton(page, "Send a fresh link");
  await expect(getInput(page, "Code")).toBeVisible();
  await getInput(page, "Code").fill(await readMailedCode(server, email));
  await pressButton(page, "Sign in");
  await getInput(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Set password");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
});

test("Change password asks for proof only once the link is stale, and takes a mailed code", async ({
  server,
  openApp,
}) => {
  const { email } = await signUp(server);
  const page = await openApp();
  await signInWithMailedCode(page, server, email);
  await pressButton(page, "Continue");
  await openTab(page, "Account");
  await pressButton(page, /^Settings/);
  await pressButton(page, "Sign-in and security");
  await pressButton(page, "Change password");
  await getInput(page, "New password").fill(NEW_PASSWORD);
  await expect(getInput(page, "Current password")).toHaveCount(0);
  server.clock.advanceTime(16 * MINUTE_MS);

  await pressButton(page, "Set password");
  await expect(getInput(page, "Current password")).toBeVisible();
  await expect(getText(page, /15 minutes since your email link/)).toBeVisible();
  await expectAccessible(page, "password-stale-link");
  await pressButton(page, "Forgotten your password? Email me a code");
  await expect(getInput(page, "Code")).toBeVisible();
  await getInput(page, "Code").fill(await readMailedCode(server, email));
  await expectAccessible(page, "password-code");
  await pressButton(page, "Set password");

  await expect(getText(page, /Your new password is set/)).toBeVisible();
});

test("a password change elsewhere is explained, and the open draft is still there", async ({
  server,
  openApp,
}) => {
  const { owner } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Board");
  await page.getByRole("textbox").fill("Half a thought");

  await owner.put("/account/password", { currentPassword: owner.password, newPassword: NEW_PASSWORD });

  await expect(getText(page, "Your password was changed on another device")).toBeVisible();
  await expect(getInput(page, "Email")).toHaveValue(owner.email);
  await expectAccessible(page, "sign-in-ended");
  await signIn(page, { email: owner.email, password: NEW_PASSWORD });
  await openChild(page, "Robin", "Board");
  await expect(page.getByRole("textbox")).toHaveValue("Half a thought");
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

  await pressButton(page, /^Settings/);
  await pressButton(page, "Sign-in and security");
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
  await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body: "Seizure plan" }).expect(201);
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
  await expect(getText(page, "Choose what happens to your posts.")).toBeVisible();
  await expectAccessible(page, "delete-account-posts");
  await chooseOption(page, /^Leave my posts/);
  await pressButton(page, "Delete my account");

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect(getText(page, "Your account is closed")).toBeVisible();
  expect((await server.readMail(parent.email)).map((mail) => mail.text).join()).toContain(
    "leave their posts",
  );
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
