import type { Goal, MeasureType } from "@inchstones/core";
import type { ComponentType } from "react";
import type { DraftEntry, UpdateEntry } from "../../features/sessionDraft/draftSchema";
import { CountTally } from "./controls/CountTally";
import { GoalRating } from "./controls/GoalRating";
import { ItemList } from "./controls/ItemList";
import { StepChecklist } from "./controls/StepChecklist";
import { Stopwatch } from "./controls/Stopwatch";
import { TrialTally } from "./controls/TrialTally";
import { DurationInput, NumberInput } from "./controls/ValueInputs";

export interface EntryProps {
  goal: Goal;
  entry: DraftEntry;
  updateEntry: UpdateEntry;
}

export interface MeasureControlProps extends EntryProps {
  /** False while the goal is a compact row. */
  isExpanded: boolean;
}

export interface ValueInputProps extends EntryProps {
  error: string | undefined;
  autoFocus: boolean;
}

interface MeasureControls {
  /** Enters the value by tapping. */
  Control: ComponentType<MeasureControlProps>;
  /** Enters it by typing. */
  ValueInput?: ComponentType<ValueInputProps>;
  /** At the default text size. In a narrower row, the buttons beside `ValueInput` wrap under it. */
  inputWidth?: number;
}

const MEASURE_CONTROLS: Record<MeasureType, MeasureControls> = {
  rating: { Control: GoalRating },
  percent: { Control: TrialTally, ValueInput: NumberInput, inputWidth: 130 },
  count: { Control: CountTally, ValueInput: NumberInput, inputWidth: 130 },
  duration: { Control: Stopwatch, ValueInput: DurationInput, inputWidth: 260 },
  steps: { Control: StepChecklist },
  attainment: { Control: GoalRating },
};

export function getMeasureControls({ measureType, countsDistinct }: Goal): MeasureControls {
  return countsDistinct ? { Control: ItemList } : MEASURE_CONTROLS[measureType];
}
