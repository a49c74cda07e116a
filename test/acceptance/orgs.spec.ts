import { readFile } from "node:fs/promises";
import { addMonths, formatCode, getMonthInZone } from "@inchstones/core";
import type { Page } from "@playwright/test";
import { createChild, createFamily, generateEmail, logSession, signUp } from "../support/api";
import {
  addOrgMember,
  assignTherapist,
  createAssignedFamily,
  createClinic,
  createOrg,
  linkOrg,
} from "../support/orgs";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  openChild,
  openTab,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function openOrgScreen(page: Page, title: string) {
  await openTab(page, "Organisation");
  await pressButton(page, new RegExp(`^${title}`));
}

test("Acceptance check 9, org assignment: refused until the owner links the organisation", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const { admin, org, therapist } = await createClinic(server);
  const adminPage = await openApp(admin);
  await openOrgScreen(adminPage, "Assignments");
  await expect(getText(adminPage, "No children are linked yet")).toBeVisible();
  await admin
    .post(`/orgs/${org.id}/assignments`, { therapistId: therapist.id, childId: child.id })
    .expect(403);

  const ownerPage = await openApp(owner);
  await openChild(ownerPage, "Robin", "Circle");
  await pressButton(ownerPage, /^Link an organisation/);
  await getInput(ownerPage, "Link code").fill(formatCode(org.linkCode).toLowerCase());
  await expectAccessible(ownerPage, "link-org-code");
  await pressButton(ownerPage, "Continue");
  await expect(getText(ownerPage, "Link Test Clinic?")).toBeVisible();
  await ownerPage.getByRole("checkbox", { name: "Moving and using hands" }).click();
  await expectAccessible(ownerPage, "link-org-confirm");
  await pressButton(ownerPage, "Link organisation");
  await expect(getButton(ownerPage, "Unlink Test Clinic")).toBeVisible();

  await adminPage.reload();
  await openOrgScreen(adminPage, "Assignments");
  await pressButton(adminPage, /^Robin/);
  await pressButton(adminPage, /^Assign Test Therapist/);

  await expect(getButton(adminPage, /^Unassign Test Therapist/)).toBeEnabled();
  await expectAccessible(adminPage, "child-assignments");
  const { body } = await therapist.get(`/children/${child.id}`).expect(200);
  expect(body.child.membership).toMatchObject({ access: "contributor", areaScope: ["motor"] });
});

test("an owner narrows a link and then unlinks", async ({ server, openApp }) => {
  const { owner, therapist, child } = await createAssignedFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");

  await pressButton(page, "Change areas for Test Clinic");
  await chooseOption(page, "Only some areas");
  await pressButton(page, "Save areas");
  await expect(getText(page, "Choose at least one area, or choose All areas.")).toBeVisible();
  await expectAccessible(page, "link-areas");
  await page.getByRole("checkbox", { name: "Senses and comfort" }).click();
  await pressButton(page, "Save areas");
  await pressButton(page, "Change areas");
  await expect(getButton(page, /Test Therapist.*Senses and comfort/)).toBeVisible();
  await pressButton(page, "Unlink Test Clinic");
  await expect(page.getByRole("dialog")).toContainText("Test Therapist leaves the circle.");
  await pressButton(page, "Unlink organisation");

  await expect(getText(page, "Test Therapist")).toHaveCount(0);
  await therapist.get(`/children/${child.id}`).expect(403);
});

test("a new admin creates an organisation and invites a therapist", async ({ server, openApp }) => {
  const page = await openApp(await signUp(server));
  const email = generateEmail();

  await openTab(page, "Account");
  await pressButton(page, /^Create an organisation/);
  await getInput(page, "Organisation name").fill("Harbour Therapy");
  await expectAccessible(page, "create-org");
  await pressButton(page, "Create organisation");
  await pressButton(page, "Open organisation");
  await expect(getText(page, "Start with your link code")).toBeVisible();
  await expectAccessible(page, "org-home");
  await pressButton(page, /^Roster/);
  await pressButton(page, "Invite");
  await getInput(page, "Their email").fill(email);
  await expectAccessible(page, "roster-invite");
  await pressButton(page, "Send invite");

  await expect(getText(page, email)).toBeVisible();
  await expectAccessible(page, "roster");
});

test("an admin finds one of two namesakes in a caseload of 35 and unassigns", async ({ server, openApp }) => {
  const { admin, org, therapist, owner, child } = await createAssignedFamily(server);
  for (let index = 1; index <= 33; index++)
    await linkOrg(owner, (await createChild(owner, { firstName: `Child ${index}` })).id, org);
  const otherOwner = await signUp(server, { displayName: "Zoë Okafor" });
  const namesake = await createChild(otherOwner, { firstName: child.firstName });
  await linkOrg(otherOwner, namesake.id, org);
  await assignTherapist(admin, org.id, therapist.id, namesake.id);
  const page = await openApp(admin);

  await openOrgScreen(page, "Assignments");
  await expectAccessible(page, "assignments");
  await chooseOption(page, "By therapist");
  await pressButton(page, /^Test Therapist/);
  await getInput(page, "Search by name").fill("robin zoe");
  await expectAccessible(page, "therapist-assignments");
  await pressButton(page, /^Unassign Robin/);
  await pressButton(page, "Unassign");

  await expect(getText(page, "1 child assigned")).toBeVisible();
  expect((await therapist.get("/children")).body.children).toMatchObject([{ id: child.id }]);
});

