import { randomUUID } from "node:crypto";
import { addMember, createFamily } from "../../test/support/api";
import {
  assignTherapist,
  assignThroughNewClinic,
  buildMemberPath,
  createAssignedFamily,
  createClinic,
  findMembership,
  linkOrg,
  requestAssignment,
  unassignTherapist,
} from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

async function reassignTherapist({ admin, org, therapist, child }) {
  await unassignTherapist(admin, org.id, therapist.id, child.id);
  await assignTherapist(admin, org.id, therapist.id, child.id);
  return findMembership(therapist, child.id);
}

describeWithEachStore("assignments", (server) => {
  test("an assignment gives a therapist membership with contributor access in the link's areas", async () => {
    const { therapist, child } = await createAssignedFamily(server, { areaScope: ["motor"] });

    expect(await findMembership(therapist, child.id)).toMatchObject({
      role: "therapist",
      access: "contributor",
      areaScope: ["motor"],
    });
  });

  test("an unlinked child and an unknown child get the same 403", async () => {
    const { child } = await createFamily(server);
    const clinic = await createClinic(server);

    const { body } = await requestAssignment({ ...clinic, child }).expect(403);

    await requestAssignment({ ...clinic, child: { id: randomUUID() } }).expect(403, body);
  });

  test("someone who is not on the roster cannot be assigned", async () => {
    const family = await createAssignedFamily(server);
    const { therapist } = await createClinic(server);

    await requestAssignment({ ...family, therapist }).expect(403);
  });

  test("an admin can be assigned as a therapist", async () => {
    const { admin, org, child } = await createAssignedFamily(server);

    await assignTherapist(admin, org.id, admin.id, child.id);

    expect(await findMembership(admin, child.id)).toMatchObject({ role: "therapist", access: "contributor" });
  });

  test("the owner gets one mail per assignment, and it does not name the child", async () => {
    const family = await createAssignedFamily(server);
    await requestAssignment(family).expect(201);

    const mails = (await server.readMail(family.owner.email)).filter(({ subject }) =>
      subject.includes("assigned"),
    );

    expect(mails).toMatchObject([
      { text: expect.stringContaining("Test Clinic has assigned Test Therapist") },
    ]);
    expect(JSON.stringify(mails)).not.toContain(family.child.firstName);
  });

  test("every change is in the access history", async () => {
    const { owner, org, child } = await createAssignedFamily(server);
    await owner.patch(`/children/${child.id}/org-links/${org.id}`, { areaScope: ["motor"] }).expect(200);
    await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);

    const events = (await server.readTables()).accessEvents.filter(({ orgId }) => orgId === org.id);

    expect(events.sort((a, b) => a.id - b.id).map(({ type }) => type)).toEqual([
      "org-linked",
      "therapist-assigned",
      "org-linked",
      "member-changed",
      "therapist-unassigned",
      "org-unlinked",
    ]);
  });

  test("unassigning ends the membership", async () => {
    const { admin, org, therapist, child } = await createAssignedFamily(server);

    await unassignTherapist(admin, org.id, therapist.id, child.id);

    await therapist.get(`/children/${child.id}`).expect(403);
  });

  test("unlinking ends the membership, and linking again does not restore it", async () => {
    const { owner, org, therapist, child } = await createAssignedFamily(server);

    await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
    await linkOrg(owner, child.id, org);

    await therapist.get(`/children/${child.id}`).expect(403);
  });

  test("a change of the link's areas reaches the assigned therapist", async () => {
    const { owner, org, therapist, child } = await createAssignedFamily(server, { areaScope: ["motor"] });

    await owner.patch(`/children/${child.id}/org-links/${org.id}`, { areaScope: ["sensory"] }).expect(200);

    expect((await findMembership(therapist, child.id)).areaScope).toEqual(["sensory"]);
  });

  describe("two organisations that assign the same therapist", () => {
    test("give the areas of both links", async () => {
      const family = await createAssignedFamily(server, { areaScope: ["motor"] });

      await assignThroughNewClinic(server, family, ["sensory"]);

      const { areaScope } = await findMembership(family.therapist, family.child.id);
      expect(areaScope.sort()).toEqual(["motor", "sensory"]);
    });

    test("each end only what they gave", async () => {
      const { admin, org, owner, therapist, child } = await createAssignedFamily(server);
      await assignThroughNewClinic(server, { owner, child, therapist }, ["sensory"]);

      await unassignTherapist(admin, org.id, therapist.id, child.id);

      expect((await findMembership(therapist, child.id)).areaScope).toEqual(["sensory"]);
    });
  });

  describe("a membership that the owner made", () => {
    const GRANT = { access: "viewer", areaScope: ["motor"] };

    async function assignDirectMember() {
      const { owner, child } = await createFamily(server);
      const therapist = await addMember(server, owner, child.id, GRANT);
      return { child, therapist, ...(await assignThroughNewClinic(server, { owner, child, therapist }, [])) };
    }

    test("is not widened by an assignment", async () => {
      const { therapist, child } = await assignDirectMember();

      expect(await findMembership(therapist, child.id)).toMatchObject(GRANT);
    });

    test("is not removed with the assignment", async () => {
      const { admin, org, therapist, child } = await assignDirectMember();

      await unassignTherapist(admin, org.id, therapist.id, child.id);

      expect(await findMembership(therapist, child.id)).toMatchObject(GRANT);
    });
  });

  describe("reassignment", () => {
    test("gives no more than contributor access", async () => {
      const family = await createAssignedFamily(server);
      await family.owner.patch(await buildMemberPath(family), { access: "full" }).expect(200);

      expect((await reassignTherapist(family)).access).toBe("contributor");
    });

    test("keeps the owner's narrowing", async () => {
      const family = await createAssignedFamily(server);
      const narrowing = { access: "viewer", areaScope: ["motor"] };
      await family.owner.patch(await buildMemberPath(family), narrowing).expect(200);

      expect(await reassignTherapist(family)).toMatchObject(narrowing);
    });

    test("is refused when the link and the owner's narrowing share no area", async () => {
      const family = await createAssignedFamily(server);
      const { owner, org, therapist, child } = family;
      await owner.patch(await buildMemberPath(family), { areaScope: ["motor"] }).expect(200);
      await owner.patch(`/children/${child.id}/org-links/${org.id}`, { areaScope: ["sensory"] }).expect(200);

      await requestAssignment(family).expect(403);

      await therapist.get(`/children/${child.id}`).expect(403);
    });

    test("of a therapist whom the owner removed is refused until the owner allows it", async () => {
      const family = await createAssignedFamily(server);
      const memberPath = await buildMemberPath(family);
      await family.owner.delete(memberPath).expect(204);
      await requestAssignment(family).expect(403);

      await family.owner.post(`${memberPath}/allow-reassignment`).expect(204);

      await requestAssignment(family).expect(201);
    });
  });
});
