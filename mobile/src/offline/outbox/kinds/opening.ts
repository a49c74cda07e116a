import { MAX_OPENINGS_PER_REQUEST } from "@inchstones/core";
import { z } from "zod";
import type { OutboxKind } from "../outboxRecord";

const openingChangeSchema = z.object({
  kind: z.literal("opening"),
  /** `date` is the day of `openedAt` in the child's time zone. */
  revision: z.object({ childId: z.string(), openedAt: z.string(), date: z.string() }),
});

/** Tells the access history that the user opened a child. The server refuses none, so the user never sees one. */
export const openingKind: OutboxKind<z.infer<typeof openingChangeSchema>, void> = {
  schema: openingChangeSchema,
  isSilent: true,
  getId: ({ childId, date }) => `${childId}/${date}`,
  batching: { maxSize: MAX_OPENINGS_PER_REQUEST, findFailure: () => null },

  async sendRevisions(client, openings) {
    await client.callEndpoint("recordOpenings", { body: { openings } });
    return [];
  },

  async updateCache() {},
};
