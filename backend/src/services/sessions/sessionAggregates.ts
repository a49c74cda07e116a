import {
  getFutureThreshold,
  isGoalVisible,
  type LocationType,
  type Membership,
  type NextSteps,
  type SessionReader,
} from "@inchstones/core";
import type { SessionPeriod, SessionTimeTotal } from "../../models/sessionAggregateModel";
import type { StoredSession } from "../../models/sessionRows";
import type { SessionSelection } from "../../models/sessionSelection";
import type { ServiceContext } from "../context";
import { listGoalsInScope } from "../goals/goalService";
import { loadSessionReader, selectVisibleSessions } from "./sessionReadService";
import { serializeSessionSummary } from "./sessionSerializer";

export interface AggregateFilter extends SessionPeriod {
  /** Narrows the member's view to these areas, their own sessions included. Empty or absent means all. */
  areaKeys?: string[];
}

export interface LastOwnSession {
  goalIds: string[];
  locationType: LocationType;
  durationMin: number;
}

/** Without a start date, next steps are out of date once their author has logged this many sessions since. */
export const NEXT_STEPS_SEARCH_LIMIT = 100;

async function loadSelection(
  context: ServiceContext,
  membership: Membership,
  areaKeys: string[] = [],
): Promise<{ reader: SessionReader; selection: SessionSelection }> {
  const { childId } = membership;
  const reader = await loadSessionReader(context, membership);
  if (areaKeys.length === 0) return { reader, selection: selectVisibleSessions(childId, reader) };

  const goals = await listGoalsInScope(context, membership);
  const goalIds = goals.filter((goal) => areaKeys.includes(goal.areaKey)).map((goal) => goal.id);
  return { reader, selection: { childId, goalIds } };
}

function excludeFuture({ clock }: ServiceContext, { from, to }: SessionPeriod): SessionPeriod {
  const threshold = getFutureThreshold(clock.now());
  return { from, to: to && to < threshold ? to : threshold };
}

function listWorkedGoalIds(reader: SessionReader, session: StoredSession): string[] {
  return session.entries
    .filter((entry) => !entry.voided && isGoalVisible(reader, entry.goalId))
    .map((entry) => entry.goalId);
}

/** Counts and minutes, per author and location, of the sessions that the member sees, except voided and future ones. */
export async function sumSessionTime(
  context: ServiceContext,
  membership: Membership,
  { areaKeys, ...period }: AggregateFilter,
): Promise<SessionTimeTotal[]> {
  const { selection } = await loadSelection(context, membership, areaKeys);
  const totals = await context.store.sessions.sumSessionTime(selection, excludeFuture(context, period));
  return totals.sort(
    (a, b) => a.authorName.localeCompare(b.authorName) || a.locationType.localeCompare(b.locationType),
  );
}

/** Each author's latest next steps that the member may read, newest first. */
export async function listLatestNextSteps(
  context: ServiceContext,
  membership: Membership,
  { areaKeys, ...search }: AggregateFilter & { authorIds?: string[] },
): Promise<NextSteps[]> {
  const { reader, selection } = await loadSelection(context, membership, areaKeys);
  const searchLimit = search.from ? undefined : NEXT_STEPS_SEARCH_LIMIT;
  const sessions = await context.store.sessions.listLatestWithNextSteps(selection, {
    ...search,
    ...excludeFuture(context, search),
    searchLimit,
  });

  return sessions.flatMap((session) => {
    const summary = serializeSessionSummary(reader, session);
    if (!summary?.nextSteps) return [];
    return {
      sessionId: summary.id,
      authorId: summary.authorId,
      authorName: summary.authorName,
      startedAt: summary.startedAt,
      nextSteps: summary.nextSteps,
      goalIds: listWorkedGoalIds(reader, session),
    };
  });
}

/** The choices in the member's own latest session, which a new session starts from. */
export async function findLastOwnSession(
  context: ServiceContext,
  membership: Membership,
): Promise<LastOwnSession | null> {
  const session = await context.store.sessions.findLatestByAuthor(membership.childId, membership.userId);
  if (!session) return null;
  return {
    goalIds: listWorkedGoalIds(await loadSessionReader(context, membership), session),
    locationType: session.locationType,
    durationMin: session.durationMin,
  };
}
