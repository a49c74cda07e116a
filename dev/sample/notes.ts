import { randomUUID } from "node:crypto";
import type { AboutMeFields, EndpointInput, Endpoints } from "@inchstones/core";
import type { SampleChild } from "./circles";
import { SAMPLE_WEEK_COUNT } from "./content";
import type { SampleWeek } from "./history";
import type { SamplePeople } from "./people";

type NoteInput = Omit<EndpointInput<Endpoints["createNote"], "body">, "id" | "occurredAt">;
type SampleNote = NoteInput & { author: keyof SamplePeople; weeksAgo: number; hour: number };

const WIN = { kind: "win", audience: "circle", hour: 17 } as const;
const INCIDENT = { kind: "incident", audience: "area", areaKey: "behavioural" } as const;

const NOTES: SampleNote[] = [
  { ...WIN, author: "parent", weeksAgo: 14, body: "Waved goodbye to the bus driver" },
  { ...WIN, author: "coparent", weeksAgo: 9, body: "Tried a strawberry, and asked for another" },
  { ...WIN, author: "speech", weeksAgo: 4, body: "Put two words together: “more bubbles”" },
  { ...WIN, author: "parent", weeksAgo: 1, body: "Said her brother's name" },
  {
    kind: "general",
    audience: "circle",
    author: "grandparent",
    weeksAgo: 2,
    hour: 10,
    body: "Stayed at mine and slept through, for the first time.",
  },
  { kind: "change", audience: "circle", author: "parent", weeksAgo: 11, hour: 9, body: "Started nursery" },
  {
    kind: "change",
    audience: "parents",
    author: "parent",
    weeksAgo: 3,
    hour: 19,
    body: "New sleep medicine",
  },
  {
    ...INCIDENT,
    author: "parent",
    weeksAgo: 3,
    hour: 18,
    incident: {
      antecedents: ["transition", "tired"],
      behaviours: ["crying"],
      consequences: ["comfort"],
      durationMin: 10,
      place: "home",
    },
  },
  {
    ...INCIDENT,
    author: "coparent",
    weeksAgo: 2,
    hour: 11,
    body: "The hand dryer at the library.",
    incident: {
      antecedents: ["sensory"],
      behaviours: ["runningOff"],
      consequences: ["break"],
      durationMin: 5,
      place: "out",
    },
  },
  {
    ...INCIDENT,
    author: "parent",
    weeksAgo: 1,
    hour: 19,
    incident: { antecedents: ["transition"], behaviours: ["throwing"], durationMin: 5, place: "home" },
  },
];

/** The phone numbers are from a range that is reserved for fiction. */
const ABOUT_ME: Partial<AboutMeFields> = {
  allergies: "Peanuts. Pen in red bag.",
  runningOff: "Bolts at loud noise.",
  communication:
    "I use single words and some signs. Say my name first, keep it short, and give me time to answer.",
  upsets:
    "Hand dryers, and stopping something without a warning. I cover my ears when it is getting too much.",
  calms: "A quiet corner, a firm hug, and counting down from five.",
  loves: "Bubbles, trains and being in charge.",
  contacts: [
    { name: "Mum", phone: "07700 900123" },
    { name: "Dad", phone: "07700 900456" },
  ],
};

export async function createNotes(
  people: SamplePeople,
  { id }: SampleChild,
  week: SampleWeek,
): Promise<void> {
  const weeksLeft = SAMPLE_WEEK_COUNT - week.index;
  for (const { author, weeksAgo, hour, ...note } of NOTES) {
    if (weeksAgo !== weeksLeft) continue;
    const time = week.start.plus({ days: 6, hours: hour });
    week.setServerTime(time);
    await people[author].callEndpoint(
      "createNote",
      { id },
      { ...note, id: randomUUID(), occurredAt: time.toJSDate().toISOString() },
    );
  }
  if (weeksLeft === 1) await people.parent.callEndpoint("updateAboutMe", { id }, ABOUT_ME);
}
