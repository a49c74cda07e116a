import { compareSync, hashSync } from "bcryptjs";

export function hashDigest({ digest, cost }: { digest: string; cost: number }): string {
  return hashSync(digest, cost);
}

export function compareDigest({ digest, passwordHash }: { digest: string; passwordHash: string }): boolean {
  return compareSync(digest, passwordHash);
}
