import type { Post, PostPage } from "@inchstones/core";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import type { ApiInput } from "./client";
import { buildQueryKey } from "./queries";

export type PostPages = InfiniteData<PostPage>;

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

/** Prepends `post` if it is the newest, and otherwise replaces its loaded copy, if there is one. */
function mergePost(data: PostPages, post: Post): PostPages {
  const isNewest = post.sequenceNumber > (data.pages[0]?.posts[0]?.sequenceNumber ?? 0);
  const pages = data.pages.map((page, index) => ({
    ...page,
    posts:
      isNewest && index === 0
        ? [post, ...page.posts]
        : page.posts.map((loaded) => (loaded.id === post.id ? post : loaded)),
  }));
  return { ...data, pages };
}

function hasSequenceGap(posts: Post[]): boolean {
  const newestSequenceNumber = posts[0]?.sequenceNumber ?? 0;
  return posts.some((post, index) => post.sequenceNumber !== newestSequenceNumber - index);
}

/** Keeps the cached timeline and pins of one board in sync with the server. */
export interface BoardCache {
  applyPost(post: Post): Promise<void>;
  applyPinChange(post: Post): Promise<void>;
  refetchBoard(): Promise<void>;
}

export function createBoardCache(queryClient: QueryClient, childId: string): BoardCache {
  const { timeline: timelineKey, pins: pinsKey } = buildBoardKeys(childId);

  /** The response to a fetch in flight may predate a change, and overwrites the cache when it arrives. */
  function waitForFetch(queryKey: QueryKey): Promise<void> {
    return queryClient.refetchQueries(
      { queryKey, exact: true, fetchStatus: "fetching" },
      { cancelRefetch: false },
    );
  }

  async function refetchList(queryKey: QueryKey): Promise<void> {
    await waitForFetch(queryKey);
    await queryClient.invalidateQueries({ queryKey, exact: true });
  }

  function writePost(post: Post): PostPages | undefined {
    return queryClient.setQueryData<PostPages>(timelineKey, (data) => data && mergePost(data, post));
  }

  async function applyPost(post: Post): Promise<void> {
    writePost(post);
    await waitForFetch(timelineKey);
    if (hasSequenceGap(flattenPosts(writePost(post)))) await refetchList(timelineKey);
  }

  return {
    applyPost,
    async applyPinChange(post) {
      await Promise.all([applyPost(post), refetchList(pinsKey)]);
    },
    async refetchBoard() {
      await Promise.all([refetchList(timelineKey), refetchList(pinsKey)]);
    },
  };
}
