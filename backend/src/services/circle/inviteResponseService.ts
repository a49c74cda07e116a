import {
  DAY_MS,
  INVITE_LIFETIME_DAYS,
  type Invite,
  type InvitePreview,
  type Message,
} from "@inchstones/core";
import type { UserRecord } from "../../models/tables/accounts";
import type { InviteRecord } from "../../models/tables/invites";
import { computeKeyedHash } from "../../security/secrets";
import { createAccountExistsError, lockCallerUser, saveAccount } from "../accounts/accountService";
import { limitFailedAttempts } from "../attemptLimits";
import { requireConfirmedEmail, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { createFieldError, type ServiceError } from "../serviceError";
import { lockInviteTarget, type InviteTarget } from "./inviteTargets";

const REFUSAL_MESSAGES = {
  "invalid-code": { key: "errors.inviteNotFound" },
  "invite-wrong-address": { key: "errors.inviteWrongAddress" },
  "invite-used": { key: "errors.inviteUsed" },
  "invite-revoked": { key: "errors.inviteRevoked" },
  "invite-expired": { key: "errors.inviteExpired", params: { days: INVITE_LIFETIME_DAYS } },
} satisfies Record<string, Message>;

function createRefusal(code: keyof typeof REFUSAL_MESSAGES): ServiceError {
  return createFieldError("code", REFUSAL_MESSAGES[code], code);
}

/** An invite expires early if the access that it offers ends sooner. */
function createExpiryRefusal({ endsOn, createdAt, expiresAt }: InviteRecord): ServiceError {
  const isEarly = endsOn && expiresAt.getTime() - createdAt.getTime() < INVITE_LIFETIME_DAYS * DAY_MS;
  return isEarly
    ? createFieldError("code", "security.errors.inviteEnded", "invite-expired")
    : createRefusal("invite-expired");
}

export interface InviteCodeSubmission {
  code: string;
  ipAddress: string;
}

interface UsableInvite {
  invite: InviteRecord;
  target: InviteTarget;
  user: UserRecord;
}

type InviteAnswer = "accepted" | "declined";

/**
 * Locks the caller, the target and the invite, in that order. Throws unless the caller can use `code` now, or has
 * already given `answer` and it still holds.
 */
async function lockUsableInvite(
  transaction: ServiceContext,
  caller: Caller,
  code: string,
  answer: InviteAnswer | undefined,
): Promise<UsableInvite> {
  const { store, clock, indexKey } = transaction;
  const user = await lockCallerUser(transaction, caller);
  const unlockedInvite = await store.invites.findInviteByCodeHash(
    computeKeyedHash(indexKey, "invite-code", code),
  );
  if (!unlockedInvite) throw createRefusal("invalid-code");

  const { emailHash } = unlockedInvite;
  if (!emailHash) requireConfirmedEmail(caller);
  else if (!emailHash.equals(user.emailHash)) throw createRefusal("invite-wrong-address");
  if (!user.emailConfirmedAt && (await store.users.findUserByEmailHash(user.emailHash)))
    throw createAccountExistsError();

  const target = await lockInviteTarget(transaction, unlockedInvite, user);
  const invite = await store.invites.lockInvite(unlockedInvite.id);
  if (invite?.status === "accepted" || invite?.status === "declined") {
    const isRetry = invite.status === answer && invite.respondedBy === user.id;
    if (isRetry && target && (answer === "declined" || target.isAlreadyMember))
      return { invite, target, user };
    throw createRefusal("invite-used");
  }
  if (!invite || !target) throw createRefusal("invite-revoked");
  if (target.isAlreadyMember) {
    const message = invite.childId ? "errors.alreadyInCircle" : "errors.alreadyInOrg";
    throw createFieldError("code", message, "already-member");
  }
  if (invite.status === "revoked") throw createRefusal("invite-revoked");
  if (invite.status === "expired" || invite.expiresAt <= clock.now()) throw createExpiryRefusal(invite);
  return { invite, target, user };
}

function runWithUsableInvite<Result>(
  context: ServiceContext,
  caller: Caller,
  { code, ipAddress, answer }: InviteCodeSubmission & { answer?: InviteAnswer },
  work: (transaction: ServiceContext, usableInvite: UsableInvite) => Promise<Result>,
): Promise<Result> {
  return limitFailedAttempts(context, { kind: "sharedCode", account: caller.userId, ipAddress }, () =>
    runInTransaction(context, async (transaction) =>
      work(transaction, await lockUsableInvite(transaction, caller, code, answer)),
    ),
  );
}

export function previewInvite(
  context: ServiceContext,
  caller: Caller,
  submission: InviteCodeSubmission,
): Promise<InvitePreview> {
  return runWithUsableInvite(context, caller, submission, async (transaction, { invite, target }) => {
    const getDisplayName = await loadDisplayNames(transaction, [invite.invitedBy]);
    const { role, access, areaScope, endsOn } = invite;
    return {
      ...target.preview,
      inviterName: getDisplayName(invite.invitedBy),
      role,
      access,
      areaScope,
      endsOn,
    };
  });
}

export function acceptInvite(
  context: ServiceContext,
  caller: Caller,
  submission: InviteCodeSubmission,
): Promise<Pick<Invite, "childId" | "orgId">> {
  return runWithUsableInvite(
    context,
    caller,
    { ...submission, answer: "accepted" },
    async (transaction, { invite, target, user }) => {
      const { store, clock } = transaction;
      if (invite.status === "pending") {
        // An unconfirmed user gets here only with a code that was mailed to their address.
        if (!user.emailConfirmedAt)
          await saveAccount(transaction, { ...user, emailConfirmedAt: clock.now() });
        await store.invites.saveInvite({ ...invite, status: "accepted", respondedBy: user.id });
        await target.addMember();
      }
      return { childId: invite.childId, orgId: invite.orgId };
    },
  );
}

export function declineInvite(
  context: ServiceContext,
  caller: Caller,
  submission: InviteCodeSubmission,
): Promise<void> {
  return runWithUsableInvite(
    context,
    caller,
    { ...submission, answer: "declined" },
    ({ store }, { invite, user }) =>
      store.invites.saveInvite({ ...invite, status: "declined", respondedBy: user.id }),
  );
}
