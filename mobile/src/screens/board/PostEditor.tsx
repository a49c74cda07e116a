import type { Post } from "@inchstones/core";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { Column } from "../../components/Layout";
import type { Board } from "../../hooks/useBoard";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { PostInput, PostInputHeader } from "./PostInput";

/** PostInput checks the length. */
const editSchema = z.object({ body: z.string().trim() });

interface PostEditorProps extends Pick<Board, "updatePost"> {
  /** The post as it was when editing began. */
  post: Post;
  onClose(): void;
}

/** Replaces the composer while a post is being edited. */
export function PostEditor({ post, updatePost, onClose }: PostEditorProps): ReactNode {
  const saveChanges = useSaveChanges<{ body: string }>({
    body: { label: t("board.editor.label"), isMultiline: true },
  });
  const { form, submission, original, draft } = useDraftedForm({
    kind: "postEdit",
    childId: post.childId,
    recordId: post.id,
    schema: editSchema,
    saved: { body: post.body },
    buildValues: (fields) => fields,
    textFields: ["body"],
    onSubmit: savePost,
  });
  const { field, fieldState } = useController({ control: form.control, name: "body" });

  async function closeEditor(): Promise<void> {
    await draft.closeDraft();
    onClose();
  }

  async function savePost(values: { body: string }): Promise<void> {
    await saveChanges({ original, values, sendChanges: (changes) => updatePost(post.id, changes) });
    await closeEditor();
  }

  return (
    <Column gap="xs">
      <PostInputHeader
        heading={t("board.editor.heading")}
        cancelLabel={t("board.editor.cancel")}
        onCancel={closeEditor}
      />
      <PostInput
        label={t("board.editor.label")}
        autoFocus
        value={field.value}
        onChangeText={field.onChange}
        submitLabel={t("board.editor.submit")}
        submission={{ ...submission, errorMessage: fieldState.error?.message ?? submission.errorMessage }}
      />
    </Column>
  );
}
