import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { errorBodySchema } from "./errors";
import { idField } from "./fields";

export const MAX_READS_PER_BATCH = 40;

const batchReadSchema = z.object({
  route: z.string().describe("The path of a GET as this reference lists it, such as `/children/:id/goals`."),
  params: z.object({ id: idField }).optional(),
  query: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional(),
});
export type BatchRead = z.output<typeof batchReadSchema>;

const batchResultSchema = z.object({
  body: z.unknown().optional().describe("What the GET returns."),
  error: errorBodySchema.optional(),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

export const batchEndpoints = {
  readBatch: {
    method: "POST",
    path: "/batch",
    summary:
      "Answers several GETs, each on its own and in order: those without a path parameter, and those that the app keeps for offline use. Once the response is full, the remaining reads get no result. The access history lists a child that is read this way as `downloaded`.",
    body: z.object({ reads: z.array(batchReadSchema).min(1).max(MAX_READS_PER_BATCH) }),
    response: z.object({ results: z.array(batchResultSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
