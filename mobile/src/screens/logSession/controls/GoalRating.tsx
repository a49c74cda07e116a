import { MEASURES } from "@inchstones/core";
import type { ReactNode } from "react";
import { setValue } from "../../../features/sessionDraft/entries";
import type { MeasureControlProps } from "../measureControls";
import { RatingPicker } from "../RatingPicker";

/** A rating or an attainment level. */
export function GoalRating({ goal, entry, isExpanded, updateEntry }: MeasureControlProps): ReactNode {
  return (
    <RatingPicker
      label={goal.title}
      min={MEASURES[goal.measureType].min}
      ratingLabels={goal.ratingLabels}
      isCompact={!isExpanded}
      value={typeof entry.value === "number" ? entry.value : null}
      onChange={(rating) => updateEntry((current) => setValue(current, rating))}
    />
  );
}
