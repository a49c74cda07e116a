import { formatCode } from "@inchstones/core";
import { addMember, createFamily } from "../support/api";
import { addOrgMember, createAssignedFamily, createClinic, joinRoster, linkOrg } from "../support/orgs";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, openChild, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a linked clinic's code shows its areas, and a change names who gains and loses what", async ({
  server,
  openApp,
}) => {
  const { owner, org } = await createAssignedFamily(server, { areaScope: ["communication"] });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");

  await pressButton(page, /^Link an organisation/);
  await getInput(page, "Link code").fill(formatCode(org.linkCode));
  await pressButton(page, "Continue");
  await expect(page.getByRole("heading", { name: "Already linked" })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Talking and understanding" })).toBeChecked();
  await expectAccessible(page, "already-linked");
  await page.getByRole("checkbox", { name: "Talking and understanding" }).click();
  await page.getByRole("checkbox", { name: "Feelings and actions" }).click();
  await pressButton(page, "Save areas");
  await expect(page.getByRole("dialog")).toContainText(
    "Test Therapist loses: Talking and understanding; and gains: Feelings and actions.",
  );
  await expectAccessible(page, "link-change-effects");
  await pressButton(page, "Change areas");

  await expect(getButton(page, /Test Therapist.*Feelings and actions/)).toBeVisible();
});

test("an admin sees the real access of someone whom the family invited as a viewer", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const { admin, org } = await createClinic(server);
  await linkOrg(owner, child.id, org);
  await joinRoster(
    server,
    admin,
    org.id,
    await addMember(server, owner, child.id, { displayName: "Łucja", access: "viewer" }),
  );
  const page = await openApp(admin);
  await openTab(page, "Organisation");
  await pressButton(page, /^Assignments/);
  await pressButton(page, /^Robin/);

  await pressButton(page, /^Assign Łucja/);
  await expect(getText(page, "Can't log sessions")).toBeVisible();
  await expectAccessible(page, "assigned-viewer");
  await pressButton(page, /^Unassign Łucja/);
  await expect(page.getByRole("dialog")).toContainText("they stay in the circle");
  await pressButton(page, "Unassign");

  await expect(getText(page, "Still in the circle")).toBeVisible();
  await expectAccessible(page, "unassigned-viewer");
});

test("an owner allows a therapist whose areas no longer meet the link's, and removes a leaving member", async ({
  server,
  openApp,
}) => {
  const { owner, child, admin, org, therapist } = await createAssignedFamily(server);
  const { id } = (await therapist.get(`/children/${child.id}`)).body.child.membership;
  await owner.patch(`/children/${child.id}/members/${id}`, { areaScope: ["motor"] }).expect(200);
  await owner.patch(`/children/${child.id}/org-links/${org.id}`, { areaScope: ["sensory"] }).expect(200);
  const leaver = await addMember(server, owner, child.id, { displayName: "Gran", role: "caregiver" });
  await leaver.delete("/account", { confirmation: "DELETE" }).expect(200);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");

  await expect(getButton(page, "Remove Gran")).toBeVisible();
  await expectAccessible(page, "leaving-members");
  await pressButton(page, "Remove Gran");
  await pressButton(page, "Remove");
  await expect(getText(page, "Leaving")).toBeHidden();
  await getButton(page, "Allow Test Therapist to be assigned again").scrollIntoViewIfNeeded();
  await expectAccessible(page, "former-members");
  await pressButton(page, "Allow Test Therapist to be assigned again");
  await expect(page.getByRole("dialog")).toContainText("They would then see: Senses and comfort.");
  await pressButton(page, "Allow reassignment");

  await expect(getText(page, "Former members")).toBeHidden();
  await admin
    .post(`/orgs/${org.id}/assignments`, { therapistId: therapist.id, childId: child.id })
    .expect(201);
});

test("a member's access that was changed on another phone is not overwritten unasked", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const { membershipId } = await addMember(server, owner, child.id, {
    displayName: "Gran",
    role: "caregiver",
    access: "contributor",
  });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");
  await pressButton(page, /^Gran/);
  await page.getByRole("radio", { name: /^Full/ }).click();
  await owner.patch(`/children/${child.id}/members/${membershipId}`, { access: "viewer" }).expect(200);

  await pressButton(page, "Save changes");
  await pressButton(page, "Keep the saved one");

  await expect(getButton(page, /^Gran.*Can only read/)).toBeVisible();
});

test("the Organisation tab goes when a removed admin uses it", async ({ server, openApp }) => {
  const { admin, org } = await createClinic(server);
  const removedAdmin = await addOrgMember(server, admin, org.id, { role: "admin" });
  const page = await openApp(removedAdmin);
  const tab = page.getByRole("tab", { name: "Organisation" });
  await expect(tab).toBeVisible();
  await admin.delete(`/orgs/${org.id}/members/${removedAdmin.id}`).expect(204);

  await tab.click();

  await expect(tab).toBeHidden();
  await expect(getButton(page, "Retry")).toBeHidden();
  await expect(getButton(page, "Add a child")).toBeVisible();
});
