import { translateMessage, type ActivityItem } from "@inchstones/core";
import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { getActivityView } from "../../features/activity/activityViews";
import { useMarkOpened } from "../../features/activity/useMarkOpened";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { RADII, SIZES, SPACE, usePalette } from "../../theme";

interface ActivityRowProps {
  item: ActivityItem;
  /** Whose it is and when it arrived. */
  caption: string;
  /** Continues the rail to the next row. */
  hasNext: boolean;
}

export function ActivityRow({ item, caption, hasNext }: ActivityRowProps): ReactNode {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const markOpened = useMarkOpened();
  const { title, icon, tone, getRoute } = getActivityView(item);

  function openItem(): void {
    const { name, params } = getRoute(item);
    // OpenedItemMarker knows only the first page of the news.
    markOpened(item);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Touchable onPress={openItem} style={styles.row}>
      <Column gap="xs" style={styles.rail}>
        <IconTile name={icon} tone={tone} size={36} />
        {hasNext && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
      </Column>
      <Column fill gap="none" style={hasNext && styles.spacedText}>
        <AppText variant="small" tone="neutral">
          {caption}
        </AppText>
        <AppText variant="label">
          {translateMessage({ key: title, params: { name: item.actorName } }, t)}
        </AppText>
        {item.excerpt ? (
          <AppText numberOfLines={2} tone={item.isUnread ? undefined : "neutral"}>
            {item.excerpt}
          </AppText>
        ) : null}
      </Column>
      {item.isUnread && (
        <View
          role="img"
          aria-label={t("activity.unread")}
          style={[styles.unreadDot, { backgroundColor: palette.tones.accent.solid }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, flexDirection: "row", gap: SPACE.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, marginBottom: SPACE.xs },
  spacedText: { paddingBottom: SPACE.lg },
  unreadDot: { width: 10, height: 10, marginTop: SPACE.xs, borderRadius: RADII.pill },
});
