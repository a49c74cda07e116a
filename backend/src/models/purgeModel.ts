import { and, eq, inArray, isNotNull, lte, notExists, sql } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { authTokens, emailCodes, users } from "./tables/accounts";
import { children } from "./tables/children";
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
}

export interface PurgeModel {
  /** The children of the user's active memberships, deleted children included. */
  listMemberChildIds(userId: string): Promise<string[]>;
  listUserIdsDeletedBy(cutoff: Date): Promise<string[]>;
  listChildIdsDeletedBy(cutoff: Date): Promise<string[]>;
  /** Copies the child's sessions that have an organisation and are not voided to `retained_deliveries`. */
  retainDeliveries(childId: string): Promise<void>;
  /** Deletes the child and, through foreign keys, every row about it. */
  deleteChild(childId: string): Promise<void>;
  /** Deletes the user. Foreign keys delete their own rows and clear their id from all others. */
  deleteUser(userId: string): Promise<void>;
  deleteInvitesTo(emailHash: Buffer): Promise<void>;
  deleteMailTo(email: string): Promise<void>;
  /** Deletes the closed organisations that have no present or former member left. */
  deleteOrphanedOrgs(): Promise<void>;
  deleteExpiredRows(cutoffs: ExpiryCutoffs): Promise<void>;
}

function extractIds(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export function createPurgeModel(database: Database): PurgeModel {
  const { orm } = database;
  return {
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

    async retainDeliveries(childId) {
      // A new id, because the session's id also appears in the family's exports.
      await orm.execute(sql`
        insert into retained_deliveries (id, org_id, therapist_id, started_at, duration_min, location_type)
        select gen_random_uuid(), org_id, author_id, started_at, duration_min, location_type from sessions
        where child_id = ${childId} and org_id is not null and not voided`);
    },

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
      // The recipient is encrypted, and the table is empty unless SMTP is down.
      const queued = await createEncryptedTable<OutgoingMailRecord>(database, outgoingMail).listRecords(
        undefined,
      );
      const ids = extractIds(queued.filter((mail) => mail.to === email));
      await orm.delete(outgoingMail).where(inArray(outgoingMail.id, ids));
    },

    async deleteOrphanedOrgs() {
      const members = orm.select().from(orgMembers).where(eq(orgMembers.orgId, orgs.id));
      await orm.delete(orgs).where(and(isNotNull(orgs.closedAt), notExists(members)));
    },

    async deleteExpiredRows(cutoffs) {
      await orm.delete(emailCodes).where(lte(emailCodes.expiresAt, cutoffs.codeExpiresAt));
      await orm.delete(authTokens).where(lte(authTokens.lastUsedAt, cutoffs.tokenLastUsedAt));
      await orm.delete(invites).where(lte(invites.expiresAt, cutoffs.inviteExpiresAt));
      await orm.delete(outgoingMail).where(lte(outgoingMail.createdAt, cutoffs.mailCreatedAt));
      await orm.delete(digestDeliveries).where(lte(digestDeliveries.sentAt, cutoffs.digestSentAt));
    },
  };
}
