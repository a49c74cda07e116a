import { MEASURES, type Goal, type MeasureType } from "@inchstones/core";

// A newer server can send a measure that this version of the app has no definition for.

export function isKnownMeasure(measureType: string): measureType is MeasureType {
  return Object.hasOwn(MEASURES, measureType);
}

export function hasKnownMeasure({ measureType }: { measureType: string }): boolean {
  return isKnownMeasure(measureType);
}

/** Applied on reading, so that the cache keeps every goal for a later version of the app. */
export function selectKnownGoals({ goals }: { goals: Goal[] }): { goals: Goal[] } {
  return { goals: goals.filter(hasKnownMeasure) };
}
