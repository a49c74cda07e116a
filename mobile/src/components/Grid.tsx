import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { SIZES, SPACE } from "../theme";

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.minTwoColumnWidth;
}

function getCellStyle(index: number): ViewStyle {
  return index % 2 === 0 ? styles.startCell : styles.endCell;
}

/** Two columns in a wide window. The tree is the same at any width, so turning a tablet keeps each child's state. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={[styles.stack, isWide && getCellStyle(index)]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { rowGap: SPACE.lg },
  columns: { flexDirection: "row", flexWrap: "wrap" },
  startCell: { width: "50%", paddingEnd: SPACE.sm },
  endCell: { width: "50%", paddingStart: SPACE.sm },
});
