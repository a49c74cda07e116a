import {
  DEFAULT_PROGRESS_WINDOW,
  endpoints,
  type Child,
  type Endpoint,
  type EndpointName,
  type Goal,
  type GoalProgress,
  type GoalTrend,
  type Post,
} from "@inchstones/core";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { isEqual } from "es-toolkit";
import appConfig from "../../../app.json";
import type { ApiResponse } from "../../api/client";
import type { ServerClock } from "../../api/serverClock";
import { findEndpointName } from "./cachedQueries";
import type { PersistedQuery } from "./cacheSerializer";
import { isPagedData } from "./pages";
import { REVISION_MARKS_KEY } from "./revisionMarks";

/** Each release parses the rows of earlier ones, which gives them the defaults of its schemas. */
export const CACHE_VERSION = appConfig.expo.version;
/** The rows of this version have their fetch times on the device's clock. */
const DEVICE_TIME_CACHE_VERSION = "1";

function addDefaults(stored: object, defaults: object): object {
  return { ...defaults, ...stored };
}

function upgradeChild(child: Child): object {
  const from = new Date(0).toISOString();
  const assignmentPeriods = child.assignedOrgs.map(({ id, name }) => ({
    orgId: id,
    orgName: name,
    from,
    to: null,
  }));
  return addDefaults(child, { weekStartDay: 1, revision: "", assignmentPeriods });
}

function upgradeGoal(goal: Goal): object {
  const staysAtOrBelow = goal.measureType === "count" && goal.baseline === 0 && goal.target === 0;
  return addDefaults(goal, { staysAtOrBelow, statusHistory: [] });
}

function upgradeTrend(trend: GoalTrend): object {
  // The stored trend is of one window, so it gives no overall verdict.
  const overall: GoalTrend["overall"] = {
    trend: "not-enough-data",
    verdict: "too-early",
    recentDrop: false,
    startValue: null,
    currentValue: null,
    since: null,
  };
  return addDefaults(trend, {
    achievedAt: null,
    overall,
    suggestedWindow: DEFAULT_PROGRESS_WINDOW,
    suggestPlanReview: false,
  });
}

function upgradeGoalProgress(goal: GoalProgress): object {
  // Stored points name no author or place, so they are drawn as one person's.
  const points = goal.points.map((point) => addDefaults(point, { authorKey: "", locationType: "home" }));
  return { ...addDefaults(upgradeTrend(goal), { authorAverages: [] }), points };
}

function upgradePost(post: Post): object {
  return addDefaults(post, { editedAt: null, deletedAt: null });
}

const RESPONSE_UPGRADES: Record<string, (stored: never) => object> = {
  listChildren: ({ children }) => ({ children: children.map(upgradeChild) }),
  listGoals: ({ goals }) => ({ goals: goals.map(upgradeGoal) }),
  getHome: (home) => ({
    ...home,
    trends: home.trends.map((trend) => addDefaults(upgradeTrend(trend), { sparkline: [] })),
    latestPost: home.latestPost && upgradePost(home.latestPost),
  }),
  getProgress: (progress) => ({ ...progress, goals: progress.goals.map(upgradeGoalProgress) }),
  listPosts: (page) => ({ ...page, posts: page.posts.map(upgradePost) }),
} satisfies { [Name in EndpointName]?: (stored: ApiResponse<Name>) => object };

/** Returns undefined if the query's data, with its defaults, is still not a valid response. */
function upgradeQueryData({ queryKey, state: { data } }: PersistedQuery): unknown {
  const name = findEndpointName(queryKey);
  // The marks say when the responses were last confirmed. Without them, these would expire early.
  if (!name) return isEqual(queryKey, REVISION_MARKS_KEY) ? data : undefined;
  const storedResponses = isPagedData(data) ? data.pages : [data];
  const { response: schema }: Endpoint = endpoints[name];
  const responses = storedResponses.map(
    (stored) => schema?.safeParse(RESPONSE_UPGRADES[name]?.(stored as never) ?? stored).data,
  );
  if (responses.includes(undefined)) return undefined;
  return isPagedData(data) ? { ...data, pages: responses } : responses[0];
}

/** Brings a row of another version up to date, so that a phone that is updated while offline can still log. */
export function upgradeCacheRow(row: PersistedClient, clock: ServerClock): PersistedClient {
  if (row.buster === CACHE_VERSION) return row;
  const nowMs = clock.getTime().getTime();
  const offsetMs = row.buster === DEVICE_TIME_CACHE_VERSION ? nowMs - Date.now() : 0;

  const queries = row.clientState.queries.flatMap((query) => {
    const data = upgradeQueryData(query);
    const dataUpdatedAt = Math.min(query.state.dataUpdatedAt + offsetMs, nowMs);
    return data ? { ...query, state: { ...query.state, data, dataUpdatedAt, isInvalidated: true } } : [];
  });
  return { ...row, buster: CACHE_VERSION, clientState: { ...row.clientState, queries } };
}
