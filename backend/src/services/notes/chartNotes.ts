import {
  compareAroundChange,
  isAreaInScope,
  isParent,
  type ChangeMark,
  type GoalEntryData,
  type Membership,
} from "@inchstones/core";
import type { NoteRecord } from "../../models/tables/notes";
import type { ServiceContext } from "../context";
import { buildExcerpt } from "../textExcerpt";
import { buildAudienceFilters, buildNoteQuery, type NoteFilter } from "./noteReadService";

// The notes that charts and progress summaries show.

const MAX_CHANGES = 50;
/** A chart has room for no more lines. */
const MAX_MARKS = 12;
const MAX_WINS = 200;

interface Bounds {
  /** Inclusive. */
  from?: Date;
  /** Exclusive. */
  to?: Date;
}

export interface ChartChanges {
  /** The changes within the bounds, oldest first. */
  records: NoteRecord[];
  listMarks(entryData: Pick<GoalEntryData, "series" | "overallSeries">): ChangeMark[];
}

export interface LoadedChartChanges extends ChartChanges {
  /** Of every note that the marks depend on, also outside the bounds. */
  noteIds: string[];
}

/** Of the notes that the member may read, those for a pack of `areaKeys` (empty for all), with `parentNoteIds` ticked. */
export function buildPackFilters(
  membership: Membership,
  { areaKeys, parentNoteIds }: { areaKeys: string[]; parentNoteIds: string[] },
): NoteFilter[] {
  const chosenKeys = areaKeys.length > 0 ? areaKeys : membership.areaScope;
  const readableKeys = chosenKeys.filter((key) => isAreaInScope(membership, key));
  return [
    { audience: "circle" },
    { audience: "area", areaKey: chosenKeys.length > 0 ? { in: readableKeys } : undefined },
    {
      audience: "parents",
      id: { in: parentNoteIds },
      authorId: isParent(membership) ? undefined : membership.userId,
    },
  ];
}

/** Only the changes that match `anyOf` bound each other's comparisons, so a hidden one leaves no trace. */
export async function loadChartChanges(
  { store }: ServiceContext,
  membership: Membership,
  { from, to }: Bounds,
  anyOf = buildAudienceFilters(membership),
): Promise<LoadedChartChanges> {
  const listChanges = (occurredAt: NoteFilter["occurredAt"], limit: number): Promise<NoteRecord[]> =>
    store
      .getModel("notes")
      .listRecords({ ...buildNoteQuery(membership, { kind: "change", occurredAt }), anyOf, limit });
  // The extra row, like the one before `from`, only bounds its neighbour's comparison.
  const latestFirst = await listChanges({ gte: from, lt: to }, MAX_CHANGES + 1);
  if (from && latestFirst.length > 0) latestFirst.push(...(await listChanges({ lt: from }, 1)));
  const changes = latestFirst
    .filter(({ occurredAt }, index) => index < MAX_CHANGES && (!from || occurredAt >= from))
    .map((record, index) => ({
      record,
      occurredAt: record.occurredAt.toISOString(),
      label: buildExcerpt(record.body),
      previousMs: latestFirst[index + 1]?.occurredAt.getTime() ?? -Infinity,
      changeMs: record.occurredAt.getTime(),
      nextMs: (latestFirst[index - 1]?.occurredAt ?? to)?.getTime() ?? Infinity,
    }))
    .reverse();

  return {
    records: changes.map(({ record }) => record),
    noteIds: latestFirst.map(({ id }) => id),
    listMarks({ series, overallSeries }) {
      if (series.entryCount === 0) return [];
      // Entries from before the window count too, so that a change reads the same in every window.
      const reachesFurtherBack = overallSeries.entryCount > 0 && overallSeries.getTime(0) < series.getTime(0);
      const entries = reachesFurtherBack ? overallSeries : series;
      return changes.slice(-MAX_MARKS).map((change) => ({
        noteId: change.record.id,
        occurredAt: change.occurredAt,
        label: change.label,
        comparison: compareAroundChange(entries, change),
      }));
    },
  };
}

/** Oldest first. `anyOf` comes from `buildPackFilters`. */
export async function listPackWins(
  { store }: ServiceContext,
  membership: Membership,
  { from, to }: Bounds,
  anyOf: NoteFilter[],
): Promise<NoteRecord[]> {
  const query = buildNoteQuery(membership, { kind: "win", occurredAt: { gte: from, lt: to } });
  return (await store.getModel("notes").listRecords({ ...query, anyOf, limit: MAX_WINS })).reverse();
}
