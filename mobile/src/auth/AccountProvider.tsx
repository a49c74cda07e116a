import type { Credentials } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { createContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../device/DeviceContext";
import { getLanguage } from "../i18n";
import { useObservable } from "../utils/useObservable";
import { useRequiredContext } from "../utils/useRequiredContext";
import {
  openAccountManager,
  type AccountActions,
  type AccountManager,
  type AccountState,
} from "./accountManager";

type Account = AccountState & AccountActions;

const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountProvider");
}

/** For screens that are shown only while signed in. */
export function useCredentials(): Credentials {
  const { credentials } = useAccount();
  if (!credentials) throw new Error("useCredentials was called while signed out");
  return credentials;
}

function OpenAccountProvider({
  manager,
  children,
}: {
  manager: AccountManager;
  children: ReactNode;
}): ReactNode {
  const state = useObservable(manager.state);
  const account = useMemo(() => ({ ...state, ...manager.actions }), [state, manager]);
  const token = state.credentials?.token;
  const { i18n } = useTranslation();

  useEffect(() => {
    void manager.revokePendingTokens();
    return onlineManager.subscribe((isOnline) => isOnline && void manager.revokePendingTokens());
  }, [manager]);

  // A failed request is repeated at the next reconnection or launch.
  useEffect(() => {
    if (!token) return;
    const syncLanguage = (): void => void manager.actions.syncLanguage(getLanguage()).catch(noop);
    syncLanguage();
    return onlineManager.subscribe((isOnline) => isOnline && syncLanguage());
  }, [manager, token, i18n.language]);

  return <AccountContext value={account}>{children}</AccountContext>;
}

/** Android mounts the root again when it recreates the activity, and a device's storage must have one owner. */
const managersByDevice = new WeakMap<object, Promise<AccountManager>>();

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const [manager, setManager] = useState<AccountManager>();

  useEffect(() => {
    const managerPromise = managersByDevice.get(device) ?? openAccountManager(device);
    managersByDevice.set(device, managerPromise);
    void managerPromise.then(setManager);
  }, [device]);

  return manager ? <OpenAccountProvider manager={manager}>{children}</OpenAccountProvider> : null;
}
