import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SIZES, SPACE, usePalette, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  /** "inline" lines up with the fields of a form, for a button that reveals or adds an optional one. */
  variant?: "solid" | "tinted" | "plain" | "inline";
  tone?: ToneName;
  icon?: IconName;
  isBusy?: boolean;
  /** For a button that folds and unfolds content. */
  isExpanded?: boolean;
  disabled?: boolean;
  /** For a label that is repeated on the screen. It must contain `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = "solid",
  tone = "accent",
  icon,
  isBusy,
  isExpanded,
  disabled,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactNode {
  const palette = usePalette();
  const { solid, tint } = palette.tones[tone];
  const backgroundColor = { solid, tinted: tint, plain: "transparent", inline: "transparent" }[variant];
  const color = variant === "solid" ? palette.onSolid : solid;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant === "inline" && styles.inline, { backgroundColor }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="label" style={[styles.label, variant === "inline" && styles.inlineLabel, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
  },
  inline: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: "center" },
  inlineLabel: { textAlign: "left" },
});
