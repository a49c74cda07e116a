import { LIMITS, type LANGUAGES } from "@inchstones/core";
import { ServiceError } from "./serviceError";

type GrowthLimit = keyof typeof LANGUAGES.en.translation.errors.limits;

/** Throws 409 if `currentCount` leaves no room for one more. Count under the lock that serializes additions. */
export function requireBelowLimit(limitName: GrowthLimit, currentCount: number): void {
  const limit = LIMITS[limitName];
  if (currentCount < limit) return;
  throw new ServiceError("limit-reached", `errors.limits.${limitName}`, { max: limit });
}
