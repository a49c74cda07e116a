import { isParent, isScoped, type Membership, type SessionReader } from "@inchstones/core";
import { toSnakeCase } from "drizzle-orm/casing";
import { getDeclaredTable, type TableName, type UntypedReaders } from "./declaredTables";
import type { UntypedFilter } from "./recordFilter";
import type { MemberGroup } from "./tableDeclaration";

// An audience key names some members of one circle: a MemberGroup, "area:<key>" or "user:<id>".

export interface RecordReader extends SessionReader {
  membership: Membership;
}

/** One kind of readers, from both sides. */
interface ReadRule {
  /** `reader` may read a row that matches any of these. */
  buildFilters(reader: RecordReader): UntypedFilter[];
  /** SQL expressions for the audience keys of the row `changed`. Null ones are ignored. */
  audiencesSql: string[];
}

const MEMBER_GROUPS: Record<MemberGroup, (membership: Membership) => boolean> = {
  circle: () => true,
  allAreas: (membership) => !isScoped(membership),
  parents: isParent,
  owner: ({ role }) => role === "owner",
};

export function listAudienceKeys(membership: Membership): string[] {
  const groups = Object.entries(MEMBER_GROUPS).filter(([, isMember]) => isMember(membership));
  return [
    ...groups.map(([group]) => group),
    ...membership.areaScope.map((areaKey) => `area:${areaKey}`),
    `user:${membership.userId}`,
  ];
}

function buildAreaFilter(membership: Membership): UntypedFilter {
  return isScoped(membership) ? { areaKey: { in: membership.areaScope } } : {};
}

export function getReadRule(readers: UntypedReaders): ReadRule {
  if (typeof readers === "object") {
    return {
      buildFilters: ({ userId }) => [{ [readers.user]: userId }],
      audiencesSql: [`'user:' || changed.${toSnakeCase(readers.user)}`],
    };
  }
  switch (readers) {
    case "area":
      return {
        buildFilters: ({ membership }) => [buildAreaFilter(membership)],
        audiencesSql: ["'allAreas'", "'area:' || changed.area_key"],
      };
    case "goal":
      return {
        buildFilters: ({ visibleGoalIds }) => [visibleGoalIds ? { goalId: { in: [...visibleGoalIds] } } : {}],
        audiencesSql: ["'allAreas'", "(select 'area:' || area_key from goals where id = changed.goal_id)"],
      };
    case "audience":
      return {
        buildFilters: ({ userId, membership }) => [
          { authorId: userId },
          { audience: { in: isParent(membership) ? ["circle", "parents"] : ["circle"] } },
          { audience: "area", ...buildAreaFilter(membership) },
        ],
        audiencesSql: [
          "'user:' || changed.author_id",
          "case when changed.audience = 'area' then 'allAreas' else changed.audience::text end",
          "case when changed.audience = 'area' then 'area:' || changed.area_key end",
        ],
      };
    default:
      return {
        buildFilters: ({ membership }) => (MEMBER_GROUPS[readers](membership) ? [{}] : []),
        audiencesSql: [`'${readers}'`],
      };
  }
}

/** `reader` may read a row of their child that matches any of the returned filters. */
export function buildReadFilters(tableName: TableName, reader: RecordReader): UntypedFilter[] {
  const { scope } = getDeclaredTable(tableName);
  if (!Array.isArray(scope))
    throw new Error(`Table "${tableName}" has a joined scope, which no filter expresses`);
  return scope.flatMap((readers) => getReadRule(readers).buildFilters(reader));
}
