import { LIMITS } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { t } from "../i18n";
import { RADII, usePalette } from "../theme";
import { AppText } from "./AppText";

const BADGE_SIZE = 22;

/** The server stops counting at its limit. */
export function formatUnreadCount(count: number): string {
  return count < LIMITS.unreadPerChild ? String(count) : `${LIMITS.unreadPerChild - 1}+`;
}

/** Renders nothing for zero. */
export function UnreadBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const palette = usePalette();
  if (count === 0) return null;
  const unread = formatUnreadCount(count);
  return (
    <View
      role="img"
      aria-label={t("activity.unreadCount", { unread })}
      style={[styles.badge, { backgroundColor: palette.tones.accent.solid }, style]}
    >
      <AppText
        aria-hidden
        variant="smallLabel"
        maxFontSizeMultiplier={1.4}
        style={{ color: palette.onSolid }}
      >
        {unread}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
});
