import { memo, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_STYLES, usePalette, type ToneName } from "../theme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** "neutral" is muted text. */
  tone?: ToneName;
}

export const AppText = memo(function AppText({
  variant = "body",
  tone,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      {...props}
      style={[styles[variant], { color: tone ? palette.tones[tone].solid : palette.text }, style]}
    />
  );
});

const styles = StyleSheet.create(TEXT_STYLES);
