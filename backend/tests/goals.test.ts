import { createFamily, createGoal } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("goals", (server) => {
  test("a new goal is listed for its child", async () => {
    const { owner, child, goal } = await createFamily(server);

    const { body } = await owner.get(`/children/${child.id}/goals`).expect(200);

    expect(body.goals).toEqual([goal]);
  });

  test("a baseline typed with a decimal comma is stored as a number", async () => {
    const { owner, child } = await createFamily(server);

    const goal = await createGoal(owner, child.id, { baseline: " 62,5 % " });

    expect(goal.baseline).toBe(62.5);
  });
});
