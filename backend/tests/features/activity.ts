import { readSuccessBody } from "../../../test/support/api";
import { MEMBERS, SIGNED_IN, targetChild } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

export const feature: Feature = {
  async addRecords({ owner, child }) {
    await readSuccessBody(owner.post(`/children/${child.id}/seen`, {}));
  },
  accessCases: [
    { endpoint: "listActivity", allowed: SIGNED_IN },
    { endpoint: "markSeen", allowed: MEMBERS, changes: "seenMarks", buildCall: targetChild({}) },
  ],
};
