import type { NewGoal } from "@inchstones/core";

/** An example has no baseline or target: those are particular to each child. */
export type ExampleGoal = Pick<NewGoal, "areaKey" | "title" | "description" | "measureType"> &
  Partial<Pick<NewGoal, "unit" | "ratingLabels">>;

const HELP_LEVELS = ["Full help", "A lot of help", "Some help", "A reminder", "On their own"];
const COMFORT_LEVELS = ["Too much today", "Uneasy", "Managed with support", "Mostly at ease", "At ease"];

export const EXAMPLE_GOALS: ExampleGoal[] = [
  {
    areaKey: "communication",
    title: "Asks for what they want",
    description: "Count each request made without a prompt, in words, signs or pictures.",
    measureType: "count",
    unit: "requests",
  },
  {
    areaKey: "communication",
    title: "Follows a two-step instruction",
    description: "For example, “get your cup and put it on the table”, said once.",
    measureType: "percent",
  },
  {
    areaKey: "communication",
    title: "Takes turns in a short chat",
    description: "Three turns each, about something they enjoy.",
    measureType: "rating",
    ratingLabels: HELP_LEVELS,
  },
  {
    areaKey: "cognitive",
    title: "Sorts things by colour or shape",
    description: "Ten everyday objects into two or three groups.",
    measureType: "percent",
  },
  {
    areaKey: "cognitive",
    title: "Stays with a chosen activity",
    description: "The longest stretch in the session, in whole minutes.",
    measureType: "count",
    unit: "minutes",
  },
  {
    areaKey: "cognitive",
    title: "Follows a picture schedule",
    description: "Checks what comes next and moves on to it.",
    measureType: "rating",
    ratingLabels: HELP_LEVELS,
  },
  {
    areaKey: "daily-living",
    title: "Puts on a coat",
    description: "From picking it up to both arms in. The zip can come later.",
    measureType: "rating",
    ratingLabels: HELP_LEVELS,
  },
  {
    areaKey: "daily-living",
    title: "Washes hands",
    description: "Five steps: water, soap, rub, rinse, dry. Each step is one trial.",
    measureType: "percent",
  },
  {
    areaKey: "daily-living",
    title: "Eats with a spoon",
    description: "Spoonfuls taken without help during one meal.",
    measureType: "count",
    unit: "spoonfuls",
  },
  {
    areaKey: "behavioural",
    title: "Asks for a break",
    description: "Out of the moments when things get hard, how often they ask in any way.",
    measureType: "percent",
  },
  {
    areaKey: "behavioural",
    title: "Moves calmly to the next activity",
    description: "With a two-minute warning or a timer.",
    measureType: "rating",
    ratingLabels: COMFORT_LEVELS,
  },
  {
    areaKey: "behavioural",
    title: "Has fewer overwhelming moments",
    description: "Count them over a session of the usual length. Lower is better.",
    measureType: "count",
    unit: "moments",
  },
  {
    areaKey: "sensory",
    title: "Is comfortable with tooth brushing",
    description: "Go at their pace, and stop when they ask.",
    measureType: "rating",
    ratingLabels: COMFORT_LEVELS,
  },
  {
    areaKey: "sensory",
    title: "Explores new textures",
    description: "Each texture that they choose to touch, such as sand, foam or dough.",
    measureType: "count",
    unit: "textures",
  },
  {
    areaKey: "sensory",
    title: "Chooses something that calms",
    description: "Ear defenders, a quiet corner or a favourite object.",
    measureType: "rating",
    ratingLabels: HELP_LEVELS,
  },
  {
    areaKey: "motor",
    title: "Catches a large ball",
    description: "Thrown gently from two steps away.",
    measureType: "percent",
  },
  {
    areaKey: "motor",
    title: "Threads beads",
    description: "Large beads onto a lace, in two minutes.",
    measureType: "count",
    unit: "beads",
  },
  {
    areaKey: "motor",
    title: "Climbs the stairs",
    description: "One flight, holding the rail.",
    measureType: "rating",
    ratingLabels: HELP_LEVELS,
  },
];
