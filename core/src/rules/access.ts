import type { Access, Membership } from "../validators/memberships";

export type Permission =
  | "read"
  | "logSession"
  /** Post, reply and pin. */
  | "writeBoard"
  | "manageGoals"
  /** Edit or delete the child, change members, invites and organisation links, read the access history. */
  | "manageCircle";

export type AccessGrant = Pick<Membership, "role" | "access" | "areaScope" | "status">;

const PERMISSIONS_BY_ACCESS: Record<Access, readonly Permission[]> = {
  viewer: ["read"],
  contributor: ["read", "logSession", "writeBoard"],
  full: ["read", "logSession", "writeBoard", "manageGoals"],
};

/** The access rule. The server enforces it and the app uses it to decide what to offer. */
export function hasPermission(
  grant: Omit<AccessGrant, "areaScope"> | undefined,
  permission: Permission,
): boolean {
  if (grant?.status !== "active") return false;
  return grant.role === "owner" || PERMISSIONS_BY_ACCESS[grant.access].includes(permission);
}

/** True if the member sees only some areas. The owner is never scoped. */
export function isScoped(grant: AccessGrant): boolean {
  return grant.role !== "owner" && grant.areaScope.length > 0;
}

export function isAreaInScope(grant: AccessGrant, areaKey: string): boolean {
  return !isScoped(grant) || grant.areaScope.includes(areaKey);
}

export function canManageGoalsInArea(grant: AccessGrant, areaKey: string): boolean {
  return hasPermission(grant, "manageGoals") && isAreaInScope(grant, areaKey);
}

/** Moving a goal with entries changes who can read them, so only the owner may. */
export function canChangeGoalArea(grant: AccessGrant, goal: { hasEntries: boolean }): boolean {
  return hasPermission(grant, goal.hasEntries ? "manageCircle" : "manageGoals");
}

/** "Parents", as an audience or a permission: the owner, and each parent with full access to all areas. */
export function isParent(grant: AccessGrant): boolean {
  if (grant.status !== "active") return false;
  return grant.role === "owner" || (grant.role === "parent" && grant.access === "full" && !isScoped(grant));
}

export function canRequestGoalAccess({ status, role, access }: AccessGrant): boolean {
  return status === "active" && role === "therapist" && access === "contributor";
}
