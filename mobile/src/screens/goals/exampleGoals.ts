import type { NewGoal } from "@inchstones/core";
import { EMPTY_RATING_LABELS } from "../../features/goals/goalForm";
import { t } from "../../i18n";

/** An example has no baseline or target: those are particular to each child. */
export type ExampleGoal = Omit<NewGoal, "baseline" | "target" | "staysAtOrBelow" | "targetDate">;

const RATINGS = [1, 2, 3, 4, 5] as const;

/** `name` and `scale` select messages of the `examples` catalogue. */
const EXAMPLES = [
  { name: "requests", areaKey: "communication", measureType: "count", unit: "examples.goals.requests.unit" },
  { name: "twoStepInstruction", areaKey: "communication", measureType: "percent" },
  {
    name: "sound",
    areaKey: "communication",
    measureType: "percent",
    help: "examples.goals.sound.help",
    successRule: { sessions: 3, minTrials: 10 },
  },
  { name: "takingTurns", areaKey: "communication", measureType: "rating", scale: "help" },
  { name: "sorting", areaKey: "cognitive", measureType: "percent" },
  { name: "attention", areaKey: "cognitive", measureType: "duration", episodeSummary: "longest" },
  { name: "pictureSchedule", areaKey: "cognitive", measureType: "rating", scale: "help" },
  { name: "coat", areaKey: "daily-living", measureType: "rating", scale: "help" },
  {
    name: "handWashing",
    areaKey: "daily-living",
    measureType: "steps",
    steps: "examples.goals.handWashing.steps",
  },
  { name: "spoon", areaKey: "daily-living", measureType: "count", unit: "examples.goals.spoon.unit" },
  { name: "askingForBreak", areaKey: "behavioural", measureType: "percent" },
  { name: "transitions", areaKey: "behavioural", measureType: "rating", scale: "comfort" },
  { name: "overwhelm", areaKey: "behavioural", measureType: "count", unit: "examples.goals.overwhelm.unit" },
  {
    name: "runningOff",
    areaKey: "behavioural",
    measureType: "count",
    unit: "examples.goals.runningOff.unit",
    countBasis: "week",
  },
  {
    name: "hitting",
    areaKey: "behavioural",
    measureType: "count",
    unit: "examples.goals.hitting.unit",
    countBasis: "hour",
  },
  {
    name: "newFoods",
    areaKey: "sensory",
    measureType: "count",
    unit: "examples.goals.newFoods.unit",
    countBasis: "total",
    countsDistinct: true,
  },
  { name: "toothBrushing", areaKey: "sensory", measureType: "rating", scale: "comfort" },
  { name: "textures", areaKey: "sensory", measureType: "count", unit: "examples.goals.textures.unit" },
  { name: "calming", areaKey: "sensory", measureType: "rating", scale: "help" },
  { name: "ball", areaKey: "motor", measureType: "percent" },
  { name: "beads", areaKey: "motor", measureType: "count", unit: "examples.goals.beads.unit" },
  { name: "tricycle", areaKey: "motor", measureType: "attainment", scale: "tricycle" },
  { name: "stairs", areaKey: "motor", measureType: "rating", scale: "help" },
] as const;

export function listExampleGoals(): ExampleGoal[] {
  return EXAMPLES.map((example) => ({
    areaKey: example.areaKey,
    measureType: example.measureType,
    title: t(`examples.goals.${example.name}.title`),
    description: t(`examples.goals.${example.name}.description`),
    unit: "unit" in example ? t(example.unit) : "",
    allowedHelp: "help" in example ? t(example.help) : "",
    countBasis: "countBasis" in example ? example.countBasis : "session",
    countsDistinct: "countsDistinct" in example,
    episodeSummary: "episodeSummary" in example ? example.episodeSummary : "total",
    steps: "steps" in example ? t(example.steps).split("\n") : [],
    successRule: "successRule" in example ? example.successRule : null,
    ratingLabels:
      "scale" in example
        ? RATINGS.map((rating) => t(`examples.scales.${example.scale}.level${rating}`))
        : EMPTY_RATING_LABELS,
  }));
}
