import { randomUUID } from "node:crypto";
import type { DateTime } from "luxon";
import type { SampleChild } from "./circles";
import { GROUP_SLOT, MAYA_POSTS, type WeeklySlot } from "./content";
import type { SamplePeople } from "./people";
import { buildSession } from "./sessions";

export interface SampleWeek {
  index: number;
  start: DateTime;
  setServerTime(time: DateTime): void;
}

/** Resolves to the session's id. */
async function logSession(
  people: SamplePeople,
  child: SampleChild,
  week: SampleWeek,
  slot: WeeklySlot,
  groupId?: string,
): Promise<string> {
  const start = week.start.plus({ days: slot.dayOffset }).set({ hour: slot.hour });
  week.setServerTime(start.plus({ minutes: slot.durationMin }));
  const session = { ...buildSession(child, slot, week.index, start), groupId };
  const { results } = await people[slot.author].callEndpoint("syncSessions", {}, { sessions: [session] });
  if (results[0]?.error) throw new Error(`Sample data: session refused: ${results[0].error.message}`);
  return session.id;
}

export async function logSessions(people: SamplePeople, child: SampleChild, week: SampleWeek): Promise<void> {
  for (const slot of child.slots) await logSession(people, child, week, slot);
}

/** The first meeting of a pair, in which no goal is measured. Each session gets an added note once it has locked. */
export async function logGroupSession(
  people: SamplePeople,
  children: SampleChild[],
  week: SampleWeek,
): Promise<void> {
  const groupId = randomUUID();
  for (const child of children) {
    const id = await logSession(people, { ...child, goals: [] }, week, GROUP_SLOT, groupId);
    week.setServerTime(week.start.plus({ days: 8, hours: 9 }));
    await people[GROUP_SLOT.author].callEndpoint(
      "createAddendum",
      { id },
      { body: "I left out that we used the quiet room, which helped." },
    );
  }
}

export async function updateGoals(
  { parent }: SamplePeople,
  child: SampleChild,
  week: SampleWeek,
): Promise<void> {
  for (const { id, achievedInWeek, newTarget } of child.goals) {
    if (achievedInWeek === week.index)
      await parent.callEndpoint("updateGoal", { id }, { status: "achieved" });
    if (newTarget?.week === week.index)
      await parent.callEndpoint("updateGoal", { id }, { target: newTarget.target });
  }
}

export async function createPosts(people: SamplePeople, child: SampleChild, week: SampleWeek): Promise<void> {
  let previousPostId: string | null = null;
  const posts = MAYA_POSTS.filter((post) => post.week === week.index);
  for (const [index, { author, body, isPinned, isReply }] of posts.entries()) {
    week.setServerTime(week.start.plus({ days: 6, hours: 12, minutes: 50 * index }));
    const id = randomUUID();
    await people[author].callEndpoint(
      "createPost",
      { id: child.id },
      { id, body, parentId: isReply ? previousPostId : null },
    );
    if (isPinned) await people[author].callEndpoint("updatePost", { id }, { pinned: true });
    previousPostId = id;
  }
}
