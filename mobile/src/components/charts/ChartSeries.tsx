import { memo, type ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { usePalette, type ToneName } from "../../theme";
import type { ChartGeometry } from "./chartGeometry";

/** LineChart draws its maximum value this far above `yAxisExtraHeight`. */
const LINE_CHART_TOP_OFFSET = 1;

interface ChartSeriesProps {
  geometry: ChartGeometry;
  /** The colour of a chart that has one line. */
  tone: ToneName;
}

/** The lines and their markers. LineChart's scales are one pixel per unit, so that it registers with ChartGuides. */
export const ChartSeries = memo(function ChartSeries({ geometry, tone }: ChartSeriesProps): ReactNode {
  const { tones } = usePalette();
  const { width, height, series, pointRadius, seriesWidth } = geometry;
  const dataSet = series.map(({ points, style }) => {
    const color = tones[series.length > 1 ? style.tone : tone].solid;
    return {
      // Without `labelComponent`, LineChart writes each `x` under the axis.
      data: points.map(({ x, y }) => ({ x, value: height - y, labelComponent: () => null })),
      color,
      thickness: seriesWidth,
      strokeDashArray: style.dashes,
      dataPointsShape: style.shape,
      dataPointsColor: color,
      dataPointsRadius: pointRadius,
      dataPointsWidth: 2 * pointRadius,
      dataPointsHeight: 2 * pointRadius,
    };
  });

  return (
    <View testID="chart-series" style={styles.leftToRight}>
      <LineChart
        // LineChart does not rebuild its lines when only `dataSet` changes.
        key={JSON.stringify(series.map(({ points }) => points))}
        dataSet={dataSet}
        xScale={1}
        xOffset={0}
        initialSpacing={0}
        spacing={0}
        endSpacing={width}
        width={width}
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
      />
    </View>
  );
});

// In a right-to-left locale LineChart mirrors its line. The date axis is not mirrored, so this reverses it.
const styles = StyleSheet.create({ leftToRight: { transform: [{ scaleX: I18nManager.isRTL ? -1 : 1 }] } });
