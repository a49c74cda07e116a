import { convertToMegabytes, FILE_QUOTA_GIGABYTES, LIMITS } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DisplayableError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { Field } from "../../components/form/Field";
import { Row } from "../../components/Layout";
import { useDevice } from "../../device/DeviceContext";
import { AddPhotoButton } from "../../features/files/AddPhotoButton";
import { FileRow } from "../../features/files/FileRow";
import { requireFileSlot, type NewPhotos } from "../../features/files/useNewPhotos";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

const MAX_FILE_MEGABYTES = convertToMegabytes(LIMITS.fileBytes);

interface DocumentFilesFieldProps {
  /** The files that the server has. */
  fileIds: string[];
  newPhotos: NewPhotos;
  error: string | undefined;
  onUpload(fileId: string, fileName: string): void;
  onRemove(fileId: string): void;
}

/** A PDF is too large for the outbox, so it is uploaded as it is chosen. Until the save, only its uploader can read it. */
export function DocumentFilesField({
  fileIds,
  newPhotos,
  error,
  onUpload,
  onRemove,
}: DocumentFilesFieldProps): ReactNode {
  const { childId } = newPhotos.holder;
  const { client } = useAccount();
  const { pickFile } = useDevice();
  const isOnline = useIsOnline();

  const pdfUpload = useAsyncAction(async () => {
    if (!isOnline) throw new DisplayableError(t("files.documents.offline"));
    requireFileSlot(newPhotos.files.length);
    const result = await pickFile({ mediaTypes: ["application/pdf"], maxBytes: LIMITS.fileBytes });
    if (result.status === "too-large")
      throw new DisplayableError(t("imports.upload.tooLarge", { max: MAX_FILE_MEGABYTES }));
    if (result.status !== "picked") return;
    const { file } = await client.callEndpoint("uploadFile", {
      params: { id: childId },
      rawBody: { mediaType: "application/octet-stream", bytes: result.bytes },
    });
    onUpload(file.id, result.fileName);
  });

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
