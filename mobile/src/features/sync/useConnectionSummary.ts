import { SECOND_MS } from "@inchstones/core";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../device/DeviceContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { useReportedRecords } from "../../hooks/useReportedRecords";
import { i18n, t } from "../../i18n";
import { OUTBOX_KINDS, type OutboxKindName, type OutboxRecord } from "../../offline/outbox/kinds";
import { isSendable } from "../../offline/outbox/outboxRecord";
import { filterByKind } from "../../offline/outbox/recordLists";
import { useObservable } from "../../utils/useObservable";

/** An ordinary save is sent within this time, and shows no banner. */
const SLOW_SYNC_DELAY_MS = 5 * SECOND_MS;

export interface ConnectionSummary {
  /** Set while the screens show cached data that cannot be refreshed. */
  connectionMessage?: string;
  /** Set while there is unsent work that the user should know of. */
  unsentMessage?: string;
  /** True if some work will not be sent unless the user acts. */
  needsAttention: boolean;
}

/** True once `condition` has held for `delayMs`. */
function useDelayedCondition(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

function useConnectionMessage(): string | undefined {
  const isOnline = useIsOnline();
  const isServerReachable = useObservable(useOfflineStore().isServerReachable);
  if (!isOnline) return t("unsent.banner.offline");
  return isServerReachable ? undefined : t("unsent.banner.unreachable");
}

/** For example, "2 sessions and 1 note". */
function formatRecordCounts(records: OutboxRecord[]): string {
  const counts = (Object.keys(OUTBOX_KINDS) as OutboxKindName[])
    .map((name) => ({ name, count: filterByKind(records, name).length }))
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t(`unsent.banner.count.${name}`, { count }));
  const first = counts.slice(0, -1).join(", ");
  const second = counts.at(-1) ?? "";
  return first ? t("unsent.banner.pair", { first, second }) : second;
}

export function useConnectionSummary(): ConnectionSummary {
  // This runs above the screens, which are all that a change of language remounts.
  useTranslation(undefined, { i18n });
  const records = useReportedRecords();
  const connectionMessage = useConnectionMessage();
  const refusedRecords = records.filter((record) => !isSendable(record));
  const isSlow = useDelayedCondition(records.some(isSendable), SLOW_SYNC_DELAY_MS);

  if (refusedRecords.length > 0) {
    const unsentMessage = t("unsent.banner.refused", {
      items: formatRecordCounts(refusedRecords),
      count: refusedRecords.length,
    });
    return { connectionMessage, unsentMessage, needsAttention: true };
  }
  const isDelayed = isSlow || connectionMessage !== undefined || records.some(({ failure }) => failure);
  const unsentMessage =
    records.length > 0 && isDelayed
      ? t("unsent.banner.waiting", { items: formatRecordCounts(records) })
      : undefined;
  return { connectionMessage, unsentMessage, needsAttention: false };
}

/** Has the screen reader speak each change of `summary`, including the return to normal. */
export function useSyncAnnouncements({ connectionMessage, unsentMessage }: ConnectionSummary): void {
  const { announceMessage } = useDevice();
  const isQueueEmpty = useReportedRecords().length === 0;
  const message = [connectionMessage, unsentMessage].filter(Boolean).join(". ");
  const lastMessage = useRef("");

  useEffect(() => {
    if (message === lastMessage.current || (!message && !isQueueEmpty)) return;
    lastMessage.current = message;
    announceMessage(message || t("unsent.banner.connected"));
  }, [announceMessage, message, isQueueEmpty]);
}
