import { getWeekBounds, type Home, type Membership, type NextSteps } from "@inchstones/core";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import { findLatestPost } from "../board/postService";
import type { ServiceContext } from "../context";
import { listGoalTrends, listMeasuredGoalsInScope } from "../goals/progressService";
import { findLastOwnSession, listLatestNextSteps, sumSessionTime } from "../sessions/sessionAggregates";
import { findAboutMe } from "./aboutMeService";

async function listTherapistNextSteps(context: ServiceContext, membership: Membership): Promise<NextSteps[]> {
  const members = await context.store.memberships.listMemberships(membership.childId);
  const authorIds = members
    .filter(({ role, status }) => role === "therapist" && status === "active")
    .map(({ userId }) => userId);
  return authorIds.length > 0 ? listLatestNextSteps(context, membership, { authorIds }) : [];
}

export async function getHome(context: ServiceContext, caller: Caller, childId: string): Promise<Home> {
  const membership = authorize(context, caller, childId, "read");
  const [goals, weekStartDay] = await Promise.all([
    listMeasuredGoalsInScope(context, membership),
    context.store.children.findWeekStartDay(childId),
  ]);
  if (!weekStartDay) throw createForbiddenError();
  const week = getWeekBounds({ timeZone: membership.childTimeZone, weekStartDay }, context.clock.now());
  const activeGoals = goals.filter((goal) => goal.status === "active");

  const [weekTotals, latestPost, trends, nextSteps, lastOwnSession, aboutMe] = await Promise.all([
    sumSessionTime(context, membership, week),
    findLatestPost(context, childId),
    listGoalTrends(context, membership, goals),
    listTherapistNextSteps(context, membership),
    findLastOwnSession(context, membership),
    findAboutMe(context, childId),
  ]);
  return {
    activeGoals: activeGoals.length,
    sessionsThisWeek: weekTotals.reduce((count, total) => count + total.sessionCount, 0),
    weekEndsAt: week.to.toISOString(),
    latestPost,
    trends,
    nextSteps,
    lastOwnSession,
    aboutMe,
  };
}
