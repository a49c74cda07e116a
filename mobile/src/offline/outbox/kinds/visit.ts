import { endpoints, getVisitKey, type Visit } from "@inchstones/core";
import { z } from "zod";
import { buildScopeKey } from "../../../api/queries";
import { applyVisitRevisions, type VisitRevision } from "../../visits/localVisits";
import { updateCachedVisits } from "../../visits/visitCache";
import { createRevisionSchema, isSendable, type OutboxKind } from "../outboxRecord";

const visitChangeSchema = z.object({
  kind: z.literal("visit"),
  revision: createRevisionSchema<VisitRevision>(z.object({ appointmentId: z.string(), date: z.string() })),
  /** What is needed to show the change after the cache is gone. */
  labels: z.object({ childName: z.string(), startsAt: z.string(), timeZone: z.string() }),
});
export type VisitChange = z.infer<typeof visitChangeSchema>;

export const visitKind: OutboxKind<VisitChange, Visit> = {
  schema: visitChangeSchema,
  getId: getVisitKey,
  // The clock decides which visits are shown as today's.
  isDatedByClock: () => true,
  restampRevision: (revision, now) => ({ ...revision, updatedAt: now.toISOString() }),

  mergeChanges: (queued, { kind, revision, labels }) => ({
    kind,
    // A refused move or mark would have the new change refused with it.
    revision: isSendable(queued) ? { ...queued.revision, ...revision } : revision,
    labels,
  }),

  async sendRevisions(client, [{ appointmentId, date, status, moveTo, updatedAt }]) {
    const response = await client.callEndpoint("updateVisit", {
      params: { id: appointmentId, date },
      body: { status, moveTo, updatedAt },
    });
    return [endpoints.updateVisit.response.parse(response).visit];
  },

  async updateCache(queryClient, outcomes) {
    const revisions = outcomes.map(({ revision }) => revision);
    await updateCachedVisits(queryClient, (visits) => applyVisitRevisions(visits, revisions));
    // Funded hours and the month's record count visits too.
    for (const childId of new Set([null, ...revisions.map((revision) => revision.childId)]))
      void queryClient.invalidateQueries({ queryKey: buildScopeKey(childId) }, { cancelRefetch: false });
  },
};
