import { randomUUID } from "node:crypto";
import type { DateTime } from "luxon";
import type { SampleChild } from "./circles";
import { MAYA_POSTS } from "./content";
import type { SamplePeople } from "./people";
import { buildSession } from "./sessions";

export interface SampleWeek {
  index: number;
  start: DateTime;
  setServerTime(time: DateTime): void;
}

export async function logSessions(people: SamplePeople, child: SampleChild, week: SampleWeek): Promise<void> {
  for (const slot of child.slots) {
    const start = week.start.plus({ days: slot.dayOffset }).set({ hour: slot.hour });
    week.setServerTime(start.plus({ minutes: slot.durationMin }));
    const { results } = await people[slot.author].callEndpoint(
      "syncSessions",
      {},
      {
        sessions: [buildSession(child, slot, week.index, start)],
      },
    );
    if (results[0]?.error) throw new Error(`Sample data: session refused: ${results[0].error.message}`);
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
