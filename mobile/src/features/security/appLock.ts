import { MINUTE_MS } from "@inchstones/core";
import type { AppStateStatus } from "react-native";
import { DisplayableError } from "../../api/requestError";
import { runWithSystemUi } from "../../device/systemUi";
import type { Device } from "../../device/types";
import { t } from "../../i18n";
import { createObservable, type Observable } from "../../utils/observable";

/** A setting of the phone, so that it outlasts a sign-in. */
const APP_LOCK_KEY = "appLock";
/** After this long in a picker or share sheet, the phone may have been put down. */
const SYSTEM_UI_TIMEOUT_MS = 5 * MINUTE_MS;

export interface AppLockState {
  /** Undefined until the setting has been read. */
  isEnabled?: boolean;
  isLocked: boolean;
}

export interface AppLock {
  state: Observable<AppLockState>;
  /** Asks for the phone's lock first, and changes nothing if that fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
  requestUnlock(): Promise<void>;
  /** For the signed-out app, where the next sign-in proves the user. */
  clearLock(): void;
  /** `isSystemUiOpen` says that a picker or share sheet, not the user, has moved the app to the background. */
  handleAppState(status: AppStateStatus, isSystemUiOpen: boolean): void;
}

export function createAppLock({ storage, screenLock }: Pick<Device, "storage" | "screenLock">): AppLock {
  const state = createObservable<AppLockState>({ isLocked: false });
  let systemUiOpenedAtMs: number | undefined;
  // The prompt itself makes the app inactive and then active, so it opens by itself only once per lock.
  let isPromptDue = true;

  void storage
    .getItem(APP_LOCK_KEY)
    .then(Boolean, () => true)
    .then((isEnabled) => state.setValue({ isEnabled, isLocked: isEnabled }));

  function verifyUser(): Promise<boolean> {
    return runWithSystemUi(() => screenLock.authenticateUser(t("security.lock.prompt")));
  }

  /** Removing the phone's passcode needs that passcode, and must not shut the user out of their unsent work. */
  async function canOpenApp(): Promise<boolean> {
    return !(await screenLock.isAvailable()) || verifyUser();
  }

  function lockApp(): void {
    isPromptDue = true;
    state.setValue({ isEnabled: true, isLocked: true });
  }

  function clearLock(): void {
    state.setValue({ ...state.getValue(), isLocked: false });
  }

  async function requestUnlock(): Promise<void> {
    isPromptDue = false;
    if (await canOpenApp().catch(() => false)) clearLock();
  }

  return {
    state,
    requestUnlock,
    clearLock,

    async setEnabled(isEnabled) {
      if (isEnabled && !(await screenLock.isAvailable()))
        throw new DisplayableError(t("security.lock.unavailable"));
      if (!(await canOpenApp())) return;
      await (isEnabled ? storage.setItem(APP_LOCK_KEY, "true") : storage.removeItem(APP_LOCK_KEY));
      state.setValue({ isEnabled, isLocked: false });
    },

    handleAppState(status, isSystemUiOpen) {
      if (status === "background") {
        if (isSystemUiOpen) systemUiOpenedAtMs ??= Date.now();
        else if (state.getValue().isEnabled) lockApp();
      } else if (status === "active") {
        const awayMs = Math.abs(Date.now() - (systemUiOpenedAtMs ?? Date.now()));
        systemUiOpenedAtMs = undefined;
        if (state.getValue().isEnabled && awayMs > SYSTEM_UI_TIMEOUT_MS) lockApp();
        if (state.getValue().isLocked && isPromptDue) void requestUnlock();
      }
    },
  };
}
