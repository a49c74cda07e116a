import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";
import { getAreaStyle, usePalette } from "../../theme";

const WIDTH = 84;
const HEIGHT = 46;
const DOT_RADIUS = 3.5;

/** Decorative: the sentence beside it says the same. It needs two `values`. */
export function Sparkline({ goal, values }: { goal: Goal; values: number[] }): ReactNode {
  const { solid, tint } = usePalette().tones[getAreaStyle(goal.areaKey).tone];
  if (values.length < 2) return null;

  // The scale includes the baseline and the target, so that ordinary ups and downs look small.
  const min = Math.min(goal.baseline, goal.target, ...values);
  const max = Math.max(goal.baseline, goal.target, ...values);
  const points = values.map((value, index) => ({
    x: DOT_RADIUS + (index / (values.length - 1)) * (WIDTH - 2 * DOT_RADIUS),
    y: HEIGHT - DOT_RADIUS - ((value - min) / (max - min || 1)) * (HEIGHT - 2 * DOT_RADIUS),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const lastPoint = points.at(-1)!;

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polygon points={`${DOT_RADIUS},${HEIGHT} ${line} ${lastPoint.x},${HEIGHT}`} fill={tint} />
        <Polyline
          points={line}
          fill="none"
          stroke={solid}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={solid} />
      </Svg>
    </View>
  );
}
