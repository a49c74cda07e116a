import { isAreaInScope, isParent, isScoped, type Child, type Membership } from "@inchstones/core";
import { matchQuery, type Query, type QueryClient } from "@tanstack/react-query";
import { mapValues } from "es-toolkit";
import { buildScopeKey } from "../../api/queries";
import { hasErrorCode } from "../../api/requestError";
import type { Unsubscribe } from "../../device/types";
import {
  buildGoalsKey,
  CHILDREN_KEY,
  findCachedChild,
  followsRevisions,
  getCachedChildren,
  getCachedGoals,
  getQueryCachePolicy,
  hasData,
  parseQueryKey,
  RECENT_SESSIONS_QUERY_NAME,
} from "./cachedQueries";
import { subscribeToChildList, subscribeToQueryData } from "./queryEvents";

/** Every member may read these, so a 403 means that the membership has ended. */
const MEMBER_QUERY_NAMES = ["listGoals", "getHome", RECENT_SESSIONS_QUERY_NAME];
const CHILD_LIST_QUERY_NAMES = ["listChildren", "listDeletedChildren"];

function hasAccessNarrowed(previous: Membership, current: Membership): boolean {
  if (previous.role === "owner" && current.role !== "owner") return true;
  if (isParent(previous) && !isParent(current)) return true;
  if (!isScoped(previous)) return isScoped(current);
  return previous.areaScope.some((areaKey) => !isAreaInScope(current, areaKey));
}

/** Resets the stored account-level responses that mention the child, such as the news and the timetable. */
function resetAccountQueries(queryClient: QueryClient, revokedChildId: string): void {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: buildScopeKey(null),
    predicate: ({ queryKey, state }) =>
      !CHILD_LIST_QUERY_NAMES.includes(parseQueryKey(queryKey).name ?? "") &&
      getQueryCachePolicy(queryKey).mode !== "notStored" &&
      JSON.stringify(state.data ?? null).includes(revokedChildId),
  });
  for (const { queryKey } of queries) void queryClient.resetQueries({ queryKey, exact: true });
}

/** Takes the child's rows out of the timetable and the news, so that the other children's stay readable offline. */
function removeChildRows(queryClient: QueryClient, lostChildId: string): void {
  const isKept = ({ childId }: { childId?: string }): boolean => childId !== lostChildId;
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => hasData(query) && followsRevisions(query.queryKey) });
  for (const { queryKey, state } of queries) {
    const data = mapValues(state.data as Record<string, unknown>, (value) =>
      Array.isArray(value) ? value.filter(isKept) : value,
    );
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    // A response that is on its way may still have the rows.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

function watchChildList(queryClient: QueryClient): Unsubscribe {
  let previousChildren = getCachedChildren(queryClient);

  return subscribeToChildList(queryClient, () => {
    const childrenById = new Map<string, Child>(
      getCachedChildren(queryClient).map((child) => [child.id, child]),
    );
    queryClient.removeQueries({
      predicate({ queryKey }) {
        const { childId } = parseQueryKey(queryKey);
        return childId !== undefined && !childrenById.has(childId);
      },
    });
    for (const previous of previousChildren) {
      const current = childrenById.get(previous.id);
      if (current && !hasAccessNarrowed(previous.membership, current.membership)) continue;
      void queryClient.resetQueries({ queryKey: buildScopeKey(previous.id) });
      if (!current) removeChildRows(queryClient, previous.id);
      resetAccountQueries(queryClient, previous.id);
    }
    previousChildren = [...childrenById.values()];
  });
}

function isScopedMember(queryClient: QueryClient, childId: string): boolean {
  const child = findCachedChild(queryClient, childId);
  return child !== undefined && isScoped(child.membership);
}

/**
 * A goal that leaves a scoped member's list may have moved out of their areas. For anyone else it was deleted,
 * and so had no entries.
 */
function watchGoalLists(queryClient: QueryClient): Unsubscribe {
  const getGoalIds = (childId: string): string[] => getCachedGoals(queryClient, childId).map(({ id }) => id);
  const goalIdsByChildId = new Map(getCachedChildren(queryClient).map(({ id }) => [id, getGoalIds(id)]));

  return subscribeToQueryData(queryClient, (goalsQuery) => {
    const { childId } = parseQueryKey(goalsQuery.queryKey);
    if (!childId || !matchQuery({ queryKey: buildGoalsKey(childId), exact: true }, goalsQuery)) return;

    const previousIds = goalIdsByChildId.get(childId) ?? [];
    const currentIds = getGoalIds(childId);
    goalIdsByChildId.set(childId, currentIds);
    if (!isScopedMember(queryClient, childId) || previousIds.every((id) => currentIds.includes(id))) return;
    void queryClient.resetQueries({
      queryKey: buildScopeKey(childId),
      predicate: (query) => query !== goalsQuery,
    });
    resetAccountQueries(queryClient, childId);
  });
}

function dropForbiddenData(queryClient: QueryClient, query: Query): void {
  if (query.state.data !== undefined) query.setState({ data: undefined, dataUpdatedAt: 0 });

  const { childId, name = "" } = parseQueryKey(query.queryKey);
  const listState = queryClient.getQueryState(CHILDREN_KEY);
  if (!childId || !listState?.data) return;
  if (MEMBER_QUERY_NAMES.includes(name)) {
    const children = getCachedChildren(queryClient).filter(({ id }) => id !== childId);
    queryClient.setQueryData(CHILDREN_KEY, { children }, { updatedAt: listState.dataUpdatedAt });
  } else {
    void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY }, { cancelRefetch: false });
  }
}

/** Refetches the lists that reveal lost access to the child, whichever screen is open. */
export function refetchAccess(queryClient: QueryClient, childId: string): void {
  // If no screen shows the goals, the prefetcher fetches them when the children arrive.
  if (isScopedMember(queryClient, childId))
    void queryClient.invalidateQueries({ queryKey: buildGoalsKey(childId) });
  void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
}

/** Drops cached data as soon as a response shows that the user may no longer see it. */
export function watchAccessRevocation(queryClient: QueryClient): Unsubscribe[] {
  return [
    watchChildList(queryClient),
    watchGoalLists(queryClient),
    queryClient.getQueryCache().subscribe((event) => {
      const error = event.type === "updated" && event.action.type === "error" && event.action.error;
      if (hasErrorCode(error, "forbidden", "circle-held", "second-factor-required"))
        dropForbiddenData(queryClient, event.query);
    }),
  ];
}
