import { randomUUID } from "node:crypto";
import {
  canChangeGoalArea,
  canManageGoalsInArea,
  findPairedGoal,
  getEntryScale,
  getFutureThreshold,
  hasPermission,
  isAreaInScope,
  resolveStaysAtOrBelow,
  type Goal,
  type GoalChanges,
  type GoalCreation,
  type GoalStatus,
  type Membership,
  type Permission,
} from "@inchstones/core";
import type { CallerMembership } from "../../models/authTokenModel";
import type { GoalUsage } from "../../models/goalModel";
import type { GoalRecord } from "../../models/tables/goals";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { requireBelowLimit } from "../growthLimits";
import { mergeEditedFields } from "../repeatedCreation";
import { createFieldError, ServiceError } from "../serviceError";
import { applyGoalChanges, requireSameEntryScale, selectRepeatedFields } from "./goalChanges";
import { convertLatestEntries, serializeGoal } from "./goalSerializer";

function listGoalUsage({ store, clock }: ServiceContext, goalIds: string[]): Promise<GoalUsage[]> {
  return store.goals.listGoalUsage(goalIds, getFutureThreshold(clock.now()));
}

/** The goals of `membership`'s child that are within its areas. */
export async function listGoalsInScope(
  { store }: ServiceContext,
  membership: Membership,
): Promise<GoalRecord[]> {
  const goals = await store.goals.listGoals(membership.childId);
  return goals.filter((goal) => isAreaInScope(membership, goal.areaKey));
}

/** Moving a goal changes who reads its records, and deleting it erases them. Only the owner does so to others'. */
async function listOwnerOnlyGoalIds(
  { store }: ServiceContext,
  membership: Membership,
  goalIds: string[],
): Promise<string[]> {
  const isRestricted = hasPermission(membership, "manageGoals") && !hasPermission(membership, "manageCircle");
  return isRestricted && goalIds.length > 0
    ? store.goals.listGoalIdsWithOthersRecords(membership, goalIds)
    : [];
}

export async function listGoals(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  status?: GoalStatus,
): Promise<Goal[]> {
  const membership = authorize(context, caller, childId, "read");
  const goalsInScope = await listGoalsInScope(context, membership);
  const goals = goalsInScope.filter((goal) => !status || goal.status === status);
  const usages = await listGoalUsage(
    context,
    goals.map((goal) => goal.id),
  );
  const usagesByGoalId = new Map(usages.map((usage) => [usage.goalId, usage]));
  const unusedGoalIds = usages.filter(({ hasEntries }) => !hasEntries).map(({ goalId }) => goalId);
  const ownerOnlyIds = await listOwnerOnlyGoalIds(context, membership, unusedGoalIds);
  const serializedGoals = goals.map((goal) => ({
    ...serializeGoal(goal, usagesByGoalId.get(goal.id)),
    ...(ownerOnlyIds.includes(goal.id) && { hasOthersRecords: true }),
  }));
  return convertLatestEntries(context, membership, serializedGoals);
}

function authorizeGoalArea(
  context: ServiceContext,
  caller: Caller,
  { childId, areaKey }: Pick<GoalRecord, "childId" | "areaKey">,
  permission: Permission,
): CallerMembership {
  const membership = authorize(context, caller, childId, permission);
  if (!isAreaInScope(membership, areaKey)) throw createForbiddenError();
  return membership;
}

async function authorizeGoal(
  context: ServiceContext,
  caller: Caller,
  goalId: string,
  permission: Permission,
): Promise<{ goal: GoalRecord; membership: CallerMembership }> {
  const goal = await context.store.goals.findGoal(goalId);
  if (!goal) throw createForbiddenError();
  return { goal, membership: authorizeGoalArea(context, caller, goal, permission) };
}

export async function getGoal(context: ServiceContext, caller: Caller, goalId: string): Promise<Goal> {
  const { goal, membership } = await authorizeGoal(context, caller, goalId, "read");
  const [usage] = await listGoalUsage(context, [goalId]);
  return (await convertLatestEntries(context, membership, [serializeGoal(goal, usage)]))[0]!;
}

async function validateGoalArea(
  { store }: ServiceContext,
  membership: Membership,
  areaKey: string,
): Promise<void> {
  if (!canManageGoalsInArea(membership, areaKey)) throw createForbiddenError();
  const areas = await store.careAreas.listCareAreas();
  if (!areas.some((area) => area.key === areaKey && area.active))
    throw createFieldError("areaKey", "errors.unknownArea");
}

async function validatePreviousGoal(
  { store }: ServiceContext,
  membership: Membership,
  goalId: string,
): Promise<void> {
  const goal = await store.goals.findGoal(goalId);
  const isVisible = goal?.childId === membership.childId && isAreaInScope(membership, goal.areaKey);
  // The lock waits for a concurrent deletion, and blocks a later one.
  if (!isVisible || !(await store.goals.lockGoal(goalId)))
    throw createFieldError("previousGoalId", "validation.previousGoal");
}

async function validatePairedGoal({ store }: ServiceContext, goal: GoalRecord): Promise<void> {
  if (
    goal.successRule?.pairedGoalId &&
    !findPairedGoal(await store.progress.listMeasuredGoals(goal.childId), goal)
  )
    throw createFieldError("successRule", "goals.errors.pairedGoal");
}

