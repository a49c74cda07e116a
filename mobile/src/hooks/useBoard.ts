import type { NewPost, Post } from "@inchstones/core";
import { useQueryClient, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo } from "react";
import { buildBoardInputs, createBoardCache, flattenPosts, type PostPages } from "../api/boardCache";
import type { ApiInput, ApiResponse } from "../api/client";
import { buildQueryKey } from "../api/queries";
import { useAccount } from "../auth/AccountProvider";
import { useBoardConnection } from "./useBoardConnection";
import { useEndpointPages } from "./useEndpoint";

export interface PostList {
  /** Newest first. */
  posts: Post[];
  query: UseInfiniteQueryResult<PostPages>;
}

export interface Board {
  timeline: PostList;
  pins: PostList;
  isOffline: boolean;
  sendPost(input: NewPost): Promise<Post>;
  togglePin(post: Post): Promise<void>;
}

function usePostList(childId: string, input: ApiInput<"listPosts">): PostList {
  const query = useEndpointPages(childId, "listPosts", input);
  return { query, posts: useMemo(() => flattenPosts(query.data), [query.data]) };
}

/** Refetches Child Home when its latest post is older than `newestPost`. */
function useHomeRefresh(childId: string, newestPost: Post | undefined): void {
  const queryClient = useQueryClient();
  const newestSequenceNumber = newestPost?.sequenceNumber ?? 0;
  useEffect(() => {
    const queryKey = buildQueryKey(childId, "getHome", { params: { id: childId } });
    const latestPost = queryClient.getQueryData<ApiResponse<"getHome">>(queryKey)?.latestPost;
    if (newestSequenceNumber > (latestPost?.sequenceNumber ?? 0))
      void queryClient.invalidateQueries({ queryKey });
  }, [queryClient, childId, newestSequenceNumber]);
}

/** A child's board, kept live while the calling screen is mounted. */
export function useBoard(childId: string): Board {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  const cache = useMemo(() => createBoardCache(queryClient, childId), [queryClient, childId]);
  const inputs = buildBoardInputs(childId);
  const timeline = usePostList(childId, inputs.timeline);
  const pins = usePostList(childId, inputs.pins);
  const { isOffline } = useBoardConnection(childId, cache);
  useHomeRefresh(childId, timeline.posts[0]);

  async function sendPost(input: NewPost): Promise<Post> {
    const { post } = await client.callEndpoint("createPost", { params: { id: childId }, body: input });
    void cache.applyPost(post);
    return post;
  }

  const togglePin = useCallback(
    async ({ id, pinned }: Post) => {
      const { post } = await client.callEndpoint("updatePost", { params: { id }, body: { pinned: !pinned } });
      await cache.applyPinChange(post);
    },
    [client, cache],
  );

  return { timeline, pins, isOffline, sendPost, togglePin };
}
