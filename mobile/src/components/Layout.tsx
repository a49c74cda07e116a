import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "../theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE | "none";
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = "md", fill, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[gap !== "none" && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = "sm", wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
