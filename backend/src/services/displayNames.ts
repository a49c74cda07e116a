import type { ServiceContext } from "./context";

export type DisplayNameLookup = (userId: string | null) => string;

/** Loads the names of `userIds` in one query. A null id denotes a purged user. */
export async function loadDisplayNames(
  { store, t }: ServiceContext,
  userIds: (string | null)[],
): Promise<DisplayNameLookup> {
  const distinctIds = [...new Set(userIds)].filter((id) => id !== null);
  const users = distinctIds.length > 0 ? await store.users.listUsers(distinctIds) : [];
  const namesById = new Map<string | null, string>(users.map((user) => [user.id, user.displayName]));
  return (userId) => namesById.get(userId) ?? t("labels.formerMember");
}
