import { addMember, buildEntry, createFamily, createGoal, logSession } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("goals", (server) => {
  async function createFamilyWithEntry() {
    const family = await createFamily(server);
    await logSession(family.owner, family.child.id, { entries: [buildEntry(family.goal.id, 50)] });
    return family;
  }

  test("a new goal is listed for its child", async () => {
    const { owner, child, goal } = await createFamily(server);

    const { body } = await owner.get(`/children/${child.id}/goals`).expect(200);

    expect(body.goals).toEqual([goal]);
  });

  test("the list is filtered by status", async () => {
    const { owner, child, goal } = await createFamily(server);
    await createGoal(owner, child.id);
    await owner.patch(`/goals/${goal.id}`, { status: "archived" });

    const { body } = await owner.get(`/children/${child.id}/goals?status=archived`);

    expect(body.goals).toMatchObject([{ id: goal.id }]);
  });

  test("a baseline typed with a decimal comma is stored as a number", async () => {
    const { owner, child } = await createFamily(server);

    const goal = await createGoal(owner, child.id, { baseline: " 62,5 % " });

    expect(goal.baseline).toBe(62.5);
  });

  test("a count's baseline can be a mean", async () => {
    const { owner, child } = await createFamily(server);

    const goal = await createGoal(owner, child.id, { measureType: "count", baseline: 67 / 6, target: 0 });

    expect(goal.baseline).toBe(67 / 6);
  });

  test.each([
    [{ title: "Hi" }, "Title needs at least 3 characters."],
    [{ title: "x".repeat(121) }, "Title can be up to 120 characters."],
    [{ target: 101 }, "Target must be a percent from 0 to 100."],
    [{ measureType: "rating" }, "Baseline must be a whole number from 1 to 5."],
    [{ areaKey: "music" }, "Choose a care area from the list."],
  ])("the change %j is refused", async (changes, message) => {
    const { owner, goal } = await createFamily(server);

    const { body } = await owner.patch(`/goals/${goal.id}`, changes).expect(400);

    expect(body.error.message).toBe(message);
  });

  test("a partial update keeps the other fields", async () => {
    const { owner, child } = await createFamily(server);
    const fields = {
      description: "With both hands",
      targetDate: "2031-03-01",
      measureType: "count",
      unit: "blocks",
    };
    const goal = await createGoal(owner, child.id, fields);

    await owner.patch(`/goals/${goal.id}`, { title: "Stack blocks" });

    expect((await owner.get(`/goals/${goal.id}`)).body.goal).toMatchObject(fields);
  });

  test("a changed target is kept in the history", async () => {
    const { owner, goal } = await createFamily(server);

    const { body } = await owner.patch(`/goals/${goal.id}`, { target: 90 });

    expect(body.goal.history).toMatchObject([
      { previousBaseline: 20, previousTarget: 80, baseline: 20, target: 90 },
    ]);
  });

  test("the measure type is fixed once the goal has entries", async () => {
    const { owner, goal } = await createFamilyWithEntry();

    await owner.patch(`/goals/${goal.id}`, { measureType: "count" }).expect(409);
  });

  test("a full member cannot move a goal that has entries", async () => {
    const { owner, child, goal } = await createFamilyWithEntry();
    const member = await addMember(server, owner, child.id, { access: "full" });

    await member.patch(`/goals/${goal.id}`, { areaKey: "sensory" }).expect(403);
  });

  test("the owner can move a goal that has entries", async () => {
    const { owner, goal } = await createFamilyWithEntry();

    const { body } = await owner.patch(`/goals/${goal.id}`, { areaKey: "sensory" });

    expect(body.goal.areaKey).toBe("sensory");
  });

  test("a scoped member cannot move a goal out of their areas", async () => {
    const { owner, child, goal } = await createFamily(server);
    const member = await addMember(server, owner, child.id, { access: "full", areaScope: ["motor"] });

    await member.patch(`/goals/${goal.id}`, { areaKey: "sensory" }).expect(403);
  });

  test("reaching the target does not achieve the goal", async () => {
    const { owner, child, goal } = await createFamily(server);

    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 80)] });

    expect((await owner.get(`/goals/${goal.id}`)).body.goal).toMatchObject({
      status: "active",
      latestEntry: { value: 80 },
    });
  });

  test("an achieved goal can be made active again", async () => {
    const { owner, goal } = await createFamily(server);
    await owner.patch(`/goals/${goal.id}`, { status: "achieved" });

    const { body } = await owner.patch(`/goals/${goal.id}`, { status: "active" });

    expect(body.goal).toMatchObject({ status: "active", achievedAt: null });
  });
});
