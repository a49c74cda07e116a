import {
  canSeeAllReviewAreas,
  canSeeReview,
  goalSchema,
  isAreaInScope,
  isParent,
  isScoped,
  type Membership,
  type Note,
  type ReviewSummary,
  type SavedReview,
  type Signature,
  type TrackedGoal,
} from "@inchstones/core";
import { partition, pick } from "es-toolkit";
import {
  reviewSnapshotsDeclaration,
  type ReviewFigures,
  type ReviewRecord,
  type ReviewSnapshot,
} from "../../models/tables/reviews";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { buildPackFilters } from "../notes/chartNotes";
import { buildNoteQuery, serializeNotes } from "../notes/noteReadService";
import { buildExcerpt } from "../textExcerpt";
import { calculateReviewFigures } from "./reviewFigures";
import { findRetractions } from "./reviewSources";

const EMPTY_SNAPSHOT = reviewSnapshotsDeclaration.placeholder;

/** Takes the id of a user or of their membership. */
type SignatureLookup = (key: string | null) => Signature;

function serializeSummary(membership: Membership, review: ReviewRecord): ReviewSummary {
  const coversOwnAreas = review.areaKeys.length === 0 && isScoped(membership);
  return {
    ...pick(review, ["id", "childId", "authorId", "from", "to", "status"]),
    areaKeys: coversOwnAreas
      ? membership.areaScope
      : review.areaKeys.filter((key) => isAreaInScope(membership, key)),
    createdAt: review.createdAt.toISOString(),
    issuedAt: review.issuedAt?.toISOString() ?? null,
  };
}

async function loadSnapshot(
  context: ServiceContext,
  caller: Caller,
  review: ReviewRecord,
): Promise<ReviewSnapshot & { unreadable?: true }> {
  if (review.status === "draft")
    return { ...EMPTY_SNAPSHOT, figures: await calculateReviewFigures(context, caller, review) };
  return (await context.store.getModel("reviewSnapshots").findRecord(review.id)) ?? EMPTY_SNAPSHOT;
}

async function loadSignatures({ store, t }: ServiceContext, members: Membership[]): Promise<SignatureLookup> {
  const users = await store.users.listUsers(members.map(({ userId }) => userId));
  return (key) => {
    const userId = members.find(({ id }) => id === key)?.userId ?? key;
    const user = users.find(({ id }) => id === userId);
    return { authorName: user?.displayName ?? t("labels.formerMember"), profession: user?.profession ?? "" };
  };
}

async function listReadableNotes(
  context: ServiceContext,
  membership: Membership,
  review: ReviewRecord,
  noteIds: string[],
): Promise<Note[]> {
  const records = await context.store.getModel("notes").listRecords({
    ...buildNoteQuery(membership, { id: { in: noteIds } }),
    anyOf: buildPackFilters(membership, review),
    direction: "asc",
  });
  return serializeNotes(context, records);
}

async function loadParentParts(
  { store }: ServiceContext,
  membership: Membership,
  { childId, omittedWinIds, parentNoteIds }: ReviewRecord,
  { attendance, allowances }: ReviewFigures,
): Promise<Pick<SavedReview, "attendance" | "allowances" | "omittedWinIds" | "parentNoteIds">> {
  if (!isParent(membership))
    return { attendance: null, allowances: [], omittedWinIds: [], parentNoteIds: [] };
  const records = await store.getModel("allowances").listRecords({ where: { childId, deletedAt: null } });
  const namedAllowances = allowances.flatMap((allowance) => {
    const record = records.find(({ id }) => id === allowance.id);
    return record ? { ...allowance, name: record.name } : [];
  });
  return { attendance, allowances: namedAllowances, omittedWinIds, parentNoteIds };
}

/** Those of `goals` that still exist, each in the area that it is in now. */
async function applyCurrentAreas(
  { store }: ServiceContext,
  childId: string,
  goals: TrackedGoal[],
): Promise<TrackedGoal[]> {
  const currentGoals = await store.progress.listMeasuredGoals(childId);
  return goals.flatMap(({ goal, progress }) => {
    const areaKey = currentGoals.find(({ id }) => id === goal.id)?.areaKey;
    // Parsing gives a default to each field that an older snapshot lacks.
    return areaKey
      ? { goal: { ...goalSchema.parse(goal), areaKey }, progress: { ...progress, areaKey } }
      : [];
  });
}

