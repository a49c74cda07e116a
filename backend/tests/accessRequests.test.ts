import { DAY_MS } from "@inchstones/core";
import { requestGoalAccess } from "../../test/support/accessRequests";
import { addMember, createFamily } from "../../test/support/api";
import { createAssignedFamily } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("a request to manage goals", (server) => {
  async function createRequest() {
    const { owner, child } = await createFamily(server);
    const therapist = await addMember(server, owner, child.id, { areaScope: ["motor"] });
    const { id } = await requestGoalAccess(therapist, child.id);
    return {
      owner,
      child,
      therapist,
      requestPath: `/access-requests/${id}`,
      memberPath: `/children/${child.id}/members/${therapist.membershipId}`,
    };
  }

  async function listWaitingItems(owner) {
    return (await owner.get("/activity")).body.items.filter(({ awaitsAnswer }) => awaitsAnswer);
  }

  test.each([
    [true, "full"],
    [false, "contributor"],
  ])("the answer %s leaves the therapist with %s access to the same areas", async (isGranted, access) => {
    const { owner, child, therapist, requestPath } = await createRequest();
    await owner.post(`${requestPath}/answer`, { isGranted }).expect(204);

    expect((await therapist.get(`/children/${child.id}`)).body.child.membership).toMatchObject({
      access,
      areaScope: ["motor"],
    });
  });

  test("stays in the owner's news after it is read, however old", async () => {
    const { owner, child } = await createRequest();
    server.clock.advanceTime(20 * DAY_MS);
    await owner.post(`/children/${child.id}/seen`, {}).expect(204);
    server.clock.advanceTime(20 * DAY_MS);

    expect(await listWaitingItems(owner)).toMatchObject([{ kind: "access-request", isUnread: false }]);
  });

  test.each([
    ["it is declined", ({ owner, requestPath }) => owner.post(`${requestPath}/answer`, { isGranted: false })],
    ["it is withdrawn", ({ therapist, requestPath }) => therapist.delete(requestPath)],
    ["its author is removed", ({ owner, memberPath }) => owner.delete(memberPath)],
    ["its author becomes a viewer", ({ owner, memberPath }) => owner.patch(memberPath, { access: "viewer" })],
  ])("can no longer be seen or granted once %s", async (_label, applyChange) => {
    const request = await createRequest();
    await applyChange(request);

    expect(await listWaitingItems(request.owner)).toEqual([]);
    await request.owner.post(`${request.requestPath}/answer`, { isGranted: true }).expect(409);
  });

  test("leaves the news when the clinic unassigns its author", async () => {
    const { owner, child, org, admin, therapist } = await createAssignedFamily(server);
    await requestGoalAccess(therapist, child.id);
    await admin.delete(`/orgs/${org.id}/assignments/${therapist.id}/${child.id}`).expect(204);

    expect(await listWaitingItems(owner)).toEqual([]);
  });

  test("is not open to a caregiver", async () => {
    const { owner, child } = await createFamily(server);
    const caregiver = await addMember(server, owner, child.id, { role: "caregiver" });

    expect((await caregiver.post(`/children/${child.id}/access-requests`)).status).toBe(403);
  });
});
