import { readSuccessBody } from "../../test/support/api";
import {
  assignThroughNewClinic,
  createAssignedFamily,
  findMembership,
  requestAssignment,
} from "../../test/support/orgs";
import { revokeAssignments, settlePendingCircles } from "../src/services/circle/revocationService";
import { runInTransaction } from "../src/services/context";
import { closeLockedOrg } from "../src/services/orgs/orgService";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("a revocation whose circles are not settled yet", (server) => {
  function closeWithoutSettling({ admin, org }) {
    return runInTransaction(server.context, async (transaction) =>
      closeLockedOrg(transaction, (await transaction.store.orgs.lockOrg(org.id))!, admin.id),
    );
  }

  async function createFamilyOfClosedOrg() {
    const family = await createAssignedFamily(server);
    await closeWithoutSettling(family);
    return family;
  }

  test("has ended the therapist's access", async () => {
    const { therapist, child } = await createFamilyOfClosedOrg();

    await therapist.get(`/children/${child.id}`).expect(403);
  });

  test("leaves exactly the areas that another organisation gives", async () => {
    const family = await createAssignedFamily(server, { areaScope: ["motor"] });
    await assignThroughNewClinic(server, family, ["sensory"]);

    await closeWithoutSettling(family);

    expect((await findMembership(family.therapist, family.child.id)).areaScope).toEqual(["sensory"]);
  });

  test("has removed the link from the owner's list", async () => {
    const { owner, child } = await createFamilyOfClosedOrg();

    await owner.get(`/children/${child.id}/org-links`).expect({ links: [] });
  });

  test("has removed the therapist from the member list", async () => {
    const { owner, child } = await createFamilyOfClosedOrg();

    const { members } = await readSuccessBody(owner.get(`/children/${child.id}/members`));

    expect(members).toMatchObject([{ userId: owner.id }]);
  });

  test("does not end a new assignment", async () => {
    const family = await createAssignedFamily(server);
    const { admin, org, therapist, child } = family;
    await revokeAssignments(server.context, { orgId: org.id }, admin.id);

    await requestAssignment(family).expect(201);
    await settlePendingCircles(server.context);

    await therapist.get(`/children/${child.id}`).expect(200);
  });

  test("is recorded once in the access history by two runs of the job", async () => {
    const { owner, admin, child } = await createFamilyOfClosedOrg();

    await settlePendingCircles(server.context);
    await settlePendingCircles(server.context);

    const { events } = await readSuccessBody(owner.get(`/children/${child.id}/access-log`));
    expect(events.filter(({ actorId }) => actorId === admin.id).map(({ type }) => type)).toEqual([
      "org-unlinked",
      "therapist-unassigned",
      "therapist-assigned",
    ]);
  });
});
