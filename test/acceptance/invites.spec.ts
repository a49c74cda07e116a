import type { Page } from "@playwright/test";
import {
  createFamily,
  generateEmail,
  readMailedCode,
  signUp,
  signUpUnconfirmed,
  TEST_PASSWORD,
} from "../support/api";
import { buildInvite, createQrInvite, sendEmailInvite } from "../support/invites";
import { createOrg } from "../support/orgs";
import { expectAccessible } from "./support/accessibility";
import { chooseOption, getButton, getInput, getText, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { PUBLIC_URL } from "./support/server";

async function submitInviteCode(page: Page, code: string) {
  await getInput(page, "Invite code").fill(code);
  await pressButton(page, "Continue");
}

/** Replaces the page's camera with a video stream of `pngImage`. */
async function stubCamera(page: Page, pngImage: Buffer) {
  await page.evaluate(async (base64) => {
    const image = new globalThis.Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const canvas = Object.assign(globalThis.document.createElement("canvas"), {
      width: image.width,
      height: image.height,
    });
    setInterval(() => canvas.getContext("2d")?.drawImage(image, 0, 0), 100);
    globalThis.navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, pngImage.toString("base64"));
}

test("Acceptance check 5, invite: a viewer sees the child but has no Log session button", async ({
  server,
  openApp,
}) => {
  const [{ owner }, caregiver] = await Promise.all([createFamily(server), signUp(server)]);
  const [ownerPage, caregiverPage] = await Promise.all([openApp(owner), openApp(caregiver)]);

  await openChild(ownerPage, "Robin");
  await expect(getButton(ownerPage, "Log session")).toBeVisible();
  await pressButton(ownerPage, "Circle");
  await pressButton(ownerPage, "Invite");
  await getInput(ownerPage, "Their email").fill(caregiver.email);
  await chooseOption(ownerPage, "Caregiver");
  await chooseOption(ownerPage, /^Viewer/);
  await chooseOption(ownerPage, "All areas");
  await expectAccessible(ownerPage, "invite");
  await pressButton(ownerPage, "Send invite");
  await expect(getText(ownerPage, "Invite sent")).toBeVisible();
  await expectAccessible(ownerPage, "invite-sent");

  await pressButton(caregiverPage, "Accept invite");
  await submitInviteCode(caregiverPage, await readMailedCode(server, caregiver.email));
  await expect(getText(caregiverPage, "Join Robin's circle")).toBeVisible();
  await expect(getText(caregiverPage, "Circle owner")).toBeVisible();
  await expectAccessible(caregiverPage, "invite-preview");
  await pressButton(caregiverPage, "Accept");

  await expect(caregiverPage.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
  await expect(getButton(caregiverPage, /log session/i)).toHaveCount(0);
  await expectAccessible(caregiverPage, "child-home-viewer");
  await pressButton(caregiverPage, "More");
  await expect(getButton(caregiverPage, /Your access/)).toContainText("Can only read.");
});

test("the mail's link survives signing up, and needs no confirmation code", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const { email } = await sendEmailInvite(server, owner, generateEmail(), buildInvite(child.id));
  const [mail] = await server.readMail(email);
  const page = await openApp();
  const appUrl = page.url();

  await page.goto(mail.text.match(/^http\S+/m)![0].replace(PUBLIC_URL, server.url));
  const appLink = await page.getByRole("link", { name: "Open the app" }).getAttribute("href");
  await page.goto(appLink!.replace("inchstones://", appUrl));
  await pressButton(page, "New here? Create an account");
  await getInput(page, "Your name").fill("Sam Example");
  await getInput(page, "Email").fill(email);
  await getInput(page, "Password").fill(TEST_PASSWORD);
  await page.getByRole("checkbox", { name: "I am 18 or older" }).click();
  await pressButton(page, "Create account");
  await pressButton(page, "Accept");

  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
});

test("scanning the owner's QR code asks an unconfirmed user for their code, then carries on", async ({
  server,
  openApp,
}) => {
  const [{ owner }, therapist] = await Promise.all([createFamily(server), signUpUnconfirmed(server)]);
  const [ownerPage, therapistPage] = await Promise.all([openApp(owner), openApp(therapist)]);
  await openChild(ownerPage, "Robin", "Circle");
  await pressButton(ownerPage, "Invite");
  await pressButton(ownerPage, "Use a QR code instead");
  await chooseOption(ownerPage, "Therapist");
  await ownerPage.getByRole("checkbox", { name: "Senses and comfort" }).click();
  await pressButton(ownerPage, "Show QR code");
  await stubCamera(therapistPage, await ownerPage.getByRole("img", { name: "Invite QR code" }).screenshot());
  await expectAccessible(ownerPage, "invite-qr-code");

  await pressButton(therapistPage, "Accept invite");
  await pressButton(therapistPage, "Scan a QR code");
  await getInput(therapistPage, "Code").fill(await readMailedCode(server, therapist.email));
  await pressButton(therapistPage, "Confirm");
  await expect(getText(therapistPage, "Senses and comfort")).toBeVisible();
  await pressButton(therapistPage, "Accept");

  await expect(getButton(therapistPage, "Log session")).toBeVisible();
});

test("a denied camera permission offers settings and typing the code", async ({ server, openApp }) => {
  const page = await openApp(await signUp(server));

  await pressButton(page, "Accept invite");
  await pressButton(page, "Scan a QR code");

  await expect(getButton(page, "Open settings")).toBeVisible();
  await expectAccessible(page, "invite-camera-denied");
  await pressButton(page, "Type the code");
  await expect(getInput(page, "Invite code")).toBeEditable();
});

test("an invite that the owner withdrew says so", async ({ server, openApp }) => {
  const [{ owner, child }, invitee] = await Promise.all([createFamily(server), signUp(server)]);
  const { code } = await createQrInvite(owner, child.id);
  const [ownerPage, inviteePage] = await Promise.all([openApp(owner), openApp(invitee)]);

  await openChild(ownerPage, "Robin", "Circle");
  await pressButton(ownerPage, "Withdraw invite: QR code invite");
  await pressButton(ownerPage, "Withdraw invite");
  await expect(getText(ownerPage, "Pending invites")).toHaveCount(0);
  await pressButton(inviteePage, "Accept invite");
  await submitInviteCode(inviteePage, code);

  await expect(getText(inviteePage, "This invite was withdrawn.")).toBeVisible();
  await expectAccessible(inviteePage, "accept-invite");
});

test("an invite that could not be delivered says so in Circle", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const { id } = await sendEmailInvite(server, owner, generateEmail(), buildInvite(child.id));
  await server.context.store.invites.markUndeliverable(id);
  const page = await openApp(owner);

  await openChild(page, "Robin", "Circle");

  await expect(getText(page, /could not be delivered/)).toBeVisible();
  await expectAccessible(page, "invite-undeliverable");
});

test("a therapist accepts an organisation's invite", async ({ server, openApp }) => {
  const [admin, therapist] = await Promise.all([signUp(server), signUp(server)]);
  const org = await createOrg(admin);
  const { code } = await sendEmailInvite(server, admin, therapist.email, {
    orgId: org.id,
    role: "therapist",
  });
  const page = await openApp(therapist);

  await pressButton(page, "Accept invite");
  await submitInviteCode(page, code);
  await pressButton(page, "Accept");

  await expect(getText(page, `You've joined ${org.name}`)).toBeVisible();
});

test("declining an invite uses it up and returns to Children", async ({ server, openApp }) => {
  const [{ owner, child }, invitee] = await Promise.all([createFamily(server), signUp(server)]);
  const { code } = await createQrInvite(owner, child.id);
  const page = await openApp(invitee);

  await pressButton(page, "Accept invite");
  await submitInviteCode(page, code);
  await pressButton(page, "Decline");
  await pressButton(page, "Decline invite");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
  await owner.get(`/children/${child.id}/invites`).expect(200, { invites: [] });
});
