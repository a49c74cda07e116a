import { requestGoalAccess } from "../../../test/support/accessRequests";
import type { AccessScenario } from "../support/accessScenario";
import { AUTHOR, MEMBERS, OWNER, targetChild } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

function targetRequest(body?: object) {
  return async ({ users, child }: AccessScenario) => ({
    params: { id: (await requestGoalAccess(users.contributor, child.id)).id },
    body,
  });
}

export const feature: Feature = {
  async addRecords({ therapist, child }) {
    await requestGoalAccess(therapist, child.id);
  },
  accessCases: [
    { endpoint: "listAccessRequests", allowed: MEMBERS, buildCall: targetChild() },
    { endpoint: "createAccessRequest", allowed: AUTHOR, changes: "accessRequests", buildCall: targetChild() },
    {
      endpoint: "withdrawAccessRequest",
      allowed: AUTHOR,
      changes: "accessRequests",
      buildCall: targetRequest(),
    },
    {
      endpoint: "answerAccessRequest",
      allowed: OWNER,
      changes: "memberships",
      altersScenario: true,
      buildCall: targetRequest({ isGranted: true }),
    },
  ],
};
