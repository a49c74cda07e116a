import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { Settings } from "luxon";
import { useState, type ReactNode } from "react";
import { buildScopeKey } from "../../api/queries";
import type { ServerClock } from "../../api/serverClock";
import { useAccount } from "../../auth/AccountProvider";
import { PageBannerContext } from "../../components/PageFrame";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { ConnectionBanner } from "./ConnectionBanner";
import { UnknownEventBanner } from "./UnknownEventBanner";
import { useSyncAnnouncements, useConnectionSummary } from "./useConnectionSummary";

/** Makes "Today", ages and every other use of Luxon's current time follow `clock`. */
function setLuxonClock(clock: ServerClock): void {
  Settings.now = () => clock.getTime().getTime();
}

/** Provides the signed-in account's cache, and the banner that every page shows about it. */
export function OfflineProvider({ children }: { children: ReactNode }): ReactNode {
  const { refreshUser } = useAccount();
  const { queryClient, clock } = useOfflineStore();
  // Unlike an effect, an initializer runs before the first screen formats its dates.
  useState(() => setLuxonClock(clock));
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

  const banner = (
    <>
      {summary.connectionMessage || summary.unsentMessage ? <ConnectionBanner summary={summary} /> : null}
      <UnknownEventBanner />
    </>
  );
  return (
    <QueryClientProvider client={queryClient}>
      <PageBannerContext value={banner}>{children}</PageBannerContext>
    </QueryClientProvider>
  );
}
