import { useAccount } from "../auth/AccountProvider";
import type { OfflineStore } from "../offline/offlineStore";

export function useOfflineStore(): OfflineStore {
  const { offlineStore } = useAccount();
  if (!offlineStore) throw new Error("useOfflineStore was called while signed out");
  return offlineStore;
}
