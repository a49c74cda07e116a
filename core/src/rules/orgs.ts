import { DateTime } from "luxon";
import { MINUTE_MS } from "../durations";
import type { Access, Membership } from "../validators/memberships";

/** An area scope, where the empty array means all areas, or null for no area at all. */
type AreaSet = string[] | null;

function uniteAreaSets(areaSets: AreaSet[]): AreaSet {
  const scopes = areaSets.filter((areaSet) => areaSet !== null);
  if (scopes.length === 0) return null;
  return scopes.some((scope) => scope.length === 0) ? [] : [...new Set(scopes.flat())];
}

function filterAreaKeys(areaKeys: string[], predicate: (key: string) => boolean): AreaSet {
  const remainingKeys = areaKeys.filter(predicate);
  return remainingKeys.length > 0 ? remainingKeys : null;
}

function intersectScopes(first: string[], second: string[]): AreaSet {
  if (first.length === 0) return second;
  if (second.length === 0) return first;
  return filterAreaKeys(first, (key) => second.includes(key));
}

/** The areas of `areaScope` beyond `linkedScope`. An owner's choice of all areas is kept whole. */
function findOwnerAddedAreas(areaScope: string[], linkedScope: AreaSet): AreaSet {
  if (linkedScope === null || linkedScope.length === 0) return null;
  if (areaScope.length === 0) return [];
  return filterAreaKeys(areaScope, (key) => !linkedScope.includes(key));
}

export type AssignedGrant = Pick<Membership, "access" | "areaScope">;

export interface AssignedMembership extends AssignedGrant, Pick<Membership, "status"> {
  /** The owner's last choices for this member, if any. */
  ownerAccess: Access | null;
  ownerAreaScope: string[] | null;
}

/** The area scopes of the links through which a therapist is assigned to a child, around one change. */
export interface LinkScopeChange {
  before: string[][];
  after: string[][];
}

/**
 * The access that a therapist holds through organisations after `linkScopes` changed, or null for none.
 * `membership` is their current or former one. A current membership that the owner made is not subject to this.
 */
export function computeAssignedGrant(
  membership: AssignedMembership | undefined,
  linkScopes: LinkScopeChange,
): AssignedGrant | null {
  const linkedScope = uniteAreaSets(linkScopes.after);
  if (linkedScope === null) return null;
  const assignedAreas = intersectScopes(linkedScope, membership?.ownerAreaScope ?? []);

  if (!membership || membership.status === "removed") {
    const access = membership?.ownerAccess === "viewer" ? "viewer" : "contributor";
    return assignedAreas && { access, areaScope: assignedAreas };
  }

  const ownerAddedAreas = findOwnerAddedAreas(membership.areaScope, uniteAreaSets(linkScopes.before));
  const areaScope = uniteAreaSets([assignedAreas, ownerAddedAreas]);
  return areaScope && { access: membership.access, areaScope };
}

export interface DeliveryInterval {
  id: string;
  /** The therapist's id, or the random key that replaced it at their purge. Null if they were purged without one. */
  therapistKey: string | null;
  groupId?: string | null;
  startedAt: Date;
  durationMin: number;
  voided: boolean;
}

export function computeDeliveryEndMs({ startedAt, durationMin }: DeliveryInterval): number {
  return startedAt.getTime() + durationMin * MINUTE_MS;
}

function listCountedByStart(deliveries: DeliveryInterval[]): DeliveryInterval[] {
  return deliveries
    .filter(({ voided, therapistKey }) => !voided && therapistKey !== null)
    .sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime());
}

/**
 * The ids of the deliveries that share time with another by the same therapist, outside their own group. Voided
 * deliveries are skipped, as are those without a `therapistKey`.
 */
export function findOverlappingIds(deliveries: DeliveryInterval[]): Set<string> {
  const overlappingIds = new Set<string>();
  const runningByTherapist = new Map<string | null, DeliveryInterval[]>();

  for (const delivery of listCountedByStart(deliveries)) {
    const running = (runningByTherapist.get(delivery.therapistKey) ?? []).filter(
      (other) => computeDeliveryEndMs(other) > delivery.startedAt.getTime(),
    );
    for (const other of running) {
      if (!delivery.groupId || delivery.groupId !== other.groupId)
        overlappingIds.add(other.id).add(delivery.id);
    }
    runningByTherapist.set(delivery.therapistKey, [...running, delivery]);
  }
  return overlappingIds;
}

/** Each counted delivery of a group, with the minutes of it that earlier ones of its therapist and group cover. */
export function computeSharedMinutes(
  deliveries: DeliveryInterval[],
): (DeliveryInterval & { sharedMinutes: number })[] {
  const endMsByGroup = new Map<string, number>();
  return listCountedByStart(deliveries.filter(({ groupId }) => groupId)).map((delivery) => {
    const groupKey = `${delivery.therapistKey} ${delivery.groupId}`;
    const startMs = delivery.startedAt.getTime();
    const endMs = computeDeliveryEndMs(delivery);
    const coveredUntilMs = endMsByGroup.get(groupKey) ?? startMs;
    endMsByGroup.set(groupKey, Math.max(coveredUntilMs, endMs));
    const sharedMs = Math.max(0, Math.min(coveredUntilMs, endMs) - startMs);
    return { ...delivery, sharedMinutes: Math.round(sharedMs / MINUTE_MS) };
  });
}

/** Formats as YYYY-MM. `toFormat` would use the digits and calendar of the phone's locale. */
function formatIsoMonth({ year, month }: DateTime): string {
  return `${year}-${String(month).padStart(2, "0")}`;
}

export function getMonthInZone(instant: Date, timeZone: string): string {
  return formatIsoMonth(DateTime.fromJSDate(instant, { zone: timeZone }));
}

export function addMonths(month: string, monthCount: number): string {
  return formatIsoMonth(DateTime.fromISO(month, { zone: "UTC" }).plus({ months: monthCount }));
}

/** The instants that bound `month` (YYYY-MM) in `timeZone`. `to` is exclusive. */
export function computeMonthRange(month: string, timeZone: string): { from: Date; to: Date } {
  return {
    from: DateTime.fromISO(month, { zone: timeZone }).toJSDate(),
    to: DateTime.fromISO(addMonths(month, 1), { zone: timeZone }).toJSDate(),
  };
}

export function buildDeliveryFileName(month: string): string {
  return `delivered-sessions-${month}.csv`;
}
