import type { AddressChangeInput, User } from "@inchstones/core";
import { UnreadableRecordError } from "../../models/placeholderContent";
import { countAttempt } from "../attemptLimits";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { createFieldError } from "../serviceError";
import { verifyAccountProof } from "./accountProof";
import { loadCallerUser, lockCallerUser, saveAccount, serializeUser } from "./accountService";
import { createInvalidCodeError, redeemEmailCode, sendNewAddressCode } from "./emailCodeService";
import { sendSecurityNotice } from "./securityNotices";

export async function requestAddressChange(
  context: ServiceContext,
  caller: Caller,
  { email, ...proof }: AddressChangeInput,
  ipAddress: string,
): Promise<void> {
  const runChange = await verifyAccountProof(context, caller, { ...proof, ipAddress });
  await countAttempt(context, { kind: "confirmationMail", account: email, ipAddress });
  await runChange(async (transaction, user) => {
    // A damaged row cannot store `requestedEmail`, so the mailed code would never work.
    if (user.unreadable) throw new UnreadableRecordError();
    if (email === user.email) throw createFieldError("email", "security.errors.sameAddress");
    await saveAccount(transaction, { ...user, requestedEmail: email });
    await sendNewAddressCode(transaction, user.id, { email, locale: user.locale });
  });
}

/** Succeeds if the requested change has already been made, so a retry is safe. */
export async function confirmAddressChange(
  context: ServiceContext,
  caller: Caller,
  code: string,
  ipAddress: string,
): Promise<User> {
  const account = await loadCallerUser(context, caller);
  const { id: userId, requestedEmail: email } = account;
  if (!email) throw createInvalidCodeError();
  if (email === account.email) return serializeUser(account);

  return redeemEmailCode(context, { email, userId, code, ipAddress }, async (transaction) => {
    const user = await lockCallerUser(transaction, caller);
    if (user.requestedEmail !== email) throw createInvalidCodeError();
    await sendSecurityNotice(transaction, user, { type: "addressChanged", email });
    return saveAccount(transaction, { ...user, email, emailConfirmedAt: context.clock.now() });
  });
}
