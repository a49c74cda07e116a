import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Text } from "react-native-svg";
import { FONT_FAMILIES, usePalette } from "../../theme";
import type { ChartGeometry } from "./chartGeometry";
import { LINE_STYLES, type ChartLine } from "./guideGeometry";

/**
 * Axes, reference lines and their labels, from the geometry that packs are printed with. gifted-charts puts dates
 * and vertical lines only at data points or at even spacing, and cannot move a label away from a line.
 */
export const ChartGuides = memo(function ChartGuides({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const palette = usePalette();
  const mutedColor = palette.tones.neutral.solid;
  const lineColors: Record<ChartLine["kind"], string> = {
    grid: palette.hairline,
    tick: palette.controlBorder,
    baseline: mutedColor,
    target: palette.text,
    aim: mutedColor,
    change: mutedColor,
  };

  return (
    <Svg width={geometry.width} height={geometry.height} style={StyleSheet.absoluteFill}>
      {geometry.lines.map(({ kind, ...coordinates }, index) => (
        <Line
          key={index}
          {...coordinates}
          stroke={lineColors[kind]}
          strokeWidth={LINE_STYLES[kind].width}
          strokeDasharray={LINE_STYLES[kind].dashes}
        />
      ))}
      {geometry.labels.map(({ text, x, y, anchor, isEmphasized }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fontSize={geometry.fontSize}
          fontFamily={isEmphasized ? FONT_FAMILIES.semiBold : FONT_FAMILIES.regular}
          fill={isEmphasized ? palette.text : mutedColor}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
