import type { EndpointName } from "@inchstones/core";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { ApiInput, ApiResponse } from "../api/client";
import { buildEndpointQuery, buildQueryKey, buildScopeKey } from "../api/queries";
import type { RequestError } from "../api/requestError";
import { useAccount } from "../auth/AccountProvider";

// In these hooks, `childId` names the child whom the request is about, or is null for account-level data.

export function useEndpointQuery<Name extends EndpointName>(
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
  options?: { enabled?: boolean },
): UseQueryResult<ApiResponse<Name>, RequestError> {
  const { client } = useAccount();
  return useQuery({ ...buildEndpointQuery(client, childId, name, input), ...options });
}

/** For endpoints that take `cursor` and return `nextCursor`. */
export function useEndpointPages<Name extends EndpointName>(
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
): UseInfiniteQueryResult<InfiniteData<ApiResponse<Name>>, RequestError> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...buildQueryKey(childId, name, input), "pages"],
    queryFn: ({ pageParam }) =>
      client.callEndpoint(name, { ...input, query: { ...(input.query as object), cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  });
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

/** Resolves after the affected data has been refetched, so the next screen already shows the change. */
export function useEndpointMutation<Name extends EndpointName>(
  childId: string | null,
  name: Name,
): UseMutationResult<ApiResponse<Name>, RequestError, ApiInput<Name>> {
  const { client } = useAccount();
  const refreshData = useRefresh(childId);
  return useMutation({ mutationFn: (input) => client.callEndpoint(name, input), onSuccess: refreshData });
}
