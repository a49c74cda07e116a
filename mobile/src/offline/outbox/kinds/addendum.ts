import { addendumSchema, type Addendum } from "@inchstones/core";
import { z } from "zod";
import { applyAddendum } from "../../cache/sessionCache";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";
import { sessionLabelsSchema } from "./session";

export type AddendumRevision = Pick<
  Addendum,
  "id" | "sessionId" | "body" | "voidEntryIds" | "voidSession"
> & {
  childId: string;
};

const addendumChangeSchema = z.object({
  kind: z.literal("addendum"),
  revision: createRevisionSchema<AddendumRevision>(
    z.object({ id: z.string(), childId: z.string(), sessionId: z.string() }),
  ),
  labels: sessionLabelsSchema,
});

export const addendumKind: OutboxKind<z.infer<typeof addendumChangeSchema>, Addendum> = {
  schema: addendumChangeSchema,
  getId: ({ id }) => id,

  async sendRevisions(client, [{ childId, sessionId, ...body }]) {
    const { addendum } = await client.callEndpoint("createAddendum", { params: { id: sessionId }, body });
    return [addendumSchema.parse(addendum)];
  },

  async updateCache(queryClient, outcomes) {
    for (const { revision, result } of outcomes) await applyAddendum(queryClient, revision.childId, result);
  },
};
