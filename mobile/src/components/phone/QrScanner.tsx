import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { runWithSystemUi } from "../../device/systemUi";
import type { QrScannerProps } from "../../device/types";
import { t } from "../../i18n";
import { RADII } from "../../theme";

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  const isDenied = permission?.granted === false;

  useEffect(() => void runWithSystemUi(requestPermission), [requestPermission]);
  useEffect(() => {
    if (isDenied) onPermissionDenied();
  }, [isDenied, onPermissionDenied]);

  if (!permission?.granted)
    return <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.frame} />;
  return (
    <View accessible role="img" aria-label={t("common.code.cameraView")} style={styles.frame}>
      <CameraView
        testID="camera"
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        // A camera that fails to start needs the same fallback as a denied one.
        onMountError={onPermissionDenied}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADII.card, overflow: "hidden", backgroundColor: "black" },
});
