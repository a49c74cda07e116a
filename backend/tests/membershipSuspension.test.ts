import { addMember, readSuccessBody } from "../../test/support/api";
import { buildMemberPath, createAssignedFamily, findMembership } from "../../test/support/orgs";
import { runInTransaction } from "../src/services/context";
import { resumeUserMemberships, suspendUserMemberships } from "../src/services/deletion/membershipSuspension";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("a suspended therapist", (server) => {
  async function createSuspendedTherapist() {
    const family = await createAssignedFamily(server);
    const { id } = family.therapist;
    const memberPath = await buildMemberPath(family);
    await runInTransaction(server.context, (transaction) => suspendUserMemberships(transaction, id));
    return {
      ...family,
      memberPath,
      linkPath: `/children/${family.child.id}/org-links/${family.org.id}`,
      resumeTherapist: () =>
        runInTransaction(server.context, (transaction) => resumeUserMemberships(transaction, id)),
    };
  }

  test("has no access", async () => {
    const { therapist, child } = await createSuspendedTherapist();

    await therapist.get(`/children/${child.id}`).expect(403);
    await therapist.get("/orgs").expect({ orgs: [] });
  });

  test("is listed as leaving to the owner and the admin", async () => {
    const { owner, admin, org, therapist, child } = await createSuspendedTherapist();

    for (const request of [owner.get(`/children/${child.id}/members`), admin.get(`/orgs/${org.id}/members`)])
      expect((await readSuccessBody(request)).leavingMembers).toMatchObject([{ userId: therapist.id }]);
  });

  test("is not listed to other members", async () => {
    const { owner, therapist, child } = await createSuspendedTherapist();
    const member = await addMember(server, owner, child.id);

    expect((await member.get(`/children/${child.id}/members`).expect(200)).text).not.toContain(therapist.id);
  });

  test("resumes with their circle and assignment", async () => {
    const { admin, org, therapist, child, resumeTherapist } = await createSuspendedTherapist();

    await resumeTherapist();

    await therapist.get(`/children/${child.id}`).expect(200);
    const { children } = await readSuccessBody(admin.get(`/orgs/${org.id}/children`));
    expect(children).toMatchObject([{ therapistIds: [therapist.id] }]);
  });

  test("resumes within a link that was narrowed in the meantime", async () => {
    const { owner, therapist, child, linkPath, resumeTherapist } = await createSuspendedTherapist();
    await owner.patch(linkPath, { areaScope: ["motor"] }).expect(200);

    await resumeTherapist();

    expect((await findMembership(therapist, child.id)).areaScope).toEqual(["motor"]);
  });

  test.each([
    ["a removal by the owner", ({ owner, memberPath }) => owner.delete(memberPath)],
    ["an unlink", ({ owner, linkPath }) => owner.delete(linkPath)],
    [
      "an unassignment",
      ({ admin, org, therapist, child }) =>
        admin.delete(`/orgs/${org.id}/assignments/${therapist.id}/${child.id}`),
    ],
    [
      "a removal from the roster",
      ({ admin, org, therapist }) => admin.delete(`/orgs/${org.id}/members/${therapist.id}`),
    ],
    ["the organisation's closure", ({ admin, org }) => admin.delete(`/orgs/${org.id}`)],
  ])("does not resume after %s", async (_title, sendRequest) => {
    const family = await createSuspendedTherapist();
    await sendRequest(family).expect(204);

    await family.resumeTherapist();

    await family.therapist.get(`/children/${family.child.id}`).expect(403);
  });
});
