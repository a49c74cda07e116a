import {
  buildTargetChange,
  clearUnsupportedOptions,
  getEntryScale,
  GOAL_SCALE_FIELDS,
  goalScaleSchema,
  hasMovedStep,
  replayStatusHistory,
  resolveStaysAtOrBelow,
  type NewGoal,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import type { GoalRecord } from "../../models/tables/goals";
import { requireBelowLimit } from "../growthLimits";
import { omitEditedFields } from "../repeatedCreation";
import { createFieldError, parseInput } from "../serviceError";

/** The part of a repeated POST's `fields` that may be saved. The fields of the scale only make sense together. */
export function selectRepeatedFields({ editedFields }: GoalRecord, fields: NewGoal): Partial<NewGoal> {
  const isScaleEdited = GOAL_SCALE_FIELDS.some((name) => editedFields.includes(name));
  return omitEditedFields(
    { editedFields: isScaleEdited ? [...editedFields, ...GOAL_SCALE_FIELDS] : editedFields },
    fields,
  );
}

/** Throws 409 if `changes` would alter the meaning of the entries of `stored`. */
export function requireSameEntryScale(stored: GoalRecord, changes: Partial<GoalRecord>): void {
  const { allowedHelp = stored.allowedHelp, steps = stored.steps } = changes;
  for (const field of ["measureType", "countsDistinct", "episodeSummary"] as const) {
    if ((changes[field] ?? stored[field]) !== stored[field])
      throw createFieldError(field, "errors.goalMeasureFixed", "conflict");
  }
  if (allowedHelp !== stored.allowedHelp && Boolean(allowedHelp) !== stored.allowsHelp)
    throw createFieldError("allowedHelp", "validation.allowedHelpFixed", "conflict");
  if (
    !isEqual(steps, stored.steps) &&
    (steps.length !== stored.stepCount || hasMovedStep(stored.steps, steps))
  )
    throw createFieldError("steps", "validation.stepsFixed", "conflict");
}

function mergeGoalChanges(stored: GoalRecord, changes: Partial<GoalRecord>): GoalRecord {
  const { measureType = stored.measureType, countBasis = stored.countBasis } = changes;
  const missingLevel = (["baseline", "target"] as const).find((field) => changes[field] === undefined);
  if (countBasis !== stored.countBasis && missingLevel)
    throw createFieldError(missingLevel, "validation.basisNeedsLevels");

  const goal = {
    ...(measureType === stored.measureType ? stored : clearUnsupportedOptions({ ...stored, measureType })),
    ...changes,
  };
  if (!GOAL_SCALE_FIELDS.some((name) => name in changes)) return goal;
  // A stored `staysAtOrBelow` that no longer applies is dropped, not refused.
  parseInput(goalScaleSchema, { ...goal, staysAtOrBelow: changes.staysAtOrBelow ?? false });
  const { allowsHelp, stepCount } = getEntryScale(goal);
  return {
    ...goal,
    // A damaged goal has lost the wording of its help, but not the meaning of its entries.
    allowsHelp: goal.allowedHelp === stored.allowedHelp ? stored.allowsHelp : allowsHelp,
    stepCount,
    staysAtOrBelow: resolveStaysAtOrBelow(goal),
  };
}

/** Validates the scale that results from `changes`, and appends to the goal's histories. */
export function applyGoalChanges(stored: GoalRecord, changes: Partial<GoalRecord>, now: Date): GoalRecord {
  const goal = mergeGoalChanges(stored, changes);
  if (isEqual(goal, stored)) return stored;

  goal.updatedAt = now;
  const changedAt = now.toISOString();
  const targetChange = buildTargetChange(stored, goal, changedAt);
  const isStatusChanged = goal.status !== stored.status;
  if (targetChange || isStatusChanged) {
    requireBelowLimit("changesPerGoal", stored.history.length + stored.statusHistory.length);
  }

  if (goal.measureType !== stored.measureType) {
    // Earlier baselines and targets are on another scale.
    goal.history = [];
  } else if (targetChange) {
    goal.history = [...stored.history, targetChange];
  }

  if (isStatusChanged) {
    goal.statusHistory = [...stored.statusHistory, { changedAt, status: goal.status }];
    const { achievedAt } = replayStatusHistory(goal.statusHistory);
    goal.achievedAt = achievedAt ? new Date(achievedAt) : null;
  }
  return goal;
}
