import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { NextPageButton } from "../../components/NextPageButton";
import { Panel } from "../../components/Panel";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { formatDayAndTime } from "../../format/dates";
import type { PostList } from "../../hooks/useBoard";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { PostBubble, type PostActions } from "./PostBubble";

interface PinnedPostsProps extends PostList {
  actions: PostActions | undefined;
}

/** A bar with the newest pinned post, which opens a sheet with all of them. */
export function PinnedPosts({ posts, query, actions }: PinnedPostsProps): ReactNode {
  const { timeZone } = useCurrentChild();
  const isStacked = useIsStackedLayout();
  const [isOpen, setIsOpen] = useState(false);
  const sheetActions: PostActions | undefined = actions && {
    ...actions,
    startReply(post) {
      setIsOpen(false);
      actions.startReply(post);
    },
    openMenu(post) {
      setIsOpen(false);
      actions.openMenu(post);
    },
  };

  return (
    <>
      <Panel onPress={() => setIsOpen(true)} style={styles.bar}>
        <Row gap="md">
          {!isStacked && <IconTile name="pin" tone="warning" size={36} />}
          <Column fill gap="none">
            <AppText variant="smallLabel">
              {t(query.hasNextPage ? "board.pins.partialCount" : "board.pins.count", { count: posts.length })}
            </AppText>
            <AppText variant="small" tone="neutral" numberOfLines={1}>
              {posts[0]?.body || t("board.post.removed")}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Panel>
      {isOpen && (
        <ModalSheet title={t("board.pins.title")} onClose={() => setIsOpen(false)}>
          {posts.map((post) => (
            <PostBubble
              key={post.id}
              post={post}
              timeText={formatDayAndTime(post.createdAt, timeZone)}
              actions={sheetActions}
            />
          ))}
          <NextPageButton pager={query} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.sm } });
