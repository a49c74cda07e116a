import type { Post } from "@inchstones/core";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, type FlatList } from "react-native";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { Column } from "../../components/Layout";
import { ErrorNotice, Notice } from "../../components/Notice";
import { PageFrame } from "../../components/PageFrame";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useAnnouncement } from "../../components/useAnnouncement";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { UnknownEventBanner } from "../../features/sync/UnknownEventBanner";
import { findLoadedPost, useBoard } from "../../hooks/useBoard";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useHasDraft } from "../../hooks/useHasDraft";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { SIZES, SPACE } from "../../theme";
import { PinnedPosts } from "./PinnedPosts";
import type { PostActions } from "./PostBubble";
import { PostComposer, type PostComposerHandle } from "./PostComposer";
import { PostEditor } from "./PostEditor";
import { PostMenuSheet } from "./PostMenuSheet";
import { PostTimeline } from "./PostTimeline";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";
import { useNewPostAnnouncement } from "./useNewPostAnnouncement";

export function BoardScreen({ navigation, route }: ScreenProps<"Board">): ReactNode {
  const child = useCurrentChild();
  const canWrite = usePermission("writeBoard");
  const isOwner = usePermission("manageCircle");
  const userId = useCredentials().user.id;
  const board = useBoard(child.id);
  const { timeline, pins, isOffline, updatePost, deletePost } = board;
  const [menuPostId, setMenuPostId] = useState<string | null>(null);
  const [editedPost, setEditedPost] = useState<Post>();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef<FlatList<Post>>(null);
  const composerRef = useRef<PostComposerHandle>(null);
  const menuPost = canWrite && findLoadedPost(board, menuPostId);
  const targetPost = canWrite && findLoadedPost(board, route.params.postId ?? null);
  const hasUnfinishedEdit = useHasDraft(child.id, route.params.postId, "postEdit");
  if (targetPost && hasUnfinishedEdit && !editedPost) setEditedPost(targetPost);
  useNewPostAnnouncement(timeline);
  useAnnouncement(isOffline ? t("board.offline") : undefined);

  const actions = useMemo((): PostActions | undefined => {
    if (!canWrite || editedPost) return undefined;
    return {
      startReply: ({ id }) => composerRef.current?.startReply(id),
      togglePin: ({ id, pinned }) => updatePost(id, { pinned: !pinned }),
      hasMenu: ({ authorId }) => isOwner || authorId === userId,
      openMenu: ({ id }) => setMenuPostId(id),
    };
  }, [canWrite, isOwner, userId, editedPost, updatePost]);

  function startEditing(post: Post): void {
    setMenuPostId(null);
    setEditedPost(post);
  }

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleSend(): void {
    scrollToNewest();
    // Otherwise a remounted composer would suggest the posted text again.
    navigation.setParams({ draftText: undefined });
  }

  const footer = (
    <>
      {editedPost && (
        <PostEditor post={editedPost} updatePost={updatePost} onClose={() => setEditedPost(undefined)} />
      )}
      <DraftFormBoundary>
        <PostComposer
          ref={composerRef}
          board={board}
          suggestedText={route.params.draftText}
          isHidden={editedPost !== undefined}
          onSend={handleSend}
        />
      </DraftFormBoundary>
    </>
  );

  return (
    <PageFrame title={t("board.title")} footer={footer} banner={<UnknownEventBanner />}>
      <Column gap="sm" style={styles.header}>
        {!isKeyboardVisible && pins.posts.length > 0 && <PinnedPosts {...pins} actions={actions} />}
        {isOffline && <Notice tone="warning" icon="cloud-offline-outline" message={t("board.offline")} />}
        {!isOffline && timeline.query.data && (
          <ErrorNotice message={timeline.query.error?.message}>
            <ActionButton
              label={t("common.retry")}
              icon="refresh"
              variant="plain"
              tone="danger"
              onPress={timeline.query.refetch}
            />
          </ErrorNotice>
        )}
      </Column>
      {timeline.posts.length > 0 ? (
        <PostTimeline
          {...timeline}
          actions={actions}
          listRef={listRef}
          targetPostId={route.params.postId}
          onScrollToNewest={scrollToNewest}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
          <QueryContent query={timeline.query}>
            {() => (
              <StatusMessage
                icon="chatbubbles-outline"
                title={t("board.emptyTitle")}
                message={t("board.emptyMessage", { child: child.firstName })}
              />
            )}
          </QueryContent>
        </ScrollView>
      )}
      {menuPost && (
        <PostMenuSheet
          post={menuPost}
          onEdit={() => startEditing(menuPost)}
          onDelete={() => deletePost(menuPost)}
          onClose={() => setMenuPostId(null)}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  emptyContent: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACE.lg },
});
