import { useRoute } from "@react-navigation/native";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { StatusStrip } from "../../components/StatusStrip";
import { formatDayAndTime } from "../../format/dates";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { CARE_AREAS_QUERY_NAME, parseQueryKey } from "../../offline/cache/cachedQueries";
import { getConfirmationTime, getRevisionMarks } from "../../offline/cache/revisionMarks";
import type { IconName } from "../../theme";
import type { ConnectionSummary } from "./useConnectionSummary";

/** States when the oldest data on any open screen was fetched. */
function CacheAgeNote(): ReactNode {
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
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
    const marks = getRevisionMarks(queryClient);
    return Math.min(...shownQueries.map((query) => getConfirmationTime(query, marks)));
  });

  if (!Number.isFinite(oldestFetchTimeMs)) return null;
  return (
    <AppText variant="small" tone="neutral">
      {t("unsent.banner.lastUpdated", { time: formatDayAndTime(new Date(oldestFetchTimeMs).toISOString()) })}
    </AppText>
  );
}

function getBannerIcon({ connectionMessage, needsAttention }: ConnectionSummary): IconName {
  if (needsAttention) return "alert-circle-outline";
  return connectionMessage ? "cloud-offline-outline" : "cloud-upload-outline";
}

/** Shown above every page while the app is offline or has work that it could not send yet. */
export function ConnectionBanner({ summary }: { summary: ConnectionSummary }): ReactNode {
  const navigation = useAppNavigation();
  const isUnsentScreen = useRoute().name === "Unsent";
  const shown = isUnsentScreen
    ? { connectionMessage: summary.connectionMessage, needsAttention: false }
    : summary;
  const { connectionMessage, unsentMessage, needsAttention }: ConnectionSummary = shown;
  if (!connectionMessage && !unsentMessage) return null;

  function openUnsentWork(): void {
    navigation.navigate("ChildrenTab", { screen: "Unsent", initial: false, pop: true });
  }

  return (
    <StatusStrip
      icon={getBannerIcon(shown)}
      message={[connectionMessage, unsentMessage].filter(Boolean).join(" · ")}
      needsAttention={needsAttention}
      accessibilityHint={t("unsent.banner.hint")}
      onPress={unsentMessage ? openUnsentWork : undefined}
    >
      {connectionMessage ? <CacheAgeNote /> : null}
    </StatusStrip>
  );
}
