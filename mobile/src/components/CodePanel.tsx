import { formatCode } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { t } from "../i18n";
import { RADII, SPACE } from "../theme";
import { AppText } from "./AppText";
import { CopyButton } from "./CopyButton";
import { Panel } from "./Panel";

const QR_CODE_SIZE = 240;

interface CodePanelProps {
  code: string;
  /** Defaults to `formatCode`. */
  formatText?(code: string): string;
  /** The text that the QR code encodes. */
  qrValue: string;
  /** Names the QR code for screen readers. */
  qrLabel: string;
}

/** A code to hand to someone else: as a QR code, as text and on the clipboard. */
export function CodePanel({ code, formatText = formatCode, qrValue, qrLabel }: CodePanelProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      {/* Black on white in both themes, because many scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label={qrLabel} style={styles.qrCode}>
        <QRCode value={qrValue} size={QR_CODE_SIZE} quietZone={SPACE.xxl} />
      </View>
      <AppText selectable variant="heading" style={styles.code}>
        {formatText(code)}
      </AppText>
      <CopyButton label={t("common.code.copy")} text={formatText(code)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center" },
  qrCode: { borderRadius: RADII.control, overflow: "hidden" },
  code: { letterSpacing: 2, textAlign: "center" },
});
