import { createHmac, hash, randomBytes, randomInt, type KeyObject } from "node:crypto";
import { CODE_ALPHABET, CODE_LENGTH } from "@inchstones/core";

/** Separates the uses of the index key, so that equal values give unrelated hashes in different columns. */
export type HashDomain =
  | "email"
  | "email-code"
  | "invite-code"
  | "link-code"
  | "attempt"
  | "revision"
  | "password-salt"
  | "sign-in-key"
  | "sign-up"
  | "recovery-code"
  | "derived-code";

export function computeKeyedHash(indexKey: KeyObject, domain: HashDomain, value: string): Buffer {
  return createHmac("sha256", indexKey).update(`${domain}:${value}`).digest();
}

export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** A code of up to 32 characters that is always the same for `seed`, which must be random and secret. */
export function deriveCode(indexKey: KeyObject, seed: string, length: number): string {
  const bytes = computeKeyedHash(indexKey, "derived-code", seed).subarray(0, length);
  return Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** A token has 256 random bits, so an unkeyed hash is enough. */
export function hashToken(token: string): Buffer {
  return hash("sha256", token, "buffer");
}
