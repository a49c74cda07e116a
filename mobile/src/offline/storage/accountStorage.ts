import pLimit from "p-limit";
import type { Device } from "../../device/types";
import type { KeyValueStorage } from "../../device/types/storage";

/** Unsent work persists across app updates: a new format needs a new prefix, and this one must stay readable. */
const FORMAT_PREFIX = "v1:";

export type StorageDevice = Pick<Device, "storage" | "secrets" | "crypto">;

/** One account's part of the device's storage, encrypted with that account's key. Writes apply in call order. */
export interface AccountStorage extends KeyValueStorage {
  /** Deletes every item and the encryption key. Later writes are ignored. */
  eraseAll(): Promise<void>;
}

export async function openAccountStorage(
  { storage, secrets, crypto }: StorageDevice,
  userId: string,
): Promise<AccountStorage> {
  const keyPrefix = `account/${userId}/`;
  const secretName = `storageKey.${userId}`;
  const runExclusive = pLimit(1);
  let isErased = false;

  async function createEncryptionKey(): Promise<string> {
    const key = await crypto.generateKey();
    await secrets.setItem(secretName, key);
    return key;
  }
  const encryptionKey = (await secrets.getItem(secretName)) ?? (await createEncryptionKey());

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  return {
    getAllKeys,

    async getItem(key) {
      const value = await storage.getItem(keyPrefix + key);
      if (value === null) return null;
      if (!value.startsWith(FORMAT_PREFIX)) throw new Error(`Item "${key}" has an unknown format version`);
      return crypto.decryptText(encryptionKey, value.slice(FORMAT_PREFIX.length), keyPrefix + key);
    },

    setItem: (key, plaintext) =>
      runExclusive(async () => {
        if (isErased) return;
        const ciphertext = await crypto.encryptText(encryptionKey, plaintext, keyPrefix + key);
        await storage.setItem(keyPrefix + key, FORMAT_PREFIX + ciphertext);
      }),

    removeItem: (key) => runExclusive(() => storage.removeItem(keyPrefix + key)),

    eraseAll: () =>
      runExclusive(async () => {
        isErased = true;
        await secrets.removeItem(secretName);
        for (const key of await getAllKeys()) await storage.removeItem(keyPrefix + key);
      }),
  };
}
