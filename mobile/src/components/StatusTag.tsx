import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADII, SPACE, usePalette, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Layout";

export interface StatusTagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function StatusTag({ label, tone = "neutral", icon }: StatusTagProps): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: palette.tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="smallLabel" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    borderRadius: RADII.control,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
