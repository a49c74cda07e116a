import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, usePalette, type IconName, type ToneName } from "../theme";

interface IconProps {
  name: IconName;
  tone?: ToneName;
  size?: number;
}

/** Decorative: the text beside it or its control's label carries the meaning. */
export const Icon = memo(function Icon({
  name,
  tone = "neutral",
  size = 20,
  color,
}: IconProps & { color?: string }): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.tones[tone].solid} />;
});

export function IconTile({ name, tone = "accent", size = 40 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.pill, alignItems: "center", justifyContent: "center" },
});
