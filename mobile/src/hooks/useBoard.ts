import type { NewPost, Post, PostChanges } from "@inchstones/core";
import { useQueryClient, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { use, useCallback, useMemo } from "react";
import { buildBoardInputs, createBoardCache, flattenPosts, type PostPages } from "../api/boardCache";
import type { ApiInput } from "../api/client";
import { useAccount } from "../auth/AccountProvider";
import { IsChildOfflineContext } from "./useChildConnection";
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
  updatePost(id: string, changes: PostChanges): Promise<void>;
  deletePost(post: Post): Promise<void>;
}

export function findLoadedPost({ timeline, pins }: Board, postId: string | null): Post | undefined {
  return postId ? [...timeline.posts, ...pins.posts].find(({ id }) => id === postId) : undefined;
}

function usePostList(childId: string, input: ApiInput<"listPosts">): PostList {
  const query = useEndpointPages(childId, "listPosts", input);
  return { query, posts: useMemo(() => flattenPosts(query.data), [query.data]) };
}

export function useBoard(childId: string): Board {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  const cache = useMemo(() => createBoardCache(queryClient, childId), [queryClient, childId]);
  const inputs = buildBoardInputs(childId);
  const timeline = usePostList(childId, inputs.timeline);
  const pins = usePostList(childId, inputs.pins);
  const isOffline = use(IsChildOfflineContext);

  async function sendPost(input: NewPost): Promise<Post> {
    const { post } = await client.callEndpoint("createPost", { params: { id: childId }, body: input });
    void cache.applyNewPost(post);
    return post;
  }

  const updatePost = useCallback(
    async (id: string, changes: PostChanges) => {
      const { post } = await client.callEndpoint("updatePost", { params: { id }, body: changes });
      void cache.applyPostChange(post);
    },
    [client, cache],
  );

  async function deletePost(post: Post): Promise<void> {
    await client.callEndpoint("deletePost", { params: { id: post.id } });
    void cache.applyPostChange({ ...post, deletedAt: new Date().toISOString() });
  }

  return { timeline, pins, isOffline, sendPost, updatePost, deletePost };
}
