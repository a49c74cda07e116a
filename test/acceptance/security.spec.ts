import { DAY_MS } from "@inchstones/core";
import type { Page } from "@playwright/test";
import { addMember, createFamily, generateEmail, readMailedCode, signUp } from "../support/api";
import { createAssignedFamily } from "../support/orgs";
import { enableSecondFactor, generateAuthenticatorCode } from "../support/secondFactor";
import { expectAccessible } from "./support/accessibility";
import {
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  openTab,
  pickDateTime,
  pressButton,
  signIn,
} from "./support/actions";
import { setVisibilityState } from "./support/appState";
import { expect, test } from "./support/fixtures";

const SMALL_SPANISH_PHONE = { locale: "es-MX", viewport: { width: 320, height: 640 } };

async function openSecurity(page: Page) {
  await openTab(page, "Account");
  await pressButton(page, /^Settings/);
  await pressButton(page, "Sign-in and security");
}

function getDateAfter(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

test("a clinic requires a second factor, and its therapist sets one up in Spanish", async ({
  server,
  openApp,
}) => {
  const { admin, therapist } = await createAssignedFamily(server);
  const { recoveryCodes } = await enableSecondFactor(admin);
  const adminPage = await openApp();
  await getInput(adminPage, "Email").fill(admin.email);
  await getInput(adminPage, "Password").fill(admin.password);
  await pressButton(adminPage, "Sign in");
  await pressButton(adminPage, "Use a recovery code");
  await getInput(adminPage, "Recovery code").fill(recoveryCodes[0]);
  await expectAccessible(adminPage, "sign-in-second-factor");
  await pressButton(adminPage, "Sign in");
  await openTab(adminPage, "Organisation");
  await pressButton(adminPage, /^(Organisation s|S)ettings/);
  await adminPage.getByRole("switch", { name: "Require two-step sign-in" }).click();
  await pressButton(adminPage, "Require it");
  await expect(adminPage.getByRole("switch")).toBeChecked();

  const page = await openApp(therapist, SMALL_SPANISH_PHONE);
  await expect(getText(page, "Test Clinic exige la verificación en dos pasos")).toBeVisible();
  await expectAccessible(page, "second-factor-required-es");
  await pressButton(page, "Activar la verificación");
  await getInput(page, "Contraseña actual").fill(therapist.password);
  await pressButton(page, "Continuar");
  const secret = await getText(page, /^([A-Z2-7]{4} ?){8}$/).innerText();
  await expectAccessible(page, "second-factor-setup-es");
  await getInput(page, "Código de autenticación").fill(generateAuthenticatorCode(secret));
  await pressButton(page, "Activar");
  await expect(getButton(page, "Copiar códigos")).toBeVisible();
  await expectAccessible(page, "recovery-codes-es");
  await pressButton(page, "Ya los guardé");
  await openTab(page, "Niños");

  await openChild(page, "Robin");
});

test("a lost phone is signed out, and the address is changed", async ({ server, openApp }) => {
  const user = await signUp(server);
  const lostPhone = await openApp();
  await signIn(lostPhone, user);
  await user.post("/auth/signout").expect(204);
  const page = await openApp(user);
  const email = generateEmail();
  await openSecurity(page);
  await expectAccessible(page, "security");

  await pressButton(page, "Signed-in devices");
  await expect(getButton(page, "Sign out Browser")).toBeVisible();
  await expectAccessible(page, "sign-ins");
  await pressButton(page, "Sign out Browser");
  await pressButton(page.getByRole("dialog"), "Sign out");
  await expect(getButton(page, "Sign out Browser")).toHaveCount(0);
  await goBack(page);
  await pressButton(page, /^Change email/);
  await getInput(page, "Current password").fill(user.password);
  await getInput(page, "New email").fill(email);
  await expectAccessible(page, "change-email");
  await pressButton(page, /^Send/);
  await expect(getInput(page, "Code")).toBeVisible();
  await goBack(page);
  await pressButton(page, /^Change email/);
  await pressButton(page, "I already have a code");
  await getInput(page, "Code").fill(await readMailedCode(server, email));
  await pressButton(page, "Use this address");
  await lostPhone.reload();

  await expect(getText(page, `From now on, sign in with ${email}.`)).toBeVisible();
  await expect(getText(lostPhone, "This phone was signed out")).toBeVisible();
});

test("someone who signs up again is led into their account, and locks the app over a form", async ({
  server,
  openApp,
}) => {
  const { owner } = await createFamily(server);
  const page = await openApp();
  await pressButton(page, /Create an account/);
  await getInput(page, "Your name").fill("Sam Example");
  await getInput(page, "Email").fill(owner.email);
  await getInput(page, "Password").fill("a second password");
  await page.getByRole("checkbox", { name: "I am 18 or older" }).click();
  await pressButton(page, "Create account");
  await openTab(page, "Account");
  await pressButton(page, /^Confirm/);
  await getInput(page, "Code").fill(await readMailedCode(server, owner.email));
  await pressButton(page.getByRole("dialog"), /^Confirm/);
  await expect(getText(page, "Robin").first()).toBeVisible();

  await openSecurity(page);
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
  await pressButton(page, /^Change email/);
  await getInput(page, "New email").fill("half-typed");
  await setVisibilityState(page, "hidden");
  await setVisibilityState(page, "visible");
  await expect(getText(page, "Inchstones is locked")).toBeVisible();
  await expect(getInput(page, "New email")).toHaveCount(0);
  await expectAccessible(page, "app-lock");
  page.once("dialog", (dialog) => dialog.accept());
  await pressButton(page, "Unlock");

  await expect(getInput(page, "New email")).toHaveValue("half-typed");
});

test("the owner extends access that has ended, and the helper sees the new date", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const helper = await addMember(server, owner, child.id, {
    role: "caregiver",
    displayName: "Summer Helper",
  });
  await owner.patch(`/children/${child.id}/members/${helper.membershipId}`, { endsOn: getDateAfter(-1) });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");

  await pressButton(page, /Summer Helper/);
  await pickDateTime(page, "Last day", getDateAfter(3));
  await expectAccessible(page, "member-ended");
  await pressButton(page, "Save changes");
  await expect(getText(page, /^Access until/)).toBeVisible();
  await expectAccessible(page, "circle-end-date");

  const helperPage = await openApp(helper);
  await openChild(helperPage, "Robin");
  await expect(getText(helperPage, /^Your last day in this circle is/)).toBeVisible();
});
