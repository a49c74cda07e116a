import { activityKindSchema, ALL_TOPICS, type ActivityKind, type Membership } from "@inchstones/core";
import { and, desc, eq, inArray, lt, notInArray, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { countBy, orderBy, partition, union } from "es-toolkit";
import { escapeLiteral } from "pg";
import type { ActivitySource } from "./activitySource";
import { ACTIVITY_SOURCES } from "./activitySources";
import type { Database } from "./database";
import { getDeclaredTable } from "./declaredTables";
import { runPreparedQuery } from "./preparedQuery";
import { getReadRule, listAudienceKeys } from "./readScope";
import { seenMarks, type SeenMarkRecord } from "./tables/activity";

export interface ActivityQuery {
  /** Of one user. */
  memberships: Membership[];
  since: Date;
  limit: number;
}

export interface Arrival {
  kind: ActivityKind;
  id: string;
  childId: string;
  actorId: string;
  arrivedAt: Date;
  isUnread: boolean;
  awaitsAnswer: boolean;
}

export interface UnreadCount {
  childId: string;
  count: number;
  postCount: number;
}

export interface ActivityModel {
  /** Requests, then what is unread, then the rest; each newest first. */
  listArrivals(query: ActivityQuery): Promise<Arrival[]>;
  /** One for each membership. Both counts stop at `limit`. */
  countUnread(query: ActivityQuery): Promise<UnreadCount[]>;
  /** Stores `mark`, unless the stored one is later. */
  advanceSeenMark(mark: SeenMarkRecord): Promise<void>;
  /** Of the member's marks on single records, keeps the latest `keepCount`. */
  pruneRecordMarks(member: Pick<Membership, "userId" | "childId">, keepCount: number): Promise<void>;
}

/** The topics that are not the id of a record. */
export const GENERAL_TOPICS: string[] = [ALL_TOPICS, ...activityKindSchema.options];

// In the SQL below, `changed` is a row of a source, as the read rules name it, and `m` is the reader's membership.

function getColumnSql(column: string): string {
  return `changed.${toSnakeCase(column)}`;
}

/** The SQL form of `isCoveredByMark`, negated. Nothing is unread that arrived before the member joined. */
export function buildUnreadSql(kind: ActivityKind): string {
  const { arrivalColumn, itemIdColumn = "id" } = ACTIVITY_SOURCES[kind];
  const arrivedAt = getColumnSql(arrivalColumn);
  const marksSql = "from seen_marks where user_id = m.user_id and child_id = m.child_id";
  // Most unread rows arrived after the latest mark of any topic, and need no lookup of their own.
  return `${arrivedAt} >= m.created_at
    and ${arrivedAt} > (select coalesce(max(seen_through), '-infinity') ${marksSql} and topic in ('${ALL_TOPICS}', '${kind}'))
    and (${arrivedAt} > (select coalesce(max(seen_through), '-infinity') ${marksSql})
      or ${arrivedAt} > coalesce((select seen_through ${marksSql} and topic = ${getColumnSql(itemIdColumn)}::text), '-infinity'))`;
}

function buildReadableSql({ tableName, buildGoalMatchSql }: ActivitySource): string {
  const { scope } = getDeclaredTable(tableName);
  if (Array.isArray(scope)) {
    const keysSql = scope.flatMap((readers) => getReadRule(readers).audiencesSql);
    return `array[${keysSql.join(", ")}] && reader."audienceKeys"`;
  }
  if (!buildGoalMatchSql)
    throw new Error(`Table "${tableName}" has a joined scope, so its source needs buildGoalMatchSql`);
  const goalIdsSql = `select id from goals where child_id = m.child_id and 'area:' || area_key = any(reader."audienceKeys")`;
  return `('allAreas' = any(reader."audienceKeys") or (${buildGoalMatchSql(goalIdsSql)}))`;
}

/** An index scan that stops at the limit, so that its cost does not grow with history. */
function buildScanSql(kind: ActivityKind, isUnread: boolean): string {
  const source = ACTIVITY_SOURCES[kind];
  const { tableName, itemIdColumn, where, awaitsAnswer = false } = source;
  const actorId = getColumnSql(source.actorColumn);
  const arrivedAt = getColumnSql(source.arrivalColumn);
  const conditions = [
    "changed.child_id = m.child_id",
    `${actorId} <> m.user_id`,
    // With `not`, PostgreSQL may merge one index range for each negated term, and sort all their rows.
    isUnread ? buildUnreadSql(kind) : `(${buildUnreadSql(kind)}) is false`,
    buildReadableSql(source),
    ...Object.entries(where).map(
      ([column, value]) =>
        `${getColumnSql(column)} ${value === null ? "is null" : `= ${escapeLiteral(String(value))}`}`,
    ),
  ];
  if (source.conditionSql) conditions.push(source.conditionSql);
  if (!awaitsAnswer) conditions.push(`${arrivedAt} >= bounds.since`);
  return `(
    select ${itemIdColumn ? `distinct ${getColumnSql(itemIdColumn)}` : "changed.id"} as id, m.child_id as "childId",
      '${kind}' as kind, ${actorId} as "actorId", ${arrivedAt} as "arrivedAt",
      ${isUnread} as "isUnread", ${awaitsAnswer} as "awaitsAnswer"
    from ${toSnakeCase(tableName)} as changed where ${conditions.join(" and ")}
    order by ${arrivedAt} desc limit bounds.row_limit)`;
}

function buildScansSql(kinds: ActivityKind[], { isUnread }: { isUnread: boolean }): SQL {
  return sql.raw(kinds.map((kind) => buildScanSql(kind, isUnread)).join(" union all "));
}

const [REQUEST_KINDS, NEWS_KINDS] = partition(
  activityKindSchema.options,
  (kind) => ACTIVITY_SOURCES[kind].awaitsAnswer === true,
);
/** Posts come first, so that one limit serves both of a child's counts. */
const UNREAD_SQL = buildScansSql(union(["post"], activityKindSchema.options), { isUnread: true });
const READ_REQUESTS_SQL = buildScansSql(REQUEST_KINDS, { isUnread: false });
const READ_NEWS_SQL = buildScansSql(NEWS_KINDS, { isUnread: false });

function buildReadersSql({ memberships, since, limit }: ActivityQuery): SQL {
  const readers = memberships.map((membership) => ({
    id: membership.id,
    audienceKeys: listAudienceKeys(membership),
  }));
  // `offset 0` hides the bounds from the planner. Otherwise, on large tables, it plans every execution anew, which
  // takes several times as long as the scans.
  return sql`
    (select ${since}::timestamptz as since, ${limit}::int as row_limit offset 0) as bounds,
    json_to_recordset(${JSON.stringify(readers)}) as reader(id uuid, "audienceKeys" text[]),
    lateral (select user_id, child_id, access, created_at from memberships where id = reader.id limit 1) as m`;
}

/** A scan first reads this many times a child's even share of the page. */
const SCAN_MARGIN = 3;

/** The children that have a scan whose `scanLimit` rows are all in `arrivals`, so its next row may belong there too. */
function findTruncatedChildIds(arrivals: Arrival[], scanLimit: number): Set<string> {
  const getScanKey = ({ childId, kind, isUnread }: Arrival): string => `${childId}/${kind}/${isUnread}`;
  const rowCounts = countBy(arrivals, getScanKey);
  return new Set(
    arrivals.filter((arrival) => rowCounts[getScanKey(arrival)] === scanLimit).map(({ childId }) => childId),
  );
}

export function createActivityModel(database: Database): ActivityModel {
  const { orm } = database;

  /** Like `listArrivals`, but reads at most `scanLimit` rows in each scan. */
  function listScannedArrivals(query: ActivityQuery, scanLimit: number): Promise<Arrival[]> {
    // A subquery, for the reason given in `buildReadersSql`.
    const limitSql = sql`(select ${query.limit}::int)`;
    const buildNewestSql = (scansSql: SQL): SQL => sql`(
      select item.* from ${buildReadersSql({ ...query, limit: scanLimit })}, lateral (${scansSql}) as item
      order by "awaitsAnswer" desc, "arrivedAt" desc, kind, item.id limit ${limitSql})`;
    // Branches that have a limit run in order, so what is read is scanned only if there is room for it.
    return runPreparedQuery(
      database,
      sql`${buildNewestSql(sql`${UNREAD_SQL} union all ${READ_REQUESTS_SQL}`)}
      union all ${buildNewestSql(READ_NEWS_SQL)} limit ${limitSql}`,
    );
  }

  return {
    // A full page from every child would be mostly discarded, so each starts with a share of one.
    async listArrivals(query) {
      const { memberships, limit } = query;
      const scanLimit = Math.min(limit, Math.ceil((SCAN_MARGIN * limit) / memberships.length));
      const arrivals = await listScannedArrivals(query, scanLimit);
      const truncatedIds = findTruncatedChildIds(arrivals, scanLimit);
      if (scanLimit === limit || truncatedIds.size === 0) return arrivals;

      const isTruncated = ({ childId }: { childId: string }): boolean => truncatedIds.has(childId);
      const rescanned = await listScannedArrivals(
        { ...query, memberships: memberships.filter(isTruncated) },
        limit,
      );
      const candidates = [...rescanned, ...arrivals.filter((arrival) => !isTruncated(arrival))];
      return orderBy(candidates, ["awaitsAnswer", "isUnread", "arrivedAt"], ["desc"]).slice(0, limit);
    },

    countUnread: (query) =>
      runPreparedQuery(
        database,
        sql`select m.child_id as "childId", counts.* from ${buildReadersSql(query)}, lateral (
          select count(*)::int, count(*) filter (where kind = 'post')::int as "postCount"
          from (${UNREAD_SQL} limit bounds.row_limit) as item
        ) as counts`,
      ),

    async advanceSeenMark(mark) {
      await orm
        .insert(seenMarks)
        .values(mark)
        .onConflictDoUpdate({
          target: [seenMarks.userId, seenMarks.childId, seenMarks.topic],
          set: { seenThrough: mark.seenThrough },
          setWhere: lt(seenMarks.seenThrough, mark.seenThrough),
        });
    },

    async pruneRecordMarks({ userId, childId }, keepCount) {
      const isMemberMark = and(eq(seenMarks.userId, userId), eq(seenMarks.childId, childId));
      const excessTopics = orm
        .select({ topic: seenMarks.topic })
        .from(seenMarks)
        .where(and(isMemberMark, notInArray(seenMarks.topic, GENERAL_TOPICS)))
        .orderBy(desc(seenMarks.seenThrough))
        .offset(keepCount);
      await orm.delete(seenMarks).where(and(isMemberMark, inArray(seenMarks.topic, excessTopics)));
    },
  };
}
