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
  | "recovery-code";

export function computeKeyedHash(indexKey: KeyObject, domain: HashDomain, value: string): Buffer {
  return createHmac("sha256", indexKey).update(`${domain}:${value}`).digest();
}

export function generateCode(length: number = CODE_LENGTH): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** A token has 256 random bits, so an unkeyed hash is enough. */
export function hashToken(token: string): Buffer {
  return hash("sha256", token, "buffer");
}
