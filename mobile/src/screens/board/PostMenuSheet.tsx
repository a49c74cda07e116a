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

const DELETION_MESSAGE =
  "It will go for everyone in the circle, and can't be brought back. Replies to it stay.";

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
  useAnnouncement(isConfirming ? DELETION_MESSAGE : undefined);

  return (
    <ModalSheet title={isConfirming ? "Delete this post?" : "This post"} onClose={onClose}>
      <QuotedPost heading={isOwn ? "You" : post.authorName} text={post.body} maxLines={3} />
      {isConfirming ? (
        <>
          <AppText>{DELETION_MESSAGE}</AppText>
          <SubmitButton label="Delete for everyone" tone="danger" submission={deletion} />
          <ActionButton label="Keep it" variant="tinted" tone="neutral" onPress={onClose} />
        </>
      ) : (
        <>
          {isOwn && !post.unreadable && (
            <ActionButton label="Edit post" icon="create-outline" variant="tinted" onPress={onEdit} />
          )}
          <ActionButton
            label="Delete post"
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
