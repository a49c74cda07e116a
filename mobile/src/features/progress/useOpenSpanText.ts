import { calculateOpenSpanSum, getCurrentSpan, isSpan, type Goal } from "@inchstones/core";
import { formatEntryValue } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useQueuedWork } from "../../hooks/useQueuedWork";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

/** "This week so far: 3 hits", with unsent sessions. Null unless `goal` has entries in its current span. */
export function useOpenSpanText(goal: Goal): string | null {
  const child = useCurrentChild();
  const work = useQueuedWork();
  const getServerTime = useServerClock();
  const { countBasis } = goal;
  if (!isSpan(countBasis)) return null;
  const sum = calculateOpenSpanSum(goal, work, getCurrentSpan(countBasis, child, getServerTime()));
  return sum === null ? null : t(`progress.${countBasis}.soFar`, { value: formatEntryValue(goal, sum) });
}
