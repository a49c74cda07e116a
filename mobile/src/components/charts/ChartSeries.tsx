import { useMemo, type ReactNode } from "react";
import { LineChart, type lineDataItem } from "react-native-gifted-charts";
import type { ChartGeometry } from "./chartGeometry";

/** LineChart draws its maximum value this far above `yAxisExtraHeight`. */
const LINE_CHART_TOP_OFFSET = 1;

/** Without a label component, LineChart prints each point's `x` under it. */
function renderNoLabel(): null {
  return null;
}

/** The entries, drawn over ChartGuides. */
export function ChartSeries({ geometry, color }: { geometry: ChartGeometry; color: string }): ReactNode {
  const { points, plot, valueAxis, pointRadius } = geometry;
  // `x` is in pixels, with a scale of 1, because LineChart does not redraw its path when only `xScale` changes.
  const data = useMemo<lineDataItem[]>(
    () => points.map(({ x, value }) => ({ x, value: value - valueAxis.min, labelComponent: renderNoLabel })),
    [points, valueAxis.min],
  );

  return (
    <LineChart
      data={data}
      xScale={1}
      xOffset={0}
      initialSpacing={0}
      width={geometry.width - pointRadius}
      height={plot.bottom - plot.top}
      maxValue={valueAxis.max - valueAxis.min}
      mostNegativeValue={0}
      yAxisExtraHeight={plot.top + LINE_CHART_TOP_OFFSET}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      disableScroll
      color={color}
      thickness={geometry.seriesWidth}
      dataPointsColor={color}
      dataPointsRadius={pointRadius}
    />
  );
}
