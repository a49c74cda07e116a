import type { NewGoal } from "@inchstones/core";
import { t } from "../../i18n";
import { EMPTY_RATING_LABELS } from "./goalForm";

/** An example has no baseline or target: those are particular to each child. */
export type ExampleGoal = Pick<
  NewGoal,
  "areaKey" | "title" | "description" | "measureType" | "unit" | "ratingLabels"
>;

const RATINGS = [1, 2, 3, 4, 5] as const;

/** `name` and `scale` select messages of the `examples` catalogue. */
const EXAMPLES = [
  { name: "requests", areaKey: "communication", measureType: "count", unit: "examples.goals.requests.unit" },
  { name: "twoStepInstruction", areaKey: "communication", measureType: "percent" },
  { name: "takingTurns", areaKey: "communication", measureType: "rating", scale: "help" },
  { name: "sorting", areaKey: "cognitive", measureType: "percent" },
  { name: "attention", areaKey: "cognitive", measureType: "count", unit: "examples.goals.attention.unit" },
  { name: "pictureSchedule", areaKey: "cognitive", measureType: "rating", scale: "help" },
  { name: "coat", areaKey: "daily-living", measureType: "rating", scale: "help" },
  { name: "handWashing", areaKey: "daily-living", measureType: "percent" },
  { name: "spoon", areaKey: "daily-living", measureType: "count", unit: "examples.goals.spoon.unit" },
  { name: "askingForBreak", areaKey: "behavioural", measureType: "percent" },
  { name: "transitions", areaKey: "behavioural", measureType: "rating", scale: "comfort" },
  { name: "overwhelm", areaKey: "behavioural", measureType: "count", unit: "examples.goals.overwhelm.unit" },
  { name: "toothBrushing", areaKey: "sensory", measureType: "rating", scale: "comfort" },
  { name: "textures", areaKey: "sensory", measureType: "count", unit: "examples.goals.textures.unit" },
  { name: "calming", areaKey: "sensory", measureType: "rating", scale: "help" },
  { name: "ball", areaKey: "motor", measureType: "percent" },
  { name: "beads", areaKey: "motor", measureType: "count", unit: "examples.goals.beads.unit" },
  { name: "stairs", areaKey: "motor", measureType: "rating", scale: "help" },
] as const;

export function listExampleGoals(): ExampleGoal[] {
  return EXAMPLES.map((example) => ({
    areaKey: example.areaKey,
    measureType: example.measureType,
    title: t(`examples.goals.${example.name}.title`),
    description: t(`examples.goals.${example.name}.description`),
    unit: "unit" in example ? t(example.unit) : "",
    ratingLabels:
      "scale" in example
        ? RATINGS.map((rating) => t(`examples.scales.${example.scale}.level${rating}`))
        : EMPTY_RATING_LABELS,
  }));
}
