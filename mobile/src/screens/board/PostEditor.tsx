import type { Post } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { Column } from "../../components/Layout";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { Board } from "../../hooks/useBoard";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { PostInput, PostInputHeader } from "./PostInput";

interface PostEditorProps extends Pick<Board, "updatePost"> {
  /** The post as it was when editing began. */
  post: Post;
  onClose(): void;
}

/** Replaces the composer while a post is being edited. */
export function PostEditor({ post, updatePost, onClose }: PostEditorProps): ReactNode {
  const [text, setText] = useState(post.body);
  const body = text.trim();
  const saveChanges = useSaveChanges<{ body: string }>({
    body: { label: t("board.editor.label"), isMultiline: true },
  });
  const submission = useAsyncAction(async () => {
    await saveChanges({
      original: post,
      values: { body },
      sendChanges: (changes) => updatePost(post.id, changes),
    });
    onClose();
  });
  useDiscardGuard(body !== post.body);

  return (
    <Column gap="xs">
      <PostInputHeader
        heading={t("board.editor.heading")}
        cancelLabel={t("board.editor.cancel")}
        onCancel={onClose}
      />
      <PostInput
        label={t("board.editor.label")}
        autoFocus
        value={text}
        onChangeText={setText}
        submitLabel={t("board.editor.submit")}
        submission={submission}
      />
    </Column>
  );
}
