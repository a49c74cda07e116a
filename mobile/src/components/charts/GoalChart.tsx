import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { describeChart, describeChartScale } from "../../format/progress";
import { getAreaStyle, SIZES, SPACE, usePalette } from "../../theme";
import { AppText } from "../AppText";
import { Column } from "../Layout";
import type { ChartData } from "./chartAxes";
import { buildChartGeometry } from "./chartGeometry";
import { ChartGuides } from "./ChartGuides";
import { ChartMarkers } from "./ChartMarkers";
import { ChartSeries } from "./ChartSeries";
import { ChartTouchLayer } from "./ChartTouchLayer";

const CHART_HEIGHT = 210;
const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.4;
/** A Page's padding, and a Panel's padding and border. */
const ESTIMATED_INSET = 2 * SPACE.lg + 1;

interface GoalChartProps {
  data: ChartData;
  onPressPoint(sessionId: string): void;
}

/** A goal's chart and the sentence that says the same. */
export function GoalChart({ data, onPressPoint }: GoalChartProps): ReactNode {
  const color = usePalette().tones[getAreaStyle(data.goal.areaKey).tone].solid;
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const height = CHART_HEIGHT * fontScale;
  // With an estimate, the first frame already has the chart. The layout event corrects it.
  const [width, setWidth] = useState(Math.min(window.width, SIZES.maxContentWidth) - 2 * ESTIMATED_INSET);
  const geometry = useMemo(
    () => buildChartGeometry(data, { width, height, fontSize: FONT_SIZE * fontScale }),
    [data, width, height, fontScale],
  );
  const scaleText = describeChartScale(data.goal, data.progress);

  return (
    <Column gap="sm">
      {scaleText ? (
        <AppText variant="small" tone="neutral">
          {scaleText}
        </AppText>
      ) : null}
      {data.progress.points.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={`Chart of ${data.goal.title}`}
          style={{ height }}
          // A hidden screen reports a width of 0; keeping the last width avoids redrawing on return.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <View aria-hidden style={styles.drawing}>
            <ChartGuides geometry={geometry} />
            <ChartSeries geometry={geometry} color={color} />
            <ChartMarkers geometry={geometry} color={color} />
          </View>
          <ChartTouchLayer points={geometry.points} color={color} onPressPoint={onPressPoint} />
        </View>
      )}
      <AppText>{describeChart(data.goal, data.progress, data.timeZone)}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ drawing: { flex: 1, overflow: "hidden", pointerEvents: "none" } });
