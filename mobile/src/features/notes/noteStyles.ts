import type { Audience, NoteKind } from "@inchstones/core";
import type { AreaStyle, IconName } from "../../theme";

export const NOTE_STYLES: Record<NoteKind, AreaStyle> = {
  win: { icon: "star-outline", tone: "warning" },
  change: { icon: "swap-horizontal-outline", tone: "blue" },
  incident: { icon: "rainy-outline", tone: "violet" },
  general: { icon: "reader-outline", tone: "neutral" },
};

export const AUDIENCE_ICONS: Record<Audience, IconName> = {
  circle: "people-outline",
  area: "eye-outline",
  parents: "lock-closed-outline",
};
