import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACE, usePalette, type ToneName } from "../../theme";

/** Decorative: the number beside it carries the meaning. */
export function ProgressBar({ percent, tone }: { percent: number; tone: ToneName }): ReactNode {
  const { solid, tint } = usePalette().tones[tone];
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: tint }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.sm, borderRadius: RADII.pill } });
