import { newAddendumSchema, type NewAddendum, type Session } from "@inchstones/core";
import { useEffect, useEffectEvent, useState } from "react";
import { z } from "zod";
import { useCredentials } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import { useDevice } from "../../device/DeviceContext";
import { useMentionConfirmation } from "../../features/sessionDraft/useMentionConfirmation";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useDraftWriter } from "../../hooks/useDraftWriter";
import { useSchemaForm, type SchemaForm } from "../../hooks/useSchemaForm";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

type AddendumInput = z.input<typeof newAddendumSchema>;

/** A stored format: a new field must be optional, so that the drafts of earlier releases still open. */
const addendumDraftSchema = z.object({
  /** Stored, so that a draft that outlives its save cannot add the note twice. */
  id: z.string(),
  body: z.string(),
  voidEntryIds: z.array(z.string()),
  voidSession: z.boolean(),
});

function describeVoiding({ voidSession }: NewAddendum, isAuthor: boolean): string {
  if (!voidSession) return t("sessions.addendum.confirmEntries");
  return t(isAuthor ? "sessions.addendum.confirmWholeForAuthor" : "sessions.addendum.confirmWholeForOwner");
}

/** The form for an addendum to `session`. Every change goes into a draft, and saving queues the addendum. */
export function useAddendumForm(session: Session): SchemaForm<AddendumInput, NewAddendum> {
  const { id: sessionId, childId } = session;
  const navigation = useAppNavigation();
  const { user } = useCredentials();
  const { generateUuid } = useDevice().crypto;
  const requestConfirmation = useConfirm();
  const child = useCurrentChild();
  const confirmMention = useMentionConfirmation();
  const { saveAddendum } = useSessionQueue();
  const { readDraft } = useDraftStore("addendum");
  const writer = useDraftWriter("addendum", childId, sessionId);
  const [{ id, ...initialValues }] = useState(() => {
    const restored = addendumDraftSchema.safeParse(readDraft(childId, sessionId)?.form).data;
    return restored ?? { id: generateUuid(), body: "", voidEntryIds: [], voidSession: false };
  });
  const { form, submission } = useSchemaForm(newAddendumSchema, initialValues, submitAddendum);

  async function submitAddendum(values: NewAddendum): Promise<void> {
    if (writer.isClosed()) return;
    if (session.groupId && !(await confirmMention({ child, text: values.body }))) return;
    const voidEntryIds = values.voidSession ? [] : values.voidEntryIds;
    if (values.voidSession || voidEntryIds.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: t("sessions.addendum.confirmTitle"),
        message: describeVoiding(values, session.authorId === user.id),
        confirmLabel: t("sessions.addendum.confirm"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await saveAddendum({ ...values, id, childId, sessionId, voidEntryIds });
    await writer.closeDraft();
    navigation.goBack();
  }

  const persistDraft = useEffectEvent((values: AddendumInput) =>
    writer.writeDraft(values.body.trim() ? { text: values.body, form: { ...values, id } } : null),
  );
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => void persistDraft(values) }),
    [form],
  );

  return {
    form,
    submission: { ...submission, errorMessage: submission.errorMessage ?? writer.errorMessage },
  };
}
