import { randomUUID } from "node:crypto";
import {
  buildReview,
  createReview,
  issueReview,
  readReview,
  saveComment,
} from "../../../test/support/reviews";
import type { AccessScenario, ActorName } from "../support/accessScenario";
import { AUTHOR, MEMBERS, OWNER, targetChild, WRITERS } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

const PARENTS: ActorName[] = ["owner", "full"];
const MOTOR_READERS: ActorName[] = [...PARENTS, "contributor", "viewer"];
const MOTOR_AREA = { areaKeys: ["motor"] };

function targetDraft(fields?: object, body?: object) {
  return async ({ users, child }: AccessScenario) => ({
    params: { id: (await createReview(users.owner, child.id, fields)).id },
    body,
  });
}

export const feature: Feature = {
  async addRecords({ owner, therapist, child, goal, markText }) {
    const reviews = [];
    for (const name of ["issued", "draft"]) {
      const review = await createReview(owner, child.id);
      const markComment = (label: string) => ({ body: markText(`review.${name}.${label}`, MOTOR_READERS) });
      await saveComment(owner, review.id, markComment("family"));
      await saveComment(therapist, review.id, markComment("recommendations"));
      await saveComment(therapist, review.id, { goalId: goal.id, ...markComment("goal") });
      reviews.push(review);
    }
    await issueReview(owner, reviews[0].id);
    return { reviews };
  },
  accessCases: [
    { endpoint: "listReviews", allowed: MEMBERS, buildCall: targetChild() },
    { endpoint: "getSavedReview", variant: "all areas", allowed: MEMBERS, buildCall: targetDraft() },
    {
      endpoint: "getSavedReview",
      variant: "one area",
      allowed: MOTOR_READERS,
      buildCall: targetDraft(MOTOR_AREA),
    },
    {
      endpoint: "createReview",
      variant: "own areas",
      allowed: [...PARENTS, "scoped"],
      changes: "reviews",
      buildCall: (scenario) => targetChild(buildReview())(scenario),
    },
    {
      endpoint: "createReview",
      variant: "one area",
      allowed: PARENTS,
      changes: "reviews",
      buildCall: (scenario) => targetChild(buildReview(MOTOR_AREA))(scenario),
    },
    {
      endpoint: "updateReview",
      allowed: PARENTS,
      changes: "reviews",
      buildCall: targetDraft({}, { from: "2025-01-01" }),
    },
    {
      endpoint: "saveReviewComment",
      variant: "without a goal",
      allowed: WRITERS,
      changes: "reviewComments",
      buildCall: targetDraft({ areaKeys: ["communication"] }, { body: "Keep going" }),
    },
    {
      endpoint: "saveReviewComment",
      variant: "on a goal",
      allowed: AUTHOR,
      changes: "reviewComments",
      buildCall: (scenario) => targetDraft({}, { goalId: scenario.goal.id, body: randomUUID() })(scenario),
    },
    {
      endpoint: "deleteReviewComment",
      allowed: OWNER,
      changes: "reviewComments",
      async buildCall(scenario) {
        const { id } = await createReview(scenario.users.owner, scenario.child.id);
        await saveComment(scenario.users.contributor, id, { body: "Wrong child" });
        const { comments } = await readReview(scenario.users.owner, id);
        return { params: { id, commentId: comments[0].id } };
      },
    },
    { endpoint: "issueReview", allowed: PARENTS, changes: "reviewSnapshots", buildCall: targetDraft() },
    {
      endpoint: "withdrawReview",
      variant: "draft",
      allowed: PARENTS,
      changes: "reviews",
      buildCall: targetDraft(),
    },
    {
      endpoint: "withdrawReview",
      variant: "issued",
      allowed: OWNER,
      changes: "reviewSnapshots",
      async buildCall(scenario) {
        const call = await targetDraft()(scenario);
        await issueReview(scenario.users.owner, call.params.id);
        return call;
      },
    },
  ],
  patchCases: {
    updateReview: async (scenario) => ({
      ...(await targetDraft({ from: "2025-01-01" })(scenario)),
      field: "from",
      values: ["2025-01-01", "2025-02-01", "2025-03-01"],
    }),
    async saveReviewComment(scenario) {
      const { params } = await targetDraft()(scenario);
      await saveComment(scenario.users.owner, params.id, { body: "Stored" });
      return { params, field: "body", values: ["Stored", "Stale", "New"] };
    },
  },
};
