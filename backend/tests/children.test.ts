import { LIMITS } from "@inchstones/core";
import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  signUp,
} from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("children", (server) => {
  test("the creator becomes the owner", async () => {
    const owner = await signUp(server);

    const child = await createChild(owner);

    expect(child).toMatchObject({
      ownerId: owner.id,
      lastSessionAt: null,
      membership: { role: "owner", access: "full", areaScope: [] },
    });
  });

  test("the date of birth does not shift with the time zone", async () => {
    const owner = await signUp(server);
    const child = await createChild(owner, { dob: "2021-03-01", timeZone: "Pacific/Kiritimati" });

    const { body } = await owner.patch(`/children/${child.id}`, { timeZone: "Pacific/Pago_Pago" });

    expect(body.child.dob).toBe("2021-03-01");
  });

  test("a future date of birth is refused", async () => {
    const owner = await signUp(server);

    const { body } = await owner
      .post("/children", { firstName: "Robin", timeZone: "UTC", dob: "2190-01-01" })
      .expect(400);

    expect(body.error.details).toMatchObject([{ field: "dob" }]);
  });

  test("a deleted child is hidden from every member", async () => {
    const { owner, child, goal } = await createFamily(server);
    const member = await addMember(server, owner, child.id);

    await owner.delete(`/children/${child.id}`).expect(204);

    expect((await member.get("/children")).body.children).toEqual([]);
    await owner.get(`/goals/${goal.id}`).expect(403);
  });

  test("the last session date comes from the member's own view", async () => {
    const { owner, child, goal } = await createFamily(server);
    const hiddenGoal = await createGoal(owner, child.id, { areaKey: "sensory" });
    const member = await addMember(server, owner, child.id, { areaScope: ["motor"] });
    const visible = await logSession(owner, child.id, {
      startedAt: "2025-03-01T10:00:00Z",
      entries: [buildEntry(goal.id, 30)],
    });
    const hidden = await logSession(owner, child.id, {
      startedAt: "2025-03-02T10:00:00Z",
      entries: [buildEntry(hiddenGoal.id, 30)],
    });

    expect((await member.get("/children")).body.children[0].lastSessionAt).toBe(visible.startedAt);
    expect((await owner.get("/children")).body.children[0].lastSessionAt).toBe(hidden.startedAt);
  });

  test("a repeated creation keeps a later edit, and still corrects another field", async () => {
    const owner = await signUp(server);
    const { id } = await createChild(owner);
    await owner.patch(`/children/${id}`, { notes: "Allergy: peanuts" }).expect(200);

    const child = await createChild(owner, { id, firstName: "Robyn" });

    expect(child).toMatchObject({ firstName: "Robyn", notes: "Allergy: peanuts" });
  });

  test.each(["childrenPerOwner", "circlesPerAccount"])(
    "at the limit %s, a creation can be repeated but no child added",
    async (limitName) => {
      const owner = await signUp(server);
      const { id } = await createChild(owner);
      const limit = jest.replaceProperty(LIMITS, limitName, 1);

      const repetition = await owner.post("/children", { id, firstName: "Robin", timeZone: "UTC" });
      const addition = await owner.post("/children", { firstName: "Alex", timeZone: "UTC" });
      limit.restore();

      expect([repetition.status, addition.body.error.code]).toEqual([201, "limit-reached"]);
    },
  );
});
