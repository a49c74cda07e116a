import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { QrScannerProps } from "../../device/types";
import { RADII } from "../../theme";
import { Spinner } from "../StatusMessage";

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) onPermissionDenied();
  }, [isDenied, onPermissionDenied]);

  if (!permission?.granted) return <Spinner />;
  return (
    <View accessible role="img" aria-label="Camera view" style={styles.frame}>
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
  frame: { aspectRatio: 1, borderRadius: RADII.card, overflow: "hidden" },
});
