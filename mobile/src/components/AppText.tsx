import { createContext, memo, use, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_STYLES, usePalette, type ToneName } from "../theme";

/** Limits the system text size within a bar that does not scroll, where larger text would crowd out the page. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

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
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...props}
      style={[styles[variant], { color: tone ? palette.tones[tone].solid : palette.text }, style]}
    />
  );
});

const styles = StyleSheet.create(TEXT_STYLES);
