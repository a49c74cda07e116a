import type { NewSeenMark } from "@inchstones/core";
import { authorize, type Caller } from "../authorization";
import { resolveClientInstant } from "../clientInstants";
import type { ServiceContext } from "../context";

/** More than a member opens one by one, for one child, in the time that a record is news. */
const MAX_RECORD_MARKS = 1_000;

export async function markSeen(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { topic, through }: NewSeenMark,
): Promise<void> {
  const { store, clock } = context;
  const membership = authorize(context, caller, childId, "read");
  const seenThrough = resolveClientInstant(through, clock.now());
  await store.activity.advanceSeenMark({ userId: caller.userId, childId, topic, seenThrough });
  await store.activity.pruneRecordMarks(membership, MAX_RECORD_MARKS);
}
