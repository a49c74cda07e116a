import { compareSync, encodeBase64, hashSync } from "bcryptjs";

const SALT_BYTES = 16;

export function hashDigest({
  digest,
  cost,
  salt,
}: {
  digest: string;
  cost: number;
  salt?: Uint8Array;
}): string {
  if (!salt) return hashSync(digest, cost);
  return hashSync(digest, `$2b$${String(cost).padStart(2, "0")}$${encodeBase64(salt, SALT_BYTES)}`);
}

export function compareDigest({ digest, passwordHash }: { digest: string; passwordHash: string }): boolean {
  return compareSync(digest, passwordHash);
}