function resolveReferences(
  { goal, progress }: TrackedGoal,
  changes: Note[],
  getSignature: SignatureLookup,
): TrackedGoal {
  const authorAverages = progress.authorAverages.map((average) => ({
    ...average,
    authorName: getSignature(average.authorKey).authorName,
  }));
  const changeMarks = progress.changeMarks?.flatMap((mark) => {
    const note = changes.find(({ id }) => id === mark.noteId);
    return note ? { ...mark, label: buildExcerpt(note.body) } : [];
  });
  return { goal, progress: { ...progress, authorAverages, changeMarks } };
}

/** The one place that decides which parts of a review the caller reads, in a draft and once it is issued. */
export async function getSavedReview(
  context: ServiceContext,
  caller: Caller,
  reviewId: string,
): Promise<SavedReview> {
  const { store } = context;
  const review = await store.getModel("reviews").findRecord(reviewId);
  if (!review) throw createForbiddenError();
  const membership = authorize(context, caller, review.childId, "read");
  if (!canSeeReview(membership, review)) throw createForbiddenError();

  const { figures, sources, unreadable } = await loadSnapshot(context, caller, review);
  const members = await store.memberships.listMemberships(review.childId);
  const [child, getSignature, notes, comments, existingGoals, parentParts, retractions] = await Promise.all([
    store.getModel("children").findRecord(review.childId),
    loadSignatures(context, members),
    listReadableNotes(context, membership, review, figures.noteIds),
    store.getModel("reviewComments").listRecords({ where: { reviewId }, orderBy: ["createdAt", "id"] }),
    applyCurrentAreas(context, review.childId, figures.goals),
    loadParentParts(context, membership, review, figures),
    findRetractions(context, review, sources),
  ]);
  if (!child) throw createForbiddenError();

  const [goals, hiddenGoals] = partition(existingGoals, ({ goal }) =>
    isAreaInScope(membership, goal.areaKey),
  );
  const goalIds = new Set(goals.map(({ goal }) => goal.id));
  const isPartial = hiddenGoals.length > 0 || !canSeeAllReviewAreas(membership, review);
  const flaggedGoalIds = retractions.goalIds.filter((id) => goalIds.has(id));
  // A former member is in the team for sessions that the caller may not see. The circle shows the others anyway.
  const team = figures.team.filter(
    ({ authorKey }) =>
      !isPartial || members.some(({ id, status }) => id === authorKey && status === "active"),
  );
  const changes = notes.filter(({ kind }) => kind === "change");
  return {
    ...serializeSummary(membership, review),
    ...parentParts,
    child: pick(child, ["firstName", "dob"]),
    issuerName: review.issuedAt && getSignature(review.issuedBy).authorName,
    team: team.map(({ authorKey, role }) => ({ ...getSignature(authorKey), role })),
    goals: goals.map((goal) => resolveReferences(goal, changes, getSignature)),
    comments: comments
      .filter(({ goalId, authorId }) =>
        goalId ? goalIds.has(goalId) : !isPartial || authorId === caller.userId,
      )
      .map((comment) => ({
        ...pick(comment, ["id", "kind", "goalId", "body", "authorId", "unreadable"]),
        ...getSignature(comment.authorId),
      })),
    sessionTime: (isPartial ? [] : figures.sessionTime).map((total) => ({
      ...total,
      authorName: getSignature(total.authorKey).authorName,
    })),
    changes,
    wins: notes.filter(({ kind }) => kind === "win"),
    isPartial,
    // A whole copy stays flagged after an affected goal is deleted.
    isFlagged: isPartial
      ? flaggedGoalIds.length > 0
      : retractions.goalIds.length > 0 || retractions.affectsHours,
    flaggedGoalIds,
    unreadable,
  };
}

export async function listReviews(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<ReviewSummary[]> {
  const membership = authorize(context, caller, childId, "read");
  const reviews = await context.store
    .getModel("reviews")
    .listRecords({ where: { childId }, orderBy: ["to", "createdAt", "id"], direction: "desc" });
  return reviews
    .filter((review) => (review.status === "draft" || review.issuedAt) && canSeeReview(membership, review))
    .map((review) => serializeSummary(membership, review));
}

/** One review to a page, for the export. */
export async function* generateReviewPages(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): AsyncGenerator<SavedReview[]> {
  for (const { id } of await listReviews(context, caller, childId))
    yield [await getSavedReview(context, caller, id)];
}
