import {
  calculateGoalTotals,
  groupByCareArea,
  isGoalSummarized,
  type CareArea,
  type GoalTrend,
} from "@inchstones/core";
import type { Table } from "../../components/charts/table";
import { formatNumber } from "../../format/numbers";
import { formatPercent } from "../../format/progress";
import { t } from "../../i18n";

/** Totals are taken per heading, because "Other" can hold the goals of several inactive areas. */
export function buildAreaTable(goals: GoalTrend[], areas: CareArea[]): Table {
  return {
    labelHeading: t("progress.areas.area"),
    valueHeadings: [t("progress.areas.active"), t("progress.areas.achieved"), t("progress.areas.average")],
    rows: groupByCareArea(goals.filter(isGoalSummarized), areas, t).map(({ area, heading, items }) => {
      const { active, achieved, averagePercent } = calculateGoalTotals(items);
      const average = averagePercent === null ? "–" : formatPercent(averagePercent);
      return {
        label: area?.plainName ?? heading,
        detail: area?.clinicalTerm,
        values: [formatNumber(active), formatNumber(achieved), average],
      };
    }),
  };
}
