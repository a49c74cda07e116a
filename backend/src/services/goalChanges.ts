import {
  buildTargetChange,
  goalScaleSchema,
  replayStatusHistory,
  resolveStaysAtOrBelow,
  type NewGoal,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import type { GoalRecord } from "../models/tables/goals";
import { requireBelowLimit } from "./growthLimits";
import { omitEditedFields } from "./repeatedCreation";
import { parseInput } from "./serviceError";

const SCALE_FIELDS: (keyof NewGoal)[] = [
  "measureType",
  "unit",
  "ratingLabels",
  "baseline",
  "target",
  "staysAtOrBelow",
];

/** The part of a repeated POST's `fields` that may be saved. The fields of the scale only make sense together. */
export function selectRepeatedFields({ editedFields }: GoalRecord, fields: NewGoal): Partial<NewGoal> {
  const isScaleEdited = SCALE_FIELDS.some((name) => editedFields.includes(name));
  return omitEditedFields(
    { editedFields: isScaleEdited ? [...editedFields, ...SCALE_FIELDS] : editedFields },
    fields,
  );
}

/** Validates the scale that results from `changes`, and appends to the goal's histories. */
export function applyGoalChanges(stored: GoalRecord, changes: Partial<GoalRecord>, now: Date): GoalRecord {
  const goal: GoalRecord = { ...stored, ...changes };
  // A stored `staysAtOrBelow` that no longer applies is dropped, not refused.
  parseInput(goalScaleSchema, { ...goal, staysAtOrBelow: changes.staysAtOrBelow ?? false });
  goal.staysAtOrBelow = resolveStaysAtOrBelow(goal);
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
