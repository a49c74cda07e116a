import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Ellipse } from "react-native-svg";
import { usePalette } from "../theme";

export function BrandMark({ size }: { size: number }): ReactNode {
  const fill = usePalette().tones.accent.solid;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Ellipse cx={33} cy={77} rx={27} ry={14} fill={fill} opacity={0.45} />
        <Ellipse cx={55} cy={47} rx={22} ry={12} fill={fill} opacity={0.7} />
        <Ellipse cx={76} cy={21} rx={17} ry={10} fill={fill} />
      </Svg>
    </View>
  );
}
