import { randomUUID } from "node:crypto";
import type { LocationType, newGoalSchema } from "@inchstones/core";
import { DateTime } from "luxon";
import type { z } from "zod";

// Every person, organisation and note in this file is made up.

export const SAMPLE_PASSWORD = "sample-family";
export const SAMPLE_WEEK_COUNT = 22;

export const PEOPLE = {
  parent: { displayName: "Alex Rivera", description: "owns Maya's circle" },
  coparent: { displayName: "Sam Rivera", description: "parent, full access" },
  grandparent: { displayName: "June Rivera", description: "caregiver, does the home practice" },
  speech: { displayName: "Priya Nair", description: "therapist, communication only" },
  occupational: { displayName: "Tom Okafor", description: "therapist, assigned by the clinic" },
  admin: { displayName: "Dana Weiss", description: "clinic admin" },
  neighbour: { displayName: "Noor Haddad", description: "owns Leo's circle" },
};
export type PersonKey = keyof typeof PEOPLE;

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

export interface WeeklySlot {
  author: PersonKey;
  /** Days after the start of the sample week. */
  dayOffset: number;
  hour: number;
  durationMin: number;
  locations: LocationType[];
  notes: { whatHappened: string; nextSteps: string }[];
}

export const MAYA_SLOTS: WeeklySlot[] = [
  {
    author: "speech",
    dayOffset: 1,
    hour: 10,
    durationMin: 45,
    locations: ["clinic", "school", "clinic", "online"],
    notes: [
      {
        whatHappened: "Played shops. Maya asked for the things she wanted and enjoyed being the shopkeeper.",
        nextSteps: "At snack time, hold up two things and wait five seconds before helping.",
      },
      {
        whatHappened:
          "Picture book and bubbles. A quiet start, then lots of turns once the bubbles came out.",
        nextSteps: "When she says one word, say it back with one more: “ball”, “big ball”.",
      },
      {
        whatHappened: "Treasure hunt with two-step clues. It helped to get her attention first.",
        nextSteps: "Give one two-step job a day, such as “get your shoes and sit on the step”.",
      },
    ],
  },
  {
    author: "occupational",
    dayOffset: 3,
    hour: 14,
    durationMin: 60,
    locations: ["clinic", "clinic", "home"],
    notes: [
      {
        whatHappened:
          "Obstacle course, then dressing practice. She laid the coat on the floor and flipped it over her head.",
        nextSteps: "Leave two extra minutes before going out, so that she can try the coat herself.",
      },
      {
        whatHappened:
          "Tired after a short night, so we kept it short and playful, with a balloon before the ball.",
        nextSteps: "Five minutes of balloon catch, whenever she is in the mood.",
      },
    ],
  },
  {
    author: "parent",
    dayOffset: 6,
    hour: 9,
    durationMin: 20,
    locations: ["home"],
    notes: [
      {
        whatHappened: "Breakfast and getting ready for the park. The sand timer made leaving easier.",
        nextSteps: "",
      },
      {
        whatHappened: "Baked together. She said “my turn” and “more flour” without being asked.",
        nextSteps: "",
      },
    ],
  },
];

export const LEO_SLOTS: WeeklySlot[] = [
  {
    author: "occupational",
    dayOffset: 3,
    hour: 11,
    durationMin: 45,
    locations: ["clinic"],
    notes: [
      {
        whatHappened: "Brushed the puppet's teeth first, then tried the soft brush.",
        nextSteps: "Let him hold the brush, and count to ten together.",
      },
    ],
  },
];

export const GROUP_SLOT: WeeklySlot = {
  author: "occupational",
  dayOffset: 0,
  hour: 16,
  durationMin: 30,
  locations: ["clinic"],
  notes: [
    { whatHappened: "A first session as a pair. They took turns on the scooter board.", nextSteps: "" },
  ],
};

export const MAYA_POSTS: {
  week: number;
  author: PersonKey;
  body: string;
  isPinned?: true;
  isReply?: true;
}[] = [
  {
    week: 0,
    author: "parent",
    body: "Welcome, everyone. Maya does best with a two-minute warning before any change.",
    isPinned: true,
  },
  { week: 14, author: "speech", body: "Phrases are coming so well that we've raised the target to 15." },
  { week: 17, author: "parent", body: "Maya has had a heavy cold, and keeps rubbing her ears." },
  {
    week: 19,
    author: "speech",
    body: "She has been missing instructions since that cold. Could her hearing be checked?",
  },
  {
    week: 19,
    author: "parent",
    body: "Good idea. I've booked a hearing test for next month.",
    isReply: true,
  },
  { week: 20, author: "coparent", body: "She put her coat on at nursery with only a reminder today!" },
  { week: 20, author: "occupational", body: "Wonderful. Let's start on the zip next.", isReply: true },
  {
    week: 21,
    author: "grandparent",
    body: "We did the bubbles in the garden, and she asked for “more bubbles” twice.",
  },
  {
    week: 21,
    author: "parent",
    body: "The school review is in three weeks. I'll bring the progress summary.",
  },
];
