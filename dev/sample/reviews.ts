import { randomUUID } from "node:crypto";
import { shiftDate, type ReviewCommentKind } from "@inchstones/core";
import { DateTime } from "luxon";
import type { SampleChild } from "./circles";
import type { PersonKey } from "./content";
import type { SamplePeople } from "./people";

interface SampleComment {
  author: PersonKey;
  kind: ReviewCommentKind;
  goalTitle?: string;
  body: string;
}

const COMMENTS: SampleComment[] = [
  {
    author: "parent",
    kind: "family",
    body: "Maya tells us what she wants now, and mealtimes are calmer for it. Leaving the house is still hard. We would like nursery to use the same countdown that we use at home.",
  },
  {
    author: "speech",
    kind: "goal",
    goalTitle: "Uses two-word phrases",
    body: "Maya now starts phrases herself, mostly to ask for things. A pause of five seconds helps more than a question does.",
  },
  {
    author: "speech",
    kind: "goal",
    goalTitle: "Follows a two-step instruction",
    body: "She does best when her name comes first and the room is quiet.",
  },
  {
    author: "speech",
    kind: "recommendations",
    body: "Continue weekly sessions for six months, with one a month at nursery. Begin three-word phrases.",
  },
  {
    author: "occupational",
    kind: "goal",
    goalTitle: "Puts on her coat",
    body: "Laying the coat on the floor first works well. The zip is the next step.",
  },
  {
    author: "occupational",
    kind: "goal",
    goalTitle: "Copies a square",
    body: "She traces a square well. Dots at the corners are the one cue that she still needs.",
  },
  {
    author: "occupational",
    kind: "barriers",
    body: "The nursery hall is loud, and Maya tires quickly there in the afternoon.",
  },
  {
    author: "occupational",
    kind: "recommendations",
    body: "A quiet space for table work, ear defenders within reach, and morning sessions where possible.",
  },
];

/** An issued review, and the draft that follows it. */
export async function createReviews(people: SamplePeople, child: SampleChild): Promise<void> {
  const today = DateTime.now().toISODate();
  const review = { id: randomUUID(), from: shiftDate(today, -140), to: shiftDate(today, -14) };
  await people.parent.callEndpoint("createReview", { id: child.id }, review);
  for (const { author, goalTitle, ...comment } of COMMENTS) {
    const goalId = child.goals.find(({ title }) => title === goalTitle)?.id;
    await people[author].callEndpoint("saveReviewComment", { id: review.id }, { ...comment, goalId });
  }
  await people.parent.callEndpoint("issueReview", { id: review.id });

  const draft = { id: randomUUID(), from: shiftDate(review.to, 1), to: today };
  await people.parent.callEndpoint("createReview", { id: child.id }, draft);
}
