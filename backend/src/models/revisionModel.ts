import type { Membership } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import { listAudienceKeys } from "./readScope";

export interface RevisionModel {
  /** For each of `memberships`, in order, a string that changes whenever what the member may read of the child does. */
  listRevisions(memberships: Membership[]): Promise<string[]>;
}

/** Every commit changes one of the selected counters or adds one, whatever the order of commits. */
export function buildCountersSql(conditionSql: SQL): SQL {
  return sql`array(select (id, write_count) from revision_counters where ${conditionSql} order by id)::text`;
}

const READER_COUNTERS_SQL = buildCountersSql(sql`
  child_id = (reader->>'childId')::uuid and reader->'audienceKeys' ?| string_to_array(audience_key, chr(10))`);

// The counters' random ids hide their counts.
function buildRevisionsSql(readers: { childId: string; audienceKeys: string[] }[]): SQL {
  return sql`
    select left(encode(sha256(convert_to(reader::text || ${READER_COUNTERS_SQL}, 'utf8')), 'hex'), 20) as revision
    from jsonb_array_elements(${JSON.stringify(readers)}) with ordinality as readers (reader, index) order by index`;
}

export function createRevisionModel(database: Database): RevisionModel {
  return {
    async listRevisions(memberships) {
      const readers = memberships.map((membership) => ({
        childId: membership.childId,
        audienceKeys: listAudienceKeys(membership),
      }));
      const rows = await runPreparedQuery<{ revision: string }>(database, buildRevisionsSql(readers));
      return rows.map(({ revision }) => revision);
    },
  };
}
