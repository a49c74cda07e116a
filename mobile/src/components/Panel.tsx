import { Children, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SPACE, usePalette } from "../theme";
import { Touchable } from "./Touchable";

interface PanelProps {
  children: ReactNode;
  /** Makes the whole card a button; it must then hold no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A card with a hairline border and a faint shadow. */
export function Panel({ children, onPress, style }: PanelProps): ReactNode {
  const palette = usePalette();
  const panelStyle = [
    styles.panel,
    { backgroundColor: palette.card, borderColor: palette.hairline, boxShadow: palette.cardShadow },
    style,
  ];
  if (!onPress) return <View style={panelStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={panelStyle}>
      {children}
    </Touchable>
  );
}

/** A card of ItemRows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <Panel style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.divider, { borderColor: palette.hairline }]}>{row}</View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.md },
  group: { paddingVertical: 0, gap: 0 },
  divider: { borderTopWidth: 1 },
});
