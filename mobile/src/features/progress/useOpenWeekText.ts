import { calculateOpenWeekSum, getWeekBounds, type Goal } from "@inchstones/core";
import { formatEntryValue } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useQueuedWork } from "../../hooks/useQueuedWork";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

/** "This week so far: 3 hits", with unsent sessions. Null unless `goal` is per week and has entries this week. */
export function useOpenWeekText(goal: Goal): string | null {
  const child = useCurrentChild();
  const work = useQueuedWork();
  const getServerTime = useServerClock();
  if (goal.countBasis !== "week") return null;
  const sum = calculateOpenWeekSum(goal, work, getWeekBounds(child, getServerTime()));
  return sum === null ? null : t("progress.week.soFar", { value: formatEntryValue(goal, sum) });
}
