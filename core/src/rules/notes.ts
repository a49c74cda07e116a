import { countBy, median, range } from "es-toolkit";
import { DateTime } from "luxon";
import { DAY_MS } from "../durations";
import type { Membership } from "../validators/memberships";
import {
  antecedentSchema,
  incidentPlaceSchema,
  timeOfDaySchema,
  type ChangeMark,
  type Incident,
  type IncidentSummary,
  type Note,
  type NoteKind,
  type TimeOfDay,
} from "../validators/notes";
import { hasPermission, isAreaInScope, type AccessGrant } from "./access";
import type { EntrySeries } from "./progress/entrySeries";

export type AudienceChoice = Pick<Note, "audience" | "areaKey">;

const BEHAVIOURAL_AREA_KEY = "behavioural";

const MIN_COMPARED_ENTRIES = 3;
const MAX_COMPARED_ENTRIES = 10;
const MAX_COMPARED_SPAN_MS = 90 * DAY_MS;

export function getDefaultAudience(kind: NoteKind, grant: AccessGrant): AudienceChoice {
  if (kind !== "incident") return { audience: kind === "change" ? "parents" : "circle", areaKey: null };
  const areaKey = isAreaInScope(grant, BEHAVIOURAL_AREA_KEY) ? BEHAVIOURAL_AREA_KEY : grant.areaScope[0]!;
  return { audience: "area", areaKey };
}

export function canEditNote(membership: Membership, { authorId }: Pick<Note, "authorId">): boolean {
  return authorId === membership.userId && hasPermission(membership, "logSession");
}

export function canDeleteNote(membership: Membership, note: Pick<Note, "authorId">): boolean {
  return canEditNote(membership, note) || hasPermission(membership, "manageCircle");
}

function getTimeOfDay(instant: Date, timeZone: string): TimeOfDay {
  const { hour } = DateTime.fromJSDate(instant, { zone: timeZone });
  if (hour < 5 || hour >= 21) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** The `keys` that occur in `values`, most frequent first. */
function countOccurrences<Key extends string>(keys: Key[], values: Key[]): { key: Key; count: number }[] {
  const counts = countBy(values, (value) => value);
  return keys
    .flatMap((key) => (counts[key] ? { key, count: counts[key] } : []))
    .sort((a, b) => b.count - a.count);
}

/** What a summary counts of one hard moment. */
export type IncidentFacts = Pick<Incident, "place" | "antecedents"> & { timeOfDay: TimeOfDay };

export function getIncidentFacts(
  { occurredAt, incident }: { occurredAt: Date; incident: Incident | null },
  timeZone: string,
): IncidentFacts {
  const { place = null, antecedents = [] } = incident ?? {};
  return { timeOfDay: getTimeOfDay(occurredAt, timeZone), place, antecedents };
}

export function summarizeIncidents(incidents: IncidentFacts[]): Omit<IncidentSummary, "period"> {
  const timesOfDay = incidents.map(({ timeOfDay }) => timeOfDay);
  const places = incidents.flatMap(({ place }) => place ?? []);
  const antecedents = incidents.flatMap((incident) => incident.antecedents);
  return {
    total: incidents.length,
    byTimeOfDay: countOccurrences(timeOfDaySchema.options, timesOfDay),
    byPlace: countOccurrences(incidentPlaceSchema.options, places),
    byAntecedent: countOccurrences(antecedentSchema.options, antecedents),
  };
}

/** A binary search for the index of the first entry at or after `epochMs`. */
function findEntryIndex(series: EntrySeries, epochMs: number): number {
  let low = 0;
  let high = series.entryCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (series.getTime(middle) < epochMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The typical values on each side of `changeMs`, from entries between the neighbouring changes only. */
export function compareAroundChange(
  series: EntrySeries,
  { previousMs, changeMs, nextMs }: { previousMs: number; changeMs: number; nextMs: number },
): ChangeMark["comparison"] {
  const startIndex = findEntryIndex(series, Math.max(previousMs, changeMs - MAX_COMPARED_SPAN_MS));
  const changeIndex = findEntryIndex(series, changeMs);
  const endIndex = findEntryIndex(series, Math.min(nextMs, changeMs + MAX_COMPARED_SPAN_MS));
  const beforeCount = Math.min(changeIndex - startIndex, MAX_COMPARED_ENTRIES);
  const afterCount = Math.min(endIndex - changeIndex, MAX_COMPARED_ENTRIES);
  if (Math.min(beforeCount, afterCount) < MIN_COMPARED_ENTRIES) return null;

  const calculateMedian = (from: number, to: number): number =>
    median(range(from, to).map((index) => series.getValue(index)));
  return {
    before: { value: calculateMedian(changeIndex - beforeCount, changeIndex), entryCount: beforeCount },
    after: { value: calculateMedian(changeIndex, changeIndex + afterCount), entryCount: afterCount },
  };
}
