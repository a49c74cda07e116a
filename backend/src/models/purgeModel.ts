import { and, eq, gt, inArray, isNotNull, lte, notExists, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { runPreparedQuery } from "./preparedQuery";
import { authTokens, emailCodes, users } from "./tables/accounts";
import { children } from "./tables/children";
import { goalTombstones } from "./tables/goals";
import { invites } from "./tables/invites";
import { memberships } from "./tables/memberships";
import { orgMembers, orgs } from "./tables/orgs";
import { outgoingMail, type OutgoingMailRecord } from "./tables/outgoingMail";
import { digestDeliveries } from "./tables/reminders";

/** A row is deleted if its timestamp is at or before the cutoff. */
export interface ExpiryCutoffs {
  codeExpiresAt: Date;
  tokenLastUsedAt: Date;
  inviteExpiresAt: Date;
  mailCreatedAt: Date;
  digestSentAt: Date;
  goalDeletedAt: Date;
}

export interface PostCounts {
  postCount: number;
  pinnedPostCount: number;
}

export type AffectedOwner = PostCounts & { ownerId: string };

export interface PurgeModel {
  /** The other users who own a circle that has this user as a member or holds a post of theirs. */
  listAffectedOwners(userId: string): Promise<AffectedOwner[]>;
  /** The children of the user's active memberships, deleted children included. */
  listMemberChildIds(userId: string): Promise<string[]>;
  listUserIdsDeletedBy(cutoff: Date): Promise<string[]>;
  listChildIdsDeletedBy(cutoff: Date): Promise<string[]>;
  /**
   * Deletes up to `limit` of the child's sessions, and resolves to their number. Those that have an organisation
   * and are not voided are copied to `retained_deliveries`.
   */
  deleteChildSessions(childId: string, limit: number): Promise<number>;
  /** Deletes the child and, through foreign keys, every row about it. */
  deleteChild(childId: string): Promise<void>;
  /** Deletes the user. Foreign keys delete their own rows and clear their id from all others. */
  deleteUser(userId: string): Promise<void>;
  deleteInvitesTo(emailHash: Buffer): Promise<void>;
  deleteMailTo(email: string): Promise<void>;
  /** Deletes the closed organisations that have no present or former member left. */
  deleteOrphanedOrgs(): Promise<void>;
  /** Deletes up to `limit` rows of each table, and resolves to their total. */
  deleteExpiredRows(cutoffs: ExpiryCutoffs, limit: number): Promise<number>;
}

const MAIL_PAGE_SIZE = 500;

// A post's author keeps a membership row after leaving. Starting from those rows reads no post in the user's own
// circles, and `offset 0` stops the planner from scanning all children for the join.
function buildAffectedOwnersSql(userId: string): SQL {
  const ownPosts = sql`posts where author_id = m.user_id and child_id = m.child_id and deleted_at is null`;
  return sql`
    select owner_id as "ownerId", sum(post_count)::int as "postCount", sum(pinned_count)::int as "pinnedPostCount"
    from memberships m,
      lateral (select owner_id from children where id = m.child_id offset 0) as child,
      lateral (select count(*) as post_count from ${ownPosts}) as all_posts,
      lateral (select count(*) as pinned_count from ${ownPosts} and pinned) as pinned_posts
    where m.user_id = ${userId} and m.role <> 'owner' and (m.status <> 'removed' or post_count > 0)
    group by owner_id`;
}

// A retained delivery gets a new id, because the session's id also appears in the family's exports.
function buildDeleteSessionsSql(childId: string, limit: number): SQL {
  return sql`
    with deleted as (
      delete from sessions where id in (select id from sessions where child_id = ${childId} limit ${limit}) returning *
    ), retained as (
      insert into retained_deliveries
        (id, org_id, therapist_id, therapist_key, group_id, started_at, duration_min, location_type)
      select gen_random_uuid(), org_id, author_id, former_author_key, group_id, started_at, duration_min, location_type
      from deleted where org_id is not null and not voided
    )
    select id from deleted`;
}

function extractIds(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export function createPurgeModel(database: Database): PurgeModel {
  const { orm } = database;
  const mailTable = createEncryptedTable<OutgoingMailRecord>(database, outgoingMail);

  /** A row that another transaction has locked is left for the next run. */
  async function deleteRowsUpTo(column: PgColumn, cutoff: Date, limit: number): Promise<number> {
    const batch = sql`select ctid from ${column.table} where ${lte(column, cutoff)} limit ${limit} for update skip locked`;
    const { rowCount } = await orm.delete(column.table).where(sql`ctid = any(array(${batch}))`);
    return rowCount ?? 0;
  }

  return {
    listAffectedOwners: (userId) => runPreparedQuery<AffectedOwner>(database, buildAffectedOwnersSql(userId)),

    listMemberChildIds: (userId) =>
      orm
        .select({ id: memberships.childId })
        .from(memberships)
        .where(and(eq(memberships.userId, userId), eq(memberships.status, "active")))
        .then(extractIds),

    listUserIdsDeletedBy: (cutoff) =>
      orm.select({ id: users.id }).from(users).where(lte(users.deletionRequestedAt, cutoff)).then(extractIds),

    listChildIdsDeletedBy: (cutoff) =>
      orm.select({ id: children.id }).from(children).where(lte(children.deletedAt, cutoff)).then(extractIds),

    deleteChildSessions: async (childId, limit) =>
      (await orm.execute(buildDeleteSessionsSql(childId, limit))).rows.length,

    async deleteChild(childId) {
      await orm.delete(children).where(eq(children.id, childId));
    },

    async deleteUser(userId) {
      await orm.delete(users).where(eq(users.id, userId));
    },

    async deleteInvitesTo(emailHash) {
      await orm.delete(invites).where(eq(invites.emailHash, emailHash));
    },

    async deleteMailTo(email) {
      // The recipient is encrypted, so the queue is read in pages. It is short unless SMTP is down.
      let lastId: string | undefined;
      do {
        const page = await mailTable.listRecords(lastId ? gt(outgoingMail.id, lastId) : undefined, {
          orderBy: [outgoingMail.id],
          limit: MAIL_PAGE_SIZE,
        });
        const ids = extractIds(page.filter((mail) => mail.to === email));
        await orm.delete(outgoingMail).where(inArray(outgoingMail.id, ids));
        lastId = page.at(-1)?.id;
      } while (lastId);
    },

    async deleteOrphanedOrgs() {
      const members = orm.select().from(orgMembers).where(eq(orgMembers.orgId, orgs.id));
      await orm.delete(orgs).where(and(isNotNull(orgs.closedAt), notExists(members)));
    },

    deleteExpiredRows: async (cutoffs, limit) =>
      (await deleteRowsUpTo(emailCodes.expiresAt, cutoffs.codeExpiresAt, limit)) +
      (await deleteRowsUpTo(authTokens.lastUsedAt, cutoffs.tokenLastUsedAt, limit)) +
      (await deleteRowsUpTo(invites.expiresAt, cutoffs.inviteExpiresAt, limit)) +
      (await deleteRowsUpTo(outgoingMail.createdAt, cutoffs.mailCreatedAt, limit)) +
      (await deleteRowsUpTo(digestDeliveries.sentAt, cutoffs.digestSentAt, limit)) +
      (await deleteRowsUpTo(goalTombstones.deletedAt, cutoffs.goalDeletedAt, limit)),
  };
}
