import {
  ACTIVITY_WINDOW_DAYS,
  DAY_MS,
  LIMITS,
  type Activity,
  type ActivityItem,
  type ActivityKind,
  type Child,
  type Membership,
} from "@inchstones/core";
import { keyBy, orderBy, uniq } from "es-toolkit";
import type { Arrival } from "../../models/activityModel";
import { ACTIVITY_SOURCES } from "../../models/activitySources";
import { findAuthorizedMembership, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { listHomePractices } from "../practices/practiceReadService";
import { buildExcerpt } from "../textExcerpt";

type DescribedArrival = Arrival & Pick<ActivityItem, "excerpt" | "variant">;

function getWindowStart({ clock }: ServiceContext): Date {
  return new Date(clock.now().getTime() - ACTIVITY_WINDOW_DAYS * DAY_MS);
}

/** Loads the records of the arrivals of one kind. One that was deleted in between is left out. */
async function describeArrivals(
  { store, t }: ServiceContext,
  memberships: Membership[],
  kind: ActivityKind,
  allArrivals: Arrival[],
): Promise<DescribedArrival[]> {
  const { tableName, where, describeRecord } = ACTIVITY_SOURCES[kind];
  const arrivals = allArrivals.filter((arrival) => arrival.kind === kind);
  if (!describeRecord) return arrivals.map((arrival) => ({ ...arrival, excerpt: "" }));

  const records = await store
    .getUntypedModel(tableName)
    .listRecords({ where: { ...where, id: { in: arrivals.map(({ id }) => id) } } });
  const recordsById = keyBy(records, ({ id }) => id);
  const membershipsByChildId = keyBy(memberships, ({ childId }) => childId);
  return arrivals.flatMap((arrival) => {
    const record = recordsById[arrival.id];
    if (!record) return [];
    const { text, variant } = describeRecord(record, membershipsByChildId[arrival.childId]!);
    return { ...arrival, variant, excerpt: record.unreadable ? t("labels.unreadable") : buildExcerpt(text) };
  });
}

async function loadItems(
  context: ServiceContext,
  memberships: Membership[],
  limit: number,
): Promise<Pick<Activity, "items" | "hasMore">> {
  const since = getWindowStart(context);
  const candidates = await context.store.activity.listArrivals({ memberships, since, limit: limit + 1 });
  const arrivals = candidates.slice(0, limit);
  const [getDisplayName, ...describedByKind] = await Promise.all([
    loadDisplayNames(
      context,
      arrivals.map(({ actorId }) => actorId),
    ),
    ...uniq(arrivals.map(({ kind }) => kind)).map((kind) =>
      describeArrivals(context, memberships, kind, arrivals),
    ),
  ]);
  const items = describedByKind.flat().map(({ actorId, arrivedAt, ...item }) => ({
    ...item,
    actorName: getDisplayName(actorId),
    arrivedAt: arrivedAt.toISOString(),
  }));
  return {
    items: orderBy(items, ["awaitsAnswer", "arrivedAt"], ["desc"]),
    hasMore: candidates.length > limit,
  };
}

export async function listActivity(
  context: ServiceContext,
  caller: Caller,
  limit: number,
): Promise<Activity> {
  const memberships = caller.memberships.flatMap(
    ({ childId }) => findAuthorizedMembership(caller, childId, "read") ?? [],
  );
  const [news, practices] = await Promise.all([
    loadItems(context, memberships, limit),
    listHomePractices(context, memberships),
  ]);
  return { ...news, practices };
}

/** Counts for all of `memberships` in one query, and returns a lookup by child id. */
export async function loadUnreadCounts(
  context: ServiceContext,
  memberships: Membership[],
): Promise<(childId: string) => Pick<Child, "unreadCount" | "unreadPostCount">> {
  const query = { memberships, since: getWindowStart(context), limit: LIMITS.unreadPerChild };
  const countsByChildId = keyBy(await context.store.activity.countUnread(query), ({ childId }) => childId);
  return (childId) => {
    const counts = countsByChildId[childId];
    return { unreadCount: counts?.count ?? 0, unreadPostCount: counts?.postCount ?? 0 };
  };
}
