import { SIGNED_IN } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

export const feature: Feature = {
  accessCases: [
    {
      endpoint: "recordOpenings",
      allowed: SIGNED_IN,
      buildCall: ({ child }) => ({
        body: { openings: [{ childId: child.id, openedAt: new Date().toISOString() }] },
      }),
    },
    {
      endpoint: "readBatch",
      allowed: SIGNED_IN,
      buildCall: () => ({ body: { reads: [{ route: "/children" }] } }),
    },
  ],
};
