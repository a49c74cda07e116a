import type { AxiosAdapter } from "axios";
import {
  openAccountManager,
  type AccountDevice,
  type AccountManager,
} from "../../../../mobile/src/auth/accountManager";
import { filterByKind } from "../../../../mobile/src/offline/outbox/recordLists";
import { openAccountStorage } from "../../../../mobile/src/offline/storage/accountStorage";
import { nodeCrypto } from "../../../support/nodeCrypto";

/** The app's real data layer on a device whose storage, clock and transport a test controls. */
export async function launchPhone(apiUrl: string, httpAdapter: AxiosAdapter, clockSkewMs = 0) {
  const hardware = {
    storage: new Map<string, string>(),
    secrets: new Map<string, string>(),
    isStorageFull: false,
    /** Awaited before each read. */
    beforeRead: async (_key: string) => {},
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
      getItem: bindToProcess((key) => hardware.beforeRead(key).then(() => items.get(key) ?? null)),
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
    getOutbox: () => getStore().outbox,
    getQueuedRecords: () => getStore().outbox.records.getValue(),
    getQueuedSessions: () => filterByKind(getStore().outbox.records.getValue(), "session"),
    revokePendingTokens: () => manager.revokePendingTokens(),
    killApp,
    async readAccountCacheRow() {
      return (await openAccountStorage(device, getAccount().credentials!.user.id)).getItem("cache/account");
    },
    launchApp,
    async restartApp() {
      killApp();
      await launchApp();
      await getAccount().offlineStore?.cacheRestored;
    },
    async signIn({ email, password }: { email: string; password: string }) {
      const { client, signIn } = getAccount();
      await signIn(await client.callEndpoint("signIn", { body: { email, password } }));
    },
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;
