import { buildEndpointPath, endpoints } from "@inchstones/core";
import { useMemo, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { buildRequestHeaders } from "../../api/requestHeaders";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import type { ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { RADII } from "../../theme";
import { PrivateImage } from "./PrivateImage";

const MAX_HEIGHT_FRACTION = 0.55;
/** At this width, the print of a photographed page is about as large as the app's text. */
const ZOOMED_WIDTH = 1000;
/** Only iOS has a pinch gesture on a ScrollView. */
const MAX_PINCH_SCALE = 4;

interface FullPhotoProps {
  file: ShownFile;
  localUri: string | undefined;
  isDamaged: boolean;
  onLoadError(): void;
}

/** Shows `localUri` until the full photo has loaded. */
export function FullPhoto({ file, localUri, isDamaged, onLoadError }: FullPhotoProps): ReactNode {
  const { apiUrl } = useDevice();
  const { token } = useCredentials();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [frameWidth, setFrameWidth] = useState(0);
  const [loadedAspectRatio, setLoadedAspectRatio] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () =>
      file.base64
        ? { uri: localUri }
        : {
            uri: apiUrl + buildEndpointPath(endpoints.getFile, { id: file.id }),
            headers: buildRequestHeaders(token),
          },
    [file.base64, file.id, localUri, apiUrl, token],
  );
  const aspectRatio = loadedAspectRatio ?? 1;
  const width = isZoomed ? ZOOMED_WIDTH : Math.min(frameWidth, maxHeight * aspectRatio);

  function handleLoadError(): void {
    setHasFailed(true);
    onLoadError();
  }

  return (
    <>
      <ScrollView
        // Each size starts at the top left corner.
        key={String(isZoomed)}
        focusable={isZoomed}
        nestedScrollEnabled
        maximumZoomScale={MAX_PINCH_SCALE}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        style={{ maxHeight }}
      >
        <ScrollView horizontal focusable={isZoomed} contentContainerStyle={styles.content}>
          <View accessible role="img" aria-label={t("files.photo")}>
            <View aria-hidden style={[styles.photo, { width, height: width / aspectRatio }]}>
              {(hasFailed || !loadedAspectRatio) && <PrivateImage source={{ uri: localUri }} />}
              {!hasFailed && (
                <PrivateImage
                  source={source}
                  allowDownscaling={false}
                  onLoad={(event) => setLoadedAspectRatio(event.source.width / event.source.height)}
                  onError={handleLoadError}
                />
              )}
            </View>
          </View>
        </ScrollView>
      </ScrollView>
      {hasFailed && !isDamaged && (
        <Notice icon="cloud-offline-outline" message={t("files.viewer.failed")}>
          <ActionButton label={t("common.retry")} variant="plain" onPress={() => setHasFailed(false)} />
        </Notice>
      )}
      {!hasFailed && (
        <ActionButton
          label={t(isZoomed ? "files.viewer.zoomOut" : "files.viewer.zoomIn")}
          icon={isZoomed ? "contract-outline" : "expand-outline"}
          variant="tinted"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  photo: { borderRadius: RADII.control, overflow: "hidden" },
});
