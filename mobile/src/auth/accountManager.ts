import type { Credentials, Language, RevocationReason, User } from "@inchstones/core";
import pLimit from "p-limit";
import { createServerClient, type ServerClient } from "../api/client";
import { loadServerClock } from "../api/serverClock";
import type { Device } from "../device/types";
import { openOfflineStore, type OfflineStore } from "../offline/offlineStore";
import {
  openAccountStorage,
  type AccountStorage,
  type StorageDevice,
} from "../offline/storage/accountStorage";
import { createObservable, type Observable } from "../utils/observable";
import {
  readCredentials,
  removeCredentials,
  writeCredentials,
  type StoredCredentials,
} from "./credentialStore";
import { createTokenRevocation, type TokenRevocation } from "./tokenRevocation";

export type AccountDevice = StorageDevice & Pick<Device, "apiUrl" | "httpAdapter" | "notifications">;

export interface EndedSignIn {
  reason: RevocationReason | "expired";
  /** Absent once the account is wiped from the device. */
  email?: string;
}

export interface AccountState {
  client: ServerClient;
  /** Null while signed out, as is `offlineStore`. */
  credentials: StoredCredentials | null;
  offlineStore: OfflineStore | null;
  /** Why the user is signed out, unless they chose Sign out. */
  endedSignIn?: EndedSignIn;
}

export interface AccountActions {
  signIn(credentials: Credentials): Promise<void>;
  /** Ends the token, clears the cache and reminders, and keeps unsent work. Works offline. */
  signOut(): Promise<void>;
  /** Signs out and erases unsent work too, even if a 401 has signed the account out a moment earlier. */
  wipeAccount(): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Replaces the stored user with the server's. */
  refreshUser(): Promise<void>;
  /**
   * Makes `language` the language of the account's mail. Each sign-in sends a change once, so that two phones in
   * different languages do not overwrite each other at every launch.
   */
  syncLanguage(language: Language): Promise<void>;
}

export interface AccountManager extends Pick<TokenRevocation, "revokePendingTokens"> {
  state: Observable<AccountState>;
  actions: AccountActions;
}

/** Resolves with the stored sign-in restored. It waits for no request, so it works offline. */
export async function openAccountManager(
  device: AccountDevice,
  getDeviceTimeMs: () => number = Date.now,
): Promise<AccountManager> {
  const clock = await loadServerClock(device.storage, getDeviceTimeMs);
  const clientOptions = { apiUrl: device.apiUrl, httpAdapter: device.httpAdapter, clock };
  const signedOutState = { client: createServerClient(clientOptions), credentials: null, offlineStore: null };
  const state = createObservable<AccountState>(signedOutState);
  const { addToken, revokePendingTokens } = createTokenRevocation(device);
  const runExclusive = pLimit(1);
  const runLanguageSync = pLimit(1);
  let latestStorage: AccountStorage | undefined;

  async function openAccount(credentials: StoredCredentials): Promise<void> {
    const { token, user } = credentials;
    const onTokenRejected = ({ reason = "expired" }: { reason?: EndedSignIn["reason"] }): void =>
      void runExclusive(async () => {
        // A late 401 must not end a later sign-in.
        if (state.getValue().credentials?.token !== token) return;
        // This device's deletion request succeeded, although its reply may never have arrived.
        await (reason === "deleted-here" ? eraseAccount() : closeAccount({ reason, email: user.email }));
      });
    const client = createServerClient({ ...clientOptions, token, onTokenRejected });
    latestStorage = await openAccountStorage(device, user.id);
    const offlineStore = await openOfflineStore(latestStorage, client, clock);
    state.setValue({ client: offlineStore.client, credentials, offlineStore });
  }

  async function closeAccount(endedSignIn?: EndedSignIn): Promise<void> {
    const { offlineStore } = state.getValue();
    // A storage failure must not keep the user signed in. What it leaves behind is encrypted.
    await offlineStore?.close().catch(() => {});
    await removeCredentials(device);
    state.setValue({ ...signedOutState, endedSignIn });
    await device.notifications.replaceSchedule([]);
  }

  async function closeAndRevokeAccount(): Promise<void> {
    const { credentials } = state.getValue();
    if (!credentials) return;
    await closeAccount();
    await addToken(credentials.token);
    void revokePendingTokens();
  }

  /** For an account whose deletion was requested, which has already ended its tokens. */
  async function eraseAccount(): Promise<void> {
    await latestStorage?.eraseAll();
    await closeAccount({ reason: "deleted-here" });
  }

  async function storeCredentials(credentials: StoredCredentials): Promise<void> {
    await writeCredentials(device, credentials);
    state.setValue({ ...state.getValue(), credentials });
  }

  function updateUser(user: User): Promise<void> {
    return runExclusive(async () => {
      const { credentials } = state.getValue();
      if (credentials?.user.id !== user.id) return;
      if (JSON.stringify(credentials.user) === JSON.stringify(user)) return;
      await storeCredentials({ ...credentials, user });
    });
  }

  async function sendLanguage(language: Language): Promise<void> {
    const { client, credentials } = state.getValue();
    if (!credentials || credentials.syncedLanguage === language) return;
    await client.callEndpoint("updateAccount", { body: { locale: language } });
    await runExclusive(async () => {
      const latest = state.getValue().credentials;
      if (latest?.token === credentials.token)
        await storeCredentials({ ...latest, syncedLanguage: language });
    });
  }

  const actions: AccountActions = {
    updateUser,
    syncLanguage: (language) => runLanguageSync(sendLanguage, language),
    signOut: () => runExclusive(closeAndRevokeAccount),
    wipeAccount: () => runExclusive(eraseAccount),

    signIn: (credentials) =>
      runExclusive(async () => {
        if (state.getValue().credentials?.token === credentials.token) return;
        await closeAndRevokeAccount();
        const storedCredentials = { ...credentials, syncedLanguage: credentials.user.locale };
        await writeCredentials(device, storedCredentials);
        await openAccount(storedCredentials);
      }),

    async refreshUser() {
      const { client, credentials } = state.getValue();
      const { user } = await client.callEndpoint("getAccount", {});
      // A change made while the request was in flight is newer than its response.
      if (state.getValue().credentials?.user === credentials?.user) await updateUser(user);
    },
  };

  try {
    const credentials = await readCredentials(device);
    if (credentials) await runExclusive(() => openAccount(credentials));
  } catch {
    // With an unreadable keychain the app starts signed out. Nothing is deleted.
  }
  return { state, actions, revokePendingTokens };
}
