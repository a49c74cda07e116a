import { chunk } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACE, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { IconTile } from "./Icon";
import { Column, Row } from "./Layout";
import { Panel } from "./Panel";
import { UnreadBadge } from "./UnreadBadge";
import { useIsStackedLayout } from "./useIsStackedLayout";

const MIN_TILE_WIDTH = 88;
/** The width of a shortcut and its gap. */
const MIN_SHORTCUT_PITCH = 70;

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

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: ToneName;
  unreadCount?: number;
  onPress(): void;
}

function ShortcutTile({ label, icon, tone, unreadCount = 0, onPress }: Shortcut): ReactNode {
  // With large text the tiles take several rows, so each is kept to one line.
  const isCompact = useIsStackedLayout();
  return (
    <Panel onPress={onPress} style={[styles.shortcut, isCompact && styles.compactShortcut]}>
      {!isCompact && <IconTile name={icon} tone={tone} size={36} />}
      <AppText variant="small" style={styles.shortcutLabel}>
        {label}
      </AppText>
      <UnreadBadge count={unreadCount} style={!isCompact && styles.badge} />
    </Panel>
  );
}

/** Quick actions with one-word labels, in as few rows of similar length as fit. */
export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const maxRowLength = Math.floor((width - 2 * SPACE.lg) / (MIN_SHORTCUT_PITCH * fontScale));
  const rowCount = Math.ceil(shortcuts.length / Math.max(1, maxRowLength));
  return (
    <Column style={styles.shortcutGap}>
      {chunk(shortcuts, Math.ceil(shortcuts.length / rowCount)).map((row, rowIndex) => (
        <Row key={rowIndex} style={[styles.row, styles.shortcutGap]}>
          {row.map((shortcut) => (
            <ShortcutTile key={shortcut.label} {...shortcut} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  metric: { gap: 0, padding: SPACE.md },
  shortcutGap: { gap: 6 },
  shortcut: { flex: 1, alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.sm, paddingHorizontal: 0 },
  compactShortcut: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: SPACE.xs, right: SPACE.xs },
  shortcutLabel: { textAlign: "center" },
});
