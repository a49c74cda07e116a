import { and, desc, eq, gt, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { invites, type InviteRecord } from "./tables/invites";

interface InviteFilterFields {
  childId: string;
  orgId: string;
  emailHash: Buffer;
  invitedBy: string;
}

/** Matches the invites that have every given value. At least one field is required. */
export type InviteFilter = Partial<InviteFilterFields> &
  { [Name in keyof InviteFilterFields]: Pick<InviteFilterFields, Name> }[keyof InviteFilterFields];

export interface InviteModel {
  findInvite(id: string): Promise<InviteRecord | undefined>;
  findInviteByCodeHash(codeHash: Buffer): Promise<InviteRecord | undefined>;
  /** Reads the invite and holds a row lock until the transaction ends. */
  lockInvite(id: string): Promise<InviteRecord | undefined>;
  /** Pending invites that expire after `now`, newest first. */
  listPendingInvites(filter: InviteFilter, now: Date): Promise<InviteRecord[]>;
  /** Resolves to false, and changes nothing, if an invite with that id exists. */
  insertInvite(invite: InviteRecord): Promise<boolean>;
  /** Inserts or replaces the invite. */
  saveInvite(invite: InviteRecord): Promise<void>;
  revokePendingInvites(filter: InviteFilter): Promise<void>;
  markUndeliverable(id: string): Promise<void>;
}

function buildPendingCondition({ childId, orgId, emailHash, invitedBy }: InviteFilter): SQL | undefined {
  return and(
    eq(invites.status, "pending"),
    childId ? eq(invites.childId, childId) : undefined,
    orgId ? eq(invites.orgId, orgId) : undefined,
    emailHash ? eq(invites.emailHash, emailHash) : undefined,
    invitedBy ? eq(invites.invitedBy, invitedBy) : undefined,
  );
}

export function createInviteModel(database: Database): InviteModel {
  const table = createEncryptedTable<InviteRecord>(database, invites);
  return {
    findInvite: (id) => table.findRecord(eq(invites.id, id)),
    findInviteByCodeHash: (codeHash) => table.findRecord(eq(invites.codeHash, codeHash)),
    lockInvite: (id) => table.lockRecord(eq(invites.id, id)),
    insertInvite: table.insertRecord,
    saveInvite: table.saveRecord,

    listPendingInvites: (filter, now) =>
      table.listRecords(and(buildPendingCondition(filter), gt(invites.expiresAt, now)), {
        orderBy: [desc(invites.createdAt), invites.id],
      }),

    async revokePendingInvites(filter) {
      await database.orm.update(invites).set({ status: "revoked" }).where(buildPendingCondition(filter));
    },

    async markUndeliverable(id) {
      await database.orm.update(invites).set({ undeliverable: true }).where(eq(invites.id, id));
    },
  };
}
