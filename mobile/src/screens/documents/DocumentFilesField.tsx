import { convertToMegabytes, LIMITS } from "@inchstones/core";
import { toByteArray } from "base64-js";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DisplayableError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { Field } from "../../components/form/Field";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { AddPhotoButton } from "../../features/files/AddPhotoButton";
import { FileRow } from "../../features/files/FileRow";
import { requireFileSlot } from "../../features/files/useNewPhotos";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useIsOnline } from "../../hooks/useIsOnline";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

const MAX_FILE_MEGABYTES = convertToMegabytes(LIMITS.fileBytes);
const QUOTA_MEGABYTES = convertToMegabytes(LIMITS.fileBytesPerChild);

interface DocumentFilesFieldProps {
  fileIds: string[];
  error: string | undefined;
  /** `fileName` is set for a PDF. */
  onAdd(fileId: string, fileName?: string): void;
  onRemove(fileId: string): void;
}

/** Uploads each file as it is chosen. Only its uploader can read it until the document is saved. */
export function DocumentFilesField({ fileIds, error, onAdd, onRemove }: DocumentFilesFieldProps): ReactNode {
  const childId = useCurrentChild().id;
  const { client } = useAccount();
  const { pickFile } = useDevice();
  const isOnline = useIsOnline();

  async function uploadFile(bytes: Uint8Array, fileName?: string): Promise<void> {
    requireFileSlot(fileIds.length);
    const { file } = await client.callEndpoint("uploadFile", {
      params: { id: childId },
      rawBody: { mediaType: "application/octet-stream", bytes },
    });
    onAdd(file.id, fileName);
  }

  const pdfUpload = useAsyncAction(async () => {
    const result = await pickFile({ mediaTypes: ["application/pdf"], maxBytes: LIMITS.fileBytes });
    if (result.status === "too-large")
      throw new DisplayableError(t("imports.upload.tooLarge", { max: MAX_FILE_MEGABYTES }));
    if (result.status === "picked") await uploadFile(result.bytes, result.fileName);
  });

  return (
    <Field
      label={t("files.documents.files")}
      hint={t("files.documents.limits", { max: MAX_FILE_MEGABYTES, quota: QUOTA_MEGABYTES })}
      error={pdfUpload.errorMessage ?? error}
    >
      <FileRow
        childId={childId}
        files={fileIds.map((id) => ({ id }))}
        title={t("files.file")}
        onRemove={onRemove}
      />
      {isOnline ? (
        <Row wrap gap="none" style={styles.buttons}>
          <AddPhotoButton onPicked={({ base64 }) => uploadFile(toByteArray(base64))} />
          <ActionButton
            label={t("files.documents.addPdf")}
            icon="document-attach-outline"
            variant="plain"
            style={styles.pdfButton}
            isBusy={pdfUpload.isSubmitting}
            onPress={pdfUpload.submit}
          />
        </Row>
      ) : (
        <Notice icon="cloud-offline-outline" message={t("files.documents.offline")} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { columnGap: SPACE.xl },
  pdfButton: { paddingHorizontal: 0 },
});
