import { randomUUID } from "node:crypto";
import {
  canChangeGoalArea,
  canManageGoalsInArea,
  goalScaleSchema,
  isAreaInScope,
  type Goal,
  type GoalChanges,
  type GoalStatus,
  type Membership,
  type NewGoal,
  type Permission,
} from "@inchstones/core";
import type { GoalUsage } from "../models/goalModel";
import type { GoalRecord } from "../models/tables/goals";
import { authorize, createForbiddenError, type Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { createFieldError, parseInput } from "./serviceError";

function serializeGoal(goal: GoalRecord, usage?: GoalUsage): Goal {
  return {
    ...goal,
    achievedAt: goal.achievedAt?.toISOString() ?? null,
    createdAt: goal.createdAt.toISOString(),
    updatedAt: goal.updatedAt.toISOString(),
    hasEntries: usage?.hasEntries ?? false,
    latestEntry: usage?.latestEntry ?? null,
  };
}

/** The goals of `membership`'s child that are within its areas. */
export async function listGoalsInScope(
  { store }: ServiceContext,
  membership: Membership,
): Promise<GoalRecord[]> {
  const goals = await store.goals.listGoals(membership.childId);
  return goals.filter((goal) => isAreaInScope(membership, goal.areaKey));
}

export async function listGoals(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  status?: GoalStatus,
): Promise<Goal[]> {
  const goalsInScope = await listGoalsInScope(context, authorize(context, caller, childId, "read"));
  const goals = goalsInScope.filter((goal) => !status || goal.status === status);
  const usages = await context.store.goals.listGoalUsage(goals.map((goal) => goal.id));
  const usagesByGoalId = new Map(usages.map((usage) => [usage.goalId, usage]));
  return goals.map((goal) => serializeGoal(goal, usagesByGoalId.get(goal.id)));
}

async function authorizeGoal(
  context: ServiceContext,
  caller: Caller,
  goalId: string,
  permission: Permission,
): Promise<{ goal: GoalRecord; membership: Membership }> {
  const goal = await context.store.goals.findGoal(goalId);
  if (!goal) throw createForbiddenError();
  const membership = authorize(context, caller, goal.childId, permission);
  if (!isAreaInScope(membership, goal.areaKey)) throw createForbiddenError();
  return { goal, membership };
}

export async function getGoal(context: ServiceContext, caller: Caller, goalId: string): Promise<Goal> {
  const { goal } = await authorizeGoal(context, caller, goalId, "read");
  const [usage] = await context.store.goals.listGoalUsage([goalId]);
  return serializeGoal(goal, usage);
}

async function validateGoalArea(
  { store }: ServiceContext,
  membership: Membership,
  areaKey: string,
): Promise<void> {
  if (!canManageGoalsInArea(membership, areaKey)) throw createForbiddenError();
  const areas = await store.careAreas.listCareAreas();
  if (!areas.some((area) => area.key === areaKey && area.active))
    throw createFieldError("areaKey", "Choose a care area from the list.");
}

/** A retry with the same `id` updates the goal, because the form may have been edited in between. */
export async function createGoal(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { id = randomUUID(), ...fields }: NewGoal & { id?: string },
): Promise<Goal> {
  await validateGoalArea(context, authorize(context, caller, childId, "manageGoals"), fields.areaKey);
  const now = context.clock.now();
  const goal: GoalRecord = {
    ...fields,
    id,
    childId,
    status: "active",
    achievedAt: null,
    history: [],
    createdBy: caller.userId,
    createdAt: now,
    updatedAt: now,
  };
  if (await context.store.goals.insertGoal(goal)) return serializeGoal(goal);

  const stored = await context.store.goals.findGoal(id);
  if (stored?.childId !== childId || stored.createdBy !== caller.userId) throw createForbiddenError();
  return updateGoal(context, caller, id, fields);
}

function applyGoalChanges(stored: GoalRecord, changes: GoalChanges, now: Date): GoalRecord {
  const goal: GoalRecord = { ...stored, ...changes, updatedAt: now };
  const { baseline, target } = parseInput(goalScaleSchema, goal);

  if (goal.measureType !== stored.measureType) {
    // Earlier baselines and targets are on another scale.
    goal.history = [];
  } else if (baseline !== stored.baseline || target !== stored.target) {
    const change = {
      changedAt: now.toISOString(),
      previousBaseline: stored.baseline,
      previousTarget: stored.target,
      baseline,
      target,
    };
    goal.history = [...stored.history, change];
  }

  // Archiving keeps `achievedAt`, so an achieved goal stays in reviews of that period.
  if (goal.status === "achieved") goal.achievedAt ??= now;
  if (goal.status === "active") goal.achievedAt = null;
  return goal;
}

export async function updateGoal(
  context: ServiceContext,
  caller: Caller,
  goalId: string,
  input: GoalChanges,
): Promise<Goal> {
  const { membership } = await authorizeGoal(context, caller, goalId, "manageGoals");
  return runInTransaction(context, async (transaction) => {
    const stored = await transaction.store.goals.lockGoal(goalId);
    const [usage] = await transaction.store.goals.listGoalUsage([goalId]);
    if (!stored || !usage || !canManageGoalsInArea(membership, stored.areaKey)) throw createForbiddenError();
    const changes = extractCheckedChanges(stored, input);

    if (usage.hasEntries && changes.measureType && changes.measureType !== stored.measureType) {
      throw createFieldError(
        "measureType",
        "This goal has entries, so how it is measured can't change. Add a new goal instead.",
        "conflict",
      );
    }
    if (changes.areaKey && changes.areaKey !== stored.areaKey) {
      if (!canChangeGoalArea(membership, usage)) {
        throw createFieldError(
          "areaKey",
          "Only the circle owner can move a goal that has entries.",
          "forbidden",
        );
      }
      await validateGoalArea(transaction, membership, changes.areaKey);
    }

    const goal = applyGoalChanges(stored, changes, context.clock.now());
    await transaction.store.goals.saveGoal(goal);
    return serializeGoal(goal, usage);
  });
}
