import type { Home, Membership, NextSteps } from "@inchstones/core";
import { DateTime } from "luxon";
import { authorize, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { listGoalsInScope } from "./goalService";
import { findLatestPost } from "./postService";
import { listGoalTrends } from "./progressService";
import { findLastOwnSession, listLatestNextSteps, sumSessionTime } from "./sessionAggregates";

async function listTherapistNextSteps(context: ServiceContext, membership: Membership): Promise<NextSteps[]> {
  const members = await context.store.memberships.listMemberships(membership.childId);
  const authorIds = members
    .filter(({ role, status }) => role === "therapist" && status === "active")
    .map(({ userId }) => userId);
  return authorIds.length > 0 ? listLatestNextSteps(context, membership, { authorIds }) : [];
}

export async function getHome(context: ServiceContext, caller: Caller, childId: string): Promise<Home> {
  const membership = authorize(context, caller, childId, "read");
  const weekStart = DateTime.fromJSDate(context.clock.now(), { zone: membership.childTimeZone }).startOf(
    "week",
  );
  const week = { from: weekStart.toJSDate(), to: weekStart.plus({ weeks: 1 }).toJSDate() };
  const activeGoals = (await listGoalsInScope(context, membership)).filter(
    (goal) => goal.status === "active",
  );

  const [weekTotals, latestPost, trends, nextSteps, lastOwnSession] = await Promise.all([
    sumSessionTime(context, membership, week),
    findLatestPost(context, childId),
    listGoalTrends(context, membership, activeGoals),
    listTherapistNextSteps(context, membership),
    findLastOwnSession(context, membership),
  ]);
  return {
    activeGoals: activeGoals.length,
    sessionsThisWeek: weekTotals.reduce((count, total) => count + total.sessionCount, 0),
    weekEndsAt: week.to.toISOString(),
    latestPost,
    trends,
    nextSteps,
    lastOwnSession,
  };
}
