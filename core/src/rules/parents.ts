import { isScoped, type AccessGrant } from "./access";

/** "Parents", as an audience or a permission: the owner, and each parent with full access to all areas. */
export function isParent(grant: AccessGrant): boolean {
  if (grant.status !== "active") return false;
  return grant.role === "owner" || (grant.role === "parent" && grant.access === "full" && !isScoped(grant));
}
