import { isDeepStrictEqual } from "node:util";
import { BUNDLED_CARE_AREAS } from "@inchstones/core";
import { DECLARED_TABLES, type RecordOf, type TableName } from "../../backend/src/models/declaredTables";
import type { RetainedDeliveryRecord } from "../../backend/src/models/tables/retainedDeliveries";
import type { GoalEntryRecord } from "../../backend/src/models/tables/sessions";
import type { ClusterEventListener } from "../../backend/src/ports/clusterEvents";

type RecordArrays = { [Name in Exclude<TableName, "goalEntries" | "retainedDeliveries">]: RecordOf<Name>[] };

/** One array per PostgreSQL table. Models replace rows and never mutate them, so a shallow copy is a snapshot. */
export interface MemoryTables extends RecordArrays {
  /** Without the column that PostgreSQL generates. */
  goalEntries: GoalEntryRecord[];
  retainedDeliveries: RetainedDeliveryRecord[];
}

export interface MemoryDatabase {
  tables: MemoryTables;
  eventListeners: Set<ClusterEventListener>;
}

/** The tables whose work a library or a trigger does. */
const UNMODELLED_TABLES: TableName[] = ["attemptCounters", "careAreaVersion", "revisionCounters"];

export function createMemoryTables(): MemoryTables {
  const emptyTables = DECLARED_TABLES.filter(({ name }) => !UNMODELLED_TABLES.includes(name)).map(
    ({ name }) => [name, []],
  );
  return {
    ...Object.fromEntries(emptyTables),
    careAreas: BUNDLED_CARE_AREAS.map((area, index) => ({ ...area, version: index + 1 })),
  };
}

export function copyTables(tables: MemoryTables): Record<string, unknown[]> {
  return Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, [...rows]]));
}

/** Appends `row` and returns true, unless a row has its id. */
export function insertRow<Row extends { id: string }>(rows: Row[], row: Row): boolean {
  if (rows.some(({ id }) => id === row.id)) return false;
  rows.push(row);
  return true;
}

/** Replaces the row that matches `row` on `keyFields`, or appends `row`. */
export function upsertRow<Row>(rows: Row[], row: Row, keyFields: (keyof Row)[]): void {
  const index = rows.findIndex((stored) =>
    keyFields.every((field) => isDeepStrictEqual(stored[field], row[field])),
  );
  rows[index === -1 ? rows.length : index] = row;
}
