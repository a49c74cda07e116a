import type { Membership } from "@inchstones/core";
import type { Database } from "./database";
import { listAudienceKeys } from "./readScope";

export interface RevisionModel {
  /** For each of `memberships`, in order, a string that changes whenever what the member may read of the child does. */
  listRevisions(memberships: Membership[]): Promise<string[]>;
}

// Every commit changes a counter or adds one, whatever the order of commits. The random ids hide the counts.
const LIST_REVISIONS_SQL = `
  select left(encode(sha256(convert_to(reader::text || array(
    select (id, write_count) from revision_counters
    where child_id = (reader->>'childId')::uuid and reader->'audienceKeys' ? audience_key order by id
  )::text, 'utf8')), 'hex'), 20) as revision
  from jsonb_array_elements($1) with ordinality as readers (reader, index) order by index`;

export function createRevisionModel({ client }: Database): RevisionModel {
  return {
    async listRevisions(memberships) {
      const readers = memberships.map((membership) => ({
        childId: membership.childId,
        audienceKeys: listAudienceKeys(membership),
      }));
      const { rows } = await client.query<{ revision: string }>(LIST_REVISIONS_SQL, [
        JSON.stringify(readers),
      ]);
      return rows.map(({ revision }) => revision);
    },
  };
}
