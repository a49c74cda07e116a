import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { RADII, SPACE, usePalette, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Panel } from "./Panel";
import { Touchable } from "./Touchable";

const MIN_TILE_WIDTH = 88;

/** Tiles widen with the system text size, and wrap onto more rows. */
function useTileSize(): { flexGrow: number; flexBasis: number } {
  return { flexGrow: 1, flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
}

export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

interface MetricTileProps {
  value: string;
  caption: string;
  onPress?(): void;
}

export function MetricTile({ value, caption, onPress }: MetricTileProps): ReactNode {
  return (
    <Panel onPress={onPress} style={[styles.metric, useTileSize()]}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="small" tone="neutral">
        {caption}
      </AppText>
    </Panel>
  );
}

interface ShortcutTileProps {
  label: string;
  icon: IconName;
  tone: ToneName;
  onPress(): void;
}

export function ShortcutTile({ label, icon, tone, onPress }: ShortcutTileProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.shortcut, useTileSize(), { backgroundColor: palette.tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} size={24} />
      <AppText variant="smallLabel" tone={tone} style={styles.shortcutLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  metric: { gap: 0, padding: SPACE.md },
  shortcut: {
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.card,
  },
  shortcutLabel: { textAlign: "center" },
});
