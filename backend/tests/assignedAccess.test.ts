import { DAY_MS, LIMITS } from "@inchstones/core";
import { addMember, createFamily, readSuccessBody } from "../../test/support/api";
import { createQrInvite } from "../../test/support/invites";
import {
  assignTherapist,
  buildMemberPath,
  createAssignedFamily,
  createClinic,
  createOrg,
  findMembership,
  joinRoster,
  linkOrg,
  requestAssignment,
  unassignTherapist,
} from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

async function readLinkedChild({ admin, org }) {
  return (await readSuccessBody(admin.get(`/orgs/${org.id}/children`))).children[0];
}

async function listBlockedMembers({ owner, child }) {
  return (await readSuccessBody(owner.get(`/children/${child.id}/members`))).removedTherapists;
}

describeWithEachStore("assigned access", (server) => {
  /** A linked family that has itself invited someone on the clinic's roster. */
  async function createInvitedTherapist(grant = {}) {
    const { owner, child } = await createFamily(server);
    const { admin, org } = await createClinic(server);
    const therapist = await addMember(server, owner, child.id, grant);
    await joinRoster(server, admin, org.id, therapist);
    await linkOrg(owner, child.id, org);
    return { owner, child, admin, org, therapist };
  }

  test("a therapist's assignment periods include the one before a reassignment", async () => {
    const { admin, org, therapist, child } = await createAssignedFamily(server);
    await unassignTherapist(admin, org.id, therapist.id, child.id);
    server.clock.advanceTime(DAY_MS);
    await assignTherapist(admin, org.id, therapist.id, child.id);

    const [past, current] = (await therapist.get(`/children/${child.id}`)).body.child.assignmentPeriods;

    expect(Date.parse(current.from) - Date.parse(past.to)).toBeGreaterThanOrEqual(DAY_MS);
    expect(current).toMatchObject({ orgId: org.id, to: null });
  });

  test("leaving a circle can be repeated, and is recorded once", async () => {
    const family = await createAssignedFamily(server);
    const memberPath = await buildMemberPath(family);
    await family.therapist.delete(memberPath).expect(204);

    await family.therapist.delete(memberPath).expect(204);

    const { events } = await readSuccessBody(family.owner.get(`/children/${family.child.id}/access-log`));
    expect(events.filter(({ type }) => type === "member-left")).toHaveLength(1);
  });

  describe("what an admin sees", () => {
    test("an assigned viewer cannot log sessions", async () => {
      const family = await createInvitedTherapist({ access: "viewer" });

      await requestAssignment(family).expect(201);

      expect((await readLinkedChild(family)).accessExceptions).toEqual([
        { therapistId: family.therapist.id, canLogSessions: false, isInvitedByFamily: true },
      ]);
    });

    test("an unassigned therapist whom the family also invited keeps the child", async () => {
      const family = await createInvitedTherapist({ access: "contributor" });
      const { admin, org, therapist, child } = family;
      await requestAssignment(family).expect(201);

      await unassignTherapist(admin, org.id, therapist.id, child.id);

      expect(await readLinkedChild(family)).toMatchObject({
        therapistIds: [],
        accessExceptions: [{ therapistId: therapist.id, canLogSessions: true, isInvitedByFamily: true }],
      });
    });

    test("nothing of a member whom the organisation never assigned", async () => {
      expect(await readLinkedChild(await createInvitedTherapist())).not.toHaveProperty("accessExceptions");
    });

    test("nothing of a therapist whom the family invited after the assignment ended", async () => {
      const family = await createAssignedFamily(server);
      const { owner, admin, org, therapist, child } = family;
      await unassignTherapist(admin, org.id, therapist.id, child.id);
      server.clock.advanceTime(DAY_MS);

      const { code } = await createQrInvite(owner, child.id);
      await therapist.post("/invites/accept", { code }).expect(200);

      expect(await readLinkedChild(family)).not.toHaveProperty("accessExceptions");
    });
  });

  describe("the family's control", () => {
    async function createTherapistWithoutSharedArea() {
      const family = await createAssignedFamily(server);
      const { owner, child, org } = family;
      const memberPath = await buildMemberPath(family);
      await owner.patch(memberPath, { areaScope: ["motor"] }).expect(200);
      await owner.patch(`/children/${child.id}/org-links/${org.id}`, { areaScope: ["sensory"] }).expect(200);
      return { ...family, memberPath };
    }

    test("a removed caregiver on a linked roster is listed", async () => {
      const family = await createInvitedTherapist({ role: "caregiver" });

      await family.owner.delete(await buildMemberPath(family)).expect(204);

      expect(await listBlockedMembers(family)).toMatchObject([{ userId: family.therapist.id }]);
    });

    test("a therapist whose areas no longer meet the link's is listed with the link's areas", async () => {
      const family = await createTherapistWithoutSharedArea();

      expect(await listBlockedMembers(family)).toMatchObject([
        { userId: family.therapist.id, missingAreas: ["sensory"] },
      ]);
    });

    test("adding the link's areas lets that therapist be assigned", async () => {
      const family = await createTherapistWithoutSharedArea();

      await family.owner
        .post(`${family.memberPath}/allow-reassignment`, { addedAreas: ["sensory"] })
        .expect(204);

      await requestAssignment(family).expect(201);
      expect(await findMembership(family.therapist, family.child.id)).toMatchObject({
        areaScope: ["sensory"],
      });
    });

    test("allowing reassignment without addedAreas keeps the narrowing", async () => {
      const family = await createTherapistWithoutSharedArea();

      await family.owner.post(`${family.memberPath}/allow-reassignment`).expect(204);

      await requestAssignment(family).expect(403);
    });
  });

  describe("limits", () => {
    afterEach(() => jest.restoreAllMocks());

    async function linkSecondChild({ org }) {
      const { owner, child } = await createFamily(server);
      return owner.post(`/children/${child.id}/org-links`, { linkCode: org.linkCode, areaScope: [] });
    }

    async function linkSecondOrg({ owner, child }) {
      const { linkCode } = await createOrg(owner);
      return owner.post(`/children/${child.id}/org-links`, { linkCode, areaScope: [] });
    }

    async function assignSecondChild(family) {
      const { link } = (await linkSecondChild(family)).body;
      return requestAssignment({ ...family, child: { id: link.childId } });
    }

    test.each([
      ["childrenPerOrg", 1, linkSecondChild],
      ["linksPerChild", 1, linkSecondOrg],
      ["circlesPerAccount", 1, assignSecondChild],
      ["assignmentsPerOrg", 1, assignSecondChild],
      ["membersPerCircle", 2, (family) => requestAssignment({ ...family, therapist: family.admin })],
      ["orgsPerAccount", 1, ({ admin }) => admin.post("/orgs", { name: "Second", timeZone: "UTC" })],
    ])("one more than %s is refused", async (limitName, limit, sendRequest) => {
      jest.replaceProperty(LIMITS as Record<string, number>, limitName, limit);
      const family = await createAssignedFamily(server);

      const { status, body } = await sendRequest(family);

      expect([status, body.error.code]).toEqual([409, "limit-reached"]);
    });
  });
});