/** Runs under the circle's lock. Resolves to undefined if a goal with that `id` is already stored. */
export async function insertGoal(
  transaction: ServiceContext,
  membership: Membership,
  { id, previousGoalId = null, ...fields }: GoalCreation & { id: string },
): Promise<GoalRecord | undefined> {
  const { store, clock } = transaction;
  const { childId } = membership;
  await validateGoalArea(transaction, membership, fields.areaKey);
  const now = clock.now();
  const goal: GoalRecord = {
    ...fields,
    ...getEntryScale(fields),
    id,
    childId,
    previousGoalId,
    staysAtOrBelow: resolveStaysAtOrBelow(fields),
    status: "active",
    achievedAt: null,
    achievedBy: null,
    history: [],
    statusHistory: [],
    editedFields: [],
    createdBy: membership.userId,
    createdAt: now,
    updatedAt: now,
  };
  await validatePairedGoal(transaction, goal);
  if (previousGoalId) await validatePreviousGoal(transaction, membership, previousGoalId);
  const goalCount = await store.goals.countGoals(childId);
  if (!(await store.goals.insertGoal(goal))) return undefined;
  // Read after the insert, which waits for a concurrent deletion of that id.
  const tombstone = await store.goals.findTombstone(id);
  if (tombstone?.childId === childId) throw new ServiceError("conflict", "errors.goalDeleted");
  if (tombstone) throw createForbiddenError();
  requireBelowLimit("goalsPerChild", goalCount);
  return goal;
}

export async function createGoal(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { id = randomUUID(), previousGoalId, ...fields }: GoalCreation,
): Promise<Goal> {
  const goal = await runWithCircleLock(
    context,
    caller,
    childId,
    "manageGoals",
    (transaction, { membership }) => insertGoal(transaction, membership, { ...fields, id, previousGoalId }),
  );
  if (goal) return serializeGoal(goal);

  return changeGoal(context, caller, id, (stored) => {
    if (stored.childId !== childId || stored.createdBy !== caller.userId) throw createForbiddenError();
    return selectRepeatedFields(stored, fields);
  });
}

async function changeGoal(
  context: ServiceContext,
  caller: Caller,
  goalId: string,
  selectChanges: (stored: GoalRecord) => Partial<GoalRecord>,
): Promise<Goal> {
  const { membership: authorized } = await authorizeGoal(context, caller, goalId, "manageGoals");
  // Practices, check-ins and review comments are written under the circle's lock, and entries under the goal's.
  return runWithCircleLock(
    context,
    caller,
    authorized.childId,
    "manageGoals",
    async (transaction, { membership }) => {
      const { store } = transaction;
      const stored = await store.goals.lockGoal(goalId);
      const [usage] = await listGoalUsage(transaction, [goalId]);
      if (!stored || !usage || !canManageGoalsInArea(membership, stored.areaKey))
        throw createForbiddenError();
      const changes = selectChanges(stored);

      if (usage.hasEntries) requireSameEntryScale(stored, changes);
      if (changes.areaKey && changes.areaKey !== stored.areaKey) {
        if (!canChangeGoalArea(membership, usage)) {
          throw createFieldError("areaKey", "errors.goalMoveOwnerOnly", "forbidden");
        }
        if ((await listOwnerOnlyGoalIds(transaction, membership, [goalId])).length > 0)
          throw createFieldError("areaKey", "goals.errors.moveOwnerOnly", "forbidden");
        await validateGoalArea(transaction, membership, changes.areaKey);
        await store.clusterEvents.publishEvent({
          type: "goal.moved",
          childId: stored.childId,
          fromAreaKey: stored.areaKey,
          toAreaKey: changes.areaKey,
        });
      }

      const goal = applyGoalChanges(stored, changes, context.clock.now());
      if (changes.successRule) await validatePairedGoal(transaction, goal);
      await store.goals.saveGoal(goal);
      return (await convertLatestEntries(transaction, authorized, [serializeGoal(goal, usage)]))[0]!;
    },
  );
}

export function updateGoal(
  context: ServiceContext,
  caller: Caller,
  goalId: string,
  input: GoalChanges,
): Promise<Goal> {
  return changeGoal(context, caller, goalId, (stored) => {
    const changes = extractCheckedChanges(stored, input);
    const isNewlyAchieved = changes.status === "achieved" && !stored.achievedAt;
    return {
      ...changes,
      ...(isNewlyAchieved && { achievedBy: caller.userId }),
      editedFields: mergeEditedFields(stored, changes),
    };
  });
}

/** A repeated request succeeds and changes nothing. */
export async function deleteGoal(context: ServiceContext, caller: Caller, goalId: string): Promise<void> {
  const { goals } = context.store;
  const goalOrTombstone = (await goals.findGoal(goalId)) ?? (await goals.findTombstone(goalId));
  if (!goalOrTombstone) throw createForbiddenError();
  const { childId } = authorizeGoalArea(context, caller, goalOrTombstone, "manageGoals");

  await runWithCircleLock(context, caller, childId, "manageGoals", async (transaction, { membership }) => {
    // The lock waits for a concurrent first entry, and blocks later ones.
    const goal = await transaction.store.goals.lockGoal(goalId);
    if (!goal) return;
    if (!canManageGoalsInArea(membership, goal.areaKey)) throw createForbiddenError();
    const [usage] = await listGoalUsage(transaction, [goalId]);
    if (usage?.hasEntries) {
      throw new ServiceError("conflict", "errors.goalHasEntries");
    }
    if ((await listOwnerOnlyGoalIds(transaction, membership, [goalId])).length > 0)
      throw new ServiceError("forbidden", "goals.errors.deleteOwnerOnly");
    await transaction.store.goals.replaceWithTombstone(goal);
  });
}
