import type { Post, PostPage } from "@inchstones/core";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import type { ApiInput, ApiResponse } from "./client";
import { buildQueryKey } from "./queries";

export type PostPages = InfiniteData<PostPage>;

/** The response to a new post can arrive after the event that reports its deletion. */
const deletedIds = new Set<string>();

export function buildBoardInputs(childId: string): Record<"timeline" | "pins", ApiInput<"listPosts">> {
  const params = { id: childId };
  return { timeline: { params }, pins: { params, query: { pinned: "true" } } };
}

/** The keys under which `useEndpointPages` stores the two lists. */
export function buildBoardKeys(childId: string): Record<"timeline" | "pins", QueryKey> {
  const { timeline, pins } = buildBoardInputs(childId);
  return {
    timeline: [...buildQueryKey(childId, "listPosts", timeline), "pages"],
    pins: [...buildQueryKey(childId, "listPosts", pins), "pages"],
  };
}

/** Newest first. */
export function flattenPosts(data: PostPages | undefined): Post[] {
  return data?.pages.flatMap((page) => page.posts) ?? [];
}

/** Replaces or removes the loaded copy of `post`, and its quote in replies. */
function replacePost(data: PostPages, post: Post): PostPages {
  function updateLoadedPost(loaded: Post): Post | [] {
    if (loaded.id === post.id) return post.deletedAt ? [] : post;
    if (loaded.parentId !== post.id) return loaded;
    return {
      ...loaded,
      parentQuote: post.deletedAt ? null : { authorName: post.authorName, excerpt: post.body },
    };
  }
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, posts: page.posts.flatMap(updateLoadedPost) })),
  };
}

function prependPost(data: PostPages, post: Post): PostPages {
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, posts: [post, ...page.posts] } : page,
  );
  return { ...data, pages };
}

/** Keeps the cached timeline, pins and Child Home's latest post in sync with the server. */
export interface BoardCache {
  applyNewPost(post: Post): Promise<void>;
  /** Applies a pin, an edit or a deletion. */
  applyPostChange(post: Post): Promise<void>;
  refetchBoard(): Promise<void>;
}

export function createBoardCache(queryClient: QueryClient, childId: string): BoardCache {
  const { timeline: timelineKey, pins: pinsKey } = buildBoardKeys(childId);
  const homeKey = buildQueryKey(childId, "getHome", { params: { id: childId } });

  /** The response to a fetch in flight may predate a change, and overwrites the cache when it arrives. */
  function waitForFetch(queryKey: QueryKey): Promise<void> {
    return queryClient.refetchQueries(
      { queryKey, exact: true, fetchStatus: "fetching" },
      { cancelRefetch: false },
    );
  }

  async function refetchQuery(queryKey: QueryKey): Promise<void> {
    // An invalidation restarts a refetch that is in flight, but joins a first fetch.
    if (queryClient.getQueryData(queryKey) === undefined) await waitForFetch(queryKey);
    await queryClient.invalidateQueries({ queryKey, exact: true });
  }

  async function refetchBoard(): Promise<void> {
    await Promise.all([refetchQuery(timelineKey), refetchQuery(pinsKey)]);
  }

  /** Returns true if sequence numbers were skipped: those posts were either missed or deleted. */
  function writeNewPost(post: Post): boolean {
    const data = queryClient.getQueryData<PostPages>(timelineKey);
    const newestSequenceNumber = flattenPosts(data)[0]?.sequenceNumber ?? 0;
    if (!data || deletedIds.has(post.id) || post.sequenceNumber <= newestSequenceNumber) return false;
    queryClient.setQueryData(timelineKey, prependPost(data, post));
    return post.sequenceNumber > newestSequenceNumber + 1;
  }

  return {
    refetchBoard,

    async applyNewPost(post) {
      if (post.deletedAt) return;
      const latestPost = queryClient.getQueryData<ApiResponse<"getHome">>(homeKey)?.latestPost;
      if (latestPost?.id !== post.id) void refetchQuery(homeKey);

      if (writeNewPost(post)) return refetchQuery(timelineKey);
      await waitForFetch(timelineKey);
      if (writeNewPost(post)) return refetchQuery(timelineKey);
    },

    async applyPostChange(post) {
      if (post.deletedAt) deletedIds.add(post.id);
      for (const queryKey of [timelineKey, pinsKey])
        queryClient.setQueryData<PostPages>(queryKey, (data) => data && replacePost(data, post));
      await Promise.all([refetchBoard(), refetchQuery(homeKey)]);
    },
  };
}
