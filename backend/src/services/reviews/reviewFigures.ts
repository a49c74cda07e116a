import {
  canSeeReview,
  countAttendance,
  getEndOfDate,
  getStartOfDate,
  getZonedDate,
  hasAccessEnded,
  hasPermission,
  isParent,
  isScoped,
  type Membership,
  type TrackedGoal,
} from "@inchstones/core";
import { groupBy, isSubset, pick } from "es-toolkit";
import type { CallerMembership } from "../../models/authTokenModel";
import type { ReviewFigures, ReviewRecord } from "../../models/tables/reviews";
import { authorize, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { listGoals } from "../goals/goalService";
import { buildPackFilters, listPackWins, loadChartChanges, type ChartChanges } from "../notes/chartNotes";
import { loadHoursAndAttendance } from "../schedule/allowanceService";
import { buildVisitScope } from "../schedule/scheduleAccess";
import { loadVisits } from "../schedule/visitService";
import { sumSessionTime } from "../sessions/sessionAggregates";
import { listGoalsAtPeriodEnd } from "./reviewService";

export function getReviewBounds({ from, to }: ReviewRecord, timeZone: string): { from: Date; to: Date } {
  return { from: getStartOfDate(from, timeZone), to: getEndOfDate(to, timeZone) };
}

/** A change's comparison is bounded only by changes that its readers share, so a hidden one leaves no trace. */
async function loadReviewChanges(
  context: ServiceContext,
  membership: CallerMembership,
  review: ReviewRecord,
): Promise<ChartChanges> {
  const bounds = getReviewBounds(review, membership.childTimeZone);
  const allChanges = await loadChartChanges(
    context,
    membership,
    bounds,
    buildPackFilters(membership, review),
  );
  const changesByNoteId = new Map<string, ChartChanges>();
  const groups = groupBy(allChanges.records, ({ audience, areaKey }) => `${audience} ${areaKey}`);
  for (const notes of Object.values(groups)) {
    const { audience, areaKey } = notes[0]!;
    const changes =
      audience === "parents"
        ? allChanges
        : await loadChartChanges(context, membership, bounds, [
            { audience: "circle" },
            { audience, areaKey },
          ]);
    for (const { id } of notes) changesByNoteId.set(id, changes);
  }
  return {
    records: allChanges.records,
    listMarks: (entryData) =>
      allChanges.listMarks(entryData).flatMap(({ noteId }) =>
        changesByNoteId
          .get(noteId)!
          .listMarks(entryData)
          .filter((mark) => mark.noteId === noteId),
      ),
  };
}

/** Visits and allowances have no area, so a review of some areas counts only those of `teamUserIds`. */
async function loadScheduleFigures(
  context: ServiceContext,
  membership: CallerMembership,
  { childId, from, to, areaKeys }: ReviewRecord,
  teamUserIds: string[],
): Promise<Pick<ReviewFigures, "attendance" | "allowances">> {
  const now = context.clock.now();
  const today = getZonedDate(now, membership.childTimeZone);
  if (!isParent(membership) || from > today) return { attendance: null, allowances: [] };

  const span = { from, to: to < today ? to : today };
  let { attendance, allowances } = await loadHoursAndAttendance(context, membership, span);
  if (areaKeys.length > 0) {
    const scope = buildVisitScope({ childId, therapistId: { in: teamUserIds } });
    attendance = countAttendance(await loadVisits(context, scope, span), now);
    allowances = allowances.filter(
      ({ therapistIds }) => therapistIds.length > 0 && isSubset(teamUserIds, therapistIds),
    );
  }
  return {
    attendance,
    allowances: allowances.map((allowance) =>
      pick(allowance, ["id", "from", "to", "minutes", "usedMinutes"]),
    ),
  };
}

/** A therapist who sees every area is in a review of some areas only if she has worked in them. */
function coversReviewAreas(member: Membership, review: ReviewRecord): boolean {
  if (!hasPermission(member, "logSession") || !canSeeReview(member, review)) return false;
  return review.areaKeys.length === 0 || member.role !== "therapist" || isScoped(member);
}

function replaceWithReferences(
  { goal, progress }: TrackedGoal,
  getMemberKey: (authorKey: string) => string,
): TrackedGoal {
  return {
    goal: { ...goal, createdBy: null },
    progress: {
      ...progress,
      points: progress.points.map((point) => ({ ...point, authorKey: getMemberKey(point.authorKey) })),
      authorAverages: progress.authorAverages.map((average) => ({
        ...average,
        authorKey: getMemberKey(average.authorKey),
        authorName: "",
      })),
      changeMarks: progress.changeMarks?.map((mark) => ({ ...mark, label: "" })),
    },
  };
}

/** The figures of `review` from the record as it is now, within the caller's areas. */
export async function calculateReviewFigures(
  context: ServiceContext,
  caller: Caller,
  review: ReviewRecord,
): Promise<ReviewFigures> {
  const { childId, areaKeys, omittedWinIds } = review;
  const membership = authorize(context, caller, childId, "read");
  const bounds = getReviewBounds(review, membership.childTimeZone);
  const goals = (await listGoals(context, caller, childId)).filter(
    ({ areaKey }) => areaKeys.length === 0 || areaKeys.includes(areaKey),
  );
  const changes = await loadReviewChanges(context, membership, review);
  const trackedGoals = await listGoalsAtPeriodEnd(context, membership, goals, bounds, changes);
  const wins = await listPackWins(context, membership, bounds, buildPackFilters(membership, review));
  const sessionTime = await sumSessionTime(context, membership, { ...bounds, areaKeys });

  const members = await context.store.memberships.listMemberships(childId);
  const getMemberKey = (authorKey: string): string =>
    members.find(({ userId }) => userId === authorKey)?.id ?? authorKey;
  const sessionAuthorIds = sessionTime.map(({ authorKey }) => authorKey);
  const team = members.filter(
    (member) =>
      sessionAuthorIds.includes(member.userId) ||
      (coversReviewAreas(member, review) &&
        !hasAccessEnded(member, membership.childTimeZone, context.clock.now())),
  );
  const teamUserIds = team.map(({ userId }) => userId);

  return {
    ...(await loadScheduleFigures(context, membership, review, teamUserIds)),
    goals: trackedGoals.map((trackedGoal) => replaceWithReferences(trackedGoal, getMemberKey)),
    sessionTime: sessionTime.map((total) => ({
      ...pick(total, ["locationType", "sessionCount", "minutes"]),
      authorKey: getMemberKey(total.authorKey),
      authorName: "",
    })),
    team: team.map(({ id, role }) => ({ authorKey: id, role })),
    noteIds: [...changes.records, ...wins.filter(({ id }) => !omittedWinIds.includes(id))].map(
      ({ id }) => id,
    ),
  };
}
