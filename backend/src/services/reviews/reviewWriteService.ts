import { randomUUID } from "node:crypto";
import {
  canManageReview,
  canSeeReview,
  canWithdrawReview,
  hasPermission,
  isAreaInScope,
  isParent,
  isScoped,
  listWritableCommentKinds,
  REVIEW_LIMITS,
  type Membership,
  type NewReview,
  type ReviewChanges,
  type ReviewCommentChanges,
  type ReviewCommentKind,
} from "@inchstones/core";
import { isSubset } from "es-toolkit";
import type { ReviewRecord } from "../../models/tables/reviews";
import { createForbiddenError, runWithCircleLock, type Caller, type LockedCircle } from "../authorization";
import { insertUnlessRetried } from "../childRecords";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { listGoalsInScope } from "../goals/goalService";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { calculateReviewFigures } from "./reviewFigures";
import { createReviewTooLargeError, loadReviewSources } from "./reviewSources";

function validatePeriod({ from, to }: ReviewRecord): void {
  if (to < from) throw createFieldError("to", "validation.endBeforeStart");
}

function requireDraft({ status }: ReviewRecord): void {
  if (status !== "draft") throw new ServiceError("conflict", `reviews.errors.${status}`);
}

/** Throws 403 unless the caller may write in the circle and sees one of the review's areas. */
async function runWithLockedReview<Result>(
  context: ServiceContext,
  caller: Caller,
  reviewId: string,
  work: (transaction: ServiceContext, review: ReviewRecord, circle: LockedCircle) => Promise<Result>,
): Promise<Result> {
  const childId = (await context.store.getModel("reviews").findRecord(reviewId))?.childId;
  if (!childId) throw createForbiddenError();
  return runWithCircleLock(context, caller, childId, "logSession", async (transaction, circle) => {
    const review = await transaction.store.getModel("reviews").lockRecord(reviewId);
    if (!review || !canSeeReview(circle.membership, review)) throw createForbiddenError();
    return work(transaction, review, circle);
  });
}

/** Also rewrites the review's area rows, which moves the revision of each member who sees it. */
async function saveReview({ store }: ServiceContext, review: ReviewRecord): Promise<void> {
  await store.getModel("reviews").saveRecord(review);
  const areaModel = store.getModel("reviewAreas");
  for (const area of await areaModel.listRecords({ where: { reviewId: review.id } }))
    await areaModel.saveRecord({ ...area, isDraft: review.status === "draft" });
}

export function createReview(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  input: NewReview,
): Promise<void> {
  return runWithCircleLock(context, caller, childId, "manageGoals", async (transaction, { membership }) => {
    const { store, clock } = transaction;
    const allAreaKeys = (await store.careAreas.listCareAreas()).map(({ key }) => key);
    const areaKeys =
      input.areaKeys.length === 0 && isScoped(membership) ? membership.areaScope : input.areaKeys;
    if (!isSubset(allAreaKeys, areaKeys)) throw createFieldError("areaKeys", "errors.unknownAreas");
    if (!areaKeys.every((key) => isAreaInScope(membership, key))) throw createForbiddenError();

    const origin = { childId, authorId: caller.userId, createdAt: clock.now() };
    const review: ReviewRecord = {
      ...input,
      ...origin,
      areaKeys,
      omittedWinIds: [],
      parentNoteIds: [],
      status: "draft",
      issuedAt: null,
      issuedBy: null,
    };
    validatePeriod(review);
    const reviewCount = await store.getModel("reviews").countRecords({ where: { childId } });
    if (await insertUnlessRetried(transaction, "reviews", review)) return;
    requireBelowLimit("reviewsPerChild", reviewCount);
    for (const areaKey of areaKeys.length > 0 ? areaKeys : allAreaKeys) {
      await store
        .getModel("reviewAreas")
        .insertRecord({ ...origin, id: randomUUID(), reviewId: review.id, areaKey, isDraft: true });
    }
  });
}

export function updateReview(
  context: ServiceContext,
  caller: Caller,
  reviewId: string,
  changes: ReviewChanges,
): Promise<void> {
  return runWithLockedReview(context, caller, reviewId, async (transaction, review, { membership }) => {
    const picksNotes = changes.omittedWinIds !== undefined || changes.parentNoteIds !== undefined;
    if (!(picksNotes ? isParent(membership) : canManageReview(membership, review)))
      throw createForbiddenError();
    requireDraft(review);
    const updated = { ...review, ...extractCheckedChanges(review, changes) };
    validatePeriod(updated);
    await saveReview(transaction, updated);
  });
}

