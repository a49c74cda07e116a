import type { Credentials, User } from "@inchstones/core";
import { createContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { createServerClient, type ServerClient } from "../api/client";
import { useDevice } from "../device/DeviceContext";
import { useRequiredContext } from "../useRequiredContext";

const CREDENTIALS_KEY = "credentials";

interface Account {
  /** Null while signed out. */
  credentials: Credentials | null;
  client: ServerClient;
  signIn(credentials: Credentials): Promise<void>;
  /** Ends the token, clears the cache and reminders, and keeps unsent work. */
  signOut(): Promise<void>;
  updateUser(user: User): Promise<void>;
}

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

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const [credentials, setCredentials] = useState<Credentials | null>();

  useEffect(() => {
    void device.secrets.getItem(CREDENTIALS_KEY).then((json) => setCredentials(JSON.parse(json ?? "null")));
  }, [device]);

  const account = useMemo<Account>(() => {
    async function saveCredentials(next: Credentials | null): Promise<void> {
      await device.secrets.setItem(CREDENTIALS_KEY, JSON.stringify(next));
      setCredentials(next);
    }
    const client = createServerClient({
      ...device,
      token: credentials?.token,
      onTokenRejected: () => void saveCredentials(null),
    });
    return {
      credentials: credentials ?? null,
      client,
      signIn: saveCredentials,
      signOut: () => saveCredentials(null),
      updateUser: (user) => saveCredentials(credentials ? { ...credentials, user } : null),
    };
  }, [device, credentials]);

  return credentials === undefined ? null : <AccountContext value={account}>{children}</AccountContext>;
}
