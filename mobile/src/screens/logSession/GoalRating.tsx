import type { ReactNode } from "react";
import { setValue } from "../../features/sessionDraft/entries";
import type { MeasureControlProps } from "./measureControls";
import { RatingPicker } from "./RatingPicker";

export function GoalRating({ goal, entry, updateEntry }: MeasureControlProps): ReactNode {
  return (
    <RatingPicker
      label={goal.title}
      ratingLabels={goal.ratingLabels}
      value={typeof entry.value === "number" ? entry.value : null}
      onChange={(rating) => updateEntry((current) => setValue(current, rating))}
    />
  );
}
