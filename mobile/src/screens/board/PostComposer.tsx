import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { AddPhotoButton } from "../../features/files/AddPhotoButton";
import { FileRow } from "../../features/files/FileRow";
import { findLoadedPost, type Board } from "../../hooks/useBoard";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { PostInput, PostInputHeader } from "./PostInput";
import { usePostDraft } from "./usePostDraft";

export interface PostComposerHandle {
  startReply(parentId: string): void;
}

interface PostComposerProps {
  ref: Ref<PostComposerHandle>;
  board: Board;
  suggestedText: string | undefined;
  /** A hidden composer keeps its state. */
  isHidden: boolean;
  onSend(): void;
}

export function PostComposer({ ref, board, suggestedText, isHidden, onSend }: PostComposerProps): ReactNode {
  const { ownerName } = useCurrentChild();
  const canWrite = usePermission("writeBoard");
  const { draft, dispatch, newPhotos, sendDraft } = usePostDraft(board, suggestedText);
  const inputRef = useRef<TextInput>(null);
  const { text, parentId, status, errorMessage } = draft;
  const [wasFocused, setWasFocused] = useState(false);
  const isComposing = wasFocused || text !== "" || newPhotos.isDirty;
  const parent = findLoadedPost(board, parentId);
  const promptKey = parentId ? "board.composer.writeReply" : "board.composer.writePost";
  useAnnouncement(status === "diverged" ? t("board.composer.diverged") : undefined);

  useEffect(() => {
    if (parentId) inputRef.current?.focus();
  }, [parentId]);
  useImperativeHandle(ref, () => ({ startReply: (id) => dispatch({ type: "parentChanged", parentId: id }) }));

  function submitDraft(): Promise<void> {
    onSend();
    return sendDraft();
  }

  if (isHidden) return null;
  // Text typed before the member was made a viewer stays on the screen.
  if (!canWrite && text.trim() === "")
    return (
      <AppText variant="small" tone="neutral" style={styles.readOnlyNote}>
        {t("board.readOnly", { owner: ownerName })}
      </AppText>
    );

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
        accessory={
          isComposing && (
            <AddPhotoButton isIconOnly draftId={newPhotos.draftId} onPicked={newPhotos.addPhoto} />
          )
        }
        ref={inputRef}
        label={t("board.composer.writePost")}
        placeholder={t(newPhotos.isDirty ? "files.captionPrompt" : promptKey)}
        value={text}
        onChangeText={(nextText) => dispatch({ type: "textChanged", text: nextText })}
        onFocus={() => setWasFocused(true)}
        submitLabel={t("board.composer.submit")}
        submission={{ submit: submitDraft, isSubmitting: status === "sending", errorMessage }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ readOnlyNote: { textAlign: "center", paddingVertical: SPACE.xs } });
