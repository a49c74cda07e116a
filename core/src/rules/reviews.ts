import { isSubset } from "es-toolkit";
import type { Membership } from "../validators/memberships";
import type { ReviewCommentKind, ReviewSummary } from "../validators/reviews";
import { hasPermission, isAreaInScope, isParent, isScoped, type AccessGrant } from "./access";
import { getZonedDate, shiftDate, type DateSpan } from "./schedule/dates";

export const REVIEW_LIMITS = { comments: 200, entries: 50_000, snapshotBytes: 4 * 1024 * 1024 } as const;

/** Empty `areaKeys` stand for all areas. */
type ReviewAreas = Pick<ReviewSummary, "areaKeys">;

export function canSeeReview(grant: AccessGrant, { areaKeys }: ReviewAreas): boolean {
  return areaKeys.length === 0 || areaKeys.some((key) => isAreaInScope(grant, key));
}

export function canSeeAllReviewAreas(grant: AccessGrant, { areaKeys }: ReviewAreas): boolean {
  return areaKeys.length === 0 ? !isScoped(grant) : areaKeys.every((key) => isAreaInScope(grant, key));
}

export function listWritableCommentKinds(grant: AccessGrant): ReviewCommentKind[] {
  if (!hasPermission(grant, "logSession")) return [];
  return grant.role === "therapist" ? ["goal", "barriers", "recommendations"] : ["family"];
}

/** Whether the member may change the dates of a draft, or discard it. */
export function canManageReview(
  membership: Membership,
  { authorId }: Pick<ReviewSummary, "authorId">,
): boolean {
  return isParent(membership) || (authorId === membership.userId && hasPermission(membership, "manageGoals"));
}

export function canWithdrawReview(
  membership: Membership,
  review: { authorId: string | null; issuedAt: string | Date | null },
): boolean {
  return review.issuedAt ? hasPermission(membership, "manageCircle") : canManageReview(membership, review);
}

/** A review that was issued before its period ended holds nothing of the remaining days. */
export function getLastCoveredDate(
  { to, issuedAt }: Pick<ReviewSummary, "to" | "issuedAt">,
  timeZone: string,
): string {
  const issueDate = issuedAt ? getZonedDate(new Date(issuedAt), timeZone) : to;
  return issueDate < to ? issueDate : to;
}

/** From the day after the last issued review that covered all of `areaKeys`, to `today`. Undefined without one. */
export function findNextReviewPeriod(
  reviews: Pick<ReviewSummary, "to" | "issuedAt" | "status" | "areaKeys">[],
  areaKeys: string[],
  today: string,
  timeZone: string,
): DateSpan | undefined {
  const coversAreas = (review: ReviewAreas): boolean =>
    review.areaKeys.length === 0 || (areaKeys.length > 0 && isSubset(review.areaKeys, areaKeys));
  const lastDate = reviews
    .filter((review) => review.status === "issued" && coversAreas(review))
    .map((review) => getLastCoveredDate(review, timeZone))
    .sort()
    .at(-1);
  if (!lastDate) return undefined;
  const from = shiftDate(lastDate, 1);
  return { from, to: from > today ? from : today };
}
