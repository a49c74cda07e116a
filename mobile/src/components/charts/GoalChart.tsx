import type { Language } from "@inchstones/core";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { describeChartScale } from "../../format/chartText";
import { getLanguage, runInLanguage, t } from "../../i18n";
import { getAreaStyle, SIZES, SPACE } from "../../theme";
import { AppText } from "../AppText";
import { useIsWideLayout } from "../Grid";
import { Column } from "../Layout";
import { SegmentedPicker } from "../SegmentedPicker";
import { ChangeCaptions } from "./ChangeCaptions";
import type { ChartData } from "./chartAxes";
import { buildChartGeometry, type PlottedPoint } from "./chartGeometry";
import { ChartGuides } from "./ChartGuides";
import { ChartLegend } from "./ChartLegend";
import { ChartSeries } from "./ChartSeries";
import { listAvailableSplits, suggestSplit, type ChartSplit } from "./chartSplit";
import { ChartTouchLayer } from "./ChartTouchLayer";

const CHART_HEIGHT = 210;
const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.4;
/** A Page's padding, and a Panel's padding and border. */
const ESTIMATED_INSET = 2 * SPACE.lg + 1;

interface GoalChartProps {
  data: ChartData;
  canChooseSplit?: boolean;
  /** For the preview of a document that is not in the app's language. */
  language?: Language;
  onPressPoint(sessionId: string): void;
}

/** An imported entry has no session to open. */
function omitImportedPoints(points: PlottedPoint[], { progress }: ChartData): PlottedPoint[] {
  const imported = progress.points.filter(
    ({ authorKey, locationType }) => !authorKey && locationType === null,
  );
  const importedIds = new Set(imported.map(({ sessionId }) => sessionId));
  return points.filter(({ sessionId }) => !importedIds.has(sessionId));
}

/** Renders nothing for a period without entries. Show `describeChart` with it, for those who cannot see it. */
export function GoalChart({
  data,
  canChooseSplit = true,
  language = getLanguage(),
  onPressPoint,
}: GoalChartProps): ReactNode {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const height = CHART_HEIGHT * fontScale;
  const panelWidth = useIsWideLayout() ? Math.min(window.width, SIZES.maxTwoColumnWidth) / 2 : window.width;
  // With an estimate, the first frame already has the chart. The layout event corrects it.
  const [width, setWidth] = useState(panelWidth - 2 * ESTIMATED_INSET);
  const [chosenSplit, setChosenSplit] = useState<ChartSplit>();
  const splits: ChartSplit[] = ["none", ...listAvailableSplits(data.progress)];
  // Another window may not offer the chosen split.
  const split = chosenSplit && splits.includes(chosenSplit) ? chosenSplit : suggestSplit(data.progress);
  const geometry = useMemo(
    () =>
      runInLanguage(language, () =>
        buildChartGeometry(data, { width, height, fontSize: FONT_SIZE * fontScale }, split),
      ),
    [data, width, height, fontScale, split, language],
  );
  if (geometry.points.length === 0) return null;

  const { tone } = getAreaStyle(data.goal.areaKey);
  const scaleText = runInLanguage(language, () => describeChartScale(data.goal, data.progress));

  return (
    <Column gap="sm">
      {scaleText ? (
        <AppText variant="small" tone="neutral">
          {scaleText}
        </AppText>
      ) : null}
      <View
        accessible
        role="img"
        aria-label={t("charts.label", { title: data.goal.title })}
        style={{ height }}
        // A hidden screen reports a width of 0; keeping the last width avoids redrawing on return.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <View aria-hidden style={styles.drawing}>
          <ChartGuides geometry={geometry} />
          <ChartSeries geometry={geometry} tone={tone} />
        </View>
        <ChartTouchLayer
          points={omitImportedPoints(geometry.points, data)}
          tone={tone}
          onPressPoint={onPressPoint}
        />
      </View>
      {split !== "none" && <ChartLegend series={geometry.series} />}
      {canChooseSplit && splits.length > 1 && (
        <SegmentedPicker
          label={t("charts.split.label")}
          options={splits.map((value) => ({ value, label: t(`charts.split.${value}`) }))}
          value={split}
          onChange={setChosenSplit}
        />
      )}
      <ChangeCaptions data={data} language={language} />
    </Column>
  );
}

const styles = StyleSheet.create({ drawing: { flex: 1, overflow: "hidden", pointerEvents: "none" } });
