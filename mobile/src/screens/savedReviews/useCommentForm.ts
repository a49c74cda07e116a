import { reviewCommentField, translateIssue, type ReviewComment, type SavedReview } from "@inchstones/core";
import { isSubset, omit } from "es-toolkit";
import { useRef, useState } from "react";
import { z } from "zod";
import { useAccount } from "../../auth/AccountProvider";
import type { Submission } from "../../components/form/SubmitButton";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useDraftWriter } from "../../hooks/useDraftWriter";
import { useRefreshAfterSave } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";

export interface CommentTopic extends Pick<ReviewComment, "kind" | "goalId"> {
  label: string;
}

/** A stored format, by topic key. `original` is the saved text on which `body` is based. */
const editsSchema = z.record(
  z.string(),
  z.object({ label: z.string(), original: z.string(), body: z.string() }),
);
type Edits = z.infer<typeof editsSchema>;

interface CommentForm {
  getInputProps(topic: CommentTopic): {
    label: string;
    value: string;
    error?: string;
    onChangeText(body: string): void;
  };
  /** True if the draft has text for a topic that the form lacks, such as a goal that was moved or deleted. */
  hasUnlistedEdits: boolean;
  submission: Submission;
}

export function getTopicKey({ kind, goalId }: Omit<CommentTopic, "label">): string {
  return goalId ?? kind;
}

function findError(body = ""): string | undefined {
  const issue = reviewCommentField.safeParse(body).error?.issues[0];
  return issue && translateIssue(issue, t);
}

/** Every change goes into a draft, and leaves it only once the server has that comment. */
export function useCommentForm(
  review: SavedReview,
  topics: CommentTopic[],
  onSaved: () => void,
): CommentForm {
  const { id, childId, comments } = review;
  const { userId } = useCurrentChild().membership;
  const { client } = useAccount();
  const refreshData = useRefreshAfterSave(childId);
  const { readDraft } = useDraftStore("review");
  const writer = useDraftWriter("review", childId, id);
  const saveChanges = useSaveChanges<{ body: string }>({
    body: { label: t("reviews.fields.comment"), isMultiline: true },
  });

  const [edits, setEdits] = useState<Edits>(
    () => editsSchema.safeParse(readDraft(childId, id)?.form).data ?? {},
  );
  // Typing can go on while a save is under way.
  const latestEdits = useRef(edits);
  const hasFieldErrors = topics.some((topic) => findError(edits[getTopicKey(topic)]?.body));

  async function storeEdit(key: string, edit: Edits[string]): Promise<void> {
    latestEdits.current = { ...latestEdits.current, [key]: edit };
    setEdits(latestEdits.current);
    const unsaved = Object.entries(latestEdits.current).filter(([, { body, original }]) => body !== original);
    const text = unsaved.map(([, { label, body }]) => `${label}\n${body}`).join("\n\n");
    await writer.writeDraft(unsaved.length > 0 ? { text, form: Object.fromEntries(unsaved) } : null);
  }

  async function sendEdit(topic: CommentTopic): Promise<void> {
    const key = getTopicKey(topic);
    const edit = latestEdits.current[key];
    if (!edit || edit.body === edit.original) return;
    const saved = await saveChanges({
      original: { body: edit.original },
      values: { body: edit.body },
      sendChanges: (changes) =>
        client.callEndpoint("saveReviewComment", {
          params: { id },
          body: { ...omit(topic, ["label"]), ...changes },
        }),
    });
    const typedBody = latestEdits.current[key]!.body;
    await storeEdit(key, {
      ...edit,
      original: saved.body,
      body: typedBody === edit.body ? saved.body : typedBody,
    });
  }

  const saving = useAsyncAction(async () => {
    if (hasFieldErrors) return;
    try {
      for (const topic of topics) await sendEdit(topic);
    } catch (error) {
      // Some comments may be saved, or the review issued.
      void refreshData();
      throw error;
    }
    await refreshData();
    writer.disableGuard();
    onSaved();
  });

  return {
    getInputProps(topic) {
      const key = getTopicKey(topic);
      const { label } = topic;
      const saved = comments.find((comment) => comment.authorId === userId && getTopicKey(comment) === key);
      const { original = saved?.body ?? "", body: value = original } = edits[key] ?? {};
      return {
        label,
        value,
        error: findError(value),
        onChangeText: (body) => void storeEdit(key, { label, original, body }),
      };
    },
    hasUnlistedEdits: !isSubset(topics.map(getTopicKey), Object.keys(edits)),
    submission: { ...saving, hasFieldErrors, errorMessage: saving.errorMessage ?? writer.errorMessage },
  };
}
