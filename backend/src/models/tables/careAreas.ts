import { boolean, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { NOT_IN_CHILD_RECORD } from "./columns";

/** A trigger sets `version` on every insert and update, so a plain SQL change reaches the phones. */
export const careAreas = pgTable("care_areas", {
  key: text().primaryKey(),
  plainName: text().notNull(),
  clinicalTerm: text().notNull(),
  sortOrder: integer().notNull(),
  active: boolean().notNull().default(true),
  version: integer().notNull().default(0),
  /** By language, then by English name. */
  translations: jsonb().$type<Record<string, Record<string, string>>>().notNull().default({}),
});

/** One row: the counter behind `care_areas.version`. */
export const careAreaVersion = pgTable("care_area_version", { version: integer().notNull() });

export const careAreasDeclaration: TableDeclaration<typeof careAreas> = {
  scope: [],
  export: { within: "careAreas" },
  onAuthorPurge: "foreignKeys",
};

export const careAreaVersionDeclaration: TableDeclaration<typeof careAreaVersion> = NOT_IN_CHILD_RECORD;
