import type { AccessGrant } from "./access";

export function canRequestGoalAccess({ status, role, access }: AccessGrant): boolean {
  return status === "active" && role === "therapist" && access === "contributor";
}
