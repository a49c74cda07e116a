import { addMember, createChild, createFamily, createGoal } from "../../test/support/api";
import { buildInvite, createQrInvite, sendEmailInvite } from "../../test/support/invites";
import { assignTherapist, createAssignedFamily, createClinic, linkOrg } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

async function getMemberPath(user, childId) {
  const { body } = await user.get(`/children/${childId}`).expect(200);
  return `/children/${childId}/members/${body.child.membership.id}`;
}

describeWithEachStore("members", (server) => {
  let owner, child, member, memberPath;

  beforeEach(async () => {
    ({ owner, child } = await createFamily(server));
    member = await addMember(server, owner, child.id, {
      role: "parent",
      access: "viewer",
      areaScope: ["motor"],
    });
    memberPath = await getMemberPath(member, child.id);
  });

  function transferOwnership(membershipId) {
    return owner.post(`/children/${child.id}/owner`, { membershipId });
  }

  test("the member list shows names and no addresses", async () => {
    const { body, text } = await member.get(`/children/${child.id}/members`).expect(200);

    expect(body.members).toMatchObject([
      { role: "owner", displayName: owner.displayName },
      { role: "parent", displayName: member.displayName },
    ]);
    expect(text).not.toContain("@");
  });

  test("a change of areas applies to the member's next request", async () => {
    const sensoryGoal = await createGoal(owner, child.id, { areaKey: "sensory" });

    await owner.patch(memberPath, { areaScope: ["sensory"] }).expect(200);

    expect((await member.get(`/children/${child.id}/goals`)).body.goals).toMatchObject([
      { id: sensoryGoal.id },
    ]);
  });

  test("changing only the access keeps the areas", async () => {
    const { body } = await owner.patch(memberPath, { access: "full" }).expect(200);

    expect(body.member).toMatchObject({ access: "full", areaScope: ["motor"] });
  });

  test("an unknown area is refused", async () => {
    await owner.patch(memberPath, { areaScope: ["other"] }).expect(400);
  });

  test("a member cannot change their own access", async () => {
    await member.patch(memberPath, { access: "full", areaScope: [] }).expect(403);
  });

  test("the owner's access cannot be narrowed", async () => {
    await owner.patch(await getMemberPath(owner, child.id), { areaScope: ["motor"] }).expect(409);
  });

  test("a membership cannot be changed through the caller's own child", async () => {
    const ownChild = await createChild(member);

    await member
      .patch(`/children/${ownChild.id}/members/${member.membershipId}`, { access: "full" })
      .expect(403);
    await member.post(`/children/${ownChild.id}/owner`, { membershipId: member.membershipId }).expect(403);
  });

  test("a removed member loses the child at once", async () => {
    await owner.delete(memberPath).expect(204);

    await member.get("/children").expect(200, { children: [] });
  });

  test("changing a removed member's access does not restore them", async () => {
    await owner.delete(memberPath).expect(204);

    await owner.patch(memberPath, { access: "full" }).expect(409);

    await member.get(`/children/${child.id}`).expect(403);
  });

  test("a viewer can leave", async () => {
    await member.delete(memberPath).expect(204);

    await member.get(`/children/${child.id}`).expect(403);
  });

  test("the owner cannot leave", async () => {
    await owner.delete(await getMemberPath(owner, child.id)).expect(409);
  });

  test("a transfer clears the new owner's scope and makes the previous owner a full parent", async () => {
    await transferOwnership(member.membershipId).expect(204);

    expect((await owner.get(`/children/${child.id}`)).body.child.ownerId).toBe(member.id);
    expect((await owner.get(`/children/${child.id}/members`)).body.members).toMatchObject([
      { userId: member.id, role: "owner", access: "full", areaScope: [], source: "direct" },
      { userId: owner.id, role: "parent", access: "full", areaScope: [], source: "direct" },
    ]);
  });

  test("a transfer revokes pending invites", async () => {
    await createQrInvite(owner, child.id);

    await transferOwnership(member.membershipId).expect(204);

    await member.get(`/children/${child.id}/invites`).expect(200, { invites: [] });
  });

  test("the new owner is told by mail", async () => {
    await transferOwnership(member.membershipId).expect(204);

    expect((await server.readMail(member.email)).at(-1)?.subject).toBe("You now own a care circle");
  });

  test.each(["caregiver", "therapist"])("a %s cannot become the owner", async (role) => {
    const { membershipId } = await addMember(server, owner, child.id, { role, access: "full" });

    await transferOwnership(membershipId).expect(409);
  });

  test("a removed parent cannot become the owner", async () => {
    await owner.delete(memberPath).expect(204);

    await transferOwnership(member.membershipId).expect(409);
  });

  test("a parent who asked to delete their account cannot become the owner", async () => {
    await member.delete("/account", { confirmation: "DELETE" }).expect(200);

    await transferOwnership(member.membershipId).expect(409);
  });
});

