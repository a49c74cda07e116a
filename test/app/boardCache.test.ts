import type { Post, PostPage } from "@inchstones/core";
import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";
import { buildBoardKeys, createBoardCache, flattenPosts } from "../../mobile/src/api/boardCache";
import { buildPost } from "../support/posts";
import { waitUntil } from "../support/wait";

const FIRST = buildPost({ sequenceNumber: 1 });
const SECOND = buildPost({ sequenceNumber: 2 });
const THIRD = buildPost({ sequenceNumber: 3 });

/** An observed timeline whose requests wait until the test answers them. */
function observeTimeline() {
  const queryClient = new QueryClient();
  const pendingRequests: ((page: PostPage) => void)[] = [];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: buildBoardKeys("child-id").timeline,
    queryFn: () => new Promise<PostPage>((resolve) => pendingRequests.push(resolve)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  observer.subscribe(() => {});

  async function answerRequest(posts: Post[], nextCursor: string | null = null) {
    const resolveRequest = await waitUntil(() => pendingRequests.shift());
    resolveRequest({ posts, nextCursor });
    await new Promise(setImmediate);
  }
  const getPosts = () => flattenPosts(observer.getCurrentResult().data);
  return { cache: createBoardCache(queryClient, "child-id"), answerRequest, getPosts };
}

test("a post that arrives by both socket and response is listed once", async () => {
  const { cache, answerRequest, getPosts } = observeTimeline();
  await answerRequest([FIRST]);
  await cache.applyNewPost(SECOND);
  await cache.applyNewPost(SECOND);
  expect(getPosts()).toEqual([SECOND, FIRST]);
});

test("a live post survives an older response that was still in flight", async () => {
  const { cache, answerRequest, getPosts } = observeTimeline();
  void cache.applyNewPost(SECOND);
  await answerRequest([FIRST]);
  expect(getPosts()).toEqual([SECOND, FIRST]);
});

test("a refetch after connecting does not reuse a request that began before", async () => {
  const { cache, answerRequest, getPosts } = observeTimeline();
  void cache.refetchBoard();
  await answerRequest([FIRST]);
  await answerRequest([SECOND, FIRST]);
  expect(getPosts()).toEqual([SECOND, FIRST]);
});

test("a gap in the sequence is filled from the server", async () => {
  const { cache, answerRequest, getPosts } = observeTimeline();
  await answerRequest([FIRST]);
  void cache.applyNewPost(THIRD);
  await answerRequest([THIRD, SECOND, FIRST]);
  expect(getPosts()).toEqual([THIRD, SECOND, FIRST]);
});

test("pinning a post of a page that is not loaded leaves the timeline as it is", async () => {
  const { cache, answerRequest, getPosts } = observeTimeline();
  await answerRequest([THIRD], "3");
  void cache.applyPostChange({ ...FIRST, pinned: true });
  expect(getPosts()).toEqual([THIRD]);
});

describe("a deleted post", () => {
  const DELETION = { body: "", deletedAt: "2030-01-07T10:00:00.000Z" };

  test("leaves the timeline and the quotes in replies before any refetch", async () => {
    const { cache, answerRequest, getPosts } = observeTimeline();
    const parent = buildPost();
    const reply = { ...SECOND, parentId: parent.id, parentQuote: { authorName: "A", excerpt: parent.body } };
    await answerRequest([reply, parent]);
    void cache.applyPostChange({ ...parent, ...DELETION });
    expect(getPosts()).toEqual([{ ...reply, parentQuote: null }]);
  });

  test("is not brought back by the late response to its creation", async () => {
    const { cache, answerRequest, getPosts } = observeTimeline();
    const post = buildPost({ sequenceNumber: 2 });
    await answerRequest([FIRST]);
    void cache.applyPostChange({ ...post, ...DELETION });
    await answerRequest([FIRST]);
    await cache.applyNewPost(post);
    expect(getPosts()).toEqual([FIRST]);
  });

  test("leaves a gap that does not make later posts wait for a refetch", async () => {
    const { cache, answerRequest, getPosts } = observeTimeline();
    const fourth = buildPost({ sequenceNumber: 4 });
    await answerRequest([THIRD, FIRST]);
    await cache.applyNewPost(fourth);
    expect(getPosts()).toEqual([fourth, THIRD, FIRST]);
  });
});
