import { measureTypeSchema, type SessionRevision } from "@inchstones/core";
import { z } from "zod";

const revisionKeySchema = z.object({ id: z.string(), childId: z.string(), updatedAt: z.string() });

/** What is needed to show a revision after the child's cache is gone. */
const sessionLabelsSchema = z.object({
  childName: z.string().optional(),
  timeZone: z.string().optional(),
  startedAt: z.string().optional(),
  goals: z.array(
    z.object({ id: z.string(), title: z.string(), measureType: measureTypeSchema, unit: z.string() }),
  ),
});
export type SessionLabels = z.infer<typeof sessionLabelsSchema>;

const syncFailureSchema = z.object({
  /** Only a transient failure is retried without the user. */
  kind: z.enum(["transient", "refused", "superseded"]),
  /** The server's error code, for a refusal. */
  code: z.string().optional(),
  message: z.string(),
});
export type SyncFailure = z.infer<typeof syncFailureSchema>;

/** A stored format: a new field must be optional, so that the records of earlier releases still open. */
export const queuedSessionSchema = z.object({
  // Validating the content is left to the server, so that a stricter limit cannot make a record unreadable.
  revision: z.custom<SessionRevision>((value) => revisionKeySchema.safeParse(value).success),
  /** True until the server is known to have the session. */
  isNew: z.boolean(),
  labels: sessionLabelsSchema,
  failure: syncFailureSchema.nullable(),
});
export type QueuedSession = z.infer<typeof queuedSessionSchema>;

/** True if the next sync sends `record`. */
export function isSendable({ failure }: QueuedSession): boolean {
  return failure === null || failure.kind === "transient";
}

/** False if sending `record` again would get the same answer. */
export function isRetryable({ failure }: QueuedSession): boolean {
  return (
    failure?.kind !== "superseded" && !["session-locked", "session-deleted"].includes(failure?.code ?? "")
  );
}
