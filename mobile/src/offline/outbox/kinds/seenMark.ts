import { LIMITS, type Activity, type SeenMark } from "@inchstones/core";
import { z } from "zod";
import { CHILDREN_KEY, getCachedChildren } from "../../cache/cachedQueries";
import { ACTIVITY_KEY, applySeenMarks, subtractSeenItems } from "../../cache/unreadMarks";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";
import { describeRequestFailure } from "../syncFailures";

const seenMarkChangeSchema = z.object({
  kind: z.literal("seenMark"),
  revision: createRevisionSchema<SeenMark>(
    z.object({ childId: z.string(), topic: z.string(), through: z.string() }),
  ),
});

/** A refused mark is about a child that the user has lost, and holds nothing that they could want back. */
function ignoreRefusal(error: unknown): void {
  if (describeRequestFailure(error).kind !== "refused") throw error;
}

export const seenMarkKind: OutboxKind<z.infer<typeof seenMarkChangeSchema>, unknown> = {
  schema: seenMarkChangeSchema,
  isSilent: true,
  getId: ({ childId, topic }) => `${childId}:${topic}`,
  mergeChanges: (queued, change) => (queued.revision.through > change.revision.through ? queued : change),
  // Marking everything read then refetches the children once, not once for each child.
  batching: { maxSize: LIMITS.defaultPageSize, findFailure: () => null },

  sendRevisions: (client, marks) =>
    Promise.all(
      marks.map(({ childId, ...body }) =>
        client.callEndpoint("markSeen", { params: { id: childId }, body }).catch(ignoreRefusal),
      ),
    ),

  async updateCache(queryClient, outcomes) {
    const marks = outcomes.map(({ revision }) => revision);
    const children = getCachedChildren(queryClient);
    const hadUnread = children.some(
      ({ id, unreadCount }) => unreadCount && marks.some(({ childId }) => childId === id),
    );
    if (hadUnread) {
      const items = queryClient.getQueryData<Activity>(ACTIVITY_KEY)?.items ?? [];
      queryClient.setQueriesData<Activity>(
        { queryKey: ACTIVITY_KEY },
        (activity) => activity && { ...activity, items: applySeenMarks(activity.items, marks) },
      );
      queryClient.setQueryData(CHILDREN_KEY, {
        children: children.map((child) => ({ ...child, ...subtractSeenItems(child, items, marks) })),
      });
    }
    // The marks may cover items that are not cached, and a list that is on its way may predate them.
    if (hadUnread || queryClient.isFetching({ queryKey: CHILDREN_KEY }))
      void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
  },
};
