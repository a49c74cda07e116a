import { LIMITS, type SessionRevision, type SyncResult } from "@inchstones/core";
import { z } from "zod";
import { applySyncOutcomes } from "../../cache/sessionCache";
import { createRevisionSchema, type OutboxKind, type SyncFailure } from "../outboxRecord";
import { createFailure, describeServerError, describeTransientFailure } from "../syncFailures";

/** What is needed to show a revision after the child's cache is gone. */
export const sessionLabelsSchema = z.object({
  childName: z.string().optional(),
  timeZone: z.string().optional(),
  startedAt: z.string().optional(),
  /** A `measureType` may be one that this version of the app does not know. */
  goals: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      measureType: z.string(),
      unit: z.string(),
      steps: z.array(z.string()).optional(),
    }),
  ),
});
export type SessionLabels = z.infer<typeof sessionLabelsSchema>;

const sessionChangeSchema = z.object({
  // The records of release 1.0 have no kind.
  kind: z.literal("session").default("session"),
  revision: createRevisionSchema<SessionRevision>(
    z.object({ id: z.string(), childId: z.string(), updatedAt: z.string() }),
  ),
  isNew: z.boolean(),
  labels: sessionLabelsSchema,
});
export type SessionChange = z.infer<typeof sessionChangeSchema>;

/** Returns `updatedAt`, advanced if needed to be later than `baseUpdatedAt`, since the clock may have been set back. */
export function advanceUpdatedAt(updatedAt: string, baseUpdatedAt: string | undefined): string {
  if (!baseUpdatedAt) return updatedAt;
  return new Date(Math.max(Date.parse(updatedAt), Date.parse(baseUpdatedAt) + 1)).toISOString();
}

function findFailure(revision: SessionRevision, result: SyncResult | undefined): SyncFailure | null {
  if (result?.id !== revision.id) return describeTransientFailure();
  if (result.status === "synced") return null;

  const { status, session, sessionOmitted, error } = result;
  const isDeletedOnServer =
    status === "superseded" ? !session && !sessionOmitted : error?.code === "session-deleted";
  if (isDeletedOnServer)
    return revision.deleted
      ? null
      : { ...createFailure("refused", "unsent.failure.deleted"), code: "session-deleted" };
  if (status === "superseded") return createFailure("superseded", "unsent.failure.superseded");
  return error ? describeServerError(error) : describeTransientFailure();
}

export const sessionKind: OutboxKind<SessionChange, SyncResult | undefined> = {
  schema: sessionChangeSchema,
  getId: ({ id }) => id,
  isDatedByClock: ({ isNew, revision }) => isNew && !revision.deleted,
  batching: { maxSize: LIMITS.sessionsPerBatch, findFailure },
  updateCache: applySyncOutcomes,

  async sendRevisions(client, sessions) {
    const { results } = await client.callEndpoint("syncSessions", { body: { sessions } });
    return results;
  },

  mergeChanges: (queued, { kind, revision, isNew, labels }) => ({
    kind,
    revision: { ...revision, updatedAt: advanceUpdatedAt(revision.updatedAt, queued.revision.updatedAt) },
    isNew: isNew && queued.isNew,
    labels: labels.childName === undefined ? queued.labels : labels,
  }),

  buildWithdrawal({ kind, revision, isNew, labels }) {
    if (!isNew || revision.deleted) return undefined;
    // Dated just after the discarded revision, the deletion loses to an edit made since on another phone.
    const updatedAt = advanceUpdatedAt(revision.updatedAt, revision.updatedAt);
    const { id, childId, startedAt } = revision;
    return {
      kind,
      revision: { id, childId, updatedAt, deleted: true },
      isNew,
      labels: { ...labels, startedAt, goals: [] },
    };
  },
};
