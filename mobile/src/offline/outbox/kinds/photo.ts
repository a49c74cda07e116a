import type { FileHolder } from "@inchstones/core";
import { toByteArray } from "base64-js";
import { z } from "zod";
import type { ServerClient } from "../../../api/client";
import { buildScopeKey } from "../../../api/queries";
import { hasErrorCode } from "../../../api/requestError";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";

export interface PhotoRevision {
  id: string;
  holder: FileHolder;
  /** A JPEG. Null deletes the file. */
  base64: string | null;
  /** Set on the deletion of a photo that may never have arrived. */
  isWithdrawal?: true;
  /** Set on a revision that only gives the queued one a new `holder`. Alone, it does nothing. */
  isMove?: true;
}

const photoChangeSchema = z.object({
  kind: z.literal("photo"),
  revision: createRevisionSchema<PhotoRevision>(
    z.object({ id: z.string(), holder: z.object({ type: z.string(), id: z.string(), childId: z.string() }) }),
  ),
  labels: z.object({ childName: z.string() }),
});
export type PhotoChange = z.infer<typeof photoChangeSchema>;

/** Holds no content, so that it fits among the dependents of another record. */
export function buildPhotoMove(id: string, holder: FileHolder, childName: string): PhotoChange {
  return { kind: "photo", revision: { id, holder, base64: null, isMove: true }, labels: { childName } };
}

async function sendRevision(
  client: ServerClient,
  { id, holder, base64, isWithdrawal, isMove }: PhotoRevision,
): Promise<void> {
  if (isMove) return;
  if (base64) {
    await client.callEndpoint("uploadFile", {
      params: { id: holder.childId },
      query: { id, holderType: holder.type, holderId: holder.id },
      rawBody: { mediaType: "image/jpeg", bytes: toByteArray(base64) },
    });
    return;
  }
  await client.callEndpoint("deleteFile", { params: { id } }).catch((error: unknown) => {
    // An unknown id is answered with 403.
    if (!isWithdrawal || !hasErrorCode(error, "forbidden")) throw error;
  });
}

export const photoKind: OutboxKind<PhotoChange, void> = {
  schema: photoChangeSchema,
  getId: ({ id }) => id,
  // A holder that can be queued has the outbox kind of the same name.
  getHolderKey: ({ holder }) => `${holder.type}/${holder.id}`,
  sendRevisions: async (client, [revision]) => [await sendRevision(client, revision)],

  async updateCache(queryClient, outcomes) {
    const scopeIds = [...outcomes.map(({ revision }) => revision.holder.childId), null];
    await Promise.all(scopeIds.map((id) => queryClient.invalidateQueries({ queryKey: buildScopeKey(id) })));
  },

  mergeChanges: (queued, change) =>
    change.revision.isMove
      ? { ...change, revision: { ...queued.revision, holder: change.revision.holder } }
      : change,

  buildWithdrawal: (change) =>
    change.revision.base64
      ? { ...change, revision: { ...change.revision, base64: null, isWithdrawal: true } }
      : undefined,
};
