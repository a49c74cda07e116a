import type { Post } from "@inchstones/core";
import { useEffect, useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { PostInput, PostInputHeader } from "./PostInput";
import type { PostDraftControls } from "./usePostDraft";

const DIVERGED_MESSAGE =
  "Your earlier wording was posted. Your changes are still here, if you want to post them too.";

interface PostComposerProps extends PostDraftControls {
  /** Undefined for a reply too, if its parent has been deleted or is not loaded. */
  parent: Post | undefined;
}

export function PostComposer({ draft, dispatch, sendDraft, parent }: PostComposerProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const { text, parentId, status, errorMessage } = draft;
  useAnnouncement(status === "diverged" ? DIVERGED_MESSAGE : undefined);

  useEffect(() => {
    if (parentId) inputRef.current?.focus();
  }, [parentId]);

  return (
    <Column gap="xs">
      {status === "diverged" && <Notice tone="warning" message={DIVERGED_MESSAGE} />}
      {parentId && (
        <PostInputHeader
          heading={`Replying to ${parent?.authorName ?? "an earlier post"}`}
          text={parent?.body}
          cancelLabel="Cancel reply"
          onCancel={() => dispatch({ type: "parentChanged", parentId: null })}
        />
      )}
      <PostInput
        ref={inputRef}
        label="Write a post"
        placeholder={parentId ? "Write a reply" : "Write a post"}
        value={text}
        onChangeText={(nextText) => dispatch({ type: "textChanged", text: nextText })}
        submitLabel="Post"
        submission={{ submit: sendDraft, isSubmitting: status === "sending", errorMessage }}
      />
    </Column>
  );
}
