import type { Post } from "@inchstones/core";
import { useEffect, useState, type RefObject } from "react";
import type { FlatList, FlatListProps } from "react-native";

/** Lets the list measure the rows that it has just rendered. */
const LAYOUT_DELAY_MS = 100;

/** Scrolls once to the post, as soon as it is among `posts`. Returns props for the list. */
export function useScrollToPost(
  listRef: RefObject<FlatList<Post> | null>,
  posts: Post[],
  postId: string | undefined,
): Pick<FlatListProps<Post>, "onScrollToIndexFailed"> {
  /** Null once the list has scrolled. */
  const [attemptNumber, setAttemptNumber] = useState<number | null>(1);
  const index = posts.findIndex(({ id }) => id === postId);

  useEffect(() => {
    if (attemptNumber === null || index === -1) return;
    const timer = setTimeout(() => {
      setAttemptNumber(null);
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listRef, index, attemptNumber]);

  return {
    // The row has not been rendered yet, so the list moves to its estimated position first.
    onScrollToIndexFailed({ averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
      setAttemptNumber((attemptNumber ?? 0) + 1);
    },
  };
}
