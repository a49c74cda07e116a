import { formatCode } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useDevice } from "../device/DeviceContext";
import { t } from "../i18n";
import { RADII, SPACE } from "../theme";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { FieldMessage } from "./form/Field";
import { Panel } from "./Panel";

const QR_CODE_SIZE = 240;

interface CodePanelProps {
  code: string;
  /** The text that the QR code encodes. */
  qrValue: string;
  /** Names the QR code for screen readers. */
  qrLabel: string;
}

/** A code to hand to someone else: as a QR code, as text and on the clipboard. */
export function CodePanel({ code, qrValue, qrLabel }: CodePanelProps): ReactNode {
  const { copyText } = useDevice();
  const [copyStatus, setCopyStatus] = useState<"copied" | "failed">();

  function copyCode(): void {
    copyText(formatCode(code)).then(
      () => setCopyStatus("copied"),
      () => setCopyStatus("failed"),
    );
  }

  return (
    <Panel style={styles.panel}>
      {/* Black on white in both themes, because many scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label={qrLabel} style={styles.qrCode}>
        <QRCode value={qrValue} size={QR_CODE_SIZE} quietZone={SPACE.xxl} />
      </View>
      <AppText selectable variant="heading" style={styles.code}>
        {formatCode(code)}
      </AppText>
      <ActionButton
        label={copyStatus === "copied" ? t("common.code.copied") : t("common.code.copy")}
        icon={copyStatus === "copied" ? "checkmark" : "copy-outline"}
        variant="tinted"
        onPress={copyCode}
      />
      {copyStatus === "failed" && <FieldMessage error={t("common.code.copyFailed")} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center" },
  qrCode: { borderRadius: RADII.control, overflow: "hidden" },
  code: { letterSpacing: 2 },
});
