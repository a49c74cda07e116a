import { SECOND_MS } from "@inchstones/core";
import { useQuery } from "@tanstack/react-query";
import { buildEndpointQuery } from "../api/queries";
import { useAccount } from "../auth/AccountProvider";

const POLLING_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the cached session fresh during an edit, because saving does not wait for the server. */
export function useSessionPolling(childId: string, sessionId: string, enabled: boolean): void {
  const { client } = useAccount();
  useQuery({
    ...buildEndpointQuery(client, childId, "getSession", { params: { id: sessionId } }),
    enabled,
    refetchOnMount: "always",
    refetchInterval: POLLING_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
