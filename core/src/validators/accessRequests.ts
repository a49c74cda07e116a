import { z } from "zod";
import { encodeMessage } from "../locales";
import type { Endpoint } from "./endpoint";
import { idField, instantSchema } from "./fields";

/** A request is `closed` when its author withdraws it, or when their access changes in another way. */
export const accessRequestStatusSchema = z.enum(["waiting", "granted", "declined", "closed"]);

const accessRequestSchema = z.object({
  id: idField,
  authorId: idField,
  authorName: z.string(),
  status: accessRequestStatusSchema,
  createdAt: instantSchema,
});
export type AccessRequest = z.infer<typeof accessRequestSchema>;

export const accessRequestEndpoints = {
  listAccessRequests: {
    method: "GET",
    path: "/children/:id/access-requests",
    summary:
      "Lists each member's latest request to manage goals: all for the owner, and their own for others.",
    cache: { mode: "stored" },
    response: z.object({ requests: z.array(accessRequestSchema) }),
  },
  createAccessRequest: {
    method: "POST",
    path: "/children/:id/access-requests",
    summary: "Asks the owner for full access in the caller's areas. For a therapist who is a contributor.",
  },
  answerAccessRequest: {
    method: "POST",
    path: "/access-requests/:id/answer",
    summary: "Grants or declines a waiting request. Owner only. A retry succeeds.",
    body: z.object({ isGranted: z.boolean(encodeMessage("accessRequests.errors.isGranted")) }),
  },
  withdrawAccessRequest: {
    method: "DELETE",
    path: "/access-requests/:id",
    summary: "Withdraws the caller's own request, if it is still waiting.",
  },
} as const satisfies Record<string, Endpoint>;
