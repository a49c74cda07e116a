import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SIZES, SPACE } from "../theme";

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.minTwoColumnWidth;
}

/**
 * Puts up to two `children` side by side in a wide window.
 * The tree is the same at any width, so turning a tablet keeps their state.
 */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={[styles.stack, isWide && (index === 0 ? styles.startCell : styles.endCell)]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { rowGap: SPACE.lg },
  columns: { flexDirection: "row" },
  startCell: { width: "50%", paddingEnd: SPACE.sm },
  endCell: { width: "50%", paddingStart: SPACE.sm },
});
