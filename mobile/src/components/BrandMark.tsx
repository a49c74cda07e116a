import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Ellipse } from "react-native-svg";
import { usePalette } from "../theme";
import { BRAND_STONES } from "../theme/brand";

export function BrandMark({ size }: { size: number }): ReactNode {
  const fill = usePalette().tones.accent.solid;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {BRAND_STONES.map((stone) => (
          <Ellipse key={stone.cx} {...stone} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
