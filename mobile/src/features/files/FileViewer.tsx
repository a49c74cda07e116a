import { buildEndpointPath, endpoints, FILE_EXTENSIONS, type FileSummary } from "@inchstones/core";
import { Image } from "expo-image";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { buildRequestHeaders } from "../../api/requestHeaders";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { Notice } from "../../components/Notice";
import { QueryStatus } from "../../components/QueryContent";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useDevice } from "../../device/DeviceContext";
import { buildChildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDownload } from "../../hooks/useDownload";
import { useFilePreview, type ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { RADII } from "../../theme";
import { getLocalUri } from "./Thumbnail";

const MAX_HEIGHT_FRACTION = 0.62;

/** Shows `localUri` until the full photo has loaded. Image caches are off, so no readable copy outlives the sheet. */
function FullPhoto({ file, localUri }: { file: ShownFile; localUri: string | undefined }): ReactNode {
  const { apiUrl } = useDevice();
  const { token } = useCredentials();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const isLocal = Boolean(file.base64) || hasFailed;
  const uri = isLocal ? localUri : apiUrl + buildEndpointPath(endpoints.getFile, { id: file.id });
  const source = useMemo(
    () => ({ uri, headers: isLocal ? undefined : buildRequestHeaders(token) }),
    [uri, isLocal, token],
  );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("files.photo")}
        style={[styles.frame, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            source={source}
            placeholder={isLocal ? undefined : { uri: localUri }}
            placeholderContentFit="cover"
            contentFit="contain"
            cachePolicy="none"
            onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      {hasFailed && (
        <Notice icon="cloud-offline-outline" message={t("files.viewer.failed")}>
          <ActionButton label={t("common.retry")} variant="plain" onPress={() => setHasFailed(false)} />
        </Notice>
      )}
    </>
  );
}

function ShareButton({ file: { id, mediaType }, name }: { file: FileSummary; name: string }): ReactNode {
  const shareDownload = useDownload();
  const sharing = useAsyncAction(() =>
    shareDownload(
      "getFile",
      { params: { id } },
      buildChildFileName(name, `${id.slice(0, 4)}.${FILE_EXTENSIONS[mediaType]}`),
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

/** Confirms in place, because iOS presents no dialog from outside an open sheet. */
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

const styles = StyleSheet.create({
  frame: { width: "100%", alignSelf: "center", borderRadius: RADII.control, overflow: "hidden" },
});
