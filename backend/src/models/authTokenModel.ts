import {
  computeAssignedGrant,
  type AssignedGrant,
  type AssignedMembership,
  type AssignmentPeriod,
  type Membership,
} from "@inchstones/core";
import { and, desc, eq, inArray, ne, sql, type SQL } from "drizzle-orm";
import { batchConcurrentCalls } from "./batching";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import { formatInstantSql } from "./sessionRows";
import { authTokens, revokedTokens, type AuthTokenRecord, type RevokedTokenRecord } from "./tables/accounts";
import { readDisplayName } from "./userNames";

export interface CallerMembership extends Membership {
  childTimeZone: string;
  /** This member's current and latest past assignments to the child, oldest first. */
  assignmentPeriods: AssignmentPeriod[];
}

/** A token with its user and that user's active memberships in children that are not deleted. */
export interface CallerRecord {
  token: Omit<AuthTokenRecord, "signInId" | "deviceName">;
  userId: string;
  displayName: string;
  emailConfirmed: boolean;
  hasSecondFactor: boolean;
  memberships: CallerMembership[];
  /** The children whose owners have yet to confirm this user after a backup was restored. */
  heldChildIds: string[];
  /** The children whom an organisation holds back until this user has a second factor. */
  withheldChildIds: string[];
}

/** Selects one of a user's tokens, all but one, or by default all. */
export interface TokenFilter {
  signInId?: string;
  exceptTokenHash?: Buffer;
}

export interface AuthTokenModel {
  /** Loads everything that the access rule needs in one query. `childIds`, if set, limits the memberships. */
  findCaller(tokenHash: Buffer, childIds?: string[]): Promise<CallerRecord | undefined>;
  insertToken(token: AuthTokenRecord): Promise<void>;
  updateLastUsed(tokenHash: Buffer, lastUsedAt: Date): Promise<void>;
  deleteToken(tokenHash: Buffer): Promise<void>;
  listUserTokens(userId: string): Promise<AuthTokenRecord[]>;
  /** Resolves to the deleted tokens. */
  deleteUserTokens(userId: string, filter: TokenFilter): Promise<AuthTokenRecord[]>;
  /** Resolves to the number deleted. */
  deleteAllTokens(): Promise<number>;
  /** Keeps the user's `keepCount` most recently used tokens. Resolves to the number deleted. */
  deleteLeastRecentlyUsedTokens(userId: string, keepCount: number): Promise<number>;
  /** Replaces the user's revoked tokens, which bounds their number. */
  replaceRevokedTokens(userId: string, tokens: RevokedTokenRecord[]): Promise<void>;
  findRevokedToken(tokenHash: Buffer): Promise<RevokedTokenRecord | undefined>;
  listRevokedTokens(userId: string): Promise<RevokedTokenRecord[]>;
}

interface CallerLookup {
  tokenHashHex: string;
  childIds?: string[];
}

/** The area scopes of the links that assign a member: all of them, those not revoked, and those that give access. */
export interface AssignmentRestriction extends Pick<AssignedMembership, "ownerAccess" | "ownerAreaScope"> {
  storedScopes: string[][];
  unrevokedScopes: string[][];
  effectiveScopes: string[][];
}

export interface StoredMembership extends CallerMembership {
  /** Set while an assignment's revocation is pending, or its organisation requires a missing second factor. */
  restriction: AssignmentRestriction | null;
}

type CallerAccess = Pick<CallerRecord, "memberships" | "heldChildIds" | "withheldChildIds">;

/** Applies the restriction of each active membership, and sorts out those that give no access. */
export function computeCallerAccess(storedMemberships: StoredMembership[]): CallerAccess {
  const access: CallerAccess = { memberships: [], heldChildIds: [], withheldChildIds: [] };
  for (const { restriction, ...membership } of storedMemberships) {
    if (membership.status === "held") access.heldChildIds.push(membership.childId);
    else if (!restriction) access.memberships.push(membership);
    else {
      const computeGrant = (after: string[][]): AssignedGrant | null =>
        computeAssignedGrant({ ...membership, ...restriction }, { before: restriction.storedScopes, after });
      const grant = computeGrant(restriction.effectiveScopes);
      if (grant) access.memberships.push({ ...membership, ...grant });
      else if (computeGrant(restriction.unrevokedScopes)) access.withheldChildIds.push(membership.childId);
    }
  }
  return access;
}

interface CallerRow extends Pick<CallerRecord, "userId" | "emailConfirmed" | "hasSecondFactor"> {
  /** Active and held. */
  memberships: StoredMembership[];
  method: AuthTokenRecord["method"];
  createdAt: string;
  lastUsedAt: string;
  ciphertextHex: string;
}

/** Bounds what each request loads per membership. */
export const MAX_PAST_ASSIGNMENTS = 50;

