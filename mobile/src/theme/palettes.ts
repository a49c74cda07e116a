export type ToneName =
  | "neutral"
  | "accent"
  | "success"
  | "warning"
  | "danger"
  | "blue"
  | "violet"
  | "teal"
  | "pink"
  | "olive"
  | "orange";

/** `solid` reaches 4.5:1 on `tint`, on cards and on the page. */
export interface Tone {
  solid: string;
  tint: string;
}

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  hairline: string;
  controlBorder: string;
  text: string;
  /** Text and icons on a `solid` fill. */
  onSolid: string;
  backdrop: string;
  tones: Record<ToneName, Tone>;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: "#F6F7FB",
  card: "#FFFFFF",
  hairline: "#E1E4EE",
  controlBorder: "#858CA0",
  text: "#151827",
  onSolid: "#FFFFFF",
  backdrop: "rgba(14, 16, 22, 0.5)",
  tones: {
    neutral: { solid: "#555C70", tint: "#ECEEF4" },
    accent: { solid: "#4F46E5", tint: "#ECEDFE" },
    success: { solid: "#166534", tint: "#E3F5EA" },
    warning: { solid: "#92400E", tint: "#FDF0DC" },
    danger: { solid: "#B91C1C", tint: "#FDEBEB" },
    blue: { solid: "#075F9A", tint: "#E2F0FB" },
    violet: { solid: "#6D28D9", tint: "#F0E9FD" },
    teal: { solid: "#0D6B64", tint: "#DFF4F1" },
    pink: { solid: "#AE1A5A", tint: "#FCE7F0" },
    olive: { solid: "#5B6411", tint: "#F0F3D9" },
    orange: { solid: "#A8400C", tint: "#FDEBDF" },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: "#0E1016",
  card: "#181B24",
  hairline: "#2A2F3D",
  controlBorder: "#6C7489",
  text: "#F1F2F8",
  onSolid: "#11132B",
  backdrop: "rgba(0, 0, 0, 0.65)",
  tones: {
    neutral: { solid: "#A9B0C3", tint: "#252936" },
    accent: { solid: "#A5B4FC", tint: "#24274A" },
    success: { solid: "#6EE7A0", tint: "#13301F" },
    warning: { solid: "#FCD34D", tint: "#372B0E" },
    danger: { solid: "#FCA5A5", tint: "#3B1A1D" },
    blue: { solid: "#86CDF8", tint: "#132B3E" },
    violet: { solid: "#CDB7FD", tint: "#2C2147" },
    teal: { solid: "#6BE0D0", tint: "#11302E" },
    pink: { solid: "#F8A9CD", tint: "#3B1A2B" },
    olive: { solid: "#D2DE7C", tint: "#2A2E12" },
    orange: { solid: "#FDB986", tint: "#3A2314" },
  },
};
