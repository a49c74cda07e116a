import { randomUUID } from "node:crypto";
import type { newGoalSchema } from "@inchstones/core";
import { DateTime } from "luxon";
import type { z } from "zod";
import type { PersonKey } from "./content";

// Every goal in this file is made up.

export interface SampleGoal extends z.input<typeof newGoalSchema> {
  id?: string;
  previousGoalId?: string;
  baseline: number;
  /** The value that the first entries are around, if not the baseline. */
  firstValue?: number;
  /** The value that the entries tend toward by the last week. */
  finalValue: number;
  loggedBy: PersonKey[];
  /** For a count of different items. They arrive one by one, and each is repeated until the next. */
  items?: string[];
  firstEntryWeek?: number;
  /** From `week` on, the entries are around `value` instead. */
  setback?: { week: number; value: number };
  achievedInWeek?: number;
  newTarget?: { week: number; target: number };
}

const FIRST_STAGE_ID = randomUUID();
const HELP_LEVELS = ["Full help", "A lot of help", "Some help", "A reminder", "On her own"];

export const MAYA_GOALS: SampleGoal[] = [
  {
    areaKey: "communication",
    title: "Uses two-word phrases",
    description: "Phrases that she starts herself, such as “more juice”.",
    measureType: "count",
    unit: "phrases",
    baseline: 2,
    target: 10,
    targetDate: DateTime.now().plus({ weeks: 8 }).toISODate(),
    finalValue: 12,
    loggedBy: ["speech", "parent"],
    newTarget: { week: 14, target: 15 },
  },
  {
    areaKey: "communication",
    title: "Follows a two-step instruction",
    description: "Said once, without pointing.",
    measureType: "percent",
    baseline: 20,
    target: 80,
    firstValue: 45,
    finalValue: 90,
    loggedBy: ["speech"],
    setback: { week: 18, value: 35 },
  },
  {
    areaKey: "cognitive",
    title: "Sorts by colour",
    measureType: "percent",
    baseline: 30,
    target: 80,
    finalValue: 100,
    loggedBy: ["occupational"],
    achievedInWeek: 18,
  },
  {
    areaKey: "daily-living",
    title: "Puts on her coat",
    measureType: "rating",
    ratingLabels: HELP_LEVELS,
    baseline: 1,
    target: 5,
    finalValue: 4,
    loggedBy: ["occupational", "parent"],
  },
  {
    areaKey: "daily-living",
    title: "Washes her hands",
    measureType: "steps",
    steps: ["Turns on the water", "Wets her hands", "Gets soap", "Rubs and rinses", "Dries her hands"],
    baseline: 20,
    target: 100,
    finalValue: 75,
    loggedBy: ["occupational"],
  },
  {
    areaKey: "behavioural",
    title: "Has fewer hard moments at changeovers",
    measureType: "count",
    unit: "moments",
    baseline: 7,
    target: 2,
    finalValue: 3,
    loggedBy: ["parent"],
  },
  {
    areaKey: "sensory",
    title: "Explores new textures",
    measureType: "count",
    unit: "textures",
    baseline: 1,
    target: 6,
    finalValue: 3,
    loggedBy: ["occupational"],
    firstEntryWeek: 19,
  },
  {
    areaKey: "motor",
    title: "Catches a large ball",
    description: "Thrown gently from two steps away.",
    measureType: "percent",
    baseline: 20,
    target: 80,
    targetDate: DateTime.now().plus({ weeks: 20 }).toISODate(),
    firstValue: 35,
    finalValue: 35,
    loggedBy: ["occupational"],
  },
  {
    id: FIRST_STAGE_ID,
    areaKey: "motor",
    title: "Copies a circle",
    measureType: "percent",
    baseline: 20,
    target: 80,
    firstValue: 85,
    finalValue: 100,
    loggedBy: ["occupational"],
    achievedInWeek: 7,
  },
  {
    areaKey: "motor",
    title: "Copies a square",
    description: "Maya will copy a square with four clear corners, in 8 of 10 tries with minimal cues.",
    measureType: "percent",
    allowedHelp: "minimal cues",
    successRule: { sessions: 3, minTrials: 10 },
    baseline: 30,
    target: 80,
    firstValue: 10,
    finalValue: 85,
    loggedBy: ["occupational"],
    firstEntryWeek: 8,
    previousGoalId: FIRST_STAGE_ID,
  },
];

export const LEO_GOALS: SampleGoal[] = [
  {
    areaKey: "sensory",
    title: "Is comfortable with tooth brushing",
    measureType: "rating",
    baseline: 1,
    target: 4,
    finalValue: 3,
    loggedBy: ["occupational"],
  },
  {
    areaKey: "sensory",
    title: "Tries new foods",
    measureType: "count",
    countBasis: "total",
    countsDistinct: true,
    items: ["pear", "rice cake", "cucumber", "yoghurt", "peas", "omelette", "melon", "lentils"],
    unit: "new foods",
    baseline: 0,
    target: 12,
    finalValue: 0,
    loggedBy: ["occupational"],
  },
  {
    areaKey: "sensory",
    title: "Covers his ears less often",
    measureType: "count",
    countBasis: "hour",
    unit: "times",
    baseline: 9,
    target: 2,
    firstValue: 7,
    finalValue: 2,
    loggedBy: ["occupational"],
  },
  {
    areaKey: "sensory",
    title: "Needs to leave the lunch hall less often",
    description: "From the school's diary, at each visit.",
    measureType: "count",
    countBasis: "week",
    unit: "times",
    baseline: 5,
    target: 1,
    finalValue: 1,
    loggedBy: ["occupational"],
  },
  {
    areaKey: "sensory",
    title: "Stays in messy play",
    measureType: "duration",
    episodeSummary: "longest",
    allowedHelp: "up to two reminders",
    baseline: 30,
    target: 300,
    finalValue: 220,
    loggedBy: ["occupational"],
  },
  {
    areaKey: "sensory",
    title: "Enjoys the swing",
    measureType: "attainment",
    ratingLabels: [
      "Watches from the side",
      "Sits on it while it is still",
      "Swings gently for a minute",
      "Asks to be pushed",
      "Swings by himself",
    ],
    baseline: -2,
    target: 0,
    finalValue: 0,
    loggedBy: ["occupational"],
  },
];
