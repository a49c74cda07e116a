import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SIZES, SPACE } from "../theme";

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.minTwoColumnWidth;
}

/** Half of a two-column row. */
export function GridCell({ index, children }: { index: number; children: ReactNode }): ReactNode {
  return <View style={[styles.cell, index % 2 === 0 ? styles.startCell : styles.endCell]}>{children}</View>;
}

/** Puts `children` in two columns in a wide window, and otherwise leaves their layout to the parent. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  if (!useIsWideLayout()) return children;
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (child, index) => (
        <GridCell index={index}>{child}</GridCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.lg },
  cell: { width: "50%", gap: SPACE.lg },
  startCell: { paddingEnd: SPACE.sm },
  endCell: { paddingStart: SPACE.sm },
});
