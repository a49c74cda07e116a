import type { SignInInput } from "@inchstones/core";
import type { UserRecord } from "../../models/tables/accounts";
import { computeKeyedHash } from "../../security/secrets";
import type { ServiceContext } from "../context";
import { hashEmail } from "./emailCodeService";

// Any number of unconfirmed accounts can share an address. Trying each one's salted hash would cost unbounded work,
// and the time would reveal how many there are. So each also has a fingerprint of its password: bcrypt with one secret
// salt for the whole server. Sign-in computes it once and looks the account up by it. Confirmation deletes it.

export function computePasswordFingerprint(
  { passwordHasher, indexKey }: ServiceContext,
  password: string,
): Promise<string> {
  return passwordHasher.hashPassword(password, computeKeyedHash(indexKey, "password-salt", ""));
}

function computeSignInKey({ indexKey }: ServiceContext, email: string, passwordFingerprint: string): Buffer {
  return computeKeyedHash(indexKey, "sign-in-key", `${email}:${passwordFingerprint}`);
}

/** Sets the columns by which `user` is found. */
export function addLookupKeys(
  context: ServiceContext,
  user: Omit<UserRecord, "emailHash" | "signInKey">,
): UserRecord {
  const passwordFingerprint = user.emailConfirmedAt ? undefined : user.passwordFingerprint;
  return {
    ...user,
    passwordFingerprint,
    emailHash: hashEmail(context, user.email),
    signInKey: passwordFingerprint ? computeSignInKey(context, user.email, passwordFingerprint) : null,
  };
}

/** Runs bcrypt once for a confirmed account's password, and twice for any other, whatever accounts `email` has. */
export async function findUserByPassword(
  context: ServiceContext,
  { email, password }: Pick<SignInInput, "email" | "password">,
): Promise<UserRecord | undefined> {
  const { store, passwordHasher } = context;
  const emailHash = hashEmail(context, email);
  // The confirmed account, or else an unconfirmed one that 1.0.2 stored.
  const user = await store.users.findUserBySignInKey(emailHash, null);
  if (await passwordHasher.verifyPassword(password, user?.passwordHash ?? null)) return user;

  const passwordFingerprint = await computePasswordFingerprint(context, password);
  return store.users.findUserBySignInKey(emailHash, computeSignInKey(context, email, passwordFingerprint));
}
