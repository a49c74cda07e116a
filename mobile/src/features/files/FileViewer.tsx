import { FILE_EXTENSIONS, type FileSummary } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { Notice } from "../../components/Notice";
import { QueryStatus } from "../../components/QueryContent";
import { useAnnouncement } from "../../components/useAnnouncement";
import { buildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDownload } from "../../hooks/useDownload";
import { useFilePreview, type ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { FullPhoto } from "./FullPhoto";
import { getLocalUri } from "./Thumbnail";

function ShareButton({ file: { id, mediaType }, name }: { file: FileSummary; name: string }): ReactNode {
  const shareDownload = useDownload();
  const sharing = useAsyncAction(() =>
    shareDownload(
      "getFile",
      { params: { id } },
      buildFileName(name, `${id.slice(0, 4)}.${FILE_EXTENSIONS[mediaType]}`),
      mediaType,
    ),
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

  async function removeFile(): Promise<void> {
    await onRemove?.(file.id);
    onClose();
  }

  function renderContent(): ReactNode {
    if (!file.base64 && !preview) return <QueryStatus query={query} />;
    if (preview?.file.mediaType === "application/pdf")
      return <AppText tone="neutral">{t("files.viewer.pdfHint")}</AppText>;
    return <FullPhoto file={file} localUri={getLocalUri(file, preview)} />;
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
      {preview && <ShareButton file={preview.file} name={title} />}
      {onRemove && <RemoveButton removeFile={removeFile} />}
    </ModalSheet>
  );
}
