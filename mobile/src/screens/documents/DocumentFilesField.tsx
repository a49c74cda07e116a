import { FILE_QUOTA_GIGABYTES } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Field } from "../../components/form/Field";
import type { Submission } from "../../components/form/SubmitButton";
import { Row } from "../../components/Layout";
import { AddPhotoButton } from "../../features/files/AddPhotoButton";
import { FileRow } from "../../features/files/FileRow";
import { type NewPhotos } from "../../features/files/useNewPhotos";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { MAX_FILE_MEGABYTES } from "./usePdfUpload";

interface DocumentFilesFieldProps {
  /** The files that the server has. */
  fileIds: string[];
  newPhotos: NewPhotos;
  error: string | undefined;
  pdfUpload: Submission;
  onRemove(fileId: string): void;
}

export function DocumentFilesField({
  fileIds,
  newPhotos,
  error,
  pdfUpload,
  onRemove,
}: DocumentFilesFieldProps): ReactNode {
  const { childId } = newPhotos.holder;

  return (
    <Field
      label={t("files.documents.files")}
      hint={t("files.documents.limits", { max: MAX_FILE_MEGABYTES, quota: FILE_QUOTA_GIGABYTES })}
      error={pdfUpload.errorMessage ?? error}
    >
      <FileRow
        childId={childId}
        files={newPhotos.files}
        title={t("files.file")}
        onRemove={(id) => (fileIds.includes(id) ? onRemove(id) : newPhotos.removeFile(id))}
      />

      <Row wrap gap="none" style={styles.buttons}>
        <AddPhotoButton onPicked={newPhotos.addPhoto} />
        <ActionButton
          label={t("files.documents.addPdf")}
          icon="document-attach-outline"
          variant="inline"
          isBusy={pdfUpload.isSubmitting}
          onPress={pdfUpload.submit}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { columnGap: SPACE.xl },
});
