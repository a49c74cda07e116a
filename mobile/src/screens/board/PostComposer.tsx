import type { Post } from "@inchstones/core";
import { useEffect, useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { AddPhotoButton } from "../../features/files/AddPhotoButton";
import { FileRow } from "../../features/files/FileRow";
import { t } from "../../i18n";
import { PostInput, PostInputHeader } from "./PostInput";
import type { PostDraftControls } from "./usePostDraft";

interface PostComposerProps extends PostDraftControls {
  /** Undefined for a reply too, if its parent has been deleted or is not loaded. */
  parent: Post | undefined;
}

export function PostComposer({
  draft,
  dispatch,
  sendDraft,
  newPhotos,
  parent,
}: PostComposerProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const { text, parentId, status, errorMessage } = draft;
  const promptKey = parentId ? "board.composer.writeReply" : "board.composer.writePost";
  useAnnouncement(status === "diverged" ? t("board.composer.diverged") : undefined);

  useEffect(() => {
    if (parentId) inputRef.current?.focus();
  }, [parentId]);

  return (
    <Column gap="xs">
      {status === "diverged" && <Notice tone="warning" message={t("board.composer.diverged")} />}
      {parentId && (
        <PostInputHeader
          heading={
            parent
              ? t("board.composer.replyingTo", { name: parent.authorName })
              : t("board.composer.replyingToEarlier")
          }
          text={parent?.body}
          cancelLabel={t("board.composer.cancelReply")}
          onCancel={() => dispatch({ type: "parentChanged", parentId: null })}
        />
      )}
      <FileRow
        childId={newPhotos.holder.childId}
        files={newPhotos.photos}
        size={48}
        onRemove={newPhotos.removePhoto}
      />
      <PostInput
        leading={<AddPhotoButton isIconOnly onPicked={newPhotos.addPhoto} />}
        ref={inputRef}
        label={t("board.composer.writePost")}
        placeholder={t(newPhotos.isDirty ? "files.captionPrompt" : promptKey)}
        value={text}
        onChangeText={(nextText) => dispatch({ type: "textChanged", text: nextText })}
        submitLabel={t("board.composer.submit")}
        submission={{ submit: sendDraft, isSubmitting: status === "sending", errorMessage }}
      />
    </Column>
  );
}
