import { PASSWORD_RESET_MINUTES, type AccountProof, type Message } from "@inchstones/core";
import type { UserRecord } from "../../models/tables/accounts";
import { limitFailedAttempts, type Attempt } from "../attemptLimits";
import type { Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { createFieldError } from "../serviceError";
import { getPasswordResetDeadline, loadCallerUser, lockCallerUser } from "./accountService";
import { checkEmailCode, redeemEmailCode } from "./emailCodeService";

export interface ProofSubmission extends AccountProof {
  ipAddress: string;
  /** What the request calls the two fields. */
  fieldNames?: Record<keyof AccountProof, string>;
}

/** Runs `work` under the user's row lock. A mailed code is used up only if `work` succeeds. */
type RunProvenChange = <Result>(
  work: (transaction: ServiceContext, user: UserRecord) => Promise<Result>,
) => Promise<Result>;

/** An unconfirmed account has its own counter, or its password change would clear that of the address's owner. */
export function buildPasswordAttempt(user: UserRecord, ipAddress: string): Attempt {
  return { kind: "password", account: user.emailConfirmedAt ? user.email : user.id, ipAddress };
}

function selectRefusalMessage(caller: Caller, user: UserRecord, password: string | undefined): Message {
  const params = { minutes: PASSWORD_RESET_MINUTES };
  if (user.passwordHash === null) return { key: "security.errors.freshCodeNeeded", params };
  if (getPasswordResetDeadline(caller) && !password) return { key: "errors.staleLink", params };
  return { key: "errors.wrongPassword" };
}

/** Throws unless the caller gives a mailed sign-in code or their password, or their email link is fresh. */
export async function verifyAccountProof(
  context: ServiceContext,
  caller: Caller,
  {
    password,
    emailCode,
    ipAddress,
    fieldNames = { password: "password", emailCode: "emailCode" },
  }: ProofSubmission,
): Promise<RunProvenChange> {
  const user = await loadCallerUser(context, caller);
  const codeSubmission = emailCode && {
    email: user.email,
    code: emailCode,
    ipAddress,
    field: fieldNames.emailCode,
  };
  const linkDeadline = getPasswordResetDeadline(caller);

  if (codeSubmission) {
    await checkEmailCode(context, codeSubmission);
  } else if (!linkDeadline || linkDeadline <= context.clock.now()) {
    await limitFailedAttempts(context, buildPasswordAttempt(user, ipAddress), async () => {
      if (await context.passwordHasher.verifyPassword(password ?? "", user.passwordHash)) return;
      throw createFieldError(
        fieldNames.password,
        selectRefusalMessage(caller, user, password),
        "wrong-password",
      );
    });
  }

  return <Result>(work: (transaction: ServiceContext, user: UserRecord) => Promise<Result>) => {
    const runLocked = async (transaction: ServiceContext): Promise<Result> =>
      work(transaction, await lockCallerUser(transaction, caller));
    return codeSubmission
      ? redeemEmailCode(context, codeSubmission, runLocked)
      : runInTransaction(context, runLocked);
  };
}
