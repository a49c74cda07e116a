import type { Credentials } from "@inchstones/core";
import { expect, type Page } from "@playwright/test";
import { writeCredentials } from "../../../mobile/src/auth/credentialStore";
import { nodeCrypto } from "../../support/nodeCrypto";

const SECRET_PREFIX = "secret:";

/** In a browser, AsyncStorage and the stand-in for the keychain are both localStorage. */
export function readDeviceStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

/** The items that a sign-in with `credentials` leaves in a new device's storage. */
export async function buildSignedInStorage(credentials: Credentials) {
  const items: Record<string, string> = {};
  const createStore = (prefix: string) => ({
    getItem: async () => null,
    setItem: async (key: string, value: string) => void (items[prefix + key] = value),
  });
  await writeCredentials(
    { storage: createStore(""), secrets: createStore(SECRET_PREFIX) },
    { ...credentials, syncedLanguage: credentials.user.locale },
  );
  return items;
}

async function readStoredCache(page: Page, userId: string) {
  const items = await readDeviceStorage(page);
  const keyPrefix = `account/${userId}/cache/`;
  // A child's row is restored only together with the account's row, which is written last.
  if (!items[`${keyPrefix}account`]) return "";
  const encryptionKey = items[`${SECRET_PREFIX}storageKey.${userId}`];
  const rows = Object.entries(items)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, value]) => nodeCrypto.decryptText(encryptionKey, value.replace("v1:", ""), key));
  return (await Promise.all(rows)).join();
}

/** Waits until the app has fetched `text` and written it to the device. */
export async function waitForCachedText(page: Page, userId: string, text: string) {
  await expect.poll(() => readStoredCache(page, userId), { intervals: [100] }).toContain(text);
}
