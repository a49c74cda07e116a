import { visitMarkSchema, type PastPattern } from "@inchstones/core";
import {
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { INSTANT } from "./columns";
import { memberships } from "./memberships";
import { orgs } from "./orgs";
import { locationType } from "./sessions";

const providerColumns = {
  childId: uuid()
    .notNull()
    .references(() => children.id, { onDelete: "cascade" }),
  therapistId: uuid().references(() => users.id, { onDelete: "set null" }),
  orgId: uuid().references(() => orgs.id, { onDelete: "set null" }),
};

/** Visits are not stored: they are computed from these rows, in the child's time zone. */
export const appointments = pgTable(
  "appointments",
  {
    id: uuid().primaryKey(),
    ...providerColumns,
    /** Once the therapist is purged, the random key that their sessions have too. */
    formerTherapistKey: uuid(),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    date: date({ mode: "string" }).notNull(),
    time: text().notNull(),
    durationMin: smallint().notNull(),
    locationType: locationType().notNull(),
    repeatWeeks: smallint(),
    lastDate: date({ mode: "string" }),
    pastPatterns: jsonb().$type<PastPattern[]>().notNull(),
    /** No visit starts after this: the appointment was removed, or its therapist left. */
    endedAt: timestamp(INSTANT),
    /** Like `endedAt`, while the therapist's account waits to be purged. */
    suspendedAt: timestamp(INSTANT),
    /** No visit is scheduled after this day, so that queries skip what is over. */
    activeThrough: date({ mode: "string" }).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Set on a tombstone, which stops a replayed request from creating the appointment again. */
    deletedAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.childId, table.activeThrough, table.id),
    index().on(table.orgId, table.activeThrough),
    index().on(table.therapistId),
    index().on(table.authorId),
  ],
);
export type AppointmentRecord = typeof appointments.$inferSelect;

export const visitMark = pgEnum("visit_mark", visitMarkSchema.enum);

/** One row for each visit that was marked or moved. Its child, therapist and organisation are the appointment's. */
export const visitOverrides = pgTable(
  "visit_overrides",
  {
    id: uuid().primaryKey(),
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id, { onDelete: "cascade" }),
    ...providerColumns,
    date: date({ mode: "string" }).notNull(),
    status: visitMark().notNull(),
    movedDate: date({ mode: "string" }),
    movedTime: text(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.appointmentId, table.date),
    index().on(table.childId, table.date, table.id),
    index().on(table.childId, table.movedDate),
    index().on(table.orgId, table.date),
    index().on(table.orgId, table.movedDate),
    index().on(table.therapistId),
  ],
);
export type VisitOverrideRecord = typeof visitOverrides.$inferSelect;

/** The members whom the owner shows everyone's visits. */
export const timetableShares = pgTable(
  "timetable_shares",
  {
    id: uuid()
      .primaryKey()
      .references(() => memberships.id, { onDelete: "cascade" }),
    childId: providerColumns.childId,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.childId), index().on(table.userId)],
);

export const appointmentsDeclaration: TableDeclaration<typeof appointments> = {
  scope: ["parents", { user: "therapistId" }],
  export: {
    fields: [
      "id",
      "therapistId",
      "orgId",
      "date",
      "time",
      "durationMin",
      "locationType",
      "repeatWeeks",
      "lastDate",
      "pastPatterns",
      "endedAt",
    ],
    orderBy: "activeThrough",
    where: { deletedAt: null },
  },
  onAuthorPurge: "keep",
};

export const visitOverridesDeclaration: TableDeclaration<typeof visitOverrides> = {
  scope: ["parents", { user: "therapistId" }],
  export: { fields: ["id", "appointmentId", "date", "status", "movedDate", "movedTime"], orderBy: "date" },
  onAuthorPurge: "foreignKeys",
};

export const timetableSharesDeclaration: TableDeclaration<typeof timetableShares> = {
  scope: ["owner", { user: "userId" }],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
};
