import {
  describeAreaScope,
  type Access,
  type AccessEvent,
  type AccessEventType,
  type CareArea,
  type Invite,
} from "@inchstones/core";

export const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  viewer: "Can only read.",
  contributor: "Can log sessions and post.",
  full: "Can manage goals, log sessions and post.",
};

export function describeAccess(access: Access, areaScope: string[], areas: CareArea[]): string {
  return `${ACCESS_DESCRIPTIONS[access]} Sees: ${describeAreaScope(areaScope, areas)}`;
}

export function describeInvitedRole(role: Invite["role"]): string {
  return role === "admin" ? "an admin" : `a ${role}`;
}

/** A sentence about `event`, addressed to the user with `readerId`. */
export function describeAccessEvent(event: AccessEvent, readerId: string): string {
  const isOwnEvent = event.actorId === readerId;
  const actor = isOwnEvent ? "You" : event.displayName;
  const subject = event.subjectName ?? "a former member";
  const org = event.orgName ?? "an organisation";
  const sentences: Record<AccessEventType, string> = {
    // The app prefetches records for offline use, so this event does not prove that a person read one.
    opened: `${isOwnEvent ? "Your" : `${actor}'s`} app loaded the record`,
    exported: `${actor} exported the record`,
    "member-joined": `${actor} joined as a ${event.details.role}`,
    "member-changed": `${actor} changed access for ${subject}`,
    "member-removed": `${actor} removed ${subject}`,
    "member-left": `${actor} left the circle`,
    "owner-changed": `${actor} made ${subject} the owner`,
    "org-linked": `${actor} linked ${org}`,
    "org-unlinked": `${actor} ended the link with ${org}`,
    "therapist-assigned": `${actor} assigned ${subject} through ${org}`,
    "therapist-unassigned": `${actor} ended the assignment of ${subject} through ${org}`,
    "reassignment-allowed": `${actor} allowed ${subject} to be assigned again`,
    "member-suspended": `${actor} left the circle by asking to delete their account`,
    "member-resumed": `${actor} kept their account and came back to the circle`,
    "member-confirmed": `${actor} confirmed that ${subject} is still in the circle`,
  };
  return sentences[event.type];
}

/** The access that `event` resulted in, if it granted or changed any. */
export function describeAccessEventDetails({ details }: AccessEvent, areas: CareArea[]): string | undefined {
  if (!details.areaScope) return undefined;
  if (!details.access) return `Shared: ${describeAreaScope(details.areaScope, areas)}`;
  return describeAccess(details.access, details.areaScope, areas);
}
