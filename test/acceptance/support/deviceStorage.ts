import { expect, type Page } from "@playwright/test";
import { nodeCrypto } from "../../support/nodeCrypto";

/** In a browser, AsyncStorage and the stand-in for the keychain are both localStorage. */
export function readDeviceStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

async function readStoredCache(page: Page, userId: string) {
  const items = await readDeviceStorage(page);
  const cacheKey = `account/${userId}/cache`;
  const ciphertext = items[cacheKey]?.replace("v1:", "");
  return ciphertext ? nodeCrypto.decryptText(items[`secret:storageKey.${userId}`], ciphertext, cacheKey) : "";
}

/** Waits until the app has fetched `text` and written it to the device. */
export async function waitForCachedText(page: Page, userId: string, text: string) {
  await expect.poll(() => readStoredCache(page, userId), { intervals: [100] }).toContain(text);
}
