import type Ionicons from "@expo/vector-icons/Ionicons";
import type { ToneName } from "./palettes";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface AreaStyle {
  icon: IconName;
  tone: ToneName;
}

const AREA_STYLES = new Map<string | undefined, AreaStyle>([
  ["communication", { icon: "chatbubbles-outline", tone: "blue" }],
  ["cognitive", { icon: "bulb-outline", tone: "olive" }],
  ["daily-living", { icon: "shirt-outline", tone: "teal" }],
  ["behavioural", { icon: "partly-sunny-outline", tone: "violet" }],
  ["sensory", { icon: "ear-outline", tone: "pink" }],
  ["motor", { icon: "walk-outline", tone: "orange" }],
]);

/** Areas that the server adds later get a neutral style. */
export function getAreaStyle(areaKey: string | undefined): AreaStyle {
  return AREA_STYLES.get(areaKey) ?? { icon: "shapes-outline", tone: "neutral" };
}
