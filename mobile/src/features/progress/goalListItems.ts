import { groupByCareArea, type CareArea } from "@inchstones/core";
import type { ChartData } from "../../components/charts/chartAxes";
import { t } from "../../i18n";

export interface GoalListItem {
  id: string;
  areaHeading: string;
  chart: ChartData;
}

/** A chart is slow to mount, so lists render only those near the viewport, in small batches. */
export const CHART_LIST_VIRTUALIZATION = { initialNumToRender: 1, maxToRenderPerBatch: 2, windowSize: 3 };

/** Orders `charts` by care area. */
export function buildGoalListItems(charts: ChartData[], areas: CareArea[]): GoalListItem[] {
  const keyedCharts = charts.map((chart) => ({ areaKey: chart.goal.areaKey, chart }));
  return groupByCareArea(keyedCharts, areas, t).flatMap(({ heading, items }) =>
    items.map(({ chart }) => ({ id: chart.goal.id, areaHeading: heading, chart })),
  );
}
