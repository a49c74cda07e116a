import { errorBodySchema } from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import { z } from "zod";
import type { ServerClient } from "../../api/client";

const syncFailureSchema = z.object({
  /** Only a transient failure is retried without the user. */
  kind: z.enum(["transient", "refused", "superseded"]),
  /** The server's error code, for a refusal or a hold. */
  code: z.string().optional(),
  /** In the language of the time. Show `getFailureMessage` instead. */
  message: z.string(),
  key: errorBodySchema.shape.key,
  params: errorBodySchema.shape.params,
});
export type SyncFailure = z.infer<typeof syncFailureSchema>;

/** What the outbox stores beside every change. A new field must be optional, so that older records still open. */
export const deliveryStateSchema = z.object({
  failure: syncFailureSchema.nullable(),
  /** Records are sent in this order, which is the order of saving. */
  sequence: z.number().optional(),
  /** True until the server is known to have some revision of the record. */
  isNew: z.boolean().optional(),
  /** True while every request that carried the change, if any, is known to have been refused. */
  isUndelivered: z.boolean().optional(),
  /** Set if an unconfirmed clock dated the record: that clock's correction count at the time. */
  clockCorrectionCount: z.number().optional(),
});
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** Checks only `keySchema`. The server validates the rest, so that a stricter limit cannot make a record unreadable. */
export function createRevisionSchema<Revision>(keySchema: z.ZodType): z.ZodType<Revision> {
  return z.custom<Revision>((value) => keySchema.safeParse(value).success);
}

export interface SendOutcome<Revision, Result> {
  revision: Revision;
  result: Result;
}

/** How the outbox handles one kind of change. `Result` is the server's answer to one revision. */
export interface OutboxKind<Change extends { kind: string; revision: unknown }, Result> {
  /** A stored format: a new field must be optional. */
  schema: z.ZodType<Change>;
  /** If true, the user is told of a record only when it is refused. */
  isSilent?: boolean;
  /** The outbox holds the latest change for each id. */
  getId(revision: Change["revision"]): string;
  /** True if a wrong clock would put `change` on the wrong day. */
  isDatedByClock?(change: Change): boolean;
  /** For a change that a wrong clock has stamped, once its author confirms it. */
  restampRevision?(revision: Change["revision"], now: Date): Change["revision"];
  /** Makes the kind an attachment, which waits while the record with the returned key is queued and delays no other. */
  getHolderKey?(revision: Change["revision"]): string;
  /** Without this, each request carries one revision, and a refusal of the request is a refusal of that revision. */
  batching?: {
    maxSize: number;
    /** Returns null only if `result` acknowledges `revision`. */
    findFailure(revision: Change["revision"], result: Result): SyncFailure | null;
  };
  /** Must be idempotent, because a revision is sent again after a lost response. */
  sendRevisions(
    client: ServerClient,
    revisions: [Change["revision"], ...Change["revision"][]],
  ): Promise<Result[]>;
  /** Awaited before acknowledged records leave the outbox, so that screens never lack them. */
  updateCache(queryClient: QueryClient, outcomes: SendOutcome<Change["revision"], Result>[]): Promise<void>;
  /** Returns what is stored when `change` replaces `queued`. The default is `change`. */
  mergeChanges?(queued: Change & DeliveryState, change: Change): Change;
  /** Returns the change that undoes `change` on the server, if there is one. */
  buildWithdrawal?(change: Change): Change | undefined;
}

/** True if the record is sent without the user's action. */
export function isSendable({ failure }: DeliveryState): boolean {
  return failure === null || failure.kind === "transient";
}

/** False if sending the record again would get the same answer. */
export function isRetryable({ failure }: DeliveryState): boolean {
  return (
    failure?.kind !== "superseded" &&
    !["notes.errors.deleted", "practices.errors.deleted"].includes(failure?.key ?? "") &&
    !["session-locked", "session-deleted", "edit-conflict"].includes(failure?.code ?? "")
  );
}

/** True if the record waits for its author, because the clock that dated it was wrong. */
export function isMisdated({ failure }: DeliveryState): boolean {
  return failure?.key === "unsent.failure.clock";
}

/** True if the server may have applied the change, because a request got no answer. */
export function mayBeDelivered(record: DeliveryState): boolean {
  return !record.isUndelivered && isRetryable(record);
}
