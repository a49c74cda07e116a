import { buildEntryData, calculateGoalProgress, DAY_MS } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import { getTrendDependencies } from "../../backend/src/services/goals/trendDependencies";
import { buildEntry, logSession, type TestUser } from "./api";
import { buildEntrySeries } from "./entrySeries";

const FIRST_DAY_MS = Date.parse("2026-03-02T10:00:00Z");

export function buildGoal(overrides = {}) {
  return {
    id: "goal-1",
    childId: "child-1",
    areaKey: "motor",
    title: "Stack five blocks",
    measureType: "percent",
    unit: "",
    ratingLabels: [],
    allowedHelp: "",
    countBasis: "session",
    countsDistinct: false,
    episodeSummary: "total",
    steps: [],
    successRule: null,
    baseline: 20,
    target: 80,
    targetDate: null,
    status: "active",
    achievedAt: null,
    staysAtOrBelow: false,
    history: [],
    statusHistory: [],
    createdAt: new Date(FIRST_DAY_MS).toISOString(),
    ...overrides,
  };
}

/** One point per value. `days` count from 2 March 2026, and default to one a week. */
export function buildPoints(values: number[], days = values.map((_, index) => 7 * index)) {
  return values.map((value, index) => ({
    sessionId: `session-${index}`,
    startedAt: new Date(FIRST_DAY_MS + days[index] * DAY_MS).toISOString(),
    value,
    authorKey: "author-1",
    locationType: "home",
  }));
}

/** Runs the server's calculation over `points`, on the day of the last one. */
export function calculateProgress(goal, points, timeZone = "UTC") {
  const series = buildEntrySeries(points);
  const firstEntryAt = points.length > 0 ? new Date(points[0].startedAt) : null;
  const total = sumBy(points, ({ value }) => value);
  const stored = { series, latestSeries: series, total, latestTotal: total, firstEntryAt };
  const dependencies = getTrendDependencies(timeZone, new Date(points.at(-1)?.startedAt ?? FIRST_DAY_MS));
  const data = buildEntryData(goal, stored, dependencies);
  return calculateGoalProgress(
    { ...goal, createdAt: new Date(goal.createdAt) },
    { ...data, overallSeries: data.series },
    dependencies,
    (authorKey) => ({ authorKey, authorName: `Name of ${authorKey}` }),
  );
}

export function getInstantDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** Logs a session with one entry for `goal` through the API. */
export function logGoalValue(user: TestUser, goal, value: number, startedAt: string, overrides = {}) {
  return logSession(user, goal.childId, { startedAt, entries: [buildEntry(goal.id, value)], ...overrides });
}
