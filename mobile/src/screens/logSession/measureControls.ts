import type { Goal, MeasureType } from "@inchstones/core";
import type { ComponentType } from "react";
import type { DraftEntry, UpdateEntry } from "../../features/sessionDraft/draftSchema";
import { CountTally } from "./CountTally";
import { GoalRating } from "./GoalRating";
import { TrialTally } from "./TrialTally";

export interface MeasureControlProps {
  goal: Goal;
  entry: DraftEntry;
  /** True once the author has asked to adjust what was counted. */
  isCorrecting: boolean;
  updateEntry: UpdateEntry;
}

interface MeasureControls {
  /** Enters the value by tapping. */
  Control: ComponentType<MeasureControlProps>;
  /** Whether the value can also be typed. */
  hasTextInput: boolean;
}

export const MEASURE_CONTROLS: Record<MeasureType, MeasureControls> = {
  rating: { Control: GoalRating, hasTextInput: false },
  percent: { Control: TrialTally, hasTextInput: true },
  count: { Control: CountTally, hasTextInput: true },
  duration: { Control: () => null, hasTextInput: true },
  steps: { Control: () => null, hasTextInput: true },
  attainment: { Control: () => null, hasTextInput: true },
};
