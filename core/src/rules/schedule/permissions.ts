import type { Membership } from "../../validators/memberships";
import { hasPermission, isParent } from "../access";

/** Whether a member may mark or move a visit of `therapistId`. */
export function canChangeVisit(membership: Membership, therapistId: string | null): boolean {
  return (
    isParent(membership) || (membership.userId === therapistId && hasPermission(membership, "logSession"))
  );
}

/** Whether a member may add, change or remove an appointment of `therapistId`. */
export function canSetAppointment(membership: Membership, therapistId: string | null): boolean {
  return isParent(membership) || (membership.role === "therapist" && canChangeVisit(membership, therapistId));
}
