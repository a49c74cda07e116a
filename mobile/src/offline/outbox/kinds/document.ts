import type { NewDocument } from "@inchstones/core";
import { z } from "zod";
import type { ServerClient } from "../../../api/client";
import { buildScopeKey } from "../../../api/queries";
import { hasErrorCode } from "../../../api/requestError";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";

/** A new document. Its `fileIds` are uploaded already, and its photos follow it as attachments. */
export interface DocumentRevision extends NewDocument {
  childId: string;
  isWithdrawal?: true;
}

const documentChangeSchema = z.object({
  kind: z.literal("document"),
  revision: createRevisionSchema<DocumentRevision>(z.object({ id: z.string(), childId: z.string() })),
  labels: z.object({ childName: z.string() }),
});
export type DocumentChange = z.infer<typeof documentChangeSchema>;

async function sendRevision(
  client: ServerClient,
  { childId, isWithdrawal, ...body }: DocumentRevision,
): Promise<void> {
  if (!isWithdrawal) {
    await client.callEndpoint("createDocument", { params: { id: childId }, body });
    return;
  }
  await client.callEndpoint("deleteDocument", { params: { id: body.id } }).catch((error: unknown) => {
    // An unknown id is answered with 403.
    if (!hasErrorCode(error, "forbidden")) throw error;
  });
}

export const documentKind: OutboxKind<DocumentChange, void> = {
  schema: documentChangeSchema,
  getId: ({ id }) => id,
  sendRevisions: async (client, [revision]) => [await sendRevision(client, revision)],

  async updateCache(queryClient, outcomes) {
    for (const { revision } of outcomes)
      await queryClient.invalidateQueries({
        queryKey: [...buildScopeKey(revision.childId), "listDocuments"],
      });
  },

  buildWithdrawal: (change) =>
    change.revision.isWithdrawal
      ? undefined
      : { ...change, revision: { ...change.revision, isWithdrawal: true } },
};
