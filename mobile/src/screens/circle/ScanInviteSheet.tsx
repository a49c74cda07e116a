import { parseAppLink } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FieldMessage } from "../../components/form/Field";
import { ModalSheet } from "../../components/ModalSheet";
import { StatusMessage } from "../../components/StatusMessage";
import { useDevice } from "../../device/DeviceContext";

interface ScanInviteSheetProps {
  onCodeScanned(code: string): void;
  onClose(): void;
}

export function ScanInviteSheet({ onCodeScanned, onClose }: ScanInviteSheetProps): ReactNode {
  const { QrScanner, openSystemSettings } = useDevice();
  const [isDenied, setIsDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleScan(text: string): void {
    const link = parseAppLink(text);
    if (link?.kind === "invite") onCodeScanned(link.code);
    else setErrorMessage("That QR code is not an Inchstones invite.");
  }

  return (
    <ModalSheet title="Scan the invite" onClose={onClose}>
      {isDenied ? (
        <StatusMessage
          icon="camera-outline"
          tone="neutral"
          title="Inchstones can't use the camera"
          message="Allow the camera in your phone's settings, or type the code that is shown under the QR code."
        >
          <ActionButton label="Type the code" onPress={onClose} />
          <ActionButton
            label="Open settings"
            variant="tinted"
            onPress={() => {
              onClose();
              openSystemSettings();
            }}
          />
        </StatusMessage>
      ) : (
        <>
          <QrScanner onScan={handleScan} onPermissionDenied={() => setIsDenied(true)} />
          <FieldMessage hint="Point the camera at the QR code on the other phone." error={errorMessage} />
        </>
      )}
    </ModalSheet>
  );
}