// One JSON array with a row or null for each lookup, which pg parses faster than rows and columns.
function buildCallersSql(lookups: readonly CallerLookup[]): SQL {
  return sql`
  select json_agg((select caller from (
    select t.user_id as "userId", t.method, t.created_at as "createdAt", t.last_used_at as "lastUsedAt",
      encode(u.ciphertext, 'hex') as "ciphertextHex", u.email_confirmed_at is not null as "emailConfirmed",
      u.has_second_factor as "hasSecondFactor",
      (select coalesce(json_agg(membership), '[]') from (
        select m.id, m.child_id as "childId", m.user_id as "userId", m.role, m.access,
          m.area_scope as "areaScope", m.status, m.added_by as "addedBy", m.ends_on as "endsOn",
          c.time_zone as "childTimeZone",
          array(
            select json_build_object('orgId', org_id,
              'from', ${sql.raw(formatInstantSql("started_at"))},
              'to', ${sql.raw(formatInstantSql("ended_at"))})
            from (
              (select p.org_id, p.started_at, p.ended_at from past_assignments p
                where p.child_id = m.child_id and p.therapist_id = m.user_id
                order by p.started_at desc limit ${sql.raw(String(MAX_PAST_ASSIGNMENTS))})
              union all
              select a.org_id, a.created_at, a.revoked_at from assignments a
              where a.child_id = m.child_id and a.therapist_id = m.user_id and a.active
            ) as period order by started_at, ended_at
          ) as "assignmentPeriods",
          case when m.source = 'org' then (
            select json_build_object('ownerAccess', m.owner_access, 'ownerAreaScope', m.owner_area_scope,
              'storedScopes', json_agg(area_scope),
              'unrevokedScopes', coalesce(json_agg(area_scope) filter (where not is_revoked), '[]'),
              'effectiveScopes', coalesce(json_agg(area_scope) filter (where not (is_revoked or is_withheld)), '[]'))
            from (
              select l.area_scope, a.revoked_at is not null as is_revoked,
                o.requires_second_factor and not u.has_second_factor as is_withheld
              from assignments a join org_child_links l using (org_id, child_id) join orgs o on o.id = a.org_id
              where a.child_id = m.child_id and a.therapist_id = m.user_id and a.active
            ) as assignment
            having bool_or(is_revoked or is_withheld)
          ) end as restriction
        from memberships m join children c on c.id = m.child_id
        where m.user_id = t.user_id and m.status in ('active', 'held') and c.deleted_at is null
          and (lookup."childIds" is null or m.child_id = any(lookup."childIds"))
      ) as membership) as memberships
    from auth_tokens t join users u on u.id = t.user_id
    where t.token_hash = decode(lookup."tokenHashHex", 'hex')
  ) as caller) order by lookup.ordinality) as callers
  from rows from (json_to_recordset(${JSON.stringify(lookups)}) as ("tokenHashHex" text, "childIds" uuid[]))
    with ordinality as lookup`;
}

export function createAuthTokenModel({ orm, client, cipher }: Database): AuthTokenModel {
  const findCallerRow = batchConcurrentCalls(async (lookups: readonly CallerLookup[]) => {
    const rows = await runPreparedQuery<{ callers: (CallerRow | null)[] }>(
      { client },
      buildCallersSql(lookups),
    );
    return rows[0]!.callers;
  });

  return {
    async findCaller(tokenHash, childIds) {
      const row = await findCallerRow({ tokenHashHex: tokenHash.toString("hex"), childIds });
      if (!row) return undefined;
      const { userId, method, createdAt, lastUsedAt, emailConfirmed, hasSecondFactor, memberships } = row;
      return {
        token: {
          tokenHash,
          userId,
          method,
          createdAt: new Date(createdAt),
          lastUsedAt: new Date(lastUsedAt),
        },
        userId,
        displayName: readDisplayName(cipher, userId, row.ciphertextHex),
        emailConfirmed,
        hasSecondFactor,
        ...computeCallerAccess(memberships),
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

    listUserTokens: async (userId) => orm.select().from(authTokens).where(eq(authTokens.userId, userId)),

    deleteUserTokens: async (userId, { signInId, exceptTokenHash }) =>
      orm
        .delete(authTokens)
        .where(
          and(
            eq(authTokens.userId, userId),
            signInId ? eq(authTokens.signInId, signInId) : undefined,
            exceptTokenHash && ne(authTokens.tokenHash, exceptTokenHash),
          ),
        )
        .returning(),

    deleteAllTokens: async () => (await orm.delete(authTokens)).rowCount ?? 0,

    async deleteLeastRecentlyUsedTokens(userId, keepCount) {
      const excessTokens = orm
        .select({ tokenHash: authTokens.tokenHash })
        .from(authTokens)
        .where(eq(authTokens.userId, userId))
        .orderBy(desc(authTokens.lastUsedAt))
        .offset(keepCount);
      const { rowCount } = await orm.delete(authTokens).where(inArray(authTokens.tokenHash, excessTokens));
      return rowCount ?? 0;
    },

    async replaceRevokedTokens(userId, tokens) {
      await orm.delete(revokedTokens).where(eq(revokedTokens.userId, userId));
      if (tokens.length > 0) await orm.insert(revokedTokens).values(tokens);
    },

    listRevokedTokens: async (userId) =>
      orm.select().from(revokedTokens).where(eq(revokedTokens.userId, userId)),

    async findRevokedToken(tokenHash) {
      const [row] = await orm.select().from(revokedTokens).where(eq(revokedTokens.tokenHash, tokenHash));
      return row;
    },
  };
}
