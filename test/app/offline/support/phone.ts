import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import type { AxiosAdapter } from "axios";
import {
  openAccountManager,
  type AccountDevice,
  type AccountManager,
} from "../../../../mobile/src/auth/accountManager";
import type { DeviceCrypto } from "../../../../mobile/src/device/types/storage";
import { openAccountStorage } from "../../../../mobile/src/offline/storage/accountStorage";

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM in the combined layout of expo-crypto: IV, ciphertext, tag. */
const nodeCrypto: DeviceCrypto = {
  generateUuid: randomUUID,
  generateKey: async () => randomBytes(32).toString("base64"),
  async encryptText(key, plaintext, associatedData) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv("aes-256-gcm", Buffer.from(key, "base64"), iv);
    cipher.setAAD(Buffer.from(associatedData));
    return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString(
      "base64",
    );
  },
  async decryptText(key, ciphertext, associatedData) {
    const bytes = Buffer.from(ciphertext, "base64");
    const decipher = createDecipheriv("aes-256-gcm", Buffer.from(key, "base64"), bytes.subarray(0, IV_BYTES));
    decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  },
};

/** The app's real data layer on a device whose storage, clock and transport a test controls. */
export async function launchPhone(apiUrl: string, httpAdapter: AxiosAdapter, clockSkewMs = 0) {
  const hardware = {
    storage: new Map<string, string>(),
    secrets: new Map<string, string>(),
    isStorageFull: false,
    clockSkewMs,
    notifications: [] as unknown[],
  };
  let appProcess = { isRunning: false };
  let device: AccountDevice;
  let manager: AccountManager;

  async function launchApp() {
    const ownProcess = (appProcess = { isRunning: true });
    /** The calls of a killed app never take effect or return. */
    const bindToProcess =
      (operation) =>
      async (...args) =>
        ownProcess.isRunning ? operation(...args) : new Promise(() => {});
    const createStorage = (items: Map<string, string>) => ({
      getItem: bindToProcess((key) => items.get(key) ?? null),
      getAllKeys: bindToProcess(() => [...items.keys()]),
      removeItem: bindToProcess((key) => void items.delete(key)),
      setItem: bindToProcess((key, value) => {
        if (hardware.isStorageFull && items === hardware.storage) throw new Error("database or disk is full");
        items.set(key, value);
      }),
    });

    device = {
      apiUrl,
      httpAdapter: bindToProcess(httpAdapter),
      storage: createStorage(hardware.storage),
      secrets: createStorage(hardware.secrets),
      crypto: nodeCrypto,
      notifications: { replaceSchedule: bindToProcess((schedule) => (hardware.notifications = schedule)) },
    };
    manager = await openAccountManager(device, () => Date.now() + hardware.clockSkewMs);
  }

  const getAccount = () => ({ ...manager.state.getValue(), ...manager.actions });
  const getStore = () => getAccount().offlineStore!;

  function killApp() {
    appProcess.isRunning = false;
    // Stops the timers. It deletes nothing, because the storage no longer responds.
    void getAccount().offlineStore?.close();
  }

  await launchApp();
  return {
    hardware,
    getAccount,
    getStore,
    getQueue: () => getStore().sessionQueue,
    getQueuedSessions: () => getStore().sessionQueue.records.getValue(),
    revokePendingTokens: () => manager.revokePendingTokens(),
    killApp,
    async readStoredCache() {
      return (await openAccountStorage(device, getAccount().credentials!.user.id)).getItem("cache");
    },
    async restartApp() {
      killApp();
      await launchApp();
    },
    async signIn({ email, password }: { email: string; password: string }) {
      const { client, signIn } = getAccount();
      await signIn(await client.callEndpoint("signIn", { body: { email, password } }));
    },
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;
