import { randomUUID } from "node:crypto";
import { createGoal } from "../../../../test/support/api";
import { MEMBERS, OWNER, targetChild, type AccessCase } from "./accessCase";

const GOAL_FIELDS = { title: "Wave goodbye", measureType: "count", baseline: 0, target: 5 };

export const GOAL_CASES: AccessCase[] = [
  { endpoint: "listGoals", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "createGoal",
    variant: "in scope",
    allowed: ["owner", "full", "scoped"],
    changes: "goals",
    buildCall: targetChild({ ...GOAL_FIELDS, areaKey: "communication" }),
  },
  {
    endpoint: "createGoal",
    variant: "out of scope",
    allowed: ["owner", "full"],
    changes: "goals",
    buildCall: targetChild({ ...GOAL_FIELDS, areaKey: "motor" }),
  },
  {
    endpoint: "getGoal",
    allowed: ["owner", "full", "contributor", "viewer"],
    buildCall: ({ goal }) => ({ params: { id: goal.id } }),
  },
  {
    endpoint: "updateGoal",
    allowed: ["owner", "full"],
    changes: "goals",
    buildCall: ({ goal }) => ({ params: { id: goal.id }, body: { title: randomUUID() } }),
  },
  {
    endpoint: "updateGoal",
    variant: "moving a goal with entries",
    allowed: OWNER,
    changes: "goals",
    altersScenario: true,
    buildCall: ({ goal }) => ({ params: { id: goal.id }, body: { areaKey: "communication" } }),
  },
  {
    endpoint: "deleteGoal",
    allowed: ["owner", "full"],
    changes: "goals",
    buildCall: async ({ users, child }) => ({ params: { id: (await createGoal(users.owner, child.id)).id } }),
  },
  {
    endpoint: "deleteGoal",
    variant: "repeated",
    allowed: ["owner", "full"],
    async buildCall({ users, child }) {
      const { id } = await createGoal(users.owner, child.id);
      await users.owner.delete(`/goals/${id}`).expect(204);
      return { params: { id } };
    },
  },
  { endpoint: "getProgress", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "getReview",
    allowed: MEMBERS,
    buildCall: targetChild({ from: "2020-01-01", to: "2199-01-01" }),
  },
];
