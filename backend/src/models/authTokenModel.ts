import type { Membership } from "@inchstones/core";
import { and, eq, ne } from "drizzle-orm";
import type { QueryConfig } from "pg";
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
  /** Loads everything that the access rule needs in one query. Unknown hashes are left out. */
  listCallers(tokenHashes: Buffer[]): Promise<CallerRecord[]>;
  insertToken(token: AuthTokenRecord): Promise<void>;
  updateLastUsed(tokenHash: Buffer, lastUsedAt: Date): Promise<void>;
  deleteToken(tokenHash: Buffer): Promise<void>;
  deleteUserTokens(userId: string, exceptTokenHash?: Buffer): Promise<void>;
}

interface CallerRow extends AuthTokenRecord, Pick<CallerRecord, "emailConfirmed" | "memberships"> {
  ciphertext: Buffer;
}

const SELECT_CALLERS_SQL = `
  select t.token_hash as "tokenHash", t.user_id as "userId", t.method, t.created_at as "createdAt",
    t.last_used_at as "lastUsedAt", u.ciphertext, u.email_confirmed_at is not null as "emailConfirmed",
    (select coalesce(json_agg(json_build_object(
        'id', m.id, 'childId', m.child_id, 'userId', m.user_id, 'role', m.role, 'access', m.access,
        'areaScope', m.area_scope, 'status', m.status, 'addedBy', m.added_by, 'childTimeZone', c.time_zone,
        'assignedOrgIds', array(
          select a.org_id from assignments a
          where a.child_id = m.child_id and a.therapist_id = m.user_id and a.active)
      )), '[]')
      from memberships m join children c on c.id = m.child_id
      where m.user_id = t.user_id and m.status = 'active' and c.deleted_at is null) as memberships
  from auth_tokens t join users u on u.id = t.user_id`;

/** PostgreSQL plans `= any($1)` again on every call, so the single hash of a request has its own statement. */
function buildCallersQuery(tokenHashes: Buffer[]): QueryConfig {
  return tokenHashes.length === 1
    ? { name: "findCaller", text: `${SELECT_CALLERS_SQL} where t.token_hash = $1`, values: tokenHashes }
    : {
        name: "listCallers",
        text: `${SELECT_CALLERS_SQL} where t.token_hash = any($1)`,
        values: [tokenHashes],
      };
}

export function createAuthTokenModel({ orm, client, cipher }: Database): AuthTokenModel {
  return {
    async listCallers(tokenHashes) {
      const { rows } = await client.query<CallerRow>(buildCallersQuery(tokenHashes));
      return rows.map(({ ciphertext, emailConfirmed, memberships, ...token }) => ({
        token,
        userId: token.userId,
        displayName: cipher.decryptContent<UserContent>(users, { id: token.userId, ciphertext }).displayName,
        emailConfirmed,
        memberships,
      }));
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
