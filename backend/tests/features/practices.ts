import { buildCheckIn, buildPractice, createCheckIn, createPractice } from "../../../test/support/practices";
import type { AccessScenario, ActorName } from "../support/accessScenario";
import { AUTHOR, MEMBERS, OWNER, targetChild } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

const GOAL_WRITERS: ActorName[] = ["owner", "full", "contributor"];
const GOAL_READERS: ActorName[] = [...GOAL_WRITERS, "viewer"];

function targetPractice(buildBody?: () => object) {
  return async ({ users, child, goal }: AccessScenario) => ({
    params: { id: (await createPractice(users.contributor, child.id, goal.id)).id },
    body: buildBody?.(),
  });
}

export const feature: Feature = {
  async addRecords({ therapist, child, goal, markText }) {
    const practice = await createPractice(therapist, child.id, goal.id, {
      title: markText("practice.title", GOAL_READERS),
      instructions: markText("practice.instructions", GOAL_READERS),
    });
    await createCheckIn(therapist, practice.id, { comment: markText("checkIn.comment", GOAL_READERS) });
  },
  accessCases: [
    { endpoint: "listPractices", allowed: MEMBERS, buildCall: targetChild() },
    {
      endpoint: "createPractice",
      allowed: GOAL_WRITERS,
      changes: "practices",
      buildCall: ({ child, goal }) => ({ params: { id: child.id }, body: buildPractice(goal.id) }),
    },
    {
      endpoint: "updatePractice",
      allowed: GOAL_WRITERS,
      changes: "practices",
      buildCall: targetPractice(() => ({ isEnded: true })),
    },
    {
      endpoint: "deletePractice",
      allowed: [...OWNER, ...AUTHOR],
      changes: "practices",
      buildCall: targetPractice(),
    },
    {
      endpoint: "createCheckIn",
      allowed: GOAL_WRITERS,
      changes: "checkIns",
      buildCall: targetPractice(buildCheckIn),
    },
    {
      endpoint: "deleteCheckIn",
      allowed: [...OWNER, ...AUTHOR],
      changes: "checkIns",
      async buildCall(scenario) {
        const { params } = await targetPractice()(scenario);
        return {
          params: { ...params, checkInId: (await createCheckIn(scenario.users.contributor, params.id)).id },
        };
      },
    },
  ],
  patchCases: {
    updatePractice: async ({ users, child, goal }) => ({
      params: { id: (await createPractice(users.owner, child.id, goal.id, { instructions: "Stored" })).id },
      field: "instructions",
      values: ["Stored", "Stale", "New"],
    }),
  },
};
