import type { Goal, TargetChange } from "@inchstones/core";
import { formatShortValue } from "../../format/progress";
import { t } from "../../i18n";
import type { ChartData } from "./chartAxes";

export interface ChartChange {
  epochMs: number;
  text: string;
}

function describePreviousLevel(
  goal: Goal,
  { baseline, target, previousBaseline, previousTarget }: TargetChange,
): string {
  if (target !== previousTarget)
    return t("charts.targetWas", { value: formatShortValue(goal, previousTarget) });
  if (baseline === previousBaseline) return t("charts.aimChanged");
  return t("charts.baselineWas", { value: formatShortValue(goal, previousBaseline) });
}

/** Everything that is drawn as a labelled vertical line, on screen and in print. */
export function listChartChanges({ goal }: ChartData): ChartChange[] {
  return goal.history.map((change) => ({
    epochMs: Date.parse(change.changedAt),
    text: describePreviousLevel(goal, change),
  }));
}
