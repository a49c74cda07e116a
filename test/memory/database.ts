import { isDeepStrictEqual } from "node:util";
import { BUNDLED_CARE_AREAS, type CareArea } from "@inchstones/core";
import { is } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import * as schema from "../../backend/src/models/schema";
import type { AccessEventRecord } from "../../backend/src/models/tables/accessEvents";
import type { AuthTokenRecord, EmailCodeRecord, UserRecord } from "../../backend/src/models/tables/accounts";
import type { ChildRecord } from "../../backend/src/models/tables/children";
import type { GoalRecord } from "../../backend/src/models/tables/goals";
import type { InviteRecord } from "../../backend/src/models/tables/invites";
import type { MembershipRecord } from "../../backend/src/models/tables/memberships";
import type {
  AssignmentRecord,
  OrgChildLinkRecord,
  OrgMemberRecord,
  OrgRecord,
} from "../../backend/src/models/tables/orgs";
import type { OutgoingMailRecord } from "../../backend/src/models/tables/outgoingMail";
import type { PostRecord } from "../../backend/src/models/tables/posts";
import type {
  DigestDeliveryRecord,
  PushDeviceRecord,
  ReminderRecord,
} from "../../backend/src/models/tables/reminders";
import type { RetainedDeliveryRecord } from "../../backend/src/models/tables/retainedDeliveries";
import type {
  AddendumRecord,
  GoalEntryRecord,
  SessionRecord,
  SessionTombstoneRecord,
} from "../../backend/src/models/tables/sessions";
import type { ClusterEventListener } from "../../backend/src/ports/clusterEvents";

/** One array per PostgreSQL table. Models replace rows and never mutate them, so a shallow copy is a snapshot. */
export interface MemoryTables {
  accessEvents: AccessEventRecord[];
  addenda: AddendumRecord[];
  assignments: AssignmentRecord[];
  authTokens: AuthTokenRecord[];
  careAreas: CareArea[];
  children: ChildRecord[];
  digestDeliveries: DigestDeliveryRecord[];
  emailCodes: EmailCodeRecord[];
  goalEntries: GoalEntryRecord[];
  goals: GoalRecord[];
  invites: InviteRecord[];
  memberships: MembershipRecord[];
  orgChildLinks: OrgChildLinkRecord[];
  orgMembers: OrgMemberRecord[];
  orgs: OrgRecord[];
  outgoingMail: OutgoingMailRecord[];
  posts: PostRecord[];
  pushDevices: PushDeviceRecord[];
  reminders: ReminderRecord[];
  retainedDeliveries: RetainedDeliveryRecord[];
  sessions: SessionRecord[];
  sessionTombstones: SessionTombstoneRecord[];
  users: UserRecord[];
}

export interface MemoryDatabase {
  tables: MemoryTables;
  eventListeners: Set<ClusterEventListener>;
}

/** The tables whose work a library or a trigger does. */
const UNMODELLED_TABLES: unknown[] = [schema.attemptCounters, schema.careAreaVersion];

export function createMemoryTables(): MemoryTables {
  const emptyTables = Object.entries(schema)
    .filter(([, table]) => is(table, PgTable) && !UNMODELLED_TABLES.includes(table))
    .map(([name]) => [name, []]);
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
