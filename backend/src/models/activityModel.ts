import { activityKindSchema, ALL_TOPICS, type ActivityKind, type Membership } from "@inchstones/core";
import { and, desc, eq, inArray, lt, notInArray, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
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
  kind: ActivityKind;
  count: number;
}

export interface ActivityModel {
  /** Requests, then what is unread, then the rest; each newest first. */
  listArrivals(query: ActivityQuery): Promise<Arrival[]>;
  /** Each count stops at `limit`. Zeros are left out. */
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
  return `${arrivedAt} >= m.created_at
    and ${arrivedAt} > (select coalesce(max(seen_through), '-infinity') ${marksSql} and topic in ('${ALL_TOPICS}', '${kind}'))
    and ${arrivedAt} > coalesce((select seen_through ${marksSql} and topic = ${getColumnSql(itemIdColumn)}::text), '-infinity')`;
}

function buildReadableSql({ tableName, goalIdsSql }: ActivitySource): string {
  const { scope } = getDeclaredTable(tableName);
  if (Array.isArray(scope)) {
    const keysSql = scope.flatMap((readers) => getReadRule(readers).audiencesSql);
    return `array[${keysSql.join(", ")}] && reader."audienceKeys"`;
  }
  if (!goalIdsSql) throw new Error(`Table "${tableName}" has a joined scope, so its source needs goalIdsSql`);
  return `('allAreas' = any(reader."audienceKeys")
    or array(select 'area:' || area_key from goals where id = any(array(${goalIdsSql}))) && reader."audienceKeys")`;
}

/** One index scan for each source, which stops at the limit, so the cost does not grow with history. */
function buildScansSql({ isUnreadOnly }: { isUnreadOnly: boolean }): string {
  const scans = activityKindSchema.options.map((kind) => {
    const source = ACTIVITY_SOURCES[kind];
    const actorId = getColumnSql(source.actorColumn);
    const arrivedAt = getColumnSql(source.arrivalColumn);
    const conditions = [
      "changed.child_id = m.child_id",
      `${actorId} <> m.user_id`,
      buildReadableSql(source),
      ...Object.entries(source.where).map(
        ([column, value]) =>
          `${getColumnSql(column)} ${value === null ? "is null" : `= ${escapeLiteral(String(value))}`}`,
      ),
    ];
    if (!source.awaitsAnswer) conditions.push(`${arrivedAt} >= bounds.since`);
    if (isUnreadOnly) conditions.push(buildUnreadSql(kind));
    return `(
      select ${source.itemIdColumn ? "distinct" : ""} '${kind}' as kind, ${getColumnSql(source.itemIdColumn ?? "id")} as id,
        ${actorId} as "actorId", ${arrivedAt} as "arrivedAt",
        ${isUnreadOnly ? "true" : buildUnreadSql(kind)} as "isUnread", ${source.awaitsAnswer ?? false} as "awaitsAnswer"
      from ${toSnakeCase(source.tableName)} as changed where ${conditions.join(" and ")}
      order by ${arrivedAt} desc limit bounds.row_limit)`;
  });
  return `(${scans.join(" union all ")})`;
}

const UNREAD_SCANS_SQL = sql.raw(buildScansSql({ isUnreadOnly: true }));
const RECENT_SCANS_SQL = sql.raw(buildScansSql({ isUnreadOnly: false }));

function buildReadersSql({ memberships, since, limit }: ActivityQuery): SQL {
  const readers = memberships.map((membership) => ({
    id: membership.id,
    audienceKeys: listAudienceKeys(membership),
  }));
  return sql`
    (select ${since}::timestamptz as since, ${limit}::int as row_limit) as bounds,
    json_to_recordset(${JSON.stringify(readers)}) as reader(id uuid, "audienceKeys" text[]),
    lateral (select user_id, child_id, created_at from memberships where id = reader.id limit 1) as m`;
}

export function createActivityModel(database: Database): ActivityModel {
  const { orm } = database;
  return {
    listArrivals: (query) =>
      runPreparedQuery(
        database,
        sql`select m.child_id as "childId", item.*
        from ${buildReadersSql(query)}, lateral (${UNREAD_SCANS_SQL} union ${RECENT_SCANS_SQL}) as item
        order by "awaitsAnswer" desc, "isUnread" desc, "arrivedAt" desc, kind, item.id limit ${query.limit}`,
      ),

    countUnread: (query) =>
      runPreparedQuery(
        database,
        sql`select m.child_id as "childId", kind, count(*)::int
        from ${buildReadersSql(query)}, lateral ${UNREAD_SCANS_SQL} as item group by m.child_id, kind`,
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
