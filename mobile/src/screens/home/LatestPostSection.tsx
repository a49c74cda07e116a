import type { Post } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { t } from "../../i18n";
import { AuthorLine } from "./AuthorLine";

export function LatestPostSection({ post, onPress }: { post: Post | null; onPress(): void }): ReactNode {
  if (!post) return null;
  return (
    <Section title={t("home.latestPost.title")}>
      <Panel onPress={onPress}>
        <AuthorLine authorId={post.authorId} authorName={post.authorName} time={post.createdAt} />
        {post.body ? (
          <AppText numberOfLines={3}>{post.body}</AppText>
        ) : (
          <AppText tone="neutral">{t("board.post.removed")}</AppText>
        )}
      </Panel>
    </Section>
  );
}
