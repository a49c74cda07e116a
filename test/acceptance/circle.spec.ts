import { addMember, createFamily, createGoal } from "../support/api";
import { createAssignedFamily } from "../support/orgs";
import { expectAccessible } from "./support/accessibility";
import { chooseOption, getButton, getText, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("Acceptance check 6, area scope: a scoped therapist sees only communication goals", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal: motorGoal } = await createFamily(server);
  await createGoal(owner, child.id, { areaKey: "communication", title: "Ask for a drink" });
  const therapist = await addMember(server, owner, child.id, { displayName: "Theo" });
  const ownerPage = await openApp(owner);
  await openChild(ownerPage, "Robin", "Circle");
  await pressButton(ownerPage, /^Theo Therapist/);
  await chooseOption(ownerPage, "Only some areas");
  await ownerPage.getByRole("checkbox", { name: "Talking and understanding" }).click();
  await expectAccessible(ownerPage, "member");
  await pressButton(ownerPage, "Save changes");
  await expect(
    getText(ownerPage, "Can log sessions and post. Sees: Talking and understanding"),
  ).toBeVisible();

  const therapistPage = await openApp(therapist);
  await openChild(therapistPage, "Robin", "Goals");

  await expect(getText(therapistPage, "Ask for a drink")).toBeVisible();
  await expect(therapistPage.getByText(motorGoal.title)).toHaveCount(0);
});

test("Acceptance check 12, removal: the child is gone from a removed member's list", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id, { displayName: "Casey", role: "caregiver" });
  const [ownerPage, memberPage] = await Promise.all([openApp(owner), openApp(member)]);
  await openChild(memberPage, "Robin");
  await openChild(ownerPage, "Robin", "Circle");
  await pressButton(ownerPage, /^Casey/);
  await pressButton(ownerPage, "Remove from circle");
  await pressButton(ownerPage, "Remove");
  await expect(getText(ownerPage, "It's just you so far")).toBeVisible();

  await pressButton(memberPage, "Back to Children");

  await expect(getText(memberPage, "Add a child or accept an invite")).toBeVisible();
  await member.get(`/children/${child.id}/goals`).expect(403);
});

test("unticking the last area is an error, not all areas", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id, { displayName: "Theo", areaScope: ["motor"] });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");
  await pressButton(page, /^Theo Therapist/);

  await page.getByRole("checkbox", { name: "Moving and using hands" }).click();
  await pressButton(page, "Save changes");

  await expect(getText(page, "Choose at least one area")).toBeVisible();
  expect((await member.get(`/children/${child.id}`)).body.child.membership.areaScope).toEqual(["motor"]);
});

test("one tap lets an assigned therapist manage goals in their areas, and the history records it", async ({
  server,
  openApp,
}) => {
  const { owner } = await createAssignedFamily(server, { areaScope: ["motor"] });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");
  await expect(getText(page, "Through Test Clinic")).toBeVisible();
  await expectAccessible(page, "circle");

  await pressButton(page, "Test Therapist: Let them manage goals in their areas");

  await expect(
    getText(page, "Can manage goals, log sessions and post. Sees: Moving and using hands"),
  ).toBeVisible();
  await pressButton(page, /^Access history/);
  await expect(getText(page, "You changed access for Test Therapist")).toBeVisible();
  await expectAccessible(page, "access-history");
});

test("the owner allows a removed therapist to be assigned again", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const { membershipId } = await addMember(server, owner, child.id, { displayName: "Theo" });
  await owner.delete(`/children/${child.id}/members/${membershipId}`).expect(204);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");

  await pressButton(page, "Allow Theo to be assigned again");
  await pressButton(page, "Allow reassignment");

  await expect(page.getByText("Former members")).toHaveCount(0);
});

test("the owner can leave after making another parent the owner", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  await addMember(server, owner, child.id, { displayName: "Pat", role: "parent" });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");

  await pressButton(page, /^Pat/);
  await pressButton(page, "Hand over the circle");
  await pressButton(page, "Hand over");
  await expect(getText(page, "Pat decides who sees what.")).toBeVisible();
  await expect(getButton(page, "Invite")).toHaveCount(0);
  await pressButton(page, "Leave this circle");
  await pressButton(page, "Leave circle");

  await expect(getText(page, "Add a child or accept an invite")).toBeVisible();
});

test("a sentence that starts with an Arabic name reads left to right", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  await addMember(server, owner, child.id, { displayName: "ليلى" });
  const page = await openApp(owner);

  await openChild(page, "Robin", "Access history");

  await expect(getText(page, "ليلى joined as a therapist")).toHaveCSS("direction", "ltr");
});
