import { createGoal } from "../../../test/support/api";
import { buildImport, createImport } from "../../../test/support/imports";
import { MEMBERS, targetChild, WRITERS } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

export const feature: Feature = {
  async addRecords({ therapist, child, goal }) {
    await createImport(therapist, child.id, buildImport(goal.id));
  },
  accessCases: [
    {
      endpoint: "previewImport",
      allowed: WRITERS,
      buildCall: ({ child }) => ({
        params: { id: child.id },
        rawBody: { mediaType: "text/csv", bytes: Buffer.from("Date,Words\n2025-03-04,8/10\n2025-03-05,?") },
      }),
    },
    {
      endpoint: "createImport",
      allowed: ["owner", "full", "contributor"],
      changes: "imports",
      buildCall: ({ child, goal }) => ({ params: { id: child.id }, body: buildImport(goal.id) }),
    },
    { endpoint: "listImports", allowed: MEMBERS, buildCall: targetChild() },
    {
      endpoint: "undoImport",
      allowed: ["owner", "contributor"],
      changes: "importedEntries",
      async buildCall({ users, child }) {
        const goal = await createGoal(users.owner, child.id);
        return { params: { id: (await createImport(users.contributor, child.id, buildImport(goal.id))).id } };
      },
    },
  ],
};
