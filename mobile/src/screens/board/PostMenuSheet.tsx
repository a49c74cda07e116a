import type { Post } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { useAnnouncement } from "../../components/useAnnouncement";
import { QuotedPost } from "../../features/board/QuotedPost";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";

interface PostMenuSheetProps {
  post: Post;
  onEdit(): void;
  onDelete(): Promise<void>;
  onClose(): void;
}

export function PostMenuSheet({ post, onEdit, onDelete, onClose }: PostMenuSheetProps): ReactNode {
  const isOwn = post.authorId === useCredentials().user.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(onDelete);
  useAnnouncement(isConfirming ? t("board.menu.deleteMessage") : undefined);

  return (
    <ModalSheet title={isConfirming ? t("board.menu.deleteTitle") : t("board.menu.title")} onClose={onClose}>
      <QuotedPost heading={isOwn ? t("board.post.you") : post.authorName} text={post.body} maxLines={3} />
      {isConfirming ? (
        <>
          <AppText>{t("board.menu.deleteMessage")}</AppText>
          <SubmitButton label={t("board.menu.deleteConfirm")} tone="danger" submission={deletion} />
          <ActionButton label={t("board.menu.keep")} variant="tinted" tone="neutral" onPress={onClose} />
        </>
      ) : (
        <>
          {isOwn && !post.unreadable && (
            <ActionButton
              label={t("board.menu.edit")}
              icon="create-outline"
              variant="tinted"
              onPress={onEdit}
            />
          )}
          <ActionButton
            label={t("board.menu.delete")}
            icon="trash-outline"
            variant="tinted"
            tone="danger"
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </ModalSheet>
  );
}
