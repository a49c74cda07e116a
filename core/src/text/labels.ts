import type { Access, Role } from "../validators/memberships";
import type { LocationType } from "../validators/sessions";

/** Display name of an author whose account was purged. */
export const FORMER_MEMBER_NAME = "Former member";

export const ROLE_LABELS: Record<Role, string> = {
  owner: "Circle owner",
  parent: "Parent",
  caregiver: "Caregiver",
  therapist: "Therapist",
};

export const ACCESS_LABELS: Record<Access, string> = {
  full: "Full",
  contributor: "Contributor",
  viewer: "Viewer",
};

export const LOCATION_LABELS: Record<LocationType, string> = {
  clinic: "Clinic",
  home: "Home",
  school: "School",
  online: "Online",
};
