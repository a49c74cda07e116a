import { LRUCache } from "lru-cache";
import type { RecordCipher } from "./recordCipher";
import { users, type UserContent } from "./tables/accounts";

const namesByUserId = new LRUCache<string, { ciphertextHex: string; displayName: string }>({ max: 1000 });

/** Nearly every request needs a name, so each version of a user's ciphertext is decrypted once. */
export function readDisplayName(cipher: RecordCipher, id: string, ciphertextHex: string): string {
  const cached = namesByUserId.get(id);
  if (cached?.ciphertextHex === ciphertextHex) return cached.displayName;
  const ciphertext = Buffer.from(ciphertextHex, "hex");
  const { displayName, unreadable } = cipher.decryptContent<UserContent>(users, { id, ciphertext });
  if (!unreadable) namesByUserId.set(id, { ciphertextHex, displayName });
  return displayName;
}
