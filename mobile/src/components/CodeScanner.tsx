import { useState, type ReactNode } from "react";
import { useDevice } from "../device/DeviceContext";
import { t } from "../i18n";
import { ActionButton } from "./ActionButton";
import { FieldMessage } from "./form/Field";
import { StatusMessage } from "./StatusMessage";

interface CodeScannerProps {
  hint: string;
  /** Returns the code in the scanned `text`, or undefined for any other QR code. */
  parseCode(text: string): string | undefined;
  wrongCodeMessage: string;
  onCodeScanned(code: string): void;
  onClose(): void;
}

export function CodeScanner({
  hint,
  parseCode,
  wrongCodeMessage,
  onCodeScanned,
  onClose,
}: CodeScannerProps): ReactNode {
  const { QrScanner, openSystemSettings } = useDevice();
  const [isDenied, setIsDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleScan(text: string): void {
    const code = parseCode(text);
    if (code) onCodeScanned(code);
    else setErrorMessage(wrongCodeMessage);
  }

  function openSettings(): void {
    onClose();
    openSystemSettings();
  }

  if (isDenied) {
    return (
      <StatusMessage
        icon="camera-outline"
        tone="neutral"
        title={t("common.code.cameraDeniedTitle")}
        message={t("common.code.cameraDeniedMessage")}
      >
        <ActionButton label={t("common.code.type")} onPress={onClose} />
        <ActionButton label={t("common.openSettings")} variant="tinted" onPress={openSettings} />
      </StatusMessage>
    );
  }
  return (
    <>
      <QrScanner onScan={handleScan} onPermissionDenied={() => setIsDenied(true)} />
      <FieldMessage hint={hint} error={errorMessage} />
      <ActionButton label={t("common.code.typeInstead")} variant="tinted" onPress={onClose} />
    </>
  );
}
