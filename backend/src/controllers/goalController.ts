import type { goalEndpoints } from "@inchstones/core";
import * as goalService from "../services/goals/goalService";
import type { Controller } from "./types";

export const goalController: Controller<typeof goalEndpoints> = {
  listGoals: async (context, { caller, params, query }) => ({
    goals: await goalService.listGoals(context, caller, params.id, query.status),
  }),

  createGoal: async (context, { caller, params, body }) => ({
    goal: await goalService.createGoal(context, caller, params.id, body),
  }),

  getGoal: async (context, { caller, params }) => ({
    goal: await goalService.getGoal(context, caller, params.id),
  }),

  updateGoal: async (context, { caller, params, body }) => ({
    goal: await goalService.updateGoal(context, caller, params.id, body),
  }),

  deleteGoal: (context, { caller, params }) => goalService.deleteGoal(context, caller, params.id),
};