/** Applies the default `kind`. Throws 403 unless the member may write that comment. */
async function resolveCommentTopic(
  context: ServiceContext,
  membership: Membership,
  { areaKeys }: ReviewRecord,
  changes: ReviewCommentChanges,
): Promise<{ kind: ReviewCommentKind; goalId: string | null }> {
  const writableKinds = listWritableCommentKinds(membership);
  const goalId = changes.goalId ?? null;
  const kind = changes.kind ?? (goalId ? "goal" : writableKinds.at(-1)!);
  if (!writableKinds.includes(kind)) throw createForbiddenError();
  if (goalId) {
    const goal = (await listGoalsInScope(context, membership)).find(({ id }) => id === goalId);
    if (!goal || (areaKeys.length > 0 && !areaKeys.includes(goal.areaKey))) throw createForbiddenError();
  }
  return { kind, goalId };
}

/** Resolves to the comment's text as it is stored. */
export function saveReviewComment(
  context: ServiceContext,
  caller: Caller,
  reviewId: string,
  changes: ReviewCommentChanges,
): Promise<string> {
  return runWithLockedReview(context, caller, reviewId, async (transaction, review, { membership }) => {
    const model = transaction.store.getModel("reviewComments");
    const topic = await resolveCommentTopic(transaction, membership, review, changes);
    const key = { ...topic, reviewId, childId: review.childId, authorId: caller.userId };
    const [stored] = await model.listRecords({ where: key });
    const storedBody = stored?.body ?? "";
    const { body = storedBody, expected } = changes;
    if (body === storedBody) return body;
    requireDraft(review);
    extractCheckedChanges({ body: storedBody }, { body, expected });

    if (!stored && (await model.countRecords({ where: { reviewId } })) >= REVIEW_LIMITS.comments)
      throw new ServiceError("limit-reached", "reviews.errors.tooManyComments", {
        max: REVIEW_LIMITS.comments,
      });
    const { id = randomUUID(), createdAt = transaction.clock.now() } = stored ?? {};
    await (body ? model.saveRecord({ ...key, id, createdAt, body }) : model.deleteRecords({ where: { id } }));
    if (!topic.goalId) await saveReview(transaction, review);
    return body;
  });
}

export function deleteReviewComment(
  context: ServiceContext,
  caller: Caller,
  reviewId: string,
  commentId: string,
): Promise<void> {
  return runWithLockedReview(context, caller, reviewId, async (transaction, review, { membership }) => {
    if (!hasPermission(membership, "manageCircle")) throw createForbiddenError();
    const model = transaction.store.getModel("reviewComments");
    const comment = await model.findRecord(commentId);
    if (comment?.reviewId !== reviewId) return;
    requireDraft(review);
    await model.deleteRecords({ where: { id: commentId } });
    if (!comment.goalId) await saveReview(transaction, review);
  });
}

export function issueReview(context: ServiceContext, caller: Caller, reviewId: string): Promise<void> {
  return runWithLockedReview(
    context,
    caller,
    reviewId,
    async (transaction, review, { child, membership }) => {
      if (!isParent(membership)) throw createForbiddenError();
      if (review.status === "issued") return;
      requireDraft(review);
      const figures = await calculateReviewFigures(transaction, caller, review);
      const sources = await loadReviewSources(transaction, review, figures.goals, child.timeZone);
      const snapshot = { id: reviewId, figures, sources };
      if (Buffer.byteLength(JSON.stringify(snapshot)) > REVIEW_LIMITS.snapshotBytes)
        throw createReviewTooLargeError();
      await transaction.store.getModel("reviewSnapshots").insertRecord(snapshot);
      const issuedAt = transaction.clock.now();
      await saveReview(transaction, { ...review, status: "issued", issuedAt, issuedBy: caller.userId });
    },
  );
}

export function withdrawReview(context: ServiceContext, caller: Caller, reviewId: string): Promise<void> {
  return runWithLockedReview(context, caller, reviewId, async (transaction, review, { membership }) => {
    if (!canWithdrawReview(membership, review)) throw createForbiddenError();
    if (review.status === "withdrawn") return;

    const commentModel = transaction.store.getModel("reviewComments");
    const comments = await commentModel.listRecords({ where: { reviewId } });
    if (!isParent(membership) && comments.some(({ authorId }) => authorId !== caller.userId))
      throw new ServiceError("conflict", "reviews.errors.othersHaveWritten");
    await commentModel.deleteRecords({ where: { reviewId } });
    await transaction.store.getModel("reviewSnapshots").deleteRecords({ where: { id: reviewId } });
    await saveReview(transaction, { ...review, status: "withdrawn", omittedWinIds: [], parentNoteIds: [] });
  });
}
