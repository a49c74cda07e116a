import { rawTimeZones } from "@vvo/tzdb";
import { IANAZone } from "luxon";

function isSupportedZone(zoneName: string): boolean {
  return IANAZone.create(zoneName).isValid;
}

/**
 * Returns `zoneName`, or an equivalent name if this phone's Intl rejects it. Hermes accepts only the names
 * that the system lists: iOS has Asia/Calcutta but not Asia/Kolkata, and older Android lacks Europe/Kyiv.
 */
export function resolveTimeZone(zoneName: string): string {
  if (isSupportedZone(zoneName)) return zoneName;
  return rawTimeZones.find(({ group }) => group.includes(zoneName))?.group.find(isSupportedZone) ?? zoneName;
}
