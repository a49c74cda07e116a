import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { buildScopeKey } from "../api/queries";
import { useAccount } from "../auth/AccountProvider";
import { PageBannerContext } from "../components/PageFrame";
import { ConnectionBanner } from "./ConnectionBanner";
import { useOfflineStore } from "./useOfflineStore";
import { useSyncAnnouncements, useConnectionSummary } from "./useConnectionSummary";

/** Provides the signed-in account's cache, and the banner that every page shows about it. */
export function OfflineProvider({ children }: { children: ReactNode }): ReactNode {
  const { refreshUser } = useAccount();
  const { queryClient } = useOfflineStore();
  const summary = useConnectionSummary();
  useSyncAnnouncements(summary);

  // As a query, the user is refreshed whenever the rest of the account's data is.
  useQuery(
    {
      queryKey: [...buildScopeKey(null), "refreshUser"],
      queryFn: () => refreshUser().then(() => null),
      notifyOnChangeProps: [],
    },
    queryClient,
  );

  const banner =
    summary.connectionMessage || summary.unsentMessage ? <ConnectionBanner summary={summary} /> : null;
  return (
    <QueryClientProvider client={queryClient}>
      <PageBannerContext value={banner}>{children}</PageBannerContext>
    </QueryClientProvider>
  );
}
