import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACE, usePalette, type IconName } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Touchable } from "./Touchable";

interface StatusStripProps {
  icon: IconName;
  message: string;
  /** Being offline is normal, so the strip has colour only when the user must act. */
  needsAttention?: boolean;
  onPress?(): void;
  accessibilityHint?: string;
  /** Shown under the message. */
  children?: ReactNode;
}

/** The connection or sync state, as a page's `banner`. */
export function StatusStrip({
  icon,
  message,
  needsAttention,
  onPress,
  accessibilityHint,
  children,
}: StatusStripProps): ReactNode {
  const tone = needsAttention ? "danger" : "neutral";
  const style = [styles.strip, { backgroundColor: usePalette().tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon} tone={tone} size={18} />
      <Column fill gap="none">
        <AppText variant="smallLabel" tone={tone}>
          {message}
        </AppText>
        {children}
      </Column>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable accessibilityHint={accessibilityHint} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" tone={tone} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
});
