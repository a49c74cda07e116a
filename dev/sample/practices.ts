import { randomUUID } from "node:crypto";
import type { CheckInOutcome, PracticeFields } from "@inchstones/core";
import { DateTime } from "luxon";
import type { SampleChild } from "./circles";
import type { PersonKey } from "./content";
import type { SamplePeople } from "./people";

interface SamplePractice extends Omit<PracticeFields, "link"> {
  link?: string;
  author: PersonKey;
  checkIns: { daysAgo: number; author: PersonKey; outcome: CheckInOutcome; comment?: string }[];
}

/** Keyed by the title of the goal. */
const PRACTICES: Record<string, SamplePractice> = {
  "Uses two-word phrases": {
    author: "speech",
    title: "Bubbles, then wait",
    instructions:
      "Blow a few bubbles, close the pot and wait. If she says “more”, say “more bubbles” and blow again.",
    timesPerWeek: 7,
    checkIns: [
      { daysAgo: 4, author: "parent", outcome: "done" },
      { daysAgo: 2, author: "grandparent", outcome: "done" },
      { daysAgo: 1, author: "coparent", outcome: "done", comment: "She said “big bubble” by herself." },
    ],
  },
  "Puts on her coat": {
    author: "parent",
    title: "The coat flip",
    instructions:
      "Lay the coat on the floor with the hood at her feet. Hands in the sleeves, then over her head.",
    link: "https://example.com/coat-flip",
    timesPerWeek: 3,
    checkIns: [
      { daysAgo: 2, author: "coparent", outcome: "too-hard", comment: "The winter coat is too heavy." },
    ],
  },
};

const UNREAD_DAY_COUNT = 5;

/** Gives `child` a home programme, and leaves everyone a few days of unread news. The server's clock must be current. */
export async function createPracticesAndSeenMarks(people: SamplePeople, child: SampleChild): Promise<void> {
  const getPastInstant = (days: number): string => DateTime.now().minus({ days }).toISO();

  for (const goal of child.goals) {
    const sample = PRACTICES[goal.title];
    if (!sample) continue;
    const { author, checkIns, ...fields } = sample;
    const id = randomUUID();
    await people[author].callEndpoint("createPractice", { id: child.id }, { ...fields, id, goalId: goal.id });
    for (const { author: caregiver, daysAgo, ...checkIn } of checkIns) {
      const body = { ...checkIn, id: randomUUID(), occurredAt: getPastInstant(daysAgo) };
      await people[caregiver].callEndpoint("createCheckIn", { id }, body);
    }
  }

  for (const person of Object.values(people)) {
    for (const { id } of (await person.callEndpoint("listChildren")).children)
      await person.callEndpoint("markSeen", { id }, { through: getPastInstant(UNREAD_DAY_COUNT) });
  }
}
