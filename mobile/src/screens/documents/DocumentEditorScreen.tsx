import { editableDocumentSchema, type ChildDocument, type DocumentFields } from "@inchstones/core";
import { difference, isEqual, pick } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { DisplayableError, hasErrorCode } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { MissingRecord } from "../../components/MissingRecord";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { useDraftPhotos } from "../../features/files/useNewPhotos";
import { AudiencePicker } from "../../features/notes/AudiencePicker";
import { formatAudience } from "../../features/notes/noteText";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useDocuments } from "../../hooks/useDocuments";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useOutbox } from "../../hooks/useOutbox";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { DocumentFilesField } from "./DocumentFilesField";
import { usePdfUpload } from "./usePdfUpload";

const NEW_DOCUMENT: DocumentFields = { title: "", audience: "parents", areaKey: null, fileIds: [] };
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

function getFields(document: DocumentFields): DocumentFields {
  return pick(document, editableDocumentSchema.keyof().options);
}

function DocumentForm({ document }: { document?: ChildDocument }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, firstName: childName } = useCurrentChild();
  const areas = useCareAreas();
  const { client } = useAccount();
  const { crypto } = useDevice();
  const [id] = useState(() => document?.id ?? crypto.generateUuid());
  const { enqueueRecord } = useOutbox();
  const updateDocument = useEndpointMutation(childId, "updateDocument");
  const saveChanges = useSaveChanges<DocumentFields>({
    title: { label: t("files.documents.titleLabel") },
    audience: {
      label: t("notes.audience.title"),
      formatValue: (value) =>
        value === "area"
          ? t("common.areaScope.some")
          : formatAudience({ audience: value, areaKey: null }, areas),
    },
    areaKey: {
      label: t("notes.audience.title"),
      formatValue: (value) => formatAudience({ audience: "area", areaKey: value }, areas),
    },
    fileIds: {
      label: t("files.documents.files"),
      formatValue: ({ length }) => t("files.fileCount", { count: length }),
    },
  });
  const { form, submission, original, draft } = useDraftedForm({
    kind: "document",
    childId,
    recordId: document?.id,
    schema: editableDocumentSchema,
    saved: getFields(document ?? NEW_DOCUMENT),
    buildValues: (fields) => fields,
    textFields: ["title"],
    onSubmit: saveDocument,
  });
  const { audience, areaKey, fileIds } = useWatch({ control: form.control }) as DocumentFields;
  const newPhotos = useDraftPhotos({
    draftId: draft.id,
    holder: { type: "document", id, childId },
    savedFileIds: fileIds,
    onChange: draft.storeDraft,
  });
  const pdfUpload = usePdfUpload(newPhotos, addFile);
  useDiscardGuard(pdfUpload.isSubmitting && !draft.hasChanges);
  const hasNoFile = newPhotos.files.length === 0;

  async function saveDocument(values: DocumentFields): Promise<void> {
    if (hasNoFile) return;
    for (const fileId of difference(values.fileIds, original.fileIds)) await requireUploadedFile(fileId);
    if (!document)
      await enqueueRecord({ kind: "document", revision: { ...values, id, childId }, labels: { childName } });
    // An edit that only adds photos needs no connection.
    else if (!isEqual(original, values))
      await saveChanges({
        original,
        values,
        sendChanges: (body) => updateDocument.mutateAsync({ params: { id }, body }),
      });
    await newPhotos.savePhotos();
    await draft.closeDraft();
    navigation.goBack();
  }

  /** A draft can outlast the server's copy of a file that is not attached yet. */
  async function requireUploadedFile(fileId: string): Promise<void> {
    try {
      await client.callEndpoint("getFilePreview", { params: { id: fileId } });
    } catch (error) {
      if (!hasErrorCode(error, "forbidden")) throw error;
      removeFile(fileId);
      throw new DisplayableError(t("files.documents.pdfExpired"));
    }
  }

  function removeFile(fileId: string): void {
    form.setValue("fileIds", difference(form.getValues("fileIds"), [fileId]), AS_EDIT);
  }

  function addFile(fileId: string, fileName: string): void {
    form.setValue("fileIds", [...form.getValues("fileIds"), fileId], AS_EDIT);
    if (!form.getValues("title")) form.setValue("title", fileName.replace(/\.pdf$/i, ""), AS_EDIT);
  }

  return (
    <Page
      title={t(document ? "files.documents.edit" : "files.documents.add")}
      footer={
        <>
          <AudiencePicker
            value={{ audience, areaKey }}
            onChange={(choice) => {
              form.setValue("audience", choice.audience, AS_EDIT);
              form.setValue("areaKey", choice.areaKey, AS_EDIT);
            }}
          />
          <SubmitButton
            label={t("files.documents.save")}
            disabled={pdfUpload.isSubmitting}
            submission={submission}
          />
        </>
      }
    >
      <DraftNotice draft={draft} />
      <DocumentFilesField
        fileIds={fileIds}
        newPhotos={newPhotos}
        error={
          form.formState.isSubmitted && hasNoFile
            ? t("files.errors.noFile")
            : form.formState.errors.fileIds?.message
        }
        pdfUpload={pdfUpload}
        onRemove={removeFile}
      />
      <FormInput
        control={form.control}
        name="title"
        label={t("files.documents.titleLabel")}
        hint={t("files.documents.titleHint")}
      />
    </Page>
  );
}

export function DocumentEditorScreen({ route }: ScreenProps<"DocumentEditor">): ReactNode {
  const { documentId } = route.params;
  const { documents, query } = useDocuments();
  const document = documents.find(({ id }) => id === documentId);
  if (!documentId || document)
    return (
      <DraftFormBoundary>
        <DocumentForm document={document} />
      </DraftFormBoundary>
    );

  return (
    <Page title={t("files.documents.edit")}>
      <MissingRecord query={query}>
        <Notice message={t("files.errors.documentDeleted")} />
      </MissingRecord>
    </Page>
  );
}
