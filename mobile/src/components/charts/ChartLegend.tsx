import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { SPACE, usePalette } from "../../theme";
import { AppText } from "../AppText";
import { Row } from "../Layout";
import type { PlottedSeries } from "./chartGeometry";
import { LEGEND_SAMPLE } from "./seriesStyles";

export function ChartLegend({ series }: { series: PlottedSeries[] }): ReactNode {
  const { tones } = usePalette();
  const { width, height } = LEGEND_SAMPLE;
  return series.map(({ label, detail, style }, index) => (
    <Row key={index} accessible role="group" aria-label={[label, detail].filter(Boolean).join(": ")}>
      <Svg aria-hidden width={width} height={height}>
        <Line
          x2={width}
          y1={height / 2}
          y2={height / 2}
          stroke={tones[style.tone].solid}
          strokeWidth={2}
          strokeDasharray={style.dashes}
        />
        <Rect
          x={(width - height) / 2}
          width={height}
          height={height}
          rx={style.shape === "circular" ? height / 2 : 0}
          fill={tones[style.tone].solid}
        />
      </Svg>
      <Row wrap gap="none" style={styles.text}>
        <AppText variant="smallLabel">{label}</AppText>
        <AppText variant="small" tone="neutral">
          {detail}
        </AppText>
      </Row>
    </Row>
  ));
}

const styles = StyleSheet.create({ text: { flex: 1, columnGap: SPACE.sm } });
