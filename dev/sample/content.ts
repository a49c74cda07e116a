import type { LocationType } from "@inchstones/core";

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