test("a child with five therapists names three and counts the rest", async ({ server, openApp }) => {
  const { admin, org, child } = await createAssignedFamily(server);
  for (let index = 2; index <= 5; index++) {
    const therapist = await addOrgMember(server, admin, org.id, { displayName: `Test Therapist ${index}` });
    await assignTherapist(admin, org.id, therapist.id, child.id);
  }
  const page = await openApp(admin);

  await openOrgScreen(page, "Assignments");

  const childRow = getButton(page, /^Robin/);
  await expect(childRow.getByText(/^Test Therapist/)).toHaveCount(3);
  await expect(childRow).toContainText("2 more");
});

test("an admin filters last month's record by therapist and exports it", async ({ server, openApp }) => {
  const { admin, org, therapist, child } = await createAssignedFamily(server);
  await assignTherapist(admin, org.id, admin.id, child.id);
  const lastMonth = addMonths(getMonthInZone(new Date(), org.timeZone), -1);
  await logSession(therapist, child.id, {
    orgId: org.id,
    startedAt: `${lastMonth}-10T09:00:00Z`,
    durationMin: 60,
  });
  await logSession(therapist, child.id, {
    orgId: org.id,
    startedAt: `${lastMonth}-10T09:30:00Z`,
    durationMin: 45,
  });
  await logSession(admin, child.id, {
    orgId: org.id,
    startedAt: `${lastMonth}-11T09:00:00Z`,
    durationMin: 20,
  });
  const page = await openApp(admin);

  await openOrgScreen(page, "Delivered sessions");
  await pressButton(page, "Previous month");
  await expect(getText(page, "2 h 5 min")).toBeVisible();
  await expect(getText(page, "Overlaps another session")).toHaveCount(2);
  await expectAccessible(page, "deliveries");
  await pressButton(page, "All therapists");
  await chooseOption(page, "Test Therapist");
  await expect(getText(page, "1 h 45 min")).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Export CSV")]);

  const [, ...rows] = (await readFile(await download.path(), "utf8")).trimEnd().split("\r\n");
  expect(rows).toEqual([expect.stringContaining('"09:00"'), expect.stringContaining('"09:30"')]);
});

test("an admin replaces the link code", async ({ server, openApp }) => {
  const { admin, org } = await createClinic(server);
  const page = await openApp(admin);
  await openOrgScreen(page, "Link code");
  await expect(getText(page, formatCode(org.linkCode))).toBeVisible();
  await expectAccessible(page, "link-code");

  await pressButton(page, "Replace this code");
  await pressButton(page, "Replace code");

  await expect(getText(page, formatCode(org.linkCode))).toBeHidden();
  const { body } = await admin.get("/orgs");
  await expect(getText(page, formatCode(body.orgs[0].linkCode))).toBeVisible();
});

test("an admin hands over and leaves", async ({ server, openApp }) => {
  const { admin, therapist } = await createClinic(server);
  const page = await openApp(admin);

  await openOrgScreen(page, "Roster");
  await pressButton(page, /^Test Therapist/);
  await expectAccessible(page, "roster-member");
  await pressButton(page, "Make an admin");
  await pressButton(page, "Change role");
  await expect(getButton(page, "Make a therapist")).toBeVisible();
  await openTab(page, "Account");
  await pressButton(page, "Leave Test Clinic");
  await pressButton(page, "Leave organisation");

  await expect(page.getByRole("tab", { name: "Organisation" })).toBeHidden();
  expect((await therapist.get("/orgs")).body.orgs).toMatchObject([{ role: "admin" }]);
});

test("an admin of two organisations switches to the second and closes it", async ({ server, openApp }) => {
  const admin = await signUp(server);
  await createOrg(admin, { name: "East Clinic" });
  await createOrg(admin, { name: "West Clinic" });
  const page = await openApp(admin);

  await openOrgScreen(page, "Switch organisation");
  await expectAccessible(page, "org-switcher");
  await chooseOption(page, "West Clinic");
  await pressButton(page, /^Settings/);
  await expectAccessible(page, "org-settings");
  await pressButton(page, "Close this organisation");
  await pressButton(page, "Close for everyone");

  await expect(getButton(page, /^Roster/)).toBeVisible();
  expect((await admin.get("/orgs")).body.orgs).toMatchObject([{ name: "East Clinic" }]);
});
