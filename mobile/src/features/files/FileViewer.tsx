import { FILE_EXTENSIONS, type FileSummary } from "@inchstones/core";
import { noop } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { hasErrorCode } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { ErrorNotice, Notice } from "../../components/Notice";
import { QueryStatus } from "../../components/QueryContent";
import { useAnnouncement } from "../../components/useAnnouncement";
import { buildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDownload } from "../../hooks/useDownload";
import { useFilePreview, type ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { FullPhoto } from "./FullPhoto";
import { getLocalUri } from "./Thumbnail";

interface ShareButtonProps {
  file: FileSummary;
  name: string;
  onDownloadError(): Promise<void>;
}

function ShareButton({ file: { id, mediaType }, name, onDownloadError }: ShareButtonProps): ReactNode {
  const shareDownload = useDownload();
  const sharing = useAsyncAction(() =>
    shareDownload(
      "getFile",
      { params: { id } },
      buildFileName(name, `${id.slice(0, 4)}.${FILE_EXTENSIONS[mediaType]}`),
      mediaType,
    ).catch(async (error: unknown) => {
      if (hasErrorCode(error, "network")) await onDownloadError();
      throw error;
    }),
  );
  return (
    <SubmitButton
      label={t(mediaType === "application/pdf" ? "files.viewer.openPdf" : "files.viewer.share")}
      icon="share-outline"
      variant="tinted"
      submission={sharing}
    />
  );
}

/** Confirms inside the viewer, so that the file stays visible. */
function RemoveButton({ removeFile }: { removeFile(): Promise<unknown> }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAsyncAction(removeFile);
  useAnnouncement(isConfirming ? t("files.viewer.removeQuestion") : undefined);

  if (!isConfirming)
    return (
      <ActionButton
        label={t("common.remove")}
        icon="trash-outline"
        variant="plain"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
    );
  return (
    <>
      <AppText variant="label">{t("files.viewer.removeQuestion")}</AppText>
      <SubmitButton label={t("files.viewer.removeConfirm")} tone="danger" submission={removal} />
      <ActionButton
        label={t("common.cancel")}
        variant="tinted"
        tone="neutral"
        onPress={() => setIsConfirming(false)}
      />
    </>
  );
}

interface FileViewerProps {
  childId: string;
  file: ShownFile;
  title: string;
  /** Absent if the user may not remove the file. */
  onRemove?(fileId: string): unknown;
  onClose(): void;
}

export function FileViewer({ childId, file, title, onRemove, onClose }: FileViewerProps): ReactNode {
  const query = useFilePreview(childId, file);
  const preview = query.data;
  const { client } = useAccount();
  const [isDamaged, setIsDamaged] = useState(false);

  /** A native download reports no status, so the server is asked whether the file is at fault. */
  function detectDamage(): Promise<void> {
    return client
      .callEndpoint("getFileIntegrity", { params: { id: file.id } })
      .then((integrity) => setIsDamaged(integrity.isDamaged), noop);
  }

  async function removeFile(): Promise<void> {
    await onRemove?.(file.id);
    onClose();
  }

  function renderContent(): ReactNode {
    if (!file.base64 && !preview) return <QueryStatus query={query} />;
    if (preview?.file.mediaType === "application/pdf")
      return !isDamaged && <AppText tone="neutral">{t("files.viewer.pdfHint")}</AppText>;
    return (
      <FullPhoto
        file={file}
        localUri={getLocalUri(file, preview)}
        isDamaged={isDamaged}
        onLoadError={detectDamage}
      />
    );
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      {renderContent()}
      {file.syncState && (
        <Notice
          tone={file.syncState === "refused" ? "danger" : "neutral"}
          message={t(`files.viewer.${file.syncState}`)}
        />
      )}
      {isDamaged && <ErrorNotice message={t("files.errors.damaged")} />}
      {preview && !isDamaged && (
        <ShareButton file={preview.file} name={title} onDownloadError={detectDamage} />
      )}
      {onRemove && <RemoveButton removeFile={removeFile} />}
    </ModalSheet>
  );
}
