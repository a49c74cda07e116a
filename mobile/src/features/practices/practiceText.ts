import {
  checkInOutcomeSchema,
  countOutcomesSince,
  type Practice,
  type PracticeCalendar,
} from "@inchstones/core";
import { t } from "../../i18n";

/** Never says zero, or what was missed. */
export function describeWeek({ checkIns, timesPerWeek }: Practice, { weekStart }: PracticeCalendar): string {
  const doneCount = countOutcomesSince(checkIns, "done", weekStart);
  if (doneCount === 0) return t("practices.timesPerWeek", { count: timesPerWeek });
  if (doneCount >= timesPerWeek) return t("practices.weekComplete", { count: doneCount });
  return t("practices.weekProgress", { done: doneCount, total: timesPerWeek });
}

export function describeRecentOutcomes({ checkIns }: Practice, { recentStart }: PracticeCalendar): string {
  const parts = checkInOutcomeSchema.options.flatMap((outcome) => {
    const count = countOutcomesSince(checkIns, outcome, recentStart);
    return count > 0 ? t(`practices.recent.${outcome}`, { count }) : [];
  });
  return parts.join(" · ") || t("practices.recent.none");
}

/** An accessibility label for a control that every practice has. */
export function labelWithTitle(label: string, { title }: Practice): string {
  return t("common.labeledValue", { label, value: title });
}
