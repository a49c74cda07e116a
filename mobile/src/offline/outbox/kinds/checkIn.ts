import type { Practice } from "@inchstones/core";
import { z } from "zod";
import { buildQueryKey } from "../../../api/queries";
import { applyCheckIn, type CheckInRevision } from "../../cache/localCheckIns";
import { ACTIVITY_KEY } from "../../cache/unreadMarks";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";

const checkInChangeSchema = z.object({
  kind: z.literal("checkIn"),
  revision: createRevisionSchema<CheckInRevision>(
    z.object({ childId: z.string(), practiceId: z.string(), checkIn: z.object({ id: z.string() }) }),
  ),
  /** For Unsent work, which outlives the cache. */
  labels: z.object({ childName: z.string(), timeZone: z.string(), practiceTitle: z.string() }),
});
export type CheckInChange = z.infer<typeof checkInChangeSchema>;

export const checkInKind: OutboxKind<CheckInChange, unknown> = {
  schema: checkInChangeSchema,
  getId: ({ checkIn }) => checkIn.id,
  isDatedByClock: ({ revision }) => Boolean(revision.isNew) && !revision.isDeleted,
  mergeChanges: (queued, change) => ({
    ...change,
    revision: { ...change.revision, isNew: queued.revision.isNew },
  }),
  buildWithdrawal: ({ kind, revision, labels }) =>
    revision.isDeleted ? undefined : { kind, revision: { ...revision, isDeleted: true }, labels },

  async sendRevisions(client, [{ practiceId, checkIn, isDeleted, clearsComment }]) {
    const { id, occurredAt, outcome } = checkIn;
    // The first request can time out and arrive after a later one, whose comment it must not erase.
    const comment = clearsComment ? "" : checkIn.comment || undefined;
    const request = isDeleted
      ? client.callEndpoint("deleteCheckIn", { params: { id: practiceId, checkInId: id } })
      : client.callEndpoint("createCheckIn", {
          params: { id: practiceId },
          body: { id, occurredAt, outcome, comment },
        });
    return [await request];
  },

  async updateCache(queryClient, outcomes) {
    for (const { revision } of outcomes) {
      const { childId } = revision;
      for (const queryKey of [
        ACTIVITY_KEY,
        buildQueryKey(childId, "listPractices", { params: { id: childId } }),
      ]) {
        // A response that is on its way may predate the check-in.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueriesData<{ practices: Practice[] }>(
          { queryKey },
          (data) => data && { ...data, practices: applyCheckIn(data.practices, revision) },
        );
        void queryClient.invalidateQueries({ queryKey });
      }
    }
  },
};
