import { endpoints, type Reminder } from "@inchstones/core";
import { z } from "zod";
import type { ApiResponse } from "../../../api/client";
import { buildQueryKey } from "../../../api/queries";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";

const REMINDERS_KEY = buildQueryKey(null, "listReminders", {});

const reminderChangeSchema = z.object({
  kind: z.literal("reminder"),
  revision: createRevisionSchema<Reminder & { updatedAt: string }>(z.object({ type: z.string() })),
});

export const reminderKind: OutboxKind<z.infer<typeof reminderChangeSchema>, ApiResponse<"saveReminders">> = {
  schema: reminderChangeSchema,
  isSilent: true,
  getId: ({ type }) => type,

  async sendRevisions(client, reminders) {
    const response = await client.callEndpoint("saveReminders", { body: { reminders } });
    return [endpoints.saveReminders.response.parse(response)];
  },

  async updateCache(queryClient, outcomes) {
    await queryClient.cancelQueries({ queryKey: REMINDERS_KEY });
    for (const { result } of outcomes) queryClient.setQueryData(REMINDERS_KEY, result);
  },
};
