import type { ImportEntry } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import type { ImportedEntryRecord, ImportRecord } from "./tables/imports";

export type NewImportedEntry = Pick<
  ImportedEntryRecord,
  "goalId" | "measureType" | "date" | "value" | "observedMinutes"
>;

export interface ImportModel {
  /** The goals' imported and logged entries on `dates` in `timeZone`, except voided ones. */
  listCountedEntries(goalIds: string[], dates: string[], timeZone: string): Promise<ImportEntry[]>;
  listImportedEntries(importId: string): Promise<ImportEntry[]>;
  /**
   * Each entry starts at noon in `timeZone`, or at the time of the import if that is earlier, less a millisecond
   * for each entry after it. Noon keeps its date if the child's time zone changes.
   */
  insertEntries(record: ImportRecord, entries: NewImportedEntry[], timeZone: string): Promise<void>;
}

export function createImportModel(database: Database): ImportModel {
  return {
    // The bounds on `started_at` let the index skip the rest of the history, with a margin for any two time zones.
    listCountedEntries: (goalIds, dates, timeZone) =>
      runPreparedQuery<ImportEntry>(
        database,
        sql`
          select goal_id as "goalId", to_char(started_at at time zone ${timeZone}, 'YYYY-MM-DD') as date, value
          from goal_entries where goal_id = any(${sql.param(goalIds)}::uuid[]) and not voided and not session_voided
            and started_at >= (select min(date) - 2 from unnest(${sql.param(dates)}::date[]) as date)
            and started_at < (select max(date) + 3 from unnest(${sql.param(dates)}::date[]) as date)
            and (started_at at time zone ${timeZone})::date in (select unnest(${sql.param(dates)}::date[]))
          union all
          select goal_id, to_char(date, 'YYYY-MM-DD'), value
          from imported_entries
          where goal_id = any(${sql.param(goalIds)}::uuid[]) and date in (select unnest(${sql.param(dates)}::date[]))`,
      ),

    listImportedEntries: (importId) =>
      runPreparedQuery<ImportEntry>(
        database,
        sql`
          select goal_id as "goalId", to_char(date, 'YYYY-MM-DD') as date, value
          from imported_entries where import_id = ${importId}`,
      ),

    async insertEntries({ id, childId, authorId, createdAt }, entries, timeZone) {
      const listValues = (field: keyof NewImportedEntry): SQL =>
        sql`${sql.param(entries.map((entry) => entry[field]))}`;
      await runPreparedQuery(
        database,
        sql`
          insert into imported_entries
            (id, import_id, child_id, author_id, goal_id, measure_type, date, value, observed_minutes, started_at)
          select gen_random_uuid(), ${id}, ${childId}, ${authorId}, goal_id, measure_type, date, value, minutes,
            least((date + time '12:00') at time zone ${timeZone}, ${createdAt})
              - (${entries.length} - position) * interval '1 millisecond'
          from unnest(
            ${listValues("goalId")}::uuid[], ${listValues("measureType")}::measure_type[], ${listValues("date")}::date[],
            ${listValues("value")}::float8[], ${listValues("observedMinutes")}::smallint[]
          ) with ordinality as entry(goal_id, measure_type, date, value, minutes, position)`,
      );
    },
  };
}
