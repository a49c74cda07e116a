import {
  createSessionReader,
  getEndOfDate,
  getIncidentFacts,
  getStartOfDate,
  getWindowPeriod,
  summarizeIncidents,
  type IncidentFacts,
  type IncidentSummary,
  type IncidentWindow,
  type Membership,
  type Note,
  type NoteListQuery,
  type NotePage,
} from "@inchstones/core";
import { omit } from "es-toolkit";
import type { RowOf } from "../../models/declaredTables";
import { buildReadFilters } from "../../models/readScope";
import type { Comparison, Filter } from "../../models/recordFilter";
import type { ListQuery } from "../../models/recordModel";
import type { NoteRecord } from "../../models/tables/notes";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import { isRecordReadable } from "../childRecords";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { generateRecordPages } from "../exports/exportLists";
import { loadFileIds } from "../files/attachments";
import { buildPage, instantCursorSchema, parseCursor } from "../pagination";

export type NoteFilter = Filter<RowOf<"notes">>;

const cursorKeySchema = instantCursorSchema.transform(([occurredAt, id]) => ({
  occurredAt: new Date(occurredAt),
  id,
}));

/** The member may read a note of their child that matches any of these. */
export function buildAudienceFilters(membership: Membership): NoteFilter[] {
  return buildReadFilters("notes", { ...createSessionReader(membership, []), membership });
}

/** Selects the notes that match `where` and that the member may read, latest first. */
export function buildNoteQuery(membership: Membership, where: NoteFilter): ListQuery<RowOf<"notes">> {
  return {
    where: { ...where, childId: membership.childId, deletedAt: null },
    anyOf: buildAudienceFilters(membership),
    orderBy: ["occurredAt", "id"],
    direction: "desc",
  };
}

function buildDateComparison(
  { from, to }: { from?: string; to?: string },
  timeZone: string,
): Comparison<Date> {
  return {
    gte: from ? getStartOfDate(from, timeZone) : undefined,
    lt: to ? getEndOfDate(to, timeZone) : undefined,
  };
}

export async function serializeNotes(context: ServiceContext, records: NoteRecord[]): Promise<Note[]> {
  const getDisplayName = await loadDisplayNames(
    context,
    records.map(({ authorId }) => authorId),
  );
  const getFileIds = await loadFileIds(context, "note", records);
  return records.map((record) => ({
    ...omit(record, ["sharedAt"]),
    fileIds: getFileIds(record.id),
    authorName: getDisplayName(record.authorId),
    occurredAt: record.occurredAt.toISOString(),
    createdAt: record.createdAt.toISOString(),
    editedAt: record.editedAt?.toISOString() ?? null,
    deletedAt: record.deletedAt?.toISOString() ?? null,
  }));
}

export async function serializeNote(context: ServiceContext, record: NoteRecord): Promise<Note> {
  const [note] = await serializeNotes(context, [record]);
  return note!;
}

export async function listNotes(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { cursor, limit, kind, audience, ...dates }: NoteListQuery,
): Promise<NotePage> {
  const membership = authorize(context, caller, childId, "read");
  const occurredAt = buildDateComparison(dates, membership.childTimeZone);
  const records = await context.store.getModel("notes").listRecords({
    ...buildNoteQuery(membership, { kind, audience, occurredAt }),
    after: parseCursor(cursorKeySchema, cursor),
    limit: limit + 1,
  });
  const { items, nextCursor } = buildPage(records, limit, (note) => [note.occurredAt.toISOString(), note.id]);
  return { notes: await serializeNotes(context, items), nextCursor };
}

export async function getNote(context: ServiceContext, caller: Caller, noteId: string): Promise<Note> {
  const record = await context.store.getModel("notes").findRecord(noteId);
  if (!record || record.deletedAt) throw createForbiddenError();
  const membership = authorize(context, caller, record.childId, "read");
  if (!(await isRecordReadable(context, membership, "notes", record))) throw createForbiddenError();
  return serializeNote(context, record);
}

export async function getIncidentSummary(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  window: IncidentWindow,
): Promise<IncidentSummary> {
  const membership = authorize(context, caller, childId, "read");
  const timeZone = membership.childTimeZone;
  const period = getWindowPeriod(window, timeZone, context.clock.now()) as IncidentSummary["period"];
  const query = buildNoteQuery(membership, {
    kind: "incident",
    occurredAt: buildDateComparison(period, timeZone),
  });
  // The choices are encrypted, so SQL cannot count them.
  const incidents: IncidentFacts[] = [];
  for await (const page of generateRecordPages(context.store.getModel("notes"), query))
    incidents.push(...page.map((note) => getIncidentFacts(note, timeZone)));
  return { period, ...summarizeIncidents(incidents) };
}
