import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { RADII, SIZES, usePalette, type ToneName } from "../../theme";
import type { PlottedPoint } from "./chartGeometry";

const TOUCH_RADIUS = SIZES.largeControl / 2;

interface ChartTouchLayerProps {
  points: PlottedPoint[];
  tone: ToneName;
  onPressPoint(sessionId: string): void;
}

/** Maps a touch to the nearest point within TOUCH_RADIUS, since one target per point would overlap. */
export function ChartTouchLayer({ points, tone, onPressPoint }: ChartTouchLayerProps): ReactNode {
  const color = usePalette().tones[tone].solid;
  const [pressedPoint, setPressedPoint] = useState<PlottedPoint>();

  function findNearestPoint({ nativeEvent }: GestureResponderEvent): PlottedPoint | undefined {
    const distances = points.map(({ x, y }) =>
      Math.hypot(x - nativeEvent.locationX, y - nativeEvent.locationY),
    );
    const minDistance = Math.min(...distances);
    return minDistance <= TOUCH_RADIUS ? points[distances.indexOf(minDistance)] : undefined;
  }

  function highlightPoint(event: GestureResponderEvent): void {
    setPressedPoint(findNearestPoint(event));
  }

  function releasePoint(event: GestureResponderEvent): void {
    // Otherwise the touch can also click whatever the next screen has at this position.
    event.preventDefault();
    const point = findNearestPoint(event);
    setPressedPoint(undefined);
    if (point) onPressPoint(point.sessionId);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={(event) => findNearestPoint(event) !== undefined}
      onResponderGrant={highlightPoint}
      onResponderMove={highlightPoint}
      onResponderRelease={releasePoint}
      onResponderTerminate={() => setPressedPoint(undefined)}
    >
      {pressedPoint && (
        <View
          style={[styles.highlight, { left: pressedPoint.x, top: pressedPoint.y, backgroundColor: color }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: "absolute",
    width: 2 * TOUCH_RADIUS,
    height: 2 * TOUCH_RADIUS,
    margin: -TOUCH_RADIUS,
    borderRadius: RADII.pill,
    opacity: 0.2,
    pointerEvents: "none",
  },
});
