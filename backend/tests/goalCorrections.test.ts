import { HOUR_MS, LIMITS } from "@inchstones/core";
import {
  addMember,
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  syncSession,
} from "../../test/support/api";
import { createCheckIn, createPractice } from "../../test/support/practices";
import { logGoalValue } from "../../test/support/progress";
import { createReview, saveComment } from "../../test/support/reviews";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("correcting goals", (server) => {
  async function readProgress(user, childId: string) {
    return (await user.get(`/children/${childId}/progress`).expect(200)).body;
  }

  test("a deleted goal leaves the list", async () => {
    const { owner, child, goal } = await createFamily(server);

    await owner.delete(`/goals/${goal.id}`).expect(204);

    expect((await owner.get(`/children/${child.id}/goals`)).body.goals).toEqual([]);
  });

  describe.each([
    ["moves", (user, goal) => user.patch(`/goals/${goal.id}`, { areaKey: "communication" }), 200],
    ["deletes", (user, goal) => user.delete(`/goals/${goal.id}`), 204],
  ])("who %s a goal with a member's practice", (_action, sendRequest, successStatus) => {
    let owner, child, goal, member, practice;

    beforeEach(async () => {
      ({ owner, child, goal } = await createFamily(server));
      member = await addMember(server, owner, child.id, { access: "full" });
      practice = await createPractice(member, child.id, goal.id);
    });

    async function createComment() {
      const review = await createReview(owner, child.id);
      const therapist = await addMember(server, owner, child.id, { role: "therapist" });
      await saveComment(therapist, review.id, { goalId: goal.id, body: "Not started" });
    }

    test("the owner may", async () => {
      await sendRequest(owner, goal).expect(successStatus);
    });

    test("that member may", async () => {
      await sendRequest(member, goal).expect(successStatus);
    });

    test.each([
      ["practice", () => createPractice(owner, child.id, goal.id)],
      ["check-in", () => createCheckIn(owner, practice.id)],
      ["review comment", createComment],
    ])("that member may not after another author's %s", async (_kind, createRecord) => {
      await createRecord();

      await sendRequest(member, goal).expect(403, /Only the circle owner/);
    });
  });

  test("the list marks a goal with another author's practice, except for the owner", async () => {
    const { owner, child, goal } = await createFamily(server);
    const member = await addMember(server, owner, child.id, { access: "full" });
    await createPractice(owner, child.id, goal.id);
    const readMark = async (user) =>
      (await user.get(`/children/${child.id}/goals`)).body.goals[0].hasOthersRecords;

    expect([await readMark(member), await readMark(owner)]).toEqual([true, undefined]);
  });

  test("a goal with an entry is not deleted", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50)] });

    await owner.delete(`/goals/${goal.id}`).expect(409);
  });

  test("of a deletion and a concurrent first entry, exactly one succeeds", async () => {
    const { owner, child } = await createFamily(server);
    for (let round = 0; round < 20; round++) {
      const goal = await createGoal(owner, child.id);

      const [deletion, sync] = await Promise.all([
        owner.delete(`/goals/${goal.id}`),
        syncSession(owner, buildSession(child.id, { entries: [buildEntry(goal.id, 50)] })),
      ]);

      expect([
        [204, "refused"],
        [409, "synced"],
      ]).toContainEqual([deletion.status, sync.status]);
    }
  });

  test("a repeated creation does not bring back a deleted goal", async () => {
    const { owner, child, goal } = await createFamily(server);
    await owner.delete(`/goals/${goal.id}`).expect(204);

    await expect(createGoal(owner, child.id, { id: goal.id })).rejects.toThrow("returned 409");

    await owner.get(`/goals/${goal.id}`).expect(403);
  });

  test("a repeated creation keeps another member's edits, and still corrects another field", async () => {
    const { owner, child, goal } = await createFamily(server);
    const member = await addMember(server, owner, child.id, { access: "full" });
    const changes = { description: "On the floor", target: 90 };
    await member.patch(`/goals/${goal.id}`, changes).expect(200);

    const repeated = await createGoal(owner, child.id, { id: goal.id, title: "Corrected" });

    expect(repeated).toMatchObject({ ...changes, title: "Corrected" });
  });

  test("a repeated status change is recorded once", async () => {
    const { owner, goal } = await createFamily(server);
    const changes = { status: "achieved", expected: { status: "active" } };
    await owner.patch(`/goals/${goal.id}`, changes).expect(200);

    const { body } = await owner.patch(`/goals/${goal.id}`, changes).expect(200);

    expect(body.goal.statusHistory).toEqual([{ status: "achieved", changedAt: body.goal.achievedAt }]);
  });

  test("a goal that is archived after being achieved still counts as achieved", async () => {
    const { owner, child, goal } = await createFamily(server);

    for (const status of ["achieved", "archived"])
      await owner.patch(`/goals/${goal.id}`, { status }).expect(200);

    expect((await readProgress(owner, child.id)).areas).toMatchObject([{ active: 0, achieved: 1 }]);
  });

  test.each([
    [{ baseline: 0, target: 0 }, 0],
    [{ baseline: 2, target: 2, staysAtOrBelow: true }, 0],
    [{ baseline: 2, target: 2 }, 100],
  ])("a count of 7 on the goal %j is %i percent of target", async (scale, latestPercent) => {
    const { owner, child } = await createFamily(server);
    const goal = await createGoal(owner, child.id, { measureType: "count", ...scale });

    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 7)] });

    const { goals } = await readProgress(owner, child.id);
    expect(goals).toContainEqual(expect.objectContaining({ goalId: goal.id, latestPercent }));
  });

  test("a percent goal cannot stay at or below its target", async () => {
    const { owner, goal } = await createFamily(server);

    await owner.patch(`/goals/${goal.id}`, { target: goal.baseline, staysAtOrBelow: true }).expect(400);
  });

  test("an entry that is dated ahead is not the latest until its time comes", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 50, new Date().toISOString());
    await logGoalValue(owner, goal, 80, new Date(Date.now() + HOUR_MS).toISOString());
    const readLatest = async () => [
      (await owner.get(`/goals/${goal.id}`)).body.goal.latestEntry.value,
      (await readProgress(owner, child.id)).goals[0].latestPercent,
    ];

    expect(await readLatest()).toEqual([50, 50]);
    server.clock.advanceTime(HOUR_MS);
    expect(await readLatest()).toEqual([80, 100]);
  });

  test("concurrent creations do not pass the limit on goals", async () => {
    const { owner, child } = await createFamily(server);
    const limit = jest.replaceProperty(LIMITS, "goalsPerChild", 3);

    const results = await Promise.allSettled([1, 2, 3, 4].map(() => createGoal(owner, child.id)));
    limit.restore();

    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(2);
  });

  test("a goal at the limit on changes refuses a new status, and accepts new text", async () => {
    const { owner, goal } = await createFamily(server);
    const { goals } = server.context.store;
    const statusHistory = Array(LIMITS.changesPerGoal).fill({ status: "active", changedAt: goal.createdAt });
    await goals.saveGoal({ ...(await goals.findGoal(goal.id)), statusHistory });

    await owner.patch(`/goals/${goal.id}`, { status: "achieved" }).expect(409);
    await owner.patch(`/goals/${goal.id}`, { title: "Corrected" }).expect(200);
  });
});
