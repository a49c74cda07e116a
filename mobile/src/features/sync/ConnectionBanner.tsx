import { useRoute } from "@react-navigation/native";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { formatDayAndTime } from "../../format/dates";
import { useAppNavigation } from "../../navigation/routes";
import { CARE_AREAS_QUERY_NAME, parseQueryKey } from "../../offline/cache/cachedQueries";
import { SIZES, SPACE, usePalette, type IconName } from "../../theme";
import type { ConnectionSummary } from "./useConnectionSummary";

/** States when the oldest data on any open screen was fetched. */
function CacheAgeNote(): ReactNode {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  const oldestFetchTimeMs = useSyncExternalStore(subscribe, () => {
    const shownQueries = queryCache.findAll({
      type: "active",
      predicate: ({ queryKey, state }) =>
        Boolean(state.data) && parseQueryKey(queryKey).name !== CARE_AREAS_QUERY_NAME,
    });
    return Math.min(...shownQueries.map(({ state }) => state.dataUpdatedAt));
  });

  if (!Number.isFinite(oldestFetchTimeMs)) return null;
  return (
    <AppText variant="small">
      Last updated: {formatDayAndTime(new Date(oldestFetchTimeMs).toISOString())}
    </AppText>
  );
}

function getBannerIcon({ connectionMessage, needsAttention }: ConnectionSummary): IconName {
  if (needsAttention) return "alert-circle-outline";
  return connectionMessage ? "cloud-offline-outline" : "cloud-upload-outline";
}

/** Shown above every page while the app is offline or has work that it could not send yet. */
export function ConnectionBanner({ summary }: { summary: ConnectionSummary }): ReactNode {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const isUnsentScreen = useRoute().name === "Unsent";
  const shown = isUnsentScreen
    ? { connectionMessage: summary.connectionMessage, needsAttention: false }
    : summary;
  const { connectionMessage, unsentMessage, needsAttention }: ConnectionSummary = shown;
  if (!connectionMessage && !unsentMessage) return null;

  const tone = needsAttention ? "danger" : "warning";
  const content = (
    <>
      <Icon name={getBannerIcon(shown)} tone={tone} />
      <Column fill gap="none">
        <AppText variant="smallLabel" tone={tone}>
          {[connectionMessage, unsentMessage].filter(Boolean).join(" · ")}
        </AppText>
        {connectionMessage ? <CacheAgeNote /> : null}
      </Column>
    </>
  );

  return (
    <View style={{ backgroundColor: palette.tones[tone].tint }}>
      {unsentMessage ? (
        <Touchable
          style={styles.row}
          accessibilityHint="Opens your unsent work"
          onPress={() => navigation.navigate("ChildrenTab", { screen: "Unsent", initial: false, pop: true })}
        >
          {content}
          <Icon name="chevron-forward" tone={tone} size={18} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    minHeight: SIZES.minTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
});