describeWithEachStore("members assigned by an organisation", (server) => {
  function requestAssignment({ admin, org, therapist, child }) {
    return admin.post(`/orgs/${org.id}/assignments`, { therapistId: therapist.id, childId: child.id });
  }

  test("the member list names the assigning organisation", async () => {
    const { owner, child, org } = await createAssignedFamily(server);

    const { body } = await owner.get(`/children/${child.id}/members`).expect(200);

    expect(body.members).toMatchObject([
      { source: "direct", orgs: [] },
      { source: "org", orgs: [{ id: org.id, name: org.name }] },
    ]);
  });

  test("only the fields that the owner sends are recorded as the owner's choices", async () => {
    const { owner, child, therapist } = await createAssignedFamily(server);

    await owner.patch(await getMemberPath(therapist, child.id), { areaScope: ["motor"] }).expect(200);

    const membership = await server.context.store.memberships.findMembership(child.id, therapist.id);
    expect(membership).toMatchObject({ ownerAccess: null, ownerAreaScope: ["motor"] });
  });

  test("removal ends the therapist's assignment", async () => {
    const { owner, child, therapist } = await createAssignedFamily(server);

    await owner.delete(await getMemberPath(therapist, child.id)).expect(204);

    expect(await server.context.store.assignments.listChildAssignments(child.id)).toEqual([]);
  });

  test("removal revokes that person's pending invites and no others", async () => {
    const { owner, child } = await createFamily(server);
    const { admin, org, therapist } = await createClinic(server);
    await sendEmailInvite(server, owner, therapist.email, buildInvite(child.id));
    const otherInvite = await createQrInvite(owner, child.id);
    await linkOrg(owner, child.id, org);
    await assignTherapist(admin, org.id, therapist.id, child.id);

    await owner.delete(await getMemberPath(therapist, child.id)).expect(204);

    expect((await owner.get(`/children/${child.id}/invites`)).body.invites).toMatchObject([
      { id: otherInvite.id },
    ]);
  });

  test("a removed therapist can be reassigned only after the owner allows it", async () => {
    const family = await createAssignedFamily(server);
    const memberPath = await getMemberPath(family.therapist, family.child.id);
    await family.owner.delete(memberPath).expect(204);
    await requestAssignment(family).expect(403);

    await family.owner.post(`${memberPath}/allow-reassignment`).expect(204);

    await requestAssignment(family).expect(201);
  });

  test("a therapist who left can be reassigned", async () => {
    const family = await createAssignedFamily(server);

    await family.therapist.delete(await getMemberPath(family.therapist, family.child.id)).expect(204);

    await requestAssignment(family).expect(201);
  });

  test("only the owner sees the removed therapists", async () => {
    const { owner, child, therapist } = await createAssignedFamily(server);
    const parent = await addMember(server, owner, child.id, { role: "parent", access: "full" });

    await owner.delete(await getMemberPath(therapist, child.id)).expect(204);

    const membersPath = `/children/${child.id}/members`;
    expect((await owner.get(membersPath)).body.removedTherapists).toMatchObject([{ userId: therapist.id }]);
    expect((await parent.get(membersPath)).body.removedTherapists).toEqual([]);
  });
});
