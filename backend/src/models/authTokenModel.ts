import type { Membership } from "@inchstones/core";
import { and, eq, ne } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { batchConcurrentCalls } from "./batching";
import type { Database } from "./database";
import { authTokens, users, type AuthTokenRecord, type UserContent } from "./tables/accounts";

export interface CallerMembership extends Membership {
  childTimeZone: string;
  /** Organisations that currently assign this member to the child. */
  assignedOrgIds: string[];
}

/** A token with its user and that user's active memberships in children that are not deleted. */
export interface CallerRecord {
  token: AuthTokenRecord;
  userId: string;
  displayName: string;
  emailConfirmed: boolean;
  memberships: CallerMembership[];
}

export interface AuthTokenModel {
  /** Loads everything that the access rule needs in one query. `childIds`, if set, limits the memberships. */
  findCaller(tokenHash: Buffer, childIds?: string[]): Promise<CallerRecord | undefined>;
  insertToken(token: AuthTokenRecord): Promise<void>;
  updateLastUsed(tokenHash: Buffer, lastUsedAt: Date): Promise<void>;
  deleteToken(tokenHash: Buffer): Promise<void>;
  deleteUserTokens(userId: string, exceptTokenHash?: Buffer): Promise<void>;
}

interface CallerLookup {
  tokenHashHex: string;
  childIds?: string[];
}

interface CallerRow extends Pick<CallerRecord, "userId" | "emailConfirmed" | "memberships"> {
  method: AuthTokenRecord["method"];
  createdAt: string;
  lastUsedAt: string;
  ciphertextHex: string;
}

const MAX_CACHED_NAMES = 5000;

/** Keyed by user id and ciphertext, so a changed name has a new key. */
const cachedDisplayNames = new LRUCache<string, string>({ max: MAX_CACHED_NAMES });

// One JSON array with a row or null for each lookup, which pg parses faster than rows and columns.
const FIND_CALLERS_SQL = `
  select json_agg((select caller from (
    select t.user_id as "userId", t.method, t.created_at as "createdAt", t.last_used_at as "lastUsedAt",
      encode(u.ciphertext, 'hex') as "ciphertextHex", u.email_confirmed_at is not null as "emailConfirmed",
      (select coalesce(json_agg(membership), '[]') from (
        select m.id, m.child_id as "childId", m.user_id as "userId", m.role, m.access,
          m.area_scope as "areaScope", m.status, m.added_by as "addedBy", c.time_zone as "childTimeZone",
          array(
            select a.org_id from assignments a
            where a.child_id = m.child_id and a.therapist_id = m.user_id and a.active
          ) as "assignedOrgIds"
        from memberships m join children c on c.id = m.child_id
        where m.user_id = t.user_id and m.status = 'active' and c.deleted_at is null
          and (lookup."childIds" is null or m.child_id = any(lookup."childIds"))
      ) as membership) as memberships
    from auth_tokens t join users u on u.id = t.user_id
    where t.token_hash = decode(lookup."tokenHashHex", 'hex')
  ) as caller) order by lookup.ordinality) as callers
  from rows from (json_to_recordset($1) as ("tokenHashHex" text, "childIds" uuid[])) with ordinality as lookup`;

export function createAuthTokenModel({ orm, client, cipher }: Database): AuthTokenModel {
  const findCallerRow = batchConcurrentCalls(async (lookups: readonly CallerLookup[]) => {
    const { rows } = await client.query<{ callers: (CallerRow | null)[] }>({
      name: "findCallers",
      text: FIND_CALLERS_SQL,
      values: [JSON.stringify(lookups)],
    });
    return rows[0]!.callers;
  });

  function decryptDisplayName({ userId: id, ciphertextHex }: CallerRow): string {
    const cacheKey = id + ciphertextHex;
    const cachedName = cachedDisplayNames.get(cacheKey);
    if (cachedName !== undefined) return cachedName;

    const ciphertext = Buffer.from(ciphertextHex, "hex");
    const { displayName } = cipher.decryptContent<UserContent>(users, { id, ciphertext });
    cachedDisplayNames.set(cacheKey, displayName);
    return displayName;
  }

  return {
    async findCaller(tokenHash, childIds) {
      const row = await findCallerRow({ tokenHashHex: tokenHash.toString("hex"), childIds });
      if (!row) return undefined;
      const { userId, method, createdAt, lastUsedAt, emailConfirmed, memberships } = row;
      return {
        token: {
          tokenHash,
          userId,
          method,
          createdAt: new Date(createdAt),
          lastUsedAt: new Date(lastUsedAt),
        },
        userId,
        displayName: decryptDisplayName(row),
        emailConfirmed,
        memberships,
      };
    },

    async insertToken(token) {
      await orm.insert(authTokens).values(token);
    },

    async updateLastUsed(tokenHash, lastUsedAt) {
      await orm.update(authTokens).set({ lastUsedAt }).where(eq(authTokens.tokenHash, tokenHash));
    },

    async deleteToken(tokenHash) {
      await orm.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
    },

    async deleteUserTokens(userId, exceptTokenHash) {
      await orm
        .delete(authTokens)
        .where(
          and(eq(authTokens.userId, userId), exceptTokenHash && ne(authTokens.tokenHash, exceptTokenHash)),
        );
    },
  };
}
