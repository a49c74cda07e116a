import { SECOND_MS, type EndpointName } from "@inchstones/core";
import { NavigationContext } from "@react-navigation/native";
import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { use, useEffect } from "react";
import type { ApiInput, ApiResponse } from "../api/client";
import { buildEndpointQuery, buildPagedQuery, buildScopeKey } from "../api/queries";
import type { RequestError } from "../api/requestError";
import { useAccount } from "../auth/AccountProvider";
import { isRefetchDue } from "../offline/cache/queryClient";
import { useOfflineStore } from "./useOfflineStore";

const REFRESH_TIMEOUT_MS = 2 * SECOND_MS;

/** A screen stays mounted under the next one and in other tabs, so returning to it mounts nothing. */
function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  const navigation = use(NavigationContext);
  const { queryClient, clock } = useOfflineStore();
  const queryHash = hashKey(queryKey);

  useEffect(
    () =>
      navigation?.addListener("focus", () => {
        void queryClient.refetchQueries(
          {
            type: "active",
            predicate: (query) => query.queryHash === queryHash && isRefetchDue(query, clock),
          },
          { cancelRefetch: false },
        );
      }),
    [navigation, queryClient, clock, queryHash],
  );
}

// In these hooks, `childId` names the child whom the request is about, or is null for account-level data.

export function useEndpointQuery<Name extends EndpointName, Data = ApiResponse<Name>>(
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
  options?: { enabled?: boolean; select?(response: ApiResponse<Name>): Data },
): UseQueryResult<Data, RequestError> {
  const { client } = useAccount();
  const { queryKey, queryFn } = buildEndpointQuery(client, childId, name, input);
  useRefetchOnScreenFocus(queryKey);
  return useQuery({ queryKey, queryFn, ...options });
}

/** For endpoints that take `cursor` and return `nextCursor`. */
export function useEndpointPages<Name extends EndpointName>(
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
): UseInfiniteQueryResult<InfiniteData<ApiResponse<Name>>, RequestError> {
  const { client } = useAccount();
  const options = buildPagedQuery(client, childId, name, input);
  useRefetchOnScreenFocus(options.queryKey);
  return useInfiniteQuery(options);
}

/** Returns a function that refetches the child's data and the account-level data. */
export function useRefresh(childId: string | null): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [...new Set([childId, null])].map((id) =>
        queryClient.invalidateQueries({ queryKey: buildScopeKey(id) }),
      ),
    );
}

/** As `useRefresh`, but a slow refetch goes on in the background, so that a saved form does not wait for it. */
export function useRefreshAfterSave(childId: string | null): () => Promise<unknown> {
  const refreshData = useRefresh(childId);
  return () => Promise.race([refreshData(), delay(REFRESH_TIMEOUT_MS)]);
}

/** Waits briefly for the affected data to be refetched, so the next screen usually shows the change at once. */
export function useEndpointMutation<Name extends EndpointName>(
  childId: string | null,
  name: Name,
): UseMutationResult<ApiResponse<Name>, RequestError, ApiInput<Name>> {
  const { client } = useAccount();
  const refreshData = useRefreshAfterSave(childId);
  return useMutation({ mutationFn: (input) => client.callEndpoint(name, input), onSuccess: refreshData });
}
