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

export const AREA_TABLE_NOTE = "Goals, and the average of their latest percent of target.";

/** Totals are taken per heading, because "Other" can hold the goals of several inactive areas. */
export function buildAreaTable(goals: GoalTrend[], areas: CareArea[]): Table {
  return {
    labelHeading: "Area",
    valueHeadings: ["Active", "Achieved", "Average"],
    rows: groupByCareArea(goals.filter(isGoalSummarized), areas).map(({ area, heading, items }) => {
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
