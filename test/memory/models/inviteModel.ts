import type { InviteFilter, InviteModel } from "../../../backend/src/models/inviteModel";
import type { InviteRecord } from "../../../backend/src/models/tables/invites";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";

function isPendingMatch(
  invite: InviteRecord,
  { childId, orgId, emailHash, invitedBy }: InviteFilter,
): boolean {
  return (
    invite.status === "pending" &&
    (!childId || invite.childId === childId) &&
    (!orgId || invite.orgId === orgId) &&
    (!emailHash || invite.emailHash?.equals(emailHash) === true) &&
    (!invitedBy || invite.invitedBy === invitedBy)
  );
}

export function createInviteModel({ tables }: MemoryDatabase): InviteModel {
  const findInvite: InviteModel["findInvite"] = async (id) => tables.invites.find((row) => row.id === id);

  return {
    findInvite,
    lockInvite: findInvite,
    findInviteByCodeHash: async (codeHash) => tables.invites.find((row) => row.codeHash.equals(codeHash)),
    listPendingInvites: async (filter, now) =>
      tables.invites.filter((row) => isPendingMatch(row, filter) && row.expiresAt > now).reverse(),
    insertInvite: async (invite) => insertRow(tables.invites, invite),
    saveInvite: async (invite) => upsertRow(tables.invites, invite, ["id"]),
    async revokePendingInvites(filter) {
      tables.invites = tables.invites.map((row) =>
        isPendingMatch(row, filter) ? { ...row, status: "revoked" } : row,
      );
    },
    async markUndeliverable(id) {
      tables.invites = tables.invites.map((row) => (row.id === id ? { ...row, undeliverable: true } : row));
    },
  };
}
