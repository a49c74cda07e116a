import { formatLimit, LIMITS } from "@inchstones/core";
import { ServiceError } from "./serviceError";

const LIMIT_MESSAGES = {
  addendaPerSession: "A session can have up to {limit} added notes.",
  editsPerSession: "A session can be changed up to {limit} times.",
  goalsPerChild: "A child can have up to {limit} goals, archived ones included.",
  changesPerGoal: "A goal's status, baseline and target can be changed up to {limit} times.",
  pinsPerBoard: "A board can have up to {limit} pinned posts. Unpin one to pin another.",
  childrenPerOwner: "An account can own up to {limit} children's records.",
  circlesPerAccount: "One person can be in up to {limit} circles.",
  membersPerCircle: "A circle can have up to {limit} members.",
  linksPerChild: "A child can be linked to up to {limit} organisations.",
  orgsPerAccount: "One person can be in up to {limit} organisations.",
  membersPerOrg: "An organisation can have up to {limit} members.",
  childrenPerOrg: "An organisation can be linked to up to {limit} children.",
  assignmentsPerOrg: "An organisation can have up to {limit} assignments.",
  socketsPerAccount: "An account can have up to {limit} live connections.",
} satisfies Partial<Record<keyof typeof LIMITS, string>>;

/** Throws 409 if `currentCount` leaves no room for one more. Count under the lock that serializes additions. */
export function requireBelowLimit(limitName: keyof typeof LIMIT_MESSAGES, currentCount: number): void {
  const limit = LIMITS[limitName];
  if (currentCount < limit) return;
  throw new ServiceError("limit-reached", LIMIT_MESSAGES[limitName].replace("{limit}", formatLimit(limit)));
}
