import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { createIntegerField } from "./fields";

const careAreaNamesSchema = z.object({ plainName: z.string(), clinicalTerm: z.string() });
export type CareAreaNames = z.infer<typeof careAreaNamesSchema>;

export const careAreaSchema = z.object({
  key: z.string(),
  ...careAreaNamesSchema.shape,
  englishNames: careAreaNamesSchema.optional().describe("Present if the names above are translated."),
  translations: z
    .record(z.string(), z.record(z.string(), z.string()))
    .optional()
    .describe("By language, then by English name."),
  sortOrder: z.int(),
  active: z.boolean(),
  version: z.int(),
});
export type CareArea = z.infer<typeof careAreaSchema>;

export const careAreaEndpoints = {
  listCareAreas: {
    method: "GET",
    path: "/care-areas",
    summary:
      "Returns the care areas changed after version `since`, deactivated ones included, named in the language of `Accept-Language`.",
    cache: { mode: "prefetched", priority: 90, isNeededToLog: true },
    isPublic: true,
    query: z.object({ since: createIntegerField("fields.version", 0, 2 ** 31 - 1).default(0) }),
    response: z.object({ areas: z.array(careAreaSchema), version: z.int() }),
  },
} as const satisfies Record<string, Endpoint>;
