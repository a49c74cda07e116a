import { ACTIVITY_WINDOW_DAYS, DAY_MS, type Post } from "@inchstones/core";
import { memo, useEffect, useState, type ReactNode, type RefObject } from "react";
import { FlatList, StyleSheet, type NativeScrollEvent } from "react-native";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { formatDay, formatTime } from "../../format/dates";
import type { PostList } from "../../hooks/useBoard";
import { useCurrentChild } from "../../hooks/useChildren";
import { useSeenMark } from "../../hooks/useSeenMark";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { RADII, SIZES, SPACE } from "../../theme";
import { PostBubble, type PostActions } from "./PostBubble";
import { useScrollToPost } from "./useScrollToPost";

/** Within this distance of the newest post, the list follows new posts. Further up, it stays where it is. */
const FOLLOW_THRESHOLD = 120;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_THRESHOLD };

interface TimelineRowProps {
  post: Post;
  olderPost: Post | undefined;
  actions: PostActions | undefined;
}

const TimelineRow = memo(function TimelineRow({ post, olderPost, actions }: TimelineRowProps): ReactNode {
  const { timeZone } = useCurrentChild();
  const day = formatDay(post.createdAt, timeZone);
  const isFirstOfDay = !olderPost || formatDay(olderPost.createdAt, timeZone) !== day;
  return (
    <Column style={styles.row}>
      {isFirstOfDay && (
        <AppText role="heading" variant="smallLabel" tone="neutral" style={styles.day}>
          {day}
        </AppText>
      )}
      <PostBubble post={post} timeText={formatTime(post.createdAt, timeZone)} actions={actions} />
    </Column>
  );
});

interface PostTimelineProps extends PostList {
  actions: PostActions | undefined;
  listRef: RefObject<FlatList<Post> | null>;
  /** A post to bring into view. */
  targetPostId: string | undefined;
  onScrollToNewest(): void;
}

/** An inverted list: it opens at the newest post, and older pages load above without moving the view. */
export function PostTimeline({
  posts,
  query,
  actions,
  listRef,
  targetPostId,
  onScrollToNewest,
}: PostTimelineProps): ReactNode {
  const newestSequenceNumber = posts[0]?.sequenceNumber ?? 0;
  /** The newest sequence number at the time when the user scrolled up, or null while the list follows. */
  const [seenSequenceNumber, setSeenSequenceNumber] = useState<number | null>(null);
  const getServerTime = useServerClock();
  const { user } = useCredentials();
  const newestSeenPost = posts.find(
    (post) => post.authorId !== user.id && post.sequenceNumber <= (seenSequenceNumber ?? Infinity),
  );
  useSeenMark(useCurrentChild().id, "post", newestSeenPost?.createdAt);
  const scrollProps = useScrollToPost(listRef, posts, targetPostId);

  function trackScroll({ contentOffset }: NativeScrollEvent): void {
    const isFollowing = contentOffset.y <= FOLLOW_THRESHOLD;
    setSeenSequenceNumber((seen) => (isFollowing ? null : (seen ?? newestSequenceNumber)));
  }

  // A deleted target is never found, so the search stops where posts are too old to be news.
  const oldestAgeMs = getServerTime().getTime() - Date.parse(posts.at(-1)!.createdAt);
  const mayTargetBeOlder =
    targetPostId !== undefined &&
    !posts.some(({ id }) => id === targetPostId) &&
    oldestAgeMs < ACTIVITY_WINDOW_DAYS * DAY_MS;
  const canLoadOlder = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const { fetchNextPage } = query;
  useEffect(() => {
    if (mayTargetBeOlder && canLoadOlder) void fetchNextPage();
  }, [mayTargetBeOlder, canLoadOlder, fetchNextPage]);

  return (
    <Column fill gap="none">
      <FlatList
        {...scrollProps}
        ref={listRef}
        inverted
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={5}
        data={posts}
        renderItem={({ item, index }) => (
          <TimelineRow post={item} olderPost={posts[index + 1]} actions={actions} />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        onEndReached={() => canLoadOlder && fetchNextPage()}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          query.hasNextPage ? (
            <ActionButton
              label={t("board.showOlder")}
              variant="tinted"
              isBusy={query.isFetching}
              onPress={query.fetchNextPage}
            />
          ) : null
        }
      />
      {seenSequenceNumber !== null && (
        <ActionButton
          label={newestSequenceNumber > seenSequenceNumber ? t("board.newPosts") : t("board.latest")}
          icon="arrow-down"
          onPress={onScrollToNewest}
          style={styles.scrollButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  row: { paddingVertical: SPACE.xs },
  day: { marginTop: SPACE.sm, textAlign: "center" },
  scrollButton: { position: "absolute", right: SPACE.lg, bottom: SPACE.md, borderRadius: RADII.pill },
});
