import { memo, useLayoutEffect, useMemo, useReducer, type ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import type { ChartGeometry } from "./chartGeometry";

/** LineChart draws its maximum value this far above `yAxisExtraHeight`. */
const LINE_CHART_TOP_OFFSET = 1;

interface ChartSeriesProps {
  geometry: ChartGeometry;
  color: string;
}

/** The line through the entries. LineChart's scales are one pixel per unit, so that it registers with ChartGuides. */
export const ChartSeries = memo(function ChartSeries({ geometry, color }: ChartSeriesProps): ReactNode {
  const { width, height, points, pointRadius, seriesWidth } = geometry;
  const lineData = useMemo(() => points.map(({ x, y }) => ({ x, value: height - y })), [points, height]);
  // LineChart builds its path in an effect, a frame after the markers have moved. An update from a layout effect
  // makes React run that effect and render its result before the frame is drawn.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useLayoutEffect(forceRender, [forceRender, lineData]);

  return (
    <View style={styles.leftToRight}>
      <LineChart
        // For each point of the first series, `data`, LineChart would mount an axis label of two views.
        data2={lineData}
        xScale={1}
        xOffset={0}
        initialSpacing={0}
        spacing={0}
        endSpacing={width - (points.at(-1)?.x ?? 0)}
        width={width - pointRadius}
        height={height}
        maxValue={height}
        mostNegativeValue={0}
        yAxisExtraHeight={LINE_CHART_TOP_OFFSET}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        // LineChart runs its JavaScript animation timers even when `isAnimated` is off.
        animationDuration={0}
        color={color}
        thickness={seriesWidth}
        hideDataPoints
      />
    </View>
  );
});

// In a right-to-left locale LineChart mirrors its line. The date axis is not mirrored, so this reverses it.
const styles = StyleSheet.create({ leftToRight: { transform: [{ scaleX: I18nManager.isRTL ? -1 : 1 }] } });
