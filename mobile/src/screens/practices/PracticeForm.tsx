import { hasPermission, practiceFieldsSchema, type Practice, type PracticeFields } from "@inchstones/core";
import { isEqual, pick } from "es-toolkit";
import type { ReactNode } from "react";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { PhotoField } from "../../features/files/PhotoField";
import { useDraftPhotos } from "../../features/files/useNewPhotos";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useCreateRecord } from "../../hooks/useCreateRecord";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { usePractices } from "../../hooks/usePractices";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

const NEW_PRACTICE: PracticeFields = { title: "", instructions: "", link: "", timesPerWeek: 5 };

/** Edits `practice`, or adds one to the goal. */
export function PracticeForm({ goalId, practice }: { goalId: string; practice?: Practice }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const goal = useGoals(childId).data?.goals.find((candidate) => candidate.id === goalId);
  const practices = usePractices(childId);
  const createPractice = useEndpointMutation(childId, "createPractice");
  const createRecord = useCreateRecord();
  const updatePractice = useEndpointMutation(childId, "updatePractice");
  const deletePractice = useEndpointMutation(childId, "deletePractice");
  const saveChanges = useSaveChanges<PracticeFields>({
    title: { label: t("practices.editor.title") },
    instructions: { label: t("practices.editor.instructions"), isMultiline: true },
    link: { label: t("practices.editor.link") },
    timesPerWeek: { label: t("practices.editor.timesPerWeek") },
  });
  const { form, submission, original, draft, newRecordId } = useDraftedForm({
    kind: practice ? "practiceEdit" : "newPractice",
    childId,
    recordId: practice?.id ?? goalId,
    schema: practiceFieldsSchema,
    saved: pick(practice ?? NEW_PRACTICE, practiceFieldsSchema.keyof().options),
    buildValues: (fields) => fields,
    textFields: ["title", "instructions", "link"],
    onSubmit: savePractice,
  });
  const id = practice?.id ?? newRecordId;
  const newPhotos = useDraftPhotos({
    draftId: draft.id,
    holder: { type: "practice", id, childId },
    savedFileIds: practice?.fileIds,
    onChange: draft.storeDraft,
  });

  function addPractice(values: PracticeFields): Promise<Practice> {
    const creation = { params: { id: childId }, body: { ...values, id, goalId } };
    return createRecord({
      values,
      sendCreation: async () => (await createPractice.mutateAsync(creation)).practice,
      sendChanges: (body) => updatePractice.mutateAsync({ params: { id }, body }),
    });
  }

  async function savePractice(values: PracticeFields): Promise<void> {
    if (!practice) await addPractice(values);
    // An edit that only adds photos needs no connection.
    else if (!isEqual(original, values))
      await saveChanges({
        original,
        values,
        sendChanges: (body) => updatePractice.mutateAsync({ params: { id }, body }),
      });
    await newPhotos.savePhotos();
    await draft.closeDraft();
    navigation.goBack();
  }

  const statusChange = useAsyncAction(async () => {
    await updatePractice.mutateAsync({ params: { id }, body: { isEnded: !practice?.endedAt } });
    navigation.goBack();
  }, Boolean(practice?.endedAt));

  const deletion = useConfirmedAction(
    {
      title: t("practices.editor.deleteTitle"),
      message: t("practices.editor.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    async () => {
      await deletePractice.mutateAsync({ params: { id } });
      await draft.closeDraft();
      navigation.goBack();
    },
  );

  return (
    <Page
      title={t(practice ? "practices.editor.editTitle" : "practices.editor.newTitle")}
      subtitle={goal && t("practices.editor.goal", { title: goal.title })}
      footer={<SubmitButton label={t("practices.editor.save")} submission={submission} />}
    >
      <DraftNotice draft={draft} savedRecords={practices} />
      <FormInput control={form.control} name="title" label={t("practices.editor.title")} />
      <FormInput
        control={form.control}
        name="instructions"
        label={t("practices.editor.instructions")}
        hint={t("practices.editor.instructionsHint")}
        multiline
      />
      <PhotoField {...newPhotos} />
      <FormInput
        control={form.control}
        name="timesPerWeek"
        label={t("practices.editor.timesPerWeek")}
        hint={t("practices.editor.timesPerWeekHint")}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormInput
        control={form.control}
        name="link"
        label={t("practices.editor.link")}
        hint={t("practices.editor.linkHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {practice && (
        <SubmitButton
          label={t(practice.endedAt ? "practices.editor.resume" : "practices.editor.end")}
          variant="tinted"
          submission={statusChange}
        />
      )}
      {practice && (practice.authorId === membership.userId || hasPermission(membership, "manageCircle")) && (
        <SubmitButton
          label={t("practices.editor.delete")}
          icon="trash-outline"
          variant="tinted"
          tone="danger"
          submission={deletion}
        />
      )}
    </Page>
  );
}
