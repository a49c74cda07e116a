import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Spinner } from "../../components/StatusMessage";
import { RADII } from "../../theme";
import type { QrScannerProps } from "../types";

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) onPermissionDenied();
  }, [isDenied, onPermissionDenied]);

  if (!permission?.granted) return <Spinner />;
  return (
    <CameraView
      aria-label="Camera view"
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, borderRadius: RADII.card, overflow: "hidden" },
});
