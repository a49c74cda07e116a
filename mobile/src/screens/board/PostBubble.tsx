import type { Post } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCredentials } from "../../auth/AccountProvider";
import { AppText } from "../../components/AppText";
import { FieldMessage } from "../../components/form/Field";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { Column, Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { Touchable } from "../../components/Touchable";
import { QuotedPost } from "../../features/board/QuotedPost";
import { HeldFiles } from "../../features/files/HeldFiles";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";
import { RADII, SPACE, usePalette, type IconName } from "../../theme";

export interface PostActions {
  startReply(post: Post): void;
  togglePin(post: Post): Promise<void>;
  /** True if the user may edit or delete `post`. */
  hasMenu(post: Post): boolean;
  openMenu(post: Post): void;
}

interface PostActionButtonProps {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  onPress(): void;
  disabled?: boolean;
}

function PostActionButton({
  label,
  accessibilityLabel,
  icon,
  onPress,
  disabled,
}: PostActionButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} tone="accent" size={16} />
      <AppText variant="smallLabel" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

function PostActionRow({ post, actions }: { post: Post; actions: PostActions }): ReactNode {
  const pinAction = useAsyncAction(() => actions.togglePin(post), post.pinned);
  const pinLabel = post.pinned ? t("board.post.unpin") : t("board.post.pin");
  return (
    <>
      <FieldMessage error={pinAction.errorMessage} />
      <Row wrap style={styles.actionRow}>
        <PostActionButton
          label={t("board.post.reply")}
          accessibilityLabel={t("board.post.replyLabel", { name: post.authorName })}
          icon="arrow-undo-outline"
          onPress={() => actions.startReply(post)}
        />
        <PostActionButton
          label={pinLabel}
          accessibilityLabel={t(post.pinned ? "board.post.unpinLabel" : "board.post.pinLabel", {
            name: post.authorName,
          })}
          icon="pin-outline"
          disabled={pinAction.isSubmitting}
          onPress={pinAction.submit}
        />
        {actions.hasMenu(post) && (
          <View style={styles.menuButton}>
            <IconButton
              label={t("board.post.moreLabel", { name: post.authorName })}
              icon="ellipsis-horizontal"
              onPress={() => actions.openMenu(post)}
            />
          </View>
        )}
      </Row>
    </>
  );
}

interface PostBubbleProps {
  post: Post;
  timeText: string;
  /** Undefined for a member who only reads. */
  actions: PostActions | undefined;
}

export function PostBubble({ post, timeText, actions }: PostBubbleProps): ReactNode {
  const palette = usePalette();
  const isOwn = post.authorId === useCredentials().user.id;
  const backgroundColor = isOwn ? palette.tones.accent.tint : palette.card;

  return (
    <Row role="article" style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && <InitialsAvatar id={post.authorId} name={post.authorName} size={32} />}
      <Column
        gap="xs"
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          { backgroundColor, borderColor: palette.hairline },
        ]}
      >
        <Row wrap style={styles.header}>
          <AppText variant="smallLabel" style={styles.author}>
            {isOwn ? t("board.post.you") : post.authorName}
          </AppText>
          <AppText variant="small" tone="neutral">
            {post.editedAt ? t("board.post.edited", { time: timeText }) : timeText}
          </AppText>
          {post.pinned && <StatusTag label={t("board.post.pinned")} icon="pin" tone="warning" />}
        </Row>
        {post.parentQuote && (
          <QuotedPost
            heading={t("board.post.replyHeading", { name: post.parentQuote.authorName })}
            text={post.parentQuote.excerpt}
            maxLines={2}
          />
        )}
        {post.parentId && !post.parentQuote && <QuotedPost heading={t("board.post.deletedParent")} />}
        <AppText selectable tone={post.body && !post.unreadable ? undefined : "neutral"}>
          {post.unreadable ? t("board.post.unreadable") : post.body || t("board.post.removed")}
        </AppText>
        <HeldFiles type="post" record={post} size={88} canRemove={actions?.hasMenu(post)} />
        {actions && <PostActionRow post={post} actions={actions} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  ownRow: { justifyContent: "flex-end", paddingLeft: SPACE.xxl + SPACE.xl },
  bubble: { flexShrink: 1, borderWidth: 1, borderRadius: RADII.card, padding: SPACE.md },
  ownBubble: { borderTopRightRadius: SPACE.xs },
  otherBubble: { borderTopLeftRadius: SPACE.xs },
  header: { rowGap: 0 },
  author: { maxWidth: "100%" },
  // The 44-point targets extend into the bubble's padding.
  actionRow: { marginTop: -SPACE.sm, marginBottom: -SPACE.md, rowGap: 0 },
  menuButton: { marginLeft: "auto", marginRight: -SPACE.sm },
  action: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
