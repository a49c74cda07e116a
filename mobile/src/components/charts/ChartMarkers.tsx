import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { ChartGeometry, ChartPoint } from "./chartGeometry";

interface ChartMarkersProps {
  geometry: ChartGeometry;
  color: string;
}

/** Moves to the centre, then draws two half circles around it. */
function buildCirclePath({ x, y }: ChartPoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x} ${y} m${-radius} 0 ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0`;
}

/** A dot for each entry, all in one path. LineChart would mount a native view for each. */
export const ChartMarkers = memo(function ChartMarkers({ geometry, color }: ChartMarkersProps): ReactNode {
  const { width, height, points, pointRadius } = geometry;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        testID="chart-markers"
        d={points.map((point) => buildCirclePath(point, pointRadius)).join(" ")}
        fill={color}
      />
    </Svg>
  );
});
